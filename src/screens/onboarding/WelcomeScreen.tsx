import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Screen from '../../components/Screen';
import type { RootScreenProps } from '../../navigation/types';
import { createThemedStyles, spacing } from '../../theme';
import AgeRule from './welcome/AgeRule';
import SignInForm from './welcome/SignInForm';
import WelcomeHero from './welcome/WelcomeHero';

export default function WelcomeScreen({
  navigation,
}: RootScreenProps<'Welcome'>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Screen
      isScrollable
      gutter="none"
      backdrop={<View style={[styles.statusBarFill, { height: insets.top }]} />}
      hasOfflineBanner={false}
      contentStyle={styles.content}
    >
      <WelcomeHero />
      <View
        style={[styles.panel, { paddingBottom: insets.bottom + spacing.sm }]}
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
}));
