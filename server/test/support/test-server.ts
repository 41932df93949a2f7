import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Abstract, Type } from '@nestjs/common';
import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import type { InjectOptions } from 'fastify';
import { io, type Socket } from 'socket.io-client';
import { afterAll, afterEach, beforeAll, inject } from 'vitest';
import {
  createDevAdapters,
  type DevAdapters,
} from '../../dev/create-dev-adapters.ts';
import {
  createDatabase,
  dropDatabase,
  replaceDatabaseName,
} from '../../dev/database-admin.ts';
import {
  createDevConfiguration,
  DEV_DATABASE_URL,
} from '../../dev/dev-configuration.ts';
import { MessageRecorder } from '../../dev/fakes/fake-senders.ts';
import {
  type AccessTokenClaims,
  AccessTokensService,
} from '../../src/auth/access-tokens.service.ts';
import type { Environment } from '../../src/configuration/configuration.ts';
import { createApplication } from '../../src/create-application.ts';
import { Database } from '../../src/database/database.ts';
import type { Adapters } from '../../src/platform.module.ts';

export interface TestAccount {
  id: string;
  identifier: string;
  claims: AccessTokenClaims;
}

export interface RequestOptions {
  /** The signed-in caller. Its token is signed at the clock's current time. */
  as?: TestAccount;
  body?: InjectOptions['payload'];
  query?: InjectOptions['query'];
  headers?: InjectOptions['headers'];
}

export interface TestServerOptions {
  environment?: Environment;
  adapters?: Partial<Omit<Adapters, 'clock'>>;
}

/** The real application on a loopback port, with the dev entry's fakes. */
export class TestServer {
  readonly recorder = new MessageRecorder();
  application!: NestFastifyApplication;
  adapters!: DevAdapters;
  environment!: Environment;
  url!: string;
  private readonly sockets: Socket[] = [];

  get database() {
    return this.get(Database);
  }

  get clock() {
    return this.adapters.clock;
  }

  get<Service>(token: Type<Service> | Abstract<Service>): Service {
    return this.application.get(token);
  }

  async start({ environment = {}, adapters }: TestServerOptions) {
    this.environment = environment;
    const configuration = createDevConfiguration(environment);
    this.adapters = {
      ...createDevAdapters(configuration, this.recorder),
      ...adapters,
    } as DevAdapters;
    this.application = await createApplication({
      configuration,
      adapters: this.adapters,
    });
    await this.application.listen(0, '127.0.0.1');
    this.url = await this.application.getUrl();
  }

  async stop() {
    this.closeSockets();
    await this.application.close();
  }

  createAccessToken(account: TestAccount) {
    return this.get(AccessTokensService).signToken(account.claims);
  }

  /** `path` omits the /api/v1 prefix. A FormData body is sent as multipart. */
  async request(
    method: InjectOptions['method'],
    path: string,
    options: RequestOptions = {},
  ) {
    const response = await this.application.inject({
      method,
      url: `/api/v1${path}`,
      query: options.query,
      payload: options.body,
      headers: {
        ...(options.as && {
          authorization: `Bearer ${this.createAccessToken(options.as)}`,
        }),
        ...options.headers,
      },
    });
    const isJson = String(response.headers['content-type']).includes('json');
    return {
      status: response.statusCode,
      headers: response.headers,
      body: isJson ? response.json() : undefined,
      content: response.rawPayload,
    };
  }

  /** Resolves once connected, or rejects with the handshake's refusal. */
  connectSocket(account: TestAccount): Promise<Socket> {
    const socket = io(this.url, {
      transports: ['websocket'],
      auth: { token: this.createAccessToken(account) },
      reconnection: false,
      forceNew: true,
    });
    this.sockets.push(socket);
    return new Promise((resolve, reject) => {
      socket.once('connect', () => resolve(socket));
      socket.once('connect_error', reject);
    });
  }

  closeSockets() {
    this.sockets.splice(0).forEach(socket => socket.close());
  }
}

/** Runs a server with a database and storage directory of its own for the test file. */
export function useTestServer(options: TestServerOptions = {}): TestServer {
  const server = new TestServer();
  const databaseUrl = replaceDatabaseName(
    DEV_DATABASE_URL,
    `yuito_test_${randomBytes(6).toString('hex')}`,
  );
  let storageDirectory: string;

  beforeAll(async () => {
    await createDatabase(databaseUrl, inject('templateDatabaseName'));
    storageDirectory = await mkdtemp(join(tmpdir(), 'yuito-test-'));
    await server.start({
      ...options,
      environment: {
        DATABASE_URL: databaseUrl,
        STORAGE_DIRECTORY: storageDirectory,
        ...options.environment,
      },
    });
  });
  afterEach(() => {
    server.closeSockets();
    server.clock.resetTime();
  });
  afterAll(async () => {
    await server.stop();
    await dropDatabase(databaseUrl);
    await rm(storageDirectory, { recursive: true });
  });
  return server;
}

export function waitForEvent<Payload>(
  socket: Socket,
  event: string,
): Promise<Payload> {
  return new Promise(resolve => socket.once(event, resolve));
}
