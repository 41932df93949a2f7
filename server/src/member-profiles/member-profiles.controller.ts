import { Controller, Get, Param } from '@nestjs/common';
import {
  Access,
  type AuthenticatedUser,
  CurrentUser,
} from '../http/access.decorator.ts';
import { idSchema } from '../http/common.schemas.ts';
import { Responds } from '../http/responds.decorator.ts';
import {
  type MemberProfile,
  memberProfileSchema,
} from './member-profiles.schemas.ts';
import { MemberProfilesService } from './member-profiles.service.ts';

@Controller('members')
@Access('member')
export class MemberProfilesController {
  constructor(private readonly memberProfiles: MemberProfilesService) {}

  @Get(':id')
  @Responds(200, memberProfileSchema)
  getMemberProfile(
    @CurrentUser() user: AuthenticatedUser,
    @Param('id', { schema: idSchema }) memberId: string,
  ): Promise<MemberProfile> {
    return this.memberProfiles.getMemberProfile(user.id, memberId);
  }
}
