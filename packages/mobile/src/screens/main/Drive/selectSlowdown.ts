// The queue of slow traffic that the car is in or will reach next.
import { getSegmentEndMi, hasFreshSpeeds } from '../../../drive/driveRoute';
import { LOOKAHEAD_MI } from '../../../drive/selectors';
import { isCongested, listTrafficQueues } from '../../../drive/slowdowns';
import type { DriveState } from '../../../drive/types';
import { type RoundedDistance, roundDistance } from '../../../helpers/distance';

export interface Slowdown {
  isEntered: boolean;
  /** To the queue's start, or to its end once it is entered. */
  distance: RoundedDistance;
  /** The lowest speed in the part that is still to drive. */
  mph: number;
}

/** Returns null when no queue starts within `LOOKAHEAD_MI` or the speeds are stale. */
export function selectSlowdown(state: DriveState): Slowdown | null {
  const { active, nowMs } = state;
  const { offsetMi } = state.progress;
  if (!hasFreshSpeeds(active, nowMs)) return null;
  const queue = listTrafficQueues(active).find(({ toMi }) => toMi > offsetMi);
  if (!queue || queue.fromMi - offsetMi > LOOKAHEAD_MI) return null;

  const speedsMph = active.segments.flatMap((segment, index) => {
    const speed = active.speeds[index];
    const isRemaining =
      getSegmentEndMi(segment) > offsetMi && segment.offsetMi < queue.toMi;
    return isRemaining && isCongested(speed) ? speed.mph : [];
  });
  const isEntered = queue.fromMi <= offsetMi;
  return {
    isEntered,
    distance: roundDistance((isEntered ? queue.toMi : queue.fromMi) - offsetMi),
    mph: Math.round(Math.min(...speedsMph)),
  };
}
