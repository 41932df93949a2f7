import { type INestApplication, Logger } from '@nestjs/common';
import { IoAdapter } from '@nestjs/platform-socket.io';
import { createAdapter } from '@socket.io/postgres-adapter';
import type pg from 'pg';
import type { Server, ServerOptions } from 'socket.io';
import type { Configuration } from '../configuration/configuration.ts';
import { describeError } from '../logging/describe-error.ts';
import { createAdapterPool } from './create-adapter-pool.ts';

export const MAX_SOCKET_PAYLOAD_BYTES = 64 * 1024;

export class SocketAdapter extends IoAdapter {
  private readonly adapterPool?: pg.Pool;

  constructor(application: INestApplication, { settings }: Configuration) {
    super(application, { gracefulShutdown: true, maxWaitingMessages: 100 });
    // The PostgreSQL adapter costs a NOTIFY per event, so one process omits it.
    if (settings.IS_MULTI_PROCESS) {
      this.adapterPool = createAdapterPool(
        settings.DATABASE_URL,
        logAdapterError,
      );
    }
  }

  createIOServer(port: number, options?: ServerOptions): Server {
    const server = super.createIOServer(port, {
      ...options,
      transports: ['websocket'],
      serveClient: false,
      maxHttpBufferSize: MAX_SOCKET_PAYLOAD_BYTES,
    } as ServerOptions);
    if (this.adapterPool) {
      server.adapter(
        createAdapter(this.adapterPool, { errorHandler: logAdapterError }),
      );
    }
    return server;
  }

  async dispose(): Promise<void> {
    await this.adapterPool?.end();
  }
}

function logAdapterError(error: Error): void {
  Logger.error(describeError(error), SocketAdapter.name);
}
