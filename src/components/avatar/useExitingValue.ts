import { useEffect, useState } from 'react';
import { CROSSFADE_DURATION_MS } from './FadeView';

/** Returns the previous value for one crossfade after `value` changes, otherwise `undefined`. */
export function useExitingValue<Value>(value: Value): Value | undefined {
  const [state, setState] = useState<{ current: Value; exiting?: Value }>({
    current: value,
  });
  if (state.current !== value) {
    setState({ current: value, exiting: state.current });
  }

  useEffect(() => {
    if (state.exiting === undefined) {
      return undefined;
    }
    const timer = setTimeout(
      () => setState(({ current }) => ({ current })),
      CROSSFADE_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [state]);

  return state.exiting;
}
