import Recycle from 'lucide-react-native/icons/recycle';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../../api/ApiError';
import { useRecycleItems } from '../../../api/shop';
import ConfirmationDialog from '../../../components/ConfirmationDialog';
import Notice from '../../../components/Notice';
import { useToast } from '../../../components/ToastProvider';
import { useAdapters } from '../../../context/AdaptersContext';
import { useLanguage } from '../../../i18n';
import { translateError } from '../../../i18n/translateError';
import { formatNumber } from '../../../utils/format';
import type { RecycleSummary } from './recycleSelection';

type Props = {
  summary: RecycleSummary;
  onRecycled: () => void;
  onHidden: () => void;
};

/** Opens when mounted. */
export default function RecycleDialog({
  summary: { itemIds, tokenCount, depletedEntries },
  onRecycled,
  onHidden,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const { showToast } = useToast();
  const language = useLanguage();
  const recycle = useRecycleItems();
  const [isOpen, setIsOpen] = useState(true);
  const tokens = formatNumber(tokenCount);
  const isAmountOutdated = hasErrorCode(recycle.error, 'price_changed');
  const outfitItemNames = depletedEntries
    .filter(({ owned }) => owned.is_in_saved_outfit)
    .map(({ item }) => item.name[language]);

  function reportSuccess(): void {
    haptics.triggerHaptic('notificationSuccess');
    showToast(t('shop.recycle.done', { tokens }));
    onRecycled();
  }

  function recycleItems(): void {
    recycle.mutate(
      { item_ids: itemIds, token_count: tokenCount },
      { onSuccess: reportSuccess },
    );
  }

  function closeUnlessPending(): void {
    setIsOpen(recycle.isPending);
  }

  return (
    <ConfirmationDialog
      isVisible={isOpen && !recycle.isSuccess}
      icon={Recycle}
      title={t('shop.recycle.confirmTitle', { count: itemIds.length })}
      message={t('shop.recycle.confirmMessage', { tokens })}
      confirmLabel={t(isAmountOutdated ? 'common.ok' : 'shop.recycle.confirm')}
      isPending={recycle.isPending}
      error={recycle.error && translateError(recycle.error, 'shop')}
      onConfirm={isAmountOutdated ? closeUnlessPending : recycleItems}
      onCancel={closeUnlessPending}
      onHidden={onHidden}
    >
      {depletedEntries.length > 0 && (
        <Notice
          message={t('shop.recycle.lastCopies', {
            count: depletedEntries.length,
          })}
        />
      )}
      {outfitItemNames.length > 0 && (
        <Notice
          tone="warning"
          icon={TriangleAlert}
          message={t('shop.recycle.savedOutfit', {
            names: outfitItemNames.join(' / '),
          })}
        />
      )}
    </ConfirmationDialog>
  );
}
