// A clock that moves only when told to.

import type { Clock, Unsubscribe } from '../../src/platform';

/** Tuesday, 12 January 2027, 07:00 in Phoenix. */
export const DEFAULT_START_MS = Date.parse('2027-01-12T07:00:00-07:00');

interface Timer {
  callback: () => void;
  dueAtMs: number;
  intervalMs?: number;
}

export class FakeClock implements Clock {
  private readonly timers = new Set<Timer>();

  constructor(private nowMs = DEFAULT_START_MS) {}

  get timerCount(): number {
    return this.timers.size;
  }

  now(): number {
    return this.nowMs;
  }

  setTimeout(callback: () => void, delayMs: number): Unsubscribe {
    return this.addTimer({ callback, dueAtMs: this.nowMs + delayMs });
  }

  setInterval(callback: () => void, intervalMs: number): Unsubscribe {
    const dueAtMs = this.nowMs + intervalMs;
    return this.addTimer({ callback, dueAtMs, intervalMs });
  }

  runOverdueTimers(): void {
    while (this.runNextTimer(this.nowMs));
  }

  /** Moves time forward and runs each timer at its due time. */
  advance(durationMs: number): void {
    const endMs = this.nowMs + durationMs;
    while (this.runNextTimer(endMs));
    this.nowMs = endMs;
  }

  /** Like `advance`, but lets promise chains settle around each timer. */
  async advanceAsync(durationMs: number): Promise<void> {
    const endMs = this.nowMs + durationMs;
    do {
      await flushPromises();
    } while (this.runNextTimer(endMs));
    this.nowMs = Math.max(this.nowMs, endMs);
  }

  /** Moves time forward and runs no timer, as in a suspended app. */
  advanceWithoutTimers(durationMs: number): void {
    this.nowMs += durationMs;
  }

  private addTimer(timer: Timer): Unsubscribe {
    this.timers.add(timer);
    return () => {
      this.timers.delete(timer);
    };
  }

  private runNextTimer(endMs: number): boolean {
    const [timer] = [...this.timers].sort((a, b) => a.dueAtMs - b.dueAtMs);
    if (!timer || timer.dueAtMs > endMs) {
      return false;
    }
    this.nowMs = Math.max(this.nowMs, timer.dueAtMs);
    if (timer.intervalMs === undefined) {
      this.timers.delete(timer);
    } else {
      timer.dueAtMs = this.nowMs + timer.intervalMs;
    }
    timer.callback();
    return true;
  }
}

const MAX_PROMISE_CHAIN_LENGTH = 100;

/** Settles pending promise chains without depending on real timers. */
export async function flushPromises(): Promise<void> {
  for (let depth = 0; depth < MAX_PROMISE_CHAIN_LENGTH; depth++) {
    await Promise.resolve();
  }
}
