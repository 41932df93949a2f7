import { describe, expect, test } from 'vitest';
import { createMember, createModerator } from './factories/accounts.ts';
import { listHistory, postDecision } from './factories/moderation.ts';
import { createPhoto } from './factories/photos.ts';
import { getRevisionId } from './factories/profiles.ts';
import { createVerification } from './factories/verification.ts';
import { type TestAccount, useTestServer } from './support/test-server.ts';

const server = useTestServer();

function readImage(moderator: TestAccount, item: { id: string }) {
  return server.request('GET', `/moderation/queue-items/${item.id}/image`, {
    as: moderator,
  });
}

async function readAsMember(member: TestAccount, path: string) {
  return (await server.request('GET', path, { as: member })).body;
}

describe('verifications', () => {
  async function submitVerification() {
    const member = await createMember(server, {
      is_verified: false,
      birth_date: '1996-04-12',
    });
    const moderator = await createModerator(server);
    const item = await createVerification(server, member);
    const decide = (verdict: object) =>
      postDecision(server, moderator, item, {
        queue: 'verifications',
        verdict,
      });
    return { member, moderator, item, decide };
  }

  test('an approval verifies the member', async () => {
    const { member, decide } = await submitVerification();

    await decide({ review: 'approved' });

    expect(await readAsMember(member, '/me')).toMatchObject({
      verification: 'approved',
    });
  });

  test('an approval saves a corrected birth date', async () => {
    const { member, decide } = await submitVerification();

    await decide({ review: 'approved', birth_date: '1996-12-04' });

    expect(await readAsMember(member, '/me')).toMatchObject({
      birth_date: '1996-12-04',
    });
  });

  test('the correction of a birth date is logged', async () => {
    const { member, moderator, decide } = await submitVerification();

    await decide({ review: 'approved', birth_date: '1996-12-04' });

    expect(await listHistory(server, moderator, member)).toMatchObject([
      { action: 'verification_approved' },
      { action: 'birth_date_corrected' },
    ]);
  });

  test('an approval with a birth date under 18 is refused', async () => {
    const { decide } = await submitVerification();

    const response = await decide({
      review: 'approved',
      birth_date: `${server.clock.getTime().getFullYear() - 16}-01-01`,
    });

    expect(response.body.code).toBe('underage');
  });

  test('a rejection as underage removes the account', async () => {
    const { member, decide } = await submitVerification();

    await decide({ review: 'rejected', reason: 'underage' });

    expect(await readAsMember(member, '/me')).toMatchObject({
      status: 'removed',
      verification: 'rejected',
    });
  });

  test('the member reads the reason and note of a rejection', async () => {
    const { member, decide } = await submitVerification();

    await decide({
      review: 'rejected',
      reason: 'unreadable',
      note: 'The date is in shadow.',
    });

    expect(await readAsMember(member, '/me/verification')).toMatchObject({
      reason: 'unreadable',
      note: 'The date is in shadow.',
    });
  });

  test('each view of an ID is logged', async () => {
    const { member, moderator, item } = await submitVerification();

    await readImage(moderator, item);
    await readImage(moderator, item);

    const view = {
      action: 'id_viewed',
      moderator_email: moderator.identifier,
      item_id: item.id,
    };
    expect(await listHistory(server, moderator, member)).toMatchObject([
      view,
      view,
    ]);
  });

  test('an ID is served as an image that must not be cached', async () => {
    const { moderator, item } = await submitVerification();

    const response = await readImage(moderator, item);

    expect(response.headers).toMatchObject({
      'content-type': 'image/png',
      'cache-control': 'no-store',
    });
  });

  test('an ID cannot be viewed after the decision', async () => {
    const { moderator, item, decide } = await submitVerification();
    await decide({ review: 'approved' });

    expect((await readImage(moderator, item)).status).toBe(404);
  });
});

describe('photos', () => {
  test('the owner reads the reason for a rejection', async () => {
    const member = await createMember(server);
    const photo = await createPhoto(server, member, { review: 'pending' });

    await postDecision(server, await createModerator(server), photo, {
      queue: 'photos',
      verdict: { review: 'rejected', reason: 'someone_else' },
    });

    expect((await readAsMember(member, '/me/photos')).items).toMatchObject([
      { review: 'rejected', reason: 'someone_else' },
    ]);
  });

  test.each([
    ['pending', 200],
    ['approved', 404],
  ] as const)(
    'a moderator who requests a face photo that is %s gets %i',
    async (review, status) => {
      const photo = await createPhoto(server, await createMember(server), {
        review,
      });

      expect(
        (await readImage(await createModerator(server), photo)).status,
      ).toBe(status);
    },
  );
});

describe('profile text', () => {
  const APPROVAL = { queue: 'texts', verdict: { review: 'approved' } };

  async function submitIntro(member: TestAccount, intro: string) {
    await server.request('PATCH', '/me/profile', {
      as: member,
      body: { intro },
    });
    return { id: await getRevisionId(server, member, 'intro') };
  }

  test('an approval publishes the intro', async () => {
    const member = await createMember(server);
    const revision = await submitIntro(member, 'I bake bread.');

    await postDecision(
      server,
      await createModerator(server),
      revision,
      APPROVAL,
    );

    expect((await readAsMember(member, '/me/profile')).published.intro).toBe(
      'I bake bread.',
    );
  });

  test('a decision on text that the member has since replaced is refused', async () => {
    const member = await createMember(server);
    const revision = await submitIntro(member, 'I bake bread.');
    await submitIntro(member, 'Send me money.');

    const response = await postDecision(
      server,
      await createModerator(server),
      revision,
      APPROVAL,
    );

    expect(response.body.code).toBe('review_outdated');
  });
});
