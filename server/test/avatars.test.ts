import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import {
  AvatarsService,
  MAX_SAVES_PER_HOUR,
} from '../src/avatars/avatars.service.ts';
import { createMember } from './factories/accounts.ts';
import {
  createAppearance,
  getShopItem,
  grantItems,
} from './factories/avatars.ts';
import { type TestAccount, useTestServer } from './support/test-server.ts';

const server = useTestServer();

function saveAvatar(member: TestAccount, body: object) {
  return server.request('PUT', '/me/avatar', { as: member, body });
}

describe('saving an avatar', () => {
  test('the first save gives the account an avatar hash', async () => {
    const member = await createMember(server, { has_avatar: false });

    const saved = await saveAvatar(member, createAppearance(server));

    const account = await server.request('GET', '/me', { as: member });
    expect(saved.status).toBe(200);
    expect(account.body.avatar_hash).toBe(saved.body.avatar_hash);
  });

  test('another member reads the saved appearance', async () => {
    const [member, viewer] = [
      await createMember(server),
      await createMember(server),
    ];
    const item = getShopItem(server);
    await grantItems(server, member, item);
    await saveAvatar(member, createAppearance(server, item));

    const response = await server.request(
      'GET',
      `/members/${member.id}/avatar`,
      { as: viewer },
    );

    expect(response.body).toMatchObject(createAppearance(server, item));
  });

  test('a different top changes the hash', async () => {
    const member = await createMember(server);
    const item = getShopItem(server);
    await grantItems(server, member, item);

    const before = await saveAvatar(member, createAppearance(server));
    const after = await saveAvatar(member, createAppearance(server, item));

    expect(after.body.avatar_hash).not.toBe(before.body.avatar_hash);
  });

  test('a save beyond the hourly limit is refused', async () => {
    const member = await createMember(server);
    for (let saveIndex = 0; saveIndex < MAX_SAVES_PER_HOUR; saveIndex++) {
      await saveAvatar(member, createAppearance(server));
    }

    expect((await saveAvatar(member, createAppearance(server))).status).toBe(
      429,
    );
  });

  test('an unowned item is refused and the avatar is unchanged', async () => {
    const member = await createMember(server);
    const before = await server.get(AvatarsService).findAvatar(member.id);

    const response = await saveAvatar(
      member,
      createAppearance(server, getShopItem(server)),
    );

    expect(response.body.code).toBe('item_not_owned');
    expect(await server.get(AvatarsService).findAvatar(member.id)).toEqual(
      before,
    );
  });

  test('an item in the wrong slot is refused', async () => {
    const appearance = createAppearance(server);
    appearance.equipped.hat = appearance.equipped.shoes;

    const response = await saveAvatar(await createMember(server), appearance);

    expect(response.body.fields).toEqual({ 'equipped.hat': 'wrong_slot' });
  });

  test.each([
    [
      'without a bottom',
      { bottom: undefined },
      { equipped: 'incomplete_outfit' },
    ],
    ['without hair', { hair: undefined }, { equipped: 'incomplete_outfit' }],
    [
      'with an unknown item',
      { top: randomUUID() },
      { 'equipped.top': 'unknown_item' },
    ],
  ])('an outfit %s is refused', async (_title, changes, fields) => {
    const appearance = createAppearance(server);

    const response = await saveAvatar(await createMember(server), {
      ...appearance,
      equipped: { ...appearance.equipped, ...changes },
    });

    expect(response.body.fields).toEqual(fields);
  });

  test('a set cannot be worn with a top', async () => {
    const appearance = createAppearance(server);
    appearance.equipped.set = getShopItem(server, 'set').id;

    const response = await saveAvatar(await createMember(server), appearance);

    expect(response.body.fields).toEqual({ equipped: 'incomplete_outfit' });
  });

  test('unknown features, colors and poses are named in the error', async () => {
    const appearance = createAppearance(server);
    const body = { ...appearance.body, eyes: 'missing', skin_color: 'missing' };

    const response = await saveAvatar(await createMember(server), {
      ...appearance,
      body,
      card_pose: 'missing',
    });

    expect(response.body.fields).toEqual({
      'body.eyes': 'unknown_feature',
      'body.skin_color': 'unknown_color',
      card_pose: 'unknown_pose',
    });
  });

  test("a suspended member's avatar answers as missing", async () => {
    const member = await createMember(server, { status: 'suspended' });

    const response = await server.request(
      'GET',
      `/members/${member.id}/avatar`,
      { as: await createMember(server) },
    );

    expect(response.status).toBe(404);
  });
});

function saveOutfit(
  member: TestAccount,
  index: number,
  equipped = createAppearance(server).equipped,
) {
  return server.request('PUT', `/me/outfits/${index}`, {
    as: member,
    body: { equipped },
  });
}

describe('saved outfits', () => {
  test('an outfit is listed under its index', async () => {
    const member = await createMember(server);
    await saveOutfit(member, 4);

    const response = await server.request('GET', '/me/outfits', { as: member });

    expect(response.body.items).toEqual([
      { index: 4, equipped: createAppearance(server).equipped },
    ]);
  });

  test('a sixth outfit is refused', async () => {
    const response = await saveOutfit(await createMember(server), 5);

    expect(response.status).toBe(400);
  });

  test('an outfit with an unowned item is refused', async () => {
    const { equipped } = createAppearance(server, getShopItem(server));

    const response = await saveOutfit(await createMember(server), 0, equipped);

    expect(response.body.code).toBe('item_not_owned');
  });

  test('deleting an outfit keeps the others', async () => {
    const member = await createMember(server);
    await saveOutfit(member, 0);
    await saveOutfit(member, 1);

    const response = await server.request('DELETE', '/me/outfits/0', {
      as: member,
    });

    expect(response.body.items).toMatchObject([{ index: 1 }]);
  });
});

describe('account deletion', () => {
  test('deleting avatar data removes the avatar, the outfits and the inventory', async () => {
    const member = await createMember(server);
    const avatars = server.get(AvatarsService);
    await grantItems(server, member, getShopItem(server));
    await saveOutfit(member, 0);

    await server.database.runTransaction(transaction =>
      avatars.deleteAvatarData(transaction, member.id),
    );

    expect(await avatars.findAvatar(member.id)).toBeUndefined();
    expect(await avatars.listOutfits(member.id)).toEqual({ items: [] });
    expect(
      (await server.request('GET', '/me/inventory', { as: member })).body.items,
    ).toEqual([]);
  });
});
