import { describe, expect, test } from 'vitest';
import { RESERVATION_LIFETIME_MS } from '../src/shop/spending.service.ts';
import { createMember, openSession } from './factories/accounts.ts';
import {
  createReceipt,
  postReceipt,
  setSpendingLimit,
} from './factories/shop.ts';
import { type TestAccount, useTestServer } from './support/test-server.ts';

const PRICE_YEN = 320;

const server = useTestServer();

test('spending counts the granted purchases of the month in Japan', async () => {
  server.clock.setTime(new Date('2027-03-31T23:59:00+09:00'));
  const member = await createMember(server);
  await postReceipt(
    server,
    member,
    createReceipt(member, { productId: 'points_3200' }),
  );
  server.clock.setTime(new Date('2027-04-01T00:00:00+09:00'));
  await postReceipt(server, member, createReceipt(member));
  await postReceipt(
    server,
    member,
    createReceipt(member, { state: 'pending' }),
  );

  const { body } = await server.request('GET', '/shop/spending', {
    as: member,
  });

  expect(body).toEqual({ spent_yen: 320, limit_yen: null });
});

test('a spending limit is set and removed', async () => {
  const member = await createMember(server);

  expect((await setSpendingLimit(server, member, 3000)).body.limit_yen).toBe(
    3000,
  );
  expect(
    (await setSpendingLimit(server, member, null)).body.limit_yen,
  ).toBeNull();
});

test('a paid receipt is credited even above the spending limit', async () => {
  const member = await createMember(server);
  await setSpendingLimit(server, member, 0);

  expect(
    (await postReceipt(server, member, createReceipt(member))).body.status,
  ).toBe('granted');
});

describe('reservations', () => {
  async function createDevices(limitYen: number | null) {
    const phone = await createMember(server);
    await setSpendingLimit(server, phone, limitYen);
    return { phone, tablet: await openSession(server, phone) };
  }

  /** Returns `reserved` or the error code. */
  async function reservePack(device: TestAccount, packId = 'points_300') {
    const { status, body } = await server.request(
      'POST',
      '/shop/reservations',
      { as: device, body: { pack_id: packId } },
    );
    return status === 204 ? 'reserved' : body.code;
  }

  function releaseReservation(device: TestAccount) {
    return server.request('DELETE', '/shop/reservations', { as: device });
  }

  test.each([
    [null, 'reserved'],
    [PRICE_YEN, 'reserved'],
    [PRICE_YEN - 1, 'spending_limit_reached'],
  ])(
    'under a limit of %s yen, a pack of 320 yen answers %s',
    async (limitYen, expectedAnswer) => {
      const { phone } = await createDevices(limitYen);

      expect(await reservePack(phone)).toBe(expectedAnswer);
    },
  );

  test('ten devices at once reserve only the three packs that fit the limit', async () => {
    const { phone } = await createDevices(1000);
    const devices = await Promise.all(
      Array.from({ length: 10 }, () => openSession(server, phone)),
    );

    const answers = await Promise.all(
      devices.map(device => reservePack(device)),
    );

    expect(answers.sort()).toEqual([
      ...Array(7).fill('earlier_purchase_unfinished'),
      ...Array(3).fill('reserved'),
    ]);
  });

  test('the unfinished purchases of one device add up', async () => {
    const { phone } = await createDevices(2 * PRICE_YEN);
    await reservePack(phone);
    await reservePack(phone);

    expect(await reservePack(phone)).toBe('earlier_purchase_unfinished');
  });

  test('a granted purchase counts once, as spent', async () => {
    const { phone, tablet } = await createDevices(2 * PRICE_YEN);
    await reservePack(phone);
    await postReceipt(server, phone, createReceipt(phone));

    expect([await reservePack(tablet), await reservePack(tablet)]).toEqual([
      'reserved',
      'earlier_purchase_unfinished',
    ]);
  });

  test('a repeated receipt keeps the reservation of a later purchase', async () => {
    const { phone, tablet } = await createDevices(2 * PRICE_YEN);
    const receipt = createReceipt(phone);
    await postReceipt(server, phone, receipt);
    await reservePack(phone);

    await postReceipt(server, phone, receipt);

    expect(await reservePack(tablet)).toBe('earlier_purchase_unfinished');
  });

  test.each([
    ['pending', 'earlier_purchase_unfinished'],
    ['revoked', 'reserved'],
  ])(
    'after a %s receipt, another device gets %s',
    async (state, expectedAnswer) => {
      const { phone, tablet } = await createDevices(PRICE_YEN);
      await reservePack(phone);

      await postReceipt(server, phone, createReceipt(phone, { state }));

      expect(await reservePack(tablet)).toBe(expectedAnswer);
    },
  );

  test('a released amount is available to another device', async () => {
    const { phone, tablet } = await createDevices(PRICE_YEN);
    await reservePack(phone);

    await releaseReservation(phone);

    expect(await reservePack(tablet)).toBe('reserved');
  });

  test('a device does not release the reservation of another', async () => {
    const { phone, tablet } = await createDevices(PRICE_YEN);
    await reservePack(phone);

    await releaseReservation(tablet);

    expect(await reservePack(tablet)).toBe('earlier_purchase_unfinished');
  });

  test('a reservation from before the limit was set counts', async () => {
    const { phone, tablet } = await createDevices(null);
    await reservePack(phone);

    await setSpendingLimit(server, tablet, PRICE_YEN);

    expect(await reservePack(tablet)).toBe('earlier_purchase_unfinished');
  });

  test('an expired reservation does not count for another device', async () => {
    const { phone, tablet } = await createDevices(PRICE_YEN);
    await reservePack(phone);

    server.clock.advanceTime(RESERVATION_LIFETIME_MS);

    expect(await reservePack(tablet)).toBe('reserved');
  });

  test('an expired reservation counts for the device that has not released it', async () => {
    const { phone } = await createDevices(PRICE_YEN);
    await reservePack(phone);

    server.clock.advanceTime(RESERVATION_LIFETIME_MS);

    expect(await reservePack(phone)).toBe('earlier_purchase_unfinished');
  });

  test('a late payment keeps the reservation of a later purchase', async () => {
    const { phone, tablet } = await createDevices(2 * PRICE_YEN);
    await reservePack(phone);
    server.clock.advanceTime(RESERVATION_LIFETIME_MS);
    await reservePack(phone);

    await postReceipt(server, phone, createReceipt(phone));

    expect(await reservePack(tablet)).toBe('earlier_purchase_unfinished');
  });

  test('a late payment above the limit counts toward the month of its grant', async () => {
    server.clock.setTime(new Date('2027-05-30T12:00:00+09:00'));
    const { phone, tablet } = await createDevices(PRICE_YEN);
    await reservePack(phone);
    server.clock.advanceTime(RESERVATION_LIFETIME_MS);
    await reservePack(tablet);
    await postReceipt(server, tablet, createReceipt(tablet));

    await postReceipt(server, phone, createReceipt(phone));

    const { body } = await server.request('GET', '/shop/spending', {
      as: phone,
    });
    expect(body).toEqual({ spent_yen: 2 * PRICE_YEN, limit_yen: PRICE_YEN });
  });

  test('an unknown pack is not found', async () => {
    const { phone } = await createDevices(null);

    expect(await reservePack(phone, 'points_9000')).toBe('not_found');
  });
});
