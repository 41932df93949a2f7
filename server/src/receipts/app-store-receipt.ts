import { X509Certificate } from 'node:crypto';
import { X509Certificate as ParsedCertificate } from '@peculiar/x509';
import jwt from 'jsonwebtoken';
import { z } from 'zod';
import { idSchema } from '../http/common.schemas.ts';
import type { StoreTransaction } from './receipt-verifier.ts';

export const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
export const LEAF_OID = '1.2.840.113635.100.6.11.1';

export interface AppStoreSettings {
  rootCertificate: X509Certificate;
  bundleId: string;
  environment: 'Production' | 'Sandbox';
}

const certificateSchema = z
  .base64()
  .transform(text => new X509Certificate(Buffer.from(text, 'base64')));

// The third certificate is the token's own root, which proves nothing.
const headerSchema = z.object({
  x5c: z.tuple([certificateSchema, certificateSchema, z.string()]),
});

const payloadSchema = z.object({
  transactionId: z.string().min(1),
  bundleId: z.string(),
  environment: z.string(),
  productId: z.string(),
  appAccountToken: idSchema,
  quantity: z.int().positive(),
  signedDate: z.int(),
  revocationDate: z.int().optional(),
});

function assertIssued(
  certificate: X509Certificate,
  issuer: X509Certificate,
): void {
  if (
    !issuer.ca ||
    !certificate.checkIssued(issuer) ||
    !certificate.verify(issuer.publicKey)
  ) {
    throw new Error(
      'the x5c chain does not lead to the configured root certificate',
    );
  }
}

function assertExtension(certificate: X509Certificate, oid: string): void {
  if (!new ParsedCertificate(certificate.toString()).getExtension(oid)) {
    throw new Error(`a certificate lacks the extension ${oid}`);
  }
}

function assertValidAt(certificate: X509Certificate, timeMs: number): void {
  if (
    timeMs < Date.parse(certificate.validFrom) ||
    timeMs > Date.parse(certificate.validTo)
  ) {
    throw new Error(
      'signedDate is outside the validity period of a certificate',
    );
  }
}

/** Verifies a StoreKit 2 transaction offline, or throws. */
export function verifyAppStoreTransaction(
  token: string,
  settings: AppStoreSettings,
): StoreTransaction {
  const [leaf, intermediate] = headerSchema.parse(
    jwt.decode(token, { complete: true })?.header,
  ).x5c;
  assertIssued(intermediate, settings.rootCertificate);
  assertIssued(leaf, intermediate);
  assertExtension(intermediate, INTERMEDIATE_OID);
  assertExtension(leaf, LEAF_OID);

  const payload = payloadSchema.parse(
    jwt.verify(token, leaf.publicKey, { algorithms: ['ES256'] }),
  );
  for (const certificate of [leaf, intermediate, settings.rootCertificate]) {
    assertValidAt(certificate, payload.signedDate);
  }
  if (payload.bundleId !== settings.bundleId) {
    throw new Error(`bundleId is not ${settings.bundleId}`);
  }
  if (payload.environment !== settings.environment) {
    throw new Error(`environment is not ${settings.environment}`);
  }
  return {
    transactionId: payload.transactionId,
    productId: payload.productId,
    buyerId: payload.appAccountToken,
    quantity: payload.quantity,
    state: payload.revocationDate === undefined ? 'paid' : 'revoked',
  };
}
