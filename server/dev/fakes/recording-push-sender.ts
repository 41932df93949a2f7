import {
  type Device,
  type DevicePlatform,
  type PushDelivery,
  PushSender,
} from '../../src/notifications/push-sender.ts';

export interface RecordedPush extends PushDelivery {
  userId: string;
  title: string;
  body: string;
}

/** Records pushes in memory instead of sending them. */
export class RecordingPushSender extends PushSender {
  readonly registeredDevices: Device[] = [];
  private readonly pushes: RecordedPush[] = [];

  register(token: string, platform: DevicePlatform): Promise<void> {
    this.registeredDevices.push({ token, platform });
    return Promise.resolve();
  }

  send(
    userId: string,
    title: string,
    body: string,
    delivery: PushDelivery,
  ): Promise<void> {
    this.pushes.push({ userId, title, body, ...delivery });
    return Promise.resolve();
  }

  listPushes(userId: string): RecordedPush[] {
    return this.pushes.filter(push => push.userId === userId);
  }
}
