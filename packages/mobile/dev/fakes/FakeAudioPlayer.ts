// An audio player that counts calls. The chime ends at once.

import type { AudioPlayer } from '../../src/platform';
import { Emitter } from '../../src/platform/Emitter';

export class FakeAudioPlayer implements AudioPlayer {
  isSessionOpen = false;
  isDucking = false;
  startDuckingCount = 0;
  stopDuckingCount = 0;
  chimeCount = 0;
  stopChimeCount = 0;
  private hasInterruption = false;
  private readonly interruptions = new Emitter<boolean>();

  onInterruptionChange = this.interruptions.subscribe;

  openSession(): Promise<void> {
    this.isSessionOpen = true;
    return Promise.resolve();
  }

  closeSession(): Promise<void> {
    this.isSessionOpen = false;
    return Promise.resolve();
  }

  startDucking(): Promise<void> {
    if (this.hasInterruption) {
      return Promise.reject(new Error('The audio session is interrupted'));
    }
    this.isDucking = true;
    this.startDuckingCount++;
    return Promise.resolve();
  }

  stopDucking(): Promise<void> {
    this.isDucking = false;
    this.stopDuckingCount++;
    return Promise.resolve();
  }

  playChime(): Promise<void> {
    this.chimeCount++;
    return Promise.resolve();
  }

  stopChime(): void {
    this.stopChimeCount++;
  }

  isInterrupted(): boolean {
    return this.hasInterruption;
  }

  /** Starts or ends a phone call. */
  setInterrupted(isInterrupted: boolean): void {
    this.hasInterruption = isInterrupted;
    this.interruptions.emit(isInterrupted);
  }
}
