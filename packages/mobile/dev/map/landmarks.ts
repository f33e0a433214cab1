// Approximate place names, mountains, rivers and airports of metro Phoenix,
// which the road network does not hold. Coordinates are longitude, latitude.

import type { Feature, FeatureCollection, Position } from 'geojson';

const SMOOTHING_PASS_COUNT = 3;

/** Longitude, latitude and rank; a lower rank wins a collision. */
const PLACES: Record<string, [number, number, number]> = {
  Phoenix: [-112.074, 33.482, 0],
  Mesa: [-111.831, 33.418, 1],
  Tempe: [-111.932, 33.408, 1],
  Scottsdale: [-111.926, 33.51, 1],
  Chandler: [-111.841, 33.322, 1],
  Gilbert: [-111.775, 33.353, 1],
  Glendale: [-112.186, 33.539, 1],
  Peoria: [-112.225, 33.588, 2],
  Surprise: [-112.368, 33.63, 2],
  Goodyear: [-112.375, 33.43, 2],
  Avondale: [-112.31, 33.43, 2],
  Buckeye: [-112.584, 33.37, 2],
  Ahwatukee: [-112.02, 33.315, 2],
  Laveen: [-112.15, 33.363, 2],
  'Queen Creek': [-111.634, 33.249, 2],
  'Apache Junction': [-111.549, 33.415, 2],
  'Fountain Hills': [-111.717, 33.612, 2],
  'Paradise Valley': [-111.955, 33.545, 3],
  'Deer Valley': [-112.135, 33.69, 3],
  'Sun City': [-112.28, 33.61, 3],
  'Sun Lakes': [-111.875, 33.212, 3],
  Maryvale: [-112.18, 33.497, 3],
  Tolleson: [-112.259, 33.445, 3],
};

// prettier-ignore
const MOUNTAINS: Record<string, Position[]> = {
  'South Mountain': [[-112.16, 33.325], [-112.13, 33.345], [-112.08, 33.352], [-112.03, 33.366], [-111.988, 33.372], [-111.992, 33.35], [-112.025, 33.328], [-112.08, 33.315], [-112.13, 33.305]],
  'Phoenix Mountains': [[-112.044, 33.548], [-112.03, 33.575], [-112.005, 33.578], [-111.99, 33.558], [-112.005, 33.536], [-112.03, 33.534]],
  'North Mountain': [[-112.093, 33.592], [-112.085, 33.608], [-112.052, 33.604], [-112.052, 33.585], [-112.075, 33.581]],
  'Camelback Mountain': [[-111.981, 33.521], [-111.965, 33.523], [-111.946, 33.513], [-111.96, 33.508], [-111.976, 33.512]],
  'Papago Park': [[-111.96, 33.465], [-111.943, 33.465], [-111.938, 33.446], [-111.957, 33.449]],
  'McDowell Mountains': [[-111.86, 33.69], [-111.82, 33.715], [-111.77, 33.68], [-111.765, 33.62], [-111.795, 33.595], [-111.84, 33.63]],
  'Sierra Estrella': [[-112.39, 33.375], [-112.31, 33.375], [-112.25, 33.3], [-112.17, 33.2], [-112.22, 33.18], [-112.32, 33.27]],
  'White Tank Mountains': [[-112.63, 33.62], [-112.52, 33.635], [-112.495, 33.57], [-112.52, 33.49], [-112.6, 33.5]],
  'Usery Mountain': [[-111.65, 33.5], [-111.6, 33.52], [-111.56, 33.49], [-111.585, 33.455], [-111.63, 33.465]],
  'San Tan Mountains': [[-111.72, 33.19], [-111.65, 33.185], [-111.61, 33.13], [-111.68, 33.125]],
};

// prettier-ignore
const AIRPORTS: Record<string, Position[]> = {
  'Sky Harbor': [[-112.03, 33.444], [-112.01, 33.444], [-111.988, 33.444], [-111.988, 33.436], [-111.995, 33.427], [-112.01, 33.426], [-112.03, 33.426], [-112.03, 33.435]],
  'Gateway Airport': [[-111.68, 33.32], [-111.655, 33.322], [-111.633, 33.296], [-111.655, 33.29]],
};

// prettier-ignore
const RIVERS: Record<string, Position[]> = {
  'Salt River': [[-111.66, 33.55], [-111.7, 33.512], [-111.77, 33.49], [-111.83, 33.46], [-111.89, 33.44], [-111.915, 33.433], [-111.95, 33.433], [-111.98, 33.432], [-112.0, 33.42], [-112.04, 33.416], [-112.08, 33.422], [-112.13, 33.411], [-112.2, 33.398], [-112.3, 33.383], [-112.4, 33.388], [-112.5, 33.35], [-112.65, 33.33]],
  'Agua Fria River': [[-112.28, 33.82], [-112.295, 33.7], [-112.305, 33.6], [-112.325, 33.5], [-112.335, 33.44], [-112.355, 33.387]],
};

/** Rounds the corners of a line by Chaikin's algorithm, keeping its ends. */
function smoothLine(line: Position[], passCount: number): Position[] {
  if (passCount === 0) {
    return line;
  }
  const corners = line.slice(1).flatMap((end, index) => {
    const start = line[index]!;
    return [0.25, 0.75].map(fraction =>
      start.map((value, axis) => value + (end[axis]! - value) * fraction)
    );
  });
  return smoothLine([line[0]!, ...corners, line.at(-1)!], passCount - 1);
}

function createAreas(kind: string, areas: Record<string, Position[]>) {
  return Object.entries(areas).flatMap(([name, ring]): Feature[] => {
    const outline = smoothLine([...ring, ring[0]!], SMOOTHING_PASS_COUNT);
    const getMean = (axis: number) =>
      ring.reduce((sum, position) => sum + position[axis]!, 0) / ring.length;
    return [
      {
        type: 'Feature',
        properties: { kind },
        geometry: { type: 'Polygon', coordinates: [outline] },
      },
      {
        type: 'Feature',
        properties: { kind: 'areaLabel', name },
        geometry: { type: 'Point', coordinates: [getMean(0), getMean(1)] },
      },
    ];
  });
}

export const LANDMARKS: FeatureCollection = {
  type: 'FeatureCollection',
  features: [
    ...createAreas('mountain', MOUNTAINS),
    ...createAreas('airport', AIRPORTS),
    ...Object.entries(RIVERS).map(([name, line]): Feature => ({
      type: 'Feature',
      properties: { kind: 'river', name },
      geometry: {
        type: 'LineString',
        coordinates: smoothLine(line, SMOOTHING_PASS_COUNT),
      },
    })),
    ...Object.entries(PLACES).map(([name, [lng, lat, rank]]): Feature => ({
      type: 'Feature',
      properties: { kind: 'place', name, rank },
      geometry: { type: 'Point', coordinates: [lng, lat] },
    })),
  ],
};
