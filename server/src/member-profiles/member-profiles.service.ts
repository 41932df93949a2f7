import { Injectable } from '@nestjs/common';
import { NotFoundError } from '../http/api-error.ts';
import { PhotosService } from '../photos/photos.service.ts';
import { ProfilesService } from '../profiles/profiles.service.ts';
import { MemberCardsService } from '../search/member-cards.service.ts';
import type { MemberProfile } from './member-profiles.schemas.ts';

/** Composes the profile that one member sees of another. Each part applies the visibility rule itself. */
@Injectable()
export class MemberProfilesService {
  constructor(
    private readonly cards: MemberCardsService,
    private readonly profiles: ProfilesService,
    private readonly photos: PhotosService,
  ) {}

  async getMemberProfile(
    viewerId: string,
    memberId: string,
  ): Promise<MemberProfile> {
    const [card] = await this.cards.listCards(viewerId, [memberId]);
    if (!card) {
      throw new NotFoundError();
    }
    return {
      ...card,
      ...(await this.profiles.getVisibleProfile(viewerId, memberId)),
      photos: await this.photos.listVisiblePhotos(viewerId, memberId),
    };
  }
}
