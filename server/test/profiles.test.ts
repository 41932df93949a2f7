import { describe, expect, it } from 'vitest';
import type { TextField } from '../src/profiles/profiles.schemas.ts';
import { ProfilesService } from '../src/profiles/profiles.service.ts';
import { createMember, type TestMember } from './factories/accounts.ts';
import { decideRevision, getRevisionId } from './factories/profiles.ts';
import { createRelationship } from './factories/relationships.ts';
import { useTestServer } from './support/test-server.ts';

const server = useTestServer();

function updateProfile(member: TestMember, body: object) {
  return server.request('PATCH', '/me/profile', { as: member, body });
}

async function getOwnProfile(member: TestMember) {
  return (await server.request('GET', '/me/profile', { as: member })).body;
}

async function approveText(member: TestMember, field: TextField) {
  await decideRevision(server, await getRevisionId(server, member, field));
}

async function rejectNickname(member: TestMember) {
  await decideRevision(
    server,
    await getRevisionId(server, member, 'nickname'),
    { review: 'rejected', reason: 'real_name' },
  );
}

async function viewProfile(
  member: TestMember,
  stage?: 'friend' | 'special' | 'couple',
) {
  const viewer = await createMember(server);
  if (stage) {
    await createRelationship(server, viewer, member, stage);
  }
  return server.get(ProfilesService).getVisibleProfile(viewer.id, member.id);
}

describe('PATCH /me/profile', () => {
  it('applies tags, purpose and prefecture at once', async () => {
    const member = await createMember(server);
    const changes = {
      tags: ['jazz', 'tea', 'golf'],
      purpose: 'marriage',
      prefecture: 'osaka',
    };
    await updateProfile(member, changes);
    expect(
      (await server.request('GET', '/me', { as: member })).body,
    ).toMatchObject(changes);
  });

  it('keeps the detail fields that the request omits', async () => {
    const member = await createMember(server);
    await updateProfile(member, { detail: { height: 165, smoking: 'never' } });
    const { body } = await updateProfile(member, { detail: { height: null } });
    expect(body.detail).toMatchObject({ height: null, smoking: 'never' });
  });

  it.each([
    ['intro', { intro: '連絡は090-0123-4567まで' }],
    ['nickname', { nickname: '09001234567' }],
    ['detail.job', { detail: { job: 'hana@example.com' } }],
    ['detail.education', { detail: { education: '03(1234)5678' } }],
  ])('names %s when it holds contact details', async (field, changes) => {
    const { status, body } = await updateProfile(
      await createMember(server),
      changes,
    );
    expect(status).toBe(400);
    expect(body.fields).toEqual({ [field]: 'contact_details' });
  });

  it('counts the length of the intro in code points', async () => {
    const member = await createMember(server);
    expect(
      (await updateProfile(member, { intro: '🍛'.repeat(500) })).status,
    ).toBe(200);
    expect(
      (await updateProfile(member, { intro: '🍛'.repeat(501) })).body.fields,
    ).toEqual({ intro: 'too_long' });
  });

  it('keeps one revision when edits arrive at once', async () => {
    const member = await createMember(server);
    const responses = await Promise.all(
      ['a', 'b', 'c'].map(intro => updateProfile(member, { intro })),
    );
    expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
    expect((await getOwnProfile(member)).reviews).toMatchObject([
      { field: 'nickname' },
      { field: 'intro' },
    ]);
  });
});

describe('text review', () => {
  it('shows others the last approved intro while an edit is pending', async () => {
    const member = await createMember(server);
    await updateProfile(member, { intro: 'First' });
    await approveText(member, 'intro');
    await updateProfile(member, { intro: 'Second' });
    expect((await viewProfile(member)).intro).toBe('First');
    expect((await getOwnProfile(member)).intro).toBe('Second');
  });

  it('shows the owner rejected text with the reason', async () => {
    const member = await createMember(server);
    await updateProfile(member, { intro: 'I am Hanako Yamada' });
    await decideRevision(server, await getRevisionId(server, member, 'intro'), {
      review: 'rejected',
      reason: 'real_name',
      note: 'First line',
    });
    const profile = await getOwnProfile(member);
    expect(profile).toMatchObject({
      intro: 'I am Hanako Yamada',
      published: { intro: '' },
    });
    expect(profile.reviews).toContainEqual({
      field: 'intro',
      review: 'rejected',
      reason: 'real_name',
      note: 'First line',
    });
  });

  it('refuses a decision on a revision that was edited since', async () => {
    const member = await createMember(server);
    await updateProfile(member, { intro: 'Seen by the moderator' });
    const revisionId = await getRevisionId(server, member, 'intro');
    await updateProfile(member, { intro: 'Not seen' });
    await expect(decideRevision(server, revisionId)).rejects.toMatchObject({
      code: 'review_outdated',
    });
    expect((await viewProfile(member)).intro).toBe('');
  });

  it('keeps the revision when the same text is saved again', async () => {
    const member = await createMember(server);
    await updateProfile(member, { intro: 'Hello' });
    const revisionId = await getRevisionId(server, member, 'intro');
    await updateProfile(member, { intro: 'Hello' });
    expect(await getRevisionId(server, member, 'intro')).toBe(revisionId);
  });

  it('removes cleared text without a review', async () => {
    const member = await createMember(server);
    await updateProfile(member, { intro: 'Hello' });
    await approveText(member, 'intro');
    await updateProfile(member, { intro: ' ' });
    expect((await viewProfile(member)).intro).toBe('');
  });

  it('notifies the member of a decision', async () => {
    const member = await createMember(server);
    await approveText(member, 'nickname');
    expect(
      await server.database.query(
        'SELECT kind FROM notifications WHERE user_id = $1',
        [member.id],
      ),
    ).toEqual([{ kind: 'text_approved' }]);
  });
});

describe('nickname review', () => {
  it('publishes an unflagged nickname at once and queues it', async () => {
    const { body } = await updateProfile(await createMember(server), {
      nickname: 'Mio',
    });
    expect(body).toMatchObject({
      published: { nickname: 'Mio' },
      reviews: [{ field: 'nickname', review: 'pending' }],
    });
  });

  it('withholds a flagged nickname until it is approved', async () => {
    const member = await createMember(server, { nickname: 'Aki' });
    const { body } = await updateProfile(member, { nickname: '@example_01' });
    expect(body.published.nickname).toBe('Aki');
    await approveText(member, 'nickname');
    expect((await getOwnProfile(member)).published.nickname).toBe(
      '@example_01',
    );
  });

  it('publishes a neutral nickname for one that is flagged at registration', async () => {
    const member = await createMember(server, { nickname: '@example_01' });
    expect((await getOwnProfile(member)).published.nickname).toMatch(
      /^member-\w{4}$/,
    );
  });

  it('replaces a rejected nickname with a neutral one', async () => {
    const member = await createMember(server);
    await rejectNickname(member);
    expect((await getOwnProfile(member)).published.nickname).toMatch(
      /^member-\w{4}$/,
    );
  });

  it.each(['Yamada', 'ＹＡＭＡＤＡ', 'Yama da'])(
    'withholds %j when the member returns to the rejected Yamada',
    async nickname => {
      const member = await createMember(server, { nickname: 'Yamada' });
      await rejectNickname(member);
      await updateProfile(member, { nickname: 'Mio' });
      const { body } = await updateProfile(member, { nickname });
      expect(body).toMatchObject({
        published: { nickname: 'Mio' },
        reviews: [{ field: 'nickname', review: 'pending' }],
      });
    },
  );

  it('publishes a once rejected nickname at once after it was approved', async () => {
    const member = await createMember(server, { nickname: 'Yamada' });
    await rejectNickname(member);
    await updateProfile(member, { nickname: 'Mio' });
    await updateProfile(member, { nickname: 'Yamada' });
    await approveText(member, 'nickname');
    await updateProfile(member, { nickname: 'Mio' });
    const { body } = await updateProfile(member, { nickname: 'Yamada' });
    expect(body.published.nickname).toBe('Yamada');
  });
});

describe('detail fields', () => {
  it.each([undefined, 'friend'] as const)(
    'are withheld at stage %s',
    async stage => {
      const member = await createMember(server);
      await updateProfile(member, { detail: { height: 165 } });
      expect((await viewProfile(member, stage)).detail).toBeNull();
    },
  );

  it.each(['special', 'couple'] as const)(
    'are shown at stage %s, without pending text',
    async stage => {
      const member = await createMember(server);
      await updateProfile(member, {
        detail: { height: 165, job: 'Baker', education: 'College' },
      });
      await approveText(member, 'job');
      expect((await viewProfile(member, stage)).detail).toMatchObject({
        height: 165,
        job: 'Baker',
        education: '',
      });
    },
  );
});
