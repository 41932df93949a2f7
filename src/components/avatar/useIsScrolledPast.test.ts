import { act, renderHook, waitFor } from '@testing-library/react-native';
import { makeMutable } from 'react-native-reanimated';
import { useIsScrolledPast } from './useIsScrolledPast';

test('the result becomes true when the offset passes the threshold', async () => {
  const scrollOffset = makeMutable(0);
  const { result } = renderHook(() => useIsScrolledPast(scrollOffset, 300));
  expect(result.current).toBe(false);

  act(() => scrollOffset.set(301));

  await waitFor(() => expect(result.current).toBe(true));
});
