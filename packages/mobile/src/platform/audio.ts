// Text-to-speech, the chime and the audio session.

import type { Unsubscribe } from './types';

export type UtteranceResult = 'finished' | 'stopped';

export interface Speaker {
  /**
   * Resolves when the utterance ends and rejects on an engine error. Some
   * engines never report the end, so the caller needs its own timeout.
   */
  speak(text: string): Promise<UtteranceResult>;
  /** Stops the current utterance. It can reject. */
  stop(): Promise<void>;
}

/** Owns the audio session. `Speaker` never ducks other apps by itself. */
export interface AudioPlayer {
  /**
   * Prepares playback in the background without affecting other apps. Call it
   * in the foreground, when a drive or a report starts.
   */
  openSession(): Promise<void>;
  closeSession(): Promise<void>;
  /** Lowers other apps' volume. Rejects when the system refuses the audio. */
  startDucking(): Promise<void>;
  stopDucking(): Promise<void>;
  /** Resolves when the chime has ended or was stopped. */
  playChime(): Promise<void>;
  stopChime(): void;
  /** True during a phone call or another exclusive use of the audio. */
  isInterrupted(): boolean;
  onInterruptionChange(listener: (isInterrupted: boolean) => void): Unsubscribe;
}
