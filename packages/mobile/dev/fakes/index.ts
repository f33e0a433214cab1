// Fakes of every platform service, shared by Jest and the browser preview.

import type { PlatformServices } from '../../src/platform';
import { FakeAudioPlayer } from './FakeAudioPlayer';
import { FakeClock } from './FakeClock';
import {
  FakeAppLifecycle,
  FakeConnectivity,
  FakeDeepLinks,
  FakeFileExporter,
  FakeHaptics,
  FakeImagePicker,
  FakeKeepAwake,
} from './fakeDevice';
import { FakeLocationProvider } from './FakeLocationProvider';
import { FakePushService } from './FakePushService';
import { FakeSocketServer } from './FakeSocketServer';
import { FakeSpeaker } from './FakeSpeaker';
import { FakeKeyValueStore, FakeTokenStore } from './fakeStorage';
import {
  FakeGradient,
  FakeMapView,
  FakePicker,
  FakeSafeAreaProvider,
  FakeStatusBar,
} from './fakeViews';

export * from './FakeAudioPlayer';
export * from './FakeClock';
export * from './fakeDevice';
export * from './FakeLocationProvider';
export * from './FakePushService';
export * from './FakeSocketServer';
export * from './FakeSpeaker';
export * from './fakeStorage';
export * from './fakeViews';

export type FakePlatform = ReturnType<typeof createFakePlatform>;

export function createFakePlatform(clock = new FakeClock()) {
  const socketServer = new FakeSocketServer();
  const platform = {
    apiUrl: 'http://127.0.0.1:0',
    appLifecycle: new FakeAppLifecycle(),
    audioPlayer: new FakeAudioPlayer(),
    clock,
    connectivity: new FakeConnectivity(),
    deepLinks: new FakeDeepLinks(),
    fileExporter: new FakeFileExporter(),
    haptics: new FakeHaptics(),
    imagePicker: new FakeImagePicker(),
    keepAwake: new FakeKeepAwake(),
    keyValueStore: new FakeKeyValueStore(),
    location: new FakeLocationProvider(clock),
    openSocket: socketServer.openSocket,
    push: new FakePushService(),
    speaker: new FakeSpeaker(),
    tokenStore: new FakeTokenStore(),
    DatePicker: FakePicker,
    Gradient: FakeGradient,
    MapView: FakeMapView,
    SafeAreaProvider: FakeSafeAreaProvider,
    StatusBar: FakeStatusBar,
    TimePicker: FakePicker,
  } satisfies PlatformServices;
  return { ...platform, socketServer };
}
