const INITIAL_DELAY_MS = 500;
export const MAX_RECONNECT_DELAY_MS = 15_000;

/**
 * Capped exponential backoff. `jitter` (0 to 1) scales the delay between 50%
 * and 100%, so that clients do not all reconnect at once after a restart.
 */
export function getReconnectDelay(
  failureCount: number,
  jitter: number,
): number {
  const delay = Math.min(
    INITIAL_DELAY_MS * 2 ** failureCount,
    MAX_RECONNECT_DELAY_MS,
  );
  return (delay * (1 + jitter)) / 2;
}
