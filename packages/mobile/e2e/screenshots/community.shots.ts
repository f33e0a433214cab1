// The Today screen.
import { MINUTE_MS } from '../../src/helpers/time';
import { expect, test } from '../support';
import { driveStretch, openToday } from '../support/communitySteps';

test('today in a rush hour', async ({ backend, page, phone, user }) => {
  test.slow();
  const route = await user.createRoute();
  const drive = (driverCount: number, fromMi: number, mph: number) =>
    driveStretch(backend, route, { driverCount, fromMi, mph });

  const [firstDriver] = await drive(3, 3, 65);
  await firstDriver?.reportIncident(route, 9, { type: 'debris' });
  for (const driverCount of [4, 5]) {
    await backend.advanceClock(15 * MINUTE_MS);
    await drive(driverCount, 3, 65);
  }
  await user.reportIncident(route, 6, { type: 'police' });
  await backend.advanceClock(19 * MINUTE_MS);
  await drive(3, 12, 30);
  await backend.advanceClock(6 * MINUTE_MS);
  await drive(4, 3, 63);
  const [reporter, ...witnesses] = await drive(4, 12, 14);
  const crash = await reporter?.reportIncident(route, 13.5);
  for (const witness of witnesses) {
    await witness.call('PUT', `/incidents/${crash?.id}/vote`, {
      vote: 'still',
    });
    await witness.call('POST', `/incidents/${crash?.id}/alerts`);
  }

  await phone.openApp(user);
  await openToday(page, 'Commute');
  await phone.takeScreenshots('today');
  await page.getByText('No one sees your name').scrollIntoViewIfNeeded();
  await phone.takeScreenshots('today-reports');
});

test('today for the first driver', async ({ page, phone, user }) => {
  const name = 'Weekday school run by way of the library';
  await user.createRoute({ name });
  await phone.openApp(user);
  await openToday(page, name);
  await phone.takeScreenshots('today-first-driver');

  await phone.setOffline(true);
  await expect(page.getByText(/^Last updated/).last()).toBeVisible();
  await phone.takeScreenshots('today-offline');
});
