import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement, ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import BottomSheet from '../../../components/BottomSheet';
import Button from '../../../components/Button';
import Chip from '../../../components/Chip';
import ChipGroup from '../../../components/ChipGroup';
import FieldError from '../../../components/FieldError';
import SectionHeader from '../../../components/SectionHeader';
import TextField from '../../../components/TextField';
import { translateError } from '../../../i18n/translateError';
import { spacing } from '../../../theme';
import { explanationSchema, MAX_NOTE_LENGTH } from './formSchemas';

export type Explanation<Reason> = { reason: Reason; note?: string };

type Props<Reason> = {
  isVisible: boolean;
  onClose: () => void;
  onHidden: () => void;
  title: string;
  submitLabel: string;
  /** The label of each preset reason, in display order. */
  reasons: readonly { value: Reason; label: string }[];
  onSubmit: (explanation: Explanation<Reason>) => void;
  /** Further fields, above the reasons. */
  children?: ReactNode;
};

/** Asks for a preset reason and a message, both of which the member reads. Closing keeps the input. */
export default function ExplanationSheet<Reason extends string>({
  submitLabel,
  reasons,
  onSubmit,
  children,
  ...sheetProps
}: Props<Reason>): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(explanationSchema),
    defaultValues: { reason: '', note: '' },
  });
  const reason = useController({ control, name: 'reason' });
  const note = useController({ control, name: 'note' });
  const reasonError = reason.fieldState.error?.message;
  const noteError = note.fieldState.error?.message;

  const submitForm = handleSubmit(values =>
    onSubmit({
      reason: values.reason as Reason,
      note: values.note || undefined,
    }),
  );

  return (
    <BottomSheet
      {...sheetProps}
      footer={<Button label={submitLabel} onPress={submitForm} />}
    >
      {children}
      <View style={styles.field}>
        <SectionHeader title={t('moderation.form.reason')} />
        <ChipGroup>
          {reasons.map(({ value, label }) => (
            <Chip
              key={value}
              label={label}
              isSelected={value === reason.field.value}
              onPress={() => reason.field.onChange(value)}
            />
          ))}
        </ChipGroup>
        <FieldError
          message={reasonError && translateError(reasonError, 'moderation')}
        />
      </View>
      <TextField
        label={t('moderation.form.message')}
        hint={t('moderation.form.messageHint')}
        value={note.field.value}
        onChangeText={note.field.onChange}
        error={noteError && translateError(noteError, 'moderation')}
        characterLimit={MAX_NOTE_LENGTH}
        multiline
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.sm } });
