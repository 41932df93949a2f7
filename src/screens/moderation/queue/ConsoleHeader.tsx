import { useIsFocused } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import UserSearch from 'lucide-react-native/icons/user-search';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../../../components/AppText';
import IconButton from '../../../components/IconButton';
import { createThemedStyles } from '../../../theme';
import { useConsoleNavigation } from '../consoleStack';

type Props = {
  onOpenMenu: () => void;
  /** The queue tabs. */
  children: ReactNode;
};

/** Render it in the dark theme, which marks the console as a staff tool. */
export default function ConsoleHeader({
  onOpenMenu,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useConsoleNavigation();
  const isFocused = useIsFocused();
  const { t } = useTranslation();
  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <View style={styles.titleRow}>
        <AppText
          role="heading"
          variant="title"
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          style={styles.title}
        >
          {t('moderation.title')}
        </AppText>
        <IconButton
          icon={UserSearch}
          accessibilityLabel={t('moderation.lookup.title')}
          onPress={() => navigation.navigate('MemberLookup')}
        />
        <IconButton
          icon={Ellipsis}
          accessibilityLabel={t('common.more')}
          onPress={onOpenMenu}
        />
      </View>
      <View role="tablist" style={styles.tabs}>
        {children}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  header: {
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
    backgroundColor: colors.surface,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 56,
  },
  title: { flex: 1 },
  tabs: { flexDirection: 'row', gap: 6 },
}));
