import { WebSocketGateway, WebSocketServer } from '@nestjs/websockets';
import type { DefaultEventsMap, Server, Socket } from 'socket.io';
import type { AuthenticatedUser } from '../http/access.decorator.ts';

/** `data.user` is the account's state at the handshake. */
export type AuthenticatedSocket = Socket<
  DefaultEventsMap,
  DefaultEventsMap,
  DefaultEventsMap,
  { user: AuthenticatedUser }
>;

/** Reaches sockets in every server process. Rooms are user and session ids. */
@WebSocketGateway()
export class RealtimeService {
  @WebSocketServer()
  private readonly server!: Server;

  async subscribeSocket(socket: AuthenticatedSocket): Promise<void> {
    await socket.join([socket.data.user.id, socket.data.user.sessionId]);
  }

  publish(userIds: string[], event: string, payload: object = {}): void {
    // Socket.IO treats an empty room list as a broadcast to everyone.
    if (userIds.length > 0) {
      this.server.to(userIds).emit(event, payload);
    }
  }

  /** Counts the sockets of this process only. */
  countSockets(): number {
    return this.server.sockets.sockets.size;
  }

  /** Lists the sessions of the sockets of this process only. */
  listSessionIds(): string[] {
    return Array.from(
      this.server.sockets.sockets.values(),
      socket => (socket as AuthenticatedSocket).data.user.sessionId,
    );
  }

  disconnectUser(userId: string): void {
    this.server.in(userId).disconnectSockets(true);
  }

  disconnectSession(sessionId: string): void {
    this.server.in(sessionId).disconnectSockets(true);
  }
}
