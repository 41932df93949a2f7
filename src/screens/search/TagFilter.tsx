import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../api/account';
import ChipGroup from '../../components/ChipGroup';
import TagChip from '../../components/TagChip';
import TagPicker, { MAX_TAG_COUNT } from '../../components/TagPicker';
import FilterSection, { type FilterProps } from './FilterSection';
import PickerSheetLink from './PickerSheetLink';
import { toggleFilterValue } from './searchFilters';

/** Suggests the member's own tags. */
export default function TagFilter({
  filters,
  onChange,
}: FilterProps): ReactElement {
  const { t } = useTranslation();
  const ownIds = useCurrentUser().tags;
  const selectedIds = filters.tags ?? [];
  const isFull = selectedIds.length >= MAX_TAG_COUNT;
  return (
    <FilterSection
      title={t('search.filters.tags')}
      note={selectedIds.length > 1 ? t('search.filters.tagsNote') : undefined}
      trailing={
        <PickerSheetLink
          label={t('search.filters.allTags')}
          title={t('search.filters.tags')}
        >
          <TagPicker
            selectedIds={selectedIds}
            onChange={tags =>
              onChange({ ...filters, tags: tags.length > 0 ? tags : undefined })
            }
          />
        </PickerSheetLink>
      }
    >
      <ChipGroup>
        {[...new Set([...ownIds, ...selectedIds])].map(id => (
          <TagChip
            key={id}
            tagId={id}
            isSelected={selectedIds.includes(id)}
            isDisabled={isFull && !selectedIds.includes(id)}
            onPress={() => onChange(toggleFilterValue(filters, 'tags', id))}
          />
        ))}
      </ChipGroup>
    </FilterSection>
  );
}
