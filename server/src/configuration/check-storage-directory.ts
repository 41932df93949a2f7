import { access, constants } from 'node:fs/promises';
import { StartupError } from './startup-error.ts';

/** The directory is not created: a mistyped path or a missing mount would then look like empty storage. */
export async function checkStorageDirectory(directory: string): Promise<void> {
  try {
    // The trailing slash refuses a regular file.
    await access(
      `${directory}/`,
      constants.R_OK | constants.W_OK | constants.X_OK,
    );
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new StartupError(
      `Cannot write to "${directory}" (${code}): create the directory for this user, or correct STORAGE_DIRECTORY.`,
    );
  }
}
