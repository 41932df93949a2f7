import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';

/** The insets of a 390 × 844 pt iPhone. */
const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

type Props = { children: ReactNode };

export default function SimulatedSafeAreaProvider({
  children,
}: Props): ReactElement {
  const { width, height } = useWindowDimensions();
  const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height]);
  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext value={INSETS}>{children}</SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
