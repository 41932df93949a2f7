import { act, renderHook } from '@testing-library/react-native';
import { CROSSFADE_DURATION_MS } from './FadeView';
import { useExitingValue } from './useExitingValue';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a replaced value is kept for one crossfade', () => {
  const { result, rerender } = renderHook(useExitingValue<string>, {
    initialProps: 'wave',
  });

  rerender('bow');
  expect(result.current).toBe('wave');

  act(() => jest.advanceTimersByTime(CROSSFADE_DURATION_MS));
  expect(result.current).toBeUndefined();
});
