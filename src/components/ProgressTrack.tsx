import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../theme';

type Props = {
  value: number;
  max: number;
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
};

export default function ProgressTrack({
  value,
  max,
  accessibilityLabel,
  style,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      style={[styles.track, style]}
    >
      <View style={[styles.bar, { width: `${(100 * value) / max}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  track: {
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.tintBorder,
    overflow: 'hidden',
  },
  bar: {
    height: '100%',
    borderRadius: radii.pill,
    backgroundColor: colors.primaryText,
  },
}));
