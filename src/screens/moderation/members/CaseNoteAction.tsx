import { yupResolver } from '@hookform/resolvers/yup';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAddCaseNote } from '../../../api/moderation';
import BottomSheet from '../../../components/BottomSheet';
import Button from '../../../components/Button';
import TextField from '../../../components/TextField';
import TextLink from '../../../components/TextLink';
import { translateError } from '../../../i18n/translateError';
import { createClientId } from '../../../utils/clientId';
import { caseNoteSchema, MAX_NOTE_LENGTH } from '../commands/formSchemas';

type Props = { memberId: string };

export default function CaseNoteAction({ memberId }: Props): ReactElement {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  // One id per text, so that saving it again after a lost response stores it once.
  const [clientId, setClientId] = useState(createClientId);
  const addition = useAddCaseNote(memberId);
  const { control, handleSubmit, reset } = useForm({
    resolver: yupResolver(caseNoteSchema),
    defaultValues: { note: '' },
  });
  const { field, fieldState } = useController({ control, name: 'note' });
  const error = fieldState.error?.message ?? addition.error;

  function changeNote(text: string): void {
    field.onChange(text);
    setClientId(createClientId());
  }

  const saveNote = handleSubmit(({ note }) =>
    addition.mutate(
      { note, client_id: clientId },
      {
        onSuccess() {
          setIsSheetVisible(false);
          reset();
        },
      },
    ),
  );

  return (
    <>
      <TextLink
        label={t('moderation.note.add')}
        icon={Plus}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('moderation.note.add')}
        footer={
          <Button
            label={t('common.save')}
            isPending={addition.isPending}
            onPress={saveNote}
          />
        }
      >
        <TextField
          ref={field.ref}
          label={t('moderation.note.label')}
          hint={t('moderation.note.hint')}
          value={field.value}
          onChangeText={changeNote}
          error={error && translateError(error, 'moderation')}
          characterLimit={MAX_NOTE_LENGTH}
          multiline
        />
      </BottomSheet>
    </>
  );
}
