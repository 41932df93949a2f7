import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import { spacing } from '../../theme';
import type { ConsoleScreenProps } from './consoleStack';
import QueueItemCard from './items/QueueItemCard';

/** One item, opened from its member's case instead of its queue. */
export default function QueueItemScreen({
  navigation,
  route,
}: ConsoleScreenProps<'QueueItem'>): ReactElement {
  const { t } = useTranslation();
  const { item } = route.params;
  return (
    <Screen
      isScrollable
      background="canvas"
      header={<ScreenHeader title={t(`moderation.queues.${item.queue}`)} />}
      contentStyle={styles.content}
    >
      <QueueItemCard key={item.id} item={item} onDecided={navigation.goBack} />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: spacing.sm } });
