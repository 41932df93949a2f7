import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUnreadNotificationCount } from '../api/notifications';
import CounterBadge from './CounterBadge';
import IconButton from './IconButton';

export default function NotificationBell(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useUnreadNotificationCount();
  return (
    <View>
      <IconButton
        icon={Bell}
        accessibilityLabel={
          count > 0
            ? t('notifications.bellWithUnread', { count })
            : t('notifications.title')
        }
        onPress={() => navigation.navigate('NotificationCenter')}
      />
      <View aria-hidden style={styles.badge}>
        <CounterBadge count={count} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: -4, right: -4, pointerEvents: 'none' },
});
