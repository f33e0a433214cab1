// Builds the phone's implementation of PlatformServices.

import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createElement } from 'react';
import { StatusBar } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { PlatformServices } from '..';
import { openWebSocket } from '../socket';
import { selectMapView } from './BlankMapView';
import {
  appLifecycle,
  createConnectivity,
  createKeepAwake,
  deepLinks,
  haptics,
  imagePicker,
  tokenStore,
} from './deviceServices';
import { createForegroundService } from './foregroundService';
import { NativeAudioPlayer } from './NativeAudioPlayer';
import { NativeGradient } from './NativeGradient';
import { NativeLocationProvider } from './NativeLocationProvider';
import { NativeMapView } from './NativeMapView';
import { NativeDatePicker, NativeTimePicker } from './NativePickers';
import { NativePushService } from './NativePushService';
import { NativeSpeaker } from './NativeSpeaker';
import device from './specs/NativeCoveyDevice';
import { SystemClock } from './SystemClock';

/** Call it once, outside React: it registers the background handlers. */
export function createNativePlatform(): PlatformServices {
  const clock = new SystemClock();
  return {
    apiUrl: device.getApiUrl().replace(/\/+$/, ''),
    appLifecycle,
    audioPlayer: new NativeAudioPlayer(device, clock),
    clock,
    connectivity: createConnectivity(),
    deepLinks,
    fileExporter: {
      exportCsv: ({ fileName, content }) =>
        device.shareTextFile(fileName, 'text/csv', content),
    },
    haptics,
    imagePicker,
    keepAwake: createKeepAwake(),
    keyValueStore: createAsyncStorage('covey'),
    location: new NativeLocationProvider({
      appLifecycle,
      clock,
      device,
      foregroundService: createForegroundService(),
    }),
    openSocket: openWebSocket,
    push: new NativePushService(clock),
    speaker: new NativeSpeaker(),
    tokenStore,
    DatePicker: NativeDatePicker,
    Gradient: NativeGradient,
    MapView: selectMapView(device, NativeMapView),
    SafeAreaProvider,
    StatusBar: props => createElement(StatusBar, props),
    TimePicker: NativeTimePicker,
  };
}
