import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../theme';
import Touchable from './Touchable';

type Props = {
  children: ReactNode;
  hasPadding?: boolean;
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
};

export default function Card({
  children,
  hasPadding = true,
  onPress,
  accessibilityLabel,
  style,
  testID,
}: Props): ReactElement {
  const styles = useStyles();
  const viewProps = {
    'aria-label': accessibilityLabel,
    style: [styles.card, hasPadding ? styles.padded : styles.clipped, style],
    testID,
    children,
  };
  return onPress ? (
    <Touchable onPress={() => onPress()} {...viewProps} />
  ) : (
    <View {...viewProps} />
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows, spacing }) => ({
  card: {
    ...shadows.card,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  padded: { padding: spacing.lg },
  clipped: { overflow: 'hidden' },
}));
