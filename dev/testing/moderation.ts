import { act, fireEvent, screen, within } from '@testing-library/react-native';
import type { QueueItem } from '../../src/api/moderationQueues';
import { createCurrentUser } from './createCurrentUser';
import { FakeServer } from './FakeServer';
import { renderApp, type RenderOptions, type TestEnvironment } from './render';

export const TIME = '2026-01-10T09:00:00.000Z';
export const DECISION_ROUTE = 'POST /moderation/queue-items/leo/decision';
export const EXPLANATION_MESSAGE = 'Please remove the link.';

export function createQueueItem(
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

export function advanceTime(milliseconds: number): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(1000);
}

/** `items` is read at each request, so a test can change the queue. */
export async function openQueue(
  tabName: RegExp,
  items: QueueItem[],
  adapters?: RenderOptions['adapters'],
): Promise<TestEnvironment> {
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

export async function submitExplanation(
  reason: string,
  submitLabel: string,
): Promise<void> {
  fireEvent.press(screen.getByText(reason));
  fireEvent.changeText(
    screen.getByLabelText('Message to the member'),
    EXPLANATION_MESSAGE,
  );
  await pressButton(submitLabel);
  // The command is scheduled after the exit animation of the sheet.
  await advanceTime(1000);
}

export function getOpenItem(): ReturnType<typeof within> {
  return within(screen.getByTestId('queue-item'));
}
