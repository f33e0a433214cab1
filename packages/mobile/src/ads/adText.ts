// The words that accompany an ad.
import type { Schemas } from '../services/schemas';

const SPOKEN_CHARACTERS_PER_SECOND = 15;
const CHIME_SECONDS = 1;
export const ON_ROUTE_LABEL = 'On your route';

export function buildAdSpeech(audioText: string): string {
  return `Sponsored. ${audioText}`;
}

export function estimateSpeechSeconds(audioText: string): number {
  const speechSeconds =
    buildAdSpeech(audioText).length / SPOKEN_CHARACTERS_PER_SECOND;
  return CHIME_SECONDS + Math.round(speechSeconds);
}

/** "2 mi ahead", from the driver's own progress, which stays on the phone. */
export function describeTargetDistance(
  { targetOffsetMi }: Schemas['AdReason'],
  offsetMi: number
): string {
  const distanceMi = (targetOffsetMi ?? -Infinity) - offsetMi;
  if (distanceMi < 0) return ON_ROUTE_LABEL;
  return distanceMi < 0.5 ? 'Just ahead' : `${Math.round(distanceMi)} mi ahead`;
}

/** The answer to "Why this ad?". */
export function explainAdChoice({
  basis,
  roadLabel,
  routeName,
}: Schemas['AdReason']): string {
  const details = {
    ahead: `is ahead on your route “${routeName}.”`,
    usualRoute: `is on “${routeName},” a route you often drive at this time of day.`,
    savedRoute: `is on your route “${routeName}.”`,
  };
  return `This business advertises on ${roadLabel}, which ${details[basis]}`;
}
