import { MINUTE_MS } from '../src/helpers/time';
import { expect, test } from './support';
import {
  listIncidents,
  openListedIncident,
  openTrafficTab,
  sendReport,
} from './support/reportSteps';
import { getButton } from './support/routeSteps';

const TUCSON = { lat: 32.22, lng: -110.97 };

test('acceptance check 6: a second report nearby confirms the first', async ({
  page,
  phone,
  car,
  backend,
  user,
}) => {
  const route = await user.createRoute();
  await (await backend.createUser()).reportIncident(route, 12.1);
  await phone.openApp(user);
  await car.parkOn(route, 12);
  await phone.skipTime(4 * MINUTE_MS);
  await openTrafficTab(page);

  await sendReport(page, 'Crash');

  await expect(page.getByText('Crash confirmed. Thanks.')).toBeVisible();
  expect(await listIncidents(user)).toMatchObject([
    { type: 'crash', confirms: 1 },
  ]);
});

test('acceptance check 7: a second report within 2 minutes is refused with a toast', async ({
  page,
  phone,
  user,
}) => {
  await phone.openApp(user);
  await openTrafficTab(page);
  await sendReport(page, 'Crash');
  await expect(page.getByText('Crash reported. Thanks.')).toBeVisible();

  await sendReport(page, 'Police');

  await expect(page.getByText(/every 2 minutes/)).toBeVisible();
  expect(await listIncidents(user)).toMatchObject([{ type: 'crash' }]);
});

test('acceptance check 10: offline, Home shows cached routes and a report waits for the connection', async ({
  page,
  phone,
  user,
}) => {
  await user.createRoute();
  await phone.openApp(user);
  await expect(getButton(page, /^Commute, /)).toBeVisible();
  await phone.setOffline(true);
  await expect(page.getByText(/^Last updated \d+:\d\d/)).toBeVisible();
  await expect(getButton(page, /^Commute, /)).toBeVisible();
  await openTrafficTab(page);
  await sendReport(page, 'Debris');
  await expect(page.getByText(/^Report saved/)).toBeVisible();
  await phone.restartApp();
  await phone.skipTime(9 * MINUTE_MS);
  expect(await listIncidents(user)).toEqual([]);

  await phone.setOffline(false);

  await expect
    .poll(() => listIncidents(user))
    .toMatchObject([{ type: 'debris', confirms: 0 }]);
});

test('a report that waited over 10 minutes is dropped, and the user is told', async ({
  page,
  phone,
  user,
}) => {
  await phone.openApp(user);
  await openTrafficTab(page);
  await phone.setOffline(true);
  await sendReport(page, 'Debris');
  await phone.skipTime(11 * MINUTE_MS);

  await phone.setOffline(false);

  await expect(
    page.getByText(/debris report was over 10 minutes old/)
  ).toBeVisible();
  expect(await listIncidents(user)).toEqual([]);
});

test('a note typed while parked goes out with the report', async ({
  page,
  phone,
  user,
}) => {
  await phone.openApp(user);
  await openTrafficTab(page);
  await getButton(page, 'Report').click();

  await page
    .getByLabel('Add a note (optional)')
    .fill('Ladder in the left lane');
  await getButton(page, 'Debris').click();

  await expect
    .poll(() => listIncidents(user))
    .toMatchObject([{ note: 'Ladder in the left lane' }]);
});

test('Report is refused outside the coverage area', async ({
  page,
  phone,
  car,
  user,
}) => {
  await phone.openApp(user);
  await car.parkAt(TUCSON);
  await openTrafficTab(page);
  await getButton(page, 'Show my location').click();
  await expect(getButton(page, 'Back to Phoenix')).toBeVisible();

  await getButton(page, 'Report').click();

  await expect(page.getByText('Outside coverage area')).toHaveCount(2);
});

test('Report is disabled while location is denied', async ({
  page,
  phone,
  user,
}) => {
  await phone.openApp(user);
  await phone.setLocationPermission('denied');

  await openTrafficTab(page);

  await expect(getButton(page, 'Report')).toBeDisabled();
  await expect(getButton(page, 'Open settings').last()).toBeVisible();
});

test('a vote can be changed and counts once', async ({
  page,
  phone,
  backend,
  user,
}) => {
  await (
    await backend.createUser()
  ).reportIncident(await user.createRoute(), 12);
  await phone.openApp(user);
  await openListedIncident(page, /^Crash/);
  await getButton(page, 'Still there').click();
  await expect(page.getByLabel('Still there: 1')).toBeVisible();

  await getButton(page, 'Gone').click();

  await expect(page.getByLabel('Gone: 1')).toBeVisible();
  await expect(page.getByLabel('Still there: 0')).toBeVisible();
});

test('the Traffic tab shows a new report at once and filters by type', async ({
  page,
  phone,
  backend,
  user,
}) => {
  const route = await user.createRoute();
  await phone.openApp(user);
  await openTrafficTab(page);
  await getButton(page, 'Show list').click();
  await expect(page.getByText('Nothing reported here')).toBeVisible();

  await (await backend.createUser()).reportIncident(route, 12);
  await expect(getButton(page, /^Crash · /)).toBeVisible();
  await getButton(page, 'Show police').click();

  await expect(page.getByText('Nothing reported here')).toBeVisible();
});
