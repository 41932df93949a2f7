import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createCurrentUser } from '../../../dev/testing/createCurrentUser';
import {
  createMemberProfile,
  createRelationship,
} from '../../../dev/testing/createMemberData';
import { FakeServer } from '../../../dev/testing/FakeServer';
import { renderApp, type RenderOptions } from '../../../dev/testing/render';
import type { MemberProfile } from '../../api/members';
import type { Relationship } from '../../api/relationships';
import { navigationRef } from '../../navigation/navigationRef';

const PROPOSAL = {
  id: 'proposal',
  stage: 'special',
  is_own: false,
  own_face_photo_count: 1,
  partner_face_photo_count: 2,
} as const;

async function openMemberProfile(
  relationship: Partial<Relationship>,
  profile: Partial<MemberProfile> = {},
  options: RenderOptions = {},
) {
  const server = new FakeServer();
  server.setResponse(
    'GET /members/ren',
    createMemberProfile({ stage: relationship.stage ?? null, ...profile }),
  );
  server.setResponse(
    'GET /relationships/ren',
    createRelationship(relationship),
  );
  const environment = await renderApp({ server, ...options });
  await screen.findByRole('button', { name: 'Filters' });
  act(() => navigationRef.navigate('MemberProfile', { memberId: 'ren' }));
  await screen.findByText('I cook on weekends.');
  return environment;
}

test('a member who must wait sees the date and cannot send a request', async () => {
  await openMemberProfile({ next_request_at: '2099-02-09T12:00:00Z' });

  expect(await screen.findByText(/request again from .*Feb/)).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Send friend request' }),
  ).toBeDisabled();
});

test('a refused request shows its reason', async () => {
  const { server } = await openMemberProfile({});
  server.setError(
    'POST /relationships/ren/request',
    429,
    'request_limit_reached',
  );

  fireEvent.press(
    await screen.findByRole('button', { name: 'Send friend request' }),
  );

  expect(await screen.findByText(/30 requests a day/)).toBeOnTheScreen();
});

test('a proposal says how many face photos each side has', async () => {
  await openMemberProfile({ stage: 'friend', proposal: PROPOSAL });

  expect(
    await screen.findByText('Face photos: Ren has 2, you have 1'),
  ).toBeOnTheScreen();
});

test('an unverified member is sent to verification instead of accepting', async () => {
  await openMemberProfile(
    { stage: 'friend', proposal: PROPOSAL },
    {},
    { user: createCurrentUser({ verification: 'none' }) },
  );

  fireEvent.press(
    await screen.findByRole('button', { name: 'Verify age to accept' }),
  );

  await waitFor(() =>
    expect(navigationRef.getCurrentRoute()?.name).toBe('AgeVerification'),
  );
});

test('details and face photos are not stored on the device', async () => {
  const { adapters } = await openMemberProfile(
    { stage: 'special' },
    {
      detail: {
        height: 171,
        job: 'Beekeeper',
        education: '',
        drinking: null,
        smoking: null,
      },
      photos: [{ id: 'face-photo-id', kind: 'face' }],
    },
  );
  await screen.findByText('Beekeeper');

  async function readStorage() {
    const keys = await adapters.keyValueStorage.listKeys();
    const values = await Promise.all(
      keys.map(key => adapters.keyValueStorage.getItem(key)),
    );
    return values.join();
  }
  await waitFor(async () =>
    expect(await readStorage()).toContain('I cook on weekends.'),
  );
  expect(await readStorage()).not.toMatch(/Beekeeper|face-photo-id/);
});
