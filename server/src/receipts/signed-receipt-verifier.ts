import { ZodError } from 'zod';
import type { Configuration } from '../configuration/configuration.ts';
import { StartupError } from '../configuration/startup-error.ts';
import { ApiError } from '../http/api-error.ts';
import {
  type AppStoreSettings,
  verifyAppStoreTransaction,
} from './app-store-receipt.ts';
import {
  type GooglePlaySettings,
  verifyGooglePlayPurchase,
} from './google-play-receipt.ts';
import {
  InvalidReceiptError,
  type Receipt,
  ReceiptVerifier,
  type StoreTransaction,
} from './receipt-verifier.ts';

type Settings = Configuration['settings'];

function assertSetTogether(
  settings: Settings,
  first: keyof Settings,
  second: keyof Settings,
): void {
  if ((settings[first] === undefined) !== (settings[second] === undefined)) {
    throw new StartupError(
      `Invalid configuration: set both ${first} and ${second}, or neither.`,
    );
  }
}

/** Checks the stores' signatures without calling them. A store without settings is refused. */
export class SignedReceiptVerifier extends ReceiptVerifier {
  private readonly appStore?: AppStoreSettings;
  private readonly googlePlay?: GooglePlaySettings;

  constructor(settings: Settings) {
    super();
    assertSetTogether(
      settings,
      'APP_STORE_ROOT_CERTIFICATE',
      'APP_STORE_BUNDLE_ID',
    );
    assertSetTogether(
      settings,
      'GOOGLE_PLAY_PUBLIC_KEY',
      'GOOGLE_PLAY_PACKAGE_NAME',
    );
    if (settings.APP_STORE_ROOT_CERTIFICATE && settings.APP_STORE_BUNDLE_ID) {
      this.appStore = {
        rootCertificate: settings.APP_STORE_ROOT_CERTIFICATE,
        bundleId: settings.APP_STORE_BUNDLE_ID,
        environment: settings.APP_STORE_ENVIRONMENT,
      };
    }
    if (settings.GOOGLE_PLAY_PUBLIC_KEY && settings.GOOGLE_PLAY_PACKAGE_NAME) {
      this.googlePlay = {
        publicKey: settings.GOOGLE_PLAY_PUBLIC_KEY,
        packageName: settings.GOOGLE_PLAY_PACKAGE_NAME,
      };
    }
  }

  verifyReceipt(receipt: Receipt): StoreTransaction {
    try {
      if (receipt.store === 'app_store' && this.appStore) {
        return verifyAppStoreTransaction(
          receipt.signed_transaction,
          this.appStore,
        );
      }
      if (receipt.store === 'google_play' && this.googlePlay) {
        return verifyGooglePlayPurchase(
          receipt.purchase_json,
          receipt.signature,
          this.googlePlay,
        );
      }
    } catch (error) {
      const hasReason = error instanceof Error && !(error instanceof ZodError);
      throw new InvalidReceiptError(
        hasReason ? error.message : 'a required field is missing or malformed',
      );
    }
    throw new ApiError(
      409,
      'store_not_configured',
      `The server has no settings for the store ${receipt.store}.`,
    );
  }
}
