import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useTheme } from '../theme';
import AppText from './AppText';

type Props = { message?: string | null };

export default function FieldError({ message }: Props): ReactElement | null {
  const { colors } = useTheme();
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <View accessible role="alert" style={styles.row}>
      <View style={styles.icon}>
        <CircleAlert size={15} color={colors.error} />
      </View>
      <AppText variant="secondary" color="error" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  icon: { paddingTop: 2 },
  message: { flexShrink: 1 },
});
