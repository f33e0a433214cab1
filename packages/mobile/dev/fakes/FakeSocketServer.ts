// An in-memory stand-in for the server's WebSocket endpoint.

import type { OpenSocket, SocketHandlers } from '../../src/platform/socket';
import type { Schemas } from '../../src/services/schemas';

const ABNORMAL_CLOSURE = 1006;

export class FakeSocketServer {
  /** While false, handshakes fail. */
  isReachable = true;
  /** While false, messages are recorded and get no answer. */
  isAnswering = true;
  /** The subprotocols of every handshake. */
  readonly handshakes: string[][] = [];
  readonly messages: Schemas['ClientMessage'][] = [];
  /** The channels of the open socket. */
  readonly channels = new Set<string>();
  private client: SocketHandlers | undefined;

  get probes(): Schemas['ProbeMessage'][] {
    return this.messages.filter(message => message.type === 'probe');
  }

  openSocket: OpenSocket = (_url, protocols, handlers) => {
    this.handshakes.push(protocols);
    this.client = handlers;
    this.runLater(handlers, () =>
      this.isReachable ? handlers.onOpen() : this.disconnect()
    );
    return {
      send: text => this.receive(handlers, text),
      close: () => {
        if (this.client === handlers) this.detachClient();
      },
    };
  };

  push(message: Schemas['ServerMessage']): void {
    this.client?.onMessage(JSON.stringify(message));
  }

  disconnect(code = ABNORMAL_CLOSURE): void {
    const { client } = this;
    this.detachClient();
    client?.onClose(code);
  }

  private receive(client: SocketHandlers, text: string): void {
    const message = JSON.parse(text) as Schemas['ClientMessage'];
    this.messages.push(message);
    if (message.type === 'subscribe') this.channels.add(message.channel);
    if (message.type === 'unsubscribe') this.channels.delete(message.channel);
    if (this.isAnswering) {
      this.runLater(client, () => this.push({ type: 'ack', id: message.id }));
    }
  }

  /** Runs `action` asynchronously, unless `client` has disconnected by then. */
  private runLater(client: SocketHandlers, action: () => void): void {
    void Promise.resolve().then(() => {
      if (this.client === client) action();
    });
  }

  private detachClient(): void {
    this.client = undefined;
    this.channels.clear();
  }
}
