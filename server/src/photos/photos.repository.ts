import { Injectable } from '@nestjs/common';
import type { Queryable } from '../database/queryable.ts';
import type { ReviewDecision } from '../reviews/review.ts';
import type {
  OwnPhoto,
  PhotoKind,
  PhotoRejectionReason,
  VisiblePhoto,
} from './photos.schemas.ts';

export interface NewPhoto {
  id: string;
  user_id: string;
  client_id: string | null;
  kind: PhotoKind;
  storage_path: string;
  thumbnail_path: string;
}

export type Photo = NewPhoto & OwnPhoto;

export interface PhotoDecision {
  photoId: string;
  moderatorId: string;
  decision: ReviewDecision<PhotoRejectionReason>;
}

/** The approved photos that the viewer, $1, may see. */
const VISIBLE_PHOTOS = `photos
  JOIN visible_members($1) member
    ON member.id = photos.user_id
    AND photos.review = 'approved'
    AND (photos.kind = 'sub' OR member.shares_private_profile)`;

@Injectable()
export class PhotosRepository {
  insertPhoto(
    queryable: Queryable,
    photo: NewPhoto,
    time: Date,
  ): Promise<Photo> {
    return queryable.getRow(
      `INSERT INTO photos (id, user_id, client_id, kind, storage_path, thumbnail_path, created_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7)
       RETURNING *`,
      [
        photo.id,
        photo.user_id,
        photo.client_id,
        photo.kind,
        photo.storage_path,
        photo.thumbnail_path,
        time,
      ],
    );
  }

  listPhotos(queryable: Queryable, userId: string): Promise<Photo[]> {
    return queryable.query(
      'SELECT * FROM photos WHERE user_id = $1 ORDER BY created_at, id',
      [userId],
    );
  }

  listVisiblePhotos(
    queryable: Queryable,
    viewerId: string,
    memberId: string,
  ): Promise<VisiblePhoto[]> {
    return queryable.query(
      `SELECT photos.id, photos.kind FROM ${VISIBLE_PHOTOS}
       WHERE photos.user_id = $2
       ORDER BY photos.created_at, photos.id`,
      [viewerId, memberId],
    );
  }

  findPhoto(queryable: Queryable, photoId: string): Promise<Photo | undefined> {
    return queryable.findRow('SELECT * FROM photos WHERE id = $1', [photoId]);
  }

  /** Finds a photo that `viewerId` may see or owns. */
  findReadablePhoto(
    queryable: Queryable,
    viewerId: string,
    photoId: string,
  ): Promise<Photo | undefined> {
    return queryable.findRow(
      `SELECT * FROM photos
       WHERE id = $2
         AND (user_id = $1 OR EXISTS (SELECT FROM ${VISIBLE_PHOTOS} WHERE photos.id = $2))`,
      [viewerId, photoId],
    );
  }

  /** Returns undefined when the photo is not pending. */
  recordDecision(
    queryable: Queryable,
    { photoId, moderatorId, decision }: PhotoDecision,
    time: Date,
  ): Promise<Photo | undefined> {
    return queryable.findRow(
      `UPDATE photos
       SET review = $2, reason = $3, note = $4, reviewed_by = $5, reviewed_at = $6
       WHERE id = $1 AND review = 'pending'
       RETURNING *`,
      [
        photoId,
        decision.review,
        decision.reason,
        decision.note,
        moderatorId,
        time,
      ],
    );
  }

  /** Returns false unless the photo was approved. */
  async reopenReview(queryable: Queryable, photoId: string): Promise<boolean> {
    const rows = await queryable.query(
      `UPDATE photos SET review = 'pending' WHERE id = $1 AND review = 'approved' RETURNING id`,
      [photoId],
    );
    return rows.length > 0;
  }

  deletePhoto(
    queryable: Queryable,
    userId: string,
    photoId: string,
  ): Promise<Photo | undefined> {
    return queryable.findRow(
      'DELETE FROM photos WHERE user_id = $1 AND id = $2 RETURNING *',
      [userId, photoId],
    );
  }

  deleteAllPhotos(queryable: Queryable, userId: string): Promise<Photo[]> {
    return queryable.query(
      'DELETE FROM photos WHERE user_id = $1 RETURNING *',
      [userId],
    );
  }
}
