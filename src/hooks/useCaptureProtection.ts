import { useLayoutEffect } from 'react';
import { useAdapters } from '../context/AdaptersContext';

/** Blocks screenshots and screen recording while the component is mounted. */
export function useCaptureProtection(isEnabled = true): void {
  const { screenCaptureProtection } = useAdapters();
  useLayoutEffect(
    () => (isEnabled ? screenCaptureProtection.preventCapture() : undefined),
    [isEnabled, screenCaptureProtection],
  );
}
