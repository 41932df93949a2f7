import { fireEvent, screen } from '@testing-library/react-native';
import {
  createQueueItem,
  openQueue,
  pressButton,
} from '../../../dev/testing/moderation';

const NOTE_ROUTE = 'POST /moderation/members/member-leo/notes';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('a case note whose request failed', () => {
  async function saveNote(text: string) {
    fireEvent.changeText(screen.getByLabelText('Case note'), text);
    await pressButton('Save');
  }

  async function failNote() {
    const item = createQueueItem('Leo');
    const { server } = await openQueue(/^Text/, [item]);
    server.setResponse('GET /moderation/members/member-leo', {
      ...item.member,
      intro: '',
      resolved_reports: [],
    });
    server.setError(NOTE_ROUTE, 503, 'service_unavailable');
    await pressButton('Open the history of Leo');
    await pressButton('Add note');
    await saveNote('Checked.');
    return () =>
      server
        .getRequests(NOTE_ROUTE)
        .map(({ body }) => (body as { client_id: string }).client_id);
  }

  test('repeats its client_id when it is saved again', async () => {
    const listClientIds = await failNote();

    await pressButton('Save');

    const [first, retry] = listClientIds();
    expect([first, retry]).toEqual([expect.any(String), first]);
  });

  test('gets a new client_id when its text is edited', async () => {
    const listClientIds = await failNote();

    await saveNote('Checked twice.');

    expect(new Set(listClientIds()).size).toBe(2);
  });
});
