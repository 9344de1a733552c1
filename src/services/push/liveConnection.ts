import {createEmitter} from '../../adapters/createEmitter';
import type {PushMessage} from '../../adapters/PushChannel';
import type {Socket, SocketFactory} from '../../adapters/SocketFactory';
import type {Schemas} from '../http/apiTypes';
import {getAccessToken, refreshAccessToken} from '../http/authorization';
import {resolveApiUrl} from '../http/httpClient';
import {convertPushMessage} from '../notifications';
import {findDeviceToken} from './pushStorage';

const UNAUTHORIZED_CLOSE_CODE = 4401;
const RESPONSE_TIMEOUT_MS = 15_000;
const HEARTBEAT_INTERVAL_MS = 30_000;
const INITIAL_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 30_000;

export type LiveUpdate = Schemas['SocketUpdateMessage'];
type ServerMessage =
  | LiveUpdate
  | Schemas['SocketPongMessage']
  | Schemas['SocketPushMessage']
  | Schemas['SocketReadyMessage'];

interface LiveConnectionOptions {
  socketFactory: SocketFactory;
  /** Null subscribes to the user's own updates only. */
  clubId: string | null;
  onStateChange: (isLive: boolean) => void;
  onUpdate: (update: LiveUpdate) => void;
  /** The connection is ready after a failure, so updates may have been missed. */
  onReconnect: () => void;
}

const pushEmitter = createEmitter<PushMessage>();

export const subscribeToPushMessages = pushEmitter.subscribe;

/** Exponential, with jitter, so that a restarted server does not get every client at once. */
function getBackoffMs(failureCount: number): number {
  const limitMs = Math.min(
    INITIAL_BACKOFF_MS * 2 ** failureCount,
    MAX_BACKOFF_MS,
  );
  return (limitMs * (1 + Math.random())) / 2;
}

/** The WebSocket of one club. It reconnects from `connect` until `close`. */
export class LiveConnection {
  private socket: Socket | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  constructor(private readonly options: LiveConnectionOptions) {}

  connect(): void {
    const url = resolveApiUrl('/ws').replace(/^http/, 'ws');
    // A socket that was discarded can still emit events.
    const socket: Socket = this.options.socketFactory.openSocket(url, {
      onOpen: () => this.subscribe(socket),
      onMessage: data =>
        this.socket === socket && this.handleMessage(JSON.parse(data)),
      onClose: code => this.socket === socket && this.handleFailure(code),
    });
    this.socket = socket;
    this.setTimer(RESPONSE_TIMEOUT_MS, () => this.handleFailure());
  }

  close(): void {
    clearTimeout(this.timer);
    this.socket?.close();
    this.socket = null;
    this.options.onStateChange(false);
  }

  private setTimer(delayMs: number, callback: () => void): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }

  private sendMessage(
    message: Schemas['SocketSubscribeMessage'] | Schemas['SocketPingMessage'],
  ): void {
    this.socket?.send(JSON.stringify(message));
  }

  private async subscribe(socket: Socket): Promise<void> {
    const deviceToken = await findDeviceToken();
    const accessToken = getAccessToken();
    if (this.socket === socket && accessToken !== null) {
      this.sendMessage({
        access_token: accessToken,
        club_id: this.options.clubId,
        device_token: deviceToken,
      });
    }
  }

  // A change of network can leave a socket open that no longer receives anything.
  private sendPing(): void {
    this.sendMessage({type: 'ping'});
    this.setTimer(RESPONSE_TIMEOUT_MS, () => this.handleFailure());
  }

  private handleMessage(message: ServerMessage): void {
    this.setTimer(HEARTBEAT_INTERVAL_MS, () => this.sendPing());
    switch (message.type) {
      case 'ready':
        this.handleReady();
        break;
      case 'update':
        this.options.onUpdate(message);
        break;
      case 'push':
        pushEmitter.emit(convertPushMessage(message.message));
        break;
    }
  }

  private handleReady(): void {
    this.options.onStateChange(true);
    if (this.failureCount > 0) {
      this.failureCount = 0;
      this.options.onReconnect();
    }
  }

  private handleFailure(closeCode?: number): void {
    this.close();
    if (closeCode === UNAUTHORIZED_CLOSE_CODE) {
      // If the refresh fails or is slow, the next attempt is refused too and repeats it.
      refreshAccessToken().catch(() => undefined);
    }
    this.setTimer(getBackoffMs(this.failureCount), () => this.connect());
    this.failureCount += 1;
  }
}
