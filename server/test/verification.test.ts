import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { HOUR_MS } from '../src/time/durations.ts';
import type { VerificationDecision } from '../src/verification/verification.repository.ts';
import { VerificationService } from '../src/verification/verification.service.ts';
import {
  createMember,
  createModerator,
  type TestMember,
} from './factories/accounts.ts';
import {
  createImage,
  createUploadBody,
  listStoredFiles,
} from './factories/photos.ts';
import {
  createVerification,
  getVerificationRow,
} from './factories/verification.ts';
import { useTestServer, waitForEvent } from './support/test-server.ts';

const server = useTestServer();
const REJECTION = {
  decision: { review: 'rejected', reason: 'unreadable' },
} as const;

function createUnverifiedMember() {
  return createMember(server, { is_verified: false });
}

async function submitDocument(member: TestMember, masks = '[]') {
  const file = await createImage(100, 100).jpeg().toBuffer();
  return server.request('POST', '/me/verification', {
    as: member,
    body: createUploadBody(file, { masks }),
  });
}

async function getState(member: TestMember) {
  return (await server.request('GET', '/me/verification', { as: member })).body;
}

async function readImage({ id }: { id: string }) {
  const moderator = await createModerator(server);
  return server.database.runTransaction(transaction =>
    server.get(VerificationService).readVerificationImage(transaction, {
      verificationId: id,
      moderatorId: moderator.id,
    }),
  );
}

async function decideSubmission(
  { id }: { id: string },
  overrides: Partial<VerificationDecision> = {},
) {
  const moderator = await createModerator(server);
  return server.database.runTransaction(transaction =>
    server.get(VerificationService).decideVerification(transaction, {
      verificationId: id,
      moderatorId: moderator.id,
      decision: { review: 'approved' },
      ...overrides,
    }),
  );
}

async function expireAfterHours(hourCount: number) {
  server.clock.advanceTime(hourCount * HOUR_MS);
  await server.get(VerificationService).expireVerifications();
}

describe('POST /me/verification', () => {
  it('moves the state from none to pending', async () => {
    const member = await createUnverifiedMember();
    expect((await getState(member)).status).toBe('none');
    await submitDocument(member);
    expect((await getState(member)).status).toBe('pending');
  });

  it('stores the masked pixels black, even when the upload shows them', async () => {
    const member = await createUnverifiedMember();
    await submitDocument(
      member,
      JSON.stringify([{ x: 0.25, y: 0.5, width: 0.5, height: 0.25 }]),
    );
    const image = await readImage(await getVerificationRow(server, member));
    const maskedPixels = await sharp(image)
      .extract({ left: 25, top: 50, width: 50, height: 25 })
      .raw()
      .toBuffer();
    const visiblePixels = await sharp(image)
      .extract({ left: 0, top: 0, width: 100, height: 50 })
      .raw()
      .toBuffer();
    expect(new Set(maskedPixels)).toEqual(new Set([0]));
    expect(new Set(visiblePixels)).toEqual(new Set([255]));
  });

  it('stores a file that is not a readable image', async () => {
    const { image_path } = await createVerification(
      server,
      await createUnverifiedMember(),
    );
    const file = await server.adapters.fileStorage.readFile(image_path);
    await expect(sharp(file).metadata()).rejects.toThrow(
      'unsupported image format',
    );
  });

  it.each(['{', '{}', '[{"x":-1,"y":0,"width":1,"height":1}]'])(
    'refuses the masks %s',
    async masks => {
      const { body } = await submitDocument(
        await createUnverifiedMember(),
        masks,
      );
      expect(body.code).toBe('validation_failed');
    },
  );

  it('refuses a verified member and leaves no file', async () => {
    const filesBefore = await listStoredFiles(server, 'verifications');
    const { body } = await submitDocument(await createMember(server));
    expect(body.code).toBe('already_verified');
    expect(await listStoredFiles(server, 'verifications')).toEqual(filesBefore);
  });

  it('keeps one image when submissions arrive at once', async () => {
    const member = await createUnverifiedMember();
    const filesBefore = await listStoredFiles(server, 'verifications');
    await Promise.all([
      submitDocument(member),
      submitDocument(member),
      submitDocument(member),
    ]);
    const { image_path } = await getVerificationRow(server, member);
    expect(await listStoredFiles(server, 'verifications')).toEqual(
      [...filesBefore, image_path].sort(),
    );
  });
});

describe('readVerificationImage', () => {
  it('logs every read', async () => {
    const verification = await createVerification(
      server,
      await createUnverifiedMember(),
    );
    await readImage(verification);
    await readImage(verification);
    expect(
      await server.database.query(
        'SELECT id FROM verification_image_reads WHERE verification_id = $1',
        [verification.id],
      ),
    ).toHaveLength(2);
  });
});

describe('decideVerification', () => {
  it('verifies the member', async () => {
    const member = await createUnverifiedMember();

    await decideSubmission(await createVerification(server, member));

    expect((await getState(member)).status).toBe('approved');
  });

  it('publishes account.updated to the member', async () => {
    const member = await createUnverifiedMember();
    const verification = await createVerification(server, member);
    const accountUpdate = waitForEvent(
      await server.connectSocket(member),
      'account.updated',
    );
    await decideSubmission(verification);
    await expect(accountUpdate).resolves.toEqual({});
  });

  it('shows the member the reason of a rejection', async () => {
    const member = await createUnverifiedMember();
    await decideSubmission(await createVerification(server, member), REJECTION);
    expect(await getState(member)).toMatchObject({
      status: 'rejected',
      reason: 'unreadable',
    });
  });

  it.each([{}, REJECTION])(
    'deletes the image at the decision %j',
    async overrides => {
      const verification = await createVerification(
        server,
        await createUnverifiedMember(),
      );
      await decideSubmission(verification, overrides);
      expect(
        await server.adapters.fileStorage.readFile(verification.image_path),
      ).toBeUndefined();
    },
  );

  it('corrects the birth date', async () => {
    const member = await createUnverifiedMember();
    await decideSubmission(await createVerification(server, member), {
      birthDate: '1990-12-04',
    });
    expect(
      (await server.request('GET', '/me', { as: member })).body.birth_date,
    ).toBe('1990-12-04');
  });

  it('refuses to approve a birth date under 18', async () => {
    const verification = await createVerification(
      server,
      await createUnverifiedMember(),
    );
    const birthDate = `${server.clock.getTime().getFullYear() - 16}-01-01`;
    await expect(
      decideSubmission(verification, { birthDate }),
    ).rejects.toMatchObject({ code: 'underage' });
  });

  it('refuses a submission that the member has replaced', async () => {
    const member = await createUnverifiedMember();
    const replaced = await createVerification(server, member);
    await createVerification(server, member);
    await expect(decideSubmission(replaced)).rejects.toMatchObject({
      code: 'review_outdated',
    });
  });

  it('applies one of two concurrent decisions', async () => {
    const verification = await createVerification(
      server,
      await createUnverifiedMember(),
    );
    const results = await Promise.allSettled([
      decideSubmission(verification),
      decideSubmission(verification, REJECTION),
    ]);
    expect(results.map(({ status }) => status).sort()).toEqual([
      'fulfilled',
      'rejected',
    ]);
  });
});

describe('expireVerifications', () => {
  it('keeps a submission for 71 hours', async () => {
    const member = await createUnverifiedMember();
    await createVerification(server, member);
    await expireAfterHours(71);
    expect((await getState(member)).status).toBe('pending');
  });

  it('rejects a submission after 72 hours', async () => {
    const member = await createUnverifiedMember();
    await createVerification(server, member);

    await expireAfterHours(72);

    expect(await getState(member)).toMatchObject({
      status: 'rejected',
      reason: 'expired',
    });
  });

  it('deletes the image after 72 hours', async () => {
    const { image_path } = await createVerification(
      server,
      await createUnverifiedMember(),
    );

    await expireAfterHours(72);

    expect(
      await server.adapters.fileStorage.readFile(image_path),
    ).toBeUndefined();
  });

  it('keeps the queue position for a resubmission', async () => {
    const member = await createUnverifiedMember();
    const { queued_at } = await createVerification(server, member);
    await expireAfterHours(72);
    expect((await createVerification(server, member)).queued_at).toEqual(
      queued_at,
    );
  });
});
