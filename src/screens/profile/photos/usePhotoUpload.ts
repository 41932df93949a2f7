import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type PhotoKind,
  type PhotoUpload,
  useUploadPhoto,
} from '../../../api/photos';
import { useToast } from '../../../components/ToastProvider';
import type { LocalImage } from '../../../device/adapters';
import { createClientId } from '../../../utils/clientId';
import { useTemporaryImage } from '../useTemporaryImage';

export type PhotoUploadState = {
  /** Set from the start of an upload until it succeeds or is discarded. */
  image: LocalImage | null;
  /** From 0 to 1. */
  progress: number;
  error: Error | null;
  startUpload: (image: LocalImage) => void;
  retryUpload: () => void;
  discardUpload: () => void;
};

export function usePhotoUpload(kind: PhotoKind): PhotoUploadState {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const mutation = useUploadPhoto();
  const [image, setImage] = useTemporaryImage();
  const [progress, setProgress] = useState(0);

  function sendUpload(upload: PhotoUpload): void {
    setProgress(0);
    mutation.mutate(upload, {
      onSuccess() {
        setImage(null);
        showToast(t('profile.photos.uploaded'));
      },
    });
  }

  return {
    image,
    progress,
    error: mutation.error,
    startUpload(pickedImage) {
      setImage(pickedImage);
      sendUpload({
        kind,
        fileUri: pickedImage.uri,
        clientId: createClientId(),
        onProgress: setProgress,
      });
    },
    retryUpload() {
      if (mutation.isError) {
        sendUpload(mutation.variables);
      }
    },
    discardUpload() {
      setImage(null);
      mutation.reset();
    },
  };
}
