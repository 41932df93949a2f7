import {
  fireEvent,
  fireEventAsync,
  screen,
} from '@testing-library/react-native';
import { createOwnProfile } from '../../../dev/testing/createOwnProfile';
import { FakeServer } from '../../../dev/testing/FakeServer';
import { renderWithProviders } from '../../../dev/testing/render';
import ProfileEditorScreen from './ProfileEditorScreen';

async function renderScreen(profile = createOwnProfile()) {
  const server = new FakeServer();
  const tags = profile.tags.map(id => ({
    id,
    kind: 'hobby',
    category: 'food',
    name: { en: id, ja: id },
  }));
  server.setResponse('GET /catalog', { tags, prefectures: [] });
  server.setResponse('GET /me/profile', profile);
  const environment = await renderWithProviders(<ProfileEditorScreen />, {
    server,
  });
  await screen.findByLabelText('Nickname');
  return environment;
}

async function saveText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await fireEventAsync.press(screen.getByRole('button', { name: 'Save' }));
}

describe('ProfileEditorScreen', () => {
  it('explains a rejected nickname and names its replacement', async () => {
    const profile = createOwnProfile({
      reviews: [
        {
          field: 'nickname',
          review: 'rejected',
          reason: 'real_name',
          note: null,
        },
      ],
    });
    await renderScreen({
      ...profile,
      published: { ...profile.published, nickname: 'member-3fa2' },
    });
    expect(
      screen.getByText('It seems to include a real name.'),
    ).toBeOnTheScreen();
    expect(screen.getByText(/Others see “member-3fa2”/)).toBeOnTheScreen();
  });

  it('refuses a height out of range without a request', async () => {
    const { server } = await renderScreen();
    await saveText('Height', '16');
    expect(await screen.findByText(/from 100 to 230/)).toBeOnTheScreen();
    expect(server.getRequests('PATCH /me/profile')).toEqual([]);
  });

  it('sends only the edited field', async () => {
    const { server } = await renderScreen();
    server.setError('PATCH /me/profile', 503, 'service_unavailable');

    await saveText('Height', '165');
    await screen.findByText(/unavailable right now/);

    expect(server.getRequests('PATCH /me/profile')[0]?.body).toEqual({
      detail: { height: 165 },
    });
  });

  it('keeps the typed text when saving fails', async () => {
    const { setOnline } = await renderScreen();
    await setOnline(false);
    await saveText('About you', 'I bake bread.');
    expect(await screen.findByText(/can’t reach Yuito/)).toBeOnTheScreen();
    expect(screen.getByLabelText('About you')).toHaveDisplayValue(
      'I bake bread.',
    );
  });
});
