import type { ReactElement, ReactNode } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';
import { createThemedStyles } from '../theme';

type Props = {
  children: ReactNode;
  horizontalPadding: number;
  bottomInset: number;
  backgroundColor: string;
  onLayout?: (event: LayoutChangeEvent) => void;
};

/** The pinned footer of `Screen` and `BottomSheet`. */
export default function ActionBar({
  children,
  horizontalPadding,
  bottomInset,
  backgroundColor,
  onLayout,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <View
      onLayout={onLayout}
      style={[
        styles.bar,
        {
          backgroundColor,
          paddingHorizontal: horizontalPadding,
          marginBottom: bottomInset,
        },
      ]}
    >
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  bar: {
    gap: spacing.sm,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
