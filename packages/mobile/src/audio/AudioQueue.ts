// The one owner of audio output: orders speech by priority and ducks other apps.
import { SECOND_MS } from '../helpers/time';
import type { Unsubscribe } from '../platform';
import {
  type AudioItem,
  type AudioOutcome,
  canWait,
  compareItems,
  outranks,
} from './audioItem';
import { type AudioServices, Playback, settleWithTimeout } from './Playback';

/** A sentence passed to `announce` is dropped when it cannot start this soon. */
export const ANNOUNCEMENT_MAX_WAIT_MS = 20 * SECOND_MS;
export const DUCKING_RETRY_DELAY_MS = 2 * SECOND_MS;

interface Entry {
  item: AudioItem;
  hasStarted: boolean;
}

export class AudioQueue {
  /** Every unfinished item, the playing one included, in arrival order. */
  private entries: Entry[] = [];
  private current: { entry: Entry; playback: Playback } | null = null;
  private isPlayingQueue = false;
  private isMuted = false;
  private sessionHolderCount = 0;
  private stopObservingCalls: Unsubscribe | null = null;

  constructor(private readonly services: AudioServices) {}

  /** True when nothing is playing or waiting and no call is in progress. */
  isIdle(): boolean {
    return (
      this.entries.length === 0 && !this.services.audioPlayer.isInterrupted()
    );
  }

  /**
   * Adds `item` and returns a function that cancels it. An item interrupted by
   * a higher one or by a call restarts afterwards, except an ad.
   */
  enqueue(item: AudioItem): Unsubscribe {
    if (this.isMuted || (!canWait(item) && !this.isIdle())) {
      item.onEnd?.('dropped');
      return () => {};
    }
    const entry = { item, hasStarted: false };
    this.entries.push(entry);
    this.stopObservingCalls ??= this.services.audioPlayer.onInterruptionChange(
      isInterrupted =>
        isInterrupted ? this.yieldOutput() : void this.playQueue()
    );
    if (this.current && outranks(item, this.current.entry.item)) {
      this.yieldOutput();
    }
    void this.playQueue();
    return () => this.removeEntry(entry);
  }

  /** Speaks a short confirmation or notice, after any alert. */
  announce(text: string): Unsubscribe {
    const { clock } = this.services;
    const deadlineMs = clock.now() + ANNOUNCEMENT_MAX_WAIT_MS;
    return this.enqueue({
      priority: 'advice',
      getText: () => (clock.now() <= deadlineMs ? text : null),
    });
  }

  /** Muting stops speech at once and drops every item until it is lifted. */
  setMuted(isMuted: boolean): void {
    this.isMuted = isMuted;
    if (isMuted) this.clear();
  }

  clear(): void {
    for (const entry of this.entries) this.removeEntry(entry);
  }

  /**
   * Keeps playback possible in the background until the returned function is
   * called. Call it in the foreground.
   */
  holdSession(): Unsubscribe {
    const { audioPlayer, clock } = this.services;
    if (this.sessionHolderCount++ === 0) {
      void settleWithTimeout(clock, audioPlayer.openSession());
    }
    let isHeld = true;
    return () => {
      if (isHeld && --this.sessionHolderCount === 0) {
        void settleWithTimeout(clock, audioPlayer.closeSession());
      }
      isHeld = false;
    };
  }

  /** Stops the current item and drops those that cannot wait. */
  private yieldOutput(): void {
    this.current?.playback.abort();
    for (const entry of this.entries) {
      if (!canWait(entry.item)) this.removeEntry(entry);
    }
  }

  private removeEntry(entry: Entry, outcome?: AudioOutcome): void {
    if (!this.entries.includes(entry)) return;
    this.entries = this.entries.filter(other => other !== entry);
    if (this.entries.length === 0) {
      this.stopObservingCalls?.();
      this.stopObservingCalls = null;
    }
    if (this.current?.entry === entry) this.current.playback.abort();
    entry.item.onEnd?.(
      outcome ?? (entry.hasStarted ? 'interrupted' : 'dropped')
    );
  }

  /** Drops obsolete items and returns the one to play, or none during a call. */
  private selectNextEntry(): Entry | undefined {
    if (this.services.audioPlayer.isInterrupted()) return undefined;
    for (const entry of this.entries) {
      const isOutranked =
        !canWait(entry.item) &&
        this.entries.some(other => outranks(other.item, entry.item));
      if (isOutranked || entry.item.getText() === null) this.removeEntry(entry);
    }
    return [...this.entries].sort((a, b) => compareItems(a.item, b.item))[0];
  }

  /** Plays until the queue is empty, ducking once for consecutive items. */
  private async playQueue(): Promise<void> {
    if (this.isPlayingQueue) return;
    this.isPlayingQueue = true;
    const { audioPlayer, clock } = this.services;
    while (this.selectNextEntry()) {
      const ducking = await settleWithTimeout(
        clock,
        audioPlayer.startDucking()
      );
      if (ducking === 'failed') {
        this.yieldOutput();
        // After a timeout the request can still succeed.
        void settleWithTimeout(clock, audioPlayer.stopDucking());
        clock.setTimeout(() => void this.playQueue(), DUCKING_RETRY_DELAY_MS);
        break;
      }
      let entry;
      while ((entry = this.selectNextEntry())) await this.playEntry(entry);
      await settleWithTimeout(clock, audioPlayer.stopDucking());
    }
    this.isPlayingQueue = false;
  }

  private async playEntry(entry: Entry): Promise<void> {
    const playback = new Playback(this.services);
    this.current = { entry, playback };
    const result = await playback.play(entry.item, () => {
      if (entry.hasStarted) return;
      entry.hasStarted = true;
      entry.item.onStart?.();
    });
    this.current = null;
    if (result === 'completed') this.removeEntry(entry, 'completed');
    else if (result === 'failed') this.removeEntry(entry);
  }
}
