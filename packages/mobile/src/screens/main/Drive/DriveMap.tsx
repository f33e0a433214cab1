// The map that follows the car. A fix moves only its camera.
import { useMemo } from 'react';

import {
  buildEndMarkers,
  buildIncidentMarkers,
  ThemedMap,
} from '../../../components';
import { selectCarPosition } from '../../../drive/selectors';
import type { DriveState } from '../../../drive/types';
import type { Point } from '../../../helpers/geometry';
import {
  useDriveReference,
  useDriveSelector,
} from '../../../hooks/useDriveSelector';
import { useIsNarrowScreen } from '../../../hooks/useIsNarrowScreen';
import type { MapCamera } from '../../../platform';
import { useTheme } from '../../../theme';
import { CarMarker } from './CarMarker';
import { buildDriveLines, listAdvisedPoints } from './driveLines';

/** Shows about two miles ahead on a freeway and one on a street. */
const WIDE_ZOOM = 13.8;
const STREET_ZOOM = 14.8;
/** A small phone has less room between the car and the cards. */
const NARROW_ZOOM_OFFSET = -0.6;
/** The driven part grows in steps that the car's marker covers. */
const DRIVEN_STEP_MI = 0.05;
const INCIDENT_MARKER_SIZE = 42;

interface DriveMapProps {
  cameraOverride: MapCamera | null;
  wayBackPoints: Point[] | undefined;
  onPan: (camera: MapCamera) => void;
}

const selectRoute = (state: DriveState) => state.active;
const selectDrivenMi = ({ progress }: DriveState) =>
  Math.floor(progress.offsetMi / DRIVEN_STEP_MI) * DRIVEN_STEP_MI;

export function DriveMap({
  cameraOverride,
  wayBackPoints,
  onPan,
}: DriveMapProps) {
  const { colors } = useTheme();
  const zoomOffset = useIsNarrowScreen() ? NARROW_ZOOM_OFFSET : 0;
  const car = useDriveSelector(selectCarPosition);
  const route = useDriveReference(selectRoute);
  const drivenMi = useDriveSelector(selectDrivenMi) ?? 0;
  const advisedPoints = useDriveSelector(listAdvisedPoints);
  const suggestedPoints = wayBackPoints ?? advisedPoints;

  const lines = useMemo(
    () => route && buildDriveLines(route, drivenMi, suggestedPoints, colors),
    [route, drivenMi, suggestedPoints, colors]
  );
  const markers = useMemo(() => {
    if (!route) return [];
    const incidents = new Set(route.passes.map(pass => pass.incident));
    return [
      ...buildEndMarkers(route.line.points).slice(1),
      ...buildIncidentMarkers([...incidents], undefined, INCIDENT_MARKER_SIZE),
    ];
  }, [route]);
  if (!car) return null;

  const camera = cameraOverride ?? {
    mode: 'follow',
    center: car.point,
    headingDeg: car.headingDeg,
    zoom: (car.isZoomedOut ? WIDE_ZOOM : STREET_ZOOM) + zoomOffset,
  };
  const carMarker = (
    <CarMarker isLive={car.isLive} hasArrow={!cameraOverride} />
  );
  return (
    <ThemedMap
      accessibilityLabel="Map of the road ahead"
      camera={camera}
      lines={lines}
      markers={
        cameraOverride
          ? [
              ...markers,
              { id: 'car', point: car.point, content: carMarker, zIndex: 2 },
            ]
          : markers
      }
      followMarker={!cameraOverride && carMarker}
      onPan={() => onPan(camera)}
    />
  );
}
