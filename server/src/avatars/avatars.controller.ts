import { Body, Controller, Delete, Get, Param, Put } from '@nestjs/common';
import type { Appearance } from '../../../avatar/appearance.ts';
import {
  Access,
  CurrentUser,
  type AuthenticatedUser,
} from '../http/access.decorator.ts';
import { idSchema } from '../http/common.schemas.ts';
import { Responds } from '../http/responds.decorator.ts';
import {
  appearanceSchema,
  avatarSchema,
  outfitIndexSchema,
  savedOutfitsSchema,
  saveOutfitRequestSchema,
  type Avatar,
  type SavedOutfits,
  type SaveOutfitRequest,
} from './avatars.schemas.ts';
import { AvatarsService } from './avatars.service.ts';

@Controller()
@Access('member')
export class AvatarsController {
  constructor(private readonly avatars: AvatarsService) {}

  @Get('members/:id/avatar')
  @Responds(200, avatarSchema)
  getAvatar(
    @CurrentUser() user: AuthenticatedUser,
    @Param('id', { schema: idSchema }) memberId: string,
  ): Promise<Avatar> {
    return this.avatars.getVisibleAvatar(user.id, memberId);
  }

  @Put('me/avatar')
  @Responds(200, avatarSchema)
  saveAvatar(
    @CurrentUser() user: AuthenticatedUser,
    @Body({ schema: appearanceSchema }) appearance: Appearance,
  ): Promise<Avatar> {
    return this.avatars.saveAvatar(user.id, appearance);
  }

  @Get('me/outfits')
  @Responds(200, savedOutfitsSchema)
  listOutfits(@CurrentUser() user: AuthenticatedUser): Promise<SavedOutfits> {
    return this.avatars.listOutfits(user.id);
  }

  @Put('me/outfits/:index')
  @Responds(200, savedOutfitsSchema)
  saveOutfit(
    @CurrentUser() user: AuthenticatedUser,
    @Param('index', { schema: outfitIndexSchema }) index: number,
    @Body({ schema: saveOutfitRequestSchema }) request: SaveOutfitRequest,
  ): Promise<SavedOutfits> {
    return this.avatars.saveOutfit(user.id, index, request.equipped);
  }

  @Delete('me/outfits/:index')
  @Responds(200, savedOutfitsSchema)
  deleteOutfit(
    @CurrentUser() user: AuthenticatedUser,
    @Param('index', { schema: outfitIndexSchema }) index: number,
  ): Promise<SavedOutfits> {
    return this.avatars.deleteOutfit(user.id, index);
  }
}
