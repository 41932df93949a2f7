import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.ts';
import type { Queryable } from '../database/queryable.ts';
import type { AuthenticatedUser } from '../http/access.decorator.ts';
import { DevicesRepository } from './devices.repository.ts';
import { type Device, PushSender } from './push-sender.ts';

export interface Push {
  title: string;
  body: string;
  data: Record<string, string>;
}

@Injectable()
export class PushService {
  constructor(
    private readonly database: Database,
    private readonly devices: DevicesRepository,
    private readonly pushSender: PushSender,
  ) {}

  async registerDevice(user: AuthenticatedUser, device: Device): Promise<void> {
    await this.database.runTransaction(transaction =>
      this.devices.replaceDevice(transaction, user, device),
    );
    await this.pushSender.register(device.token, device.platform);
  }

  async hasDevice(queryable: Queryable, userId: string): Promise<boolean> {
    const devices = await this.devices.listDevices(queryable, userId);
    return devices.length > 0;
  }

  /** Throws when the gateway fails, so call it from a job, which is retried. */
  async sendPush(userId: string, { title, body, data }: Push): Promise<void> {
    const devices = await this.devices.listDevices(this.database, userId);
    if (devices.length > 0) {
      await this.pushSender.send(userId, title, body, { devices, data });
    }
  }
}
