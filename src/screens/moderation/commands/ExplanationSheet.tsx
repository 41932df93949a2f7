import { yupResolver } from '@hookform/resolvers/yup';
import { type ReactElement, type ReactNode, useEffect } from 'react';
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
import { useCommands } from './CommandsProvider';
import { explanationSchema, MAX_NOTE_LENGTH } from './formSchemas';

export type Explanation<Reason> = { reason: Reason; note?: string };

type Props<Reason> = {
  isVisible: boolean;
  onClose: () => void;
  onHidden: () => void;
  /** The key of the input in the console's drafts. */
  draftKey: string;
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
  draftKey,
  submitLabel,
  reasons,
  onSubmit,
  children,
  ...sheetProps
}: Props<Reason>): ReactElement {
  const { t } = useTranslation();
  const { drafts } = useCommands();
  const { isVisible } = sheetProps;
  const { control, getValues, handleSubmit, reset } = useForm({
    resolver: yupResolver(explanationSchema),
    defaultValues: { reason: '', note: '' },
  });
  const reason = useController({ control, name: 'reason' });
  const note = useController({ control, name: 'note' });
  const reasonError = reason.fieldState.error?.message;
  const noteError = note.fieldState.error?.message;

  useEffect(() => {
    if (isVisible) {
      const draft = drafts.get(draftKey);
      reset({ reason: draft?.reason ?? '', note: draft?.text ?? '' });
    }
  }, [drafts, draftKey, isVisible, reset]);

  function changeField(
    { field }: typeof reason | typeof note,
    value: string,
  ): void {
    field.onChange(value);
    drafts.set(draftKey, {
      reason: getValues('reason'),
      text: getValues('note'),
    });
  }

  const submitForm = handleSubmit(values =>
    onSubmit({
      reason: values.reason as Reason,
      note: values.note || undefined,
    }),
  );

  return (
    <BottomSheet
      {...sheetProps}
      footer={
        <>
          <FieldError
            message={reasonError && translateError(reasonError, 'moderation')}
          />
          <Button label={submitLabel} onPress={submitForm} />
        </>
      }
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
              onPress={() => changeField(reason, value)}
            />
          ))}
        </ChipGroup>
      </View>
      <TextField
        ref={note.field.ref}
        label={t('moderation.form.message')}
        hint={t('moderation.form.messageHint')}
        value={note.field.value}
        onChangeText={text => changeField(note, text)}
        error={noteError && translateError(noteError, 'moderation')}
        characterLimit={MAX_NOTE_LENGTH}
        multiline
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.sm } });
