// Writes the radio-style traffic report for a route, one sentence per entry.
import type { DriveRoute, Route } from '../drive/types';
import { findBestRoute, hasReliableEstimate } from '../helpers/routeRanking';
import { formatNumber } from '../helpers/format';
import { formatTime, getPartOfDay, MINUTE_MS } from '../helpers/time';
import { describeDuration } from './phrases';
import { describeRoadConditions, type ReportSentence } from './roadConditions';

/** A smaller difference between two durations is called "about the same". */
const MIN_NOTABLE_DIFFERENCE_MIN = 2;
/** Older data is reported with a warning. */
const STALE_REPORT_AGE_MS = 5 * MINUTE_MS;

export interface TrafficReportInput {
  driveRoute: DriveRoute;
  /** The other routes of its group. */
  alternates: readonly Route[];
  displayName: string;
  nowMs: number;
  /** When the data was last known to be current. */
  asOfMs: number;
  isOfficialDataDelayed: boolean;
}

export function composeTrafficReport(
  input: TrafficReportInput
): ReportSentence[] {
  const { route } = input.driveRoute;
  const closingTexts = [
    describeBestAlternate(route, input.alternates),
    describeCommunity(route),
    describeDataAge(input),
  ];
  return [
    { text: `${describeGreeting(input)} ${describeEstimate(route)}` },
    ...describeRoadConditions(input.driveRoute, input.nowMs),
    ...closingTexts.flatMap(text => (text ? [{ text }] : [])),
  ];
}

function describeGreeting({ displayName, nowMs }: TrafficReportInput): string {
  const name = displayName.trim();
  return `Good ${getPartOfDay(nowMs)}${name && `, ${name}`}.`;
}

/** Sentences follow it with a modal verb, which suits singular and plural names. */
function describeRoute({ name }: Route): string {
  return /^(my )?commute$/i.test(name) ? 'Your commute' : name;
}

function describeEstimate(route: Route): string {
  if (route.isClosed) return "There's a closure on this route right now.";
  const subject = describeRoute(route);
  const estimate = describeDuration(route.estimateMin);
  const differenceMin = Math.round(Math.abs(route.delayMin));
  const isNotable = differenceMin >= MIN_NOTABLE_DIFFERENCE_MIN;
  // Without live speeds a short estimate is an assumption, not good news.
  if (!hasReliableEstimate(route) && !(isNotable && route.delayMin > 0)) {
    return `${subject} should take ${estimate} if the roads are clear.`;
  }
  const comparison = isNotable
    ? `${describeDuration(differenceMin)} ${route.delayMin > 0 ? 'longer' : 'less'} than usual`
    : 'about the same as usual';
  return `${subject} will take ${estimate}, ${comparison}.`;
}

function describeBestAlternate(
  route: Route,
  alternates: readonly Route[]
): string | null {
  if (route.isClosed) {
    const detour = findBestRoute(alternates.filter(other => !other.isClosed));
    return detour ? `${describeRoute(detour)} would avoid the closure.` : null;
  }
  const best = findBestRoute(
    alternates.filter(other => !other.isClosed && hasReliableEstimate(other))
  );
  if (!best) return null;
  const savingMin =
    Math.round(route.estimateMin) - Math.round(best.estimateMin);
  const difference = describeDuration(Math.abs(savingMin));
  if (savingMin >= MIN_NOTABLE_DIFFERENCE_MIN) {
    return `${describeRoute(best)} would save you ${difference} right now.`;
  }
  if (!hasReliableEstimate(route)) return null;
  return -savingMin >= MIN_NOTABLE_DIFFERENCE_MIN
    ? `This is your best way to go. ${describeRoute(best)} would take ${difference} longer.`
    : `${describeRoute(best)} would take about the same time.`;
}

function describeCommunity({ driversToday }: Route): string | null {
  return driversToday === undefined
    ? null
    : `${formatNumber(driversToday)} drivers have shared your roads today.`;
}

function describeDataAge(input: TrafficReportInput): string {
  const { asOfMs, isOfficialDataDelayed, nowMs } = input;
  const ageMs = nowMs - asOfMs;
  if (ageMs >= STALE_REPORT_AGE_MS) {
    return `This was last updated ${describeDuration(ageMs / MINUTE_MS)} ago, so things may have changed.`;
  }
  const signOff = `That's your traffic as of ${formatTime(asOfMs)}.`;
  return isOfficialDataDelayed
    ? `${signOff} Official data is delayed, so this comes mostly from drivers.`
    : signOff;
}
