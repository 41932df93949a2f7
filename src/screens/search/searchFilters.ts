import type { SearchFilters } from '../../api/search';
import { toggleItem } from '../../utils/arrays';

export const MIN_AGE = 18;
/** The slider's last position, which means that there is no upper limit. */
export const OPEN_AGE = 60;

export type AgeRange = { min: number; max: number };

export const ANY_AGE: AgeRange = { min: MIN_AGE, max: OPEN_AGE };

type ListField = 'prefectures' | 'purposes' | 'genders' | 'tags';

export function clampAge(age: number): number {
  return Math.min(OPEN_AGE, Math.max(MIN_AGE, age));
}

export function getAgeRange(filters: SearchFilters): AgeRange {
  return { min: filters.min_age ?? MIN_AGE, max: filters.max_age ?? OPEN_AGE };
}

export function isSameRange(first: AgeRange, second: AgeRange): boolean {
  return first.min === second.min && first.max === second.max;
}

export function setAgeRange(
  filters: SearchFilters,
  { min, max }: AgeRange,
): SearchFilters {
  return {
    ...filters,
    min_age: min === MIN_AGE ? undefined : min,
    max_age: max === OPEN_AGE ? undefined : max,
  };
}

export function widenRange(
  { min, max }: AgeRange,
  yearCount: number,
): AgeRange {
  return { min: clampAge(min - yearCount), max: clampAge(max + yearCount) };
}

/** Returns the end of `range` that a touch at `age` moves. */
export function selectNearestEnd(
  { min, max }: AgeRange,
  age: number,
): keyof AgeRange {
  return age < (min + max) / 2 || min === OPEN_AGE ? 'min' : 'max';
}

/** An end that passes the other one takes it along, so the range is never empty. */
export function moveRangeEnd(
  range: AgeRange,
  end: keyof AgeRange,
  age: number,
): AgeRange {
  const clampedAge = clampAge(age);
  return end === 'min'
    ? { min: clampedAge, max: Math.max(range.max, clampedAge) }
    : { min: Math.min(range.min, clampedAge), max: clampedAge };
}

/** An emptied list is removed, so that equal filters have equal query keys. */
export function toggleFilterValue<Field extends ListField>(
  filters: SearchFilters,
  field: Field,
  value: NonNullable<SearchFilters[Field]>[number],
): SearchFilters {
  const values = toggleItem<string>(filters[field] ?? [], value);
  return { ...filters, [field]: values.length > 0 ? values : undefined };
}
