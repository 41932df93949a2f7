import { screen } from '@testing-library/react-native';
import { createQueueItem, openQueue } from '../../../dev/testing/moderation';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a report cannot be dismissed unless its evidence has loaded', async () => {
  await openQueue(/^Reports/, [
    createQueueItem('Leo', {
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

describe('an ID', () => {
  const item = createQueueItem('Leo', {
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
