import { randomUUID } from 'node:crypto';
import {
  mkdir,
  readdir,
  readFile,
  rename,
  rm,
  stat,
  writeFile,
} from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { FileStorage } from './file-storage.ts';

const KEY_PATTERN = /^[\w-]+(\/[\w-]+)*(\.\w+)*$/;

export const TEMPORARY_DIRECTORY = 'tmp';

/** Returns undefined when `operation` fails because its path does not exist. */
async function ignoreMissingPath<Result>(
  operation: Promise<Result>,
): Promise<Result | undefined> {
  try {
    return await operation;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') {
      return undefined;
    }
    throw error;
  }
}

export class DirectoryFileStorage extends FileStorage {
  constructor(private readonly rootDirectory: string) {
    super();
  }

  async writeFile(key: string, content: Buffer): Promise<void> {
    const path = this.resolvePath(key);
    const temporaryPath = this.resolvePath(
      `${TEMPORARY_DIRECTORY}/${randomUUID()}`,
    );
    await mkdir(dirname(temporaryPath), { recursive: true, mode: 0o700 });
    await mkdir(dirname(path), { recursive: true, mode: 0o700 });
    try {
      await writeFile(temporaryPath, content, { mode: 0o600, flush: true });
      await rename(temporaryPath, path);
    } catch (error) {
      await rm(temporaryPath, { force: true });
      throw error;
    }
  }

  async readFile(key: string): Promise<Buffer | undefined> {
    return ignoreMissingPath(readFile(this.resolvePath(key)));
  }

  async deleteFile(key: string): Promise<void> {
    await rm(this.resolvePath(key), { force: true });
  }

  async listDirectory(key: string): Promise<string[]> {
    return (await ignoreMissingPath(readdir(this.resolvePath(key)))) ?? [];
  }

  async deleteDirectory(key: string): Promise<void> {
    await rm(this.resolvePath(key), { force: true, recursive: true });
  }

  async deleteIncompleteFiles(cutoffTime: Date): Promise<void> {
    const directory = this.resolvePath(TEMPORARY_DIRECTORY);
    for (const name of await this.listDirectory(TEMPORARY_DIRECTORY)) {
      const path = join(directory, name);
      const status = await ignoreMissingPath(stat(path));
      if (status && status.mtime < cutoffTime) {
        await rm(path, { force: true });
      }
    }
  }

  private resolvePath(key: string): string {
    if (!KEY_PATTERN.test(key)) {
      throw new Error(`key "${key}" is not a relative storage path.`);
    }
    return join(this.rootDirectory, key);
  }
}
