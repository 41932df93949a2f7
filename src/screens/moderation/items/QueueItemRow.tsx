import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { QueueItem } from '../../../api/moderationQueues';
import AppText from '../../../components/AppText';
import Touchable from '../../../components/Touchable';
import { spacing } from '../../../theme';
import { formatRelativeTime } from '../../../utils/format';

type Props = {
  item: QueueItem;
  title: string;
  preview?: string;
  leading?: ReactNode;
  onPress: () => void;
};

export default function QueueItemRow({
  item,
  title,
  preview,
  leading,
  onPress,
}: Props): ReactElement {
  return (
    <Touchable feedback="fade" onPress={onPress} style={styles.row}>
      {leading}
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <AppText variant="label" numberOfLines={1} style={styles.texts}>
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {formatRelativeTime(item.queued_at)}
          </AppText>
        </View>
        {preview ? (
          <AppText
            variant="secondary"
            color={item.is_urgent ? 'primaryText' : 'textSecondary'}
            numberOfLines={1}
          >
            {preview}
          </AppText>
        ) : null}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  texts: { flex: 1, gap: 2 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
