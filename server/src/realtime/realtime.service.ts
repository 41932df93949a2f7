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

// Far above a member's devices plus their half-open sockets: an evicted
// device reconnects at once, so more live devices would evict each other.
export const MAX_SOCKETS_PER_USER = 20;

/** Reaches sockets in every server process. Rooms are user and session ids. */
@WebSocketGateway()
export class RealtimeService {
  @WebSocketServer()
  private readonly server!: Server;

  async subscribeSocket(socket: AuthenticatedSocket): Promise<void> {
    await socket.join([socket.data.user.id, socket.data.user.sessionId]);
  }

  /** Closes the oldest of the user's sockets in this process above MAX_SOCKETS_PER_USER. */
  closeExcessSockets(userId: string): void {
    const { adapter, sockets } = this.server.sockets;
    // A room is in join order, and also holds sockets whose handshake is unfinished.
    const userSockets = [...(adapter.rooms.get(userId) ?? [])].flatMap(
      socketId => sockets.get(socketId) ?? [],
    );
    for (const socket of userSockets.slice(0, -MAX_SOCKETS_PER_USER)) {
      // The app takes a disconnect packet for a refusal and renews its token.
      // `true` discards the write buffer, which a half-open socket never drains.
      socket.conn.close(true);
    }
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
