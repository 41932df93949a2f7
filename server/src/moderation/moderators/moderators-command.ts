import { Injectable } from '@nestjs/common';
import { AccountsService } from '../../accounts/accounts.service.ts';
import { type Identifier, parseIdentifier } from '../../accounts/identifier.ts';
import { StartupError } from '../../configuration/startup-error.ts';
import { Database } from '../../database/database.ts';
import { DEFAULT_LANGUAGE } from '../../http/common.schemas.ts';
import { getJapanDate } from '../../time/japan-calendar.ts';
import { ModeratorsRepository } from './moderators.repository.ts';

const USAGE =
  'Usage: npm run moderators -- list | create <e-mail address> | revoke <e-mail address>';

// Alerts go by e-mail, so a phone number cannot identify a moderator.
function parseEmail(text: string): Identifier {
  const identifier = parseIdentifier(text);
  if (identifier?.kind !== 'email') {
    throw new StartupError(`"${text}" is not an e-mail address.`);
  }
  return identifier;
}

@Injectable()
export class ModeratorsCommand {
  constructor(
    private readonly database: Database,
    private readonly repository: ModeratorsRepository,
    private readonly accounts: AccountsService,
  ) {}

  /** Returns the text to print. */
  async runCommand([
    action,
    email,
    ...extraArguments
  ]: string[]): Promise<string> {
    if (action === 'list' && email === undefined) {
      return this.listModerators();
    }
    if (email !== undefined && extraArguments.length === 0) {
      if (action === 'create') {
        return this.createModerator(parseEmail(email));
      }
      if (action === 'revoke') {
        return this.revokeModerator(parseEmail(email));
      }
    }
    throw new StartupError(USAGE);
  }

  private async listModerators(): Promise<string> {
    const moderators = await this.repository.listModerators(this.database);
    const lines = moderators.map(({ email, is_active, created_at }) =>
      [email, is_active ? 'active' : 'revoked', getJapanDate(created_at)].join(
        '\t',
      ),
    );
    return lines.join('\n') || 'No moderator exists.';
  }

  private createModerator(email: Identifier): Promise<string> {
    return this.database.runTransaction(async transaction => {
      const userId = await this.accounts.findOrCreateUser(
        transaction,
        email,
        DEFAULT_LANGUAGE,
        'moderator',
      );
      if (!(await this.repository.activateModerator(transaction, userId))) {
        throw new StartupError(
          `${email.value} belongs to a member. Use another address.`,
        );
      }
      return `${email.value} can now sign in as a moderator.`;
    });
  }

  private async revokeModerator(email: Identifier): Promise<string> {
    if (!(await this.repository.revokeModerator(this.database, email.value))) {
      throw new StartupError(`No moderator has the address ${email.value}.`);
    }
    return `${email.value} is revoked and signed out.`;
  }
}
