import { useQueryClient } from '@tanstack/react-query';
import { MEMBERS_KEY } from '../api/members';
import { refetchRequests, useApplyStageChange } from '../api/relationships';
import { useSocketEvent } from './useSocketEvent';

export function useRelationshipSync(): void {
  const queryClient = useQueryClient();
  const applyStageChange = useApplyStageChange();

  useSocketEvent('relationship.updated', ({ member_id, stage }) =>
    applyStageChange(member_id, stage === 'ended' ? null : stage),
  );

  // Events are not replayed after a disconnection.
  useSocketEvent('connect', () => {
    queryClient.invalidateQueries({ queryKey: MEMBERS_KEY });
    refetchRequests(queryClient);
  });
}
