import { addMilliseconds, DAY_MS } from '../time/durations.ts';
import type { Pair, TransitionEvent } from './state-machine.ts';

export type CooldownKind = 'request' | 'proposal';

/** Until `expiresAt`, `userId` cannot send a request or a proposal to `targetId`. */
export interface Cooldown {
  kind: CooldownKind;
  userId: string;
  targetId: string;
  expiresAt: Date;
}

interface CooldownRule {
  kind: CooldownKind;
  appliesTo: 'actor' | 'other';
  dayCount: number;
}

const COOLDOWN_RULES: Partial<Record<TransitionEvent, CooldownRule>> = {
  declined: { kind: 'request', appliesTo: 'other', dayCount: 30 },
  unfriended: { kind: 'request', appliesTo: 'other', dayCount: 30 },
  canceled: { kind: 'request', appliesTo: 'actor', dayCount: 1 },
  proposal_declined: { kind: 'proposal', appliesTo: 'other', dayCount: 1 },
  proposal_withdrawn: { kind: 'proposal', appliesTo: 'actor', dayCount: 1 },
  stepped_back: { kind: 'proposal', appliesTo: 'other', dayCount: 1 },
};

/** Returns the cooldown that `event` starts at `time`, or null if it starts none. */
export function getStartedCooldown(
  event: TransitionEvent,
  { actorId, otherId }: Pair,
  time: Date,
): Cooldown | null {
  const rule = COOLDOWN_RULES[event];
  if (!rule) {
    return null;
  }
  const appliesToActor = rule.appliesTo === 'actor';
  return {
    kind: rule.kind,
    userId: appliesToActor ? actorId : otherId,
    targetId: appliesToActor ? otherId : actorId,
    expiresAt: addMilliseconds(time, rule.dayCount * DAY_MS),
  };
}
