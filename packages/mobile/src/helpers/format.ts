// Formats distances, durations, counts and road names for display.
import type { Schemas } from '../services/schemas';

/** Shown in place of a value that is not known. */
export const NO_VALUE = '—';

/** "23.3 mi" */
export function formatMiles(miles: number): string {
  return `${miles.toFixed(1)} mi`;
}

/** Rounds a duration to whole minutes, at least 1. */
export function roundMinutes(minutes: number): number {
  return Math.max(1, Math.round(minutes));
}

/** "41 min", or a dash when `minutes` is absent. */
export function formatMinutes(minutes: number | undefined): string {
  return minutes === undefined ? NO_VALUE : `${roundMinutes(minutes)} min`;
}

/** "63 mph", or a dash when `mph` is absent. */
export function formatMph(mph: number | undefined): string {
  return mph === undefined ? NO_VALUE : `${Math.round(mph)} mph`;
}

/** "2,140" */
export function formatNumber(value: number): string {
  return value.toLocaleString('en-US');
}

/** "1 incident" or "2 incidents" */
export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`
): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** "38", or "Fewer than 3" when the server withheld `count`. */
export function formatDriverCount(count: number | undefined): string {
  return count === undefined ? 'Fewer than 3' : formatNumber(count);
}

/** "38 drivers" or "Fewer than 3 drivers" */
export function formatDrivers(count: number | undefined): string {
  return `${formatDriverCount(count)} drivers`;
}

export function capitalizeFirst(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Joins the non-empty `parts` with a middle dot. */
export function joinDetails(
  ...parts: (string | false | null | undefined)[]
): string {
  return parts.filter(Boolean).join(' · ');
}

/** "I-10 West" */
export function formatRoad(road: Schemas['Road']): string {
  if (!road.name) return 'Unnamed road';
  return road.direction
    ? `${road.name} ${capitalizeFirst(road.direction)}`
    : road.name;
}

/** "I-10 West at Baseline Rd" or "I-10 West ramp at Baseline Rd" */
export function formatRoadLocation(road: Schemas['Road']): string {
  const name = formatRoad(road) + (road.roadClass === 'ramp' ? ' ramp' : '');
  return road.crossStreet ? `${name} at ${road.crossStreet}` : name;
}

/** "4:05" or "1:04:05" */
export function formatElapsedTime(durationMs: number): string {
  const time = new Date(Math.max(0, durationMs)).toISOString().slice(11, 19);
  return time.replace(/^00:0|^00:|^0/, '');
}
