import { createContext } from 'react';
import type { Drafts } from '../services/Drafts';
import type { Outbox } from '../services/Outbox';
import type { RealtimeConnection } from '../services/RealtimeConnection';
import { useRequiredContext } from './useRequiredContext';

export type Realtime = {
  connection: RealtimeConnection;
  outbox: Outbox;
  drafts: Drafts;
};

export const RealtimeContext = createContext<Realtime | null>(null);
RealtimeContext.displayName = 'RealtimeContext';

export function useRealtime(): Realtime {
  return useRequiredContext(RealtimeContext);
}
