import { z } from 'zod';
import {
  idSchema,
  localizedTextSchema,
  timestampSchema,
} from '../http/common.schemas.ts';
import { createPageSchema } from '../http/pagination.ts';
import { memberSummarySchema } from '../members/members.schemas.ts';
import { NOTIFICATION_KINDS } from './notification-kinds.ts';

const notificationSchema = z
  .object({
    id: idSchema,
    kind: z.enum(NOTIFICATION_KINDS).meta({ id: 'NotificationKind' }),
    text: localizedTextSchema,
    actor: memberSummarySchema.nullable(),
    target_id: idSchema.nullable(),
    is_read: z.boolean(),
    created_at: timestampSchema,
  })
  .meta({ id: 'Notification' });

export type Notification = z.input<typeof notificationSchema>;

export const notificationPageSchema = createPageSchema(notificationSchema).meta(
  { id: 'NotificationPage' },
);

export const notificationEventSchema = notificationSchema
  .extend({
    is_silent: z
      .boolean()
      .describe('True when the member switched this kind off.'),
  })
  .meta({ id: 'NotificationEvent' });

export const markNotificationsReadSchema = z
  .object({
    through_id: idSchema.describe(
      'The newest notification that the member has seen.',
    ),
  })
  .meta({ id: 'MarkNotificationsReadRequest' });

export type MarkNotificationsReadRequest = z.output<
  typeof markNotificationsReadSchema
>;

export const unreadCountSchema = z
  .object({ unread_count: z.int() })
  .meta({ id: 'UnreadCount' });

export type UnreadCount = z.output<typeof unreadCountSchema>;

export const deviceSchema = z
  .object({
    token: z.string().regex(/^[!-~]{1,2048}$/),
    platform: z.enum(['ios', 'android']),
  })
  .meta({ id: 'Device' });
