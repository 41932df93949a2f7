import { useQueries } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import type { Appearance } from '../../../avatar/appearance';
import type { AvatarCatalog } from '../../../avatar/catalog';
import {
  createFigure,
  type Figure,
  listPartKeys,
} from '../../../avatar/figure';
import { listAppearanceErrors } from '../../../avatar/validation';
import { createPartQuery } from '../../api/avatarParts';
import { useAvatarCatalog } from '../../api/avatars';
import { useAccountStorage } from '../../context/AccountScope';
import { useApiClient } from '../../context/ServicesContext';

export type LoadedFigure = {
  figure: Figure;
  appearance: Appearance;
  catalog: AvatarCatalog;
};

type FigureState = {
  /** The latest complete figure. It stays while the parts of a new appearance load. */
  loaded: LoadedFigure | undefined;
  hasFailed: boolean;
  retryLoading: () => void;
};

export function useFigure(appearance: Appearance): FigureState {
  const api = useApiClient();
  const storage = useAccountStorage();
  const catalogQuery = useAvatarCatalog();
  const catalog = catalogQuery.data;

  // A cached catalog can be older than an item that another member wears.
  const partKeys = useMemo(
    () =>
      catalog && listAppearanceErrors(catalog, appearance).length === 0
        ? listPartKeys(catalog, appearance)
        : [],
    [catalog, appearance],
  );
  const partQueries = useQueries({
    queries: catalog
      ? partKeys.map(partKey =>
          createPartQuery(api, storage, {
            version: catalog.version,
            frame: appearance.body.frame,
            partKey,
          }),
        )
      : [],
  });
  const isComplete =
    partKeys.length > 0 && partQueries.every(query => query.data);
  const failedQueries = partQueries.filter(
    query => query.isError && !query.isFetching,
  );

  const [loaded, setLoaded] = useState<LoadedFigure>();
  if (
    catalog &&
    isComplete &&
    (loaded?.appearance !== appearance || loaded.catalog !== catalog)
  ) {
    const parts = Object.fromEntries(
      partKeys.map((partKey, index) => [partKey, partQueries[index]?.data]),
    );
    setLoaded({
      figure: createFigure(catalog, parts, appearance),
      appearance,
      catalog,
    });
  }

  const isCatalogUnusable =
    partKeys.length === 0 &&
    !catalogQuery.isPending &&
    !catalogQuery.isFetching;
  return {
    loaded,
    hasFailed: isCatalogUnusable || failedQueries.length > 0,
    retryLoading() {
      catalogQuery.refetch();
      failedQueries.forEach(query => query.refetch());
    },
  };
}
