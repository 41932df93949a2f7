import {
  type KeyObject,
  createCipheriv,
  createDecipheriv,
  randomBytes,
} from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const NONCE_LENGTH = 12;
const TAG_LENGTH = 16;

/**
 * Returns nonce, authentication tag and ciphertext, in that order. The tag
 * covers `storagePath`, so a file moved to another path fails to decrypt.
 */
export function encryptImage(
  key: KeyObject,
  storagePath: string,
  image: Buffer,
): Buffer {
  const nonce = randomBytes(NONCE_LENGTH);
  const cipher = createCipheriv(ALGORITHM, key, nonce);
  cipher.setAAD(Buffer.from(storagePath));
  const ciphertext = Buffer.concat([cipher.update(image), cipher.final()]);
  return Buffer.concat([nonce, cipher.getAuthTag(), ciphertext]);
}

/** Throws when `key`, `storagePath` or any byte of `file` differs. */
export function decryptImage(
  key: KeyObject,
  storagePath: string,
  file: Buffer,
): Buffer {
  const ciphertextOffset = NONCE_LENGTH + TAG_LENGTH;
  const decipher = createDecipheriv(
    ALGORITHM,
    key,
    file.subarray(0, NONCE_LENGTH),
    { authTagLength: TAG_LENGTH },
  );
  decipher.setAAD(Buffer.from(storagePath));
  decipher.setAuthTag(file.subarray(NONCE_LENGTH, ciphertextOffset));
  return Buffer.concat([
    decipher.update(file.subarray(ciphertextOffset)),
    decipher.final(),
  ]);
}
