// Text WebSockets.

export interface SocketHandlers {
  onOpen(): void;
  onMessage(text: string): void;
  /** Also called when the handshake fails. */
  onClose(code: number | undefined): void;
}

export interface Socket {
  send(text: string): void;
  /** No handler is called afterwards. */
  close(): void;
}

export type OpenSocket = (
  url: string,
  protocols: string[],
  handlers: SocketHandlers
) => Socket;

/** Opens a socket with the runtime's standard `WebSocket`. */
export const openWebSocket: OpenSocket = (url, protocols, handlers) => {
  const socket = new WebSocket(url, protocols);
  socket.onopen = () => handlers.onOpen();
  socket.onmessage = event => handlers.onMessage(String(event.data));
  socket.onclose = event => handlers.onClose(event.code);
  return {
    send: text => {
      // `onclose` follows the server's close frame only after a delay.
      if (socket.readyState === WebSocket.OPEN) socket.send(text);
    },
    close: () => {
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
    },
  };
};
