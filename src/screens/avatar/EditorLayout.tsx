import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ConfirmationDialog from '../../components/ConfirmationDialog';
import GradientBackground from '../../components/GradientBackground';
import OfflineBanner from '../../components/OfflineBanner';
import ScreenHeader from '../../components/ScreenHeader';
import { useSession } from '../../context/ServicesContext';
import { createThemedStyles, useTheme } from '../../theme';

const GRADIENTS = {
  light: ['#F4ECFB', '#FBDFE6', '#FBDFE6'],
  dark: ['#2E2540', '#5A3347', '#5A3347'],
};

type Props = {
  /** At sign-up there is no screen to return to, so closing offers to sign out. */
  isFirstAvatar: boolean;
  saveButton?: ReactNode;
  children: ReactNode;
};

/** Unlike `Screen`, lets the panel extend under the home indicator. */
export default function EditorLayout({
  isFirstAvatar,
  saveButton,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const insets = useSafeAreaInsets();
  const session = useSession();
  const [isSignOutVisible, setIsSignOutVisible] = useState(false);
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <GradientBackground colors={GRADIENTS[scheme]} />
      <ScreenHeader
        title={t(isFirstAvatar ? 'avatar.createTitle' : 'avatar.editTitle')}
        leading="close"
        buttonVariant="surface"
        onBack={isFirstAvatar ? () => setIsSignOutVisible(true) : undefined}
        trailing={saveButton}
      />
      <OfflineBanner />
      {children}
      <ConfirmationDialog
        isVisible={isSignOutVisible}
        title={t('avatar.finishLaterTitle')}
        message={t('avatar.finishLaterMessage')}
        confirmLabel={t('common.signOut')}
        cancelLabel={t('common.keepEditing')}
        onConfirm={() => session.signOut()}
        onCancel={() => setIsSignOutVisible(false)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
