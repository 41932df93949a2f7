import { Body, Controller, Post } from '@nestjs/common';
import { type Account, accountSchema } from '../accounts/accounts.schemas.ts';
import {
  Access,
  type AuthenticatedUser,
  CurrentUser,
} from '../http/access.decorator.ts';
import { Responds } from '../http/responds.decorator.ts';
import {
  type Registration,
  registrationSchema,
} from './registration.schemas.ts';
import { RegistrationService } from './registration.service.ts';

@Controller('me')
export class RegistrationController {
  constructor(private readonly registration: RegistrationService) {}

  @Post()
  @Access('active_account')
  @Responds(201, accountSchema)
  registerMember(
    @CurrentUser() user: AuthenticatedUser,
    @Body({ schema: registrationSchema }) registration: Registration,
  ): Promise<Account> {
    return this.registration.registerMember(user.id, registration);
  }
}
