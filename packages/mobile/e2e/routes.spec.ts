// Home, Route Detail, Alternates, Compare and reminders.
import type { Schemas } from '../src/services/schemas';
import { expect, test } from './support';
import { confirmDialog, getHeading } from './support/accountSteps';
import {
  chooseRouteOption,
  createAlternate,
  getButton,
  getRouteCard,
  listRoutes,
  saveRouteAs,
} from './support/routeSteps';

test('acceptance check 1: a fresh account has no routes and a create button', async ({
  page,
  phone,
  user,
}) => {
  await phone.openApp(user);

  await expect(page.getByText('No routes yet')).toBeVisible();
  await expect(getButton(page, 'Create route')).toBeVisible();
});

test('acceptance check 5: Compare marks the route without red traffic as best', async ({
  page,
  phone,
  backend,
  user,
}) => {
  const commute = await user.createRoute();
  const alternate = await createAlternate(user, [commute], 'Price Freeway');
  await backend.setTraffic([...commute.segmentIds, ...alternate.segmentIds], 1);
  await phone.openApp(user);
  await getButton(page, 'Compare routes').click();
  await expect(getRouteCard(page, 'Commute')).toHaveAccessibleName(/, Best, /);

  await backend.setTraffic(
    commute.segmentIds.filter(id => !alternate.segmentIds.includes(id)),
    0.3
  );

  await expect(getRouteCard(page, 'Price Freeway')).toHaveAccessibleName(
    /, Best, /,
    { timeout: 30_000 }
  );
  await expect(getRouteCard(page, 'Commute')).not.toHaveAccessibleName(/Best/);
  await expect(getButton(page, 'Drive Price Freeway')).toBeVisible();
});

test('a cold start offline shows cached routes and when they were updated', async ({
  page,
  phone,
  user,
}) => {
  const route = await user.createRoute();
  await phone.openApp(user);
  await expect(getRouteCard(page, 'Commute')).toBeVisible();
  await page.waitForFunction(
    id => JSON.stringify(localStorage).includes(id),
    route.id
  );
  await phone.setOffline(true);
  await phone.restartApp();

  await expect(getRouteCard(page, 'Commute')).toBeVisible();
  await expect(page.getByText(/^Last updated \d+:\d\d [AP]M/)).toBeVisible();
  await phone.setOffline(false);
  await expect(page.getByText('Last updated')).toBeHidden();
});

test('acceptance check 11: a deleted route leaves Home and its group', async ({
  page,
  phone,
  user,
}) => {
  const commute = await user.createRoute();
  const alternate = await createAlternate(user, [commute], 'Price Freeway');
  await phone.openApp(user);
  await chooseRouteOption(page, 'Commute', 'Delete route');
  await getButton(page, 'Delete').click();

  await expect(getRouteCard(page, 'Price Freeway')).toBeVisible();
  await expect(getRouteCard(page, 'Commute')).toBeHidden();
  const groups = await user.call<Schemas['RouteGroupList']>(
    'GET',
    '/route-groups'
  );
  expect(groups.items).toMatchObject([{ routeIds: [alternate.id] }]);
});

test('another driver’s report reaches the Home card without a refresh', async ({
  page,
  phone,
  backend,
  user,
}) => {
  const route = await user.createRoute();
  await phone.openApp(user);
  await expect(getRouteCard(page, 'Commute')).toHaveAccessibleName(
    /No incidents/
  );
  await (await backend.createUser()).reportIncident(route, 10);

  await expect(getRouteCard(page, 'Commute')).toHaveAccessibleName(
    /1 incident/
  );
});

test('a suggested alternate takes other roads and joins the group', async ({
  page,
  phone,
  user,
}) => {
  const commute = await user.createRoute();
  await phone.openApp(user);
  await getRouteCard(page, 'Commute').click();
  await getButton(page, 'Alternates').click();
  await getButton(page, /^Suggest a different path/).click();
  await saveRouteAs(page, 'Other way');

  await expect(getButton(page, 'Compare')).toBeVisible();
  const [, alternate] = await listRoutes(user);
  const sharedIds = commute.segmentIds.filter(id =>
    alternate?.segmentIds.includes(id)
  );
  expect(sharedIds.length / commute.segmentIds.length).toBeLessThan(0.8);
});

test('a saved route can join a group and leave it again', async ({
  page,
  phone,
  user,
}) => {
  await user.createRoute();
  await user.createRoute({ name: 'Other way' });
  await phone.openApp(user);
  await getRouteCard(page, 'Commute').click();
  await getButton(page, 'Alternates').click();
  await getButton(page, 'Add a saved route').click();
  await getButton(page, 'Other way, Same start and end').click();
  await getButton(page, 'Remove Other way from alternates').click();

  await expect(getButton(page, 'Add a saved route')).toBeVisible();
  expect((await listRoutes(user))[1]).not.toHaveProperty('groupId');
});

test('Route Detail shows dashes for later departures without history', async ({
  page,
  phone,
  user,
}) => {
  await user.createRoute();
  await phone.openApp(user);

  await getRouteCard(page, 'Commute').click();

  await expect(page.getByLabel('In 30 min: —')).toBeVisible();
  await expect(page.getByLabel('In 60 min: —')).toBeVisible();
});

test('a renamed group keeps its routes and its name after a restart', async ({
  page,
  phone,
  user,
}) => {
  const commute = await user.createRoute();
  await createAlternate(user, [commute], 'Price Freeway');
  await phone.openApp(user);
  await getRouteCard(page, 'Commute').click();
  await getButton(page, 'Alternates').click();

  await getButton(page, 'Rename trip').click();
  await page.getByLabel('Trip name').fill('To the office');
  await getButton(page, 'Save name').click();

  await expect(page.getByText('To the office · 2 routes')).toBeVisible();
  await phone.openApp(user);
  await getButton(page, 'Compare routes').click();
  await expect(getHeading(page, 'To the office')).toBeVisible();
  await expect(getRouteCard(page, 'Price Freeway')).toBeVisible();
});

test('a deleted reminder is no longer listed or scheduled', async ({
  page,
  phone,
  user,
}) => {
  await user.createRoute();
  await phone.openApp(user);
  await chooseRouteOption(page, 'Commute', 'Departure reminders');
  await getButton(page, 'Add reminder for Commute').click();
  await getButton(page, 'Save reminder').click();
  const countScheduledReminders = () =>
    page.evaluate(() => window.preview.platform.push.scheduledReminders.length);
  await expect.poll(countScheduledReminders).toBeGreaterThan(0);

  await getButton(page, /^Delete reminder: /).click();
  await confirmDialog(page, 'Delete');

  await expect(getButton(page, /^Edit reminder: /)).toBeHidden();
  await expect.poll(countScheduledReminders).toBe(0);
  expect(await user.call('GET', '/reminders')).toEqual({ items: [] });
});

test('a reminder is scheduled in Phoenix time and its tap opens Compare', async ({
  page,
  phone,
  user,
}) => {
  const commute = await user.createRoute();
  await createAlternate(user, [commute], 'Price Freeway');
  await phone.openApp(user);
  await chooseRouteOption(page, 'Commute', 'Departure reminders');
  await getButton(page, 'Add reminder for Commute').click();
  await page.getByLabel('Leave at').fill('06:45');
  await getButton(page, 'Save reminder').click();

  await expect(
    getButton(page, 'Edit reminder: 6:45 AM, Weekdays')
  ).toBeVisible();
  const getNextTime = () =>
    page.evaluate(() =>
      new Date(
        window.preview.platform.push.scheduledReminders[0]?.fireAtMs ?? 0
      ).toUTCString()
    );
  await expect.poll(getNextTime).toMatch(/^Wed, .* 13:45:00 GMT$/);
  await page.evaluate(
    routeId => window.preview.platform.push.fireMessage({ routeId }),
    commute.id
  );
  await expect(page.getByText('Leaving now')).toBeVisible();
});

test('with location denied, driving and recording are disabled', async ({
  page,
  phone,
  user,
}) => {
  await user.createRoute();
  await phone.openApp(user);
  await phone.setLocationPermission('denied');
  await expect(getButton(page, 'Start drive')).toBeDisabled();

  await getButton(page, 'New route').click();
  await page.getByRole('radio', { name: 'Record' }).click();
  await expect(getButton(page, 'Start')).toBeDisabled();
  await expect(getButton(page, 'Open settings')).toBeVisible();
});
