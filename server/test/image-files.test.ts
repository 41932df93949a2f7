import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import {
  ImageFilesService,
  UPLOAD_TIMEOUT_MS,
} from '../src/images/image-files.service.ts';
import { TEMPORARY_DIRECTORY } from '../src/storage/directory-file-storage.ts';
import { createMember } from './factories/accounts.ts';
import { createImage, createUploadBody } from './factories/photos.ts';
import { useTestServer } from './support/test-server.ts';

const CONTENT = Buffer.from('image');

const server = useTestServer({ environment: { LOG_LEVEL: 'silent' } });
afterEach(() => vi.restoreAllMocks());

function storeFile(path: string, insertRows = async () => {}) {
  return server
    .get(ImageFilesService)
    .storeFiles({ [path]: CONTENT }, insertRows);
}

function readFile(path: string) {
  return server.adapters.fileStorage.readFile(path);
}

function getTemporaryDirectory() {
  return join(
    String(server.environment.STORAGE_DIRECTORY),
    TEMPORARY_DIRECTORY,
  );
}

async function deleteOrphansAfter(durationMs: number) {
  server.clock.advanceTime(durationMs);
  await server.get(ImageFilesService).deleteOrphanFiles();
}

/** Stops between the write and the transaction, as a crash does. Returns a function that resumes. */
function interruptUpload(path: string) {
  const runTransaction = server.database.runTransaction.bind(server.database);
  return new Promise<() => Promise<void>>(reportInterruption => {
    vi.spyOn(server.database, 'runTransaction').mockImplementationOnce(
      async operation => {
        await new Promise<void>(resume =>
          reportInterruption(() => {
            resume();
            return upload;
          }),
        );
        return runTransaction(operation);
      },
    );
    const upload = storeFile(path);
  });
}

async function blockWrites() {
  await rm(getTemporaryDirectory(), { recursive: true, force: true });
  await writeFile(getTemporaryDirectory(), '');
  onTestFinished(() => rm(getTemporaryDirectory()));
}

test('a file whose transaction fails is deleted at once', async () => {
  await expect(
    storeFile('failed', () => Promise.reject(new Error('refused'))),
  ).rejects.toThrow('refused');

  expect(await readFile('failed')).toBeUndefined();
});

test('a file stays when the commit succeeds but reports an error', async () => {
  const runTransaction = server.database.runTransaction.bind(server.database);
  vi.spyOn(server.database, 'runTransaction').mockImplementationOnce(
    async operation => {
      await runTransaction(operation);
      throw new Error('Connection terminated unexpectedly');
    },
  );

  await expect(storeFile('committed')).rejects.toThrow('Connection terminated');
  await deleteOrphansAfter(2 * UPLOAD_TIMEOUT_MS);

  expect(await readFile('committed')).toEqual(CONTENT);
});

test('the file of a crashed upload is deleted after the timeout', async () => {
  await interruptUpload('crashed');

  await deleteOrphansAfter(2 * UPLOAD_TIMEOUT_MS);

  expect(await readFile('crashed')).toBeUndefined();
});

test('the file of an upload in progress is kept', async () => {
  const resumeUpload = await interruptUpload('in-progress');

  await deleteOrphansAfter(UPLOAD_TIMEOUT_MS / 2);
  await resumeUpload();

  expect(await readFile('in-progress')).toEqual(CONTENT);
});

test('an upload whose file was deleted as an orphan does not commit', async () => {
  const resumeUpload = await interruptUpload('late');

  await deleteOrphansAfter(2 * UPLOAD_TIMEOUT_MS);

  await expect(resumeUpload()).rejects.toMatchObject({ status: 503 });
});

test('a failed deletion is repeated', async () => {
  await storeFile('deleted');
  vi.spyOn(server.adapters.fileStorage, 'deleteFile').mockRejectedValueOnce(
    new Error('EIO'),
  );
  await server.database.runTransaction(transaction =>
    server.get(ImageFilesService).deleteFilesOnCommit(transaction, ['deleted']),
  );

  await deleteOrphansAfter(2 * UPLOAD_TIMEOUT_MS);

  expect(await readFile('deleted')).toBeUndefined();
});

test('a partly written file is deleted after the timeout', async () => {
  await mkdir(getTemporaryDirectory(), { recursive: true });
  await writeFile(join(getTemporaryDirectory(), 'partial'), CONTENT);

  await deleteOrphansAfter(2 * UPLOAD_TIMEOUT_MS);

  expect(await readdir(getTemporaryDirectory())).toEqual([]);
});

test('an upload to unwritable storage answers 503', async () => {
  const member = await createMember(server);
  await blockWrites();

  const response = await server.request('POST', '/me/photos', {
    as: member,
    body: createUploadBody(await createImage().jpeg().toBuffer(), {
      kind: 'sub',
    }),
  });

  expect(response).toMatchObject({
    status: 503,
    body: { code: 'service_unavailable' },
  });
});

test('an avatar image is served although storage is unwritable', async () => {
  const member = await createMember(server);
  const { image_hash } = await server.database.getRow<{ image_hash: string }>(
    'SELECT image_hash FROM avatars WHERE user_id = $1',
    [member.id],
  );
  await blockWrites();

  const response = await server.request(
    'GET',
    `/avatar-images/${image_hash}/card`,
  );

  expect(response.status).toBe(200);
});
