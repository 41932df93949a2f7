/** A failure that the operator can fix; its message names the fix. */
export class StartupError extends Error {}

/** Runs a process entry point, and prints a StartupError without its stack. */
export async function runEntryPoint(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    console.error(error instanceof StartupError ? error.message : error);
    process.exit(1);
  }
}
