import { useEffect } from 'react';
import {
  type Avatar,
  type OwnedItem,
  useAvatarCatalog,
  useInventory,
  useMemberAvatar,
  type VersionedCatalog,
} from '../../api/avatars';
import { useCurrentUser } from '../../api/account';
import { type Shop, useShop } from '../../api/shop';
import { useWallet, type Wallet } from '../../api/wallet';

export type ShopData = {
  shop: Shop;
  wallet: Wallet;
  catalog: VersionedCatalog;
  ownedItems: OwnedItem[];
  avatar: Avatar;
};

type ShopQuery = {
  data: ShopData | undefined;
  error: unknown;
  isFetching: boolean;
  refetch: () => void;
};

function hasPoolItems(catalog: VersionedCatalog, shop: Shop): boolean {
  const catalogIds = new Set(catalog.items.map(({ id }) => id));
  return shop.odds.every(({ items }) =>
    items.every(({ item_id }) => catalogIds.has(item_id)),
  );
}

/** The queries that the shop's screens share, combined for `QueryContent`. */
export function useShopData(): ShopQuery {
  const queries = [
    useShop(),
    useWallet(),
    useAvatarCatalog(),
    useInventory(),
    useMemberAvatar(useCurrentUser().id),
  ] as const;
  const [
    { data: shop },
    { data: wallet },
    { data: catalog },
    { data: ownedItems },
    { data: avatar },
  ] = queries;
  const { refetch: refetchCatalog } = queries[2];

  // A cached catalog can lack the items of a newer pool.
  const isCatalogOutdated =
    shop !== undefined && catalog !== undefined && !hasPoolItems(catalog, shop);
  useEffect(() => {
    if (isCatalogOutdated) {
      refetchCatalog();
    }
  }, [isCatalogOutdated, refetchCatalog]);

  return {
    data:
      shop && wallet && catalog && ownedItems && avatar && !isCatalogOutdated
        ? { shop, wallet, catalog, ownedItems, avatar }
        : undefined,
    error: queries.find(query => query.error)?.error,
    isFetching: queries.some(query => query.isFetching),
    refetch: () => queries.forEach(query => query.refetch()),
  };
}
