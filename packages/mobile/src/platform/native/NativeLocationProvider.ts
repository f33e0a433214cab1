// GPS through @react-native-community/geolocation.
//
// Every caller shares one watch. The library reuses watch ids once a watch is
// cleared, and on iOS its getCurrentPosition stops a running watch for good.

import Geolocation, {
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import { Linking, PermissionsAndroid, Platform } from 'react-native';
import type {
  AppLifecycle,
  BackgroundSessionNotification,
  Clock,
  LocationFix,
  LocationProvider,
  PermissionStatus,
  Unsubscribe,
} from '..';
import { Emitter } from '../Emitter';
import type { ForegroundService } from './foregroundService';
import type { Spec } from './specs/NativeCoveyDevice';

export const CURRENT_FIX_TIMEOUT_MS = 15_000;

/** A new watch starts with the system's cached fix, however old. */
export const MAX_CURRENT_FIX_AGE_MS = 10_000;

export const WATCH_RETRY_DELAY_MS = 10_000;

const WATCH_OPTIONS = {
  enableHighAccuracy: true,
  distanceFilter: 0,
  interval: 1000,
  fastestInterval: 1000,
  maximumAge: 0,
};

interface Dependencies {
  appLifecycle: AppLifecycle;
  clock: Clock;
  device: Pick<Spec, 'getLocationPermission'>;
  foregroundService: ForegroundService;
}

/** iOS reports an unknown value as a negative number. */
function discardNegative(value: number | null): number | null {
  return value !== null && value >= 0 ? value : null;
}

function toFix({ coords, timestamp }: GeolocationResponse): LocationFix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    speedMps: discardNegative(coords.speed),
    // Android reports a heading of 0 while it has none.
    headingDeg: coords.speed === 0 ? null : discardNegative(coords.heading),
    timestampMs: timestamp,
  };
}

async function promptForPermission(): Promise<void> {
  if (Platform.OS === 'android') {
    const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } =
      PermissionsAndroid.PERMISSIONS;
    await PermissionsAndroid.requestMultiple([
      ACCESS_COARSE_LOCATION,
      ACCESS_FINE_LOCATION,
    ]);
  } else {
    await new Promise(resolve =>
      Geolocation.requestAuthorization(() => resolve(null), resolve)
    );
  }
}

export class NativeLocationProvider implements LocationProvider {
  private readonly fixes = new Emitter<LocationFix>();
  private watchId: number | null = null;
  private cancelRetry: Unsubscribe | undefined;
  private hasBackgroundSession = false;
  private hasPromptedOnAndroid = false;

  constructor(private readonly dependencies: Dependencies) {
    Geolocation.setRNConfiguration({
      // On iOS the (patched) permission request enables background updates.
      skipPermissionRequests: Platform.OS === 'android',
      authorizationLevel: 'whenInUse',
      locationProvider: 'playServices',
    });
    dependencies.appLifecycle.onForegroundChange(() => this.updateWatch());
  }

  getPermission(): Promise<PermissionStatus> {
    return Promise.resolve(this.readPermission());
  }

  async requestPermission(): Promise<PermissionStatus> {
    // iOS never calls back when the user has already decided.
    if (this.dependencies.device.getLocationPermission() === 'undetermined') {
      await promptForPermission();
      this.hasPromptedOnAndroid = Platform.OS === 'android';
      this.updateWatch();
    }
    return this.readPermission();
  }

  openSettings(): Promise<void> {
    return Linking.openSettings();
  }

  getCurrentFix(): Promise<LocationFix> {
    const { clock } = this.dependencies;
    if (this.readPermission() !== 'granted') {
      return Promise.reject(new Error('Location permission is not granted'));
    }
    return new Promise((resolve, reject) => {
      const cancelTimeout = clock.setTimeout(() => {
        unsubscribe();
        reject(new Error(`No fix within ${CURRENT_FIX_TIMEOUT_MS} ms`));
      }, CURRENT_FIX_TIMEOUT_MS);
      const unsubscribe = this.watchFixes(fix => {
        if (clock.now() - fix.timestampMs <= MAX_CURRENT_FIX_AGE_MS) {
          cancelTimeout();
          unsubscribe();
          resolve(fix);
        }
      });
    });
  }

  watchFixes(listener: (fix: LocationFix) => void): Unsubscribe {
    const unsubscribe = this.fixes.subscribe(listener);
    this.updateWatch();
    return () => {
      unsubscribe();
      this.updateWatch();
    };
  }

  startBackgroundSession(
    notification: BackgroundSessionNotification
  ): Promise<void> {
    // Android kills an app that starts a location service without permission.
    if (this.readPermission() !== 'granted') {
      return Promise.reject(new Error('Location permission is not granted'));
    }
    this.hasBackgroundSession = true;
    return this.dependencies.foregroundService.start(notification);
  }

  stopBackgroundSession(): Promise<void> {
    this.hasBackgroundSession = false;
    this.updateWatch();
    return this.dependencies.foregroundService.stop();
  }

  private readPermission(): PermissionStatus {
    const status = this.dependencies.device.getLocationPermission();
    return status === 'undetermined' && this.hasPromptedOnAndroid
      ? 'denied'
      : (status as PermissionStatus);
  }

  /** Runs the GPS only while it is needed, and never unnoticed. */
  private updateWatch(): void {
    const { appLifecycle } = this.dependencies;
    const shouldWatch =
      this.fixes.listenerCount > 0 &&
      (this.hasBackgroundSession || appLifecycle.isForeground()) &&
      this.readPermission() === 'granted';
    if (!shouldWatch) return this.clearWatch();
    this.watchId ??= Geolocation.watchPosition(
      position => this.handlePosition(position),
      () => this.handleWatchError(),
      WATCH_OPTIONS
    );
  }

  private clearWatch(): void {
    this.cancelRetry?.();
    if (this.watchId !== null) Geolocation.clearWatch(this.watchId);
    this.watchId = null;
  }

  private handlePosition(position: GeolocationResponse): void {
    this.cancelRetry?.();
    // A negative accuracy marks an invalid position on iOS.
    if (position.coords.accuracy >= 0) this.fixes.emit(toFix(position));
  }

  /**
   * On Android a watch that starts while the system's Location is off never
   * delivers. On iOS a watch survives errors and cannot restart in the background.
   */
  private handleWatchError(): void {
    if (Platform.OS !== 'android') return;
    this.cancelRetry?.();
    this.cancelRetry = this.dependencies.clock.setTimeout(() => {
      this.clearWatch();
      this.updateWatch();
    }, WATCH_RETRY_DELAY_MS);
  }
}
