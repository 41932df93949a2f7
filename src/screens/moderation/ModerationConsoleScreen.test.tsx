import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { createCurrentUser } from '../../../dev/testing/createCurrentUser';
import { FakeServer } from '../../../dev/testing/FakeServer';
import { renderApp, type RenderOptions } from '../../../dev/testing/render';
import type { QueueItem } from '../../api/moderationQueues';
import { UNDO_DELAY_MS } from '../../services/UndoQueue';

const TIME = '2026-01-10T09:00:00.000Z';
const DECISION_ROUTE = 'POST /moderation/queue-items/leo/decision';
const ACTION_ROUTE = 'POST /moderation/members/member-leo/actions';
const NOTE_ROUTE = 'POST /moderation/members/member-leo/notes';
const MESSAGE = 'Please remove the link.';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createItem(
  nickname: string,
  overrides: Partial<QueueItem> = {},
): QueueItem {
  const id = nickname.toLowerCase();
  return {
    id,
    queue: 'texts',
    is_urgent: false,
    queued_at: TIME,
    content: {
      kind: 'profile_text',
      field: 'intro',
      text: `Intro of ${nickname}`,
      is_flagged: false,
    },
    member: {
      id: `member-${id}`,
      nickname,
      age: 30,
      prefecture: 'tokyo',
      avatar_hash: null,
      status: 'active',
      status_reason: null,
      status_note: null,
      suspended_until: null,
      is_verified: true,
      joined_at: TIME,
      open_report_count: 0,
      warning_count: 0,
      watch_signals: [],
    },
    ...overrides,
  };
}

function advanceTime(milliseconds: number) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(1000);
}

/** `items` is read at each request, so a test can change the queue. */
async function openQueue(
  tabName: RegExp,
  items: QueueItem[],
  adapters?: RenderOptions['adapters'],
) {
  const server = new FakeServer();
  server.setResponse('GET /moderation/queues', () => ({
    items: [
      {
        queue: items[0]?.queue,
        item_count: items.length,
        urgent_count: 0,
        oldest_queued_at: TIME,
      },
    ],
  }));
  server.setResponse('PUT /moderation/claims', ({ body }) => ({
    items: items.filter(
      item => item.queue === (body as { queue: string }).queue,
    ),
  }));
  server.setResponse(DECISION_ROUTE, undefined);
  const environment = await renderApp({
    server,
    adapters,
    user: createCurrentUser({ role: 'moderator' }),
  });
  fireEvent.press(await screen.findByRole('tab', { name: tabName }));
  await screen.findByTestId('queue-item');
  await advanceTime(1000);
  return environment;
}

async function submitExplanation(reason: string, submitLabel: string) {
  fireEvent.press(screen.getByText(reason));
  fireEvent.changeText(screen.getByLabelText('Message to the member'), MESSAGE);
  await pressButton(submitLabel);
  // The command is scheduled after the exit animation of the sheet.
  await advanceTime(1000);
}

function getOpenItem() {
  return within(screen.getByTestId('queue-item'));
}

test('a decision opens the next item at once', async () => {
  await openQueue(/^Text/, [createItem('Leo'), createItem('Aoi')]);

  await pressButton('Approve');

  expect(getOpenItem().getByText('Intro of Aoi')).toBeOnTheScreen();
});

test('the next item is shown from its top', async () => {
  await openQueue(/^Text/, [createItem('Leo'), createItem('Aoi')]);
  const scrollTo = jest.spyOn(ScrollView.prototype, 'scrollTo').mockClear();

  await pressButton('Approve');

  expect(scrollTo).toHaveBeenCalledWith({ y: 0, animated: false });
});

test('a decision is sent only after the undo period', async () => {
  const { server } = await openQueue(/^Text/, [createItem('Leo')]);

  await pressButton('Approve');

  expect(server.getRequests(DECISION_ROUTE)).toEqual([]);
  await advanceTime(UNDO_DELAY_MS);
  expect(server.getRequests(DECISION_ROUTE)).toMatchObject([
    { body: { queue: 'texts', verdict: { review: 'approved' } } },
  ]);
});

test('a sent decision is subtracted from the count once while the claims load', async () => {
  const items = [createItem('Leo'), createItem('Aoi'), createItem('Riku')];
  const { server } = await openQueue(/^Text/, items);
  server.setResponse(DECISION_ROUTE, () => {
    items.shift();
    server.setResponse('PUT /moderation/claims', () => new Promise(() => {}));
  });

  await pressButton('Approve');
  await advanceTime(UNDO_DELAY_MS);

  expect(
    screen.getByRole('tab', { name: /^Text, 2 waiting/ }),
  ).toBeOnTheScreen();
});

test('undo brings the item back and sends nothing', async () => {
  const { server } = await openQueue(/^Text/, [
    createItem('Leo'),
    createItem('Aoi'),
  ]);
  await pressButton('Approve');

  await pressButton('Undo');
  await advanceTime(UNDO_DELAY_MS);

  expect(getOpenItem().getByText('Intro of Leo')).toBeOnTheScreen();
  expect(server.getRequests(DECISION_ROUTE)).toEqual([]);
});

test('a double tap decides one item', async () => {
  await openQueue(/^Text/, [createItem('Leo'), createItem('Aoi')]);

  fireEvent.press(screen.getByRole('button', { name: 'Approve' }));
  await pressButton('Approve');

  expect(getOpenItem().getByText('Intro of Aoi')).toBeOnTheScreen();
});

test('an item that arrives ahead of the open one does not replace it', async () => {
  const items = [createItem('Leo')];
  await openQueue(/^Text/, items);

  items.unshift(createItem('Aoi', { is_urgent: true }));
  await advanceTime(20_000);

  expect(screen.getByText('Intro of Aoi')).toBeOnTheScreen();
  expect(getOpenItem().getByText('Intro of Leo')).toBeOnTheScreen();
});

test('a decision that fails offline is sent by Retry', async () => {
  const { server, setOnline } = await openQueue(/^Text/, [createItem('Leo')]);
  await setOnline(false);
  await pressButton('Approve');
  await advanceTime(UNDO_DELAY_MS);
  await setOnline(true);

  await pressButton('Retry');

  expect(server.getRequests(DECISION_ROUTE)).toHaveLength(1);
});

test('a queue whose next items cannot be loaded shows the error', async () => {
  const items = [createItem('Leo')];
  const { server } = await openQueue(/^Text/, items);
  server.setError('PUT /moderation/claims', 429, 'rate_limited');
  items.push(createItem('Aoi'));
  await advanceTime(6000);

  await pressButton('Approve');

  expect(screen.getByText('We couldn’t load this')).toBeOnTheScreen();
});

test('the reason Other requires a message', async () => {
  await openQueue(/^Text/, [createItem('Leo')]);
  await pressButton('Reject with reason');
  fireEvent.press(screen.getByText('Other'));

  await pressButton('Reject');

  expect(
    screen.getByText('Tell the member what the reason is.'),
  ).toBeOnTheScreen();
});

test('undoing a rejection keeps its message', async () => {
  await openQueue(/^Text/, [createItem('Leo')]);
  await pressButton('Reject with reason');
  await submitExplanation('Other', 'Reject');

  await pressButton('Undo');
  await pressButton('Reject with reason');

  expect(screen.getByDisplayValue(MESSAGE)).toBeOnTheScreen();
});

test('retrying a warning repeats its client_id', async () => {
  const { server } = await openQueue(/^Text/, [createItem('Leo')]);
  server.setError(ACTION_ROUTE, 503, 'service_unavailable');
  await pressButton('Warn');
  await submitExplanation('Spam or advertising', 'Send warning');
  await advanceTime(UNDO_DELAY_MS);

  await pressButton('Retry');

  const [first, retry] = server.getRequests(ACTION_ROUTE);
  expect(first?.body).toHaveProperty('client_id');
  expect(retry?.body).toEqual(first?.body);
});

test('the next sanction starts without the message of a sent warning', async () => {
  const { server } = await openQueue(/^Text/, [createItem('Leo')]);
  server.setResponse(ACTION_ROUTE, undefined);
  await pressButton('Warn');
  await submitExplanation('Spam or advertising', 'Send warning');
  await advanceTime(UNDO_DELAY_MS);

  await pressButton('Suspend');

  expect(screen.getByLabelText('Message to the member')).toHaveDisplayValue('');
});

test('suspending a suspended member says which period it replaces', async () => {
  const item = createItem('Leo');
  item.member = { ...item.member, status: 'suspended', suspended_until: TIME };
  await openQueue(/^Text/, [item]);

  await pressButton('Suspend');

  expect(
    screen.getByText(/^This replaces the current suspension/),
  ).toBeOnTheScreen();
});

test('a report cannot be dismissed unless its evidence has loaded', async () => {
  await openQueue(/^Reports/, [
    createItem('Leo', {
      queue: 'reports',
      content: {
        kind: 'report',
        target_kind: 'post',
        reason: 'other',
        text: '',
      },
    }),
  ]);

  expect(screen.getByRole('button', { name: 'Dismiss' })).toBeDisabled();
});

describe('a case note whose request failed', () => {
  async function saveNote(text: string) {
    fireEvent.changeText(screen.getByLabelText('Case note'), text);
    await pressButton('Save');
  }

  async function failNote() {
    const item = createItem('Leo');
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

test('undoing an answer keeps its text', async () => {
  await openQueue(/^Support/, [
    createItem('Leo', {
      queue: 'support',
      content: { kind: 'support_request', topic: 'bug', text: 'It crashes.' },
    }),
  ]);
  fireEvent.changeText(
    screen.getByLabelText('Your answer'),
    'Please update the app.',
  );
  await pressButton('Send answer');

  await pressButton('Undo');

  expect(screen.getByDisplayValue('Please update the app.')).toBeOnTheScreen();
});

describe('an ID', () => {
  const item = createItem('Leo', {
    queue: 'verifications',
    content: { kind: 'verification', birth_date: '1996-04-12' },
  });

  test('blocks screen capture', async () => {
    const preventCapture = jest.fn(() => () => {});

    await openQueue(/^IDs/, [item], {
      screenCaptureProtection: { preventCapture },
    });

    expect(preventCapture).toHaveBeenCalled();
  });

  test('cannot be approved unless its image has loaded', async () => {
    await openQueue(/^IDs/, [item]);

    expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
  });
});

test('signing out sends the decisions that are waiting', async () => {
  const { server } = await openQueue(/^Text/, [createItem('Leo')]);
  await pressButton('Approve');

  await pressButton('More options');
  await pressButton(/^Sign out/);

  expect(server.getRequests(DECISION_ROUTE)).toHaveLength(1);
});
