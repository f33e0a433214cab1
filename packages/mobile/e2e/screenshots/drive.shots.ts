import { MINUTE_MS, SECOND_MS } from '../../src/helpers/time';
import { expect, test } from '../support';
import { driveStretch } from '../support/communitySteps';
import {
  reportAsAnotherDriver,
  skipAhead,
  startDrive,
  startDriveWithAdvice,
} from '../support/driveSteps';
import { createAlternate, getButton } from '../support/routeSteps';

test('drive with alerts', async ({ page, phone, car, user, backend }) => {
  const route = await user.createRoute();
  await backend.setRushHourTraffic(route);
  await startDrive({ page, phone, car, user }, route, 12.4);
  await phone.takeScreenshots('drive-in-slowdown');

  for (let count = 0; count < 4; count++)
    await reportAsAnotherDriver(backend, route, 14.2);
  await car.setSpeed(58);
  await phone.fastForward(2 * SECOND_MS);
  await phone.takeScreenshots('drive-alert');

  await reportAsAnotherDriver(backend, route, 14.6, 'police');
  await page.getByRole('switch', { name: 'Mute audio' }).click();
  await skipAhead({ phone, car }, route, 13.6, MINUTE_MS);
  await phone.takeScreenshots('drive-two-alerts-muted');
});

test('drive behind other drivers', async ({
  page,
  phone,
  car,
  user,
  backend,
}) => {
  const route = await user.createRoute();
  await backend.setRushHourTraffic(route);
  await driveStretch(backend, route, { driverCount: 7, fromMi: 5, mph: 14 });
  for (let count = 0; count < 4; count++)
    await reportAsAnotherDriver(backend, route, 5.4);
  await startDrive({ page, phone, car, user }, route, 4.2);
  await car.setSpeed(58);
  await phone.fastForward(2 * SECOND_MS);
  await expect(page.getByText('7 drivers ahead')).toBeVisible();
  await phone.takeScreenshots('drive-drivers-ahead');

  await getButton(page, 'Report').click();
  await getButton(page, 'Weather hazard').hover();
  await phone.takeScreenshots('report-sheet-moving');
});

test('drive after passing an incident', async ({
  page,
  phone,
  car,
  user,
  backend,
}) => {
  const route = await user.createRoute();
  await reportAsAnotherDriver(backend, route, 11, 'debris');
  await backend.advanceClock(20 * MINUTE_MS);
  await backend.setRushHourTraffic(route);
  await startDrive({ page, phone, car, user }, route, 10.8);
  await car.driveTo(11.02);
  await expect(page.getByText('Still there?')).toBeVisible();
  await phone.takeScreenshots('drive-still-there');
});

test('drive with a faster route', async ({
  page,
  phone,
  car,
  user,
  backend,
}) => {
  await startDriveWithAdvice({ page, phone, car, user }, backend);
  await phone.takeScreenshots('drive-advice');
});

test('drive with lost signals', async ({ page, phone, car, user, backend }) => {
  const route = await user.createRoute();
  await backend.setRushHourTraffic(route);
  await startDrive({ page, phone, car, user }, route, 9);
  await car.setSpeed(40);
  await phone.fastForward(5 * SECOND_MS);
  await car.leaveRoute();
  await phone.fastForward(40 * SECOND_MS);
  await car.setSpeed(0);
  await phone.takeScreenshots('drive-off-route');
  await getButton(page, 'Show the way back').click();
  await expect(getButton(page, 'Re-center')).toBeVisible();
  await phone.takeScreenshots('drive-way-back');

  await car.setSpeed(40);
  await car.rejoinRoute();
  await phone.setOffline(true);
  await phone.fastForward(50 * SECOND_MS);
  await phone.takeScreenshots('drive-offline');
  await phone.setOffline(false);

  await car.setGpsAvailable(false);
  await phone.fastForward(20 * SECOND_MS);
  await phone.takeScreenshots('drive-gps-lost');

  await car.setGpsAvailable(true);
  await car.parkAt({ lat: 32.25, lng: -110.97 });
  await phone.fastForward(10 * SECOND_MS);
  await phone.takeScreenshots('drive-outside-coverage');

  await phone.setLocationPermission('denied');
  await phone.takeScreenshots('drive-location-denied');
});

test('trip summary', async ({ page, phone, car, user, backend }) => {
  const route = await user.createRoute();
  const alternate = await createAlternate(user, [route], 'Price Freeway');
  await backend.setTraffic(alternate.segmentIds, 0.4);
  await backend.setRushHourTraffic(route);
  await reportAsAnotherDriver(backend, route, 13.5);
  const registration = page.waitForRequest(/\/trips\//);
  await startDrive({ page, phone, car, user }, route);
  const tripId = (await registration).url().split('/').at(-1);
  await skipAhead({ phone, car }, route, 13, 14 * MINUTE_MS);
  const incident = await user.reportIncident(route, 12.9, {
    type: 'debris',
    tripId,
  });
  for (let count = 0; count < 4; count++) {
    await (
      await backend.createUser()
    ).call('POST', `/incidents/${incident.id}/alerts`);
  }
  await backend.setRushHourTraffic(route);
  await skipAhead({ phone, car }, route, route.lengthMi, 11 * MINUTE_MS);
  await phone.takeScreenshots('drive-arrived');
  await getButton(page, 'End').click();
  await expect(page.getByText('Your report warned 4 drivers')).toBeVisible();
  await phone.takeScreenshots('trip-summary');
});

test('trip summary of a partial trip offline', async ({
  page,
  phone,
  car,
  user,
}) => {
  const route = await user.createRoute({
    name: 'Early shift by way of the Broadway Curve',
  });
  await startDrive({ page, phone, car, user }, route);
  await skipAhead({ phone, car }, route, 3, 6 * MINUTE_MS);
  await phone.setOffline(true);
  await phone.fastForward(2 * SECOND_MS);
  await getButton(page, 'End').click();
  await expect(page.getByText('Saved on your phone')).toBeVisible();
  await phone.takeScreenshots('trip-summary-partial-offline');
});

test('traffic report', async ({ page, phone, user, backend }) => {
  const route = await user.createRoute();
  await backend.setRushHourTraffic(route);
  await reportAsAnotherDriver(backend, route, 13.9);
  await reportAsAnotherDriver(backend, route, 17, 'stalledVehicle');
  await phone.openApp(user);
  await getButton(page, 'Listen').click();
  await getButton(page, 'Pause').waitFor();
  await page.getByRole('button', { name: /crash/i }).click();
  await getButton(page, 'Pause').click();
  await phone.takeScreenshots('audio-report');

  await phone.setOffline(true);
  await phone.skipTime(12 * MINUTE_MS);
  await getButton(page, 'Replay with the latest traffic').click();
  await page
    .getByRole('button', { name: /last updated 12 minutes ago/ })
    .click();
  await phone.takeScreenshots('audio-report-offline');
});
