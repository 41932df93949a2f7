import { act, renderHook } from '@testing-library/react-native';
import { useIdleAnimation } from './useIdleAnimation';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function listValues(readValue: () => number, durationMs: number) {
  const values = new Set<number>();
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 50) {
    act(() => jest.advanceTimersByTime(50));
    values.add(readValue());
  }
  return [...values].sort();
}

test('the eyes close and open within six seconds', () => {
  const { result } = renderHook(() => useIdleAnimation(true));

  expect(listValues(() => result.current.blink.value, 6000)).toEqual([0, 1]);
});

test('pausing stops the breathing', () => {
  const { result, rerender } = renderHook(useIdleAnimation, {
    initialProps: true,
  });
  const readBreath = () => result.current.breath.value;
  expect(listValues(readBreath, 500).length).toBeGreaterThan(1);

  rerender(false);

  expect(listValues(readBreath, 500)).toEqual([0]);
});
