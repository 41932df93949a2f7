import { isDeepStrictEqual } from 'node:util';
import { Injectable } from '@nestjs/common';
import { Database, type Transaction } from '../database/database.ts';
import { ApiError, NotFoundError } from '../http/api-error.ts';
import { WalletService } from '../wallet/wallet.service.ts';
import { ShopRepository } from './shop.repository.ts';
import type { OperationItem, OperationResult } from './shop.schemas.ts';

/** Runs each draw, recycle and exchange in one transaction, at most once per idempotency key. */
@Injectable()
export class IdempotencyService {
  constructor(
    private readonly database: Database,
    private readonly repository: ShopRepository,
    private readonly wallets: WalletService,
  ) {}

  /** A refused operation stores nothing, so its key can be used again. */
  runOperation(
    userId: string,
    kind: OperationResult['kind'],
    { idempotency_key: key, ...request }: { idempotency_key: string },
    applyOperation: (transaction: Transaction) => Promise<OperationItem[]>,
  ): Promise<OperationResult> {
    return this.database.runTransaction(async transaction => {
      await this.wallets.lockWallet(transaction, userId);
      let operation = await this.repository.findOperation(
        transaction,
        userId,
        key,
      );
      if (!operation) {
        operation = {
          request,
          result: { kind, items: await applyOperation(transaction) },
        };
        await this.repository.insertOperation(
          transaction,
          userId,
          key,
          operation,
        );
      } else if (!isDeepStrictEqual(operation.request, request)) {
        throw new ApiError(
          409,
          'idempotency_key_reused',
          `idempotency_key "${key}" belongs to a different request.`,
        );
      }
      return {
        ...operation.result,
        wallet: await this.wallets.getWallet(userId, transaction),
      };
    });
  }

  getOperationResult(
    userId: string,
    idempotencyKey: string,
  ): Promise<OperationResult> {
    return this.database.runTransaction(async transaction => {
      // The lock waits for the operation if it is still running.
      const wallet = await this.wallets.lockWallet(transaction, userId);
      const operation = await this.repository.findOperation(
        transaction,
        userId,
        idempotencyKey,
      );
      if (!operation) {
        throw new NotFoundError();
      }
      return { ...operation.result, wallet };
    });
  }
}
