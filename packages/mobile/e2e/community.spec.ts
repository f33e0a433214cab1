// The daily community, against the real server and its socket.
import { MINUTE_MS } from '../src/helpers/time';
import { expect, test } from './support';
import { driveStretch, openToday } from './support/communitySteps';
import { getButton } from './support/routeSteps';

test('Today fills in live as drivers slow down and report', async ({
  backend,
  page,
  phone,
  user,
}) => {
  const route = await user.createRoute();
  await phone.openApp(user);
  await openToday(page, 'Commute');
  await expect(page.getByText('Quiet so far')).toBeVisible();
  await expect(page.getByText('No reports today')).toBeVisible();

  const stretch = { driverCount: 3, fromMi: 12, mph: 14 };
  const [reporter] = await driveStretch(backend, route, stretch);
  await reporter?.reportIncident(route, 13);
  await expect(getButton(page, /^Crash at .*From a driver/)).toBeVisible();

  await phone.fastForward(MINUTE_MS);
  await expect(
    page.getByLabel('3 drivers today', { exact: true })
  ).toBeVisible();
  await expect(page.getByText('3 on it now', { exact: true })).toBeVisible();
  await expect(page.getByText('14 mph', { exact: true })).toBeVisible();
});

test('Today catches up on a report that was made while offline', async ({
  backend,
  page,
  phone,
  user,
}) => {
  const route = await user.createRoute();
  await phone.openApp(user);
  await openToday(page, 'Commute');
  await phone.setOffline(true);
  await expect(page.getByText(/^Last updated/).last()).toBeVisible();

  const reporter = await backend.createUser();
  await reporter.reportIncident(route, 13, { type: 'debris' });
  await phone.setOffline(false);

  await expect(getButton(page, /^Debris at /)).toBeVisible();
});

test('events keep arriving after the access token has expired', async ({
  backend,
  page,
  phone,
  user,
}) => {
  const route = await user.createRoute();
  await phone.openApp(user);
  await openToday(page, 'Commute');

  const nextSocket = page.waitForEvent('websocket');
  await phone.skipTime(60 * MINUTE_MS);
  await nextSocket;
  const reporter = await backend.createUser();
  await reporter.reportIncident(route, 13, { type: 'police' });

  await expect(getButton(page, /^Police at /)).toBeVisible();
});
