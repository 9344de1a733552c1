import type {SocketFactory} from '../SocketFactory';

export const webSocketFactory: SocketFactory = {
  openSocket(url, handlers) {
    const socket = new WebSocket(url);
    socket.onopen = () => handlers.onOpen();
    socket.onmessage = event => handlers.onMessage(String(event.data));
    socket.onclose = event => handlers.onClose(event.code);
    return socket;
  },
};
