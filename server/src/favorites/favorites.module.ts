import { Module } from '@nestjs/common';
import { MembersModule } from '../members/members.module.ts';
import { SearchModule } from '../search/search.module.ts';
import { FavoritesController } from './favorites.controller.ts';
import { FavoritesRepository } from './favorites.repository.ts';
import { FavoritesService } from './favorites.service.ts';

@Module({
  imports: [MembersModule, SearchModule],
  controllers: [FavoritesController],
  providers: [FavoritesRepository, FavoritesService],
})
export class FavoritesModule {}
