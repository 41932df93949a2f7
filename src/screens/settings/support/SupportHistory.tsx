import { FlashList } from '@shopify/flash-list';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSupportRequests } from '../../../api/support';
import EmptyState from '../../../components/EmptyState';
import QueryContent from '../../../components/QueryContent';
import { usePagedListProps } from '../../../hooks/usePagedListProps';
import { spacing } from '../../../theme';
import SupportRequestCard from './SupportRequestCard';

type Props = { onWrite: () => void };

export default function SupportHistory({ onWrite }: Props): ReactElement {
  const { t } = useTranslation();
  const query = useSupportRequests();
  const pagedListProps = usePagedListProps(query);
  return (
    <QueryContent query={query}>
      {requests => (
        <FlashList
          {...pagedListProps}
          data={requests}
          keyExtractor={request => request.id}
          renderItem={({ item }) => <SupportRequestCard request={item} />}
          // A request that has just been sent must appear at the top, not above the viewport.
          maintainVisibleContentPosition={{ disabled: true }}
          ListEmptyComponent={
            <EmptyState
              icon={LifeBuoy}
              title={t('settings.support.emptyTitle')}
              titleAccent={t('settings.support.emptyAccent')}
              message={t('settings.support.emptyMessage')}
              action={{ label: t('settings.support.write'), onPress: onWrite }}
            />
          }
          contentContainerStyle={styles.list}
        />
      )}
    </QueryContent>
  );
}

const styles = StyleSheet.create({ list: { padding: spacing.lg } });
