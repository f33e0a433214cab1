// Runs the drive state machine and performs its effects. It lives outside
// React, so a drive survives navigation, a locked screen and a restart.
import type { AudioQueue } from '../../audio/AudioQueue';
import { createDriveAudioItem } from '../../audio/driveSpeech';
import {
  type DriveSnapshot,
  restoreSnapshot,
  resumeDrive,
} from '../../drive/snapshot';
import { createDriveState, stepDrive } from '../../drive/stepDrive';
import { summarizeTrip, type TripSummary } from '../../drive/tripSummary';
import type {
  DriveEffect,
  DriveInput,
  DriveState,
  Route,
} from '../../drive/types';
import { hasReliableEstimate } from '../../helpers/routeRanking';
import { createUuid } from '../../helpers/uuid';
import type { Unsubscribe } from '../../platform';
import { Emitter } from '../../platform/Emitter';
import { getRoutesQuery } from '../routes';
import {
  connectDriveInputs,
  type DriveServices,
  getCachedUser,
  getDriveSettings,
} from './driveInputs';
import { createDriveOutbox, type DriveOutbox } from './driveOutbox';
import { DriveRecorder } from './DriveRecorder';
import { listCachedAlternates, loadRoutePath } from './routeInputs';

const SIGNED_OUT_SPEECH = 'You were signed out, so alerts have stopped.';

export class DriveSession {
  /** A drive of an earlier run of the app continues. */
  readonly resumptions = new Emitter<void>();
  readonly endings = new Emitter<TripSummary>();
  private readonly changes = new Emitter<void>();
  private readonly outbox: DriveOutbox;
  private readonly recorder: DriveRecorder;
  private state: DriveState | null = null;
  private lastSummary: TripSummary | undefined;
  private subscriptions: Unsubscribe[] = [];
  private restoration: Promise<void> = Promise.resolve();
  private isOpen = false;

  constructor(
    private readonly services: DriveServices,
    private readonly audioQueue: AudioQueue
  ) {
    this.outbox = createDriveOutbox(services.session, services.platform.clock);
    this.recorder = new DriveRecorder(services.session.store, this.outbox);
  }

  /** Calls the listener after every event of a drive, and when it starts or ends. */
  subscribe = this.changes.subscribe;
  /** Null when no drive is running. */
  getState = (): DriveState | null => this.state;

  getSummary(tripId: string): TripSummary | undefined {
    return this.lastSummary?.tripId === tripId ? this.lastSummary : undefined;
  }

  /**
   * Resumes a saved drive and sends what is still unsent. The returned function
   * stops everything without ending the drive, as the end of the process would.
   */
  open(): Unsubscribe {
    this.isOpen = true;
    this.restoration = this.restore().catch(() =>
      this.recorder.discardSnapshot()
    );
    const stopRetries = this.outbox.start();
    const stopReconnects = this.services.liveData.realtime.onConnectionChange(
      isConnected => {
        if (isConnected) void this.outbox.flush();
      }
    );
    let shouldAnnounceSignOut = false;
    const stopExpirations =
      this.services.session.api.sessionExpirations.subscribe(() => {
        shouldAnnounceSignOut = this.state?.isMuted === false;
      });
    return () => {
      this.isOpen = false;
      stopExpirations();
      stopRetries();
      stopReconnects();
      this.stop();
      if (shouldAnnounceSignOut) this.audioQueue.announce(SIGNED_OUT_SPEECH);
    };
  }

  /** Ends any running drive first. Rejects when the route's segments cannot be loaded. */
  async start(route: Route): Promise<void> {
    const { platform, session } = this.services;
    const path = await loadRoutePath(session, route);
    await this.restoration;
    if (!this.isOpen) return;
    this.finishTrip();
    // Cached estimates are of unknown age while the server is unreachable.
    const group = session.api.isReachable
      ? [route, ...listCachedAlternates(session, route)]
      : [];
    this.runDrive(
      createDriveState({
        tripId: createUuid(),
        path,
        settings: getDriveSettings(session),
        isMuted: !getCachedUser(session).audioEnabled,
        nowMs: platform.clock.now(),
        departureEstimates: group
          .filter(hasReliableEstimate)
          .map(({ id, name, estimateMin, incidentCount, isClosed }) => ({
            id,
            name,
            estimateMin,
            incidentCount,
            isClosed,
          })),
      })
    );
  }

  end(): void {
    const summary = this.finishTrip();
    if (summary) this.endings.emit(summary);
  }

  /** Does nothing when no drive is running. */
  dispatch = (input: DriveInput): void => {
    if (!this.state) return;
    const { clock } = this.services.platform;
    const nowMs = clock.now();
    const { state, effects } = stepDrive(this.state, { ...input, nowMs });
    this.setState(state);
    for (const effect of effects) this.performEffect(effect, state);
    // After the effects, so that a listener sees an alert already queued.
    this.changes.emit();
    // Timers can freeze in the background while fixes keep arriving.
    if (input.type === 'fix') clock.runOverdueTimers();
  };

  private async restore(): Promise<void> {
    await this.outbox.restore();
    const snapshot = await this.recorder.loadSnapshot();
    if (!snapshot) return;
    const restored = await this.loadState(snapshot);
    if (!this.isOpen || this.state) return;
    const resumed = resumeDrive(restored, this.services.platform.clock.now());
    if (!resumed) return this.recorder.recordEnd(summarizeTrip(restored));
    this.runDrive(resumed);
    this.resumptions.emit();
  }

  private async loadState(snapshot: DriveSnapshot): Promise<DriveState> {
    const { session } = this.services;
    const routes = await session.queryClient.ensureQueryData(
      getRoutesQuery(session.api)
    );
    const route = routes.find(({ id }) => id === snapshot.routeId);
    if (!route)
      throw new Error(
        `route ${snapshot.routeId} of the saved drive no longer exists`
      );
    return restoreSnapshot(
      snapshot,
      await loadRoutePath(session, route),
      getDriveSettings(session)
    );
  }

  private runDrive(state: DriveState): void {
    this.audioQueue.clear();
    this.setState(state);
    this.subscriptions = [
      this.audioQueue.holdSession(),
      this.services.platform.keepAwake.acquire(),
      ...connectDriveInputs(
        this.services,
        state.active,
        () => this.state?.active.route.id,
        this.dispatch
      ),
    ];
  }

  private setState(state: DriveState): void {
    this.state = state;
    this.audioQueue.setMuted(state.isMuted);
    this.recorder.recordState(state);
  }

  private finishTrip(): TripSummary | undefined {
    if (!this.state) return undefined;
    this.lastSummary = summarizeTrip(this.state);
    this.recorder.recordEnd(this.lastSummary);
    this.stop();
    return this.lastSummary;
  }

  private stop(): void {
    this.state = null;
    this.audioQueue.clear();
    this.audioQueue.setMuted(false);
    for (const unsubscribe of this.subscriptions.splice(0)) unsubscribe();
    this.changes.emit();
  }

  private performEffect(effect: DriveEffect, state: DriveState): void {
    if (effect.type === 'end') return this.end();
    if (effect.type === 'probe') {
      this.services.liveData.realtime.sendProbe(effect.probe);
      return;
    }
    this.audioQueue.enqueue(createDriveAudioItem(effect, this.getState));
    if (effect.type !== 'alert') return;
    if (state.isMuted) this.services.platform.haptics.trigger('warning');
    if (state.settings.sharingEnabled)
      this.outbox.add({ type: 'alert', id: effect.incidentId });
  }
}
