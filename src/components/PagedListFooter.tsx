import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { translateError } from '../i18n/translateError';
import { spacing, useTheme } from '../theme';
import AppText from './AppText';
import Button from './Button';

type Props = {
  /** The result of `usePagedQuery`. */
  query: {
    error: unknown;
    isFetchingNextPage: boolean;
    isFetchNextPageError: boolean;
    fetchNextPage: () => unknown;
  };
};

export default function PagedListFooter({ query }: Props): ReactElement | null {
  const { colors } = useTheme();
  const { t } = useTranslation();
  if (query.isFetchingNextPage) {
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colors.primaryText}
        style={styles.footer}
      />
    );
  }
  if (!query.isFetchNextPageError) {
    return null;
  }
  return (
    <View style={styles.footer}>
      <AppText variant="secondary" color="textSecondary" align="center">
        {translateError(query.error)}
      </AppText>
      <Button
        label={t('common.retry')}
        variant="tinted"
        size="small"
        isPill
        onPress={query.fetchNextPage}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', gap: spacing.sm, padding: spacing.lg },
});
