// A car that moves along a path and produces its GPS fixes.
import type { RoutePath } from '../../src/drive/types';
import {
  METERS_PER_MILE,
  movePoint,
  MPH_PER_METER_PER_SECOND,
} from '../../src/helpers/geometry';
import {
  getBearingAtOffset,
  getPointAtOffset,
} from '../../src/helpers/polyline';
import type { LocationFix } from '../../src/platform';

export interface CarOptions {
  mph?: number;
  /** The largest error of a position. */
  noiseM?: number;
  /** A constant error to the right of the road. */
  driftM?: number;
  /** Replaces reported values. Null reports no fix. */
  fix?: Partial<LocationFix> | null;
}

export class TestCar {
  constructor(
    public path: RoutePath,
    public offsetMi = 0,
    private seed = 1
  ) {}

  /** Moves for one second and returns the fix reported at `timestampMs`. */
  advance(timestampMs: number, options: CarOptions = {}): LocationFix | null {
    const { mph = 60, noiseM = 0, driftM = 0, fix } = options;
    const { line } = this.path;
    this.offsetMi = Math.min(line.lengthMi, this.offsetMi + mph / 3600);
    if (fix === null) return null;
    const headingDeg = getBearingAtOffset(line, this.offsetMi);
    const lanePoint = movePoint(
      getPointAtOffset(line, this.offsetMi),
      headingDeg + 90,
      driftM / METERS_PER_MILE
    );
    return {
      ...movePoint(
        lanePoint,
        this.nextRandom() * 360,
        (this.nextRandom() * noiseM) / METERS_PER_MILE
      ),
      accuracyM: Math.max(5, noiseM),
      speedMps: mph / MPH_PER_METER_PER_SECOND,
      headingDeg,
      timestampMs,
      ...fix,
    };
  }

  /** The Park-Miller generator. */
  private nextRandom(): number {
    this.seed = (this.seed * 48271) % 2147483647;
    return this.seed / 2147483647;
  }
}
