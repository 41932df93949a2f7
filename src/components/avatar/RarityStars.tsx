import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RARITIES, type Rarity } from '../../../avatar/catalog';
import { useTheme } from '../../theme';

type Props = { rarity: Rarity; size?: number };

export default function RarityStars({
  rarity,
  size = 12,
}: Props): ReactElement {
  const { t } = useTranslation();
  const color =
    useTheme().rarity[rarity === 'super_rare' ? 'superRare' : rarity];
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
