import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { radii, spacing, type Tone, useToneColors } from '../theme';
import AppText from './AppText';

type Props = {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: LucideIcon;
  /** An action below the message, usually a `TextLink`. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

export default function Notice({
  message,
  title,
  tone = 'neutral',
  icon: Icon = Info,
  children,
  style,
}: Props): ReactElement {
  const { foreground, background } = useToneColors(tone);
  return (
    <View style={[styles.notice, { backgroundColor: background }, style]}>
      <Icon size={18} color={foreground} />
      <View style={styles.content}>
        {title !== undefined && (
          <AppText variant="chip" font="semibold" style={styles.text}>
            {title}
          </AppText>
        )}
        <AppText
          variant="secondary"
          style={[styles.text, { color: foreground }]}
        >
          {message}
        </AppText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: 10,
    padding: spacing.md,
    borderRadius: radii.input,
  },
  content: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
  text: { alignSelf: 'stretch' },
});
