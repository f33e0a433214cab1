// Quantities in the words of a traffic reporter.
import { formatCount, roundMinutes } from '../helpers/format';

const FEET_PER_MILE = 5280;
const MAX_DISTANCE_IN_FEET_MI = 0.18;

/** "1.8 miles", "1 mile", "half a mile" or "500 feet" */
export function describeDistance(distanceMi: number): string {
  if (distanceMi < MAX_DISTANCE_IN_FEET_MI) {
    const hundredsOfFeet = Math.round((distanceMi * FEET_PER_MILE) / 100);
    return `${Math.max(1, hundredsOfFeet) * 100} feet`;
  }
  const roundedMi = Math.round(distanceMi * 10) / 10;
  return roundedMi === 0.5 ? 'half a mile' : formatCount(roundedMi, 'mile');
}

/** "14 miles an hour" */
export function describeSpeed(mph: number): string {
  return `${formatCount(Math.max(1, Math.round(mph)), 'mile')} an hour`;
}

/** "9 minutes" or "1 hour and 5 minutes" */
export function describeDuration(minutes: number): string {
  const totalMinutes = roundMinutes(minutes);
  const hourCount = Math.floor(totalMinutes / 60);
  const minuteCount = totalMinutes % 60;
  return [
    hourCount > 0 && formatCount(hourCount, 'hour'),
    minuteCount > 0 && formatCount(minuteCount, 'minute'),
  ]
    .filter(Boolean)
    .join(' and ');
}

/** Joins the non-empty `parts` with spaces. */
export function joinWords(...parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(' ');
}
