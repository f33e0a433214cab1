// Quantities in the words of a traffic reporter.
import { roundDistance } from '../helpers/distance';
import { formatCount, roundMinutes } from '../helpers/format';

/** "1.8 miles", "1 mile", "half a mile" or "500 feet" */
export function describeDistance(distanceMi: number): string {
  const { value, unit } = roundDistance(distanceMi);
  if (unit === 'ft') return `${value} feet`;
  return value === 0.5 ? 'half a mile' : formatCount(value, 'mile');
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
