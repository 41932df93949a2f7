import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

const COIN_COLORS = { rim: '#F2B632', face: '#FFD76B', letter: '#8A5A00' };

type Props = { size?: number };

export default function CoinIcon({ size = 20 }: Props): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Circle cx={12} cy={12} r={12} fill={COIN_COLORS.rim} />
      <Circle cx={12} cy={12} r={9} fill={COIN_COLORS.face} />
      <Path
        d="M9.6 17V7.4h3.2a2.9 2.9 0 0 1 0 5.8H9.6"
        fill="none"
        stroke={COIN_COLORS.letter}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
