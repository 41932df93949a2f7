import { Controller, Delete, Get, Param, Put, Query } from '@nestjs/common';
import {
  Access,
  type AuthenticatedUser,
  CurrentUser,
} from '../http/access.decorator.ts';
import { idSchema } from '../http/common.schemas.ts';
import {
  createPageSchema,
  type Page,
  type PageQuery,
  pageQuerySchema,
} from '../http/pagination.ts';
import { Responds } from '../http/responds.decorator.ts';
import { type MemberCard, memberCardSchema } from '../search/search.schemas.ts';
import { FavoritesService } from './favorites.service.ts';

const favoritePageSchema = createPageSchema(memberCardSchema).meta({
  id: 'FavoritePage',
});

@Controller('favorites')
@Access('member')
export class FavoritesController {
  constructor(private readonly favorites: FavoritesService) {}

  @Get()
  @Responds(200, favoritePageSchema)
  listFavorites(
    @CurrentUser() user: AuthenticatedUser,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<MemberCard>> {
    return this.favorites.listFavorites(user.id, query);
  }

  @Put(':member_id')
  @Responds(204)
  addFavorite(
    @CurrentUser() user: AuthenticatedUser,
    @Param('member_id', { schema: idSchema }) memberId: string,
  ): Promise<void> {
    return this.favorites.addFavorite(user.id, memberId);
  }

  @Delete(':member_id')
  @Responds(204)
  removeFavorite(
    @CurrentUser() user: AuthenticatedUser,
    @Param('member_id', { schema: idSchema }) memberId: string,
  ): Promise<void> {
    return this.favorites.removeFavorite(user.id, memberId);
  }
}
