import type { Configuration } from '../src/configuration/configuration.ts';
import type { Adapters } from '../src/platform.module.ts';
import { DirectoryFileStorage } from '../src/storage/directory-file-storage.ts';
import { AdjustableClock } from './fakes/adjustable-clock.ts';
import { FakeReceiptVerifier } from './fakes/fake-receipt-verifier.ts';
import {
  FakeMailSender,
  FakeSmsSender,
  MessageRecorder,
} from './fakes/fake-senders.ts';
import { RecordingPushSender } from './fakes/recording-push-sender.ts';

export interface DevAdapters extends Adapters {
  clock: AdjustableClock;
  pushSender: RecordingPushSender;
}

export function createDevAdapters(
  { settings }: Configuration,
  recorder = new MessageRecorder(),
): DevAdapters {
  return {
    clock: new AdjustableClock(),
    fileStorage: new DirectoryFileStorage(settings.STORAGE_DIRECTORY),
    mailSender: new FakeMailSender(recorder),
    pushSender: new RecordingPushSender(),
    receiptVerifier: new FakeReceiptVerifier(),
    smsSender: new FakeSmsSender(recorder),
  };
}
