import { describe, expect, test } from 'vitest';
import { createMember, createModerator } from './factories/accounts.ts';
import { listHistory } from './factories/moderation.ts';
import { type TestAccount, useTestServer } from './support/test-server.ts';

const server = useTestServer();

async function findMembers(body: object) {
  const response = await server.request('POST', '/moderation/member-lookup', {
    as: await createModerator(server),
    body,
  });
  return response.body;
}

function addNote(
  moderator: TestAccount,
  member: { id: string },
  note: string,
  clientId?: string,
) {
  return server.request('POST', `/moderation/members/${member.id}/notes`, {
    as: moderator,
    body: { note, client_id: clientId },
  });
}

describe('lookup', () => {
  test('a member is found by id', async () => {
    const { id } = await createMember(server);

    expect((await findMembers({ text: id.toUpperCase() })).items).toMatchObject(
      [{ id }],
    );
  });

  test('a removed member is found by any spelling of their phone number', async () => {
    const { id } = await createMember(server, {
      identifier: '09001234567',
      status: 'removed',
    });

    expect(
      (await findMembers({ text: '０９０-0123-4567' })).items,
    ).toMatchObject([{ id }]);
  });

  test('a nickname prefix matches in any case, page by page', async () => {
    for (const nickname of ['Tomo', 'tomoko', 'Atom', 'TOMIO']) {
      await createMember(server, { nickname });
    }

    const firstPage = await findMembers({ text: 'tom', limit: 2 });
    const lastPage = await findMembers({
      text: 'tom',
      limit: 2,
      cursor: firstPage.next_cursor,
    });

    expect(firstPage.items).toMatchObject([
      { nickname: 'TOMIO' },
      { nickname: 'Tomo' },
    ]);
    expect(lastPage).toMatchObject({
      items: [{ nickname: 'tomoko' }],
      next_cursor: null,
    });
  });

  test.each(['%', '_', "' OR true --"])('%j is matched as text', async text => {
    await createMember(server);

    expect((await findMembers({ text })).items).toEqual([]);
  });
});

describe('audit log', () => {
  test('a case note appears in the member’s history', async () => {
    const member = await createMember(server);
    const moderator = await createModerator(server);

    await addNote(moderator, member, 'Asked about <b>money</b>.');

    expect(await listHistory(server, moderator, member)).toMatchObject([
      {
        action: 'note_added',
        note: 'Asked about <b>money</b>.',
        moderator_email: moderator.identifier,
      },
    ]);
  });

  test('a case note is absent from another member’s history', async () => {
    const moderator = await createModerator(server);

    await addNote(moderator, await createMember(server), 'Checked.');

    expect(
      await listHistory(server, moderator, await createMember(server)),
    ).toEqual([]);
  });

  test.each([
    [['first', 'first'], 1],
    [['first', 'second'], 2],
  ])(
    'concurrent notes with the client ids %j give %i entries',
    async (clientIds, expectedCount) => {
      const member = await createMember(server);
      const moderator = await createModerator(server);

      await Promise.all(
        clientIds.map(clientId =>
          addNote(moderator, member, 'Checked.', clientId),
        ),
      );

      expect(await listHistory(server, moderator, member)).toHaveLength(
        expectedCount,
      );
    },
  );

  test('the log pages from the newest entry', async () => {
    const member = await createMember(server);
    const moderator = await createModerator(server);
    await addNote(moderator, member, 'first');
    await addNote(moderator, member, 'second');

    const firstPage = await server.request(
      'GET',
      '/moderation/audit-log?limit=1',
      { as: moderator },
    );
    const secondPage = await server.request(
      'GET',
      `/moderation/audit-log?limit=1&cursor=${firstPage.body.next_cursor}`,
      { as: moderator },
    );

    expect([...firstPage.body.items, ...secondPage.body.items]).toMatchObject([
      { note: 'second' },
      { note: 'first' },
    ]);
  });

  test.each([
    "UPDATE audit_log SET note = 'changed'",
    'DELETE FROM audit_log',
    'TRUNCATE audit_log',
  ])('the database refuses %s', async statement => {
    await expect(server.database.query(statement)).rejects.toThrow(
      'append-only',
    );
  });
});
