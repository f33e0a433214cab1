// The Traffic tab's own lines and markers.
import { buildIncidentMarkers } from '../../../components';
import { formatCount } from '../../../helpers/format';
import { decodePolyline } from '../../../helpers/polyline';
import type { MapLine, MapMarker } from '../../../platform';
import type { Schemas } from '../../../services/schemas';
import { ClusterMarker } from './ClusterMarker';
import type { IncidentCluster } from './clusterIncidents';

const HIGHLIGHT_WIDTH = 15;
/** The alpha channel of a highlight, appended to the route's `#RRGGBB`. */
const HIGHLIGHT_ALPHA = '4D';

/** Draws each saved route as a wide, translucent band beneath the traffic. */
export function buildRouteHighlights(
  routes: readonly Schemas['Route'][]
): MapLine[] {
  return routes.map(route => ({
    id: `route-${route.id}`,
    points: decodePolyline(route.geometry),
    color: route.color + HIGHLIGHT_ALPHA,
    width: HIGHLIGHT_WIDTH,
  }));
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
