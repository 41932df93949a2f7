import { io, type Socket } from 'socket.io-client';
import type { Unsubscribe } from '../device/adapters';
import { ObservableValue } from './ObservableValue';
import { getReconnectDelay } from './reconnectDelay';
import type { Session } from './Session';
import type { ClientEvents, ServerEvents } from './socketEvents';

const HANDSHAKE_TIMEOUT_MS = 10_000;

/** `waiting`: an attempt failed. `offline`: there is no network, or the connection is stopped. */
export type ConnectionStatus =
  | 'offline'
  | 'connecting'
  | 'connected'
  | 'waiting';

export type DeviceState = { isOnline: boolean; isForeground: boolean };

type Dependencies = {
  serverUrl: string;
  session: Pick<Session, 'getAccessToken' | 'refreshAccessToken'>;
  /** The server closed or refused the connection, so the account may have changed. */
  onRefusal: () => void;
};

const SERVER_FAILURE_CODES = ['service_unavailable', 'internal_error'];

/** `data` is the server's API error; a transport error has none. */
function isHandshakeRefusal({
  data,
}: Error & { data?: { code: string } }): boolean {
  return data !== undefined && !SERVER_FAILURE_CODES.includes(data.code);
}

/** The only owner of the socket. It reconnects for as long as the app is online and in the foreground. */
export class RealtimeConnection {
  readonly status = new ObservableValue<ConnectionStatus>('offline');
  private readonly socket: Socket;
  private device: DeviceState = { isOnline: false, isForeground: false };
  private failureCount = 0;
  private isTokenRefused = false;
  private reconnectTimer?: ReturnType<typeof setTimeout>;

  constructor(private readonly dependencies: Dependencies) {
    this.socket = io(dependencies.serverUrl, {
      transports: ['websocket'],
      forceNew: true,
      autoConnect: false,
      timeout: HANDSHAKE_TIMEOUT_MS,
      // Socket.IO does not reconnect after a refused handshake, as an expired token causes.
      reconnection: false,
    });
    this.socket.on('connect', () => {
      this.failureCount = 0;
      this.status.setValue('connected');
    });
    this.socket.on('connect_error', error =>
      this.handleFailure(isHandshakeRefusal(error)),
    );
    this.socket.on('disconnect', reason =>
      this.handleFailure(reason === 'io server disconnect'),
    );
  }

  /** In the background an open socket stays open, for notifications, but is not reopened. */
  setDeviceState(device: DeviceState): void {
    this.device = device;
    this.failureCount = 0;
    if (device.isOnline) {
      this.connectNow();
    } else {
      clearTimeout(this.reconnectTimer);
      this.status.setValue('offline');
      this.socket.disconnect();
    }
  }

  stopConnection(): void {
    this.setDeviceState({ isOnline: false, isForeground: false });
  }

  /** Skips the remaining backoff delay. */
  connectNow(): void {
    const status = this.status.getValue();
    if (
      this.device.isOnline &&
      this.device.isForeground &&
      (status === 'offline' || status === 'waiting')
    ) {
      clearTimeout(this.reconnectTimer);
      this.status.setValue('connecting');
      this.openSocket().catch(() => this.handleFailure(false));
    }
  }

  /**
   * For a socket that stopped answering, as after a change from Wi-Fi to mobile
   * data. Socket.IO's ping timeout would close it only after up to 45 seconds.
   */
  replaceSocket(): void {
    if (this.socket.connected) {
      this.socket.disconnect();
    }
  }

  subscribe<Event extends keyof ServerEvents>(
    event: Event,
    listener: (payload: ServerEvents[Event]) => void,
  ): Unsubscribe {
    this.socket.on<string>(event, listener);
    return () => this.socket.off<string>(event, listener);
  }

  /** Drops the event while disconnected: nothing is sent later unannounced. */
  emitEvent<Event extends keyof ClientEvents>(
    event: Event,
    payload: ClientEvents[Event],
  ): void {
    if (this.socket.connected) {
      this.socket.emit<string>(event, payload);
    }
  }

  private async openSocket(): Promise<void> {
    const { session } = this.dependencies;
    const token = await (this.isTokenRefused
      ? session.refreshAccessToken()
      : session.getAccessToken());
    this.isTokenRefused = false;
    if (this.status.getValue() === 'connecting') {
      this.socket.auth = { token };
      this.socket.connect();
    }
  }

  private handleFailure(isRefusal: boolean): void {
    // Socket.IO buffers an event that it emits after a missed ping, and would send it on reconnecting.
    this.socket.sendBuffer = [];
    if (this.status.getValue() === 'offline') {
      return;
    }
    if (isRefusal) {
      this.isTokenRefused = true;
      this.dependencies.onRefusal();
    }
    this.status.setValue('waiting');
    clearTimeout(this.reconnectTimer);
    this.reconnectTimer = setTimeout(
      () => this.connectNow(),
      getReconnectDelay(this.failureCount, Math.random()),
    );
    this.failureCount += 1;
  }
}
