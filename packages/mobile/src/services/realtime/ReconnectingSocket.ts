// Keeps one authenticated WebSocket open: backoff, liveness and token refresh.
import { SECOND_MS } from '../../helpers/time';
import type { PlatformServices, Unsubscribe } from '../../platform';
import { Emitter } from '../../platform/Emitter';
import type { Socket } from '../../platform/socket';
import type { Schemas } from '../schemas';

export const INITIAL_BACKOFF_MS = SECOND_MS;
const MAX_BACKOFF_MS = 30 * SECOND_MS;
/** Spreads the reconnections of clients that lost the same node. */
export const BACKOFF_JITTER_SHARE = 0.25;
/** The server sends a heartbeat every 20 s; longer silence triggers a ping. */
export const SILENCE_TIMEOUT_MS = 30 * SECOND_MS;
/** The time allowed for a handshake or for the answer to a ping. */
export const RESPONSE_TIMEOUT_MS = 15 * SECOND_MS;
export const UNAUTHORIZED_CLOSE_CODE = 4401;

export interface SocketCredentials {
  getAccessToken(): Promise<string | undefined>;
  /** Refreshes the access token if the server no longer accepts it. */
  revalidate(): Promise<unknown>;
}

export type SocketPlatform = Pick<
  PlatformServices,
  'apiUrl' | 'appLifecycle' | 'clock' | 'connectivity' | 'openSocket'
>;

export class ReconnectingSocket {
  readonly messages = new Emitter<Schemas['ServerMessage']>();
  readonly connectionChanges = new Emitter<boolean>();
  private state: 'stopped' | 'waiting' | 'connecting' | 'open' = 'stopped';
  private socket: Socket | undefined;
  /** Cancels the one pending deadline: backoff, handshake, silence or ping. */
  private cancelTimer: Unsubscribe | undefined;
  private backoffMs = INITIAL_BACKOFF_MS;
  /** Changes with every teardown, which invalidates an attempt in progress. */
  private attemptId = 0;
  private shouldRevalidateToken = false;

  constructor(
    private readonly platform: SocketPlatform,
    private readonly credentials: SocketCredentials
  ) {}

  get isOpen(): boolean {
    return this.state === 'open';
  }

  /** Connects, and stays connected until the returned function is called. */
  start(): Unsubscribe {
    const { appLifecycle, connectivity } = this.platform;
    const subscriptions = [
      connectivity.onOnlineChange(isOnline =>
        isOnline ? this.skipBackoff() : this.scheduleReconnection()
      ),
      appLifecycle.onForegroundChange(isForeground => {
        if (isForeground) this.skipBackoff();
      }),
    ];
    void this.connect();
    return () => {
      subscriptions.forEach(unsubscribe => unsubscribe());
      this.tearDown('stopped');
    };
  }

  /** Returns false, and drops `message`, while the socket is not open. */
  send(message: Schemas['ClientMessage']): boolean {
    if (this.isOpen) this.socket?.send(JSON.stringify(message));
    return this.isOpen;
  }

  private skipBackoff(): void {
    if (this.state === 'waiting') void this.connect();
  }

  private async connect(): Promise<void> {
    if (!this.platform.connectivity.isOnline()) {
      this.scheduleReconnection();
      return;
    }
    this.state = 'connecting';
    this.setTimer(RESPONSE_TIMEOUT_MS, () => this.scheduleReconnection());
    const { attemptId } = this;
    const accessToken = await this.loadAccessToken();
    if (attemptId !== this.attemptId) return;
    if (accessToken === undefined) {
      this.scheduleReconnection();
      return;
    }
    this.socket = this.platform.openSocket(
      `${this.platform.apiUrl.replace(/^http/, 'ws')}/ws`,
      ['bearer', accessToken],
      {
        onOpen: () => this.handleOpen(),
        onMessage: text => this.handleMessage(text),
        onClose: code => this.handleClose(code),
      }
    );
  }

  /** Resolves with undefined when no usable token is available now. */
  private async loadAccessToken(): Promise<string | undefined> {
    try {
      if (this.shouldRevalidateToken) await this.credentials.revalidate();
      this.shouldRevalidateToken = false;
      return await this.credentials.getAccessToken();
    } catch {
      return undefined;
    }
  }

  private handleOpen(): void {
    this.state = 'open';
    this.restartSilenceTimer();
    this.connectionChanges.emit(true);
  }

  private handleMessage(text: string): void {
    // Reset here, not on open: a server that accepts and then closes at once
    // must still be retried with a growing delay.
    this.backoffMs = INITIAL_BACKOFF_MS;
    this.restartSilenceTimer();
    this.messages.emit(JSON.parse(text) as Schemas['ServerMessage']);
  }

  private handleClose(code: number | undefined): void {
    // WebSocket hides the HTTP status of a failed handshake, which can be 401.
    this.shouldRevalidateToken =
      code === UNAUTHORIZED_CLOSE_CODE || !this.isOpen;
    this.scheduleReconnection();
  }

  private restartSilenceTimer(): void {
    this.setTimer(SILENCE_TIMEOUT_MS, () => {
      this.setTimer(RESPONSE_TIMEOUT_MS, () => this.scheduleReconnection());
      this.send({ type: 'ping' });
    });
  }

  private scheduleReconnection(): void {
    this.tearDown('waiting');
    const delayMs = this.backoffMs * (1 - BACKOFF_JITTER_SHARE * Math.random());
    this.backoffMs = Math.min(2 * this.backoffMs, MAX_BACKOFF_MS);
    this.setTimer(delayMs, () => void this.connect());
  }

  private tearDown(nextState: 'stopped' | 'waiting'): void {
    const wasOpen = this.isOpen;
    this.state = nextState;
    this.attemptId++;
    this.cancelTimer?.();
    this.socket?.close();
    this.socket = undefined;
    if (wasOpen) this.connectionChanges.emit(false);
  }

  private setTimer(delayMs: number, callback: () => void): void {
    this.cancelTimer?.();
    this.cancelTimer = this.platform.clock.setTimeout(callback, delayMs);
  }
}
