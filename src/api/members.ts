import {
  type QueryClient,
  skipToken,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApiClient } from '../context/ServicesContext';
import { hasErrorCode } from './ApiError';
import { useRemoveUnavailableMember } from './memberRemoval';
import type { Schemas } from './types';

export type MemberProfile = Schemas['MemberProfile'];
type PrivateProfile = Pick<MemberProfile, 'detail' | 'photos'>;

export const MEMBERS_KEY = ['members'] as const;
const PRIVATE_PROFILES_KEY = ['privateProfiles'] as const;

export function getMemberKey(memberId: string): string[] {
  return [...MEMBERS_KEY, memberId];
}

export function getMemberProfileKey(memberId: string): string[] {
  return [...getMemberKey(memberId), 'profile'];
}

/**
 * Returns the part of a profile that any member may see. Details and face photos go to
 * `usePrivateProfile`, which is never persisted: access can end while the phone is offline.
 */
export function useMemberProfile(
  memberId: string,
): UseQueryResult<MemberProfile> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  const removeUnavailableMember = useRemoveUnavailableMember();
  return useQuery({
    queryKey: getMemberProfileKey(memberId),
    async queryFn({ signal }): Promise<MemberProfile> {
      const { detail, photos, ...profile } = await api
        .get('/members/{id}', {
          path: { id: memberId },
          signal,
        })
        .catch((error: unknown) => {
          if (hasErrorCode(error, 'not_found')) {
            removeUnavailableMember(memberId);
          }
          throw error;
        });
      queryClient.setQueryData<PrivateProfile | null>(
        [...PRIVATE_PROFILES_KEY, memberId],
        detail && { detail, photos },
      );
      return {
        ...profile,
        detail: null,
        photos: photos.filter(photo => photo.kind === 'sub'),
      };
    },
    staleTime: 0,
    meta: { persist: true },
  });
}

export function usePrivateProfile(memberId: string): PrivateProfile | null {
  const { data } = useQuery<PrivateProfile | null>({
    queryKey: [...PRIVATE_PROFILES_KEY, memberId],
    queryFn: skipToken,
    gcTime: 0,
  });
  return data ?? null;
}

export function dropPrivateProfile(
  queryClient: QueryClient,
  memberId: string,
): void {
  queryClient.setQueryData([...PRIVATE_PROFILES_KEY, memberId], null);
}
