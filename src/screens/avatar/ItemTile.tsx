import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Frame } from '../../../avatar/appearance';
import AppText from '../../components/AppText';
import NewBadge from '../../components/avatar/NewBadge';
import RarityStars from '../../components/avatar/RarityStars';
import { useLanguage } from '../../i18n';
import { createThemedStyles } from '../../theme';
import OptionTile from './OptionTile';
import type { WardrobeItem } from './wardrobe';

type Props = {
  item: WardrobeItem;
  frame: Frame;
  isSelected: boolean;
  onPress: () => void;
};

export default function ItemTile({ item, ...tileProps }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const language = useLanguage();
  const labelParts = [
    item.name[language],
    item.rarity !== 'normal' && t(`avatar.rarities.${item.rarity}`),
    item.count > 1 && t('avatar.ownedCount', { copies: item.count }),
    item.isNew && t('avatar.new'),
  ];
  return (
    <OptionTile
      label={labelParts.filter(Boolean).join(', ')}
      imagePath={`items/${item.id}`}
      isInset={item.slot !== 'hair'}
      {...tileProps}
    >
      {item.isNew && <NewBadge style={styles.newBadge} />}
      {item.rarity !== 'normal' && (
        <View style={[styles.badge, styles.rarityBadge]}>
          <RarityStars rarity={item.rarity} size={9} />
        </View>
      )}
      {item.count > 1 && (
        <View style={[styles.badge, styles.countBadge]}>
          <AppText variant="tab" font="semibold" maxFontSizeMultiplier={1.2}>
            ×{item.count}
          </AppText>
        </View>
      )}
    </OptionTile>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  badge: {
    position: 'absolute',
    minHeight: 17,
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  newBadge: { position: 'absolute', top: 4, left: 4 },
  rarityBadge: { bottom: 4, left: 4 },
  countBadge: { right: 4, bottom: 4 },
}));
