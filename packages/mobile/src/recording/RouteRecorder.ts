// Records a drive outside any screen, so that it survives navigation, a locked
// phone and a restart.
import { MINUTE_MS, toEpochMs } from '../helpers/time';
import type { LocationFix, PlatformServices, Unsubscribe } from '../platform';
import { Emitter } from '../platform/Emitter';
import type { UserStore } from '../services/UserStore';
import {
  loadRecording,
  removeRecording,
  saveHeader,
  saveLastChunk,
} from './recordingStorage';
import { appendFix, EMPTY_TRACE, MAX_FIX_COUNT, type Trace } from './trace';

/** A recording that has not moved for this long was forgotten, and stops. */
export const IDLE_TIMEOUT_MS = 30 * MINUTE_MS;

const NOTIFICATION = {
  title: 'Recording your route',
  body: 'Open Covey to stop when you arrive.',
};

/** The saved route that a recording replaces or becomes an alternate of. */
export interface RecordingTarget {
  routeId?: string;
  alternateOfRouteId?: string;
}

export interface Recording {
  /** False once it is stopped and waits to be saved or discarded. */
  isRunning: boolean;
  startedAtMs: number;
  resumedAtMs: number;
  target: RecordingTarget;
  trace: Trace;
}

export class RouteRecorder {
  private recording: Recording | null = null;
  private isBackgroundRefused = false;
  private stopWatching: Unsubscribe | undefined;
  private readonly changes = new Emitter<void>();

  constructor(
    private readonly platform: Pick<PlatformServices, 'clock' | 'location'>,
    private readonly store: UserStore
  ) {}

  subscribe = this.changes.subscribe;
  getRecording = (): Recording | null => this.recording;
  /** True while the recording continues only with the app on screen. */
  getIsBackgroundRefused = (): boolean => this.isBackgroundRefused;

  /** Continues a saved recording. The returned function releases the GPS. */
  open(): Unsubscribe {
    let isOpen = true;
    void loadRecording(this.store).then(saved => {
      if (!saved || !isOpen || this.recording) return;
      this.setRecording({
        ...saved,
        isRunning: saved.isRunning && !this.isIdle(saved),
      });
    });
    return () => {
      isOpen = false;
      this.setWatching(false);
    };
  }

  start(target: RecordingTarget): void {
    this.discard();
    const nowMs = this.platform.clock.now();
    this.setRecording({
      isRunning: true,
      startedAtMs: nowMs,
      resumedAtMs: nowMs,
      target,
      trace: EMPTY_TRACE,
    });
  }

  stop(): void {
    if (this.recording)
      this.setRecording({ ...this.recording, isRunning: false });
  }

  resume(): void {
    if (!this.recording || this.recording.trace.fixes.length >= MAX_FIX_COUNT)
      return;
    this.setRecording({
      ...this.recording,
      isRunning: true,
      resumedAtMs: this.platform.clock.now(),
    });
  }

  discard(): void {
    if (!this.recording) return;
    void removeRecording(this.store, this.recording);
    this.setRecording(null);
  }

  private setRecording(recording: Recording | null): void {
    this.recording = recording;
    if (recording) void saveHeader(this.store, recording);
    this.setWatching(recording?.isRunning ?? false);
    this.changes.emit();
  }

  private setWatching(shouldWatch: boolean): void {
    const { location } = this.platform;
    if (shouldWatch === (this.stopWatching !== undefined)) return;
    this.stopWatching?.();
    this.stopWatching = shouldWatch
      ? location.watchFixes(fix => this.handleFix(fix))
      : undefined;
    this.isBackgroundRefused = false;
    (shouldWatch
      ? location.startBackgroundSession(NOTIFICATION)
      : location.stopBackgroundSession()
    ).catch(() => {
      this.isBackgroundRefused = shouldWatch;
      this.changes.emit();
    });
  }

  private handleFix(fix: LocationFix): void {
    if (!this.recording) return;
    if (this.isIdle(this.recording)) return this.stop();
    const trace = appendFix(
      this.recording.trace,
      fix,
      this.recording.startedAtMs
    );
    if (trace === this.recording.trace) return;
    this.recording = { ...this.recording, trace };
    void saveLastChunk(this.store, trace.fixes);
    if (trace.fixes.length >= MAX_FIX_COUNT) this.stop();
    else this.changes.emit();
  }

  private isIdle({ resumedAtMs, trace }: Recording): boolean {
    const lastMovementMs = Math.max(
      resumedAtMs,
      toEpochMs(trace.fixes.at(-1)?.recordedAt ?? 0)
    );
    return this.platform.clock.now() - lastMovementMs > IDLE_TIMEOUT_MS;
  }
}
