import { createPublicKey, X509Certificate } from 'node:crypto';
import { z } from 'zod';

function createDerSchema<Value>(
  description: string,
  decodeDer: (der: Buffer) => Value,
): z.ZodType<Value, string> {
  return z.string().transform((text, context) => {
    try {
      return decodeDer(Buffer.from(text, 'base64'));
    } catch {
      context.addIssue(`expected ${description} in base64-encoded DER`);
      return z.NEVER;
    }
  });
}

export const rootCertificateSchema = createDerSchema(
  'an X.509 certificate',
  der => new X509Certificate(der),
);

export const publicKeySchema = createDerSchema('a public key', key =>
  createPublicKey({ key, format: 'der', type: 'spki' }),
);
