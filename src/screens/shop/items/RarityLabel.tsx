import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Rarity } from '../../../../avatar/catalog';
import AppText from '../../../components/AppText';
import RarityStars from '../../../components/avatar/RarityStars';
import { useRarityColor } from '../../../components/avatar/useRarityColor';
import { spacing } from '../../../theme';

type Props = { rarity: Rarity; size?: 'small' | 'large' };

export default function RarityLabel({
  rarity,
  size = 'small',
}: Props): ReactElement {
  const { t } = useTranslation();
  const color = useRarityColor(rarity);
  return (
    <View style={styles.row}>
      <View aria-hidden>
        <RarityStars rarity={rarity} size={size === 'small' ? 11 : 13} />
      </View>
      <AppText
        variant={size === 'small' ? 'tab' : 'chip'}
        font="semibold"
        style={{ color }}
      >
        {t(`avatar.rarities.${rarity}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
  },
});
