import { Controller, Get, Param, Res, StreamableFile } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import type { Part } from '../../../avatar/part.ts';
import { AvatarArtService } from '../avatar-art/avatar-art.service.ts';
import { partSchema } from '../avatar-art/part.schemas.ts';
import { Access } from '../http/access.decorator.ts';
import { NotFoundError } from '../http/api-error.ts';
import { Responds, RespondsWithImage } from '../http/responds.decorator.ts';
import { AvatarImagesService } from './avatar-images.service.ts';
import {
  avatarCatalogSchema,
  avatarImageParamsSchema,
  itemImageParamsSchema,
  optionImageParamsSchema,
  partParamsSchema,
  type AvatarCatalogResponse,
  type AvatarImageParams,
  type ItemImageParams,
  type OptionImageParams,
  type PartParams,
} from './avatars.schemas.ts';

const IMMUTABLE = 'public, max-age=31536000, immutable';
const IMAGE_TYPE = 'image/webp';

function createImageFile(image: Buffer): StreamableFile {
  return new StreamableFile(image, { type: IMAGE_TYPE });
}

/** Drawings only, with no link to an account, so any cache may store them. */
@Controller()
@Access('public')
export class AvatarAssetsController {
  constructor(
    private readonly artService: AvatarArtService,
    private readonly images: AvatarImagesService,
  ) {}

  @Get('avatar-catalog')
  @Responds(200, avatarCatalogSchema)
  getCatalog(): AvatarCatalogResponse {
    return { version: this.artService.version, ...this.artService.art.catalog };
  }

  @Get('avatar-images/:avatar_hash/:variant')
  @RespondsWithImage(IMAGE_TYPE)
  async getAvatarImage(
    @Param({ schema: avatarImageParamsSchema }) params: AvatarImageParams,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<StreamableFile> {
    const image = await this.images.getAvatarImage(params);
    reply.header('cache-control', IMMUTABLE);
    return createImageFile(image);
  }

  @Get('avatar-art/:version/:frame/parts/:kind/:slug')
  @Responds(200, partSchema)
  getPart(
    @Param({ schema: partParamsSchema })
    { version, frame, kind, slug }: PartParams,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Part {
    const part = this.artService.art.parts[frame][`${kind}/${slug}`];
    if (!part) {
      throw new NotFoundError();
    }
    this.setArtCacheControl(reply, version);
    return part;
  }

  @Get('avatar-art/:version/:frame/items/:item_id')
  @RespondsWithImage(IMAGE_TYPE)
  async getItemImage(
    @Param({ schema: itemImageParamsSchema }) params: ItemImageParams,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<StreamableFile> {
    const image = await this.images.getItemImage(params);
    this.setArtCacheControl(reply, params.version);
    return createImageFile(image);
  }

  @Get('avatar-art/:version/:frame/options/:kind/:slug')
  @RespondsWithImage(IMAGE_TYPE)
  async getOptionImage(
    @Param({ schema: optionImageParamsSchema }) params: OptionImageParams,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<StreamableFile> {
    const image = await this.images.getOptionImage(params);
    this.setArtCacheControl(reply, params.version);
    return createImageFile(image);
  }

  // An app with an outdated catalog gets the current art, but must not cache it.
  private setArtCacheControl(
    reply: FastifyReply,
    requestedVersion: string,
  ): void {
    reply.header(
      'cache-control',
      requestedVersion === this.artService.version ? IMMUTABLE : 'no-store',
    );
  }
}
