import type { Configuration } from './configuration/configuration.ts';
import { SmtpMailSender } from './mail/smtp-mail-sender.ts';
import { GatewayPushSender } from './notifications/gateway-push-sender.ts';
import type { Adapters } from './platform.module.ts';
import { SignedReceiptVerifier } from './receipts/signed-receipt-verifier.ts';
import { GatewaySmsSender } from './sms/gateway-sms-sender.ts';
import { DirectoryFileStorage } from './storage/directory-file-storage.ts';
import { SystemClock } from './time/clock.ts';

export function createProductionAdapters({
  settings,
}: Configuration): Adapters {
  return {
    clock: new SystemClock(),
    fileStorage: new DirectoryFileStorage(settings.STORAGE_DIRECTORY),
    mailSender: new SmtpMailSender(settings.SMTP_URL, settings.MAIL_FROM),
    pushSender: new GatewayPushSender(
      settings.PUSH_GATEWAY_URL,
      settings.PUSH_GATEWAY_TOKEN,
    ),
    receiptVerifier: new SignedReceiptVerifier(settings),
    smsSender: new GatewaySmsSender(
      settings.SMS_GATEWAY_URL,
      settings.SMS_GATEWAY_TOKEN,
    ),
  };
}
