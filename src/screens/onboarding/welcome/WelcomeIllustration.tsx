import type { ReactElement } from 'react';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import lineupImage from '../../../assets/images/welcome-lineup.png';
import {
  STAGE_PATHS,
  STAGE_STROKE_WIDTH,
} from '../../../components/stagePaths';
import { useTheme } from '../../../theme';

const LINEUP_WIDTH = 390;
const LINEUP_HEIGHT = 276;
/** Keeps every face and shoulder above the panel that overlaps the bottom edge. */
const MIN_CROPPED_HEIGHT = 240;
/** Continues beyond both edges of the lineup, which can be narrower than the window. */
const LINE_PATH =
  'M-300 42C-200 14 -70 8 -2 42C14 52 26 42 42 42M74 42C104 42 120 31 179 31M211 31C260 31 286 40 317 40M349 40C364 40 376 50 392 42C460 8 590 14 690 42';

/** Fits `maxHeight` by cropping its bottom edge first, then by scaling down. */
export default function WelcomeIllustration({
  maxHeight,
}: {
  maxHeight: number;
}): ReactElement {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const scale = Math.min(width / LINEUP_WIDTH, maxHeight / MIN_CROPPED_HEIGHT);
  const lineupSize = {
    width: LINEUP_WIDTH * scale,
    height: LINEUP_HEIGHT * scale,
  };
  const viewBoxWidth = width / scale;
  return (
    <View
      aria-hidden
      style={[styles.frame, { height: Math.min(maxHeight, lineupSize.height) }]}
    >
      <Svg
        width={width}
        height={lineupSize.height}
        viewBox={`${
          (LINEUP_WIDTH - viewBoxWidth) / 2
        } 0 ${viewBoxWidth} ${LINEUP_HEIGHT}`}
        style={styles.layer}
      >
        <Circle cx={195} cy={290} r={222} fill={colors.backdropHighlight} />
        <G
          fill="none"
          stroke={colors.primaryText}
          strokeWidth={STAGE_STROKE_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Path d={LINE_PATH} />
          <Path d={STAGE_PATHS.friend} transform="translate(58 42)" />
          <Path d={STAGE_PATHS.special} transform="translate(195 31)" />
          <Path d={STAGE_PATHS.couple} transform="translate(333 40)" />
        </G>
      </Svg>
      <Image source={lineupImage} style={[styles.layer, lineupSize]} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', overflow: 'hidden' },
  layer: { position: 'absolute', top: 0 },
});
