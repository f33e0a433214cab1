// Rounds the distance to something ahead, alike for the screen and for speech.

const FEET_PER_MILE = 5280;
/** Shorter distances are given in hundreds of feet. */
const MIN_DISTANCE_IN_MILES = 0.18;

export interface RoundedDistance {
  value: number;
  unit: 'ft' | 'mi';
}

export function roundDistance(distanceMi: number): RoundedDistance {
  if (distanceMi >= MIN_DISTANCE_IN_MILES) {
    return { value: Math.round(distanceMi * 10) / 10, unit: 'mi' };
  }
  const hundredsOfFeet = Math.round((distanceMi * FEET_PER_MILE) / 100);
  return { value: Math.max(1, hundredsOfFeet) * 100, unit: 'ft' };
}

/** "2.0" or "500" */
export function formatDistanceValue({ value, unit }: RoundedDistance): string {
  return value.toFixed(unit === 'mi' ? 1 : 0);
}

/** "2.0 mi" or "500 ft" */
export function formatDistance(distance: RoundedDistance): string {
  return `${formatDistanceValue(distance)} ${distance.unit}`;
}
