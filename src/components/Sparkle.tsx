import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { type ColorName, useTheme } from '../theme';

type Props = { size?: number; color?: ColorName; style?: StyleProp<ViewStyle> };

export default function Sparkle({
  size = 18,
  color = 'gold',
  style,
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="-10 -10 20 20" style={style}>
      <Path
        d="M0-10Q1.6-1.6 10 0Q1.6 1.6 0 10Q-1.6 1.6-10 0Q-1.6-1.6 0-10Z"
        fill={colors[color]}
      />
    </Svg>
  );
}
