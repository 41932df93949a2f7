import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

export default function RelationshipsCover(): ReactElement {
  return (
    <>
      <Rect width={240} height={136} fill="#E8DDF4" />
      <Path
        d="M0 114c60-16 140-16 240-4"
        fill="none"
        stroke="#9A7460"
        strokeWidth={6}
        strokeLinecap="round"
      />
      <Path d="m66 88-26 6 26 8ZM174 88l26 6-26 8Z" fill="#9886BD" />
      <Circle cx={86} cy={79} r={26} fill="#FFFFFF" />
      <Circle cx={154} cy={79} r={26} fill="#FFE19A" />
      <Path d="M66 80c10-2 20 4 18 14-10 2-18-4-18-14Z" fill="#C9BBE3" />
      <Path d="M174 80c-10-2-20 4-18 14 10 2 18-4 18-14Z" fill="#F3BE58" />
      <Path d="m110 71 8 4-8 4ZM130 71l-8 4 8 4Z" fill="#F0904F" />
      <Circle cx={99} cy={71} r={3} fill="#4A3238" />
      <Circle cx={141} cy={71} r={3} fill="#4A3238" />
      <Path
        d="M97 81h.1M143 81h.1"
        stroke="#F9B9C6"
        strokeWidth={8}
        strokeLinecap="round"
      />
      <Path d="M120 52C94 36 108 12 120 27c12-15 26 9 0 25Z" fill="#E0455F" />
      <Path
        d="M22 101h.1M30 107h.1M27 116h.1M17 116h.1M14 107h.1M216 99h.1M224 105h.1M221 114h.1M211 114h.1M208 105h.1"
        stroke="#F7B4C4"
        strokeWidth={10}
        strokeLinecap="round"
      />
      <Path
        d="M22 109h.1M216 107h.1"
        stroke="#FFFFFF"
        strokeWidth={6}
        strokeLinecap="round"
      />
      <Path
        d="M44 26q1 7 8 8-7 1-8 8-1-7-8-8 7-1 8-8ZM196 30q1 6 7 7-6 1-7 7-1-6-7-7 6-1 7-7Z"
        fill="#FFFFFF"
      />
    </>
  );
}
