import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { type Slot, SLOTS } from '../../../../avatar/appearance';
import Chip from '../../../components/Chip';
import { spacing } from '../../../theme';

type Props = {
  slots?: readonly Slot[];
  /** `null` selects every slot. */
  value: Slot | null;
  onChange: (slot: Slot | null) => void;
};

/** Extends over the screen's gutters. */
export default function SlotFilter({
  slots = SLOTS,
  value,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {[null, ...slots].map(slot => (
        <Chip
          key={slot ?? 'all'}
          label={slot ? t(`avatar.tabs.${slot}`) : t('shop.allSlots')}
          isSelected={slot === value}
          onPress={() => onChange(slot)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -spacing.lg },
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
});
