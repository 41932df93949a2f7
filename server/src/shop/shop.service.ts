import { randomInt } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import type { Frame } from '../../../avatar/appearance.ts';
import type { Item } from '../../../avatar/catalog.ts';
import { deriveItemId } from '../avatar-art/item-id.ts';
import { AvatarsService } from '../avatars/avatars.service.ts';
import type { Transaction } from '../database/database.ts';
import { ApiError, NotFoundError } from '../http/api-error.ts';
import { InventoryService } from '../inventory/inventory.service.ts';
import { Clock } from '../time/clock.ts';
import { WalletService } from '../wallet/wallet.service.ts';
import {
  calculateOdds,
  createDrawPool,
  drawItemIds,
  type DrawPool,
} from './draw-pool.ts';
import { IdempotencyService } from './idempotency.service.ts';
import { POINT_PACKS, POINTS_PER_DRAW, TOKEN_PRICES } from './prices.ts';
import { ShopRepository } from './shop.repository.ts';
import {
  type DrawRequest,
  type ExchangeRequest,
  MAX_RECYCLE_COUNT,
  type OperationItem,
  type OperationResult,
  type RecycleRequest,
  type Shop,
} from './shop.schemas.ts';

const FEATURED_ITEMS: Shop['featured_items'] = [
  { frame: 'feminine', item_id: deriveItemId('set', 'yukata_ecru') },
  { frame: 'masculine', item_id: deriveItemId('set', 'wave_yukata_blue') },
];

function assertConfirmedAmount(
  confirmedCount: number,
  tokenCount: number,
): void {
  if (confirmedCount !== tokenCount) {
    throw new ApiError(
      409,
      'price_changed',
      `token_count is ${confirmedCount} and the current amount is ${tokenCount}.`,
    );
  }
}

@Injectable()
export class ShopService {
  private readonly pools: Record<Frame, DrawPool>;

  constructor(
    private readonly repository: ShopRepository,
    private readonly idempotency: IdempotencyService,
    private readonly wallets: WalletService,
    private readonly inventory: InventoryService,
    private readonly avatars: AvatarsService,
    private readonly clock: Clock,
  ) {
    const items = inventory.listCatalogItems();
    this.pools = {
      feminine: createDrawPool(items, 'feminine'),
      masculine: createDrawPool(items, 'masculine'),
    };
  }

  async getShop(userId: string): Promise<Shop> {
    const pool = await this.getPool(userId);
    return {
      packs: POINT_PACKS,
      points_per_draw: POINTS_PER_DRAW,
      token_prices: TOKEN_PRICES,
      max_recycle_count: MAX_RECYCLE_COUNT,
      featured_items: FEATURED_ITEMS,
      pool_version: pool.version,
      odds: calculateOdds(pool),
    };
  }

  drawItems(userId: string, request: DrawRequest): Promise<OperationResult> {
    return this.idempotency.runOperation(
      userId,
      'draw',
      request,
      async transaction => {
        const pool = await this.getPool(userId, transaction);
        if (request.pool_version !== pool.version) {
          throw new ApiError(
            409,
            'pool_changed',
            `pool_version is not the current version, ${pool.version}.`,
          );
        }
        const cost = request.count * POINTS_PER_DRAW;
        const itemIds = drawItemIds(pool, request.count, exclusiveMax =>
          randomInt(exclusiveMax),
        );
        await this.wallets.spendPoints(transaction, userId, {
          kind: 'draw',
          cost,
          item_ids: itemIds,
        });
        const time = this.clock.getTime();
        await this.repository.insertDraw(transaction, userId, {
          cost,
          itemIds,
          poolVersion: pool.version,
          time,
        });
        return this.grantItems(transaction, userId, itemIds);
      },
    );
  }

  recycleItems(
    userId: string,
    request: RecycleRequest,
  ): Promise<OperationResult> {
    return this.idempotency.runOperation(
      userId,
      'recycle',
      request,
      async transaction => {
        const itemIds = request.item_ids;
        const tokenCount = itemIds.reduce(
          (sum, id) => sum + this.getTradableItem(id).recycle_value,
          0,
        );
        assertConfirmedAmount(request.token_count, tokenCount);
        await this.inventory.removeItems(transaction, userId, itemIds);
        await this.wallets.appendEntry(transaction, userId, {
          kind: 'recycle',
          recycle_tokens: tokenCount,
          item_ids: itemIds,
        });
        return itemIds.map(itemId => ({ item_id: itemId, is_new: false }));
      },
    );
  }

  exchangeTokens(
    userId: string,
    request: ExchangeRequest,
  ): Promise<OperationResult> {
    return this.idempotency.runOperation(
      userId,
      'exchange',
      request,
      async transaction => {
        const { id, rarity } = this.getTradableItem(request.item_id);
        if ((await this.listOwnedItemIds(transaction, userId)).has(id)) {
          throw new ApiError(
            409,
            'item_already_owned',
            `The member already owns item ${id}.`,
          );
        }
        assertConfirmedAmount(request.token_count, TOKEN_PRICES[rarity]);
        await this.wallets.spendTokens(transaction, userId, {
          kind: 'exchange',
          cost: TOKEN_PRICES[rarity],
          item_ids: [id],
        });
        return this.grantItems(transaction, userId, [id]);
      },
    );
  }

  /** Keeps the wallet, its ledger and the purchases, which are accounting records. */
  async deleteShopData(
    transaction: Transaction,
    userId: string,
  ): Promise<void> {
    await this.repository.deleteShopData(transaction, userId);
  }

  private async getPool(
    userId: string,
    transaction?: Transaction,
  ): Promise<DrawPool> {
    const avatar = await this.avatars.findAvatar(userId, transaction);
    if (!avatar) {
      throw new ApiError(
        409,
        'avatar_required',
        'The draw pool depends on the frame of a saved avatar.',
      );
    }
    return this.pools[avatar.body.frame];
  }

  private getTradableItem(itemId: string): Item {
    const item = this.inventory.findCatalogItem(itemId);
    if (!item) {
      throw new NotFoundError();
    }
    if (item.is_starter) {
      throw new ApiError(
        409,
        'starter_item',
        `Item ${itemId} is a starter item, which is never traded.`,
      );
    }
    return item;
  }

  private async listOwnedItemIds(
    transaction: Transaction,
    userId: string,
  ): Promise<Set<string>> {
    const ownedItems = await this.inventory.listOwnedItems(userId, transaction);
    return new Set(ownedItems.map(({ item_id }) => item_id));
  }

  private async grantItems(
    transaction: Transaction,
    userId: string,
    itemIds: string[],
  ): Promise<OperationItem[]> {
    const ownedIds = await this.listOwnedItemIds(transaction, userId);
    await this.inventory.grantItems(transaction, userId, itemIds);
    return itemIds.map((itemId, index) => ({
      item_id: itemId,
      is_new: !ownedIds.has(itemId) && itemIds.indexOf(itemId) === index,
    }));
  }
}
