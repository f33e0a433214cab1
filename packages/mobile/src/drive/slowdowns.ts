// Finds queues of slow traffic and warns a fast driver once about each.
import {
  findSegmentIndex,
  getSegmentEndMi,
  hasFreshSpeeds,
} from './driveRoute';
import { isOffsetKnown } from './signal';
import type { DriveRoute, DriveState, SegmentSpeed, Transition } from './types';

const SLOWDOWN_WARNING_DISTANCE_MI = 1;
const MIN_SPEED_DROP_MPH = 25;
/** Slow stretches with less than this between them are one queue. */
const MAX_QUEUE_GAP_MI = 0.5;

/** A stretch of red or dark red segments. */
export interface TrafficQueue {
  fromMi: number;
  toMi: number;
  segmentIds: string[];
}

export function isCongested(
  speed: SegmentSpeed | undefined
): speed is SegmentSpeed & { mph: number } {
  return (
    speed?.mph !== undefined &&
    (speed.color === 'red' || speed.color === 'darkRed')
  );
}

export function listTrafficQueues(route: DriveRoute): TrafficQueue[] {
  const queues: TrafficQueue[] = [];
  route.segments.forEach((segment, index) => {
    const speed = route.speeds[index];
    if (!isCongested(speed)) return;
    const toMi = getSegmentEndMi(segment);
    const queue = queues[queues.length - 1];
    if (queue && segment.offsetMi - queue.toMi <= MAX_QUEUE_GAP_MI) {
      queue.toMi = toMi;
      queue.segmentIds.push(speed.segmentId);
    } else {
      queues.push({
        fromMi: segment.offsetMi,
        toMi,
        segmentIds: [speed.segmentId],
      });
    }
  });
  return queues;
}

/** Returns the first congested segment in range that is much slower than the driver. */
export function findSpeedDrop({ active, motion, nowMs, progress }: DriveState) {
  if (motion.speedMph === null || !hasFreshSpeeds(active, nowMs)) return null;
  const maxMph = motion.speedMph - MIN_SPEED_DROP_MPH;
  const lastIndex = findSegmentIndex(
    active,
    progress.offsetMi + SLOWDOWN_WARNING_DISTANCE_MI
  );
  const firstIndex = findSegmentIndex(active, progress.offsetMi) + 1;
  for (let index = firstIndex; index <= lastIndex; index++) {
    const segment = active.segments[index];
    const speed = active.speeds[index];
    if (segment && isCongested(speed) && speed.mph <= maxMph) {
      return { ...speed, offsetMi: segment.offsetMi };
    }
  }
  return null;
}

/** A queue is identified by its segments, because its tail moves. */
export function warnOfSlowdown(state: DriveState): Transition {
  const { active, history } = state;
  const drop = isOffsetKnown(state) ? findSpeedDrop(state) : null;
  const isWarned = (id: string) => history.warnedSegmentIds.includes(id);
  if (!drop || isWarned(drop.segmentId)) return { state, effects: [] };

  const { offsetMi, mph } = drop;
  const segmentIds =
    listTrafficQueues(active).find(queue => offsetMi < queue.toMi)
      ?.segmentIds ?? [];
  const warnedSegmentIds = [
    ...new Set([...history.warnedSegmentIds, ...segmentIds]),
  ];
  return {
    state: { ...state, history: { ...history, warnedSegmentIds } },
    effects: segmentIds.some(isWarned)
      ? []
      : [{ type: 'slowdown', routeId: active.route.id, offsetMi, mph }],
  };
}
