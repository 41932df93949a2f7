const POLL_INTERVAL_MS = 5;
const TIMEOUT_MS = 20_000;

/** Polls `condition` on real timers, for state that a socket changes outside React. */
export async function waitUntil(condition: () => boolean): Promise<void> {
  const deadline = Date.now() + TIMEOUT_MS;
  while (!condition()) {
    if (Date.now() > deadline) {
      throw new Error(
        `The condition was still false after ${TIMEOUT_MS} ms: ${condition}`,
      );
    }
    await new Promise(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
  }
}
