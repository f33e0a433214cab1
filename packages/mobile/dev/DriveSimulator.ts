// A car that reports a GPS fix once per second of the given clock.

import { movePoint, MPH_PER_METER_PER_SECOND } from '../src/helpers/geometry';
import {
  decodePolyline,
  getBearingAtOffset,
  getPointAtOffset,
  measureLine,
} from '../src/helpers/polyline';
import { HOUR_MS } from '../src/helpers/time';
import type { Clock, LatLng } from '../src/platform';
import type { FakeLocationProvider } from './fakes/FakeLocationProvider';

export const FIX_INTERVAL_MS = 1000;

/** Where the car is parked at first, in Chandler. */
export const HOME: LatLng = { lat: 33.301, lng: -111.859 };

export type CarSettings = Pick<
  DriveSimulator,
  'mph' | 'stopOffsetMi' | 'isLeavingRoute' | 'hasGps' | 'getTrafficMph'
>;

export class DriveSimulator {
  /** The speed at which the car moves until it reaches `stopOffsetMi`. */
  mph = 0;
  offsetMi = 0;
  stopOffsetMi = Infinity;
  /** While true the car heads away to the right; afterwards it drives back. */
  isLeavingRoute = false;
  /** Without GPS the car keeps moving and reports nothing. */
  hasGps = true;
  /** Limits the speed at an offset along the path. */
  getTrafficMph?: (offsetMi: number) => number;
  private line = measureLine([HOME]);
  private lateralMi = 0;

  constructor(
    clock: Clock,
    private readonly location: FakeLocationProvider
  ) {
    clock.setInterval(() => this.step(), FIX_INTERVAL_MS);
    this.reportFix(0, 0);
  }

  get lengthMi(): number {
    return this.line.lengthMi;
  }

  get remainingMi(): number {
    return Math.min(this.stopOffsetMi, this.lengthMi) - this.offsetMi;
  }

  update(settings: Partial<CarSettings>): void {
    Object.assign(this, settings);
  }

  /** Returns the position and heading `distanceMi` ahead on the path. */
  getPositionAhead(distanceMi: number) {
    const offsetMi = this.offsetMi + distanceMi;
    return {
      ...getPointAtOffset(this.line, offsetMi),
      headingDeg: getBearingAtOffset(this.line, offsetMi),
    };
  }

  parkAt(point: LatLng): void {
    this.setPath([point], 0);
  }

  /** Parks the car `offsetMi` along an encoded polyline. */
  parkOn(geometry: string, offsetMi = 0): void {
    this.setPath(decodePolyline(geometry), offsetMi);
  }

  private setPath(points: LatLng[], offsetMi: number): void {
    this.line = measureLine(points);
    this.offsetMi = offsetMi;
    this.stopOffsetMi = Infinity;
    this.mph = 0;
    this.getTrafficMph = undefined;
    this.isLeavingRoute = false;
    this.lateralMi = 0;
    this.reportFix(0, 0);
  }

  private step(): void {
    const trafficMph = this.getTrafficMph?.(this.offsetMi) ?? Infinity;
    const mph = Math.min(this.mph, trafficMph);
    const stepMi = (mph * FIX_INTERVAL_MS) / HOUR_MS;
    if (this.isLeavingRoute) {
      this.lateralMi += stepMi;
      this.reportFix(mph, 90);
    } else if (this.lateralMi > 0) {
      this.lateralMi = Math.max(0, this.lateralMi - stepMi);
      this.reportFix(mph, -90);
    } else {
      const distanceMi = Math.max(0, Math.min(stepMi, this.remainingMi));
      this.offsetMi += distanceMi;
      this.reportFix((distanceMi * HOUR_MS) / FIX_INTERVAL_MS, 0);
    }
  }

  private reportFix(mph: number, turnDeg: number): void {
    if (!this.hasGps) {
      return;
    }
    const { headingDeg: bearingDeg, ...pathPoint } = this.getPositionAhead(0);
    this.location.emitFix({
      ...movePoint(pathPoint, bearingDeg + 90, this.lateralMi),
      speedMps: mph / MPH_PER_METER_PER_SECOND,
      headingDeg: this.lengthMi > 0 ? (bearingDeg + turnDeg + 360) % 360 : null,
    });
  }
}
