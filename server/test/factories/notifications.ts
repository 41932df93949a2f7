import type { NewNotification } from '../../src/notifications/notifications.repository.ts';
import { NotificationsService } from '../../src/notifications/notifications.service.ts';
import type { TestServer } from '../support/test-server.ts';

export function createNotification(
  server: TestServer,
  notification: NewNotification,
) {
  return server.database.runTransaction(transaction =>
    server
      .get(NotificationsService)
      .createNotification(transaction, notification),
  );
}
