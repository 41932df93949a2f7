import type { MaskRectangle } from '../../src/images/paint-masks.ts';
import { VerificationService } from '../../src/verification/verification.service.ts';
import type { TestServer } from '../support/test-server.ts';
import { createImage } from './photos.ts';

export function getVerificationRow(server: TestServer, member: { id: string }) {
  return server.database.getRow<{
    id: string;
    image_path: string;
    queued_at: Date;
  }>('SELECT * FROM verifications WHERE user_id = $1', [member.id]);
}

/** Submits a document for an unverified `member`. */
export async function createVerification(
  server: TestServer,
  member: { id: string },
  masks: MaskRectangle[] = [],
) {
  const image = await createImage().jpeg().toBuffer();
  await server
    .get(VerificationService)
    .submitVerification(member.id, image, masks);
  return getVerificationRow(server, member);
}
