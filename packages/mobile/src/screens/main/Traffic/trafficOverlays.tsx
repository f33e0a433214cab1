// The Traffic tab's own lines and markers.
import { interpolateColor } from 'react-native-reanimated';

import { buildIncidentMarkers } from '../../../components';
import { formatCount } from '../../../helpers/format';
import { decodePolyline } from '../../../helpers/polyline';
import type { MapLine, MapMarker } from '../../../platform';
import type { Schemas } from '../../../services/schemas';
import type { Colors } from '../../../theme';
import { ClusterMarker } from './ClusterMarker';
import type { IncidentCluster } from './clusterIncidents';

const HIGHLIGHT_WIDTH = 12;
const CENTER_LINE_WIDTH = 2.5;
/** The share of the route's color in a highlight. Translucent bands would blotch where they overlap. */
const HIGHLIGHT_TINT = 0.2;

/**
 * Draws each saved route beneath the traffic: a pale band that shows beside the
 * traffic's colors, and a line that shows on the streets without any.
 */
export function buildRouteHighlights(
  routes: readonly Schemas['Route'][],
  colors: Colors
): MapLine[] {
  const centerLines = routes.map(route => ({
    id: `route-${route.id}`,
    points: decodePolyline(route.geometry),
    color: route.color,
    width: CENTER_LINE_WIDTH,
  }));
  const bands = centerLines.map(({ id, points, color }) => ({
    id: `${id}-band`,
    points,
    color: interpolateColor(
      HIGHLIGHT_TINT,
      [0, 1],
      [colors.mapBackground, color],
      'RGB',
      { gamma: 1 }
    ),
    width: HIGHLIGHT_WIDTH,
  }));
  return [...bands, ...centerLines];
}

export function buildClusterMarkers(
  clusters: readonly IncidentCluster[],
  onPress: (cluster: IncidentCluster) => void
): MapMarker[] {
  return clusters.flatMap(cluster => {
    const { leader, members } = cluster;
    if (members.length === 1) {
      return buildIncidentMarkers(members, () => onPress(cluster));
    }
    return {
      // Android draws a marker once, so a new count needs a new id.
      id: `${leader.id}-of-${members.length}`,
      point: { lat: leader.lat, lng: leader.lng },
      content: <ClusterMarker cluster={cluster} />,
      zIndex: 1,
      accessibilityLabel: formatCount(members.length, 'incident'),
      onPress: () => onPress(cluster),
    };
  });
}
