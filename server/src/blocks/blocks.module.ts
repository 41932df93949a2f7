import { Module } from '@nestjs/common';
import { RelationshipsModule } from '../relationships/relationships.module.ts';
import { BlocksController } from './blocks.controller.ts';
import { BlocksRepository } from './blocks.repository.ts';
import { BlocksService } from './blocks.service.ts';

@Module({
  imports: [RelationshipsModule],
  controllers: [BlocksController],
  providers: [BlocksRepository, BlocksService],
  exports: [BlocksService],
})
export class BlocksModule {}
