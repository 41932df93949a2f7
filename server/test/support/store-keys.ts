import { generateKeyPairSync, KeyObject, sign, webcrypto } from 'node:crypto';
import * as x509 from '@peculiar/x509';
import jwt from 'jsonwebtoken';
import {
  INTERMEDIATE_OID,
  LEAF_OID,
} from '../../src/receipts/app-store-receipt.ts';
import type { Receipt } from '../../src/receipts/receipt-verifier.ts';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const DER_NULL = new Uint8Array([5, 0]);

interface Authority {
  certificate: x509.X509Certificate;
  keys: webcrypto.CryptoKeyPair;
}

async function createCertificate(
  name: string,
  isCa: boolean,
  oid?: string,
  issuer?: Authority,
): Promise<Authority> {
  const keys = await webcrypto.subtle.generateKey(ALGORITHM, true, [
    'sign',
    'verify',
  ]);
  const certificate = await x509.X509CertificateGenerator.create({
    subject: `CN=${name}`,
    issuer: issuer?.certificate.subject ?? `CN=${name}`,
    notBefore: new Date('2020-01-01'),
    notAfter: new Date('2022-01-01'),
    signingAlgorithm: ALGORITHM,
    publicKey: keys.publicKey,
    signingKey: (issuer?.keys ?? keys).privateKey,
    extensions: [
      new x509.BasicConstraintsExtension(isCa),
      ...(oid ? [new x509.Extension(oid, false, DER_NULL)] : []),
    ],
  });
  return { certificate, keys };
}

/** A generated chain in the App Store's form, valid during 2020 and 2021. */
export async function createAppStoreSigner({
  intermediateOid = INTERMEDIATE_OID,
  leafOid = LEAF_OID,
  isIntermediateCa = true,
} = {}) {
  const root = await createCertificate('Root', true);
  const intermediate = await createCertificate(
    'Intermediate',
    isIntermediateCa,
    intermediateOid,
    root,
  );
  const leaf = await createCertificate('Leaf', false, leafOid, intermediate);
  const chain = [leaf, intermediate, root].map(({ certificate }) =>
    certificate.toString('base64'),
  );
  return {
    chain,
    rootCertificate: root.certificate.toString('base64'),
    signReceipt: (payload: object, x5c = chain): Receipt => ({
      store: 'app_store',
      signed_transaction: jwt.sign(
        payload,
        KeyObject.from(leaf.keys.privateKey),
        {
          algorithm: 'ES256',
          header: { alg: 'ES256', x5c },
        },
      ),
    }),
  };
}

export function createGooglePlaySigner() {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', {
    modulusLength: 2048,
  });
  return {
    publicKey: publicKey
      .export({ format: 'der', type: 'spki' })
      .toString('base64'),
    signReceipt(purchase: object) {
      const purchase_json = JSON.stringify(purchase);
      const signature = sign(
        'sha1',
        Buffer.from(purchase_json),
        privateKey,
      ).toString('base64');
      return { store: 'google_play' as const, purchase_json, signature };
    },
  };
}
