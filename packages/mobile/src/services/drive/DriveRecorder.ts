// Records a drive: its snapshot on the device and its trip on the server.
import { createSnapshot, type DriveSnapshot } from '../../drive/snapshot';
import type { TripSummary } from '../../drive/tripSummary';
import type { DriveState } from '../../drive/types';
import { MINUTE_MS, SECOND_MS } from '../../helpers/time';
import type { UserStore } from '../UserStore';
import type { DriveOutbox } from './driveOutbox';

const STORAGE_KEY = 'drive';
const SNAPSHOT_INTERVAL_MS = 10 * SECOND_MS;
/** The server closes a trip that is not renewed. */
const TRIP_RENEWAL_INTERVAL_MS = 10 * MINUTE_MS;

export class DriveRecorder {
  private saved: DriveState | null = null;
  private registered: DriveState | null = null;

  constructor(
    private readonly store: UserStore,
    private readonly outbox: DriveOutbox
  ) {}

  loadSnapshot(): Promise<DriveSnapshot | undefined> {
    return this.store.getJson<DriveSnapshot>(STORAGE_KEY);
  }

  /** Writes only when something that matters has changed or an interval has passed. */
  recordState(state: DriveState): void {
    const { registered, saved } = this;
    if (
      isOutdated(saved, state, SNAPSHOT_INTERVAL_MS) ||
      saved?.history !== state.history ||
      saved.isMuted !== state.isMuted
    ) {
      this.saved = state;
      // A full disk must not stop the alerts of the running drive.
      this.store
        .setJson(STORAGE_KEY, createSnapshot(state))
        .catch(() => undefined);
    }
    if (isOutdated(registered, state, TRIP_RENEWAL_INTERVAL_MS)) {
      this.registered = state;
      const input = {
        routeId: state.active.route.id,
        startedAt: toTimestamp(state.startedAtMs),
      };
      this.outbox.add({ type: 'trip', id: state.tripId, input });
    }
  }

  recordEnd(summary: TripSummary): void {
    this.outbox.add({
      type: 'trip',
      id: summary.tripId,
      input: {
        routeId: summary.route.id,
        startedAt: toTimestamp(summary.startedAtMs),
        endedAt: toTimestamp(summary.endedAtMs),
        distanceMi: summary.distanceMi,
        coveredShare: summary.coveredShare,
      },
    });
    this.discardSnapshot();
  }

  discardSnapshot(): void {
    this.saved = this.registered = null;
    this.store.removeItem(STORAGE_KEY).catch(() => undefined);
  }
}

function isOutdated(
  recorded: DriveState | null,
  state: DriveState,
  intervalMs: number
) {
  return (
    recorded === null ||
    recorded.active.route.id !== state.active.route.id ||
    state.nowMs - recorded.nowMs >= intervalMs
  );
}

function toTimestamp(epochMs: number): string {
  return new Date(epochMs).toISOString();
}
