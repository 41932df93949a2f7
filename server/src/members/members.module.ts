import { Module } from '@nestjs/common';
import { MembersRepository } from './members.repository.ts';
import { MembersService } from './members.service.ts';

@Module({
  providers: [MembersRepository, MembersService],
  exports: [MembersService],
})
export class MembersModule {}
