// The app's only source of time.

import type { Unsubscribe } from './types';

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  now(): number;
  setTimeout(callback: () => void, delayMs: number): Unsubscribe;
  setInterval(callback: () => void, intervalMs: number): Unsubscribe;
  /** For a caller that keeps running while the system has frozen timers. */
  runOverdueTimers(): void;
}
