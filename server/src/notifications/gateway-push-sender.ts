import { postToGateway } from '../http/post-to-gateway.ts';
import {
  type DevicePlatform,
  type PushDelivery,
  PushSender,
} from './push-sender.ts';

/** Posts to the operator's push gateway. Without a `url`, no push is sent. */
export class GatewayPushSender extends PushSender {
  constructor(private readonly url?: string, private readonly token?: string) {
    super();
  }

  async register(token: string, platform: DevicePlatform): Promise<void> {
    await this.postRequest({ action: 'register', token, platform });
  }

  async send(
    userId: string,
    title: string,
    body: string,
    delivery: PushDelivery,
  ): Promise<void> {
    await this.postRequest({
      action: 'send',
      user_id: userId,
      title,
      body,
      ...delivery,
    });
  }

  private async postRequest(body: object): Promise<void> {
    if (this.url !== undefined) {
      await postToGateway({ url: this.url, token: this.token }, body);
    }
  }
}
