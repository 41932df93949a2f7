import Tags from 'lucide-react-native/icons/tags';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme';
import AppText from '../AppText';

type Props = { label: string; hasSharedTags: boolean };

export default function SharedTagCount({
  label,
  hasSharedTags,
}: Props): ReactElement {
  const color = hasSharedTags ? 'primaryText' : 'textSecondary';
  return (
    <View style={styles.row}>
      <Tags size={14} color={useTheme().colors[color]} />
      <AppText
        variant="secondary"
        font={hasSharedTags ? 'semibold' : 'regular'}
        color={color}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 4, marginTop: 2 },
  label: { flexShrink: 1 },
});
