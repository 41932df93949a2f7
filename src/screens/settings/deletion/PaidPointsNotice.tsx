import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWallet } from '../../../api/wallet';
import Notice from '../../../components/Notice';
import { formatNumber } from '../../../utils/format';

/** Renders nothing without paid points. For active members: the others cannot read their wallet. */
export default function PaidPointsNotice(): ReactElement | null {
  const { t } = useTranslation();
  const paidPoints = useWallet().data?.paid_points;
  return paidPoints ? (
    <Notice
      tone="warning"
      icon={TriangleAlert}
      title={t('settings.deletion.paidPointsTitle', {
        points: formatNumber(paidPoints),
      })}
      message={t('settings.deletion.paidPointsMessage')}
    />
  ) : null;
}
