import { type DynamicModule, Module } from '@nestjs/common';
import { DevWalletController } from './dev-wallet.controller.ts';
import { DevController } from './dev.controller.ts';
import { MessageRecorder } from './fakes/fake-senders.ts';

@Module({ controllers: [DevController, DevWalletController] })
export class DevModule {
  static register(recorder: MessageRecorder): DynamicModule {
    return {
      module: DevModule,
      providers: [{ provide: MessageRecorder, useValue: recorder }],
    };
  }
}
