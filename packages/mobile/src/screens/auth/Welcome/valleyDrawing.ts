// A sketch of the Valley's freeways at rush hour, as SVG paths. Coordinates are
// miles east and south of downtown Phoenix.
import type { Schemas } from '../../../services/schemas';

type Coordinate = [eastMi: number, southMi: number];

export const VIEW_BOX = { x: -12, y: -20.5, width: 32, height: 46 };

/** Converts "x,y x,y …" to a path that rounds each corner. */
function buildCurve(coordinates: string): string {
  const points = coordinates
    .split(' ')
    .map(pair => pair.split(',').map(Number) as Coordinate);
  return points
    .map(([x, y], index) => {
      const next = points[index + 1];
      if (index === 0) return `M${x},${y}`;
      return next
        ? `Q${x},${y} ${(x + next[0]) / 2},${(y + next[1]) / 2}`
        : `L${x},${y}`;
    })
    .join(' ');
}

function buildGrid(spacingMi: number): string {
  const { x, y, width, height } = VIEW_BOX;
  const listOffsets = (lengthMi: number) =>
    Array.from(
      { length: lengthMi / spacingMi },
      (_, index) => (index + 0.5) * spacingMi
    );
  return [
    ...listOffsets(width).map(offset => `M${x + offset},${y} v${height}`),
    ...listOffsets(height).map(offset => `M${x},${y + offset} h${width}`),
  ].join(' ');
}

export const ARTERIALS = `${buildGrid(1)} M-0.5,-0.3 L-12,-11.6`;
export const LOCAL_STREETS = buildGrid(0.5);
export const SALT_RIVER = buildCurve(
  '-13,4.4 -8,3.4 -3,2.9 1,2.5 4,1.7 7,1.2 10,0.7 12.5,-0.9 16,-2.9 21,-4.6'
);

/** South Mountain, the Phoenix Mountains, Camelback, the McDowells and the Estrellas. */
export const MOUNTAINS = [
  '-5,8.6 -2.5,6.8 1,6.3 4.8,5 5.3,6.4 2.6,8.6 -0.5,9.8 -3.8,9.6 -5,8.6',
  '-0.8,-10.6 0.8,-11.2 2.2,-9.4 4.8,-8.4 4.6,-6.6 2.6,-6.8 0.6,-9 -0.8,-10.6',
  '5.4,-4.8 6.6,-5.5 7.8,-4.7 6.6,-4 5.4,-4.8',
  '13,-17.5 15,-19.6 17.6,-17 18.8,-12 17,-9.6 14.4,-12 13,-17.5',
  '-13,6 -10.4,7.6 -7.6,12.6 -6,17 -8.6,17.4 -13,12 -13,6',
]
  .map(buildCurve)
  .join(' ');

export interface Freeway {
  name: string;
  path: string;
  /** Drawn in order, in miles from the start of `path`. */
  queues: [color: Schemas['TrafficColor'], startMi: number, endMi: number][];
}

export const FREEWAYS: Freeway[] = [
  {
    name: 'Loop 101',
    path: buildCurve(
      '-11.2,-0.9 -11.2,-6 -10.6,-9 -9.4,-11.6 -9.3,-15.2 -5,-15.3 1,-15.3 4,-15.8 7.5,-14.6 10.5,-14.4 10.5,-9.5 11.1,-7.6 10.8,-4 10.6,0 10.4,3 10.4,10.8'
    ),
    queues: [
      ['yellow', 22.5, 25],
      ['yellow', 44, 54.5],
      ['red', 47.6, 50.6],
    ],
  },
  {
    name: 'Loop 202 South',
    path: buildCurve(
      '-6.6,-0.9 -6.8,3 -6.7,6.8 -4.6,9.6 -3,10.9 2,10.9 5.9,10.7 11,10.7 13,11.4 21,11.4'
    ),
    queues: [],
  },
  {
    name: 'SR 143',
    path: buildCurve('5.5,2.6 5.6,1 5.3,-0.6'),
    queues: [['yellow', 0, 2]],
  },
  {
    name: 'Loop 202 North',
    path: buildCurve(
      '2.1,-0.9 4,-0.8 5.8,-0.7 6.8,0.5 8.6,0.8 11.4,0.9 12.6,-0.2 14.2,-0.6 15.6,-2.1 21,-2.2'
    ),
    queues: [
      ['yellow', 5, 12],
      ['red', 7, 9.6],
    ],
  },
  {
    name: 'SR 51',
    path: buildCurve(
      '2.1,-0.9 2,-2.4 1.6,-4 1.7,-6.6 2.2,-8.2 3.8,-9.6 3.7,-12.6 4.2,-13.8 4.1,-15.5'
    ),
    queues: [['yellow', 0.8, 4.6]],
  },
  {
    name: 'US 60',
    path: buildCurve('6.2,4.2 10,4.3 21,4.3'),
    queues: [
      ['yellow', 0, 9.6],
      ['red', 0, 2.8],
      ['red', 5.6, 7.8],
    ],
  },
  {
    name: 'I-17',
    path: buildCurve(
      '-3.2,-22 -2.2,-18 -2.2,-15 -2.5,-11 -2.3,-6 -2,-2.6 -2,-0.4 -2,1.4 -0.2,1.4 1.2,1.8 2.3,2'
    ),
    queues: [
      ['yellow', 16, 25.6],
      ['red', 18.2, 23.4],
      ['darkRed', 20.2, 22],
    ],
  },
  {
    name: 'I-10',
    path: buildCurve(
      '-13,-0.9 -4,-1 0,-0.9 2.1,-0.9 2.1,0.8 2.1,2.4 4,2.5 6.2,2.6 6.2,4.6 5.9,7 5.9,11.6 8,14.6 14,23'
    ),
    queues: [
      ['yellow', 7.4, 14],
      ['red', 9.2, 12.6],
      ['darkRed', 10.2, 11.8],
      ['yellow', 19, 29],
      ['red', 21, 26.4],
      ['darkRed', 22.6, 24.8],
    ],
  },
];
