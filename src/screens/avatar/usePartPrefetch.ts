import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { Frame } from '../../../avatar/appearance';
import { createPartQuery } from '../../api/avatarParts';
import { useAccountStorage } from '../../context/AccountScope';
import { useApiClient } from '../../context/ServicesContext';

/** Loads the parts on offer, so that trying one on does not wait for the network. */
export function usePartPrefetch(
  version: string,
  frame: Frame,
  partKeys: string[],
): void {
  const api = useApiClient();
  const storage = useAccountStorage();
  const queryClient = useQueryClient();
  // A string compares by value in the effect's dependencies.
  const joinedKeys = partKeys.join();
  useEffect(() => {
    for (const partKey of joinedKeys.split(',').filter(Boolean)) {
      queryClient.prefetchQuery(
        createPartQuery(api, storage, { version, frame, partKey }),
      );
    }
  }, [api, frame, joinedKeys, queryClient, storage, version]);
}
