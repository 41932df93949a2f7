import { Controller, Delete } from '@nestjs/common';
import {
  Access,
  type AuthenticatedUser,
  CurrentUser,
} from '../http/access.decorator.ts';
import { Responds } from '../http/responds.decorator.ts';
import { AccountDeletionService } from './account-deletion.service.ts';

@Controller('me')
export class AccountDeletionController {
  constructor(private readonly deletion: AccountDeletionService) {}

  @Delete()
  @Access('account')
  @Responds(204)
  deleteAccount(@CurrentUser() user: AuthenticatedUser): Promise<void> {
    return this.deletion.deleteAccount(user.id);
  }
}
