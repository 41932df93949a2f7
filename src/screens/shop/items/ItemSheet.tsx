import { useNavigation } from '@react-navigation/native';
import Recycle from 'lucide-react-native/icons/recycle';
import Shirt from 'lucide-react-native/icons/shirt';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import type { Item } from '../../../../avatar/catalog';
import { useExchangeTokens } from '../../../api/shop';
import AppText from '../../../components/AppText';
import ItemThumbnail from '../../../components/avatar/ItemThumbnail';
import BottomSheet from '../../../components/BottomSheet';
import Button from '../../../components/Button';
import FieldError from '../../../components/FieldError';
import { useAdapters } from '../../../context/AdaptersContext';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useLanguage } from '../../../i18n';
import { translateError } from '../../../i18n/translateError';
import { createThemedStyles, useMemberBackdrop } from '../../../theme';
import Amount from '../Amount';
import OfflineReason from '../OfflineReason';
import type { ShopData } from '../useShopData';
import RarityLabel from './RarityLabel';
import TryOnAvatar from './TryOnAvatar';

type Props = { item: Item; data: ShopData; onHidden: () => void };

/** Opens when mounted. It shows the item on the member's avatar and sells it for tokens. */
export default function ItemSheet({
  item,
  data,
  onHidden,
}: Props): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const language = useLanguage();
  const isOnline = useIsOnline();
  const backgroundColor = useMemberBackdrop(item.id);
  const avatarHeight = Math.round(
    Math.min(useWindowDimensions().height * 0.42, 360),
  );
  const exchange = useExchangeTokens();
  const [state, setState] = useState<'open' | 'closing' | 'opening_dress_up'>(
    'open',
  );

  const price = data.shop.token_prices[item.rarity];
  const missingTokenCount = price - data.wallet.recycle_tokens;
  const ownedCount =
    data.ownedItems.find(({ item_id }) => item_id === item.id)?.count ?? 0;
  const ownedText = exchange.isSuccess
    ? t('shop.item.exchanged')
    : t('shop.item.ownedCount', { count: ownedCount });
  const isOwned = exchange.isSuccess || ownedCount > 0;
  useAnnouncement(exchange.isSuccess ? ownedText : null);

  function exchangeTokens(): void {
    exchange.mutate(
      { item_id: item.id, token_count: price },
      { onSuccess: () => haptics.triggerHaptic('notificationSuccess') },
    );
  }

  function finishSheet(): void {
    onHidden();
    if (state === 'opening_dress_up') {
      navigation.navigate('DressUp', { tryOnItemId: item.id });
    }
  }

  const footer = isOwned ? (
    <Button
      label={t('shop.item.wear')}
      icon={Shirt}
      onPress={() => setState('opening_dress_up')}
    />
  ) : (
    <>
      <OfflineReason />
      <FieldError
        message={exchange.error && translateError(exchange.error, 'shop')}
      />
      {missingTokenCount > 0 && (
        <AppText variant="secondary" color="textSecondary" align="center">
          {t('shop.item.needTokens', { tokens: missingTokenCount })}
        </AppText>
      )}
      <Button
        label={t('shop.item.exchange', { tokens: price })}
        icon={Recycle}
        isDisabled={!isOnline || missingTokenCount > 0}
        isPending={exchange.isPending}
        onPress={exchangeTokens}
      />
    </>
  );

  return (
    <BottomSheet
      isVisible={state === 'open'}
      title={item.name[language]}
      footer={footer}
      onClose={() => setState('closing')}
      onHidden={finishSheet}
    >
      <View style={[styles.preview, { backgroundColor }]}>
        <TryOnAvatar
          item={item}
          data={data}
          upperCrop={item.slot === 'set' ? 'full' : 'knee_up'}
          height={avatarHeight}
          motion={exchange.isSuccess ? 'cheer' : 'relaxed'}
        />
        <ItemThumbnail
          itemId={item.id}
          frame={data.avatar.body.frame}
          size={56}
          style={styles.thumbnail}
        />
        <View style={styles.rarity}>
          <RarityLabel rarity={item.rarity} />
        </View>
      </View>
      <View style={styles.row}>
        <AppText
          variant={isOwned ? 'label' : 'chip'}
          color={isOwned ? 'success' : 'textSecondary'}
        >
          {isOwned ? ownedText : t('shop.balance')}
        </AppText>
        <Amount currency="tokens" value={data.wallet.recycle_tokens} />
      </View>
    </BottomSheet>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  preview: {
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: radii.card,
  },
  thumbnail: { position: 'absolute', right: 10, bottom: 10 },
  rarity: {
    position: 'absolute',
    top: 10,
    left: 10,
    paddingHorizontal: spacing.sm,
    paddingVertical: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
}));
