// What is said during a drive. Each text is built at playback from the current
// state, so its distance is current and an obsolete one is never spoken.
import { canSpeakAdvice } from '../drive/advice';
import { findUpcomingPass } from '../drive/alerts';
import { isConnectionLost, isOffsetKnown } from '../drive/signal';
import type { Advice, DriveEffect, DriveState, Notice } from '../drive/types';
import { getIncidentLabel } from '../helpers/incidentLabels';
import type { AudioItem } from './audioItem';
import {
  describeDistance,
  describeDuration,
  describeSpeed,
  joinWords,
} from './phrases';
import { describeLocation, describeRoad } from './roadNames';

type SpokenEffect = Exclude<DriveEffect, { type: 'probe' | 'end' }>;

const NOTICES: Record<
  Notice,
  { text: string; isCurrent: (state: DriveState) => boolean }
> = {
  offRoute: {
    text: "Off route. Alerts are paused until you're back on it.",
    isCurrent: state => state.progress.status === 'offRoute',
  },
  backOnRoute: {
    text: 'Back on your route.',
    isCurrent: state => state.progress.status === 'onRoute',
  },
  gpsLost: {
    text: 'GPS signal lost. Alerts are paused until it returns.',
    isCurrent: state => state.gpsStatus === 'lost',
  },
  backgroundRefused: {
    text: 'Keep Covey on your screen. Alerts stop if you leave it.',
    isCurrent: state => state.isBackgroundRefused,
  },
  connectionLost: {
    text: 'Connection lost. You may miss new reports until it returns.',
    isCurrent: isConnectionLost,
  },
};

/** `getState` returns null once the drive has ended. */
export function createDriveAudioItem(
  effect: SpokenEffect,
  getState: () => DriveState | null
): AudioItem {
  const getText = () => {
    const state = getState();
    return state && describeEffect(effect, state);
  };
  if (effect.type !== 'alert') return { priority: 'advice', getText };
  const getDistanceMi = () => {
    const state = getState();
    const pass = state && findUpcomingPass(state, effect.incidentId);
    return pass ? pass.offsetMi - state.progress.offsetMi : 0;
  };
  return { priority: 'alert', getText, getDistanceMi };
}

/** Returns null when `effect` no longer applies in `state`. */
export function describeEffect(
  effect: SpokenEffect,
  state: DriveState
): string | null {
  switch (effect.type) {
    case 'alert':
      return describeAlert(effect.incidentId, state);
    case 'slowdown': {
      const distanceMi = effect.offsetMi - state.progress.offsetMi;
      const isAhead =
        isOffsetKnown(state) &&
        effect.routeId === state.active.route.id &&
        distanceMi > 0;
      return isAhead
        ? `Traffic slows to ${describeSpeed(effect.mph)} in ${describeDistance(distanceMi)}.`
        : null;
    }
    case 'advice':
      return canSpeakAdvice(state, effect.advice)
        ? describeAdvice(effect.advice, state)
        : null;
    case 'routeSwitched':
      return effect.routeName === state.active.route.name
        ? `Switched to ${effect.routeName}.`
        : null;
    case 'notice': {
      const { text, isCurrent } = NOTICES[effect.notice];
      return isCurrent(state) ? text : null;
    }
  }
}

function describeAlert(incidentId: string, state: DriveState): string | null {
  const pass = findUpcomingPass(state, incidentId);
  if (!pass) return null;
  const subject = joinWords(
    getIncidentLabel(pass.incident),
    'ahead',
    describeLocation(pass.road)
  );
  return isOffsetKnown(state)
    ? `${subject}, in ${describeDistance(pass.offsetMi - state.progress.offsetMi)}.`
    : `${subject}.`;
}

function describeAdvice(advice: Advice, state: DriveState): string {
  const reason = advice.isDetour
    ? `Your route is closed ahead. ${advice.alternateName} can get you around it.`
    : `${advice.alternateName} can save you ${describeDuration(advice.savingMin)}.`;
  const roadName = describeRoad(advice.road);
  const distance = describeDistance(advice.offsetMi - state.progress.offsetMi);
  return roadName
    ? `${reason} To switch, take ${roadName} in ${distance}.`
    : `${reason} To switch, turn off in ${distance}.`;
}
