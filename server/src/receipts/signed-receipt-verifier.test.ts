import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { createDevConfiguration } from '../../dev/dev-configuration.ts';
import { createTestReceipt } from '../../dev/fakes/fake-receipt-verifier.ts';
import {
  createAppStoreSigner,
  createGooglePlaySigner,
} from '../../test/support/store-keys.ts';
import type { Environment } from '../configuration/configuration.ts';
import { createProductionAdapters } from '../create-production-adapters.ts';

const buyerId = randomUUID();
const appStore = await createAppStoreSigner();
const googlePlay = createGooglePlaySigner();

function createProductionVerifier(overrides: Environment = {}) {
  return createProductionAdapters(
    createDevConfiguration({
      APP_STORE_ROOT_CERTIFICATE: appStore.rootCertificate,
      APP_STORE_BUNDLE_ID: 'example.yuito',
      GOOGLE_PLAY_PUBLIC_KEY: googlePlay.publicKey,
      GOOGLE_PLAY_PACKAGE_NAME: 'example.yuito',
      ...overrides,
    }),
  ).receiptVerifier;
}

const verifier = createProductionVerifier();
const expectedTransaction = {
  transactionId: '1001',
  productId: 'points_300',
  buyerId,
  quantity: 1,
  state: 'paid',
};

describe('an App Store receipt', () => {
  const payload = {
    transactionId: '1001',
    bundleId: 'example.yuito',
    environment: 'Production',
    productId: 'points_300',
    appAccountToken: buyerId.toUpperCase(),
    quantity: 1,
    signedDate: Date.parse('2021-06-01'),
  };

  test('is accepted if its certificates were valid at signedDate', () => {
    expect(verifier.verifyReceipt(appStore.signReceipt(payload))).toEqual(
      expectedTransaction,
    );
  });

  test('with a revocationDate is revoked', () => {
    const receipt = appStore.signReceipt({
      ...payload,
      revocationDate: payload.signedDate,
    });

    expect(verifier.verifyReceipt(receipt).state).toBe('revoked');
  });

  test.each([
    [{ bundleId: 'example.other' }, 'bundleId'],
    [{ environment: 'Sandbox' }, 'environment'],
    [{ signedDate: Date.parse('2019-06-01') }, 'validity period'],
    [{ signedDate: Date.parse('2023-06-01') }, 'validity period'],
    [{ appAccountToken: undefined }, 'missing or malformed'],
    [{ quantity: 0 }, 'missing or malformed'],
  ])('with %o is refused', (fields, reason) => {
    expect(() =>
      verifier.verifyReceipt(appStore.signReceipt({ ...payload, ...fields })),
    ).toThrow(reason);
  });

  test('under another root certificate is refused', async () => {
    const receipt = (await createAppStoreSigner()).signReceipt(payload);

    expect(() => verifier.verifyReceipt(receipt)).toThrow('configured root');
  });

  test('whose leaf the intermediate did not sign is refused', async () => {
    const otherStore = await createAppStoreSigner();
    const receipt = otherStore.signReceipt(payload, [
      otherStore.chain[0]!,
      ...appStore.chain.slice(1),
    ]);

    expect(() => verifier.verifyReceipt(receipt)).toThrow('configured root');
  });

  test('that its leaf did not sign is refused', async () => {
    const receipt = (await createAppStoreSigner()).signReceipt(
      payload,
      appStore.chain,
    );

    expect(() => verifier.verifyReceipt(receipt)).toThrow('invalid signature');
  });

  test.each([
    [{ intermediateOid: '1.2.3.4' }, 'lacks the extension'],
    [{ leafOid: '1.2.3.4' }, 'lacks the extension'],
    [{ isIntermediateCa: false }, 'configured root'],
  ])('from a chain with %o is refused', async (options, reason) => {
    const signer = await createAppStoreSigner(options);
    const chainVerifier = createProductionVerifier({
      APP_STORE_ROOT_CERTIFICATE: signer.rootCertificate,
    });

    expect(() =>
      chainVerifier.verifyReceipt(signer.signReceipt(payload)),
    ).toThrow(reason);
  });
});

describe('a Google Play receipt', () => {
  const purchase = {
    purchaseToken: '1001',
    packageName: 'example.yuito',
    productId: 'points_300',
    obfuscatedAccountId: buyerId,
    purchaseState: 0,
  };

  test('is accepted with a valid signature', () => {
    expect(verifier.verifyReceipt(googlePlay.signReceipt(purchase))).toEqual(
      expectedTransaction,
    );
  });

  test.each([
    [1, 'revoked'],
    [4, 'pending'],
  ])('with purchaseState %i is %s', (purchaseState, state) => {
    expect(
      verifier.verifyReceipt(
        googlePlay.signReceipt({ ...purchase, purchaseState }),
      ).state,
    ).toBe(state);
  });

  test('with changed JSON is refused', () => {
    const receipt = {
      ...googlePlay.signReceipt(purchase),
      purchase_json: JSON.stringify({ ...purchase, productId: 'points_3200' }),
    };

    expect(() => verifier.verifyReceipt(receipt)).toThrow('signature');
  });

  test('of another package is refused', () => {
    const receipt = googlePlay.signReceipt({
      ...purchase,
      packageName: 'example.other',
    });

    expect(() => verifier.verifyReceipt(receipt)).toThrow('packageName');
  });
});

describe('the production entry', () => {
  const testReceipt = createTestReceipt({ buyerId, productId: 'points_300' });

  test('refuses a test receipt', () => {
    expect(() => verifier.verifyReceipt(testReceipt)).toThrow(
      expect.objectContaining({ code: 'invalid_receipt' }),
    );
  });

  test('refuses the receipts of a store without settings', () => {
    const { receiptVerifier } = createProductionAdapters(
      createDevConfiguration(),
    );

    expect(() => receiptVerifier.verifyReceipt(testReceipt)).toThrow(
      expect.objectContaining({ code: 'store_not_configured' }),
    );
  });

  test('does not start with half of the settings of a store', () => {
    expect(() =>
      createProductionVerifier({ APP_STORE_BUNDLE_ID: undefined }),
    ).toThrow('APP_STORE_BUNDLE_ID');
  });

  test('does not start with a malformed key', () => {
    expect(() =>
      createProductionVerifier({ GOOGLE_PLAY_PUBLIC_KEY: 'abc' }),
    ).toThrow('GOOGLE_PLAY_PUBLIC_KEY: expected a public key');
  });
});
