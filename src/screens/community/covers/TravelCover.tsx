import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

export default function TravelCover(): ReactElement {
  return (
    <>
      <Rect width={240} height={136} fill="#FDE3C8" />
      <Circle cx={120} cy={76} r={27} fill="#FBC07E" />
      <Path
        d="M0 92V70c20-16 40-8 64 22ZM160 92c28-30 54-34 80-20v20Z"
        fill="#C9A9C4"
      />
      <Rect y={91} width={240} height={45} fill="#86B9C9" />
      <Path d="m91 36-5 76M149 36l5 76" stroke="#DD4B39" strokeWidth={10} />
      <Path d="M74 55h92M120 36v19" stroke="#DD4B39" strokeWidth={7} />
      <Path d="M66 29q54 10 108 0l-4 11q-50 6-100 0Z" fill="#DD4B39" />
      <Path
        d="M62 25q58 12 116 0"
        fill="none"
        stroke="#4A3238"
        strokeWidth={6}
        strokeLinecap="round"
      />
      <Path
        d="M72 113h28M140 113h28M108 101h24M20 106h26M190 120h28M100 124h40"
        stroke="#E3F2F5"
        strokeWidth={3}
        strokeLinecap="round"
      />
      <Path
        d="M22 34q6-6 10 1 4-7 10-1M196 28q5-5 8 1 3-6 8-1M210 42q4-4 7 1 3-5 7-1"
        fill="none"
        stroke="#9C7482"
        strokeWidth={2}
        strokeLinecap="round"
      />
    </>
  );
}
