import { expect, test } from 'vitest';
import { createMember } from './factories/accounts.ts';
import { getWallet } from './factories/shop.ts';
import { type TestAccount, useTestServer } from './support/test-server.ts';

const server = useTestServer();

function claimBonus(member: TestAccount, time?: string) {
  if (time) {
    server.clock.setTime(new Date(time));
  }
  return server.request('POST', '/me/wallet/daily-bonus', { as: member });
}

test('a new member has 100 free points', async () => {
  expect(await getWallet(server, await createMember(server))).toEqual({
    points: 100,
    free_points: 100,
    paid_points: 0,
    recycle_tokens: 0,
    daily_bonus: { points: 25, is_available: true },
  });
});

test('concurrent claims grant the daily bonus once', async () => {
  const member = await createMember(server);

  await Promise.all(Array.from({ length: 10 }, () => claimBonus(member)));

  expect(await getWallet(server, member)).toMatchObject({
    free_points: 125,
    daily_bonus: { is_available: false },
  });
});

test('the daily bonus returns at midnight in Japan, not in UTC', async () => {
  server.clock.setTime(new Date('2027-03-01T00:00:00+09:00'));
  const member = await createMember(server);
  await claimBonus(member, '2027-03-01T08:00:00+09:00');

  const sameDay = await claimBonus(member, '2027-03-01T23:59:00+09:00');
  const nextDay = await claimBonus(member, '2027-03-02T00:00:00+09:00');

  expect([sameDay.body.points, nextDay.body.points]).toEqual([125, 150]);
});

test.each([
  'UPDATE ledger_entries SET free_points = 0',
  'DELETE FROM ledger_entries',
])('the ledger refuses %s', async statement => {
  await expect(server.database.query(statement)).rejects.toThrow('append-only');
});

test('the database refuses a negative balance', async () => {
  const member = await createMember(server);

  const update = server.database.query(
    'UPDATE wallets SET paid_points = -1 WHERE user_id = $1',
    [member.id],
  );

  await expect(update).rejects.toThrow('check constraint');
});
