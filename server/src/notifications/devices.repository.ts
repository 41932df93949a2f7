import { Injectable } from '@nestjs/common';
import type { Transaction } from '../database/database.ts';
import type { Queryable } from '../database/queryable.ts';
import type { AuthenticatedUser } from '../http/access.decorator.ts';
import type { Device } from './push-sender.ts';

@Injectable()
export class DevicesRepository {
  /** Replaces the session's token, and takes the token from any earlier owner. */
  async replaceDevice(
    transaction: Transaction,
    user: AuthenticatedUser,
    device: Device,
  ): Promise<void> {
    await transaction.acquireLock(`device:${user.sessionId}`);
    await transaction.query('DELETE FROM devices WHERE session_id = $1', [
      user.sessionId,
    ]);
    await transaction.query(
      `INSERT INTO devices (push_token, platform, user_id, session_id)
       VALUES ($1, $2, $3, $4)
       ON CONFLICT (push_token) DO UPDATE SET platform = $2, user_id = $3, session_id = $4`,
      [device.token, device.platform, user.id, user.sessionId],
    );
  }

  listDevices(queryable: Queryable, userId: string): Promise<Device[]> {
    return queryable.query(
      'SELECT push_token AS token, platform FROM devices WHERE user_id = $1',
      [userId],
    );
  }
}
