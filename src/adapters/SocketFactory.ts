export interface SocketHandlers {
  onOpen(): void;
  onMessage(data: string): void;
  /** Also called when the connection could not be established. */
  onClose(code: number | undefined): void;
}

export interface Socket {
  send(data: string): void;
  close(): void;
}

export interface SocketFactory {
  openSocket(url: string, handlers: SocketHandlers): Socket;
}
