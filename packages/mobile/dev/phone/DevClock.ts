// Follows the dev server's clock: real time plus an offset that only grows.

import { fetchJson, type ClockReading } from '../devApi';
import { FakeClock } from '../fakes/FakeClock';

const TICK_INTERVAL_MS = 25;
const SYNC_INTERVAL_MS = 2000;

/** How far the server can get ahead of the app during `fastForward`. */
const STEP_MS = 3000;

export class DevClock extends FakeClock {
  private offsetMs: number;

  static async connect(): Promise<DevClock> {
    const { nowMs } = await fetchJson<ClockReading>('/dev/clock');
    return new DevClock(nowMs);
  }

  private constructor(nowMs: number) {
    super(nowMs);
    this.offsetMs = nowMs - Date.now();
    window.setInterval(() => void this.catchUp(), TICK_INTERVAL_MS);
    window.setInterval(() => void this.sync(), SYNC_INTERVAL_MS);
  }

  /** Runs `durationMs` quickly on both sides, with every timer and fix. */
  async fastForward(durationMs: number): Promise<void> {
    const endMs = this.now() + durationMs;
    while (this.now() < endMs) {
      await this.advanceServer(Math.min(STEP_MS, endMs - this.now()));
      await this.catchUp();
    }
  }

  /** Skips `durationMs` on both sides; each overdue timer runs once. */
  async jump(durationMs: number): Promise<void> {
    await this.advanceServer(durationMs);
    this.advanceWithoutTimers(this.getLagMs());
    await this.catchUp();
  }

  /** Adopts an advance made by another window. */
  private async sync(): Promise<void> {
    // The server is unreachable while it restarts; the next sync retries.
    const reading = await fetchJson<ClockReading>('/dev/clock').catch(
      () => null
    );
    if (reading) {
      this.adoptReading(reading);
    }
  }

  private async advanceServer(durationMs: number): Promise<void> {
    const body = { advanceMs: Math.ceil(durationMs) };
    this.adoptReading(await fetchJson<ClockReading>('/dev/clock', { body }));
  }

  private adoptReading({ nowMs }: ClockReading): void {
    this.offsetMs = Math.max(this.offsetMs, nowMs - Date.now());
  }

  private getLagMs(): number {
    return Math.max(0, Date.now() + this.offsetMs - this.now());
  }

  private catchUp(): Promise<void> {
    return this.advanceAsync(this.getLagMs());
  }
}
