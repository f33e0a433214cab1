// The socket protocol: shared channel subscriptions, events and probes.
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

export type Probe = Omit<Schemas['ProbeMessage'], 'type' | 'id'>;

interface ChannelState {
  referenceCount: number;
  /** The id of the `subscribe` message on the current connection. */
  requestId?: number;
  isAcknowledged: boolean;
}

export class RealtimeClient {
  private readonly socket: ReconnectingSocket;
  private readonly channels = new Map<string, ChannelState>();
  private readonly events = new Emitter<RealtimeEvent>();
  private readonly acknowledgements = new Emitter<string>();
  private nextRequestId = 1;

  constructor(platform: SocketPlatform, credentials: SocketCredentials) {
    this.socket = new ReconnectingSocket(platform, credentials);
    this.socket.messages.subscribe(message => this.handleMessage(message));
    this.socket.connectionChanges.subscribe(() => {
      this.channels.forEach((state, name) => this.sendSubscribe(name, state));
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

  /** Reconnects or pings if that fell due while timers were frozen. */
  runOverdueTimer(): void {
    this.socket.runOverdueTimer();
  }

  /** Whether the server is sending the events of all `channelNames`. */
  isSubscribed(channelNames: readonly string[]): boolean {
    return channelNames.every(name => this.channels.get(name)?.isAcknowledged);
  }

  /**
   * Holds `channelNames` until the returned function is called. `onSubscribed`
   * runs whenever the server has confirmed them all, so also after each
   * reconnection. From then on, no event is missed.
   */
  subscribe(
    channelNames: readonly string[],
    onSubscribed: () => void = () => undefined
  ): Unsubscribe {
    const stopListening = this.acknowledgements.subscribe(name => {
      if (channelNames.includes(name) && this.isSubscribed(channelNames)) {
        onSubscribed();
      }
    });
    let retainedNames = channelNames;
    retainedNames.forEach(name => this.retainChannel(name));
    if (this.isSubscribed(channelNames)) onSubscribed();
    return () => {
      stopListening();
      retainedNames.forEach(name => this.releaseChannel(name));
      retainedNames = [];
    };
  }

  private retainChannel(name: string): void {
    const state = this.channels.get(name) ?? {
      referenceCount: 0,
      isAcknowledged: false,
    };
    this.channels.set(name, state);
    if (++state.referenceCount === 1) this.sendSubscribe(name, state);
  }

  private releaseChannel(name: string): void {
    const state = this.channels.get(name);
    if (state && --state.referenceCount === 0) {
      this.channels.delete(name);
      this.socket.send({ type: 'unsubscribe', channel: name });
    }
  }

  /** Without a connection, this only marks the channel as unconfirmed. */
  private sendSubscribe(channel: string, state: ChannelState): void {
    state.isAcknowledged = false;
    state.requestId = this.nextRequestId++;
    this.socket.send({ type: 'subscribe', id: state.requestId, channel });
  }

  private handleMessage(message: Schemas['ServerMessage']): void {
    // A refused channel stays unconfirmed, so its watchers keep polling.
    if (message.type === 'refusal') return;
    if (message.type !== 'ack') {
      this.events.emit(message);
      return;
    }
    this.channels.forEach((state, name) => {
      if (state.requestId === message.id) {
        state.isAcknowledged = true;
        this.acknowledgements.emit(name);
      }
    });
  }
}
