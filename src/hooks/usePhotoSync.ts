import { useQueryClient } from '@tanstack/react-query';
import { PHOTO_IMAGES_KEY } from '../api/photos';
import { useSocketEvent } from './useSocketEvent';

/** Has the server authorize the loaded photos again when a stage may have changed. */
export function usePhotoSync(): void {
  const queryClient = useQueryClient();

  function refetchPhotos(): void {
    queryClient.invalidateQueries({ queryKey: PHOTO_IMAGES_KEY });
  }

  useSocketEvent('connect', refetchPhotos);
  useSocketEvent('relationship.updated', refetchPhotos);
}
