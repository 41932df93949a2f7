import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOnline } from '../hooks/useIsOnline';
import { createThemedStyles, useTheme } from '../theme';
import AppText from './AppText';

/** Renders nothing while the device is online. */
export default function OfflineBanner(): ReactElement | null {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation();
  if (useIsOnline()) {
    return null;
  }
  return (
    <View accessible role="alert" style={styles.banner}>
      <WifiOff size={15} color={colors.warning} />
      <AppText
        variant="secondary"
        font="medium"
        color="warning"
        style={styles.message}
      >
        {t('common.offline')}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.warningFill,
  },
  message: { flexShrink: 1 },
}));
