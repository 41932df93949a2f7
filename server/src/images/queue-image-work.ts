import pLimit from 'p-limit';

// sharp shares libuv's four threads with file and DNS requests, and each decoded
// image holds megabytes. The limit is per process, as the threads are.
const MAX_CONCURRENT_OPERATIONS = 2;

const limitConcurrency = pLimit(MAX_CONCURRENT_OPERATIONS);

/** Runs `operation`, which runs one sharp pipeline at a time, in its turn. */
export function queueImageWork<Result>(
  operation: () => Promise<Result>,
): Promise<Result> {
  return limitConcurrency(operation);
}
