import { Injectable } from '@nestjs/common';
import type { Identifier } from '../accounts/identifier.ts';
import { MailSender } from '../mail/mail-sender.ts';
import { SmsSender } from '../sms/sms-sender.ts';
import type { AccountMessage } from './account-messages.ts';

/** Sends plain text by e-mail or SMS, according to the identifier's kind. */
@Injectable()
export class AccountMessageSender {
  constructor(
    private readonly mailSender: MailSender,
    private readonly smsSender: SmsSender,
  ) {}

  sendMessage(identifier: Identifier, message: AccountMessage): Promise<void> {
    return identifier.kind === 'email'
      ? this.mailSender.send({ to: identifier.value, ...message })
      : this.smsSender.send(identifier.value, message.text);
  }
}
