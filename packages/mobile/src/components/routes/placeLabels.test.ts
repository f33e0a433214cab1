import { type Corner, toPoint } from '../../../test/drive/testRoutes';
import { getDistanceMi } from '../../helpers/geometry';
import { measureLine } from '../../helpers/polyline';
import { placeLabels } from './placeLabels';

/** A mile is about 13 points, and a label about 2.5 miles high. */
const ZOOM = 10;
const CORNER = toPoint([0, 20]);

const buildLine = (...corners: Corner[]) => measureLine(corners.map(toPoint));
const detour = buildLine([0, 0], [0, 20], [20, 20]);
const diagonal = buildLine([0, 0], [20, 20]);

describe('placeLabels', () => {
  it('labels a route where it is farthest from the others', () => {
    const [label] = placeLabels([detour, diagonal], [], ZOOM);

    expect(label && getDistanceMi(label, CORNER)).toBeLessThan(1);
  });

  it('moves a label off a marker', () => {
    const [label] = placeLabels([detour, diagonal], [CORNER], ZOOM);

    expect(label && getDistanceMi(label, CORNER)).toBeGreaterThan(2);
  });

  it('separates the labels of routes on the same road', () => {
    const [first, second] = placeLabels([diagonal, diagonal], [], ZOOM);

    expect(first && second && getDistanceMi(first, second)).toBeGreaterThan(2);
  });
});
