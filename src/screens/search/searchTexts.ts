import type { TFunction } from 'i18next';
import { MAX_RESULT_COUNT } from '../../api/search';
import { formatNumber } from '../../utils/format';
import { type AgeRange, ANY_AGE, isSameRange, OPEN_AGE } from './searchFilters';

export function getAgeRangeLabel(t: TFunction, range: AgeRange): string {
  if (isSameRange(range, ANY_AGE)) {
    return t('search.filters.any');
  }
  if (range.max === OPEN_AGE) {
    return t('search.filters.ageFrom', range);
  }
  return range.min === range.max
    ? t('common.age', { age: range.min })
    : t('search.filters.ageBetween', range);
}

export function formatPeopleCount(t: TFunction, count: number): string {
  const value = formatNumber(count) + (count >= MAX_RESULT_COUNT ? '+' : '');
  return t('search.people', { count, value });
}
