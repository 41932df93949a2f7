import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

export default function OutdoorsCover(): ReactElement {
  return (
    <>
      <Rect width={240} height={136} fill="#CFE5F3" />
      <Circle cx={180} cy={34} r={17} fill="#FFE7AE" />
      <Path
        d="M24 44h38M36 36h16"
        stroke="#FFFFFF"
        strokeWidth={9}
        strokeLinecap="round"
      />
      <Path
        d="M30 100C62 78 86 50 102 27h26c16 23 42 52 76 73Z"
        fill="#7B93BE"
      />
      <Path
        d="M102 27h26c6 9 13 17 21 26l-13-3-8 11-11-13-12 14-7-12-15 2c7-8 13-17 19-25Z"
        fill="#FFFFFF"
      />
      <Path
        d="M0 84c24-10 50 0 76 16H0ZM240 81c-28-6-54 4-80 19h80Z"
        fill="#6FA584"
      />
      <Path d="m212 62 10 24h-20ZM226 68l8 18h-16Z" fill="#4E8668" />
      <Rect y={99} width={240} height={37} fill="#9CC6E0" />
      <Path
        d="M70 110h84M90 121h50M174 118h30M30 123h26"
        stroke="#E6F3FA"
        strokeWidth={3}
        strokeLinecap="round"
      />
    </>
  );
}
