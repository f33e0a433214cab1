// The app's lines and circles as one GeoJSON source.

import type { Feature, FeatureCollection } from 'geojson';
import type { LayerSpecification } from 'maplibre-gl';
import { METERS_PER_MILE, movePoint } from '../../src/helpers/geometry';
import type { LatLng, MapCircle, MapLine } from '../../src/platform';
import { createStrokes } from '../../src/platform/mapStrokes';

export const OVERLAY_SOURCE = 'overlay';
export const LINE_LAYER = 'overlay-lines';

const CIRCLE_VERTEX_COUNT = 64;
const CIRCLE_STROKE_WIDTH = 2;

export const OVERLAY_LAYERS: LayerSpecification[] = [
  {
    id: 'overlay-circles',
    type: 'fill',
    source: OVERLAY_SOURCE,
    filter: ['has', 'fillColor'],
    paint: { 'fill-color': ['get', 'fillColor'] },
  },
  {
    id: LINE_LAYER,
    type: 'line',
    source: OVERLAY_SOURCE,
    layout: {
      'line-cap': 'round',
      'line-join': 'round',
      'line-sort-key': ['get', 'order'],
    },
    paint: { 'line-color': ['get', 'color'], 'line-width': ['get', 'width'] },
  },
];

function toPosition({ lat, lng }: LatLng): number[] {
  return [lng, lat];
}

function createCircleFeature(circle: MapCircle): Feature {
  const ring = Array.from({ length: CIRCLE_VERTEX_COUNT + 1 }, (_, index) =>
    movePoint(
      circle.center,
      (index * 360) / CIRCLE_VERTEX_COUNT,
      circle.radiusM / METERS_PER_MILE
    )
  );
  return {
    type: 'Feature',
    geometry: { type: 'Polygon', coordinates: [ring.map(toPosition)] },
    properties: {
      fillColor: circle.fillColor,
      color: circle.strokeColor,
      width: CIRCLE_STROKE_WIDTH,
      order: -1,
    },
  };
}

export function createOverlayFeatures(
  lines: MapLine[] = [],
  circles: MapCircle[] = []
): FeatureCollection {
  const lineFeatures = createStrokes(lines).map(
    ({ line, color, width }, order): Feature => ({
      type: 'Feature',
      geometry: {
        type: 'LineString',
        coordinates: line.points.map(toPosition),
      },
      properties: { lineId: line.id, color, width, order },
    })
  );
  return {
    type: 'FeatureCollection',
    features: [...circles.map(createCircleFeature), ...lineFeatures],
  };
}
