import { Module } from '@nestjs/common';
import { AvatarArtModule } from '../avatar-art/avatar-art.module.ts';
import { InventoryController } from './inventory.controller.ts';
import { InventoryRepository } from './inventory.repository.ts';
import { InventoryService } from './inventory.service.ts';

@Module({
  imports: [AvatarArtModule],
  controllers: [InventoryController],
  providers: [InventoryRepository, InventoryService],
  exports: [InventoryService],
})
export class InventoryModule {}
