import { useEffect, useRef, useState } from 'react';
import { useAdapters } from '../../context/AdaptersContext';
import type { LocalImage } from '../../device/adapters';

/** State that deletes its image's file when the value is replaced or the component unmounts. */
export function useTemporaryImage(): [
  LocalImage | null,
  (image: LocalImage | null) => void,
] {
  const { temporaryFiles } = useAdapters();
  const [image, setImage] = useState<LocalImage | null>(null);
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  useEffect(
    () => () => {
      if (image) {
        temporaryFiles.deleteFile(image.uri);
      }
    },
    [image, temporaryFiles],
  );

  function replaceImage(newImage: LocalImage | null): void {
    if (isMounted.current) {
      setImage(newImage);
    } else if (newImage) {
      // A resize or a capture can finish after its screen has closed.
      temporaryFiles.deleteFile(newImage.uri);
    }
  }

  return [image, replaceImage];
}
