import { Module } from '@nestjs/common';
import { MemberCardsRepository } from './member-cards.repository.ts';
import { MemberCardsService } from './member-cards.service.ts';
import { SearchCursorsService } from './search-cursors.service.ts';
import { SearchIndexService } from './search-index.service.ts';
import { SearchController } from './search.controller.ts';
import { SearchRepository } from './search.repository.ts';
import { SearchService } from './search.service.ts';

@Module({
  controllers: [SearchController],
  providers: [
    MemberCardsRepository,
    MemberCardsService,
    SearchCursorsService,
    SearchIndexService,
    SearchRepository,
    SearchService,
  ],
  exports: [MemberCardsService],
})
export class SearchModule {}
