import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { AccountsService } from '../accounts/accounts.service.ts';
import { Database, type Transaction } from '../database/database.ts';
import { ApiError, NotFoundError } from '../http/api-error.ts';
import { ImageFilesService } from '../images/image-files.service.ts';
import { NotificationsService } from '../notifications/notifications.service.ts';
import { RateLimitService } from '../rate-limits/rate-limit.service.ts';
import { ReviewOutdatedError } from '../reviews/review.ts';
import { Clock } from '../time/clock.ts';
import { HOUR_MS } from '../time/durations.ts';
import { encodePhoto } from './encode-photo.ts';
import {
  type NewPhoto,
  type Photo,
  type PhotoDecision,
  PhotosRepository,
} from './photos.repository.ts';
import type {
  OwnPhoto,
  PhotoKind,
  PhotoSize,
  PhotoUpload,
  VisiblePhoto,
} from './photos.schemas.ts';

const MAX_PHOTO_COUNTS: Record<PhotoKind, number> = { sub: 4, face: 3 };
const UPLOAD_RATE_LIMIT = { maxCount: 40, windowMs: HOUR_MS };

function getFilePaths(photo: NewPhoto): string[] {
  return [photo.storage_path, photo.thumbnail_path];
}

@Injectable()
export class PhotosService {
  constructor(
    private readonly database: Database,
    private readonly repository: PhotosRepository,
    private readonly clock: Clock,
    private readonly files: ImageFilesService,
    private readonly notifications: NotificationsService,
    private readonly rateLimits: RateLimitService,
    private readonly accounts: AccountsService,
  ) {}

  listOwnPhotos(userId: string): Promise<OwnPhoto[]> {
    return this.repository.listPhotos(this.database, userId);
  }

  listVisiblePhotos(
    viewerId: string,
    memberId: string,
  ): Promise<VisiblePhoto[]> {
    return this.repository.listVisiblePhotos(this.database, viewerId, memberId);
  }

  async readPhoto(
    viewerId: string,
    photoId: string,
    size: PhotoSize,
  ): Promise<Buffer> {
    const photo = await this.repository.findReadablePhoto(
      this.database,
      viewerId,
      photoId,
    );
    return this.readFile(photo, size);
  }

  /** Applies no visibility rule. The caller must admit only moderators. */
  async readPhotoForModerator(
    photoId: string,
    size: PhotoSize,
  ): Promise<Buffer> {
    return this.readFile(
      await this.repository.findPhoto(this.database, photoId),
      size,
    );
  }

  async addPhoto(
    userId: string,
    file: Buffer,
    upload: PhotoUpload,
  ): Promise<OwnPhoto> {
    await this.rateLimits.countRequest({
      key: `photo-upload:${userId}`,
      ...UPLOAD_RATE_LIMIT,
    });
    const { full, thumbnail } = await encodePhoto(file);
    const id = randomUUID();
    const photo = {
      id,
      user_id: userId,
      client_id: upload.client_id ?? null,
      kind: upload.kind,
      storage_path: `photos/${id}.jpg`,
      thumbnail_path: `photos/${id}-thumbnail.jpg`,
    };
    return this.files.storeFiles(
      { [photo.storage_path]: full, [photo.thumbnail_path]: thumbnail },
      transaction => this.insertPhoto(transaction, photo),
    );
  }

  async deletePhoto(userId: string, photoId: string): Promise<void> {
    await this.database.runTransaction(async transaction => {
      const photo = await this.repository.deletePhoto(
        transaction,
        userId,
        photoId,
      );
      if (!photo) {
        throw new NotFoundError();
      }
      await this.files.deleteFilesOnCommit(transaction, getFilePaths(photo));
    });
  }

  async deleteAllPhotos(
    transaction: Transaction,
    userId: string,
  ): Promise<void> {
    await transaction.acquireLock(`photos:${userId}`);
    const photos = await this.repository.deleteAllPhotos(transaction, userId);
    await this.files.deleteFilesOnCommit(
      transaction,
      photos.flatMap(getFilePaths),
    );
  }

  /** Throws `review_outdated` unless the photo is pending. */
  async decidePhoto(
    transaction: Transaction,
    request: PhotoDecision,
  ): Promise<Photo> {
    const photo = await this.repository.recordDecision(
      transaction,
      request,
      this.clock.getTime(),
    );
    if (!photo) {
      throw new ReviewOutdatedError();
    }
    await this.notifications.createNotification(transaction, {
      userId: photo.user_id,
      kind: photo.review === 'approved' ? 'photo_approved' : 'photo_rejected',
      targetId: photo.id,
    });
    this.accounts.publishAccountUpdate(transaction, photo.user_id);
    return photo;
  }

  /** Rejects an approved photo. Has no effect on a deleted or rejected one. */
  async revokePhoto(
    transaction: Transaction,
    photoId: string,
    moderatorId: string,
  ): Promise<void> {
    if (await this.repository.reopenReview(transaction, photoId)) {
      await this.decidePhoto(transaction, {
        photoId,
        moderatorId,
        decision: { review: 'rejected', reason: 'inappropriate' },
      });
    }
  }

  private async insertPhoto(
    transaction: Transaction,
    photo: NewPhoto,
  ): Promise<OwnPhoto> {
    await transaction.acquireLock(`photos:${photo.user_id}`);
    const storedPhotos = await this.repository.listPhotos(
      transaction,
      photo.user_id,
    );
    const duplicate = storedPhotos.find(
      ({ client_id }) => client_id !== null && client_id === photo.client_id,
    );
    if (duplicate) {
      await this.files.deleteFilesOnCommit(transaction, getFilePaths(photo));
      return duplicate;
    }
    const maxCount = MAX_PHOTO_COUNTS[photo.kind];
    if (
      storedPhotos.filter(({ kind }) => kind === photo.kind).length >= maxCount
    ) {
      throw new ApiError(
        409,
        'photo_limit_reached',
        `A member has at most ${maxCount} photos of kind "${photo.kind}".`,
      );
    }
    return this.repository.insertPhoto(
      transaction,
      photo,
      this.clock.getTime(),
    );
  }

  private readFile(photo: Photo | undefined, size: PhotoSize): Promise<Buffer> {
    if (!photo) {
      throw new NotFoundError();
    }
    return this.files.readFile(
      size === 'full' ? photo.storage_path : photo.thumbnail_path,
    );
  }
}
