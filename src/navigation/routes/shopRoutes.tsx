export type ShopRouteParams = {
  Shop: { tab?: 'draw' | 'recycle' } | undefined;
};

export const shopRoutes = <></>;
