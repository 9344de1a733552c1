import type {
  Socket,
  SocketFactory,
  SocketHandlers,
} from '../../../src/adapters/SocketFactory';

/** Stays in the connecting state until the test plays the server's part. */
class InMemorySocket implements Socket {
  isClosed = false;
  readonly sentMessages: unknown[] = [];

  constructor(
    readonly url: string,
    private readonly handlers: SocketHandlers,
  ) {}

  emitOpen(): void {
    this.handlers.onOpen();
  }

  emitMessage(message: object): void {
    this.handlers.onMessage(JSON.stringify(message));
  }

  emitClose(code: number): void {
    this.isClosed = true;
    this.handlers.onClose(code);
  }

  send(data: string): void {
    this.sentMessages.push(JSON.parse(data));
  }

  close(): void {
    this.isClosed = true;
  }
}

export class InMemorySocketFactory implements SocketFactory {
  readonly sockets: InMemorySocket[] = [];

  openSocket(url: string, handlers: SocketHandlers): Socket {
    const socket = new InMemorySocket(url, handlers);
    this.sockets.push(socket);
    return socket;
  }
}
