import { createHash } from 'node:crypto';
import type { Slot } from '../../../avatar/appearance.ts';

// Changing the namespace would change every item id.
const NAMESPACE = Buffer.from('6f1c0b7e52d44a0c9b3e8a41d7f25c90', 'hex');

/** The name-based UUID (RFC 9562, version 5) of `<slot>/<slug>`. */
export function deriveItemId(slot: Slot, slug: string): string {
  const bytes = createHash('sha1')
    .update(NAMESPACE)
    .update(`${slot}/${slug}`)
    .digest();
  bytes.writeUInt8((bytes.readUInt8(6) & 0x0f) | 0x50, 6);
  bytes.writeUInt8((bytes.readUInt8(8) & 0x3f) | 0x80, 8);
  return bytes
    .toString('hex', 0, 16)
    .replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}
