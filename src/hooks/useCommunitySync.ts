import { useQueryClient } from '@tanstack/react-query';
import { SAFETY_KEY } from '../api/blocks';
import { COMMUNITY_KEY } from '../api/community';
import { useRemoveMemberFromCaches } from '../api/memberRemoval';
import { useSocketEvent } from './useSocketEvent';

/** Keeps the boards, the blocked members and the ended connections current. */
export function useCommunitySync(): void {
  const queryClient = useQueryClient();
  const removeMemberFromCaches = useRemoveMemberFromCaches();

  function refetchBoards(): void {
    queryClient.invalidateQueries({ queryKey: COMMUNITY_KEY });
  }

  useSocketEvent('connect', refetchBoards);

  useSocketEvent('notification.new', ({ kind }) => {
    if (kind === 'post_replied' || kind === 'report_resolved') {
      refetchBoards();
    }
  });

  // The event does not name the cause of an ending, so each is treated as a block.
  useSocketEvent('relationship.updated', ({ member_id, stage }) => {
    if (stage === 'ended') {
      removeMemberFromCaches(member_id);
    }
    queryClient.invalidateQueries({ queryKey: SAFETY_KEY });
  });
}
