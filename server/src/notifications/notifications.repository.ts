import { Injectable } from '@nestjs/common';
import type { Queryable } from '../database/queryable.ts';
import type { TimePosition } from '../http/pagination.ts';
import type { NotificationKind } from './notification-kinds.ts';

export interface NewNotification {
  userId: string;
  kind: NotificationKind;
  /** The member who caused it. The notification is hidden while that member is. */
  actorId?: string;
  /** The conversation, post or other resource that a tap opens. */
  targetId?: string;
}

export interface NotificationRow {
  id: string;
  kind: NotificationKind;
  actor_id: string | null;
  target_id: string | null;
  is_read: boolean;
  created_at: Date;
}

// A lateral subquery with LIMIT is planned as one lookup per notification.
const VISIBLE_NOTIFICATIONS = `
  notifications
  LEFT JOIN LATERAL (
    SELECT id AS visible_actor_id FROM visible_members($1) WHERE id = actor_id LIMIT 1
  ) actor ON true
  WHERE user_id = $1 AND (actor_id IS NULL OR visible_actor_id IS NOT NULL)`;

const COLUMNS = 'id, kind, actor_id, target_id, is_read, created_at';

@Injectable()
export class NotificationsRepository {
  async insertNotification(
    queryable: Queryable,
    notification: NewNotification,
    createdAt: Date,
  ): Promise<string> {
    const { userId, kind, actorId, targetId } = notification;
    const { id } = await queryable.getRow<{ id: string }>(
      `INSERT INTO notifications (user_id, kind, actor_id, target_id, created_at)
       VALUES ($1, $2, $3, $4, $5)
       RETURNING id`,
      [userId, kind, actorId, targetId, createdAt],
    );
    return id;
  }

  findNotification(
    queryable: Queryable,
    userId: string,
    notificationId: string,
  ): Promise<NotificationRow | undefined> {
    return queryable.findRow(
      `SELECT ${COLUMNS} FROM ${VISIBLE_NOTIFICATIONS} AND id = $2`,
      [userId, notificationId],
    );
  }

  listNotifications(
    queryable: Queryable,
    userId: string,
    position: TimePosition | undefined,
    limit: number,
  ): Promise<NotificationRow[]> {
    return queryable.query(
      `SELECT ${COLUMNS} FROM ${VISIBLE_NOTIFICATIONS}
         AND ($2::timestamptz IS NULL OR (created_at, id) < ($2, $3))
       ORDER BY created_at DESC, id DESC
       LIMIT $4`,
      [userId, position?.time, position?.id, limit],
    );
  }

  async countUnread(
    queryable: Queryable,
    userId: string,
    maxCount: number,
  ): Promise<number> {
    const { count } = await queryable.getRow<{ count: number }>(
      `SELECT count(*) FROM (SELECT FROM ${VISIBLE_NOTIFICATIONS} AND NOT is_read LIMIT $2) AS unread`,
      [userId, maxCount],
    );
    return count;
  }

  async markRead(
    queryable: Queryable,
    userId: string,
    throughId: string,
  ): Promise<void> {
    await queryable.query(
      `UPDATE notifications SET is_read = true
       WHERE user_id = $1 AND NOT is_read
         AND created_at <= (SELECT created_at FROM notifications WHERE id = $2 AND user_id = $1)`,
      [userId, throughId],
    );
  }

  /** Deletes the notifications that the user received. */
  async deleteNotifications(
    queryable: Queryable,
    userId: string,
  ): Promise<void> {
    await queryable.query('DELETE FROM notifications WHERE user_id = $1', [
      userId,
    ]);
  }
}
