import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Tag } from '../api/catalog';
import { spacing } from '../theme';
import { groupItems } from '../utils/arrays';
import AppText from './AppText';
import SectionHeader from './SectionHeader';
import StatusBadge from './StatusBadge';
import TextLink from './TextLink';

const POPULAR_COUNTS = { hobby: 15, value: 8 };

type Props = {
  kind: Tag['kind'];
  catalogTags: Tag[];
  selectedIds: readonly string[];
  minCount?: number;
  isOptional?: boolean;
  renderChips: (tags: Tag[]) => ReactElement;
};

/** The popular and selected tags of one kind, expandable to all of them by category. */
export default function TagPickerSection({
  kind,
  catalogTags,
  selectedIds,
  minCount,
  isOptional = false,
  renderChips,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  // A deselected tag stays listed, so that it can be selected again.
  const [initialIds] = useState(selectedIds);
  const tags = catalogTags.filter(tag => tag.kind === kind);
  const selectedCount = tags.filter(tag => selectedIds.includes(tag.id)).length;
  const listedTags = tags.filter(
    (tag, index) => index < POPULAR_COUNTS[kind] || initialIds.includes(tag.id),
  );

  return (
    <View style={styles.section}>
      <SectionHeader
        title={t(`catalog.kinds.${kind}`)}
        note={isOptional ? t('common.optional') : undefined}
        trailing={<SelectionCount count={selectedCount} minCount={minCount} />}
      />
      {isExpanded ? (
        groupItems(tags, tag => tag.category).map(
          ([category, categoryTags]) => (
            <View key={category} style={styles.category}>
              <AppText variant="overline" color="textSecondary">
                {t(`catalog.categories.${category}`)}
              </AppText>
              {renderChips(categoryTags)}
            </View>
          ),
        )
      ) : (
        <>
          {renderChips(listedTags)}
          <View style={styles.expandLink}>
            <TextLink
              label={t(`catalog.showAll.${kind}`, { total: tags.length })}
              trailingIcon={ChevronDown}
              onPress={() => setIsExpanded(true)}
            />
          </View>
        </>
      )}
    </View>
  );
}

function SelectionCount({
  count,
  minCount,
}: {
  count: number;
  minCount?: number;
}): ReactElement | null {
  const { t } = useTranslation();
  const label = t('catalog.pickedCount', { picked: count });
  if (minCount === undefined) {
    return count > 0 ? <StatusBadge label={label} /> : null;
  }
  return count >= minCount ? (
    <StatusBadge label={label} tone="success" icon={Check} />
  ) : (
    <StatusBadge
      label={t('catalog.pickedOfMinimum', { picked: count, minimum: minCount })}
    />
  );
}

const styles = StyleSheet.create({
  section: { gap: 10 },
  category: { gap: spacing.sm, paddingBottom: spacing.sm },
  expandLink: { alignItems: 'flex-start', paddingVertical: spacing.sm },
});
