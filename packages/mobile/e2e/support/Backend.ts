// Arranges the dev server's state.

import type { APIRequestContext } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { API_PATH, type ClockReading, type Mail } from '../../dev/devApi';
import { DAY_MS } from '../../src/helpers/time';
import type { Schemas } from '../../src/services/schemas';
import { readJson } from './http';
import { TestUser } from './TestUser';

const WEEK_MS = 7 * DAY_MS;
const TUESDAY_MORNING_MS = Date.parse('2024-01-02T07:12:00-07:00');

interface UserOptions {
  role?: Schemas['Role'];
  isOnboarded?: boolean;
}

export class Backend {
  constructor(private readonly request: APIRequestContext) {}

  async createUser(options: UserOptions = {}): Promise<TestUser> {
    const credentials = {
      email: `user-${randomUUID().slice(0, 8)}@covey.test`,
      password: 'covey-test-password',
    };
    await this.post('/dev/users', {
      role: 'driver',
      isOnboarded: true,
      ...options,
      ...credentials,
    });
    return TestUser.signIn(this.request, credentials);
  }

  /**
   * Publishes official speeds of `ratio` times free flow, fresh for 15 minutes:
   * 1 is green, 0.6 yellow, 0.3 red and 0.1 dark red.
   */
  async setTraffic(segmentIds: string[], ratio: number): Promise<void> {
    await this.post('/dev/speeds', { segmentIds, ratio });
  }

  /** Gives a route mostly green traffic with one queue past its middle. */
  async setRushHourTraffic({
    segmentIds,
  }: Pick<Schemas['Route'], 'segmentIds'>): Promise<void> {
    const slice = (fromShare: number, toShare: number) =>
      segmentIds.slice(
        segmentIds.length * fromShare,
        segmentIds.length * toShare
      );
    await this.setTraffic(slice(0.03, 0.48), 0.95);
    await this.setTraffic(slice(0.48, 0.55), 0.6);
    await this.setTraffic(slice(0.55, 0.6), 0.35);
    await this.setTraffic(slice(0.6, 0.63), 0.2);
    await this.setTraffic(slice(0.63, 0.7), 0.6);
    await this.setTraffic(slice(0.7, 0.97), 0.9);
  }

  getLastMail(to: string): Promise<Mail> {
    return this.get(`/dev/mail?to=${encodeURIComponent(to)}`);
  }

  async getNowMs(): Promise<number> {
    return (await this.get<ClockReading>('/dev/clock')).nowMs;
  }

  /** For use before the app opens; afterwards use the `phone` fixture. */
  async advanceClock(advanceMs: number): Promise<void> {
    await this.post('/dev/clock', { advanceMs });
  }

  /** Starts a test at 7:12 AM, after earlier tests' live data has expired. */
  async skipToNextTuesdayMorning(): Promise<void> {
    const nowMs = await this.getNowMs();
    await this.advanceClock(WEEK_MS - ((nowMs - TUESDAY_MORNING_MS) % WEEK_MS));
  }

  /** Calls the server without a token. */
  async get<T>(path: string): Promise<T> {
    return readJson(await this.request.get(API_PATH + path));
  }

  async post<T = void>(path: string, data: object): Promise<T> {
    return readJson(await this.request.post(API_PATH + path, { data }));
  }
}
