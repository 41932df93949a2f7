import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Tone, useToneColors } from '../theme';

type Props = {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
};

export default function IconTile({
  icon: Icon,
  tone = 'primary',
  size = 32,
  isRound = false,
}: Props): ReactElement {
  const { foreground, background } = useToneColors(tone);
  const borderRadius = size * (isRound ? 0.5 : 0.3);
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius,
          backgroundColor: background,
        },
      ]}
    >
      <Icon size={Math.min(size * 0.56, 30)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
