import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type Tag, useCatalog } from '../api/catalog';
import { useAdapters } from '../context/AdaptersContext';
import { spacing } from '../theme';
import { toggleItem } from '../utils/arrays';
import { normalizeSearchText } from '../utils/text';
import AppText from './AppText';
import ChipGroup from './ChipGroup';
import ChipSkeleton from './ChipSkeleton';
import Notice from './Notice';
import QueryContent from './QueryContent';
import SearchField from './SearchField';
import TagChip from './TagChip';
import TagPickerSection from './TagPickerSection';

export const MAX_TAG_COUNT = 15;
export const MIN_HOBBY_COUNT = 3;

type Props<Id> = {
  selectedIds: readonly Id[];
  onChange: (selectedIds: Id[]) => void;
  maxCount?: number;
  /** Shows progress toward this count and marks values as optional. The form enforces it. */
  minHobbyCount?: number;
};

function isMatch(tag: Tag, query: string): boolean {
  return Object.values(tag.name).some(name =>
    normalizeSearchText(name).includes(query),
  );
}

/** Does not scroll: place it in a scrollable `Screen` or a `BottomSheet`. */
export default function TagPicker<Id extends string = Tag['id']>({
  selectedIds,
  onChange,
  maxCount = MAX_TAG_COUNT,
  minHobbyCount,
}: Props<Id>): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const catalogQuery = useCatalog();
  const [searchText, setSearchText] = useState('');
  const query = normalizeSearchText(searchText);
  const isFull = selectedIds.length >= maxCount;

  function renderChips(tags: Tag[]): ReactElement {
    return (
      <ChipGroup>
        {tags.map(tag => {
          const tagId = tag.id as Id;
          const isSelected = selectedIds.includes(tagId);
          return (
            <TagChip
              key={tagId}
              tagId={tagId}
              isSelected={isSelected}
              isDisabled={isFull && !isSelected}
              onPress={() => {
                haptics.triggerHaptic('selection');
                onChange(toggleItem(selectedIds, tagId));
              }}
            />
          );
        })}
      </ChipGroup>
    );
  }

  function renderMatches(tags: Tag[]): ReactElement {
    const matches = tags.filter(tag => isMatch(tag, query));
    return matches.length > 0 ? (
      renderChips(matches)
    ) : (
      <AppText color="textSecondary" align="center">
        {t('catalog.noTagFound', { query: searchText.trim() })}
      </AppText>
    );
  }

  return (
    <QueryContent query={catalogQuery} skeleton={<ChipSkeleton />}>
      {({ tags }) => (
        <View style={styles.picker}>
          <SearchField
            label={t('catalog.searchTags')}
            value={searchText}
            onChangeText={setSearchText}
          />
          {query !== '' ? (
            renderMatches(tags)
          ) : (
            <>
              <TagPickerSection
                kind="hobby"
                catalogTags={tags}
                selectedIds={selectedIds}
                minCount={minHobbyCount}
                renderChips={renderChips}
              />
              <TagPickerSection
                kind="value"
                catalogTags={tags}
                selectedIds={selectedIds}
                isOptional={minHobbyCount !== undefined}
                renderChips={renderChips}
              />
            </>
          )}
          {isFull && (
            <Notice
              tone="warning"
              message={t('catalog.tagLimit', { limit: maxCount })}
            />
          )}
        </View>
      )}
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.lg },
});
