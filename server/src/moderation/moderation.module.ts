import { Module } from '@nestjs/common';
import { WarningsModule } from '../warnings/warnings.module.ts';

@Module({ imports: [WarningsModule] })
export class ModerationModule {}
