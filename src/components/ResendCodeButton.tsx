import { useMutation } from '@tanstack/react-query';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCountdown } from '../hooks/useCountdown';
import { MIN_TOUCH_TARGET, useTheme } from '../theme';
import AppText from './AppText';
import Button from './Button';
import { useToast } from './ToastProvider';

const RESEND_INTERVAL_SECONDS = 30;

type Props = { onResend: () => Promise<unknown> };

/** Counts down the server's resend interval from its mount and after each successful resend. */
export default function ResendCodeButton({ onResend }: Props): ReactElement {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const { showToast, showErrorToast } = useToast();
  const { remainingSeconds, restartCountdown } = useCountdown(
    RESEND_INTERVAL_SECONDS,
  );
  const resend = useMutation({
    mutationFn: onResend,
    onSuccess() {
      restartCountdown();
      showToast(t('onboarding.code.resent'));
    },
    onError: error => showErrorToast(error, 'onboarding'),
  });

  if (remainingSeconds === 0) {
    return (
      <Button
        label={t('onboarding.code.resend')}
        icon={RotateCw}
        variant="text"
        size="small"
        isPending={resend.isPending}
        onPress={resend.mutate}
      />
    );
  }
  return (
    <View style={styles.countdown}>
      <Timer size={16} color={colors.textSecondary} />
      <AppText
        variant="chip"
        font="regular"
        color="textSecondary"
        style={styles.label}
      >
        {t('onboarding.code.resendCountdown', { seconds: remainingSeconds })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: MIN_TOUCH_TARGET,
  },
  label: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
