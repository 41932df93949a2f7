import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import ResendCodeButton from './ResendCodeButton';
import ToastProvider from './ToastProvider';

jest.useFakeTimers();

function renderButton(onResend: () => Promise<void>) {
  render(
    <QueryClientProvider client={new QueryClient()}>
      <ToastProvider>
        <ResendCodeButton onResend={onResend} />
      </ToastProvider>
    </QueryClientProvider>,
  );
}

function advanceSeconds(seconds: number) {
  act(() => jest.advanceTimersByTime(seconds * 1000));
}

test('only the countdown is shown during the first 30 seconds', () => {
  renderButton(jest.fn());

  advanceSeconds(29);

  expect(screen.getByText('Resend code in 1 s')).toBeOnTheScreen();
  expect(screen.queryByRole('button')).not.toBeOnTheScreen();
});

test('a successful resend restarts the countdown', async () => {
  renderButton(async () => {});
  advanceSeconds(30);

  fireEvent.press(screen.getByText('Send a new code'));

  expect(await screen.findByText('Resend code in 30 s')).toBeOnTheScreen();
});

test('a failed resend shows the reason and stays available', async () => {
  renderButton(() => Promise.reject({ code: 'code_delivery_failed' }));
  advanceSeconds(30);

  fireEvent.press(screen.getByText('Send a new code'));

  expect(
    await screen.findByText(/We couldn’t send your code/),
  ).toBeOnTheScreen();
  expect(screen.getByText('Send a new code')).toBeOnTheScreen();
});
