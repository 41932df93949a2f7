import { createTransport, type Transporter } from 'nodemailer';
import { type Mail, MailSender } from './mail-sender.ts';

// Below the app's 15-second request timeout.
const SMTP_TIMEOUT_MS = 10_000;

export class SmtpMailSender extends MailSender {
  private readonly transporter: Transporter;

  constructor(smtpUrl: string, private readonly from: string) {
    super();
    this.transporter = createTransport({
      url: smtpUrl,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    });
  }

  async send(mail: Mail): Promise<void> {
    await this.transporter.sendMail({ ...mail, from: this.from });
  }
}
