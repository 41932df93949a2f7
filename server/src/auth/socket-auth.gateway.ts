import {
  type OnGatewayConnection,
  type OnGatewayInit,
  WebSocketGateway,
} from '@nestjs/websockets';
import type { Server } from 'socket.io';
import { convertError } from '../http/convert-error.ts';
import {
  type AuthenticatedSocket,
  RealtimeService,
} from '../realtime/realtime.service.ts';
import { assertAccess } from './assert-access.ts';
import { SessionsService } from './sessions.service.ts';

/** Admits active accounts. A refusal is a connect_error whose `data` is the API error. */
@WebSocketGateway()
export class SocketAuthGateway implements OnGatewayInit, OnGatewayConnection {
  constructor(
    private readonly sessions: SessionsService,
    private readonly realtime: RealtimeService,
  ) {}

  afterInit(server: Server): void {
    server.use((socket, next) => {
      this.authenticateSocket(socket as AuthenticatedSocket).then(
        () => next(),
        (error: unknown) => {
          const data = convertError(error).toResponse();
          next(Object.assign(new Error(data.code), { data }));
        },
      );
    });
  }

  async handleConnection(socket: AuthenticatedSocket): Promise<void> {
    this.realtime.closeExcessSockets(socket.data.user.id);
    // A session that ended during the handshake was in no room to be disconnected from.
    try {
      const user = await this.sessions.getSessionUser(
        socket.data.user.sessionId,
      );
      assertAccess(user, 'active_account');
    } catch {
      socket.disconnect(true);
    }
  }

  private async authenticateSocket(socket: AuthenticatedSocket): Promise<void> {
    const user = await this.sessions.authenticateToken(
      String(socket.handshake.auth.token),
    );
    assertAccess(user, 'active_account');
    socket.data.user = user;
    await this.realtime.subscribeSocket(socket);
  }
}
