import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApiClient } from '../context/ServicesContext';
import { CURRENT_USER_KEY } from './queryClient';
import type { Schemas } from './types';

export type OwnVerification = Schemas['OwnVerification'];

/** Coordinates are fractions of the image's width and height, from 0 to 1. */
export type MaskRectangle = {
  x: number;
  y: number;
  width: number;
  height: number;
};

type VerificationUpload = {
  fileUri: string;
  masks: MaskRectangle[];
  onProgress: (fraction: number) => void;
};

// Under the account's key, so that `account.updated` refetches it after a review.
const OWN_VERIFICATION_KEY = [...CURRENT_USER_KEY, 'verification'] as const;

export function useOwnVerification(): UseQueryResult<OwnVerification> {
  const api = useApiClient();
  return useQuery({
    queryKey: OWN_VERIFICATION_KEY,
    queryFn: () => api.get('/me/verification'),
    meta: { persist: true },
  });
}

export function useSubmitVerification(): UseMutationResult<
  OwnVerification,
  Error,
  VerificationUpload
> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ fileUri, masks, onProgress }) =>
      api.uploadImage('/me/verification', {
        fileUri,
        fields: { masks: JSON.stringify(masks) },
        onProgress,
      }),
    onSuccess(verification) {
      queryClient.setQueryData(OWN_VERIFICATION_KEY, verification);
      queryClient.invalidateQueries({
        queryKey: CURRENT_USER_KEY,
        exact: true,
      });
    },
  });
}
