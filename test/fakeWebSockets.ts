import type {
  WebSocketConnection,
  WebSocketFactory,
  WebSocketListeners,
} from '@/services/webSocket';

/** A test acts as the server through the emit methods. */
export class FakeWebSocket implements WebSocketConnection {
  state: 'connecting' | 'open' | 'closed' = 'connecting';
  readonly sentTexts: string[] = [];

  constructor(
    readonly url: string,
    private readonly listeners: WebSocketListeners,
  ) {}

  sendText(text: string) {
    if (this.state === 'connecting') {
      throw new Error('sendText was called while state is connecting');
    }
    if (this.state === 'open') {
      this.sentTexts.push(text);
    }
  }

  close() {
    this.state = 'closed';
  }

  emitOpen() {
    if (this.state === 'connecting') {
      this.state = 'open';
      this.listeners.onOpen();
    }
  }

  emitMessage(text: string) {
    if (this.state === 'open') {
      this.listeners.onMessage(text);
    }
  }

  emitClose() {
    if (this.state !== 'closed') {
      this.state = 'closed';
      this.listeners.onClose();
    }
  }
}

export class FakeWebSockets implements WebSocketFactory {
  /** Every connection that was opened, oldest first. */
  readonly connections: FakeWebSocket[] = [];

  openConnection(url: string, listeners: WebSocketListeners) {
    const connection = new FakeWebSocket(url, listeners);
    this.connections.push(connection);
    return connection;
  }
}
