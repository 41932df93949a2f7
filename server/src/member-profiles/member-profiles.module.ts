import { Module } from '@nestjs/common';
import { PhotosModule } from '../photos/photos.module.ts';
import { ProfilesModule } from '../profiles/profiles.module.ts';
import { SearchModule } from '../search/search.module.ts';
import { MemberProfilesController } from './member-profiles.controller.ts';
import { MemberProfilesService } from './member-profiles.service.ts';

@Module({
  imports: [PhotosModule, ProfilesModule, SearchModule],
  controllers: [MemberProfilesController],
  providers: [MemberProfilesService],
})
export class MemberProfilesModule {}
