import { beforeEach, expect, test, vi } from 'vitest';
import { AlertsService } from '../src/moderation/alerts/alerts.service.ts';
import { MINUTE_MS } from '../src/time/durations.ts';
import { createMember, createModerator } from './factories/accounts.ts';
import { createReport } from './factories/moderation.ts';
import { type TestAccount, useTestServer } from './support/test-server.ts';

const server = useTestServer();

let moderator: TestAccount;

beforeEach(async () => {
  await server.database.query('TRUNCATE reports, text_revisions, queue_alerts');
  moderator = await createModerator(server);
});

async function fileReport(reason: string) {
  await createReport(
    server,
    await createMember(server),
    'profile',
    await createMember(server),
    reason,
  );
}

/** Runs the job after `minuteCount` minutes and returns how many alerts the moderator has. */
async function countAlertsAfter(minuteCount: number) {
  server.clock.advanceTime(minuteCount * MINUTE_MS);
  await server.get(AlertsService).alertModerators();
  const alerts = await server.database.query(
    `SELECT FROM notifications WHERE user_id = $1 AND kind = 'moderation_alert'`,
    [moderator.id],
  );
  return alerts.length;
}

test('an urgent report is e-mailed to the moderator', async () => {
  await fileReport('suspected_minor');

  await server.get(AlertsService).alertModerators();

  await vi.waitFor(
    () =>
      expect(server.recorder.messages).toContainEqual(
        expect.objectContaining({
          to: moderator.identifier,
          subject: 'Yuito: an urgent report is waiting',
        }),
      ),
    { timeout: 10_000 },
  );
});

test('each urgent report gives one alert', async () => {
  await fileReport('suspected_minor');
  expect(await countAlertsAfter(1)).toBe(1);
  expect(await countAlertsAfter(1)).toBe(1);

  await fileReport('suspected_minor');

  expect(await countAlertsAfter(1)).toBe(2);
});

test('other items give an alert after an hour, and again each hour', async () => {
  await fileReport('harassment');

  expect(await countAlertsAfter(59)).toBe(0);
  expect(await countAlertsAfter(2)).toBe(1);
  expect(await countAlertsAfter(30)).toBe(1);
  expect(await countAlertsAfter(30)).toBe(2);
});

test('a revoked moderator gets no alert', async () => {
  await server.database.query(
    `UPDATE users SET status = 'removed' WHERE id = $1`,
    [moderator.id],
  );
  await fileReport('suspected_minor');

  expect(await countAlertsAfter(1)).toBe(0);
});
