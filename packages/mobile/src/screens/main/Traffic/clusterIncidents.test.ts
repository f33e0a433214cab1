import { buildIncident } from '../../../../test/fixtures';
import {
  clusterIncidents,
  listVisibleIncidents,
  MIN_PERMIT_ZOOM,
} from './clusterIncidents';

const bounds = { south: 33, west: -113, north: 34, east: -111 };
const police = buildIncident({
  id: 'police',
  type: 'police',
  lat: 33.4,
  lng: -112,
});
const crash = buildIncident({
  id: 'crash',
  type: 'crash',
  lat: 33.41,
  lng: -112,
});

it('joins incidents that overlap, under the most urgent one', () => {
  const incidents = listVisibleIncidents([police, crash], { bounds, zoom: 10 });

  expect(clusterIncidents(incidents, 10)).toEqual([
    { leader: crash, members: [crash, police] },
  ]);
});

it('separates the same incidents at street zoom', () => {
  expect(clusterIncidents([crash, police], 14)).toHaveLength(2);
});

it('shows city permits only from their minimum zoom', () => {
  const permits = [{ ...police, isSpoken: false }];

  expect(
    listVisibleIncidents(permits, { bounds, zoom: MIN_PERMIT_ZOOM - 1 })
  ).toEqual([]);
  expect(
    listVisibleIncidents(permits, { bounds, zoom: MIN_PERMIT_ZOOM })
  ).toEqual(permits);
});

it('filters by type', () => {
  expect(
    listVisibleIncidents([police, crash], { bounds, zoom: 10 }, 'police')
  ).toEqual([police]);
});

it('leaves out incidents beyond the viewport', () => {
  const viewport = { bounds: { ...bounds, north: 33.405 }, zoom: 10 };

  expect(listVisibleIncidents([police, crash], viewport)).toEqual([police]);
});
