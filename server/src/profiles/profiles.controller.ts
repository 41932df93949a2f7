import { Body, Controller, Get, Patch } from '@nestjs/common';
import {
  Access,
  type AuthenticatedUser,
  CurrentUser,
} from '../http/access.decorator.ts';
import { Responds } from '../http/responds.decorator.ts';
import {
  type OwnProfile,
  ownProfileSchema,
  type ProfileChanges,
  profileChangesSchema,
} from './profiles.schemas.ts';
import { ProfilesService } from './profiles.service.ts';

@Controller('me/profile')
export class ProfilesController {
  constructor(private readonly profiles: ProfilesService) {}

  @Get()
  @Access('member')
  @Responds(200, ownProfileSchema)
  getOwnProfile(@CurrentUser() user: AuthenticatedUser): Promise<OwnProfile> {
    return this.profiles.getOwnProfile(user.id);
  }

  @Patch()
  @Access('member')
  @Responds(200, ownProfileSchema)
  updateProfile(
    @CurrentUser() user: AuthenticatedUser,
    @Body({ schema: profileChangesSchema }) changes: ProfileChanges,
  ): Promise<OwnProfile> {
    return this.profiles.updateProfile(user.id, changes);
  }
}
