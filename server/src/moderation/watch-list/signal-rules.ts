import { DAY_MS, HOUR_MS } from '../../time/durations.ts';
import type { WatchSignal } from '../cases/cases.schemas.ts';

export interface SignalRule {
  signal: WatchSignal;
  minCount: number;
  windowMs: number;
  /** Selects (user_id, latest_at) of the members with $2 or more events since $1. */
  query: string;
}

// Shorter messages are greetings, which everyone repeats.
const MIN_REPEATED_TEXT_LENGTH = 20;

export const FILTER_HIT_WINDOW_MS = DAY_MS;

export const SIGNAL_RULES: SignalRule[] = [
  {
    signal: 'many_reporters',
    minCount: 3,
    windowMs: 30 * DAY_MS,
    query: `SELECT target_user, max(created_at) FROM reports
            WHERE created_at > $1 AND status <> 'dismissed'
            GROUP BY target_user HAVING count(DISTINCT reporter) >= $2`,
  },
  {
    signal: 'many_blockers',
    minCount: 5,
    windowMs: 7 * DAY_MS,
    query: `SELECT blocked, max(created_at) FROM blocks
            WHERE created_at > $1
            GROUP BY blocked HAVING count(DISTINCT blocker) >= $2`,
  },
  {
    signal: 'request_burst',
    minCount: 20,
    windowMs: HOUR_MS,
    query: `SELECT requested_by, max(requested_at) FROM relationships
            WHERE requested_at > $1
            GROUP BY requested_by HAVING count(*) >= $2`,
  },
  {
    // Only the sender's id leaves the query, never the text.
    signal: 'repeated_text',
    minCount: 5,
    windowMs: 6 * HOUR_MS,
    query: `SELECT sender_id, max(sent_at) FROM messages
            WHERE sent_at > $1 AND char_length(body) >= ${MIN_REPEATED_TEXT_LENGTH}
            GROUP BY sender_id, hashtextextended(lower(normalize(body, NFKC)), 0)
            HAVING count(DISTINCT conversation_id) >= $2`,
  },
  {
    signal: 'filter_hits',
    minCount: 5,
    windowMs: FILTER_HIT_WINDOW_MS,
    query: `SELECT user_id, max(created_at) FROM (
              SELECT user_id, created_at FROM filter_hits
              UNION ALL
              SELECT member_id, queued_at FROM queue_items
              WHERE kind IN ('post', 'reply') OR (kind = 'profile_text' AND (content -> 'is_flagged')::boolean)
            ) AS hits
            WHERE created_at > $1
            GROUP BY user_id HAVING count(*) >= $2`,
  },
];
