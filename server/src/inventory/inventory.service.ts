import { Injectable, type OnModuleInit } from '@nestjs/common';
import type { Item } from '../../../avatar/catalog.ts';
import { AvatarArtService } from '../avatar-art/avatar-art.service.ts';
import { Database, type Transaction } from '../database/database.ts';
import type { Queryable } from '../database/queryable.ts';
import { ApiError } from '../http/api-error.ts';
import { Clock } from '../time/clock.ts';
import { InventoryRepository } from './inventory.repository.ts';
import type { OwnedItem } from './inventory.schemas.ts';

function createNotOwnedError(itemId: string): ApiError {
  return new ApiError(
    409,
    'item_not_owned',
    `The member owns too few copies of item ${itemId}.`,
    { item_id: itemId },
  );
}

/** In every `itemIds` parameter, an id appears once per copy. */
@Injectable()
export class InventoryService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly repository: InventoryRepository,
    private readonly artService: AvatarArtService,
    private readonly clock: Clock,
  ) {}

  async onModuleInit(): Promise<void> {
    await this.repository.upsertItems(this.database, this.listCatalogItems());
  }

  listCatalogItems(): readonly Item[] {
    return this.artService.art.catalog.items;
  }

  findCatalogItem(itemId: string): Item | undefined {
    return this.listCatalogItems().find(({ id }) => id === itemId);
  }

  /** Excludes the starter items, which every member owns. */
  listOwnedItems(
    userId: string,
    queryable: Queryable = this.database,
  ): Promise<OwnedItem[]> {
    return this.repository.listOwnedItems(queryable, userId);
  }

  /** Serializes a member's equipping, granting and removing until the commit. */
  async lockInventory(transaction: Transaction, userId: string): Promise<void> {
    await transaction.acquireLock(`inventory:${userId}`);
  }

  /** Throws `item_not_owned`, or keeps the items from removal until the commit. */
  async assertOwnership(
    transaction: Transaction,
    userId: string,
    itemIds: readonly string[],
  ): Promise<void> {
    await this.lockInventory(transaction, userId);
    const ownedItems = await this.listOwnedItems(userId, transaction);
    const unownedId = itemIds.find(
      itemId =>
        !this.findCatalogItem(itemId)?.is_starter &&
        !ownedItems.some(owned => owned.item_id === itemId),
    );
    if (unownedId) {
      throw createNotOwnedError(unownedId);
    }
  }

  async grantItems(
    transaction: Transaction,
    userId: string,
    itemIds: readonly string[],
  ): Promise<void> {
    await this.lockInventory(transaction, userId);
    await this.repository.addCopies(
      transaction,
      userId,
      itemIds,
      this.clock.getTime(),
    );
  }

  /** Throws `item_not_owned` (starter items too) or `item_equipped`. */
  async removeItems(
    transaction: Transaction,
    userId: string,
    itemIds: readonly string[],
  ): Promise<void> {
    await this.lockInventory(transaction, userId);
    const ownedItems = await this.listOwnedItems(userId, transaction);
    for (const itemId of new Set(itemIds)) {
      const removedCount = itemIds.filter(id => id === itemId).length;
      const owned = ownedItems.find(({ item_id }) => item_id === itemId);
      if (!owned || owned.count < removedCount) {
        throw createNotOwnedError(itemId);
      }
      if (owned.is_equipped && owned.count === removedCount) {
        throw new ApiError(
          409,
          'item_equipped',
          `The last copy of item ${itemId} is equipped.`,
          { item_id: itemId },
        );
      }
    }
    await this.repository.removeCopies(transaction, userId, itemIds);
  }

  async deleteInventory(
    transaction: Transaction,
    userId: string,
  ): Promise<void> {
    await this.lockInventory(transaction, userId);
    await this.repository.deleteInventory(transaction, userId);
  }
}
