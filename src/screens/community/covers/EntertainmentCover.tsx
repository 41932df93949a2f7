import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

export default function EntertainmentCover(): ReactElement {
  return (
    <>
      <Rect width={240} height={136} fill="#5D5490" />
      <Path d="M88 0h64l60 112H28Z" fill="#7068A5" />
      <Rect y={108} width={240} height={28} fill="#494177" />
      <Circle cx={152} cy={74} r={41} fill="#2B2540" />
      <Circle
        cx={152}
        cy={74}
        r={29}
        fill="none"
        stroke="#494177"
        strokeWidth={2}
      />
      <Circle cx={152} cy={74} r={14} fill="#F7B955" />
      <Circle cx={152} cy={74} r={3} fill="#2B2540" />
      <Path
        d="M66 52h.1M79 40h.1M96 35h.1M111 41h.1M120 53h.1M92 52h.1"
        stroke="#FFF3D6"
        strokeWidth={24}
        strokeLinecap="round"
      />
      <Path
        d="M78 48h.1M100 40h.1M110 52h.1"
        stroke="#F7D488"
        strokeWidth={9}
        strokeLinecap="round"
      />
      <Path d="M58 58h70l-9 60H67Z" fill="#FFFDF8" />
      <Path
        d="M58 58h14l5 60H67ZM86 58h14l-2 60H88ZM114 58h14l-9 60h-10Z"
        fill="#E0455F"
      />
      <Path
        d="M204 46V24l16-4v22"
        fill="none"
        stroke="#FBC5D2"
        strokeWidth={3}
        strokeLinejoin="round"
      />
      <Circle cx={200} cy={46} r={5.5} fill="#FBC5D2" />
      <Circle cx={216} cy={42} r={5.5} fill="#FBC5D2" />
      <Path
        d="M28 26q2 9 10 10-8 2-10 10-2-8-10-10 8-1 10-10ZM20 66q1 5 6 6-5 1-6 6-1-5-6-6 5-1 6-6Z"
        fill="#FFE7AE"
      />
    </>
  );
}
