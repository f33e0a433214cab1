// Builds the lines and markers that show routes and incidents on a map.
import { formatRoadLocation } from '../../helpers/format';
import type { Point } from '../../helpers/geometry';
import { getIncidentLabel } from '../../helpers/incidentLabels';
import { type MeasuredLine, sliceLine } from '../../helpers/polyline';
import { getRunFractions, type TrafficRun } from '../../helpers/trafficRuns';
import type { MapLine, MapMarker } from '../../platform';
import type { Schemas } from '../../services/schemas';
import type { Colors } from '../../theme';
import { IncidentIcon } from '../IncidentIcon';
import { WaypointMark } from './WaypointMark';

export const ROUTE_LINE_WIDTH = 6;

/** Draws `line` in its traffic colors. `runs` must cover all of it. */
export function buildTrafficLines(
  line: MeasuredLine,
  runs: readonly TrafficRun[],
  colors: Colors,
  overrides?: Partial<MapLine>
): MapLine[] {
  return getRunFractions(runs).map(({ color, start, end }, index) => ({
    id: `traffic-${index}`,
    points: sliceLine(line, start * line.lengthMi, end * line.lengthMi),
    color: colors.traffic[color],
    // Grey alone would be lost among the roads of the base map.
    casingColor: color === 'grey' ? colors.textSecondary : colors.routeCasing,
    width: ROUTE_LINE_WIDTH,
    zIndex: 1,
    ...overrides,
  }));
}

/** Draws `points` in one color. */
export function buildPlainLine(
  id: string,
  points: readonly Point[],
  color: string,
  colors: Colors,
  overrides?: Partial<MapLine>
): MapLine {
  return {
    id,
    points: [...points],
    color,
    casingColor: colors.routeCasing,
    width: ROUTE_LINE_WIDTH,
    ...overrides,
  };
}

/** Marks the start, the stops and the end. An unset waypoint is skipped. */
export function buildWaypointMarkers(
  waypoints: readonly (Point | undefined)[]
): MapMarker[] {
  return waypoints.flatMap((point, index) =>
    point
      ? {
          id: `waypoint-${index}-of-${waypoints.length}`,
          point,
          content: (
            <WaypointMark index={index} waypointCount={waypoints.length} />
          ),
        }
      : []
  );
}

export function buildEndMarkers(points: readonly Point[]): MapMarker[] {
  return buildWaypointMarkers([points[0], points.at(-1)]);
}

export function buildIncidentMarkers(
  incidents: readonly Schemas['Incident'][],
  onPress?: (incident: Schemas['Incident']) => void,
  size = 32
): MapMarker[] {
  return incidents.map(incident => ({
    id: incident.id,
    point: { lat: incident.lat, lng: incident.lng },
    content: (
      <IncidentIcon
        type={incident.type}
        isClosure={incident.isClosure}
        size={size}
        isOutlined
      />
    ),
    zIndex: 1,
    accessibilityLabel: `${getIncidentLabel(incident)} on ${formatRoadLocation(incident.road)}`,
    onPress: onPress && (() => onPress(incident)),
  }));
}
