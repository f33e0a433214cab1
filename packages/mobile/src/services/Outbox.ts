// Keeps requests on the device until the server has answered them.
import { SECOND_MS } from '../helpers/time';
import type { Clock, Unsubscribe } from '../platform';
import { ApiError } from './apiError';
import type { UserStore } from './UserStore';

export const OUTBOX_RETRY_INTERVAL_MS = 10 * SECOND_MS;
/** Weeks of driving offline; the oldest request is dropped beyond it. */
const MAX_REQUEST_COUNT = 200;
/** Statuses under 500 after which the same request can still succeed. */
const RETRYABLE_STATUSES = [0, 401, 429];

interface OutboxOptions<Request> {
  store: UserStore;
  storageKey: string;
  clock: Clock;
  /** Must be safe to repeat. A rejection is retried unless it is a final refusal. */
  send: (request: Request) => Promise<void>;
}

export class Outbox<Request extends { id: string }> {
  private requests: Request[] = [];
  private flushing: Promise<void> | null = null;

  constructor(private readonly options: OutboxOptions<Request>) {}

  /** Retries until the returned function is called. */
  start(): Unsubscribe {
    return this.options.clock.setInterval(
      () => void this.flush(),
      OUTBOX_RETRY_INTERVAL_MS
    );
  }

  /** Loads the requests of an earlier run. Await it before the first `add`. */
  async restore(): Promise<void> {
    const { store, storageKey } = this.options;
    this.requests = (await store.getJson<Request[]>(storageKey)) ?? [];
    void this.flush();
  }

  /** Replaces an unsent request with the same id, and starts to send. */
  add(request: Request): void {
    const others = this.requests.filter(({ id }) => id !== request.id);
    this.setRequests([...others, request].slice(-MAX_REQUEST_COUNT));
    void this.flush();
  }

  /** Sends the requests in order, up to the first that should be retried. */
  flush(): Promise<void> {
    if (this.requests.length > 0) this.flushing ??= this.sendInOrder();
    return this.flushing ?? Promise.resolve();
  }

  private async sendInOrder(): Promise<void> {
    for (let request = this.requests[0]; request; request = this.requests[0]) {
      const isSettled = await this.options
        .send(request)
        .then(() => true, isFinalRefusal);
      if (!isSettled) break;
      this.setRequests(this.requests.filter(other => other !== request));
    }
    this.flushing = null;
  }

  private setRequests(requests: Request[]): void {
    const { store, storageKey } = this.options;
    this.requests = requests;
    // After a failed write the requests are still sent from memory.
    store.setJson(storageKey, requests).catch(() => undefined);
  }
}

/** True when repeating the request cannot change the server's answer. */
export function isFinalRefusal(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    error.status < 500 &&
    !RETRYABLE_STATUSES.includes(error.status)
  );
}
