import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  type QueueItem,
  type QueueName,
  useItemImage,
} from '../../../api/moderationQueues';
import EmptyState from '../../../components/EmptyState';
import ErrorState from '../../../components/ErrorState';
import ListGroup from '../../../components/ListGroup';
import MemberPortrait from '../../../components/MemberPortrait';
import QueryContent from '../../../components/QueryContent';
import SectionHeader from '../../../components/SectionHeader';
import TextLink from '../../../components/TextLink';
import { spacing } from '../../../theme';
import { formatNumber } from '../../../utils/format';
import { getItemPreview } from '../items/describeItem';
import QueueItemCard from '../items/QueueItemCard';
import QueueItemRow from '../items/QueueItemRow';
import { getMemberName } from '../members/getMemberName';
import QueueSkeleton from './QueueSkeleton';
import { useQueueCursor } from './useQueueCursor';

type Props = {
  queue: QueueName;
  itemCount: number;
  onOpenItemChange: () => void;
};

export default function QueueView({
  queue,
  itemCount,
  onOpenItemChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  const cursor = useQueueCursor(queue, itemCount);
  const { query, openItem, nextItems } = cursor;
  const openItemId = openItem?.id;

  useEffect(() => {
    onOpenItemChange();
  }, [onOpenItemChange, openItemId]);

  function renderEmptyState(): ReactElement {
    if (itemCount === 0) {
      return (
        <EmptyState
          icon={CircleCheckBig}
          title={t('moderation.queue.emptyTitle')}
          message={t('moderation.queue.emptyMessage')}
        />
      );
    }
    if (query.isFetching) {
      return <QueueSkeleton />;
    }
    if (query.isError) {
      return <ErrorState error={query.error} onRetry={query.refetch} />;
    }
    if (cursor.skippedCount > 0) {
      return (
        <EmptyState
          icon={SkipForward}
          title={t('moderation.queue.skippedTitle')}
          action={{
            label: t('moderation.queue.showSkipped'),
            onPress: cursor.restoreSkippedItems,
          }}
        />
      );
    }
    return (
      <EmptyState
        icon={Users}
        title={t('moderation.queue.claimedTitle')}
        message={t('moderation.queue.claimedMessage')}
      />
    );
  }

  return (
    <QueryContent query={query} skeleton={<QueueSkeleton />}>
      {() =>
        openItem ? (
          <View style={styles.content}>
            <SectionHeader
              title={t('moderation.queue.position', {
                total: formatNumber(Math.max(itemCount, nextItems.length + 1)),
              })}
              trailing={
                <TextLink
                  label={t('moderation.queue.skip')}
                  trailingIcon={SkipForward}
                  onPress={() => cursor.skipItem(openItem.id)}
                />
              }
            />
            <QueueItemCard key={openItem.id} item={openItem} />
            {nextItems.length > 0 && (
              <View style={styles.nextItems}>
                <SectionHeader title={t('moderation.queue.upNext')} />
                <ListGroup>
                  {nextItems.map(item => (
                    <NextItemRow
                      key={item.id}
                      item={item}
                      onPress={() => cursor.selectItem(item.id)}
                    />
                  ))}
                </ListGroup>
              </View>
            )}
          </View>
        ) : (
          renderEmptyState()
        )
      }
    </QueryContent>
  );
}

function NextItemRow({
  item,
  onPress,
}: {
  item: QueueItem;
  onPress: () => void;
}): ReactElement {
  // Photos load ahead. An ID does not, because the audit log records each read as a view.
  useItemImage(item.id, { isEnabled: item.queue === 'photos' });
  return (
    <QueueItemRow
      item={item}
      title={getMemberName(item.member)}
      preview={getItemPreview(item.content)}
      leading={<MemberPortrait member={item.member} size={40} />}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingTop: spacing.lg },
  nextItems: { gap: spacing.sm, paddingTop: spacing.xs },
});
