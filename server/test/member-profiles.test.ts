import { expect, test } from 'vitest';
import type { LiveStage } from '../src/relationships/relationships.schemas.ts';
import type { TestMember } from './factories/accounts.ts';
import { createPhoto } from './factories/photos.ts';
import {
  createBlock,
  createPair,
  postRelationshipAction,
} from './factories/relationships.ts';
import { useTestServer } from './support/test-server.ts';

const server = useTestServer();

async function createPairWithPrivateProfile(stage?: LiveStage) {
  const [viewer, member] = await createPair(server, stage);
  await createPhoto(server, member);
  await server.request('PATCH', '/me/profile', {
    as: member,
    body: { detail: { height: 183 } },
  });
  return [viewer, member] as const;
}

function getProfile(viewer: TestMember, member: TestMember) {
  return server.request('GET', `/members/${member.id}`, { as: viewer });
}

test.each([undefined, 'requested', 'friend'] as const)(
  'stage %s shows no face photo or detail',
  async stage => {
    const pair = await createPairWithPrivateProfile(stage);

    expect((await getProfile(...pair)).body).toMatchObject({
      detail: null,
      photos: [],
    });
  },
);

test.each(['special', 'couple'] as const)(
  'stage %s shows face photos and details',
  async stage => {
    const pair = await createPairWithPrivateProfile(stage);

    expect((await getProfile(...pair)).body).toMatchObject({
      detail: { height: 183 },
      photos: [{ kind: 'face' }],
    });
  },
);

test('stepping back to friend hides them again', async () => {
  const [viewer, member] = await createPairWithPrivateProfile('special');

  await postRelationshipAction(server, member, viewer, 'step-back', {
    from_stage: 'special',
  });

  expect((await getProfile(viewer, member)).body).toMatchObject({
    detail: null,
    photos: [],
  });
});

test('the profile of a member who blocked the viewer is not found', async () => {
  const [viewer, member] = await createPair(server);

  await createBlock(server, member, viewer);

  expect((await getProfile(viewer, member)).status).toBe(404);
});
