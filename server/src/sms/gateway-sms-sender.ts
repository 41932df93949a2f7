import { postToGateway } from '../http/post-to-gateway.ts';
import { SmsSender } from './sms-sender.ts';

export class GatewaySmsSender extends SmsSender {
  readonly isAvailable: boolean;

  constructor(private readonly url?: string, private readonly token?: string) {
    super();
    this.isAvailable = url !== undefined;
  }

  async send(phoneNumber: string, text: string): Promise<void> {
    if (this.url === undefined) {
      throw new Error('SMS_GATEWAY_URL is not set.');
    }
    await postToGateway(
      { url: this.url, token: this.token },
      { to: phoneNumber, text },
    );
  }
}
