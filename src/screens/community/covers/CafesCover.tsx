import type { ReactElement } from 'react';
import { Circle, Ellipse, Path, Rect } from 'react-native-svg';

export default function CafesCover(): ReactElement {
  return (
    <>
      <Rect width={240} height={136} fill="#F3DFC6" />
      <Rect y={94} width={240} height={42} fill="#C59667" />
      <Ellipse cx={112} cy={112} rx={54} ry={12} fill="#FFFDF8" />
      <Path
        d="M146 66c30-6 30 30-4 30"
        fill="none"
        stroke="#42766F"
        strokeWidth={8}
        strokeLinecap="round"
      />
      <Path d="M75 58h74c0 30-10 53-37 53S75 88 75 58Z" fill="#4F8A82" />
      <Ellipse cx={112} cy={58} rx={37} ry={11} fill="#FFFDF8" />
      <Ellipse cx={112} cy={58} rx={31} ry={7.5} fill="#7A4A2E" />
      <Path
        d="M101 40c-8-10 8-14 0-25M123 40c-8-10 8-14 0-25"
        fill="none"
        stroke="#FFFFFF"
        strokeWidth={3.5}
        strokeLinecap="round"
      />
      <Path d="M184 112V94l42-10v28Z" fill="#FFF3D6" />
      <Path d="M184 103h42" stroke="#F2A1B0" strokeWidth={4} />
      <Path
        d="m184 94 42-10"
        stroke="#FFFFFF"
        strokeWidth={5}
        strokeLinecap="round"
      />
      <Circle cx={214} cy={79} r={6} fill="#D9405A" />
      <Path
        d="M34 78V46"
        stroke="#5E9468"
        strokeWidth={3}
        strokeLinecap="round"
      />
      <Path
        d="M34 64C20 64 16 54 17 46c12 0 17 8 17 18ZM34 54c0-12 6-20 17-20 1 10-4 20-17 20Z"
        fill="#7DB283"
      />
      <Rect x={23} y={76} width={22} height={30} rx={8} fill="#E58F6F" />
    </>
  );
}
