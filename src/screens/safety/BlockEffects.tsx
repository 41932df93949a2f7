import BellOff from 'lucide-react-native/icons/bell-off';
import EyeOff from 'lucide-react-native/icons/eye-off';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import IconTile from '../../components/IconTile';
import { spacing } from '../../theme';

const EFFECTS = [
  { name: 'visibility', icon: EyeOff },
  { name: 'relationship', icon: MessageCircleOff },
  { name: 'notice', icon: BellOff },
] as const;

export default function BlockEffects(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.list}>
      {EFFECTS.map(({ name, icon }) => (
        <View key={name} style={styles.row}>
          <IconTile icon={icon} size={36} />
          <AppText style={styles.text}>
            {t(`safety.block.effects.${name}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
