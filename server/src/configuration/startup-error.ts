/** A failure that the operator can fix; its message names the fix. */
export class StartupError extends Error {}

function describeFailure(error: unknown): unknown {
  if (error instanceof StartupError) {
    return error.message;
  }
  if (
    error instanceof Error &&
    'syscall' in error &&
    error.syscall === 'listen'
  ) {
    return `${error.message}: stop the other process, or set another host or port.`;
  }
  return error;
}

/** Runs a process entry point, and prints a failure that the operator can fix without its stack. */
export async function runEntryPoint(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    console.error(describeFailure(error));
    process.exit(1);
  }
}
