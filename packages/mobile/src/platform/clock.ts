// The app's only source of time.

import type { Unsubscribe } from './types';

/** Timers can freeze while the app is in the background. */
export interface Clock {
  /** Milliseconds since the Unix epoch. */
  now(): number;
  setTimeout(callback: () => void, delayMs: number): Unsubscribe;
  setInterval(callback: () => void, intervalMs: number): Unsubscribe;
}
