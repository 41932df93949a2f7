import type { LucideIcon } from 'lucide-react-native';
import Coins from 'lucide-react-native/icons/coins';
import Gift from 'lucide-react-native/icons/gift';
import Recycle from 'lucide-react-native/icons/recycle';
import Scale from 'lucide-react-native/icons/scale';
import Shirt from 'lucide-react-native/icons/shirt';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Frame } from '../../../../avatar/appearance';
import { useAvatarCatalog } from '../../../api/avatars';
import type { HistoryEntry } from '../../../api/shop';
import AppText from '../../../components/AppText';
import ItemThumbnail from '../../../components/avatar/ItemThumbnail';
import Card from '../../../components/Card';
import IconTile from '../../../components/IconTile';
import ListRow from '../../../components/ListRow';
import { useLanguage } from '../../../i18n';
import { createThemedStyles, type Tone } from '../../../theme';
import { formatDateTime } from '../../../utils/format';
import Amount from '../Amount';
import { formatYen } from '../formatYen';

const MAX_THUMBNAIL_COUNT = 10;

const KIND_TILES: Record<
  HistoryEntry['kind'],
  { icon: LucideIcon; tone: Tone }
> = {
  welcome_bonus: { icon: Gift, tone: 'warning' },
  daily_bonus: { icon: Gift, tone: 'warning' },
  purchase: { icon: Coins, tone: 'warning' },
  draw: { icon: Sparkles, tone: 'primary' },
  recycle: { icon: Recycle, tone: 'success' },
  exchange: { icon: Shirt, tone: 'success' },
  adjustment: { icon: Scale, tone: 'neutral' },
};

type Props = { entry: HistoryEntry; frame: Frame | undefined };

export default function HistoryCard({ entry, frame }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const language = useLanguage();
  const catalogItems = useAvatarCatalog().data?.items;
  const points = entry.paid_points + entry.free_points;
  const label = t(`shop.history.kinds.${entry.kind}`);
  const hiddenItemCount = entry.item_ids.length - MAX_THUMBNAIL_COUNT;
  const itemNames = entry.item_ids
    .slice(0, MAX_THUMBNAIL_COUNT)
    .map(
      itemId => catalogItems?.find(({ id }) => id === itemId)?.name[language],
    );
  return (
    <Card hasPadding={false}>
      <ListRow
        leading={<IconTile {...KIND_TILES[entry.kind]} />}
        label={
          entry.price_yen === null
            ? label
            : `${label} · ${formatYen(entry.price_yen)}`
        }
        description={formatDateTime(entry.created_at)}
        trailing={
          <View style={styles.amounts}>
            {points !== 0 && (
              <Amount currency="points" value={points} hasSign />
            )}
            {entry.recycle_tokens !== 0 && (
              <Amount currency="tokens" value={entry.recycle_tokens} hasSign />
            )}
          </View>
        }
      />
      {frame && entry.item_ids.length > 0 && (
        <View style={styles.items}>
          {entry.item_ids.slice(0, MAX_THUMBNAIL_COUNT).map((itemId, index) => (
            <View
              key={index}
              accessible
              role="img"
              aria-label={itemNames[index]}
            >
              <ItemThumbnail itemId={itemId} frame={frame} size={44} />
            </View>
          ))}
          {itemNames.length === 1 && (
            <AppText aria-hidden variant="chip" style={styles.caption}>
              {itemNames[0]}
            </AppText>
          )}
          {hiddenItemCount > 0 && (
            <AppText variant="chip" color="textSecondary">
              {t('shop.history.moreItems', { count: hiddenItemCount })}
            </AppText>
          )}
        </View>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  amounts: { alignItems: 'flex-end', gap: 2 },
  items: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingBottom: spacing.md,
  },
  caption: { flex: 1, marginLeft: spacing.xs },
}));
