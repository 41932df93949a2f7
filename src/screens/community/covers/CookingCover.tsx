import type { ReactElement } from 'react';
import { Circle, Ellipse, Path, Rect } from 'react-native-svg';

export default function CookingCover(): ReactElement {
  return (
    <>
      <Rect width={240} height={136} fill="#7FA3A6" />
      <Path
        d="M0 24H240M0 68H240M0 112H240M30 0V136M75 0V136M120 0V136M165 0V136M210 0V136"
        stroke="#93B3B5"
        strokeWidth={9}
      />
      <Circle cx={115} cy={72} r={57} fill="#6C9194" />
      <Circle cx={112} cy={68} r={57} fill="#FFFDF8" />
      <Circle cx={112} cy={68} r={45} fill="#B96A26" />
      <Path
        d="M112 23a45 45 0 0 0-8 89.3C124 96 94 82 104 62c6-12 20-22 8-39Z"
        fill="#F8EFDD"
      />
      <Circle cx={85} cy={66} r={12} fill="#FFFFFF" />
      <Circle cx={85} cy={66} r={6.5} fill="#F5B32C" />
      <Rect x={126} y={43} width={15} height={14} rx={4} fill="#F08A3C" />
      <Rect x={119} y={82} width={17} height={15} rx={5} fill="#F0C66B" />
      <Circle cx={125} cy={68} r={6} fill="#6DA34D" />
      <Circle cx={144} cy={73} r={7.5} fill="#7A3F1D" />
      <Ellipse cx={194} cy={40} rx={10} ry={16} fill="#EACB9B" />
      <Path
        d="M194 50v66"
        stroke="#EACB9B"
        strokeWidth={6}
        strokeLinecap="round"
      />
      <Path d="M22 106c-4-14 4-24 16-26 4 12-2 24-16 26Z" fill="#D9EBC4" />
    </>
  );
}
