import { useQueryClient } from '@tanstack/react-query';
import { FACE_IMAGES_KEY, PHOTO_IMAGES_KEY } from '../api/photos';
import { useSocketEvent } from './useSocketEvent';

/** Has the server authorize the loaded photos again when a stage may have changed. */
export function usePhotoSync(): void {
  const queryClient = useQueryClient();

  useSocketEvent('connect', () => {
    queryClient.invalidateQueries({ queryKey: PHOTO_IMAGES_KEY });
  });

  // A reset discards the image before the request, so a slow or failed one cannot keep a face on screen.
  useSocketEvent('relationship.updated', ({ stage }) => {
    if (stage === 'friend' || stage === 'ended') {
      queryClient.resetQueries({ queryKey: FACE_IMAGES_KEY });
    }
  });
}
