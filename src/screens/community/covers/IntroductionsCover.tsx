import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

export default function IntroductionsCover(): ReactElement {
  return (
    <>
      <Rect width={240} height={136} fill="#FBDFE6" />
      <Path
        d="M0 112c22 12 34-14 22-16s-6 26 40 24 120 6 150-8c18-9 2-22-3-10s16 18 31 10"
        fill="none"
        stroke="#D20236"
        strokeWidth={2.5}
        strokeLinecap="round"
      />
      <Path
        d="M58 20h50a24 24 0 0 1 24 24v14a24 24 0 0 1-24 24H70L48 96l4-15a24 24 0 0 1-18-23V44a24 24 0 0 1 24-24Z"
        fill="#FFFFFF"
      />
      <Path
        d="M142 44h40a22 22 0 0 1 22 22v10a22 22 0 0 1-15 21l3 13-19-12h-31a22 22 0 0 1-22-22V66a22 22 0 0 1 22-22Z"
        fill="#F7B955"
      />
      <Circle cx={69} cy={46} r={3.5} fill="#4A3238" />
      <Circle cx={97} cy={46} r={3.5} fill="#4A3238" />
      <Path
        d="M74 57q9 10 18 0M145 68q5-7 10 0M170 68q5-7 10 0M155 78q7.5 8 15 0"
        fill="none"
        stroke="#4A3238"
        strokeWidth={3}
        strokeLinecap="round"
      />
      <Path
        d="M56 57h4M106 57h4"
        stroke="#F9C2CE"
        strokeWidth={8}
        strokeLinecap="round"
      />
      <Path
        d="M139 78h3M183 78h3"
        stroke="#F0904F"
        strokeWidth={7}
        strokeLinecap="round"
      />
      <Path
        d="M168 14q2 9 10 10-8 2-10 10-2-8-10-10 8-1 10-10ZM213 30q1 6 7 7-6 1-7 7-1-6-7-7 6-1 7-7Z"
        fill="#FFFFFF"
      />
    </>
  );
}
