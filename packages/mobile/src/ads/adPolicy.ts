// When an ad may be heard or seen in a drive. Pure: time is part of the input.
import type { DriveConditions } from '../drive/conditions';
import { MINUTE_MS, SECOND_MS } from '../helpers/time';
import type { AdPlacement } from '../services/ads';

const AUDIO_START_DELAY_MS = 2 * MINUTE_MS;
export const AUDIO_INTERVAL_MS = 10 * MINUTE_MS;
/** No audio ad starts when an alert is due, or a hazard is reached, within this time. */
const ALERT_CLEARANCE_SECONDS = 30;
const STREET_STOP_SECONDS = 5;
const FREEWAY_STOP_SECONDS = 20;
/** A banner counts as seen after this time on screen. */
export const BANNER_VIEW_MS = SECOND_MS;

export interface AdConditions extends DriveConditions {
  audioEnabled: boolean;
  sharingEnabled: boolean;
}

/** The caller also waits until the audio queue is idle. */
export function canStartAudioAd(
  conditions: AdConditions,
  previousStartMs: number | null
): boolean {
  const { nowMs } = conditions;
  return (
    nowMs - conditions.startedAtMs >= AUDIO_START_DELAY_MS &&
    nowMs - (previousStartMs ?? -Infinity) >= AUDIO_INTERVAL_MS &&
    conditions.audioEnabled &&
    !conditions.isMuted &&
    conditions.secondsToNextAlert > ALERT_CLEARANCE_SECONDS &&
    conditions.secondsToNextHazard > ALERT_CLEARANCE_SECONDS &&
    conditions.speedMph !== null &&
    !conditions.isOffRoute
  );
}

export function canShowBanner(conditions: DriveConditions): boolean {
  const requiredSeconds = conditions.isOnFreeway
    ? FREEWAY_STOP_SECONDS
    : STREET_STOP_SECONDS;
  return (
    conditions.speedMph !== null &&
    conditions.stoppedSeconds >= requiredSeconds &&
    !conditions.isAlertShown
  );
}

/** With sharing off the request names only the route, so ranking ignores position. */
export function getDrivePlacement({
  sharingEnabled,
  tripId,
  routeId,
}: Pick<AdConditions, 'sharingEnabled' | 'tripId' | 'routeId'>): AdPlacement {
  return sharingEnabled ? { tripId } : { routeId };
}
