import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsOnline } from '../../hooks/useIsOnline';
import { createThemedStyles } from '../../theme';
import { useIsConnected } from './useIsConnected';

/** An ordinary reconnection ends sooner than this, and shows nothing. */
const DISPLAY_DELAY_MS = 3000;

/** Shown while the device has a network but the socket is down. */
export default function ReconnectingBanner(): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const isReconnecting = useIsOnline() && !isConnected;
  const [isVisible, setIsVisible] = useState(false);
  const isFocused = useIsFocused();
  useAnnouncement(isVisible && isFocused ? t('chat.reconnecting') : undefined);

  useEffect(() => {
    if (!isReconnecting) {
      setIsVisible(false);
      return;
    }
    const timer = setTimeout(() => setIsVisible(true), DISPLAY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isReconnecting]);

  return isVisible ? (
    <View accessible role="alert" style={styles.banner}>
      <AppText variant="secondary" font="medium" color="warning" align="center">
        {t('chat.reconnecting')}
      </AppText>
    </View>
  ) : null;
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  banner: { padding: spacing.sm, backgroundColor: colors.warningFill },
}));
