// The light and dark base map. Zoom levels here are MapLibre's.

import type {
  ExpressionSpecification,
  LayerSpecification,
  StyleSpecification,
  SymbolLayerSpecification,
} from 'maplibre-gl';
import { API_PATH } from '../devApi';
import { LANDMARKS } from './landmarks';
import {
  createOverlayFeatures,
  OVERLAY_LAYERS,
  OVERLAY_SOURCE,
} from './overlay';

export const PALETTES = {
  light: {
    land: '#F0EEE7',
    mountain: '#DDE6CE',
    airport: '#E3E3E6',
    river: '#C3DCEF',
    street: '#FFFFFF',
    streetCasing: '#DDDAD0',
    minorStreet: '#FCFBF8',
    freeway: '#B7BECC',
    label: '#63666E',
    areaLabel: '#6B7A5C',
  },
  dark: {
    land: '#171B24',
    mountain: '#182620',
    airport: '#1E222C',
    river: '#16304A',
    street: '#364055',
    streetCasing: '#171B24',
    minorStreet: '#262D3B',
    freeway: '#56637F',
    label: '#A3ACBE',
    areaLabel: '#7F9683',
  },
};

type Palette = typeof PALETTES.light;

// MapLibre reads the weight from the first name and falls back to the second.
const LABEL_FONT = ['Inter Semibold', 'Inter Variable'];

/** Line widths in points at zoom 8, 11, 14 and 17. */
const ROAD_WIDTHS = {
  residential: [0.2, 0.5, 2.4, 12],
  collector: [0.4, 1.2, 5, 20],
  arterial: [0.9, 2.6, 8, 28],
  ramp: [0.3, 1.2, 4, 16],
  freeway: [2, 4, 9, 32],
};

function scaleWidth(widths: number[], extra = 0): ExpressionSpecification {
  const stops = widths.flatMap((width, index) => [
    8 + 3 * index,
    width + extra,
  ]);
  return ['interpolate', ['exponential', 1.4], ['zoom'], ...stops];
}

function selectRoads(...roadClasses: (keyof typeof ROAD_WIDTHS)[]) {
  const filter: ExpressionSpecification = [
    'in',
    ['get', 'roadClass'],
    ['literal', roadClasses],
  ];
  return { source: 'roads', 'source-layer': 'roads', filter };
}

function selectLandmarks(kind: string) {
  const filter: ExpressionSpecification = ['==', ['get', 'kind'], kind];
  return { id: kind, source: 'landmarks', filter };
}

function createRoadLayer(
  roadClass: keyof typeof ROAD_WIDTHS,
  color: string,
  casingWidth = 0
): LayerSpecification {
  return {
    id: casingWidth ? `${roadClass}-casing` : roadClass,
    type: 'line',
    ...selectRoads(roadClass),
    minzoom: casingWidth ? 11 : 0,
    layout: { 'line-cap': 'round' },
    paint: {
      'line-color': color,
      'line-width': scaleWidth(ROAD_WIDTHS[roadClass], casingWidth),
    },
  };
}

function createLabelStyle(
  color: string,
  haloColor: string,
  layout: SymbolLayerSpecification['layout']
): Pick<SymbolLayerSpecification, 'type' | 'layout' | 'paint'> {
  return {
    type: 'symbol',
    layout: {
      'text-field': ['get', 'name'],
      'text-font': LABEL_FONT,
      'text-size': 11,
      ...layout,
    },
    paint: {
      'text-color': color,
      'text-halo-color': haloColor,
      'text-halo-width': 1.5,
    },
  };
}

/** Later layers win a collision between labels. */
function createLabelLayers(palette: Palette): LayerSpecification[] {
  const { areaLabel, label, land } = palette;
  const roadLabel = createLabelStyle(label, land, {
    'symbol-placement': 'line',
    'symbol-spacing': 240,
    'text-padding': 12,
  });
  return [
    {
      id: 'minor-road-labels',
      minzoom: 14,
      ...selectRoads('residential', 'collector'),
      ...roadLabel,
    },
    {
      id: 'major-road-labels',
      minzoom: 10.8,
      ...selectRoads('arterial', 'freeway'),
      ...roadLabel,
    },
    {
      ...selectLandmarks('areaLabel'),
      minzoom: 9.6,
      ...createLabelStyle(areaLabel, land, {
        'text-size': 10,
        'text-max-width': 6,
      }),
    },
    {
      ...selectLandmarks('place'),
      maxzoom: 12.5,
      ...createLabelStyle(label, land, {
        'text-size': ['step', ['get', 'rank'], 14, 1, 12, 2, 11],
        'symbol-sort-key': ['get', 'rank'],
        'text-max-width': 6,
        'text-padding': 10,
      }),
    },
  ];
}

export function createMapStyle(isDark: boolean): StyleSpecification {
  const palette = isDark ? PALETTES.dark : PALETTES.light;
  return {
    version: 8,
    transition: { duration: 0 },
    sources: {
      roads: {
        type: 'vector',
        tiles: [`${location.origin}${API_PATH}/dev/tiles/{z}/{x}/{y}`],
        maxzoom: 13,
      },
      landmarks: { type: 'geojson', data: LANDMARKS, maxzoom: 12 },
      [OVERLAY_SOURCE]: { type: 'geojson', data: createOverlayFeatures() },
    },
    layers: [
      {
        id: 'land',
        type: 'background',
        paint: { 'background-color': palette.land },
      },
      createRoadLayer('residential', palette.minorStreet),
      ...(['mountain', 'airport'] as const).map(kind => ({
        ...selectLandmarks(kind),
        type: 'fill' as const,
        paint: { 'fill-color': palette[kind] },
      })),
      {
        ...selectLandmarks('river'),
        type: 'line',
        paint: {
          'line-color': palette.river,
          'line-width': scaleWidth([1.5, 5, 26, 160]),
        },
      },
      createRoadLayer('arterial', palette.streetCasing, 1.5),
      createRoadLayer('collector', palette.minorStreet),
      createRoadLayer('arterial', palette.street),
      createRoadLayer('ramp', palette.freeway),
      createRoadLayer('freeway', palette.freeway),
      ...createLabelLayers(palette),
      ...OVERLAY_LAYERS,
    ],
  };
}
