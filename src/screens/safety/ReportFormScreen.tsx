import { usePreventRemove } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import BottomSheet from '../../components/BottomSheet';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import FieldError from '../../components/FieldError';
import Notice from '../../components/Notice';
import SectionHeader from '../../components/SectionHeader';
import type { RootScreenProps } from '../../navigation/types';
import { isBlank } from '../../utils/text';
import BlockEffects from './BlockEffects';
import ReportFields from './ReportFields';
import { useReportForm } from './useReportForm';
import { useSafetySheet } from './useSafetySheet';

/** The steps share one sheet, because iOS presents one modal at a time. */
type Step = 'reason' | 'note' | 'discard' | 'sent' | 'unavailable';

type StepContent = {
  title: string;
  children: ReactElement;
  footer: ReactElement;
};

export default function ReportFormScreen({
  navigation,
  route,
}: RootScreenProps<'ReportForm'>): ReactElement {
  const { t } = useTranslation();
  const {
    targetKind,
    targetRef,
    memberId,
    nickname,
    isBlocked = false,
  } = route.params;
  const sheet = useSafetySheet(route.params);
  const form = useReportForm(targetKind, targetRef, memberId);
  const [selectedStep, setStep] = useState<Step>('reason');
  const step = form.isTargetUnavailable ? 'unavailable' : selectedStep;
  const closeSheet = sheet.sheetProps.onClose;
  const formTitle = t(`safety.report.titles.${targetKind}`, { nickname });
  const hasUnsentNote =
    step !== 'sent' && step !== 'unavailable' && !isBlank(form.note);

  // A pressed notification can pop this route.
  usePreventRemove(hasUnsentNote && sheet.sheetProps.isVisible, () =>
    setStep('discard'),
  );

  function requestClose(): void {
    if (form.isPending) {
      return;
    }
    if (hasUnsentNote) {
      setStep(step === 'discard' ? 'note' : 'discard');
    } else {
      closeSheet();
    }
  }

  const steps: Record<Step, StepContent> = {
    reason: {
      title: formTitle,
      children: (
        <ReportFields step="reason" targetKind={targetKind} form={form} />
      ),
      footer: (
        <Button
          label={t('common.continue')}
          isDisabled={form.reason === null}
          onPress={() => setStep('note')}
        />
      ),
    },
    note: {
      title: formTitle,
      children: (
        <ReportFields step="note" targetKind={targetKind} form={form} />
      ),
      footer: (
        <>
          <FieldError message={form.error} />
          <ButtonRow>
            <Button
              label={t('common.back')}
              variant="neutral"
              isDisabled={form.isPending}
              onPress={() => setStep('reason')}
            />
            <Button
              label={t('safety.report.submit')}
              isPending={form.isPending}
              onPress={() => form.submitReport(() => setStep('sent'))}
            />
          </ButtonRow>
        </>
      ),
    },
    discard: {
      title: t('safety.report.discardTitle'),
      children: (
        <AppText color="textSecondary">
          {t('safety.report.discardMessage')}
        </AppText>
      ),
      footer: (
        <ButtonRow>
          <Button
            label={t('common.keepEditing')}
            variant="neutral"
            onPress={() => setStep('note')}
          />
          <Button label={t('common.discard')} onPress={closeSheet} />
        </ButtonRow>
      ),
    },
    unavailable: {
      title: t('safety.report.unavailableTitle'),
      children: (
        <AppText color="textSecondary">
          {t('safety.report.unavailableMessage')}
        </AppText>
      ),
      footer: (
        <ButtonRow>
          <Button
            label={t('common.close')}
            variant="neutral"
            onPress={closeSheet}
          />
          <Button
            label={t('safety.report.contactStaff')}
            onPress={() =>
              navigation.replace('SupportRequest', {
                topic: 'safety',
                body: `${formTitle} (ID: ${memberId})\n${form.note}`,
              })
            }
          />
        </ButtonRow>
      ),
    },
    sent: {
      title: t('safety.report.sentTitle'),
      children: (
        <>
          <Notice
            icon={CircleCheck}
            tone="success"
            message={t('safety.report.sentMessage')}
          />
          {!isBlocked && (
            <>
              <SectionHeader
                title={t('safety.report.blockOffer', { nickname })}
              />
              <BlockEffects />
            </>
          )}
        </>
      ),
      footer: isBlocked ? (
        <Button label={t('common.done')} onPress={closeSheet} />
      ) : (
        <>
          <FieldError message={sheet.blockError} />
          <Button
            label={t('safety.block.confirm')}
            isPending={sheet.isBlocking}
            onPress={sheet.blockMember}
          />
          {/* Takes the position of the submit button, so that a double tap blocks nobody. */}
          <Button
            label={t('safety.report.skipBlock')}
            variant="neutral"
            isDisabled={sheet.isBlocking}
            onPress={closeSheet}
          />
        </>
      ),
    },
  };

  return (
    <BottomSheet
      {...sheet.sheetProps}
      {...steps[step]}
      onClose={requestClose}
    />
  );
}
