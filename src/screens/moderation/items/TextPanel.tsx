import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import { createThemedStyles } from '../../../theme';

type Props = { label: string; text?: string; children?: ReactNode };

/** A member's text under a caption. */
export default function TextPanel({
  label,
  text,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.panel}>
      <AppText variant="overline" color="textSecondary">
        {label}
      </AppText>
      {text ? <AppText selectable>{text}</AppText> : null}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  panel: {
    gap: 6,
    padding: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.fill,
  },
}));
