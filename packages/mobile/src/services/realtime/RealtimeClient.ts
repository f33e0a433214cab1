// The socket protocol: shared channel subscriptions, events and probes.
import type { Probe } from '../../drive/types';
import type { Unsubscribe } from '../../platform';
import { Emitter } from '../../platform/Emitter';
import type { Schemas } from '../schemas';
import {
  ReconnectingSocket,
  type SocketCredentials,
  type SocketPlatform,
} from './ReconnectingSocket';

export type RealtimeEvent = Exclude<
  Schemas['ServerMessage'],
  Schemas['AckMessage'] | Schemas['RefusalMessage']
>;

export interface Subscription {
  /** Whether the server is sending the events of all its channels. */
  isConfirmed(): boolean;
  cancel(): void;
}

interface SubscriptionState {
  channels: ReadonlySet<string>;
  /** The `subscribe` messages of the current connection that await an ack. */
  pendingRequestIds: Set<number>;
  onConfirmed: () => void;
}

export class RealtimeClient {
  private readonly socket: ReconnectingSocket;
  private readonly subscriptions = new Set<SubscriptionState>();
  private readonly events = new Emitter<RealtimeEvent>();
  private nextRequestId = 1;

  constructor(platform: SocketPlatform, credentials: SocketCredentials) {
    this.socket = new ReconnectingSocket(platform, credentials);
    this.socket.messages.subscribe(message => this.handleMessage(message));
    this.socket.connectionChanges.subscribe(() => {
      this.subscriptions.forEach(state => this.sendSubscribeMessages(state));
    });
  }

  /** Connects, and stays connected until the returned function is called. */
  start(): Unsubscribe {
    return this.socket.start();
  }

  isConnected(): boolean {
    return this.socket.isOpen;
  }

  onConnectionChange(listener: (isConnected: boolean) => void): Unsubscribe {
    return this.socket.connectionChanges.subscribe(listener);
  }

  /** Receives the events of every subscribed channel, in the server's order. */
  onEvent(listener: (event: RealtimeEvent) => void): Unsubscribe {
    return this.events.subscribe(listener);
  }

  /** Returns false when there is no connection. A probe is never queued. */
  sendProbe(probe: Probe): boolean {
    return this.socket.send({ type: 'probe', ...probe });
  }

  /**
   * Holds `channels` until canceled; a channel is left when its last holder
   * cancels. `onConfirmed` runs whenever the server has acknowledged them all,
   * so also after each reconnection. From then on, no event is missed.
   */
  subscribe(
    channels: readonly string[],
    onConfirmed: () => void
  ): Subscription {
    const state = {
      channels: new Set(channels),
      pendingRequestIds: new Set<number>(),
      onConfirmed,
    };
    this.subscriptions.add(state);
    this.sendSubscribeMessages(state);
    return {
      isConfirmed: () => state.pendingRequestIds.size === 0,
      cancel: () => this.cancelSubscription(state),
    };
  }

  /** Without a connection, this only marks the subscription as unconfirmed. */
  private sendSubscribeMessages(state: SubscriptionState): void {
    state.pendingRequestIds.clear();
    for (const channel of state.channels) {
      const id = this.nextRequestId++;
      state.pendingRequestIds.add(id);
      this.socket.send({ type: 'subscribe', id, channel });
    }
  }

  private cancelSubscription(state: SubscriptionState): void {
    if (!this.subscriptions.delete(state)) return;
    const others = [...this.subscriptions];
    for (const channel of state.channels) {
      if (!others.some(other => other.channels.has(channel))) {
        this.socket.send({ type: 'unsubscribe', channel });
      }
    }
  }

  private handleMessage(message: Schemas['ServerMessage']): void {
    // A refused subscription stays unconfirmed, so its watchers keep polling.
    if (message.type === 'refusal') return;
    if (message.type !== 'ack') {
      this.events.emit(message);
      return;
    }
    const { id } = message;
    if (id === undefined) return;
    for (const { pendingRequestIds, onConfirmed } of this.subscriptions) {
      if (pendingRequestIds.delete(id) && pendingRequestIds.size === 0) {
        onConfirmed();
      }
    }
  }
}
