import { Module } from '@nestjs/common';
import { AccountsController } from './accounts.controller.ts';
import { AccountsRepository } from './accounts.repository.ts';
import { AccountsService } from './accounts.service.ts';
import { IdentifiersRepository } from './identifiers.repository.ts';
import { IdentifiersService } from './identifiers.service.ts';
import { PreferencesRepository } from './preferences.repository.ts';
import { PreferencesService } from './preferences.service.ts';

@Module({
  controllers: [AccountsController],
  providers: [
    AccountsRepository,
    AccountsService,
    IdentifiersRepository,
    IdentifiersService,
    PreferencesRepository,
    PreferencesService,
  ],
  exports: [AccountsService, IdentifiersService, PreferencesService],
})
export class AccountsModule {}
