import { useQueryClient } from '@tanstack/react-query';
import { SAFETY_KEY } from '../api/blocks';
import { useRemoveMemberFromCaches } from '../api/memberRemoval';
import { useSocketEvent } from './useSocketEvent';

/** Applies a block on another device, and keeps the ended connections current. */
export function useSafetySync(): void {
  const queryClient = useQueryClient();
  const removeMemberFromCaches = useRemoveMemberFromCaches();

  // The event does not name the cause of an ending, so each is treated as a block.
  useSocketEvent('relationship.updated', ({ member_id, stage }) => {
    if (stage === 'ended') {
      removeMemberFromCaches(member_id);
    }
    queryClient.invalidateQueries({ queryKey: SAFETY_KEY });
  });
}
