// Finds where alternates leave the active route, and switches to one.
import { getSegmentEndMi, sliceSegments } from './driveRoute';
import type {
  DivergencePoint,
  DriveRoute,
  DriveState,
  Road,
  RoutePath,
  RouteSegment,
  Transition,
} from './types';

/** How far along an alternate the road that names it is searched for. */
const ROAD_NAME_SEARCH_MI = 2;

function listDivergencePoints(
  active: RoutePath,
  alternates: readonly RoutePath[]
): DivergencePoint[] {
  return alternates
    .flatMap(alternate => listDivergencePointsOf(active, alternate))
    .sort((first, second) => first.offsetMi - second.offsetMi);
}

function listDivergencePointsOf(active: RoutePath, alternate: RoutePath) {
  const points: DivergencePoint[] = [];
  let sharedFromMi = 0;
  active.segments.forEach((segment, index) => {
    const alternateIndexes = findIndexes(alternate, segment);
    const next = active.segments[index + 1];
    const nextIndexes = findIndexes(alternate, next);
    if (alternateIndexes.some(other => nextIndexes.includes(other + 1))) return;

    const lastSharedIndex = alternateIndexes[alternateIndexes.length - 1];
    const alternateNext =
      lastSharedIndex === undefined
        ? undefined
        : alternate.segments[lastSharedIndex + 1];
    if (next && alternateNext) {
      points.push({
        alternateId: alternate.route.id,
        alternateName: alternate.route.name,
        offsetMi: next.offsetMi,
        alternateOffsetMi: alternateNext.offsetMi,
        sharedFromMi,
        road: findRoadTaken(alternate, alternateNext),
      });
    }
    sharedFromMi = getSegmentEndMi(segment);
  });
  return points;
}

function findIndexes(path: RoutePath, segment: RouteSegment | undefined) {
  return path.indexesBySegmentId.get(segment?.segmentId ?? '') ?? [];
}

/** Skips ramps and unnamed links, whose names do not say where they lead. */
function findRoadTaken(alternate: RoutePath, first: RouteSegment): Road {
  const named = sliceSegments(
    alternate,
    first.offsetMi,
    first.offsetMi + ROAD_NAME_SEARCH_MI
  ).find(({ road }) => road.name !== '' && road.roadClass !== 'ramp');
  return (named ?? first).road;
}

export function setRoutes(
  state: DriveState,
  active: DriveRoute,
  alternates: readonly DriveRoute[]
): DriveState {
  const divergencePoints = listDivergencePoints(active, alternates);
  return { ...state, active, alternates, divergencePoints };
}

/** Makes `alternate` the active route. `state.progress` must already be measured along it. */
export function switchRoute(
  state: DriveState,
  alternate: DriveRoute
): Transition {
  const { active, history, progress } = state;
  const sharedMi = sliceSegments(alternate, 0, progress.offsetMi)
    .filter(segment => findIndexes(active, segment).length > 0)
    .reduce((totalMi, segment) => totalMi + segment.lengthMi, 0);
  const others = state.alternates.filter(other => other !== alternate);
  return {
    state: {
      ...setRoutes(state, alternate, [active, ...others]),
      progress: {
        ...progress,
        coveredMi: Math.min(progress.coveredMi, sharedMi),
      },
      // The driver has just decided against the previous route.
      history: {
        ...history,
        advisedRouteIds: [...history.advisedRouteIds, active.route.id],
      },
      advice: null,
    },
    effects: [{ type: 'routeSwitched', routeName: alternate.route.name }],
  };
}
