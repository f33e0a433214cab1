// Builds the preview's platform services and the controls that the control
// panel and the Playwright tests use.

import type { PermissionStatus, PlatformServices } from '../../src/platform';
import { openWebSocket } from '../../src/platform/socket';
import { API_PATH } from '../devApi';
import { DriveSimulator } from '../DriveSimulator';
import { createFakePlatform } from '../fakes';
import { BrowserMapView } from '../map/BrowserMapView';
import * as map from '../map/mapControls';
import {
  fileExporter,
  imagePicker,
  keyValueStore,
  tokenStore,
} from './browserServices';
import { BrowserSpeaker } from './BrowserSpeaker';
import {
  BrowserDatePicker,
  BrowserGradient,
  BrowserTimePicker,
} from './browserViews';
import type { DevClock } from './DevClock';
import { installNetworkGate } from './networkGate';
import { IS_OFFLINE_KEY, LOCATION_PERMISSION_KEY } from './storageKeys';
import { BrowserStatusBar } from './SystemBars';

export type Preview = ReturnType<typeof createPreview>;

declare global {
  interface Window {
    /** Set by phone.html once it has read the dev clock. */
    preview: Preview;
  }
}

export function createPreview(clock: DevClock) {
  const platform = {
    ...createFakePlatform(clock),
    apiUrl: window.location.origin + API_PATH,
    clock,
    fileExporter,
    imagePicker,
    keyValueStore,
    openSocket: openWebSocket,
    speaker: new BrowserSpeaker(clock),
    tokenStore,
    DatePicker: BrowserDatePicker,
    Gradient: BrowserGradient,
    MapView: BrowserMapView,
    StatusBar: BrowserStatusBar,
    TimePicker: BrowserTimePicker,
  } satisfies PlatformServices;
  const { appLifecycle, connectivity, location } = platform;

  function setOffline(isOffline: boolean): void {
    localStorage.setItem(IS_OFFLINE_KEY, String(isOffline));
    connectivity.setOnline(!isOffline);
  }

  /** Acts as a visit to the system settings. */
  function setLocationPermission(permission: PermissionStatus): void {
    localStorage.setItem(LOCATION_PERMISSION_KEY, permission);
    appLifecycle.setForeground(false);
    location.permission = permission;
    appLifecycle.setForeground(true);
  }

  function fastForward(durationMs: number): Promise<void> {
    return map.pauseWhile(() => clock.fastForward(durationMs));
  }

  installNetworkGate(connectivity);
  setOffline(localStorage.getItem(IS_OFFLINE_KEY) === 'true');
  setLocationPermission(
    (localStorage.getItem(LOCATION_PERMISSION_KEY) ??
      'granted') as PermissionStatus
  );

  const car = new DriveSimulator(clock, location);
  return { platform, car, map, fastForward, setOffline, setLocationPermission };
}
