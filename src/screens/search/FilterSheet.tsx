import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSearchCount } from '../../api/search';
import BottomSheet from '../../components/BottomSheet';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import Chip from '../../components/Chip';
import ChipGroup from '../../components/ChipGroup';
import ListGroup from '../../components/ListGroup';
import PurposePicker from '../../components/PurposePicker';
import SwitchRow from '../../components/SwitchRow';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import AgeFilter from './AgeFilter';
import FilterSection, { type FilterProps } from './FilterSection';
import PrefectureFilter from './PrefectureFilter';
import { toggleFilterValue } from './searchFilters';
import { formatPeopleCount } from './searchTexts';
import TagFilter from './TagFilter';

const GENDERS = ['female', 'male', 'other'] as const;
const COUNT_DELAY_MS = 200;

type Props = FilterProps & {
  isVisible: boolean;
  onApply: () => void;
  onClose: () => void;
};

/** Edits a draft: the results change only on `onApply`. */
export default function FilterSheet({
  isVisible,
  filters,
  onChange,
  onApply,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const count = useSearchCount(
    useDebouncedValue(filters, COUNT_DELAY_MS),
    isVisible,
  ).data?.total_count;
  const applyLabel =
    count === undefined
      ? t('search.filters.showResults')
      : t('search.filters.show', { people: formatPeopleCount(t, count) });

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('search.filters.title')}
      titleAccent={t('search.filters.titleAccent')}
      contentStyle={styles.content}
      footer={
        <ButtonRow>
          <Button
            label={t('search.filters.reset')}
            variant="neutral"
            onPress={() => onChange({})}
          />
          <Button label={applyLabel} onPress={onApply} />
        </ButtonRow>
      }
    >
      <AgeFilter filters={filters} onChange={onChange} />
      <FilterSection title={t('search.filters.gender')}>
        <ChipGroup>
          <Chip
            label={t('search.filters.any')}
            isSelected={!filters.genders}
            onPress={() => onChange({ ...filters, genders: undefined })}
          />
          {GENDERS.map(gender => (
            <Chip
              key={gender}
              label={t(`common.genders.${gender}`)}
              isSelected={filters.genders?.includes(gender) ?? false}
              onPress={() =>
                onChange(toggleFilterValue(filters, 'genders', gender))
              }
            />
          ))}
        </ChipGroup>
      </FilterSection>
      <PrefectureFilter filters={filters} onChange={onChange} />
      <FilterSection title={t('search.filters.purpose')}>
        <PurposePicker
          isMultiple
          selectedPurposes={filters.purposes ?? []}
          onSelect={purpose =>
            onChange(toggleFilterValue(filters, 'purposes', purpose))
          }
        />
      </FilterSection>
      <TagFilter filters={filters} onChange={onChange} />
      <ListGroup>
        <SwitchRow
          label={t('search.filters.verifiedOnly')}
          icon={BadgeCheck}
          value={filters.is_verified_only ?? false}
          onChange={isOn =>
            onChange({ ...filters, is_verified_only: isOn || undefined })
          }
        />
      </ListGroup>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: 20 },
});
