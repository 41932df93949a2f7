import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { radii, spacing, type Tone, useToneColors } from '../theme';
import AppText from './AppText';

type Props = {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  style?: StyleProp<ViewStyle>;
};

export default function StatusBadge({
  label,
  tone = 'neutral',
  icon: Icon,
  style,
}: Props): ReactElement {
  const { foreground, background } = useToneColors(tone);
  return (
    <View style={[styles.pill, { backgroundColor: background }, style]}>
      {Icon && <Icon size={13} color={foreground} />}
      <AppText
        variant="caption"
        font="semibold"
        style={[styles.label, { color: foreground }]}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    minHeight: 24,
    paddingHorizontal: 9,
    borderRadius: radii.card,
  },
  label: { flexShrink: 1 },
});
