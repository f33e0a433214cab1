import type { MapLine } from './map';
import { createStrokes, withStackingKeys } from './mapStrokes';

function buildLine(id: string, overrides: Partial<MapLine> = {}): MapLine {
  return { id, points: [], color: 'green', width: 5, ...overrides };
}

it('draws casings beneath their own level and above a lower one', () => {
  const strokes = createStrokes([
    buildLine('first', { casingColor: 'white', zIndex: 1 }),
    buildLine('second', { casingColor: 'white', zIndex: 1 }),
    buildLine('alternate'),
  ]);

  expect(strokes.map(({ key }) => key)).toEqual([
    'line:alternate',
    'casing:first',
    'casing:second',
    'line:first',
    'line:second',
  ]);
});

it('changes the stacking keys of a changed stroke and those above it', () => {
  const listKeys = (color: string) =>
    withStackingKeys(
      createStrokes([
        buildLine('bottom'),
        buildLine('middle', { color }),
        buildLine('top'),
      ])
    ).map(({ key }) => key);
  const keysBefore = listKeys('green');

  const isKept = listKeys('red').map(key => keysBefore.includes(key));

  expect(isKept).toEqual([true, false, false]);
});
