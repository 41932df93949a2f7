import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  type Action,
  decideTransition,
  ENDED_STATE,
  getEndingAction,
  getProposal,
  type PairState,
  UPGRADE_STAGES,
} from './state-machine.ts';

const STAGE_ORDER = ['ended', 'requested', 'friend', 'special', 'couple'];

const actorIds = fc.constantFrom('a', 'b');
const proposalIds = fc.constantFrom('first', 'second');
const upgradeStages = fc.constantFrom(...UPGRADE_STAGES);

const actions: fc.Arbitrary<Action> = fc.oneof(
  fc.record({
    type: fc.constantFrom(
      'send_request',
      'approve_request',
      'decline_request',
      'cancel_request',
      'unfriend',
    ),
  }),
  fc.record({
    type: fc.constant('propose'),
    stage: upgradeStages,
    proposalId: proposalIds,
  }),
  fc.record({
    type: fc.constantFrom(
      'accept_proposal',
      'decline_proposal',
      'withdraw_proposal',
    ),
    proposalId: proposalIds,
  }),
  fc.record({ type: fc.constant('step_back'), fromStage: upgradeStages }),
);

function generateProposals(stage: 'special' | 'couple') {
  return fc.option(
    fc.record({
      id: proposalIds,
      stage: fc.constant(stage),
      proposedBy: actorIds,
    }),
  );
}

const states: fc.Arbitrary<PairState> = fc.oneof(
  fc.constant(ENDED_STATE),
  fc.record({ stage: fc.constant('requested'), requestedBy: actorIds }),
  fc.record({
    stage: fc.constant('friend'),
    proposal: generateProposals('special'),
  }),
  fc.record({
    stage: fc.constant('special'),
    proposal: generateProposals('couple'),
  }),
  fc.record({ stage: fc.constant('couple'), proposal: fc.constant(null) }),
);

function applyAction(state: PairState, actorId: string, action: Action) {
  const decision = decideTransition(state, actorId, action);
  return decision.outcome === 'changed' ? decision.state : state;
}

function getStageDelta(before: PairState, after: PairState) {
  return STAGE_ORDER.indexOf(after.stage) - STAGE_ORDER.indexOf(before.stage);
}

interface Step {
  before: PairState;
  actorId: string;
  action: Action;
  after: PairState;
}

function assertForEveryStep(checkStep: (step: Step) => void) {
  fc.assert(
    fc.property(states, actorIds, actions, (before, actorId, action) => {
      checkStep({
        before,
        actorId,
        action,
        after: applyAction(before, actorId, action),
      });
    }),
    { seed: 4, numRuns: 5000 },
  );
}

describe('decideTransition', () => {
  test('leads from a request to a couple', () => {
    const steps: [string, Action][] = [
      ['a', { type: 'send_request' }],
      ['b', { type: 'approve_request' }],
      ['a', { type: 'propose', stage: 'special', proposalId: 'first' }],
      ['b', { type: 'accept_proposal', proposalId: 'first' }],
      ['b', { type: 'propose', stage: 'couple', proposalId: 'second' }],
      ['a', { type: 'accept_proposal', proposalId: 'second' }],
    ];

    const state = steps.reduce<PairState>(
      (current, step) => applyAction(current, ...step),
      ENDED_STATE,
    );

    expect(state).toEqual({ stage: 'couple', proposal: null });
  });

  test('advances at most one stage per action', () => {
    assertForEveryStep(({ before, after }) => {
      expect(getStageDelta(before, after)).toBeLessThanOrEqual(1);
    });
  });

  test('advances past a request only if the other member asked for it', () => {
    assertForEveryStep(({ before, actorId, after }) => {
      if (before.stage !== 'ended' && getStageDelta(before, after) > 0) {
        const initiatorId =
          before.stage === 'requested'
            ? before.requestedBy
            : before.proposal?.proposedBy;
        expect(initiatorId).toBe(actorId === 'a' ? 'b' : 'a');
      }
    });
  });

  test('upgrades only on an acceptance that names the pending proposal', () => {
    assertForEveryStep(({ before, action, after }) => {
      if ('proposal' in before && getStageDelta(before, after) > 0) {
        expect(action).toEqual({
          type: 'accept_proposal',
          proposalId: before.proposal?.id,
        });
      }
    });
  });

  test('cancels the pending proposal on every stage change', () => {
    assertForEveryStep(({ before, after }) => {
      if (after.stage !== before.stage) {
        expect(getProposal(after)).toBeNull();
      }
    });
  });

  test('holds proposals for the next stage only', () => {
    assertForEveryStep(({ after }) => {
      const proposal = getProposal(after);
      if (proposal) {
        expect(STAGE_ORDER.indexOf(proposal.stage)).toBe(
          STAGE_ORDER.indexOf(after.stage) + 1,
        );
      }
    });
  });

  test('changes nothing when an action is repeated', () => {
    assertForEveryStep(({ actorId, action, after }) => {
      expect(decideTransition(after, actorId, action).outcome).not.toBe(
        'changed',
      );
    });
  });
});

describe('getEndingAction', () => {
  test('lets either member end the relationship from any state', () => {
    assertForEveryStep(({ before, actorId }) => {
      expect(
        applyAction(before, actorId, getEndingAction(before, actorId)),
      ).toEqual(ENDED_STATE);
    });
  });
});
