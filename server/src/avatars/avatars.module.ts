import { Module } from '@nestjs/common';
import { AvatarArtModule } from '../avatar-art/avatar-art.module.ts';
import { InventoryModule } from '../inventory/inventory.module.ts';
import { AvatarAssetsController } from './avatar-assets.controller.ts';
import { AvatarImagesService } from './avatar-images.service.ts';
import { AvatarsController } from './avatars.controller.ts';
import { AvatarsRepository } from './avatars.repository.ts';
import { AvatarsService } from './avatars.service.ts';
import { ImageCacheService } from './image-cache.service.ts';

@Module({
  imports: [AvatarArtModule, InventoryModule],
  controllers: [AvatarAssetsController, AvatarsController],
  providers: [
    AvatarImagesService,
    AvatarsRepository,
    AvatarsService,
    ImageCacheService,
  ],
  exports: [AvatarsService],
})
export class AvatarsModule {}
