import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import AppText from '../components/AppText';
import CounterBadge from '../components/CounterBadge';
import Touchable from '../components/Touchable';
import { createThemedStyles, useTheme } from '../theme';

type Props = {
  icon: LucideIcon;
  label: string;
  badgeCount: number;
  isSelected: boolean;
  onPress: () => void;
};

export default function TabBarItem({
  icon: Icon,
  label,
  badgeCount,
  isSelected,
  onPress,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const color = isSelected ? 'primaryText' : 'textSecondary';
  return (
    <Touchable
      // iOS has no accessibility trait for the `tab` role.
      role={Platform.OS === 'ios' ? 'button' : 'tab'}
      aria-label={
        badgeCount > 0 ? t('app.tabWithBadge', { label, badgeCount }) : label
      }
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.item}
    >
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        <Icon
          size={22}
          color={colors[color]}
          strokeWidth={isSelected ? 2.2 : 1.8}
        />
        <CounterBadge count={badgeCount} style={styles.badge} />
      </View>
      <AppText
        variant="tab"
        color={color}
        font={isSelected ? 'semibold' : 'medium'}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  item: {
    flexGrow: 1,
    flexBasis: 0,
    minWidth: 44,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    paddingTop: 6,
  },
  pill: {
    width: 52,
    height: 28,
    borderRadius: 14,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selectedPill: { backgroundColor: colors.tint },
  badge: { position: 'absolute', top: -5, left: 34 },
}));
