import { useEffect, useState } from 'react';
import { useAdapters } from '../../context/AdaptersContext';
import type { LocalImage } from '../../device/adapters';

/** State that deletes its image's file when the value is replaced or the component unmounts. */
export function useTemporaryImage(): [
  LocalImage | null,
  (image: LocalImage | null) => void,
] {
  const { temporaryFiles } = useAdapters();
  const [image, setImage] = useState<LocalImage | null>(null);
  useEffect(
    () => () => {
      if (image) {
        temporaryFiles.deleteFile(image.uri);
      }
    },
    [image, temporaryFiles],
  );
  return [image, setImage];
}
