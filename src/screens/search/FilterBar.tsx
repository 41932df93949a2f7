import ChevronDown from 'lucide-react-native/icons/chevron-down';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { SearchFilters } from '../../api/search';
import Chip from '../../components/Chip';
import { spacing } from '../../theme';
import { useActiveConditions } from './useActiveConditions';

const SUGGESTED_CONDITIONS = ['age', 'prefecture', 'purpose'] as const;

type Props = {
  filters: SearchFilters;
  onChange: (filters: SearchFilters) => void;
  onOpenSheet: () => void;
};

export default function FilterBar({
  filters,
  onChange,
  onOpenSheet,
}: Props): ReactElement {
  const { t } = useTranslation();
  const conditions = useActiveConditions(filters);
  const count = conditions.length;
  const unusedNames = SUGGESTED_CONDITIONS.filter(
    name => !conditions.some(({ key }) => key.startsWith(name)),
  );
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        <Chip
          label={
            count > 0
              ? t('search.filters.buttonWithCount', { count })
              : t('search.filters.button')
          }
          icon={SlidersHorizontal}
          variant="solid"
          onPress={onOpenSheet}
        />
        {conditions.map(({ key, label, remainingFilters }) => (
          <Chip
            key={key}
            label={label}
            accessibilityLabel={t('search.filters.remove', { label })}
            trailingIcon={X}
            variant="tinted"
            onPress={() => onChange(remainingFilters)}
          />
        ))}
        {unusedNames.map(name => (
          <Chip
            key={name}
            label={t(`search.filters.${name}`)}
            trailingIcon={ChevronDown}
            onPress={onOpenSheet}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: 6,
    paddingBottom: spacing.sm,
  },
});
