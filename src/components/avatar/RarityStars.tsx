import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RARITIES, type Rarity } from '../../../avatar/catalog';
import { useRarityColor } from './useRarityColor';

type Props = { rarity: Rarity; size: number };

export default function RarityStars({ rarity, size }: Props): ReactElement {
  const { t } = useTranslation();
  const color = useRarityColor(rarity);
  return (
    <View
      accessible
      role="img"
      aria-label={t(`avatar.rarities.${rarity}`)}
      style={styles.row}
    >
      {RARITIES.slice(0, RARITIES.indexOf(rarity) + 1).map(level => (
        <Star key={level} size={size} color={color} fill={color} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
