import { Body, Controller, Put } from '@nestjs/common';
import { type Account, accountSchema } from '../accounts/accounts.schemas.ts';
import {
  type IdentifierProof,
  identifierProofSchema,
} from '../auth/auth.schemas.ts';
import {
  Access,
  type AuthenticatedUser,
  CurrentUser,
} from '../http/access.decorator.ts';
import { Responds } from '../http/responds.decorator.ts';
import { IdentifierChangeService } from './identifier-change.service.ts';

@Controller('me/identifier')
export class IdentifierChangeController {
  constructor(private readonly identifierChange: IdentifierChangeService) {}

  @Put()
  @Access('member')
  @Responds(200, accountSchema)
  changeIdentifier(
    @CurrentUser() user: AuthenticatedUser,
    @Body({ schema: identifierProofSchema }) proof: IdentifierProof,
  ): Promise<Account> {
    return this.identifierChange.changeIdentifier(user.id, proof);
  }
}
