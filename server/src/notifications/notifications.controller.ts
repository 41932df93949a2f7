import { Body, Controller, Get, Post, Put, Query } from '@nestjs/common';
import {
  Access,
  type AuthenticatedUser,
  CurrentUser,
} from '../http/access.decorator.ts';
import {
  type Page,
  type PageQuery,
  pageQuerySchema,
} from '../http/pagination.ts';
import { Responds } from '../http/responds.decorator.ts';
import {
  deviceSchema,
  type MarkNotificationsReadRequest,
  markNotificationsReadSchema,
  type Notification,
  notificationPageSchema,
  type UnreadCount,
  unreadCountSchema,
} from './notifications.schemas.ts';
import { NotificationsService } from './notifications.service.ts';
import type { Device } from './push-sender.ts';
import { PushService } from './push.service.ts';

@Controller()
export class NotificationsController {
  constructor(
    private readonly notifications: NotificationsService,
    private readonly push: PushService,
  ) {}

  @Get('notifications')
  @Access('active_account')
  @Responds(200, notificationPageSchema)
  listNotifications(
    @CurrentUser() user: AuthenticatedUser,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<Notification>> {
    return this.notifications.listNotifications(user.id, query);
  }

  @Get('notifications/unread-count')
  @Access('active_account')
  @Responds(200, unreadCountSchema)
  async countUnread(
    @CurrentUser() user: AuthenticatedUser,
  ): Promise<UnreadCount> {
    return { unread_count: await this.notifications.countUnread(user.id) };
  }

  @Post('notifications/read')
  @Access('active_account')
  @Responds(204)
  markRead(
    @CurrentUser() user: AuthenticatedUser,
    @Body({ schema: markNotificationsReadSchema })
    body: MarkNotificationsReadRequest,
  ): Promise<void> {
    return this.notifications.markRead(user.id, body.through_id);
  }

  @Put('me/device')
  @Access('active_account')
  @Responds(204)
  registerDevice(
    @CurrentUser() user: AuthenticatedUser,
    @Body({ schema: deviceSchema }) device: Device,
  ): Promise<void> {
    return this.push.registerDevice(user, device);
  }
}
