import { render, screen } from '@testing-library/react-native';
import LinearGradient from 'react-native-linear-gradient';

import { NativeGradient } from './NativeGradient';

jest.mock('react-native-linear-gradient', () => () => null);

interface Point {
  x: number;
  y: number;
}

/** Mirrors `updateProps` of RNLinearGradient.mm, which skips a point of (0, 0). */
function resolveIosPoint(point: Point, layerDefault: Point): Point {
  return point.x === 0 && point.y === 0 ? layerDefault : point;
}

it.each([
  ['vertical', { x: 0, y: 1 }],
  ['horizontal', { x: 1, y: 0 }],
  ['diagonal', { x: 1, y: 1 }],
] as const)('draws a %s gradient on iOS', (direction, expectedVector) => {
  render(<NativeGradient colors={['red', 'blue']} direction={direction} />);

  const { props } = screen.UNSAFE_getByType(LinearGradient);
  const start = resolveIosPoint(props.start as Point, { x: 0.5, y: 0 });
  const end = resolveIosPoint(props.end as Point, { x: 0.5, y: 1 });

  expect(end.x - start.x).toBeCloseTo(expectedVector.x);
  expect(end.y - start.y).toBeCloseTo(expectedVector.y);
});
