import { screen } from '@testing-library/react-native';
import { createOwnPhoto } from '../../../dev/testing/createOwnProfile';
import { FakeServer } from '../../../dev/testing/FakeServer';
import { renderWithProviders } from '../../../dev/testing/render';
import type { OwnPhoto } from '../../api/photos';
import PhotoManagerScreen from './PhotoManagerScreen';

async function renderScreen(items: OwnPhoto[]) {
  const server = new FakeServer();
  server.setResponse('GET /me/photos', { items });
  const environment = await renderWithProviders(<PhotoManagerScreen />, {
    server,
  });
  await screen.findAllByText('No longer available');
  return environment;
}

describe('PhotoManagerScreen', () => {
  it('shows why a photo was rejected', async () => {
    await renderScreen([
      createOwnPhoto({ review: 'rejected', reason: 'someone_else' }),
    ]);
    expect(screen.getByText('Face photo 1 wasn’t approved')).toBeOnTheScreen();
    expect(
      screen.getByText('It seems to be someone else’s photo.'),
    ).toBeOnTheScreen();
  });

  it('offers no fourth face photo', async () => {
    await renderScreen(['a', 'b', 'c'].map(id => createOwnPhoto({ id })));
    expect(
      screen.queryByRole('button', { name: 'Add a face photo' }),
    ).toBeNull();
    expect(
      screen.getByRole('button', { name: 'Add a sub photo' }),
    ).toBeOnTheScreen();
  });

  it.each([
    ['face', 1],
    ['sub', 0],
  ] as const)(
    'requests capture protection for a %s photo %i times',
    async (kind, callCount) => {
      const { adapters } = await renderScreen([createOwnPhoto({ kind })]);
      expect(
        adapters.screenCaptureProtection.preventCapture,
      ).toHaveBeenCalledTimes(callCount);
    },
  );
});
