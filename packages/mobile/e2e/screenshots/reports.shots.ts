// The Traffic tab, the Report sheet and Incident detail.
import { expect, test } from '../support';
import { openTrafficTab } from '../support/reportSteps';
import { getButton } from '../support/routeSteps';

test('traffic and incidents', async ({ page, phone, backend, user }) => {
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
});
