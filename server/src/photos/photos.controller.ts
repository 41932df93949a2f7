import {
  Controller,
  Delete,
  Get,
  Param,
  Post,
  Query,
  Req,
  StreamableFile,
} from '@nestjs/common';
import type { FastifyRequest } from 'fastify';
import {
  Access,
  type AuthenticatedUser,
  CurrentUser,
} from '../http/access.decorator.ts';
import { idSchema } from '../http/common.schemas.ts';
import { Responds, RespondsWithImage } from '../http/responds.decorator.ts';
import {
  AcceptsImageUpload,
  readImageUpload,
} from '../images/read-image-upload.ts';
import {
  type OwnPhoto,
  ownPhotoListSchema,
  ownPhotoSchema,
  type PhotoSize,
  photoQuerySchema,
  photoUploadSchema,
} from './photos.schemas.ts';
import { PhotosService } from './photos.service.ts';

@Controller()
export class PhotosController {
  constructor(private readonly photos: PhotosService) {}

  @Get('me/photos')
  @Access('member')
  @Responds(200, ownPhotoListSchema)
  async listOwnPhotos(
    @CurrentUser() user: AuthenticatedUser,
  ): Promise<{ items: OwnPhoto[] }> {
    return { items: await this.photos.listOwnPhotos(user.id) };
  }

  @Post('me/photos')
  @Access('member')
  @AcceptsImageUpload(photoUploadSchema)
  @Responds(201, ownPhotoSchema)
  async addPhoto(
    @CurrentUser() user: AuthenticatedUser,
    @Req() request: FastifyRequest,
  ): Promise<OwnPhoto> {
    const { file, fields } = await readImageUpload(request, photoUploadSchema);
    return this.photos.addPhoto(user.id, file, fields);
  }

  @Delete('me/photos/:id')
  @Access('member')
  @Responds(204)
  deletePhoto(
    @CurrentUser() user: AuthenticatedUser,
    @Param('id', { schema: idSchema }) photoId: string,
  ): Promise<void> {
    return this.photos.deletePhoto(user.id, photoId);
  }

  @Get('photos/:id')
  @Access('member')
  @RespondsWithImage('image/jpeg')
  async readPhoto(
    @CurrentUser() user: AuthenticatedUser,
    @Param('id', { schema: idSchema }) photoId: string,
    @Query({ schema: photoQuerySchema }) { size }: { size: PhotoSize },
  ): Promise<StreamableFile> {
    const content = await this.photos.readPhoto(user.id, photoId, size);
    return new StreamableFile(content, { type: 'image/jpeg' });
  }
}
