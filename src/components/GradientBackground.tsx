import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

const END_POINTS = {
  vertical: { x2: 0, y2: 1 },
  horizontal: { x2: 1, y2: 0 },
  diagonal: { x2: 1, y2: 1 },
};

type Props = {
  /** Two or more opaque colors, evenly spaced. */
  colors: readonly string[];
  direction?: keyof typeof END_POINTS;
};

/** Fills its parent. Render it as the first child. */
export default function GradientBackground({
  colors,
  direction = 'vertical',
}: Props): ReactElement {
  const gradientId = useId();
  return (
    <View style={styles.fill}>
      {/* Android caches a shape's path, so percentage sizes would not follow a resized parent. */}
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none"
      >
        <Defs>
          <LinearGradient
            id={gradientId}
            x1={0}
            y1={0}
            {...END_POINTS[direction]}
          >
            {colors.map((color, index) => (
              <Stop
                key={index}
                offset={index / (colors.length - 1)}
                stopColor={color}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    pointerEvents: 'none',
  },
});
