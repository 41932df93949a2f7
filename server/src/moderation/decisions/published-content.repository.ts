import { Injectable } from '@nestjs/common';
import type { Transaction } from '../../database/database.ts';

/** Returns published content to review, where the service that owns it can reject it. */
@Injectable()
export class PublishedContentRepository {
  /** Returns false when the photo is deleted or already rejected. */
  async reopenPhoto(
    transaction: Transaction,
    photoId: string,
  ): Promise<boolean> {
    const rows = await transaction.query(
      `UPDATE photos SET review = 'pending' WHERE id = $1 AND review = 'approved' RETURNING id`,
      [photoId],
    );
    return rows.length > 0;
  }

  /** Returns the revisions to reject. A pending nickname is one of them, because it is already shown. */
  async reopenProfileTexts(
    transaction: Transaction,
    memberId: string,
  ): Promise<{ id: string }[]> {
    // ProfilesService takes this lock before it changes a profile.
    await transaction.acquireLock(`profile:${memberId}`);
    return transaction.query(
      `WITH cleared_profile AS (
         UPDATE profiles SET intro = '', detail = detail - 'job' - 'education' WHERE user_id = $1
       )
       UPDATE text_revisions SET review = 'pending'
       WHERE user_id = $1 AND (review = 'approved' OR (review = 'pending' AND field = 'nickname'))
       RETURNING id`,
      [memberId],
    );
  }
}
