import { Module } from '@nestjs/common';
import { AvatarArtService } from './avatar-art.service.ts';

@Module({ providers: [AvatarArtService], exports: [AvatarArtService] })
export class AvatarArtModule {}
