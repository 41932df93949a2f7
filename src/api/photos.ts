import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApiClient } from '../context/ServicesContext';
import { hasErrorCode } from './ApiError';
import { CURRENT_USER_KEY } from './queryClient';
import type { Schemas } from './types';

export type OwnPhoto = Schemas['OwnPhoto'];
export type PhotoKind = Schemas['PhotoKind'];
export type PhotoSize = 'full' | 'thumbnail';
export type VisiblePhoto = Pick<OwnPhoto, 'id' | 'kind'>;

export type PhotoUpload = {
  kind: PhotoKind;
  fileUri: string;
  /** Constant across retries, so that the server stores one photo. */
  clientId: string;
  onProgress: (fraction: number) => void;
};

export const MAX_PHOTO_COUNTS: Record<PhotoKind, number> = { sub: 4, face: 3 };

export const PHOTO_IMAGES_KEY = ['photoImages'] as const;
export const FACE_IMAGES_KEY = [...PHOTO_IMAGES_KEY, 'face'] as const;
// Under the account's key, so that `account.updated` refetches it after a review.
const OWN_PHOTOS_KEY = [...CURRENT_USER_KEY, 'photos'] as const;

/** How long an image stays in memory after it leaves the screen. */
const IMAGE_RETENTION_MS: Record<PhotoKind, number> = { sub: 60_000, face: 0 };

function convertNotFoundToNull(error: unknown): null {
  if (hasErrorCode(error, 'not_found')) {
    return null;
  }
  throw error;
}

/**
 * The data is a data URI, which is never persisted. A refusal resolves to
 * `null`, because a failed refetch would leave the previous image on screen.
 */
export function usePhotoImage(
  { id, kind }: VisiblePhoto,
  size: PhotoSize,
): UseQueryResult<string | null> {
  const api = useApiClient();
  return useQuery({
    queryKey: [...PHOTO_IMAGES_KEY, kind, id, size],
    queryFn: ({ signal }) =>
      api
        .getDataUri('/photos/{id}', { path: { id }, query: { size }, signal })
        .catch(convertNotFoundToNull),
    gcTime: IMAGE_RETENTION_MS[kind],
  });
}

export function useOwnPhotos({ isEnabled = true } = {}): UseQueryResult<
  OwnPhoto[]
> {
  const api = useApiClient();
  return useQuery({
    queryKey: OWN_PHOTOS_KEY,
    queryFn: async () => (await api.get('/me/photos')).items,
    enabled: isEnabled,
    meta: { persist: true },
  });
}

export function useUploadPhoto(): UseMutationResult<
  OwnPhoto,
  Error,
  PhotoUpload
> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ kind, fileUri, clientId, onProgress }) =>
      api.uploadImage('/me/photos', {
        fileUri,
        fields: { kind, client_id: clientId },
        onProgress,
      }),
    async onSuccess(photo) {
      await queryClient.cancelQueries({ queryKey: OWN_PHOTOS_KEY });
      queryClient.setQueryData<OwnPhoto[]>(OWN_PHOTOS_KEY, (photos = []) => [
        ...photos.filter(({ id }) => id !== photo.id),
        photo,
      ]);
    },
  });
}

export function useDeletePhoto(): UseMutationResult<unknown, Error, string> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: id =>
      api
        .delete('/me/photos/{id}', { path: { id } })
        .catch(convertNotFoundToNull),
    onSuccess(_result, deletedId) {
      queryClient.setQueryData<OwnPhoto[]>(OWN_PHOTOS_KEY, photos =>
        photos?.filter(({ id }) => id !== deletedId),
      );
    },
  });
}
