import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../theme';
import GradientBackground from '../GradientBackground';
import { type Stage, STAGE_PATHS, STAGE_STROKE_WIDTH } from '../stagePaths';

const PALETTES = {
  light: {
    sky: ['#E1EAF7', '#F3E5EE', '#FBE1E6'],
    sun: '#FFF6DF',
    cloud: '#FFFFFFCC',
    farHill: '#E7D2E6',
    nearHill: '#CFE4D7',
  },
  dark: {
    sky: ['#56598C', '#8A6E9C', '#C08A9A'],
    sun: '#F6E3BC',
    cloud: '#FFFFFF33',
    farHill: '#75608C',
    nearHill: '#587A76',
  },
};

/** The landscape behind two avatars, with the stage's symbol between them. */
export default function SceneBackdrop({
  stage,
}: {
  stage: Stage;
}): ReactElement {
  const { colors, scheme } = useTheme();
  const palette = PALETTES[scheme];
  return (
    <>
      <GradientBackground colors={palette.sky} />
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 358 190"
        preserveAspectRatio="xMidYMax slice"
        style={StyleSheet.absoluteFill}
      >
        <G fill={palette.cloud}>
          <Rect x={-10} y={88} width={46} height={9} rx={4.5} />
          <Rect x={-4} y={80} width={30} height={8} rx={4} />
          <Rect x={168} y={70} width={40} height={9} rx={4.5} />
          <Rect x={177} y={62} width={22} height={8} rx={4} />
        </G>
        <Circle cx={179} cy={156} r={46} fill={palette.sun} />
        <Path
          d="M0 146C50 112 110 140 160 154S260 108 358 132V190H0Z"
          fill={palette.farHill}
        />
        <Path
          d="M0 174C70 152 130 176 190 178S300 160 358 166V190H0Z"
          fill={palette.nearHill}
        />
        <G
          transform="translate(179 161)"
          fill="none"
          stroke={colors.primary}
          strokeWidth={STAGE_STROKE_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Path d="M-84-4C-60 0-36 2-16 0M16 0C36 2 60 0 84-4" />
          <Path d={STAGE_PATHS[stage]} />
        </G>
      </Svg>
    </>
  );
}
