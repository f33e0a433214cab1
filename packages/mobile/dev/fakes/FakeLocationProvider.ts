// A location provider that delivers the fixes it is given.

import type {
  BackgroundSessionNotification,
  Clock,
  LatLng,
  LocationFix,
  LocationProvider,
  PermissionStatus,
} from '../../src/platform';
import { Emitter } from '../../src/platform/Emitter';

export type FakeFix = LatLng & Partial<LocationFix>;

export class FakeLocationProvider implements LocationProvider {
  permission: PermissionStatus = 'granted';
  /** What the user chooses when an undetermined permission is requested. */
  promptResult: PermissionStatus = 'granted';
  backgroundSession: BackgroundSessionNotification | null = null;
  openSettingsCount = 0;
  private lastFix: LocationFix | null = null;
  private readonly fixes = new Emitter<LocationFix>();

  watchFixes = this.fixes.subscribe;

  constructor(private readonly clock: Clock) {}

  get watcherCount(): number {
    return this.fixes.listenerCount;
  }

  getPermission(): Promise<PermissionStatus> {
    return Promise.resolve(this.permission);
  }

  requestPermission(): Promise<PermissionStatus> {
    if (this.permission === 'undetermined') {
      this.permission = this.promptResult;
    }
    return this.getPermission();
  }

  openSettings(): Promise<void> {
    this.openSettingsCount++;
    return Promise.resolve();
  }

  getCurrentFix(): Promise<LocationFix> {
    return this.permission === 'granted' && this.lastFix
      ? Promise.resolve(this.lastFix)
      : Promise.reject(new Error('No location fix is available'));
  }

  startBackgroundSession(
    notification: BackgroundSessionNotification
  ): Promise<void> {
    this.backgroundSession = notification;
    return Promise.resolve();
  }

  stopBackgroundSession(): Promise<void> {
    this.backgroundSession = null;
    return Promise.resolve();
  }

  /** Delivers a fix: by default accurate, current and without a speed. */
  emitFix(fix: FakeFix): void {
    this.lastFix = {
      accuracyM: 5,
      speedMps: null,
      headingDeg: null,
      timestampMs: this.clock.now(),
      ...fix,
    };
    if (this.permission === 'granted') {
      this.fixes.emit(this.lastFix);
    }
  }
}
