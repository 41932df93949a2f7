import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSearchResults } from '../../api/search';
import AccentTitle from '../../components/AccentTitle';
import AppText from '../../components/AppText';
import LogoMark from '../../components/LogoMark';
import MemberGrid from '../../components/members/MemberGrid';
import MemberGridSkeleton from '../../components/members/MemberGridSkeleton';
import QueryContent from '../../components/QueryContent';
import { spacing } from '../../theme';
import type { FilterProps } from './FilterSection';
import NoResults from './NoResults';
import { formatPeopleCount } from './searchTexts';

type Props = FilterProps & { onOpenSheet: () => void };

export default function SearchResults(props: Props): ReactElement {
  const query = useSearchResults(props.filters);
  return (
    <QueryContent query={query} skeleton={<MemberGridSkeleton />}>
      {({ cards, totalCount }) => (
        <MemberGrid
          // Other filters start at the top.
          key={JSON.stringify(props.filters)}
          cards={cards}
          query={query}
          header={<ResultSummary totalCount={totalCount} />}
          emptyState={<NoResults {...props} onRefresh={query.refetch} />}
        />
      )}
    </QueryContent>
  );
}

function ResultSummary({ totalCount }: { totalCount: number }): ReactElement {
  const { t } = useTranslation();
  const people = formatPeopleCount(t, totalCount);
  return (
    <View style={styles.summary}>
      <AccentTitle
        text={t('search.resultTitle', { people })}
        accent={people}
        variant="header"
      />
      <View style={styles.sortOrder}>
        <LogoMark size={16} color="textSecondary" />
        <AppText variant="secondary" color="textSecondary">
          {t('search.sortOrder')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingTop: 6,
  },
  sortOrder: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
