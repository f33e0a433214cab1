// The editor's map: the waypoints, the path or the live trace, and the routes
// that the new one is an alternate of.
import { useMemo } from 'react';

import {
  buildPlainLine,
  buildWaypointMarkers,
  fitCamera,
  STREET_ZOOM,
  ThemedMap,
} from '../../../components';
import type { Point } from '../../../helpers/geometry';
import { decodePolyline } from '../../../helpers/polyline';
import type { MapCamera, MapPadding } from '../../../platform';
import type { Recording } from '../../../recording/RouteRecorder';
import type { Schemas } from '../../../services/schemas';
import { useTheme } from '../../../theme';
import type { WaypointSlot } from './usePlan';

interface EditorMapProps {
  padding: MapPadding;
  color: string;
  geometry: string | undefined;
  /** Absent in Record mode. */
  slots: WaypointSlot[] | undefined;
  recording: Recording | null;
  alternates: readonly Schemas['Route'][];
  onPress: ((point: Point) => void) | undefined;
}

export function EditorMap({
  padding,
  color,
  geometry,
  slots,
  recording,
  alternates,
  onPress,
}: EditorMapProps) {
  const { colors } = useTheme();
  const fixes = recording?.trace.fixes;
  const pathPoints = useMemo(
    () =>
      geometry
        ? decodePolyline(geometry)
        : (fixes ?? []).map(({ lat, lng }) => ({ lat, lng })),
    [geometry, fixes]
  );
  const alternateLines = alternates.map(route =>
    buildPlainLine(
      route.id,
      decodePolyline(route.geometry),
      route.color,
      colors,
      { width: 3 }
    )
  );
  const pathLines =
    pathPoints.length > 1
      ? [buildPlainLine('path', pathPoints, color, colors, { zIndex: 1 })]
      : [];
  const carPoint = recording?.isRunning ? pathPoints.at(-1) : undefined;
  const recordedWaypoints = carPoint
    ? [carPoint]
    : [pathPoints[0], pathPoints.at(-1)];

  function buildCamera(): MapCamera {
    if (carPoint)
      return { mode: 'center', center: carPoint, zoom: STREET_ZOOM, padding };
    const waypoints = slots?.filter(slot => slot !== undefined) ?? [];
    const points = [
      ...pathPoints,
      ...waypoints,
      ...alternateLines.flatMap(line => line.points),
    ];
    // With only a start, the metro area stays in view for a tap on the end.
    return fitCamera(points.length > 1 ? points : [], padding);
  }

  return (
    <ThemedMap
      accessibilityLabel="Map of the route being edited"
      camera={buildCamera()}
      lines={[...alternateLines, ...pathLines]}
      markers={buildWaypointMarkers(slots ?? recordedWaypoints)}
      onPress={onPress}
    />
  );
}
