import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import ScreenHeader from '../../../components/ScreenHeader';

const STEP_COUNT = 3;

type Props = { step: number };

export default function StepHeader({ step }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenHeader
      title={t('verification.title')}
      trailing={
        <AppText variant="secondary" color="textSecondary">
          {t('profile.countOfTotal', { value: step, total: STEP_COUNT })}
        </AppText>
      }
    />
  );
}
