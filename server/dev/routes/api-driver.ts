import type { INestApplication } from '@nestjs/common';
import { SessionsService } from '../../src/auth/sessions.service.ts';
import { Database } from '../../src/database/database.ts';
import { API_PREFIX } from '../../src/http/create-http-adapter.ts';
import {
  createDemoAccount,
  createDemoMember,
  type MemberOptions,
} from '../demo/accounts.ts';
import type { DemoAccount } from '../demo/demo-context.ts';
import type { MessageRecorder } from '../fakes/fake-senders.ts';

export interface SignedInAccount extends DemoAccount {
  access_token: string;
  refresh_token: string;
}

export interface RouteRequest {
  as?: SignedInAccount;
  path?: Record<string, string>;
  query?: Record<string, string>;
  /** FormData is sent as multipart, and anything else as JSON. */
  body?: unknown;
}

export interface RouteResponse {
  status: number;
  mediaType?: string;
  text: string;
}

export type Identified = { id: string };

/** Calls the routes of a listening application by name, and creates accounts in it. */
export class ApiDriver {
  constructor(
    readonly services: INestApplication,
    readonly url: string,
    readonly recorder: MessageRecorder,
  ) {}

  get database(): Database {
    return this.services.get(Database);
  }

  async sendRequest(
    routeName: string,
    { as, path = {}, query, body }: RouteRequest,
  ): Promise<RouteResponse> {
    const [method, template = ''] = routeName.split(' ');
    const pathname = template.replace(/\{(\w+)\}/g, (_match, name: string) =>
      encodeURIComponent((path[name] ?? '').toWellFormed()),
    );
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(
      `${this.url}/${API_PREFIX}${pathname}?${new URLSearchParams(
        query,
      ).toString()}`,
      {
        method,
        headers: {
          ...(as && { authorization: `Bearer ${as.access_token}` }),
          ...(isJson && { 'content-type': 'application/json' }),
        },
        body: isJson ? JSON.stringify(body) : body,
      },
    );
    return {
      status: response.status,
      mediaType: response.headers.get('content-type')?.split(';')[0],
      text: await response.text(),
    };
  }

  /** Returns the JSON body, and throws unless the status is 2xx. */
  async callRoute<Body = Identified>(
    routeName: string,
    request: RouteRequest,
  ): Promise<Body> {
    const { status, mediaType, text } = await this.sendRequest(
      routeName,
      request,
    );
    if (status >= 300) {
      throw new Error(`${routeName} answered ${status}: ${text}`);
    }
    return (
      mediaType === 'application/json' ? JSON.parse(text) : undefined
    ) as Body;
  }

  async openSession(account: DemoAccount): Promise<SignedInAccount> {
    const tokens = await this.services
      .get(SessionsService)
      .createSession(this.database, account.id);
    return { id: account.id, identifier: account.identifier, ...tokens };
  }

  /** By default verified, and without an avatar, which takes longest to create. */
  async createMember(options: MemberOptions = {}): Promise<SignedInAccount> {
    return this.openSession(
      await createDemoMember(this.services, { has_avatar: false, ...options }),
    );
  }

  async createUnregisteredAccount(): Promise<SignedInAccount> {
    return this.openSession(await createDemoAccount(this.services));
  }

  async createModerator(): Promise<SignedInAccount> {
    return this.openSession(
      await createDemoAccount(this.services, {}, 'moderator'),
    );
  }
}
