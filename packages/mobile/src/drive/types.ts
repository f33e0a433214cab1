// The state, events and effects of the drive state machine.
import type { Point } from '../helpers/geometry';
import type { MeasuredLine } from '../helpers/polyline';
import type { LocationFix } from '../platform';
import type { Schemas } from '../services/schemas';

export type Incident = Schemas['Incident'];
export type Road = Schemas['Road'];
export type Route = Schemas['Route'];
export type RouteSegment = Schemas['RouteSegment'];
export type SegmentSpeed = Schemas['SegmentSpeed'];
export type Probe = Omit<Schemas['ProbeMessage'], 'type' | 'id'>;

/** The part of a route that does not change during a drive. */
export interface RoutePath {
  route: Route;
  line: MeasuredLine;
  segments: readonly RouteSegment[];
  /** A segment has several indexes when the route drives it more than once. */
  indexesBySegmentId: ReadonlyMap<string, number[]>;
}

/** One pass of a route through an incident. */
export interface IncidentPass {
  incident: Incident;
  offsetMi: number;
  /** The side of the road that the route drives. */
  road: Road;
  expiresAtMs: number;
}

/** A route with its live conditions. */
export interface DriveRoute extends RoutePath {
  /** By segment index; undefined for a grey segment. */
  speeds: readonly (SegmentSpeed | undefined)[];
  /** Driving time from the route's start to the start of each segment. */
  cumulativeMin: readonly number[];
  /** Sorted by `offsetMi`. */
  passes: readonly IncidentPass[];
  /** False until the first list of incidents, which can be empty. */
  hasIncidentData: boolean;
  /** When the server last confirmed the data; null before the first speeds. */
  asOfMs: number | null;
}

/** A position where an alternate leaves the active route. */
export interface DivergencePoint {
  alternateId: string;
  alternateName: string;
  offsetMi: number;
  alternateOffsetMi: number;
  /** Where the shared stretch before `offsetMi` starts. */
  sharedFromMi: number;
  /** The road that the alternate takes. */
  road: Road;
}

export type GpsStatus = 'acquiring' | 'ok' | 'tunnel' | 'lost';

export interface Motion {
  /** The latest valid fix. */
  fix: LocationFix | null;
  fixReceivedAtMs: number;
  /** Recent valid fixes, oldest first, from which a missing speed is derived. */
  baselineFixes: readonly LocationFix[];
  /** Null when unknown, which includes a missing fix. */
  speedMph: number | null;
  /** The last known speed, kept for extrapolation. */
  lastSpeedMph: number;
  /** The direction of travel; null when too slow to tell. */
  headingDeg: number | null;
  /** The last known heading, which a stopped car keeps. */
  lastHeadingDeg: number | null;
  /** The start of an unbroken run of fixes at a standstill. */
  stoppedSinceMs: number | null;
  lastMovedAtMs: number;
}

export interface Progress {
  /** `joining` until the first fix on the route. */
  status: 'joining' | 'onRoute' | 'offRoute';
  /** Includes extrapolation in a tunnel. */
  offsetMi: number;
  matchedOffsetMi: number;
  matchedAtMs: number;
  /** Consecutive valid fixes that matched no route. */
  missCount: number;
  /** Miles of the active route that were driven. */
  coveredMi: number;
  /** Miles driven on and off the route. */
  distanceMi: number;
}

/** What was driven since the previous probe. */
export interface ProbeWindow {
  startedAtMs: number;
  startDistanceMi: number;
  updatedAtMs: number;
  segmentIds: readonly string[];
}

/** An offer to take a faster alternate. */
export interface Advice extends DivergencePoint {
  savingMin: number;
  /** The active route is closed after the divergence point. */
  isDetour: boolean;
}

/** The "Still there?" prompt for an incident that was just passed. */
export interface PassPrompt {
  incident: Incident;
  canConfirm: boolean;
  untilMs: number;
}

export interface DriveSettings {
  alertDistanceMi: number;
  sharingEnabled: boolean;
}

/** What has been said or done once and must survive a restart. */
export interface DriveHistory {
  alertedIncidentIds: readonly string[];
  promptedIncidentIds: readonly string[];
  warnedSegmentIds: readonly string[];
  advisedRouteIds: readonly string[];
  /** Where the driver tapped Report. */
  reportPoints: readonly Point[];
  /** The reports that were sent or queued. */
  reportCount: number;
}

export type RouteEstimate = Pick<
  Route,
  'id' | 'name' | 'estimateMin' | 'incidentCount' | 'isClosed'
>;

export interface DriveState {
  tripId: string;
  /** The reliable estimates of the route's group when the drive started. */
  departureEstimates: readonly RouteEstimate[];
  startedAtMs: number;
  nowMs: number;
  settings: DriveSettings;
  isMuted: boolean;
  active: DriveRoute;
  alternates: readonly DriveRoute[];
  /** Sorted by `offsetMi`. */
  divergencePoints: readonly DivergencePoint[];
  motion: Motion;
  gpsStatus: GpsStatus;
  progress: Progress;
  disconnectedSinceMs: number | null;
  /** The system will stop the fixes when the app leaves the foreground. */
  isBackgroundRefused: boolean;
  /** When each outage was last announced. */
  outageAnnouncedAtMs: Partial<Record<Outage, number>>;
  history: DriveHistory;
  probeWindow: ProbeWindow | null;
  advice: Advice | null;
  passPrompt: PassPrompt | null;
}

export type Outage = 'gpsLost' | 'connectionLost';
export type Notice = Outage | 'offRoute' | 'backOnRoute' | 'backgroundRefused';

export type DriveInput =
  | { type: 'tick' }
  | { type: 'fix'; fix: LocationFix }
  | { type: 'incidents'; routeId: string; incidents: readonly Incident[] }
  | {
      type: 'speeds';
      routeId: string;
      speeds: readonly SegmentSpeed[];
      asOfMs: number;
    }
  | { type: 'alternate'; path: RoutePath }
  /** Drops the alternates and all live conditions, which are then sent again. */
  | { type: 'routeReplaced'; path: RoutePath }
  | { type: 'connection'; isConnected: boolean }
  | { type: 'backgroundSession'; isRefused: boolean }
  | { type: 'settings'; settings: DriveSettings }
  | { type: 'mute'; isMuted: boolean }
  | { type: 'acceptAdvice' }
  | { type: 'dismissAdvice' }
  | { type: 'dismissPassPrompt' }
  | { type: 'reportCaptured'; point: Point }
  | { type: 'reportSubmitted' };

/** Every event carries the time, so each one advances the drive. */
export type DriveEvent = DriveInput & { nowMs: number };

export type DriveEffect =
  | { type: 'alert'; incidentId: string }
  | { type: 'slowdown'; routeId: string; offsetMi: number; mph: number }
  | { type: 'advice'; advice: Advice }
  | { type: 'notice'; notice: Notice }
  | { type: 'routeSwitched'; routeName: string }
  | { type: 'probe'; probe: Probe }
  | { type: 'end' };

export interface Transition {
  state: DriveState;
  effects: readonly DriveEffect[];
}
