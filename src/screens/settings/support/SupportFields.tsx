import { type ReactElement, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Notice from '../../../components/Notice';
import SelectField from '../../../components/SelectField';
import TextField from '../../../components/TextField';
import { translateError } from '../../../i18n/translateError';
import ChoiceSheet from '../ChoiceSheet';
import {
  MAX_BODY_LENGTH,
  SUPPORT_TOPICS,
  type SupportValues,
} from './supportSchema';

type Props = { control: Control<SupportValues> };

export default function SupportFields({ control }: Props): ReactElement {
  const { t } = useTranslation();
  const [isChoosingTopic, setIsChoosingTopic] = useState(false);
  const topic = useController({ control, name: 'topic' });
  const body = useController({ control, name: 'body' });
  const options = SUPPORT_TOPICS.map(value => ({
    value,
    label: t(`settings.support.topics.${value}`),
  }));
  return (
    <>
      <SelectField
        label={t('settings.support.topic')}
        placeholder={t('settings.support.topicPlaceholder')}
        value={
          options.find(option => option.value === topic.field.value)?.label
        }
        error={
          topic.fieldState.error &&
          translateError(topic.fieldState.error.message, 'settings')
        }
        onPress={() => setIsChoosingTopic(true)}
      />
      <TextField
        multiline
        ref={body.field.ref}
        label={t('settings.support.body')}
        placeholder={t(
          topic.field.value === 'appeal'
            ? 'settings.support.appealPlaceholder'
            : 'settings.support.bodyPlaceholder',
        )}
        characterLimit={MAX_BODY_LENGTH}
        value={body.field.value}
        onChangeText={body.field.onChange}
        error={
          body.fieldState.error &&
          translateError(body.fieldState.error.message, 'settings')
        }
      />
      <Notice message={t('settings.support.hint')} />
      <ChoiceSheet
        isVisible={isChoosingTopic}
        title={t('settings.support.topic')}
        options={options}
        value={topic.field.value}
        onChange={topic.field.onChange}
        onClose={() => setIsChoosingTopic(false)}
      />
    </>
  );
}
