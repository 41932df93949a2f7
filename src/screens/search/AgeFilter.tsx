import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../api/account';
import AppText from '../../components/AppText';
import Chip from '../../components/Chip';
import ChipGroup from '../../components/ChipGroup';
import AgeRangeSlider from './AgeRangeSlider';
import FilterSection, { type FilterProps } from './FilterSection';
import {
  ANY_AGE,
  clampAge,
  getAgeRange,
  isSameRange,
  MIN_AGE,
  setAgeRange,
  widenRange,
} from './searchFilters';
import { getAgeRangeLabel } from './searchTexts';

/** Each preset spans this many years on both sides of the member's own age. */
const PRESET_YEAR_COUNTS = [3, 5, 10];

export default function AgeFilter({
  filters,
  onChange,
}: FilterProps): ReactElement {
  const { t } = useTranslation();
  const ownAge = clampAge(useCurrentUser().age ?? MIN_AGE);
  const range = getAgeRange(filters);
  const presets = [
    ANY_AGE,
    ...PRESET_YEAR_COUNTS.map(yearCount =>
      widenRange({ min: ownAge, max: ownAge }, yearCount),
    ),
  ];
  return (
    <FilterSection
      title={t('search.filters.ageRange')}
      trailing={
        <AppText
          variant="label"
          color={isSameRange(range, ANY_AGE) ? 'textSecondary' : 'primaryText'}
        >
          {getAgeRangeLabel(t, range)}
        </AppText>
      }
    >
      <AgeRangeSlider
        range={range}
        onChange={newRange => onChange(setAgeRange(filters, newRange))}
      />
      <ChipGroup>
        {presets.map(preset => (
          <Chip
            key={`${preset.min}-${preset.max}`}
            label={getAgeRangeLabel(t, preset)}
            isSelected={isSameRange(preset, range)}
            onPress={() => onChange(setAgeRange(filters, preset))}
          />
        ))}
      </ChipGroup>
    </FilterSection>
  );
}
