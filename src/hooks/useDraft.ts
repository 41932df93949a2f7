import { useSyncExternalStore } from 'react';
import { useRealtime } from '../context/RealtimeContext';

export function useDraft(draftKey: string): string {
  const { drafts } = useRealtime();
  return useSyncExternalStore(drafts.texts.subscribe, () =>
    drafts.getDraft(draftKey),
  );
}
