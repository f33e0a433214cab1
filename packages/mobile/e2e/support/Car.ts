// Moves the simulated car whose GPS fixes the app receives.

import type { Page } from '@playwright/test';
import { FIX_INTERVAL_MS, type CarSettings } from '../../dev/DriveSimulator';
import { HOUR_MS } from '../../src/helpers/time';
import type { LatLng } from '../../src/platform';

const DEFAULT_MPH = 60;

/** The car is parked at `HOME` whenever the app starts. */
export class Car {
  constructor(private readonly page: Page) {}

  parkAt(point: LatLng): Promise<void> {
    return this.page.evaluate(to => window.preview.car.parkAt(to), point);
  }

  /** Parks `offsetMi` along a route or a suggested path. */
  parkOn({ geometry }: { geometry: string }, offsetMi = 0): Promise<void> {
    return this.page.evaluate(
      args => window.preview.car.parkOn(args.geometry, args.offsetMi),
      { geometry, offsetMi }
    );
  }

  /** Fast-forwards until the car is at `offsetMi` or the end, and stops it. */
  async driveTo(offsetMi: number, mph = DEFAULT_MPH): Promise<void> {
    await this.update({ mph, stopOffsetMi: offsetMi });
    const remainingMi = await this.page.evaluate(
      () => window.preview.car.remainingMi
    );
    await this.page.evaluate(
      durationMs => window.preview.fastForward(durationMs),
      (remainingMi / mph) * HOUR_MS + FIX_INTERVAL_MS
    );
  }

  /** Keeps moving, in real time and during `phone.fastForward`; 0 stops. */
  setSpeed(mph: number): Promise<void> {
    return this.update({ mph, stopOffsetMi: Infinity });
  }

  /** Turns right, away from the path, at the speed given to `setSpeed`. */
  leaveRoute(): Promise<void> {
    return this.update({ isLeavingRoute: true });
  }

  /** Drives back to where the car left the path, and continues along it. */
  rejoinRoute(): Promise<void> {
    return this.update({ isLeavingRoute: false });
  }

  setGpsAvailable(hasGps: boolean): Promise<void> {
    return this.update({ hasGps });
  }

  private update(settings: Partial<CarSettings>): Promise<void> {
    return this.page.evaluate(
      values => window.preview.car.update(values),
      settings
    );
  }
}
