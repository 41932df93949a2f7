import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import ErrorState from '../../components/ErrorState';
import Screen from '../../components/Screen';
import { useSession } from '../../context/ServicesContext';
import { useTheme } from '../../theme';

type Props = { error: Error | null; onRetry: () => void };

/** Shown while the signed-in account is neither cached nor loaded. */
export default function StartupScreen({ error, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { signOut } = useSession();

  if (!error) {
    return (
      <Screen hasOfflineBanner={false}>
        <View style={styles.center}>
          <ActivityIndicator
            aria-label={t('common.loading')}
            color={colors.primaryText}
          />
        </View>
      </Screen>
    );
  }
  return (
    <Screen
      isScrollable
      hasOfflineBanner={false}
      footer={
        <Button variant="text" label={t('common.signOut')} onPress={signOut} />
      }
    >
      <ErrorState error={error} onRetry={onRetry} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  center: { flex: 1, justifyContent: 'center' },
});
