// Opens the app and controls the fake phone around it.

import type { Page } from '@playwright/test';
import { API_PATH } from '../../dev/devApi';
import { TOKENS_KEY } from '../../dev/phone/storageKeys';
import type { LatLng, PermissionStatus } from '../../src/platform';
import { takeScreenshots } from './takeScreenshots';
import type { TestUser } from './TestUser';

/** Anything else is reachable in `page.evaluate` as `window.preview.platform`. */
export class Phone {
  constructor(private readonly page: Page) {}

  /** Starts the app with empty storage, signed in as `user` if given. */
  async openApp(user?: TestUser): Promise<void> {
    const session = await user?.createSession();
    const tokens = session && {
      accessToken: session.accessToken,
      refreshToken: session.refreshToken,
    };
    // Any page of the preview's origin can write its storage.
    await this.page.goto(`${API_PATH}/dev/clock`);
    await this.page.evaluate(
      ({ key, value }) => {
        localStorage.clear();
        if (value) {
          localStorage.setItem(key, JSON.stringify(value));
        }
      },
      { key: TOKENS_KEY, value: tokens }
    );
    await this.restartApp();
  }

  /** Keeps storage, connectivity and the location permission. */
  async restartApp(): Promise<void> {
    await this.page.goto('/phone.html');
    await this.page.waitForFunction(() => window.preview !== undefined);
  }

  /** Runs time quickly in the app and the server, with every timer and fix. */
  fastForward(durationMs: number): Promise<void> {
    return this.page.evaluate(
      value => window.preview.fastForward(value),
      durationMs
    );
  }

  /** Skips time in the app and the server; each overdue timer runs once. */
  skipTime(durationMs: number): Promise<void> {
    return this.page.evaluate(
      value => window.preview.platform.clock.jump(value),
      durationMs
    );
  }

  setOffline(isOffline: boolean): Promise<void> {
    return this.page.evaluate(
      value => window.preview.setOffline(value),
      isOffline
    );
  }

  setLocationPermission(permission: PermissionStatus): Promise<void> {
    return this.page.evaluate(
      value => window.preview.setLocationPermission(value),
      permission
    );
  }

  openUrl(url: string): Promise<void> {
    return this.page.evaluate(
      value => window.preview.platform.deepLinks.openUrl(value),
      url
    );
  }

  getSpokenTexts(): Promise<string[]> {
    return this.page.evaluate(
      () => window.preview.platform.speaker.spokenTexts
    );
  }

  /** Presses the visible map at `point`, even one that is out of view. */
  async pressMap(point: LatLng): Promise<void> {
    await this.page.waitForFunction(
      () => window.preview.map.getProps()?.onPress
    );
    await this.page.evaluate(
      value => window.preview.map.getProps()?.onPress?.(value),
      point
    );
  }

  /** Returns the ids and colors of the lines on the visible map. */
  getMapLines(): Promise<{ id: string; color: string }[]> {
    return this.page.evaluate(() =>
      (window.preview.map.getProps()?.lines ?? []).map(({ id, color }) => ({
        id,
        color,
      }))
    );
  }

  /** Writes screenshots/NAME.VARIANT.png for each variant. */
  takeScreenshots(name: string): Promise<void> {
    return takeScreenshots(this.page, name);
  }
}
