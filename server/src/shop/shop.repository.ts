import { Injectable } from '@nestjs/common';
import type { Queryable } from '../database/queryable.ts';
import type { OperationResult } from './shop.schemas.ts';

interface StoredOperation {
  request: object;
  result: Omit<OperationResult, 'wallet'>;
}

interface NewDraw {
  cost: number;
  itemIds: string[];
  poolVersion: string;
  time: Date;
}

@Injectable()
export class ShopRepository {
  findOperation(
    queryable: Queryable,
    userId: string,
    idempotencyKey: string,
  ): Promise<StoredOperation | undefined> {
    return queryable.findRow(
      'SELECT request, result FROM shop_operations WHERE user_id = $1 AND idempotency_key = $2',
      [userId, idempotencyKey],
    );
  }

  async insertOperation(
    queryable: Queryable,
    userId: string,
    idempotencyKey: string,
    { request, result }: StoredOperation,
  ): Promise<void> {
    await queryable.query(
      'INSERT INTO shop_operations (user_id, idempotency_key, request, result) VALUES ($1, $2, $3, $4)',
      [userId, idempotencyKey, request, result],
    );
  }

  async insertDraw(
    queryable: Queryable,
    userId: string,
    draw: NewDraw,
  ): Promise<void> {
    await queryable.query(
      'INSERT INTO draws (user_id, cost, item_ids, pool_version, created_at) VALUES ($1, $2, $3, $4, $5)',
      [userId, draw.cost, draw.itemIds, draw.poolVersion, draw.time],
    );
  }

  async deleteShopData(queryable: Queryable, userId: string): Promise<void> {
    await queryable.query(
      `WITH
         deleted_operations AS (DELETE FROM shop_operations WHERE user_id = $1),
         deleted_draws AS (DELETE FROM draws WHERE user_id = $1),
         deleted_reservations AS (DELETE FROM spending_reservations WHERE user_id = $1)
       DELETE FROM spending_limits WHERE user_id = $1`,
      [userId],
    );
  }
}
