import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Screen from '../../components/Screen';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { RootScreenProps } from '../../navigation/types';
import { createThemedStyles, spacing } from '../../theme';
import AgeRule from './welcome/AgeRule';
import SignInForm from './welcome/SignInForm';
import WelcomeHero from './welcome/WelcomeHero';

const MAX_COMPACT_HEIGHT = 680;
/** The height that the panel adds to the hero at the default text size, without errors. */
const PANEL_HEIGHTS = { regular: 348, compact: 334 };

export default function WelcomeScreen({
  navigation,
}: RootScreenProps<'Welcome'>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const height = useWindowDimensions().height - insets.top - insets.bottom;
  const isCompact = useIsLargeText() || height <= MAX_COMPACT_HEIGHT;
  return (
    <Screen
      isScrollable
      gutter="none"
      backdrop={<View style={[styles.statusBarFill, { height: insets.top }]} />}
      hasOfflineBanner={false}
      contentStyle={styles.content}
    >
      <WelcomeHero
        maxHeight={height - PANEL_HEIGHTS[isCompact ? 'compact' : 'regular']}
        isCompact={isCompact}
      />
      <View
        style={[
          styles.panel,
          isCompact && styles.compactPanel,
          { paddingBottom: insets.bottom + spacing.sm },
        ]}
      >
        <AgeRule />
        <SignInForm
          onCodeSent={identifier =>
            navigation.navigate('CodeEntry', { identifier })
          }
        />
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  statusBarFill: {
    position: 'absolute',
    width: '100%',
    top: 0,
    backgroundColor: colors.tint,
  },
  content: { paddingBottom: 0 },
  panel: {
    gap: 14,
    marginTop: -radii.sheet,
    paddingHorizontal: spacing.xl,
    paddingTop: 20,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  compactPanel: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
}));
