import { useQueryClient } from '@tanstack/react-query';
import { COMMUNITY_KEY } from '../api/community';
import { useSocketEvent } from './useSocketEvent';

/** Keeps the boards current. */
export function useCommunitySync(): void {
  const queryClient = useQueryClient();

  function refetchBoards(): void {
    queryClient.invalidateQueries({ queryKey: COMMUNITY_KEY });
  }

  useSocketEvent('connect', refetchBoards);

  useSocketEvent('notification.new', ({ kind }) => {
    if (kind === 'post_replied' || kind === 'report_resolved') {
      refetchBoards();
    }
  });
}
