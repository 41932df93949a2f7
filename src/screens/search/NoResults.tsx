import type { LucideIcon } from 'lucide-react-native';
import Compass from 'lucide-react-native/icons/compass';
import MapPin from 'lucide-react-native/icons/map-pin';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import Search from 'lucide-react-native/icons/search';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCatalogNames } from '../../api/catalog';
import type { SearchFilters } from '../../api/search';
import Chip from '../../components/Chip';
import ChipGroup from '../../components/ChipGroup';
import EmptyState from '../../components/EmptyState';
import type { FilterProps } from './FilterSection';
import {
  ANY_AGE,
  getAgeRange,
  isSameRange,
  setAgeRange,
  toggleFilterValue,
  widenRange,
} from './searchFilters';
import { getAgeRangeLabel } from './searchTexts';
import { useActiveConditions } from './useActiveConditions';

const MAX_SUGGESTION_COUNT = 2;
const WIDENING_YEAR_COUNT = 4;

type Suggestion = { label: string; icon: LucideIcon; filters: SearchFilters };

type Props = FilterProps & { onOpenSheet: () => void; onRefresh: () => void };

function useSuggestions(filters: SearchFilters): Suggestion[] {
  const { t } = useTranslation();
  const { getTagName } = useCatalogNames();
  const widerRange = widenRange(getAgeRange(filters), WIDENING_YEAR_COUNT);
  const lastTagId = filters.tags?.at(-1);
  const suggestions: Suggestion[] = [];
  if (filters.prefectures) {
    suggestions.push({
      label: t('search.empty.anyPrefecture'),
      icon: MapPin,
      filters: { ...filters, prefectures: undefined },
    });
  }
  if (!isSameRange(widerRange, ANY_AGE)) {
    suggestions.push({
      label: t('search.empty.widerAges', {
        range: getAgeRangeLabel(t, widerRange),
      }),
      icon: MoveHorizontal,
      filters: setAgeRange(filters, widerRange),
    });
  }
  if (lastTagId) {
    suggestions.push({
      label: t('search.empty.withoutTag', { tag: getTagName(lastTagId) }),
      icon: Tag,
      filters: toggleFilterValue(filters, 'tags', lastTagId),
    });
  }
  if (filters.purposes) {
    suggestions.push({
      label: t('search.empty.anyPurpose'),
      icon: Compass,
      filters: { ...filters, purposes: undefined },
    });
  }
  return suggestions.slice(0, MAX_SUGGESTION_COUNT);
}

export default function NoResults({
  filters,
  onChange,
  onOpenSheet,
  onRefresh,
}: Props): ReactElement {
  const { t } = useTranslation();
  const suggestions = useSuggestions(filters);
  const isUnfiltered = useActiveConditions(filters).length === 0;

  if (isUnfiltered) {
    return (
      <EmptyState
        title={t('search.empty.unfilteredTitle')}
        titleAccent={t('search.empty.unfilteredAccent')}
        message={t('search.empty.unfilteredMessage')}
        icon={Search}
        motion="wave"
        action={{ label: t('search.empty.refresh'), onPress: onRefresh }}
      />
    );
  }
  return (
    <EmptyState
      title={t('search.empty.title')}
      titleAccent={t('search.empty.titleAccent')}
      message={t('search.empty.message')}
      icon={Search}
      motion="thinking"
      action={{
        label: t('search.empty.edit'),
        icon: SlidersHorizontal,
        onPress: onOpenSheet,
      }}
      secondaryAction={{
        label: t('search.empty.clear'),
        onPress: () => onChange({}),
      }}
    >
      <ChipGroup style={styles.suggestions}>
        {suggestions.map(suggestion => (
          <Chip
            key={suggestion.label}
            label={suggestion.label}
            icon={suggestion.icon}
            onPress={() => onChange(suggestion.filters)}
          />
        ))}
      </ChipGroup>
    </EmptyState>
  );
}

const styles = StyleSheet.create({ suggestions: { justifyContent: 'center' } });
