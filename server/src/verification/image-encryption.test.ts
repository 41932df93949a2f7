import { generateKeySync } from 'node:crypto';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { decryptImage, encryptImage } from './image-encryption.ts';

const key = generateKeySync('aes', { length: 256 });
const image = Buffer.from('image bytes');

describe('image encryption', () => {
  it('decrypts to the original bytes', () => {
    fc.assert(
      fc.property(fc.uint8Array(), bytes => {
        const file = encryptImage(key, 'a', Buffer.from(bytes));
        expect(decryptImage(key, 'a', file)).toEqual(Buffer.from(bytes));
      }),
      { seed: 1 },
    );
  });

  it('encrypts the same image differently each time', () => {
    expect(encryptImage(key, 'a', image)).not.toEqual(
      encryptImage(key, 'a', image),
    );
  });

  it('refuses a file with any changed byte', () => {
    const file = encryptImage(key, 'a', image);
    file.forEach((byte, index) => {
      const changedFile = Buffer.from(file).fill(255 - byte, index, index + 1);
      expect(() => decryptImage(key, 'a', changedFile)).toThrow();
    });
  });

  it('refuses a file from another storage path', () => {
    expect(() =>
      decryptImage(key, 'b', encryptImage(key, 'a', image)),
    ).toThrow();
  });
});
