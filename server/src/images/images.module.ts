import { Module } from '@nestjs/common';
import { ImageFilesService } from './image-files.service.ts';

@Module({ providers: [ImageFilesService], exports: [ImageFilesService] })
export class ImagesModule {}
