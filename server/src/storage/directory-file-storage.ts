import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { FileStorage } from './file-storage.ts';

const KEY_PATTERN = /^[\w-]+(\/[\w-]+)*(\.\w+)*$/;

export class DirectoryFileStorage extends FileStorage {
  constructor(private readonly rootDirectory: string) {
    super();
  }

  async writeFile(key: string, content: Buffer): Promise<void> {
    const path = this.resolvePath(key);
    const temporaryPath = `${path}.${randomUUID()}.tmp`;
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
    try {
      return await readFile(this.resolvePath(key));
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code === 'ENOENT') {
        return undefined;
      }
      throw error;
    }
  }

  async deleteFile(key: string): Promise<void> {
    await rm(this.resolvePath(key), { force: true });
  }

  private resolvePath(key: string): string {
    if (!KEY_PATTERN.test(key)) {
      throw new Error(`key "${key}" is not a relative storage path.`);
    }
    return join(this.rootDirectory, key);
  }
}
