// The phone's time and timers.

import type { Clock, Unsubscribe } from '..';

interface Timer {
  dueAtMs: number;
  run: () => void;
}

export class SystemClock implements Clock {
  private readonly timers = new Set<Timer>();

  now(): number {
    return Date.now();
  }

  setTimeout(callback: () => void, delayMs: number): Unsubscribe {
    const timer = {
      dueAtMs: this.now() + delayMs,
      run: () => {
        cancel();
        callback();
      },
    };
    const handle = setTimeout(timer.run, delayMs);
    const cancel = () => {
      clearTimeout(handle);
      this.timers.delete(timer);
    };
    this.timers.add(timer);
    return cancel;
  }

  setInterval(callback: () => void, intervalMs: number): Unsubscribe {
    const run = () => {
      cancel = this.setTimeout(run, intervalMs);
      callback();
    };
    let cancel = this.setTimeout(run, intervalMs);
    return () => cancel();
  }

  runOverdueTimers(): void {
    for (const timer of [...this.timers]) {
      // An earlier callback can have canceled it.
      if (this.timers.has(timer) && timer.dueAtMs <= this.now()) timer.run();
    }
  }
}
