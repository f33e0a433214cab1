// The Traffic tab, the Report sheet and Incident detail.
import { expect, test } from '../support';
import { openTrafficTab } from '../support/reportSteps';
import { getButton } from '../support/routeSteps';

/** The ends of trips that together cover most freeways. */
const FREEWAY_TRIPS = [
  [
    { lat: 33.462, lng: -112.29 },
    { lat: 33.386, lng: -111.72 },
  ],
  [
    { lat: 33.7, lng: -112.117 },
    { lat: 33.29, lng: -111.972 },
  ],
  [
    { lat: 33.655, lng: -111.93 },
    { lat: 33.3, lng: -111.897 },
  ],
  [
    { lat: 33.66, lng: -112.0 },
    { lat: 33.466, lng: -111.79 },
  ],
  [
    { lat: 33.48, lng: -112.267 },
    { lat: 33.67, lng: -112.0 },
  ],
  [
    { lat: 33.44, lng: -112.19 },
    { lat: 33.284, lng: -111.79 },
  ],
];

test('traffic and incidents', async ({ page, phone, backend, user }) => {
  for (const ends of FREEWAY_TRIPS) {
    await backend.setRushHourTraffic(await user.suggestPath(ends));
    const returnPath = await user.suggestPath([...ends].reverse());
    await backend.setTraffic(returnPath.segmentIds, 0.95);
  }
  const route = await user.createRoute();
  await backend.setRushHourTraffic(route);
  const reports = [
    [12, { type: 'crash', note: 'Two cars, left lane blocked' }],
    [12.6, { type: 'police' }],
    [18, { type: 'roadwork' }],
    [5, { type: 'stalledVehicle' }],
  ] as const;
  for (const [offsetMi, input] of reports) {
    await (await backend.createUser()).reportIncident(route, offsetMi, input);
  }
  await phone.openApp(user);
  await openTrafficTab(page);
  await expect(page.getByLabel('2 incidents', { exact: true })).toBeVisible();
  await phone.takeScreenshots('traffic-map');

  await getButton(page, 'Report').click();
  await expect(getButton(page, 'Weather hazard')).toBeVisible();
  await phone.takeScreenshots('report-sheet-parked');
  await getButton(page, 'Close').click();

  await getButton(page, 'Show list').click();
  await phone.takeScreenshots('traffic-list');
  await getButton(page, /^Crash · /)
    .first()
    .click();
  await expect(getButton(page, 'Flag')).toBeVisible();
  await phone.takeScreenshots('incident-detail');
  await getButton(page, 'Flag').click();
  await phone.takeScreenshots('incident-flag');
});

test('traffic without a connection or location', async ({
  page,
  phone,
  user,
}) => {
  await phone.openApp(user);
  await phone.setLocationPermission('denied');
  await phone.setOffline(true);
  await openTrafficTab(page);
  await expect(page.getByText('Live traffic is unavailable')).toBeVisible();
  await phone.takeScreenshots('traffic-unavailable');

  await phone.setOffline(false);
  await expect(getButton(page, 'Open settings')).toBeVisible();
  await phone.takeScreenshots('traffic-location-denied');
});
