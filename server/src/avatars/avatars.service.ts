import { Injectable } from '@nestjs/common';
import {
  listOutfitItemIds,
  serializeAppearance,
  type Appearance,
  type Outfit,
} from '../../../avatar/appearance.ts';
import {
  listAppearanceErrors,
  listOutfitErrors,
  type FieldError,
} from '../../../avatar/validation.ts';
import {
  AvatarArtService,
  hashContent,
} from '../avatar-art/avatar-art.service.ts';
import { Database, type Transaction } from '../database/database.ts';
import type { Queryable } from '../database/queryable.ts';
import { NotFoundError, ValidationError } from '../http/api-error.ts';
import { InventoryService } from '../inventory/inventory.service.ts';
import { RateLimitService } from '../rate-limits/rate-limit.service.ts';
import { Clock } from '../time/clock.ts';
import { HOUR_MS } from '../time/durations.ts';
import { AvatarImagesService } from './avatar-images.service.ts';
import { AvatarsRepository } from './avatars.repository.ts';
import type { Avatar, SavedOutfits } from './avatars.schemas.ts';

// Each new appearance costs rendering time and storage.
export const MAX_SAVES_PER_HOUR = 60;

function assertNoErrors(errors: FieldError[]): void {
  if (errors.length > 0) {
    throw new ValidationError(Object.fromEntries(errors));
  }
}

@Injectable()
export class AvatarsService {
  constructor(
    private readonly database: Database,
    private readonly repository: AvatarsRepository,
    private readonly artService: AvatarArtService,
    private readonly images: AvatarImagesService,
    private readonly inventory: InventoryService,
    private readonly rateLimits: RateLimitService,
    private readonly clock: Clock,
  ) {}

  /** Applies no visibility rule: for the member's own requests. */
  findAvatar(
    userId: string,
    queryable: Queryable = this.database,
  ): Promise<Avatar | undefined> {
    return this.repository.findAvatar(queryable, userId);
  }

  async getVisibleAvatar(viewerId: string, memberId: string): Promise<Avatar> {
    const avatar = await this.repository.findVisibleAvatar(
      this.database,
      viewerId,
      memberId,
    );
    if (!avatar) {
      throw new NotFoundError();
    }
    return avatar;
  }

  /** Stores the appearance and renders its card image. */
  async saveAvatar(userId: string, appearance: Appearance): Promise<Avatar> {
    await this.rateLimits.countRequest({
      key: `avatar-save:${userId}`,
      maxCount: MAX_SAVES_PER_HOUR,
      windowMs: HOUR_MS,
    });
    return this.database.runTransaction(async transaction => {
      const avatar = await this.storeAvatar(transaction, userId, appearance);
      transaction.afterCommit(async () => {
        await this.images.getAvatarImage({
          avatar_hash: avatar.avatar_hash,
          variant: 'card',
        });
      });
      return avatar;
    });
  }

  /** Stores the appearance; its images are rendered when first requested. */
  async storeAvatar(
    transaction: Transaction,
    userId: string,
    appearance: Appearance,
  ): Promise<Avatar> {
    const { art, version } = this.artService;
    assertNoErrors(listAppearanceErrors(art.catalog, appearance));
    await this.inventory.assertOwnership(
      transaction,
      userId,
      listOutfitItemIds(appearance.equipped),
    );
    const avatar = {
      ...appearance,
      avatar_hash: hashContent(version + serializeAppearance(appearance)),
    };
    const time = this.clock.getTime();
    await this.repository.retireAppearance(transaction, userId, time);
    await this.repository.upsertAvatar(transaction, userId, avatar, time);
    return avatar;
  }

  /** Deletes the member's avatar, saved outfits and inventory. */
  async deleteAvatarData(
    transaction: Transaction,
    userId: string,
  ): Promise<void> {
    await this.inventory.deleteInventory(transaction, userId);
    await this.repository.retireAppearance(
      transaction,
      userId,
      this.clock.getTime(),
    );
    await this.repository.deleteAvatarAndOutfits(transaction, userId);
  }

  async listOutfits(userId: string): Promise<SavedOutfits> {
    return { items: await this.repository.listOutfits(this.database, userId) };
  }

  async saveOutfit(
    userId: string,
    index: number,
    outfit: Outfit,
  ): Promise<SavedOutfits> {
    assertNoErrors(listOutfitErrors(this.artService.art.catalog, outfit));
    await this.database.runTransaction(async transaction => {
      await this.inventory.assertOwnership(
        transaction,
        userId,
        listOutfitItemIds(outfit),
      );
      await this.repository.upsertOutfit(transaction, userId, index, outfit);
    });
    return this.listOutfits(userId);
  }

  async deleteOutfit(userId: string, index: number): Promise<SavedOutfits> {
    await this.repository.deleteOutfit(this.database, userId, index);
    return this.listOutfits(userId);
  }
}
