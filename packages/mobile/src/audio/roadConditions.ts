// The middle of the traffic report: incidents and slow stretches in route order.
import {
  getSegmentAt,
  getTravelMin,
  listPassesAfter,
} from '../drive/driveRoute';
import { listTrafficQueues, type TrafficQueue } from '../drive/slowdowns';
import type { DriveRoute, Incident, IncidentPass } from '../drive/types';
import { hasReliableEstimate } from '../helpers/routeRanking';
import { capitalizeFirst, formatCount } from '../helpers/format';
import { describeDistance, describeSpeed, joinWords } from './phrases';
import { describeLocation, describeRoad, expandRoadName } from './roadNames';

/** More than this is no longer remembered by a listener. */
const MAX_REPORT_TOPIC_COUNT = 5;
/** A shorter queue is a traffic signal. */
const MIN_QUEUE_LENGTH_MI = 0.4;
/** An incident this far past the head of a queue is still its cause. */
const MAX_CAUSE_DISTANCE_MI = 0.3;

export interface ReportSentence {
  text: string;
  /** The position on the route that the sentence is about. */
  offsetMi?: number;
}

/** An incident, a queue, or a queue with its cause. */
type Topic = { offsetMi: number } & (
  | { pass: IncidentPass; queue?: TrafficQueue }
  | { pass?: undefined; queue: TrafficQueue }
);

const INCIDENT_WORDING: Record<
  Incident['type'],
  { noun: string; prefix: string; canCauseQueue: boolean }
> = {
  crash: { noun: 'a crash', prefix: "there's", canCauseQueue: true },
  stalledVehicle: {
    noun: 'a stalled vehicle',
    prefix: 'watch for',
    canCauseQueue: true,
  },
  debris: { noun: 'debris', prefix: 'look out for', canCauseQueue: true },
  roadwork: { noun: 'roadwork', prefix: 'expect', canCauseQueue: true },
  police: { noun: 'police', prefix: 'drivers have seen', canCauseQueue: false },
  heavySlowdown: {
    noun: 'a heavy slowdown',
    prefix: "there's",
    canCauseQueue: true,
  },
  weatherHazard: {
    noun: 'a weather hazard',
    prefix: 'take care for',
    canCauseQueue: true,
  },
};

/** By position among the topics; the first has none. */
const TRANSITIONS = ['', 'farther on,', 'after that,', 'then', 'and finally,'];

export function describeRoadConditions(
  route: DriveRoute,
  nowMs: number
): ReportSentence[] {
  const topics = listTopics(route, nowMs);
  if (topics.length === 0) return [{ text: describeQuietRoute(route) }];

  const sentences = [...topics]
    .sort(
      (first, second) =>
        getImportance(route, second) - getImportance(route, first)
    )
    .slice(0, MAX_REPORT_TOPIC_COUNT)
    .sort((first, second) => first.offsetMi - second.offsetMi)
    .map((topic, index) => ({
      text: `${capitalizeFirst(joinWords(TRANSITIONS[index], describeTopic(route, topic)))}.`,
      offsetMi: topic.offsetMi,
    }));
  const omittedCount = topics.length - sentences.length;
  return omittedCount === 0
    ? sentences
    : [
        ...sentences,
        {
          text: `The map shows ${formatCount(omittedCount, 'more trouble spot')}.`,
        },
      ];
}

function describeQuietRoute({ route, speeds }: DriveRoute): string {
  if (!hasReliableEstimate(route)) {
    return 'No incidents are reported, but few drivers are sharing speeds on it right now.';
  }
  const slowCount = speeds.filter(
    speed => speed && speed.color !== 'green'
  ).length;
  return slowCount > speeds.length / 5
    ? "No incidents are reported. It's a little slow in places, but moving."
    : 'No incidents are reported, and traffic is moving well.';
}

function listTopics(route: DriveRoute, nowMs: number): Topic[] {
  const passes = listPassesAfter(route, -Infinity, nowMs).filter(
    pass => pass.incident.isSpoken
  );
  const queueTopics = listTrafficQueues(route)
    .filter(queue => queue.toMi - queue.fromMi >= MIN_QUEUE_LENGTH_MI)
    .map(queue => {
      const pass = findCause(passes, queue);
      return pass
        ? { queue, pass, offsetMi: pass.offsetMi }
        : { queue, offsetMi: queue.fromMi };
    });
  const incidentTopics = passes
    .filter(pass => !queueTopics.some(topic => topic.pass === pass))
    .map(pass => ({ pass, offsetMi: pass.offsetMi }));
  return [...queueTopics, ...incidentTopics];
}

/** Prefers a crash, then the incident nearest to the head of `queue`. */
function findCause(passes: readonly IncidentPass[], queue: TrafficQueue) {
  const candidates = passes.filter(
    ({ incident, offsetMi }) =>
      INCIDENT_WORDING[incident.type].canCauseQueue &&
      !incident.isClosure &&
      offsetMi >= queue.fromMi &&
      offsetMi <= queue.toMi + MAX_CAUSE_DISTANCE_MI
  );
  return (
    candidates.find(pass => pass.incident.type === 'crash') ?? candidates.pop()
  );
}

/** Approximates the minutes at stake. */
function getImportance(route: DriveRoute, { pass, queue }: Topic): number {
  if (pass?.incident.isClosure) return Number.MAX_SAFE_INTEGER;
  const queueMin = queue ? getTravelMin(route, queue.fromMi, queue.toMi) : 0;
  return queueMin + (pass?.incident.type === 'crash' ? 10 : 1);
}

function describeTopic(route: DriveRoute, { pass, queue }: Topic): string {
  if (!pass) return describeQueue(route, queue);
  const { incident, road } = pass;
  if (incident.isClosure) {
    const crossStreet =
      road.crossStreet && `at ${expandRoadName(road.crossStreet)}`;
    return joinWords(
      describeRoad(road) || 'the road',
      'is closed',
      crossStreet
    );
  }
  const { noun, prefix } = INCIDENT_WORDING[incident.type];
  const subject = joinWords(noun, describeLocation(road));
  return queue
    ? `${subject} has drivers down to ${describeQueueSpeed(route, queue)}`
    : `${prefix} ${subject}`;
}

function describeQueueSpeed(
  route: DriveRoute,
  { fromMi, toMi }: TrafficQueue
): string {
  return describeSpeed(
    ((toMi - fromMi) / getTravelMin(route, fromMi, toMi)) * 60
  );
}

function describeQueue(route: DriveRoute, queue: TrafficQueue): string {
  const { fromMi, toMi } = queue;
  const road = getSegmentAt(route, (fromMi + toMi) / 2)?.road;
  const lengthMi = toMi - fromMi;
  const length = describeDistance(
    lengthMi < 1 ? lengthMi : Math.round(lengthMi)
  );
  const firstStreet = getSegmentAt(route, fromMi)?.road.crossStreet;
  return joinWords(
    (road && describeRoad(road)) || 'traffic',
    `slows to ${describeQueueSpeed(route, queue)} for about ${length}` +
      (firstStreet ? ',' : ''),
    firstStreet && `starting at ${expandRoadName(firstStreet)}`
  );
}
