import { CaptureProtection } from 'react-native-capture-protection';
import type { ScreenCaptureProtection } from '../adapters';

/** The protection is one flag for the whole window, which several views can need at once. */
export function createScreenCaptureProtection(): ScreenCaptureProtection {
  const holders = new Set<symbol>();
  return {
    preventCapture() {
      const holder = Symbol('holder');
      holders.add(holder);
      if (holders.size === 1) {
        CaptureProtection.prevent();
      }
      return () => {
        if (holders.delete(holder) && holders.size === 0) {
          CaptureProtection.allow();
        }
      };
    },
  };
}
