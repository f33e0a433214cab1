// GPS fixes and the "while using" location permission.

import type { LatLng, PermissionStatus, Unsubscribe } from './types';

/** A fix as the phone reports it. It can be stale, inaccurate or a jump. */
export interface LocationFix extends LatLng {
  accuracyM: number;
  /** Null when unknown. Android also reports 0 for an unknown speed. */
  speedMps: number | null;
  /** Degrees clockwise from north, or null when unknown. */
  headingDeg: number | null;
  timestampMs: number;
}

/** Text of the notification that Android shows during a background session. */
export interface BackgroundSessionNotification {
  title: string;
  body: string;
}

export interface LocationProvider {
  /** Never prompts. Read it again when the app returns to the foreground. */
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
  /** Rejects without permission, or when no fix arrives in time. */
  getCurrentFix(): Promise<LocationFix>;
  /** Delivers about one fix per second, and nothing while GPS is lost. */
  watchFixes(listener: (fix: LocationFix) => void): Unsubscribe;
  /**
   * Keeps `watchFixes` delivering while the screen is locked or another app is
   * in front. Call it in the foreground, with permission granted. Calling it
   * again replaces the notification.
   */
  startBackgroundSession(
    notification: BackgroundSessionNotification
  ): Promise<void>;
  stopBackgroundSession(): Promise<void>;
}
