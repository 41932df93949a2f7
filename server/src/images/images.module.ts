import { Module } from '@nestjs/common';
import { ImageFilesService } from './image-files.service.ts';
import { UnreferencedFilesRepository } from './unreferenced-files.repository.ts';

@Module({
  providers: [ImageFilesService, UnreferencedFilesRepository],
  exports: [ImageFilesService],
})
export class ImagesModule {}
