import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../api/account';
import {
  type Prefecture,
  useCatalog,
  useCatalogNames,
} from '../../api/catalog';
import Chip from '../../components/Chip';
import ChipGroup from '../../components/ChipGroup';
import PrefecturePicker from '../../components/PrefecturePicker';
import FilterSection, { type FilterProps } from './FilterSection';
import PickerSheetLink from './PickerSheetLink';
import { toggleFilterValue } from './searchFilters';

const SUGGESTION_COUNT = 3;

/** Starts with `ownId`. The catalog's order runs from north to south, so close entries are neighbors. */
function listNearbyIds(
  prefectures: Prefecture[],
  ownId: string | null,
): string[] {
  const ownIndex = prefectures.findIndex(({ id }) => id === ownId);
  return prefectures
    .map(({ id, region }, index) => ({
      id,
      region,
      distance: Math.abs(index - ownIndex),
    }))
    .filter(({ region }) => region === prefectures[ownIndex]?.region)
    .sort((first, second) => first.distance - second.distance)
    .slice(0, SUGGESTION_COUNT)
    .map(({ id }) => id);
}

export default function PrefectureFilter({
  filters,
  onChange,
}: FilterProps): ReactElement {
  const { t } = useTranslation();
  const { getPrefectureName } = useCatalogNames();
  const nearbyIds = listNearbyIds(
    useCatalog().data?.prefectures ?? [],
    useCurrentUser().prefecture,
  );
  const selectedIds = filters.prefectures ?? [];
  const togglePrefecture = (id: string): void =>
    onChange(toggleFilterValue(filters, 'prefectures', id));
  return (
    <FilterSection
      title={t('search.filters.prefecture')}
      trailing={
        <PickerSheetLink
          label={t('search.filters.allPrefectures')}
          accessibilityLabel={t('search.filters.allPrefecturesLabel')}
          title={t('search.filters.prefecture')}
        >
          <PrefecturePicker
            selectedIds={selectedIds}
            onSelect={togglePrefecture}
          />
        </PickerSheetLink>
      }
    >
      <ChipGroup>
        <Chip
          label={t('search.filters.any')}
          isSelected={selectedIds.length === 0}
          onPress={() => onChange({ ...filters, prefectures: undefined })}
        />
        {[...new Set([...nearbyIds, ...selectedIds])].map(id => (
          <Chip
            key={id}
            label={getPrefectureName(id)}
            isSelected={selectedIds.includes(id)}
            onPress={() => togglePrefecture(id)}
          />
        ))}
      </ChipGroup>
    </FilterSection>
  );
}
