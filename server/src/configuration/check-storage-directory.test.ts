import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { checkStorageDirectory } from './check-storage-directory.ts';

test('a writable directory is accepted', async () => {
  await expect(checkStorageDirectory(tmpdir())).resolves.toBeUndefined();
});

test.each([
  ['a missing directory', join(tmpdir(), 'yuito-absent')],
  ['a regular file', process.execPath],
])('%s is refused with the name of the setting', async (_name, path) => {
  await expect(checkStorageDirectory(path)).rejects.toThrow(
    'STORAGE_DIRECTORY',
  );
});
