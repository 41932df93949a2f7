import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Frame } from '../../../../avatar/appearance';
import AppText from '../../../components/AppText';
import ItemImage from '../../../components/avatar/ItemImage';
import NewBadge from '../../../components/avatar/NewBadge';
import GradientBackground from '../../../components/GradientBackground';
import Touchable from '../../../components/Touchable';
import { useLanguage } from '../../../i18n';
import { radii, spacing } from '../../../theme';
import { formatTileName } from '../items/formatTileName';
import RarityLabel from '../items/RarityLabel';
import { useItemGrid } from '../items/useItemGrid';
import { RARITY_PALETTES } from '../palette';
import type { DrawnItem } from './revealSteps';

type Props = { drawnItem: DrawnItem; frame: Frame; onPress: () => void };

export default function ResultTile({
  drawnItem: { item, isNew },
  frame,
  onPress,
}: Props): ReactElement {
  const { t } = useTranslation();
  const name = item.name[useLanguage()];
  const width = useItemGrid().tileWidth;
  const { gradient, border } = RARITY_PALETTES[item.rarity];
  return (
    <Touchable
      aria-label={`${name}, ${t(`avatar.rarities.${item.rarity}`)}, ${t(
        isNew ? 'avatar.new' : 'shop.reveal.duplicate',
      )}`}
      onPress={() => onPress()}
      testID="drawn-item"
      style={[styles.tile, { width, borderColor: border }]}
    >
      <GradientBackground colors={gradient} />
      <ItemImage
        itemId={item.id}
        frame={frame}
        size={Math.round(width * 0.55)}
      />
      <AppText
        variant="caption"
        font="semibold"
        align="center"
        style={styles.name}
      >
        {formatTileName(name)}
      </AppText>
      <RarityLabel rarity={item.rarity} />
      {isNew && <NewBadge style={styles.badge} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'space-between',
    overflow: 'hidden',
    padding: spacing.xs,
    borderWidth: 2,
    borderRadius: radii.card,
  },
  name: { lineHeight: 14 },
  badge: { position: 'absolute', top: spacing.xs, left: spacing.xs },
});
