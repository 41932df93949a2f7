export const CONNECTED_STAGES = ['friend', 'special', 'couple'] as const;
export const UPGRADE_STAGES = ['special', 'couple'] as const;

export type ConnectedStage = (typeof CONNECTED_STAGES)[number];
export type UpgradeStage = (typeof UPGRADE_STAGES)[number];
export type Stage = 'requested' | ConnectedStage | 'ended';

export interface Proposal {
  id: string;
  stage: UpgradeStage;
  proposedBy: string;
}

/** A pair that has never had a relationship is in the same state as one whose relationship ended. */
export type PairState =
  | { stage: 'ended' }
  | { stage: 'requested'; requestedBy: string }
  | { stage: ConnectedStage; proposal: Proposal | null };

export type Action =
  | { type: 'send_request' }
  | { type: 'approve_request' }
  | { type: 'decline_request' }
  | { type: 'cancel_request' }
  | { type: 'propose'; stage: UpgradeStage; proposalId: string }
  | { type: 'accept_proposal'; proposalId: string }
  | { type: 'decline_proposal'; proposalId: string }
  | { type: 'withdraw_proposal'; proposalId: string }
  | { type: 'step_back'; fromStage: UpgradeStage }
  | { type: 'unfriend' };

export interface Pair {
  actorId: string;
  otherId: string;
}

export type TransitionEvent =
  | 'requested'
  | 'approved'
  | 'declined'
  | 'canceled'
  | 'proposed'
  | 'upgraded'
  | 'proposal_declined'
  | 'proposal_withdrawn'
  | 'stepped_back'
  | 'unfriended';

export type RefusalCode =
  | 'request_not_pending'
  | 'proposal_not_pending'
  | 'proposal_already_pending'
  | 'stage_changed';

export interface Transition {
  outcome: 'changed';
  event: TransitionEvent;
  state: PairState;
}

/** `unchanged` means that the action's result already holds, which makes a repeated action harmless. */
export type Decision =
  | Transition
  | { outcome: 'unchanged' }
  | { outcome: 'refused'; code: RefusalCode };

const NEXT_STAGE = { friend: 'special', special: 'couple', couple: null };
const PREVIOUS_STAGE = { special: 'friend', couple: 'special' } as const;
const UNCHANGED: Decision = { outcome: 'unchanged' };

export const ENDED_STATE: PairState = { stage: 'ended' };

/** Decides what `action` by `actorId` does to the pair. Limits that depend on time or on other pairs are not checked here. */
export function decideTransition(
  state: PairState,
  actorId: string,
  action: Action,
): Decision {
  switch (state.stage) {
    case 'ended':
      return decideWhenEnded(actorId, action);
    case 'requested':
      return state.requestedBy === actorId
        ? decideAsRequester(action)
        : decideAsRecipient(action);
    default:
      return decideWhenConnected(state.stage, state.proposal, actorId, action);
  }
}

/** Returns the action with which `actorId` would end the relationship at its current stage. */
export function getEndingAction(state: PairState, actorId: string): Action {
  if (state.stage !== 'requested') {
    return { type: 'unfriend' };
  }
  return {
    type: state.requestedBy === actorId ? 'cancel_request' : 'decline_request',
  };
}

export function getProposal(state: PairState): Proposal | null {
  return 'proposal' in state ? state.proposal : null;
}

function decideWhenEnded(actorId: string, action: Action): Decision {
  switch (action.type) {
    case 'send_request':
      return changeState('requested', {
        stage: 'requested',
        requestedBy: actorId,
      });
    case 'decline_request':
    case 'cancel_request':
    case 'unfriend':
      return UNCHANGED;
    default:
      return refuseAction(action);
  }
}

function decideAsRequester(action: Action): Decision {
  switch (action.type) {
    case 'send_request':
      return UNCHANGED;
    case 'cancel_request':
      return changeState('canceled', ENDED_STATE);
    default:
      return refuseAction(action);
  }
}

function decideAsRecipient(action: Action): Decision {
  switch (action.type) {
    // Two crossing requests count as an approval.
    case 'send_request':
    case 'approve_request':
      return changeStage('approved', 'friend');
    case 'decline_request':
      return changeState('declined', ENDED_STATE);
    default:
      return refuseAction(action);
  }
}

function decideWhenConnected(
  stage: ConnectedStage,
  proposal: Proposal | null,
  actorId: string,
  action: Action,
): Decision {
  switch (action.type) {
    case 'send_request':
    case 'approve_request':
      return UNCHANGED;
    case 'unfriend':
      return changeState('unfriended', ENDED_STATE);
    case 'step_back':
      return action.fromStage === stage
        ? changeStage('stepped_back', PREVIOUS_STAGE[action.fromStage])
        : refuseAction(action);
    case 'propose':
      return decideNewProposal(stage, proposal, {
        id: action.proposalId,
        stage: action.stage,
        proposedBy: actorId,
      });
    case 'accept_proposal':
      return proposal?.id === action.proposalId &&
        proposal.proposedBy !== actorId
        ? changeStage('upgraded', proposal.stage)
        : refuseAction(action);
    case 'decline_proposal':
      return proposal?.id === action.proposalId &&
        proposal.proposedBy !== actorId
        ? changeStage('proposal_declined', stage)
        : refuseAction(action);
    case 'withdraw_proposal':
      return proposal?.id === action.proposalId &&
        proposal.proposedBy === actorId
        ? changeStage('proposal_withdrawn', stage)
        : refuseAction(action);
    default:
      return refuseAction(action);
  }
}

function decideNewProposal(
  stage: ConnectedStage,
  pendingProposal: Proposal | null,
  proposal: Proposal,
): Decision {
  if (proposal.stage !== NEXT_STAGE[stage]) {
    return { outcome: 'refused', code: 'stage_changed' };
  }
  if (pendingProposal === null) {
    return changeState('proposed', { stage, proposal });
  }
  // Unlike crossing requests, crossing proposals need an explicit acceptance, because it reveals faces.
  return pendingProposal.proposedBy === proposal.proposedBy
    ? UNCHANGED
    : { outcome: 'refused', code: 'proposal_already_pending' };
}

function changeState(event: TransitionEvent, state: PairState): Transition {
  return { outcome: 'changed', event, state };
}

function changeStage(
  event: TransitionEvent,
  stage: ConnectedStage,
): Transition {
  return changeState(event, { stage, proposal: null });
}

function refuseAction(action: Action): Decision {
  switch (action.type) {
    case 'approve_request':
    case 'decline_request':
    case 'cancel_request':
      return { outcome: 'refused', code: 'request_not_pending' };
    case 'accept_proposal':
    case 'decline_proposal':
    case 'withdraw_proposal':
      return { outcome: 'refused', code: 'proposal_not_pending' };
    default:
      return { outcome: 'refused', code: 'stage_changed' };
  }
}
