// Feeds the drive state machine with a test car, and records its effects.
import { DEFAULT_START_MS } from '../../dev/fakes/FakeClock';
import { describeEffect } from '../../src/audio/driveSpeech';
import { createDriveState, stepDrive } from '../../src/drive/stepDrive';
import type {
  DriveEffect,
  DriveInput,
  DriveSettings,
  DriveState,
  Incident,
  RoutePath,
  SegmentSpeed,
} from '../../src/drive/types';
import { type CarOptions, TestCar } from './TestCar';

export class TestDrive {
  state: DriveState;
  nowMs = DEFAULT_START_MS;
  car: TestCar;
  readonly effects: DriveEffect[] = [];
  /** The sentence of each spoken effect, as of the step that produced it. */
  readonly sentences: string[] = [];

  constructor(path: RoutePath, settings: Partial<DriveSettings> = {}) {
    this.car = new TestCar(path);
    this.state = createDriveState({
      tripId: 'trip',
      departureEstimates: [],
      path,
      settings: { alertDistanceMi: 2, sharingEnabled: true, ...settings },
      isMuted: false,
      nowMs: this.nowMs,
    });
  }

  dispatch(input: DriveInput): void {
    const { state, effects } = stepDrive(this.state, {
      ...input,
      nowMs: this.nowMs,
    });
    this.state = state;
    this.effects.push(...effects);
    for (const effect of effects) {
      if (effect.type === 'probe' || effect.type === 'end') continue;
      this.sentences.push(
        describeEffect(effect, state) ?? `obsolete ${effect.type}`
      );
    }
  }

  setIncidents(
    incidents: Incident[],
    routeId = this.state.active.route.id
  ): void {
    this.dispatch({
      type: 'incidents',
      routeId,
      incidents,
    });
  }

  setSpeeds(
    speeds: SegmentSpeed[],
    routeId = this.state.active.route.id
  ): void {
    this.dispatch({ type: 'speeds', routeId, speeds, asOfMs: this.nowMs });
  }

  /** Sends one event per second: a fix, or a tick when the car reports none. */
  driveFor(seconds: number, options?: CarOptions): void {
    for (let second = 0; second < seconds; second++) {
      this.nowMs += 1000;
      const fix = this.car.advance(this.nowMs, options);
      this.dispatch(fix ? { type: 'fix', fix } : { type: 'tick' });
    }
  }

  driveTo(offsetMi: number, options?: CarOptions): void {
    const targetMi = Math.min(offsetMi, this.car.path.line.lengthMi) - 1e-6;
    while (this.car.offsetMi < targetMi) this.driveFor(1, options);
  }

  listEffects<Type extends DriveEffect['type']>(type: Type) {
    return this.effects.filter(
      (effect): effect is Extract<DriveEffect, { type: Type }> =>
        effect.type === type
    );
  }

  listNotices() {
    return this.listEffects('notice').map(effect => effect.notice);
  }

  listAlertedIds(): string[] {
    return this.listEffects('alert').map(effect => effect.incidentId);
  }
}
