import { mergeTargets } from './mergeTargets';

const rayWest = {
  label: 'Ray Rd West',
  segmentIds: ['a', 'b'],
  geometries: ['first'],
};

it('joins two sections of one road and direction', () => {
  const actual = mergeTargets(
    [rayWest],
    [{ label: 'Ray Rd West', segmentIds: ['b', 'c'], geometries: ['second'] }]
  );
  expect(actual).toEqual([
    {
      label: 'Ray Rd West',
      segmentIds: ['a', 'b', 'c'],
      geometries: ['first', 'second'],
    },
  ]);
});

it('keeps the opposite direction as its own target', () => {
  const rayEast = { label: 'Ray Rd East', segmentIds: ['d'], geometries: [] };
  expect(mergeTargets([rayWest], [rayEast])).toEqual([rayWest, rayEast]);
});
