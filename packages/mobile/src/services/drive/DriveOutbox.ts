// Keeps a drive's requests on the device until the server has them, so that a
// drive can start and end offline.
import { SECOND_MS } from '../../helpers/time';
import type { Clock, Unsubscribe } from '../../platform';
import { ApiError } from '../apiError';
import { getRoutesQuery } from '../routes';
import type { Schemas } from '../schemas';
import type { UserSession } from '../SessionManager';
import { acknowledgeAlert, getTripQuery, saveTrip } from '../trips';

const STORAGE_KEY = 'driveOutbox';
export const OUTBOX_RETRY_INTERVAL_MS = 10 * SECOND_MS;
/** Weeks of driving offline; the oldest request is dropped beyond it. */
const MAX_REQUEST_COUNT = 200;
/** Statuses under 500 after which the same request can still succeed. */
const RETRYABLE_STATUSES = [0, 401, 429];

export type DriveRequest =
  | { type: 'trip'; id: string; input: Schemas['TripInput'] }
  | { type: 'alert'; id: string };

export class DriveOutbox {
  private requests: DriveRequest[] = [];
  private isSending = false;
  private lastAttemptAtMs = -Infinity;

  constructor(
    private readonly session: Pick<
      UserSession,
      'api' | 'queryClient' | 'store'
    >,
    private readonly clock: Clock
  ) {}

  /** Retries until the returned function is called. */
  start(): Unsubscribe {
    return this.clock.setInterval(
      () => this.retryIfDue(),
      OUTBOX_RETRY_INTERVAL_MS
    );
  }

  /** Loads the requests of an earlier run. Call it before the first `add`. */
  async restore(): Promise<void> {
    this.requests =
      (await this.session.store.getJson<DriveRequest[]>(STORAGE_KEY)) ?? [];
    void this.flush();
  }

  /** Replaces an unsent request with the same id. */
  add(request: DriveRequest): void {
    const others = this.requests.filter(({ id }) => id !== request.id);
    this.setRequests([...others, request].slice(-MAX_REQUEST_COUNT));
    void this.flush();
  }

  /** Also called on each fix, because timers can freeze in the background. */
  retryIfDue(): void {
    if (this.clock.now() - this.lastAttemptAtMs >= OUTBOX_RETRY_INTERVAL_MS) {
      void this.flush();
    }
  }

  /** Sends the requests in order, up to the first that should be retried. */
  async flush(): Promise<void> {
    if (this.isSending) return;
    this.isSending = true;
    for (let request = this.requests[0]; request; request = this.requests[0]) {
      this.lastAttemptAtMs = this.clock.now();
      try {
        await this.send(request);
      } catch (error) {
        if (!isFinalRefusal(error)) break;
      }
      this.setRequests(this.requests.filter(other => other !== request));
    }
    this.isSending = false;
  }

  private async send(request: DriveRequest): Promise<void> {
    const { api, queryClient } = this.session;
    if (request.type === 'alert') return acknowledgeAlert(api, request.id);
    await saveTrip(api, request.id, request.input);
    if (request.input.endedAt) {
      void queryClient.invalidateQueries(getTripQuery(api, request.id));
      // The trip can have changed the route's usual time.
      void queryClient.invalidateQueries(getRoutesQuery(api));
    }
  }

  private setRequests(requests: DriveRequest[]): void {
    this.requests = requests;
    // After a failed write the requests are still sent from memory.
    this.session.store.setJson(STORAGE_KEY, requests).catch(() => undefined);
  }
}

function isFinalRefusal(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    error.status < 500 &&
    !RETRYABLE_STATUSES.includes(error.status)
  );
}
