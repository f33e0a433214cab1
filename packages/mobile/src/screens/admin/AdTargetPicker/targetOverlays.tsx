// Draws an ad's targets on a map: lines with an arrow at their end, and circles.
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { View } from 'react-native';

import { Icon, ROUTE_LINE_WIDTH } from '../../../components';
import {
  getBearingDeg,
  METERS_PER_MILE,
  movePoint,
  type Point,
} from '../../../helpers/geometry';
import { decodePolyline } from '../../../helpers/polyline';
import type { MapCircle, MapLine, MapMarker } from '../../../platform';
import type { AdTarget } from '../../../services/adAdmin';
import type { Schemas } from '../../../services/schemas';
import { type Colors, createStyles, radius } from '../../../theme';

/** Markers are costly native views. */
const MAX_ARROW_COUNT = 20;

export function listCirclePoints({
  center,
  radiusMi,
}: Schemas['AdCircle']): Point[] {
  return [0, 90, 180, 270].map(bearingDeg =>
    movePoint(center, bearingDeg, radiusMi)
  );
}

/** Returns points that a camera must show for all of `targets` to be in view. */
export function listTargetPoints(targets: readonly AdTarget[]): Point[] {
  return targets.flatMap(({ circle, geometries }) =>
    circle ? listCirclePoints(circle) : geometries.flatMap(decodePolyline)
  );
}

export function buildCircle(
  id: string,
  { center, radiusMi }: Schemas['AdCircle'],
  colors: Colors
): MapCircle {
  return {
    id,
    center,
    radiusM: radiusMi * METERS_PER_MILE,
    fillColor: colors.locationHalo,
    strokeColor: colors.action,
  };
}

export function buildTargetOverlays(
  targets: readonly AdTarget[],
  colors: Colors
) {
  const lines = targets
    .flatMap(target => target.geometries)
    .map((geometry, index): MapLine => ({
      id: `target-${index}`,
      points: decodePolyline(geometry),
      color: colors.action,
      casingColor: colors.routeCasing,
      width: ROUTE_LINE_WIDTH,
    }));
  const markers = lines
    .slice(0, MAX_ARROW_COUNT)
    .flatMap(({ id, points }): MapMarker[] => {
      const [previous, point] = points.slice(-2);
      if (!previous || !point) return [];
      const bearingDeg = Math.round(getBearingDeg(previous, point));
      return [
        {
          id: `${id}-${bearingDeg}`,
          point,
          content: <DirectionArrow bearingDeg={bearingDeg} />,
        },
      ];
    });
  const circles = targets.flatMap(({ circle }, index) =>
    circle ? buildCircle(`target-${index}`, circle, colors) : []
  );
  return { lines, markers, circles };
}

interface DirectionArrowProps {
  bearingDeg: number;
}

function DirectionArrow({ bearingDeg }: DirectionArrowProps) {
  const styles = useStyles();
  return (
    <View style={styles.disc}>
      <View style={{ transform: [{ rotate: `${bearingDeg}deg` }] }}>
        <Icon icon={ArrowUp} size={13} color="onAction" strokeWidth={3} />
      </View>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  disc: {
    width: 23,
    height: 23,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.routeCasing,
    backgroundColor: colors.action,
  },
}));
