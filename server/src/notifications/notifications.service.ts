import { Injectable, type OnModuleInit } from '@nestjs/common';
import { PreferencesService } from '../accounts/preferences.service.ts';
import { Database, type Transaction } from '../database/database.ts';
import {
  getCreationPosition,
  loadTimePage,
  MAX_BADGE_COUNT,
  type Page,
  type PageQuery,
} from '../http/pagination.ts';
import { JobsService } from '../jobs/jobs.service.ts';
import { MembersService } from '../members/members.service.ts';
import { RealtimeService } from '../realtime/realtime.service.ts';
import { Clock } from '../time/clock.ts';
import { formatNotificationText, isKindEnabled } from './notification-kinds.ts';
import {
  type NewNotification,
  type NotificationRow,
  NotificationsRepository,
} from './notifications.repository.ts';
import {
  type Notification,
  notificationEventSchema,
} from './notifications.schemas.ts';
import { PushService } from './push.service.ts';

const PUSH_QUEUE = 'notification-push';

interface NotificationKey {
  userId: string;
  notificationId: string;
}

@Injectable()
export class NotificationsService implements OnModuleInit {
  constructor(
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly jobs: JobsService,
    private readonly members: MembersService,
    private readonly notifications: NotificationsRepository,
    private readonly preferences: PreferencesService,
    private readonly push: PushService,
    private readonly realtime: RealtimeService,
  ) {}

  onModuleInit(): void {
    this.jobs.registerWorker<NotificationKey>(PUSH_QUEUE, key =>
      this.pushNotification(key),
    );
  }

  /** Stores a notification. Its event and push follow the commit. */
  async createNotification(
    transaction: Transaction,
    notification: NewNotification,
  ): Promise<void> {
    const { userId } = notification;
    const notificationId = await this.notifications.insertNotification(
      transaction,
      notification,
      this.clock.getTime(),
    );
    const key = { userId, notificationId };
    if (await this.push.hasDevice(transaction, userId)) {
      await this.jobs.enqueueJob(transaction, PUSH_QUEUE, key);
    }
    transaction.afterCommit(() => this.publishNotification(key));
  }

  async listNotifications(
    userId: string,
    query: PageQuery,
  ): Promise<Page<Notification>> {
    const page = await loadTimePage(
      query,
      (position, limit) =>
        this.notifications.listNotifications(
          this.database,
          userId,
          position,
          limit,
        ),
      getCreationPosition,
    );
    return {
      ...page,
      items: await this.buildNotifications(userId, page.items),
    };
  }

  countUnread(userId: string): Promise<number> {
    return this.notifications.countUnread(
      this.database,
      userId,
      MAX_BADGE_COUNT,
    );
  }

  async markRead(userId: string, throughId: string): Promise<void> {
    await this.notifications.markRead(this.database, userId, throughId);
    this.realtime.publish([userId], 'notification.read');
  }

  deleteNotifications(transaction: Transaction, userId: string): Promise<void> {
    return this.notifications.deleteNotifications(transaction, userId);
  }

  private async publishNotification(key: NotificationKey): Promise<void> {
    const notification = await this.findNotification(key);
    if (!notification) {
      return;
    }
    const preferences = await this.preferences.getPreferences(key.userId);
    this.realtime.publish(
      [key.userId],
      'notification.new',
      notificationEventSchema.parse({
        ...notification,
        is_silent: !isKindEnabled(notification.kind, preferences),
      }),
    );
  }

  private async pushNotification(key: NotificationKey): Promise<void> {
    const notification = await this.findNotification(key);
    if (!notification || notification.is_read) {
      return;
    }
    const { kind, text, target_id } = notification;
    const preferences = await this.preferences.getPreferences(key.userId);
    if (isKindEnabled(kind, preferences)) {
      await this.push.sendPush(key.userId, {
        title: 'Yuito',
        body: text[preferences.language],
        data: { kind, ...(target_id && { target_id }) },
      });
    }
  }

  private async findNotification({
    userId,
    notificationId,
  }: NotificationKey): Promise<Notification | undefined> {
    const row = await this.notifications.findNotification(
      this.database,
      userId,
      notificationId,
    );
    return row && (await this.buildNotifications(userId, [row]))[0];
  }

  private async buildNotifications(
    userId: string,
    rows: NotificationRow[],
  ): Promise<Notification[]> {
    const actors = await this.members.getSummaries(
      userId,
      rows.flatMap(row => row.actor_id ?? []),
    );
    return rows.map(row => {
      const actor =
        row.actor_id === null ? undefined : actors.get(row.actor_id);
      return {
        ...row,
        actor: actor ?? null,
        text: formatNotificationText(row.kind, actor?.nickname),
      };
    });
  }
}
