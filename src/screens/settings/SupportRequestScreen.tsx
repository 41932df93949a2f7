import { yupResolver } from '@hookform/resolvers/yup';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSendSupportRequest } from '../../api/support';
import Button from '../../components/Button';
import DiscardChangesDialog from '../../components/DiscardChangesDialog';
import FieldError from '../../components/FieldError';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import SegmentedTabs from '../../components/SegmentedTabs';
import { useToast } from '../../components/ToastProvider';
import { translateError } from '../../i18n/translateError';
import type { RootScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { isBlank } from '../../utils/text';
import SupportFields from './support/SupportFields';
import SupportHistory from './support/SupportHistory';
import { supportSchema, type SupportValues } from './support/supportSchema';

export default function SupportRequestScreen({
  route,
}: RootScreenProps<'SupportRequest'>): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const submission = useSendSupportRequest();
  const [tab, setTab] = useState(route.params?.tab ?? 'form');
  // The form lives here, so its text survives a look at the history.
  const { control, handleSubmit, reset, watch } = useForm<SupportValues>({
    resolver: yupResolver(supportSchema),
    defaultValues: {
      topic: route.params?.topic,
      body: route.params?.body ?? '',
    },
  });

  const submitForm = handleSubmit(values =>
    submission.mutate(values, {
      onSuccess() {
        reset({ topic: route.params?.topic, body: '' });
        setTab('history');
        showToast(t('settings.support.sent'));
      },
    }),
  );

  const header = (
    <>
      <ScreenHeader title={t('settings.support.title')} />
      <SegmentedTabs
        value={tab}
        onChange={setTab}
        options={[
          { value: 'form', label: t('settings.support.formTab') },
          { value: 'history', label: t('settings.support.historyTab') },
        ]}
        style={styles.tabs}
      />
    </>
  );
  const footer = (
    <>
      <FieldError
        message={
          submission.error && translateError(submission.error, 'settings')
        }
      />
      <Button
        label={t('settings.support.send')}
        isPending={submission.isPending}
        onPress={submitForm}
      />
    </>
  );

  return (
    <>
      {tab === 'form' ? (
        <Screen
          isScrollable
          background="canvas"
          header={header}
          footer={footer}
          contentStyle={styles.form}
        >
          <SupportFields control={control} />
        </Screen>
      ) : (
        <Screen background="canvas" header={header}>
          <SupportHistory onWrite={() => setTab('form')} />
        </Screen>
      )}
      <DiscardChangesDialog
        hasChanges={!isBlank(watch('body'))}
        title={t('settings.support.discardTitle')}
        message={t('settings.support.discardMessage')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  tabs: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
  form: { gap: spacing.lg, paddingTop: spacing.md },
});
