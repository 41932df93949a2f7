import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReportReason, ReportTargetKind } from '../../api/reports';
import AppText from '../../components/AppText';
import Checkbox from '../../components/Checkbox';
import Notice from '../../components/Notice';
import RadioList from '../../components/RadioList';
import TextField from '../../components/TextField';
import { MAX_NOTE_LENGTH, type ReportForm } from './useReportForm';

const REASONS: ReportReason[] = [
  'harassment',
  'sexual_content',
  'solicitation',
  'impersonation',
  'personal_information',
  'suspected_minor',
  'other',
];

type Props = {
  step: 'reason' | 'note';
  targetKind: ReportTargetKind;
  form: ReportForm;
};

export default function ReportFields({
  step,
  targetKind,
  form,
}: Props): ReactElement {
  const { t } = useTranslation();
  if (step === 'reason') {
    return (
      <>
        <AppText color="textSecondary">{t('safety.report.reasonHint')}</AppText>
        <RadioList
          accessibilityLabel={t('safety.report.reason')}
          options={REASONS.map(value => ({
            value,
            label: t(`safety.reasons.${value}`),
          }))}
          value={form.reason}
          onChange={form.setReason}
        />
      </>
    );
  }
  return (
    <>
      <TextField
        multiline
        label={t('safety.report.note')}
        placeholder={t('safety.report.notePlaceholder')}
        value={form.note}
        onChangeText={form.changeNote}
        characterLimit={MAX_NOTE_LENGTH}
      />
      {form.canIncludeMessages && (
        <Checkbox
          label={t('safety.report.includeMessages')}
          isChecked={form.includesMessages}
          onChange={form.setIncludesMessages}
        />
      )}
      <Notice
        icon={Lock}
        title={form.reason ? t(`safety.reasons.${form.reason}`) : undefined}
        message={t(
          targetKind === 'message'
            ? 'safety.report.messageEvidence'
            : 'safety.report.evidence',
        )}
      />
    </>
  );
}
