import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import type { Rarity } from '../../../../avatar/catalog';
import AppText from '../../../components/AppText';
import ItemImage from '../../../components/avatar/ItemImage';
import NewBadge from '../../../components/avatar/NewBadge';
import GradientBackground from '../../../components/GradientBackground';
import { useHeadlineFont } from '../../../hooks/useHeadlineFont';
import { useLanguage } from '../../../i18n';
import { createThemedStyles } from '../../../theme';
import TwinklingSparkle from '../draw/TwinklingSparkle';
import RarityLabel from '../items/RarityLabel';
import TryOnAvatar from '../items/TryOnAvatar';
import { MACHINE_COLORS, RARITY_PALETTES } from '../palette';
import type { ShopData } from '../useShopData';
import Rays from './Rays';
import type { DrawnItem } from './revealSteps';

const MOTIONS: Record<Rarity, string> = {
  normal: 'smile',
  rare: 'peace',
  super_rare: 'cheer',
};
const COMPACT_AVATAR_HEIGHT = 204;
// The safe areas, header, item details and actions around the large avatar.
const RESERVED_HEIGHT = 380;

type Props = {
  drawnItem: DrawnItem;
  data: ShopData;
  /** Puts the texts below a taller avatar, for a single draw. */
  isLarge: boolean;
};

export default function FeaturedResult({
  drawnItem: { item, isNew },
  data,
  isLarge,
}: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const headlineFont = useHeadlineFont();
  const language = useLanguage();
  const windowHeight = useWindowDimensions().height;
  const largeHeight = Math.round(
    Math.min(Math.max(windowHeight - RESERVED_HEIGHT, 180), 420),
  );
  const { gradient, border } = RARITY_PALETTES[item.rarity];
  const slotName = t(`avatar.tabs.${item.slot}`);
  return (
    <View
      testID="drawn-item"
      style={[
        styles.card,
        !isLarge && styles.compactCard,
        { borderColor: border },
      ]}
    >
      <GradientBackground colors={gradient} direction="diagonal" />
      <View style={[styles.figure, !isLarge && styles.compactFigure]}>
        <Rays size={isLarge ? 620 : 520} color={MACHINE_COLORS.highlight} />
        <TryOnAvatar
          item={item}
          data={data}
          upperCrop={isLarge ? 'knee_up' : 'waist_up'}
          height={isLarge ? largeHeight : COMPACT_AVATAR_HEIGHT}
          motion={MOTIONS[item.rarity]}
        />
        <TwinklingSparkle size={18} style={styles.leftSparkle} />
        <TwinklingSparkle size={13} delayMs={450} style={styles.rightSparkle} />
      </View>
      <View style={isLarge ? styles.largeDetails : styles.compactDetails}>
        {isLarge && (
          <ItemImage
            itemId={item.id}
            frame={data.avatar.body.frame}
            size={72}
          />
        )}
        <View style={styles.texts}>
          <View style={styles.badges}>
            <View style={styles.rarity}>
              <RarityLabel rarity={item.rarity} />
            </View>
            {isNew && <NewBadge />}
          </View>
          <AppText
            role="heading"
            variant="headline"
            font={headlineFont}
            maxFontSizeMultiplier={1.3}
            style={styles.name}
          >
            {item.name[language]}
          </AppText>
          <AppText variant="secondary" color="textSecondary">
            {isNew ? slotName : `${slotName} · ${t('shop.reveal.duplicate')}`}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  card: { overflow: 'hidden', borderWidth: 2, borderRadius: radii.card },
  compactCard: { flexDirection: 'row-reverse' },
  figure: { alignItems: 'center', justifyContent: 'center' },
  compactFigure: { alignSelf: 'flex-end', width: '50%' },
  leftSparkle: { top: '14%', left: '8%' },
  rightSparkle: { top: '28%', right: '8%' },
  compactDetails: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingVertical: spacing.md,
  },
  largeDetails: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    backgroundColor: colors.surface,
  },
  texts: { flex: 1, gap: 6 },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
  },
  rarity: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  name: { fontSize: 22, lineHeight: 27 },
}));
