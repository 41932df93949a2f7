import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isTransientError } from '../../../api/ApiError';
import { useUnfinishedPurchases } from '../../../api/purchases';
import Notice from '../../../components/Notice';
import TextLink from '../../../components/TextLink';
import { translateError } from '../../../i18n/translateError';

export default function UnfinishedPurchaseNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { data: outcomes = [], refetch } = useUnfinishedPurchases();
  const undelivered = outcomes.find(
    outcome => outcome.status === 'undelivered',
  );
  if (undelivered) {
    return (
      <Notice
        tone="warning"
        title={t('shop.packs.undeliveredTitle')}
        message={
          isTransientError(undelivered.error)
            ? t('shop.packs.undelivered')
            : translateError(undelivered.error, 'shop')
        }
      >
        <TextLink label={t('common.retry')} onPress={refetch} />
      </Notice>
    );
  }
  return outcomes.some(({ status }) => status === 'pending') ? (
    <Notice
      tone="warning"
      icon={Clock}
      title={t('shop.packs.pendingTitle')}
      message={t('shop.packs.pending')}
    />
  ) : null;
}
