import { type DynamicModule, Module } from '@nestjs/common';
import { Configuration } from './configuration/configuration.ts';
import { Database } from './database/database.ts';
import { JobsService } from './jobs/jobs.service.ts';
import { MailSender } from './mail/mail-sender.ts';
import { PushSender } from './notifications/push-sender.ts';
import { RateLimitService } from './rate-limits/rate-limit.service.ts';
import { RealtimeService } from './realtime/realtime.service.ts';
import { ReceiptVerifier } from './receipts/receipt-verifier.ts';
import { KeyedHasher } from './security/keyed-hasher.ts';
import { SmsSender } from './sms/sms-sender.ts';
import { FileStorage } from './storage/file-storage.ts';
import { Clock } from './time/clock.ts';

/** Everything outside the process and its database. The entry point supplies it. */
export interface Adapters {
  clock: Clock;
  fileStorage: FileStorage;
  mailSender: MailSender;
  pushSender: PushSender;
  receiptVerifier: ReceiptVerifier;
  smsSender: SmsSender;
}

/** Makes the configuration, adapters and infrastructure injectable everywhere. */
@Module({})
export class PlatformModule {
  static register(
    configuration: Configuration,
    adapters: Adapters,
  ): DynamicModule {
    const providers = [
      { provide: Configuration, useValue: configuration },
      { provide: Clock, useValue: adapters.clock },
      { provide: FileStorage, useValue: adapters.fileStorage },
      { provide: MailSender, useValue: adapters.mailSender },
      { provide: PushSender, useValue: adapters.pushSender },
      { provide: ReceiptVerifier, useValue: adapters.receiptVerifier },
      { provide: SmsSender, useValue: adapters.smsSender },
      Database,
      JobsService,
      KeyedHasher,
      RateLimitService,
      RealtimeService,
    ];
    return {
      module: PlatformModule,
      global: true,
      providers,
      exports: providers,
    };
  }
}
