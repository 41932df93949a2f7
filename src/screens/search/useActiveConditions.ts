import { useTranslation } from 'react-i18next';
import { useCatalogNames } from '../../api/catalog';
import type { SearchFilters } from '../../api/search';
import {
  ANY_AGE,
  getAgeRange,
  isSameRange,
  setAgeRange,
  toggleFilterValue,
} from './searchFilters';
import { getAgeRangeLabel } from './searchTexts';

export type Condition = {
  key: string;
  label: string;
  /** The filters without this condition. */
  remainingFilters: SearchFilters;
};

export function useActiveConditions(filters: SearchFilters): Condition[] {
  const { t } = useTranslation();
  const { getPrefectureName, getTagName } = useCatalogNames();
  const ageRange = getAgeRange(filters);
  const conditions: Condition[] = [];

  function addCondition(
    key: string,
    label: string,
    remainingFilters: SearchFilters,
  ): void {
    conditions.push({ key, label, remainingFilters });
  }

  if (!isSameRange(ageRange, ANY_AGE)) {
    addCondition(
      'age',
      getAgeRangeLabel(t, ageRange),
      setAgeRange(filters, ANY_AGE),
    );
  }
  filters.genders?.forEach(gender =>
    addCondition(
      `gender:${gender}`,
      t(`common.genders.${gender}`),
      toggleFilterValue(filters, 'genders', gender),
    ),
  );
  filters.prefectures?.forEach(id =>
    addCondition(
      `prefecture:${id}`,
      getPrefectureName(id),
      toggleFilterValue(filters, 'prefectures', id),
    ),
  );
  filters.purposes?.forEach(purpose =>
    addCondition(
      `purpose:${purpose}`,
      t(`common.purposes.${purpose}`),
      toggleFilterValue(filters, 'purposes', purpose),
    ),
  );
  filters.tags?.forEach(id =>
    addCondition(
      `tag:${id}`,
      getTagName(id),
      toggleFilterValue(filters, 'tags', id),
    ),
  );
  if (filters.is_verified_only) {
    addCondition('verified', t('search.filters.verified'), {
      ...filters,
      is_verified_only: undefined,
    });
  }
  return conditions;
}
