import { buildRoute } from '../../../../test/fixtures';
import { listComparedRoutes } from './comparedRoutes';

const members = [50, 10, 40, 20, 30].map(estimateMin =>
  buildRoute({ id: `${estimateMin}`, estimateMin })
);

function listIds(routes: typeof members, chosenIds: string[] = []): string[] {
  return listComparedRoutes(routes, chosenIds).map(({ id }) => id);
}

test('a comparison starts with the four fastest routes', () => {
  expect(listIds(members)).toEqual(['10', '20', '30', '40']);
});

test('the only open route is compared even when it is the slowest', () => {
  expect(
    listIds(members.map(route => ({ ...route, isClosed: route.id !== '50' })))
  ).toContain('50');
});

test('the chosen routes are sorted by time', () => {
  expect(listIds(members, ['50', '20'])).toEqual(['20', '50']);
});

test('a choice that a deletion left with one route is replaced', () => {
  expect(listIds(members, ['50', 'deleted'])).toHaveLength(4);
});
