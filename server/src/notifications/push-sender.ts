export type DevicePlatform = 'ios' | 'android';

export interface Device {
  token: string;
  platform: DevicePlatform;
}

export interface PushDelivery {
  /** The devices that the user is signed in on. */
  devices: Device[];
  /** Tells the app which screen to open. */
  data: Record<string, string>;
}

export abstract class PushSender {
  abstract register(token: string, platform: DevicePlatform): Promise<void>;
  abstract send(
    userId: string,
    title: string,
    body: string,
    delivery: PushDelivery,
  ): Promise<void>;
}
