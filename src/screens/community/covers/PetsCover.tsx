import type { ReactElement } from 'react';
import { Circle, Ellipse, Path, Rect } from 'react-native-svg';

export default function PetsCover(): ReactElement {
  return (
    <>
      <Rect width={240} height={136} fill="#D5EBDC" />
      <Path
        d="M58 52 56 20l28 16M106 36l28-16-2 32"
        fill="#F0A860"
        stroke="#F0A860"
        strokeWidth={6}
        strokeLinejoin="round"
      />
      <Path d="m63 44-1-15 13 8ZM115 37l13-8-1 15Z" fill="#F9CDC4" />
      <Ellipse cx={95} cy={70} rx={47} ry={39} fill="#F0A860" />
      <Ellipse cx={95} cy={86} rx={26} ry={19} fill="#FFFDF8" />
      <Path
        d="M95 34v13M84 36l2 9M106 36l-2 9"
        stroke="#D4833B"
        strokeWidth={4}
        strokeLinecap="round"
      />
      <Path
        d="M70 68q6-8 12 0M108 68q6-8 12 0M86 84q5 6 9-2 4 8 9 2"
        fill="none"
        stroke="#4A3238"
        strokeWidth={3}
        strokeLinecap="round"
      />
      <Path d="M90 75h10l-5 6Z" fill="#E8788C" />
      <Path
        d="m60 78-20-3m21 11-19 3m88-11 20-3m-21 11 19 3"
        stroke="#8A6A55"
        strokeWidth={1.6}
        strokeLinecap="round"
      />
      <Rect y={102} width={240} height={34} fill="#9CC7AB" />
      <Rect x={54} y={94} width={25} height={19} rx={9.5} fill="#FFFDF8" />
      <Rect x={111} y={94} width={25} height={19} rx={9.5} fill="#FFFDF8" />
      <Path
        d="M186 112c-10 14-26-2-40 10"
        fill="none"
        stroke="#E0455F"
        strokeWidth={2.5}
        strokeLinecap="round"
      />
      <Circle cx={192} cy={94} r={21} fill="#E0455F" />
      <Path
        d="M177 84q20 2 30 20M174 95q14 1 23 17M188 77q14 4 21 15"
        fill="none"
        stroke="#F59AAA"
        strokeWidth={2}
        strokeLinecap="round"
      />
      <Path
        d="M186 32h.1M195 26h.1M205 30h.1"
        stroke="#FFFFFF"
        strokeWidth={7}
        strokeLinecap="round"
      />
      <Ellipse cx={196} cy={41} rx={9} ry={7} fill="#FFFFFF" />
    </>
  );
}
