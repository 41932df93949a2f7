import { FlashList } from '@shopify/flash-list';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useWarnings } from '../../api/warnings';
import EmptyState from '../../components/EmptyState';
import QueryContent from '../../components/QueryContent';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import { usePagedListProps } from '../../hooks/usePagedListProps';
import { spacing } from '../../theme';
import WarningCard from './WarningCard';

export default function WarningsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useWarnings();
  const pagedListProps = usePagedListProps(query);
  return (
    <Screen
      background="canvas"
      header={<ScreenHeader title={t('moderation.warnings.title')} />}
    >
      <QueryContent query={query}>
        {warnings =>
          warnings.length === 0 ? (
            <EmptyState
              icon={ShieldCheck}
              title={t('moderation.warnings.emptyTitle')}
              message={t('moderation.warnings.emptyMessage')}
            />
          ) : (
            <FlashList
              {...pagedListProps}
              data={warnings}
              keyExtractor={warning => warning.id}
              renderItem={({ item }) => <WarningCard warning={item} />}
              contentContainerStyle={styles.list}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { padding: spacing.lg } });
