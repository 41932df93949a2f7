import { fireEvent, screen } from '@testing-library/react-native';
import { createCurrentUser } from '../../../dev/testing/createCurrentUser';
import { renderApp } from '../../../dev/testing/render';

const APPEAL = {
  id: 'request-1',
  topic: 'appeal',
  body: 'It was a joke between friends.',
  answer: null,
  answered_at: null,
  created_at: '2027-01-10T09:00:00.000Z',
};

async function writeAppeal(body: string) {
  const environment = await renderApp({
    user: createCurrentUser({ status: 'suspended' }),
  });
  environment.server.setResponse('GET /me/support-requests', {
    items: [APPEAL],
    next_cursor: null,
  });
  fireEvent.press(await screen.findByText('Appeal this decision'));
  fireEvent.changeText(await screen.findByLabelText('Message'), body);
  return environment;
}

test('a sent appeal appears as waiting', async () => {
  const { server } = await writeAppeal(APPEAL.body);
  server.setResponse('POST /me/support-requests', APPEAL);

  fireEvent.press(screen.getByText('Send'));

  expect(await screen.findByText('Waiting')).toBeOnTheScreen();
  expect(server.getRequests('POST /me/support-requests')).toMatchObject([
    { body: { topic: 'appeal', body: APPEAL.body } },
  ]);
});

test.each([
  ['a blank message', ' \u3000\n', 'Tell us how we can help.'],
  [
    'a message over the limit',
    'あ'.repeat(2001),
    'Please keep it to 2,000 characters.',
  ],
])('%s is not sent', async (_description, body, error) => {
  const { server } = await writeAppeal(body);

  fireEvent.press(screen.getByText('Send'));

  expect(await screen.findByText(error)).toBeOnTheScreen();
  expect(server.getRequests('POST /me/support-requests')).toEqual([]);
});

test('a refused message stays in the form', async () => {
  const { server } = await writeAppeal(APPEAL.body);
  server.setError('POST /me/support-requests', 409, 'support_limit_reached');

  fireEvent.press(screen.getByText('Send'));

  expect(await screen.findByText(/5 messages waiting/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue(APPEAL.body);
});

test('the text survives a look at the history', async () => {
  await writeAppeal('Half a sentence');

  fireEvent.press(screen.getByText('Your messages'));
  await screen.findByText('Waiting');
  fireEvent.press(screen.getByText('New message'));

  expect(screen.getByLabelText('Message')).toHaveDisplayValue(
    'Half a sentence',
  );
});

test('leaving with unsent text asks first', async () => {
  await writeAppeal('Half a sentence');

  fireEvent.press(screen.getByLabelText('Back'));

  expect(await screen.findByText('Discard your message?')).toBeOnTheScreen();
});
