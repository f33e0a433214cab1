// The regional traffic of whatever a map shows, as lines for that map.
import { useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { useApi } from '../context/AuthContext';
import { decodePolyline } from '../helpers/polyline';
import type { MapLine, MapViewport } from '../platform';
import type { Schemas } from '../services/schemas';
import { getTrafficMapQuery } from '../services/traffic';
import { useTheme } from '../theme';
import { useIsScreenActive } from './useIsScreenActive';

const NO_BOUNDS = { south: 0, west: 0, north: 0, east: 0 };

const LINE_WIDTHS: Record<Schemas['RoadClass'], number> = {
  freeway: 3.5,
  ramp: 2,
  arterial: 2.5,
  collector: 2,
  residential: 2,
};

/** Pass `setViewport` to the map's `onViewportChange`. */
export function useAreaTraffic() {
  const { traffic, roadWithoutData } = useTheme().colors;
  const isScreenActive = useIsScreenActive();
  const [viewport, setViewport] = useState<MapViewport>();
  const query = useQuery({
    ...getTrafficMapQuery(
      useApi(),
      viewport?.bounds ?? NO_BOUNDS,
      viewport?.zoom ?? 0
    ),
    enabled: isScreenActive && viewport !== undefined,
  });
  const trafficLines = query.data?.lines;
  const lines = useMemo(
    () =>
      (trafficLines ?? []).map(
        ({ geometry, color, roadClass }, index): MapLine => ({
          id: `area-traffic-${index}`,
          points: decodePolyline(geometry),
          color: color === 'grey' ? roadWithoutData : traffic[color],
          width: LINE_WIDTHS[roadClass],
          zIndex: 1,
        })
      ),
    [trafficLines, traffic, roadWithoutData]
  );
  return { query, lines, viewport, setViewport };
}
