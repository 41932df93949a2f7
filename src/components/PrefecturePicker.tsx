import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type Prefecture, useCatalog } from '../api/catalog';
import { useLanguage } from '../i18n';
import { spacing } from '../theme';
import { groupItems } from '../utils/arrays';
import AppText from './AppText';
import Chip from './Chip';
import ChipGroup from './ChipGroup';
import ChipSkeleton from './ChipSkeleton';
import QueryContent from './QueryContent';

type Props = {
  selectedIds: readonly string[];
  /** Called for every press. Toggle the id for a multiple choice, replace it for a single one. */
  onSelect: (prefectureId: Prefecture['id']) => void;
};

/** Does not scroll: place it in a scrollable `Screen` or a `BottomSheet`. */
export default function PrefecturePicker({
  selectedIds,
  onSelect,
}: Props): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <QueryContent query={useCatalog()} skeleton={<ChipSkeleton />}>
      {({ prefectures }) => (
        <View style={styles.picker}>
          {groupItems(prefectures, ({ region }) => region).map(
            ([region, regionPrefectures]) => (
              <View key={region} style={styles.region}>
                <AppText
                  role="heading"
                  variant="overline"
                  color="textSecondary"
                >
                  {t(`catalog.regions.${region}`)}
                </AppText>
                <ChipGroup>
                  {regionPrefectures.map(({ id, name }) => (
                    <Chip
                      key={id}
                      label={name[language]}
                      isSelected={selectedIds.includes(id)}
                      onPress={() => onSelect(id)}
                    />
                  ))}
                </ChipGroup>
              </View>
            ),
          )}
        </View>
      )}
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  picker: { gap: 20 },
  region: { gap: spacing.sm },
});
