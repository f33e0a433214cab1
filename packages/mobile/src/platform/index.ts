// Everything that only a phone has, as one object handed to <App>.

import type { ComponentType } from 'react';
import type { AudioPlayer, Speaker } from './audio';
import type { Clock } from './clock';
import type {
  AppLifecycle,
  Connectivity,
  DeepLinks,
  FileExporter,
  Haptics,
  ImagePicker,
  KeepAwake,
} from './device';
import type { LocationProvider } from './location';
import type { MapViewProps } from './map';
import type { PushService } from './push';
import type { OpenSocket } from './socket';
import type { KeyValueStore, TokenStore } from './storage';
import type {
  DatePickerProps,
  GradientProps,
  SafeAreaProviderProps,
  StatusBarProps,
  TimePickerProps,
} from './views';

export type * from './audio';
export type * from './clock';
export type * from './device';
export type * from './location';
export * from './map';
export type * from './push';
export type * from './socket';
export type * from './storage';
export type * from './types';
export type * from './views';

export interface PlatformServices {
  /** Base URL of the server, without a trailing slash. It can have a path. */
  apiUrl: string;
  appLifecycle: AppLifecycle;
  audioPlayer: AudioPlayer;
  clock: Clock;
  connectivity: Connectivity;
  deepLinks: DeepLinks;
  fileExporter: FileExporter;
  haptics: Haptics;
  imagePicker: ImagePicker;
  keepAwake: KeepAwake;
  keyValueStore: KeyValueStore;
  location: LocationProvider;
  openSocket: OpenSocket;
  push: PushService;
  speaker: Speaker;
  tokenStore: TokenStore;
  DatePicker: ComponentType<DatePickerProps>;
  Gradient: ComponentType<GradientProps>;
  MapView: ComponentType<MapViewProps>;
  SafeAreaProvider: ComponentType<SafeAreaProviderProps>;
  StatusBar: ComponentType<StatusBarProps>;
  TimePicker: ComponentType<TimePickerProps>;
}
