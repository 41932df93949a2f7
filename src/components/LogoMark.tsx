import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { type ColorName, useTheme } from '../theme';

const LOGO_PATH =
  'M4 51C12 58 23 55 32 47.5C42 39.5 54 32 54 20.5C54 13 48.5 9 43 9C35 9 26.5 16 26.5 24.5C26.5 32 37.5 32 37.5 24.5C37.5 16 29 9 21 9C15.5 9 10 13 10 20.5C10 32 22 39.5 32 47.5C41 55 52 58 60 51';

type Props = { size?: number; color?: ColorName };

export default function LogoMark({
  size = 36,
  color = 'primaryText',
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64">
      <Path
        d={LOGO_PATH}
        fill="none"
        stroke={colors[color]}
        strokeWidth={size < 24 ? 6 : 4.6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
