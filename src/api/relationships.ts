import {
  type QueryClient,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useQueryPersister } from '../context/AccountScope';
import { useApiClient } from '../context/ServicesContext';
import type { ApiClient } from './ApiClient';
import { hasErrorCode, isTransientError } from './ApiError';
import { FRIEND_REQUESTS_KEY, REQUEST_COUNTS_KEY } from './friendRequests';
import {
  MEMBER_CARDS_KEY,
  type MemberCard,
  updateCachedCards,
} from './memberCards';
import { useRemoveUnavailableMember } from './memberRemoval';
import { dropPrivateProfile, getMemberKey } from './members';
import { removeCachedItems } from './pages';
import type { Schemas } from './types';

export type Relationship = Schemas['Relationship'];
export type StageProposal = Schemas['StageProposal'];
export type UpgradeStage = Schemas['UpgradeStage'];

export type RelationshipAction =
  | { type: 'request' | 'approve' | 'decline' | 'cancel' | 'unfriend' }
  | { type: 'propose'; stage: UpgradeStage }
  | {
      type: 'accept-proposal' | 'decline-proposal' | 'withdraw-proposal';
      proposalId: string;
    }
  | { type: 'step-back'; fromStage: UpgradeStage };

export type RelationshipMutation = UseMutationResult<
  Relationship,
  Error,
  RelationshipAction
>;

export function sharesPrivateProfile(
  stage: Relationship['stage'],
): stage is UpgradeStage {
  return stage === 'special' || stage === 'couple';
}

function getRelationshipKey(memberId: string): string[] {
  return [...getMemberKey(memberId), 'relationship'];
}

export function useRelationship(
  memberId: string,
): UseQueryResult<Relationship> {
  const api = useApiClient();
  return useQuery({
    queryKey: getRelationshipKey(memberId),
    queryFn: () =>
      api.get('/relationships/{member_id}', { path: { member_id: memberId } }),
    meta: { persist: true },
  });
}

export function refetchRequests(queryClient: QueryClient): void {
  queryClient.invalidateQueries({ queryKey: FRIEND_REQUESTS_KEY });
  queryClient.invalidateQueries({ queryKey: REQUEST_COUNTS_KEY });
}

/** Returns a function that updates every cache after a stage change. Pass null for an ending or a block. */
export function useApplyStageChange(): (
  memberId: string,
  stage: Relationship['stage'],
) => void {
  const queryClient = useQueryClient();
  const persister = useQueryPersister();

  return (memberId, stage) => {
    updateCachedCards(queryClient, memberId, { stage });
    removeCachedItems<MemberCard>(
      queryClient,
      FRIEND_REQUESTS_KEY,
      card => card.stage !== 'requested',
    );
    if (!sharesPrivateProfile(stage)) {
      dropPrivateProfile(queryClient, memberId);
    }
    // An ending may be a block or a suspension, so no stored copy may show the member again.
    if (stage === null) {
      for (const queryKey of [getMemberKey(memberId), MEMBER_CARDS_KEY]) {
        queryClient.removeQueries({ queryKey, type: 'inactive' });
        persister.removeQueries({ queryKey });
      }
      queryClient.invalidateQueries({ queryKey: MEMBER_CARDS_KEY });
    }
    queryClient.invalidateQueries({ queryKey: getMemberKey(memberId) });
    refetchRequests(queryClient);
  };
}

function postAction(
  api: ApiClient,
  memberId: string,
  action: RelationshipAction,
): Promise<Relationship> {
  const path = { member_id: memberId };
  switch (action.type) {
    case 'propose':
      return api.post('/relationships/{member_id}/propose', {
        path,
        body: { stage: action.stage },
      });
    case 'step-back':
      return api.post('/relationships/{member_id}/step-back', {
        path,
        body: { from_stage: action.fromStage },
      });
    case 'accept-proposal':
    case 'decline-proposal':
    case 'withdraw-proposal':
      return api.post(`/relationships/{member_id}/${action.type}`, {
        path,
        body: { proposal_id: action.proposalId },
      });
    default:
      return api.post(`/relationships/{member_id}/${action.type}`, { path });
  }
}

export function useRelationshipMutation(
  memberId: string,
): RelationshipMutation {
  const api = useApiClient();
  const queryClient = useQueryClient();
  const applyStageChange = useApplyStageChange();
  const removeUnavailableMember = useRemoveUnavailableMember();
  return useMutation({
    mutationFn: action => postAction(api, memberId, action),
    onSuccess(relationship) {
      queryClient.setQueryData(getRelationshipKey(memberId), relationship);
      applyStageChange(memberId, relationship.stage);
    },
    onError(error) {
      if (hasErrorCode(error, 'not_found')) {
        removeUnavailableMember(memberId);
      }
      // A refusal means that the screen showed an outdated state.
      if (!isTransientError(error)) {
        queryClient.invalidateQueries({ queryKey: getMemberKey(memberId) });
        refetchRequests(queryClient);
      }
    },
  });
}
