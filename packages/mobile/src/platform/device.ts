// Small device services.

import type { Unsubscribe } from './types';

export interface AppLifecycle {
  isForeground(): boolean;
  onForegroundChange(listener: (isForeground: boolean) => void): Unsubscribe;
}

/** Whether the phone has a network. The server can still be unreachable. */
export interface Connectivity {
  isOnline(): boolean;
  onOnlineChange(listener: (isOnline: boolean) => void): Unsubscribe;
}

/** Incoming `covey://` URLs. */
export interface DeepLinks {
  /** The URL that launched the app. */
  getInitialUrl(): Promise<string | null>;
  onUrl(listener: (url: string) => void): Unsubscribe;
}

export interface TextFile {
  fileName: string;
  content: string;
}

export interface FileExporter {
  /** Opens the share sheet. Resolves also when the user cancels. */
  exportCsv(file: TextFile): Promise<void>;
}

export type HapticPattern = 'success' | 'warning' | 'error' | 'selection';

export interface Haptics {
  trigger(pattern: HapticPattern): void;
}

export interface PickedImage {
  /** Usable as the source of an `<Image>`. */
  uri: string;
  mimeType: string;
  /** The file's bytes, without a `data:` prefix. */
  base64: string;
}

export interface ImagePicker {
  /** Resolves with null when the user cancels. */
  pickImage(): Promise<PickedImage | null>;
}

export interface KeepAwake {
  /** Keeps the screen on until the returned function is called. */
  acquire(): Unsubscribe;
}
