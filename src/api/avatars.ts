import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Appearance, Frame, Outfit } from '../../avatar/appearance';
import type { AvatarCatalog } from '../../avatar/catalog';
import { findPoseDefinition } from '../../avatar/pose';
import {
  useApiClient,
  useServerUrl,
  useSession,
} from '../context/ServicesContext';
import { useLanguage } from '../i18n';
import type { CurrentUser } from './account';
import { AVATAR_PART_KEY } from './avatarParts';
import { API_PREFIX } from './httpClient';
import { CURRENT_USER_KEY } from './queryClient';
import type { Schemas } from './types';

export type Avatar = Schemas['Avatar'];
// The generated types widen tuples to arrays, so art uses the composer's types.
export type VersionedCatalog = AvatarCatalog & { version: string };
export type OwnedItem = Schemas['OwnedItem'];
export type SavedOutfit = Schemas['SavedOutfit'];

export const INVENTORY_KEY = ['inventory'] as const;
export const AVATAR_CATALOG_KEY = ['avatarCatalog'] as const;
const SAVED_OUTFITS_KEY = ['savedOutfits'] as const;

const CATALOG_STALE_TIME_MS = 10 * 60 * 1000;

function getAvatarKey(memberId: string): string[] {
  return ['avatar', memberId];
}

export function useAvatarCatalog(): UseQueryResult<VersionedCatalog> {
  const api = useApiClient();
  return useQuery({
    queryKey: AVATAR_CATALOG_KEY,
    queryFn: () => api.get('/avatar-catalog') as Promise<VersionedCatalog>,
    staleTime: CATALOG_STALE_TIME_MS,
    meta: { persist: true },
  });
}

/** Returns a function that gives a motion's name in the current language. */
export function useMotionName(): (code: string) => string {
  const catalog = useAvatarCatalog().data;
  const language = useLanguage();
  return code =>
    (catalog && findPoseDefinition(catalog, code)?.name[language]) ?? '';
}

/** `path` is `items/<id>` or `options/<kind>/<slug>`. */
export function useArtImageUri(frame: Frame, path: string): string | undefined {
  const serverUrl = useServerUrl();
  const version = useAvatarCatalog().data?.version;
  return (
    version &&
    `${serverUrl}${API_PREFIX}/avatar-art/${version}/${frame}/${path}`
  );
}

export function useMemberAvatar(
  memberId: string,
  isEnabled = true,
): UseQueryResult<Avatar> {
  const api = useApiClient();
  return useQuery({
    queryKey: getAvatarKey(memberId),
    queryFn: () => api.get('/members/{id}/avatar', { path: { id: memberId } }),
    enabled: isEnabled,
    meta: { persist: true },
  });
}

export function useSaveAvatar(): UseMutationResult<Avatar, Error, Appearance> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  const userId = useSession().getUserId() ?? '';
  return useMutation({
    mutationFn: ({ body, equipped, card_pose }) =>
      api.put('/me/avatar', { body: { body, equipped, card_pose } }),
    onSuccess(avatar) {
      queryClient.setQueryData(getAvatarKey(userId), avatar);
      queryClient.setQueryData<CurrentUser>(
        CURRENT_USER_KEY,
        user => user && { ...user, avatar_hash: avatar.avatar_hash },
      );
      // The member's own avatar_hash is embedded in profiles, posts and replies.
      queryClient.invalidateQueries({
        predicate: ({ queryKey }) =>
          queryKey[0] !== AVATAR_PART_KEY[0] &&
          queryKey[0] !== AVATAR_CATALOG_KEY[0],
      });
    },
    onError: () => queryClient.invalidateQueries({ queryKey: INVENTORY_KEY }),
  });
}

/** The items that the member owns besides the starter items. */
export function useInventory(): UseQueryResult<OwnedItem[]> {
  const api = useApiClient();
  return useQuery({
    queryKey: INVENTORY_KEY,
    queryFn: async () => (await api.get('/me/inventory')).items,
    meta: { persist: true },
  });
}

export function useSavedOutfits(): UseQueryResult<SavedOutfit[]> {
  const api = useApiClient();
  return useQuery({
    queryKey: SAVED_OUTFITS_KEY,
    queryFn: async () => (await api.get('/me/outfits')).items,
    meta: { persist: true },
  });
}

type OutfitChange = {
  index: number;
  /** `null` deletes the saved outfit. */
  equipped: Outfit | null;
};

export function useUpdateSavedOutfit(): UseMutationResult<
  Schemas['SavedOutfits'],
  Error,
  OutfitChange
> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ index, equipped }) => {
      const path = { index: String(index) };
      return equipped
        ? api.put('/me/outfits/{index}', { path, body: { equipped } })
        : api.delete('/me/outfits/{index}', { path });
    },
    onSuccess({ items }) {
      queryClient.setQueryData(SAVED_OUTFITS_KEY, items);
      queryClient.invalidateQueries({ queryKey: INVENTORY_KEY });
    },
  });
}
