import { Body, Controller, Get, Patch } from '@nestjs/common';
import {
  Access,
  type AuthenticatedUser,
  CurrentUser,
} from '../http/access.decorator.ts';
import { Responds } from '../http/responds.decorator.ts';
import { type Account, accountSchema } from './accounts.schemas.ts';
import { AccountsService } from './accounts.service.ts';
import {
  type PreferenceChanges,
  preferenceChangesSchema,
  type Preferences,
  preferencesSchema,
} from './preferences.schemas.ts';
import { PreferencesService } from './preferences.service.ts';

@Controller('me')
export class AccountsController {
  constructor(
    private readonly accounts: AccountsService,
    private readonly preferences: PreferencesService,
  ) {}

  @Get()
  @Access('account')
  @Responds(200, accountSchema)
  getAccount(@CurrentUser() user: AuthenticatedUser): Promise<Account> {
    return this.accounts.getAccount(user.id);
  }

  @Get('preferences')
  @Access('active_account')
  @Responds(200, preferencesSchema)
  getPreferences(@CurrentUser() user: AuthenticatedUser): Promise<Preferences> {
    return this.preferences.getPreferences(user.id);
  }

  @Patch('preferences')
  @Access('active_account')
  @Responds(200, preferencesSchema)
  updatePreferences(
    @CurrentUser() user: AuthenticatedUser,
    @Body({ schema: preferenceChangesSchema }) changes: PreferenceChanges,
  ): Promise<Preferences> {
    return this.preferences.updatePreferences(user.id, changes);
  }
}
