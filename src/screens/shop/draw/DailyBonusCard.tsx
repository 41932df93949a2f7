import Check from 'lucide-react-native/icons/check';
import Gift from 'lucide-react-native/icons/gift';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useClaimDailyBonus, type Wallet } from '../../../api/wallet';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import IconTile from '../../../components/IconTile';
import ListRow from '../../../components/ListRow';
import { useToast } from '../../../components/ToastProvider';
import { useAdapters } from '../../../context/AdaptersContext';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { spacing } from '../../../theme';

export default function DailyBonusCard({
  bonus,
}: {
  bonus: Wallet['daily_bonus'];
}): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const { showToast, showErrorToast } = useToast();
  const isLargeText = useIsLargeText();
  const isOnline = useIsOnline();
  const claim = useClaimDailyBonus();
  const { points, is_available: isAvailable } = bonus;

  function claimBonus(): void {
    claim.mutate(undefined, {
      onSuccess() {
        haptics.triggerHaptic('notificationSuccess');
        showToast(t('shop.bonus.granted', { points }));
      },
      onError: error => showErrorToast(error, 'shop'),
    });
  }

  const claimButton = isAvailable && (
    <Button
      label={t('shop.bonus.claim')}
      variant="tinted"
      size="small"
      isPill
      isDisabled={!isOnline}
      isPending={claim.isPending}
      onPress={claimBonus}
    />
  );
  return (
    <Card hasPadding={false}>
      <ListRow
        leading={
          isAvailable ? (
            <IconTile icon={Gift} tone="warning" />
          ) : (
            <IconTile icon={Check} tone="success" />
          )
        }
        label={t('shop.bonus.title')}
        description={
          isAvailable
            ? t('shop.bonus.available', { points })
            : t('shop.bonus.claimed')
        }
        trailing={!isLargeText && claimButton}
      />
      {isLargeText && claimButton && (
        <View style={styles.footer}>{claimButton}</View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
