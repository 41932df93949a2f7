import { createContext } from 'react';
import type { Adapters } from '../device/adapters';
import { useRequiredContext } from './useRequiredContext';

export const AdaptersContext = createContext<Adapters | null>(null);
AdaptersContext.displayName = 'AdaptersContext';

export function useAdapters(): Adapters {
  return useRequiredContext(AdaptersContext);
}
