import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { translateError } from '../i18n/translateError';
import { spacing } from '../theme';
import AppText from './AppText';
import Button from './Button';
import IconTile from './IconTile';

type Props = {
  /** An API error or an error code. */
  error: unknown;
  onRetry: () => void;
  title?: string;
};

export default function ErrorState({
  error,
  onRetry,
  title,
}: Props): ReactElement {
  const { t } = useTranslation();
  const message = translateError(error);
  useAnnouncement(message);
  return (
    <View style={styles.container}>
      <IconTile icon={CloudAlert} size={72} isRound />
      <AppText
        role="heading"
        variant="header"
        align="center"
        style={styles.spaced}
      >
        {title ?? t('common.loadFailed')}
      </AppText>
      <AppText color="textSecondary" align="center">
        {message}
      </AppText>
      <Button
        label={t('common.retry')}
        icon={RotateCw}
        size="small"
        isPill
        onPress={onRetry}
        style={styles.spaced}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  spaced: { marginTop: spacing.sm },
});
