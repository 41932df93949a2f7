import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Chip from '../../../components/Chip';
import ChipGroup from '../../../components/ChipGroup';
import SectionHeader from '../../../components/SectionHeader';
import { spacing } from '../../../theme';
import type { ProfileFormValues } from './profileForm';

const FREQUENCIES = ['never', 'sometimes', 'often'] as const;

/** Pressing the selected answer clears it. */
export default function FrequencyField({
  name,
}: {
  name: 'drinking' | 'smoking';
}): ReactElement {
  const { t } = useTranslation();
  const { field } = useController<ProfileFormValues, typeof name>({ name });
  const title = t(`profile.fields.${name}`);
  return (
    <View style={styles.field}>
      <SectionHeader title={title} />
      <ChipGroup>
        {FREQUENCIES.map(frequency => {
          const label = t(`profile.${name}.${frequency}`);
          const isSelected = field.value === frequency;
          return (
            <Chip
              key={frequency}
              label={label}
              accessibilityLabel={`${title}: ${label}`}
              isSelected={isSelected}
              onPress={() => field.onChange(isSelected ? null : frequency)}
            />
          );
        })}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
