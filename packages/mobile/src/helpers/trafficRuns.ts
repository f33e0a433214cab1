// Runs of one traffic color, which strips and map lines draw.
import type { Schemas } from '../services/schemas';

export type TrafficRun = Schemas['TrafficRun'];

/** Joins neighbors of one color and drops empty runs. */
export function mergeTrafficRuns(runs: readonly TrafficRun[]): TrafficRun[] {
  const mergedRuns: TrafficRun[] = [];
  for (const { color, lengthMi } of runs) {
    const lastRun = mergedRuns.at(-1);
    if (lastRun?.color === color) lastRun.lengthMi += lengthMi;
    else if (lengthMi > 0) mergedRuns.push({ color, lengthMi });
  }
  return mergedRuns;
}

/** Returns the merged runs with their ends as fractions of the total length. */
export function getRunFractions(runs: readonly TrafficRun[]) {
  const totalMi = runs.reduce((sum, run) => sum + run.lengthMi, 0);
  let offsetMi = 0;
  return mergeTrafficRuns(runs).map(({ color, lengthMi }) => {
    const start = offsetMi / totalMi;
    offsetMi += lengthMi;
    return { color, start, end: Math.min(1, offsetMi / totalMi) };
  });
}

const COLOR_DESCRIPTIONS: Record<Schemas['TrafficColor'], string> = {
  green: 'clear',
  yellow: 'slow',
  red: 'heavy',
  darkRed: 'stop and go',
  grey: 'without live data',
};

/** "Traffic: 18.2 miles clear, 2.1 miles heavy", for a screen reader. */
export function describeTrafficRuns(runs: readonly TrafficRun[]): string {
  const parts = Object.entries(COLOR_DESCRIPTIONS).flatMap(
    ([color, description]) => {
      const lengthMi = runs.reduce(
        (sum, run) => sum + (run.color === color ? run.lengthMi : 0),
        0
      );
      return lengthMi > 0 ? `${lengthMi.toFixed(1)} miles ${description}` : [];
    }
  );
  return `Traffic: ${parts.join(', ')}`;
}
