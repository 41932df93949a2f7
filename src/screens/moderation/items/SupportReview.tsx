import { yupResolver } from '@hookform/resolvers/yup';
import Send from 'lucide-react-native/icons/send';
import { type ReactElement, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import Checkbox from '../../../components/Checkbox';
import TextField from '../../../components/TextField';
import { translateError } from '../../../i18n/translateError';
import { useCommands } from '../commands/CommandsProvider';
import { answerSchema, MAX_ANSWER_LENGTH } from '../commands/formSchemas';
import MemberFlags from '../members/MemberFlags';
import RestrictionNotice from '../members/RestrictionNotice';
import { getItemTitle } from './describeItem';
import type { ItemReviewProps } from './itemReview';
import TextPanel from './TextPanel';

export default function SupportReview({
  item,
  content,
  onDecide,
}: ItemReviewProps<'support_request'>): ReactElement {
  const { t } = useTranslation();
  const { drafts } = useCommands();
  const [reinstatesMember, setReinstatesMember] = useState(false);
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(answerSchema),
    defaultValues: { answer: drafts.get(item.id)?.text ?? '' },
  });
  const { field, fieldState } = useController({ control, name: 'answer' });
  const error = fieldState.error?.message;

  function changeAnswer(text: string): void {
    field.onChange(text);
    drafts.set(item.id, { text });
  }

  const submitAnswer = handleSubmit(({ answer }) =>
    onDecide({ queue: 'support', answer, reinstates_member: reinstatesMember }),
  );

  return (
    <>
      <TextPanel label={getItemTitle(content)} text={content.text} />
      <RestrictionNotice member={item.member} />
      <MemberFlags member={item.member} />
      <TextField
        ref={field.ref}
        label={t('moderation.support.answer')}
        value={field.value}
        onChangeText={changeAnswer}
        error={error && translateError(error, 'moderation')}
        characterLimit={MAX_ANSWER_LENGTH}
        multiline
      />
      {item.member.status !== 'active' && (
        <Checkbox
          label={t('moderation.support.reinstate')}
          isChecked={reinstatesMember}
          onChange={setReinstatesMember}
        />
      )}
      <Button
        label={t('moderation.support.send')}
        icon={Send}
        size="small"
        onPress={submitAnswer}
      />
    </>
  );
}
