import { type DynamicModule, Module } from '@nestjs/common';
import { DevController } from './dev.controller.ts';
import { MessageRecorder } from './fakes/fake-senders.ts';

@Module({ controllers: [DevController] })
export class DevModule {
  static register(recorder: MessageRecorder): DynamicModule {
    return {
      module: DevModule,
      providers: [{ provide: MessageRecorder, useValue: recorder }],
    };
  }
}
