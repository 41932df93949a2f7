import { describe, expect, test } from 'vitest';
import { getStartedCooldown } from './cooldowns.ts';

const PAIR = { actorId: 'actor', otherId: 'other' };
const TIME = new Date('2027-01-01T09:00:00Z');

describe('getStartedCooldown', () => {
  test.each([
    ['declined', 'request', 'other', 'actor', '2027-01-31'],
    ['unfriended', 'request', 'other', 'actor', '2027-01-31'],
    ['canceled', 'request', 'actor', 'other', '2027-01-02'],
    ['proposal_declined', 'proposal', 'other', 'actor', '2027-01-02'],
    ['proposal_withdrawn', 'proposal', 'actor', 'other', '2027-01-02'],
    ['stepped_back', 'proposal', 'other', 'actor', '2027-01-02'],
  ] as const)(
    '%s refuses a %s from the %s to the %s until %s',
    (event, kind, userId, targetId, date) => {
      expect(getStartedCooldown(event, PAIR, TIME)).toEqual({
        kind,
        userId,
        targetId,
        expiresAt: new Date(`${date}T09:00:00Z`),
      });
    },
  );

  test.each(['requested', 'approved', 'proposed', 'upgraded'] as const)(
    '%s starts no cooldown',
    event => {
      expect(getStartedCooldown(event, PAIR, TIME)).toBeNull();
    },
  );
});
