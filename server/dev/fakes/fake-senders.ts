import { type Mail, MailSender } from '../../src/mail/mail-sender.ts';
import { SmsSender } from '../../src/sms/sms-sender.ts';

export interface SentCode {
  identifier: string;
  code: string;
}

/** What the fake e-mail and SMS senders were given, newest first. */
export class MessageRecorder {
  readonly messages: Mail[] = [];

  constructor(private readonly onMessage: (message: Mail) => void = () => {}) {}

  recordMessage(message: Mail): Promise<void> {
    this.messages.unshift(message);
    this.onMessage(message);
    return Promise.resolve();
  }

  listCodes(): SentCode[] {
    return this.messages.flatMap(({ to, text }) => {
      const code = /\b\d{6}\b/.exec(text)?.[0];
      return code ? [{ identifier: to, code }] : [];
    });
  }

  findLatestCode(identifier: string): string | undefined {
    return this.listCodes().find(sent => sent.identifier === identifier)?.code;
  }
}

export class FakeMailSender extends MailSender {
  constructor(private readonly recorder: MessageRecorder) {
    super();
  }

  send(mail: Mail): Promise<void> {
    return this.recorder.recordMessage(mail);
  }
}

export class FakeSmsSender extends SmsSender {
  readonly isAvailable = true;

  constructor(private readonly recorder: MessageRecorder) {
    super();
  }

  send(phoneNumber: string, text: string): Promise<void> {
    return this.recorder.recordMessage({
      to: phoneNumber,
      subject: 'SMS',
      text,
    });
  }
}
