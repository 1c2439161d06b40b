export type WebSocketListeners = {
  onOpen: () => void;
  onMessage: (text: string) => void;
  /** Also called when the connection fails, but not after close(). */
  onClose: () => void;
};

export interface WebSocketConnection {
  /** Throws before onOpen. */
  sendText(text: string): void;
  close(): void;
}

export interface WebSocketFactory {
  /** url has the ws or wss scheme. */
  openConnection(
    url: string,
    listeners: WebSocketListeners,
  ): WebSocketConnection;
}

export const standardWebSockets: WebSocketFactory = {
  openConnection(url, {onOpen, onMessage, onClose}) {
    const socket = new WebSocket(url);
    socket.onopen = () => onOpen();
    socket.onmessage = event => onMessage(String(event.data));
    // An error event is always followed by a close event.
    socket.onclose = () => onClose();
    return {
      sendText: text => socket.send(text),
      close() {
        socket.onopen = null;
        socket.onmessage = null;
        socket.onclose = null;
        socket.close();
      },
    };
  },
};
