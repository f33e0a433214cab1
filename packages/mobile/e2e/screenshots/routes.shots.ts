// Home, Route Detail, Alternates, Compare and reminders.
import { randomUUID } from 'node:crypto';

import { MINUTE_MS, DAY_MS } from '../../src/helpers/time';
import { routeColors } from '../../src/theme/colors';
import { expect, HOME, test, WORK } from '../support';
import type { Backend } from '../support/Backend';
import { driveStretch } from '../support/communitySteps';
import {
  chooseRouteOption,
  createAlternate,
  expandSheet,
  getButton,
  getRouteCard,
  savePlaces,
} from '../support/routeSteps';
import type { TestUser } from '../support/TestUser';

const LONGEST_NAME = 'Weekday school run by way of the library';

async function createRushHour(backend: Backend, user: TestUser) {
  const waypoints = [
    { ...HOME, label: 'Home' },
    { ...WORK, label: 'Work' },
  ];
  const commute = await user.createRoute({ waypoints });
  const second = await createAlternate(user, [commute], 'Santan');
  const third = await createAlternate(
    user,
    [commute, second],
    'Red Mountain',
    '#0E8FA3'
  );
  for (const minutes of [29, 31, 27]) {
    const startedAtMs = await backend.getNowMs();
    await backend.advanceClock(DAY_MS);
    await user.call('PUT', `/trips/${randomUUID()}`, {
      routeId: commute.id,
      startedAt: new Date(startedAtMs),
      endedAt: new Date(startedAtMs + minutes * MINUTE_MS),
      distanceMi: commute.lengthMi,
      coveredShare: 1,
    });
  }
  await driveStretch(backend, commute, { driverCount: 12, fromMi: 4, mph: 62 });
  await backend.setTraffic([...second.segmentIds, ...third.segmentIds], 0.9);
  await backend.setRushHourTraffic(commute);
  await (await backend.createUser()).reportIncident(commute, 12);
  await (
    await backend.createUser()
  ).reportIncident(commute, 16, { type: 'roadwork' });
}

test('rush hour', async ({ page, phone, backend, user }) => {
  await createRushHour(backend, user);
  await phone.openApp(user);
  await expect(page.getByText('Crash on')).toBeVisible();
  await phone.takeScreenshots('home');
  await getRouteCard(page, 'Commute').click();
  await expect(page.getByText(/^Usually \d/)).toBeAttached();
  await phone.takeScreenshots('route-detail');
  await expandSheet(page, page.getByRole('heading', { name: 'Commute' }));
  await phone.takeScreenshots('route-detail-trips');
  await getButton(page, 'Alternates').click();
  await phone.takeScreenshots('alternates');
  await getButton(page, 'Compare').click();
  await phone.takeScreenshots('compare');
  await getButton(page, 'Choose routes').click();
  await getButton(page, 'Done').hover();
  await phone.takeScreenshots('compare-choose');
});

test('home with 20 routes', async ({ page, phone, backend, user }) => {
  for (let index = 0; index < 20; index++) {
    const route = await user.createRoute({
      name: index === 0 ? LONGEST_NAME : `Job site ${index}`,
      color: routeColors[index % routeColors.length]?.value,
      points: [HOME, { lat: WORK.lat + index * 0.01, lng: WORK.lng }],
    });
    if (index === 0) await backend.setRushHourTraffic(route);
  }
  await phone.openApp(user);
  await page.getByTestId('route-card').first().hover();
  await phone.takeScreenshots('home-20-routes');
  await page.mouse.wheel(0, 10_000);
  await phone.takeScreenshots('home-20-routes-end');
});

test('home without routes', async ({ page, phone, user }) => {
  await savePlaces(user);
  const routesRequested = new Promise<() => Promise<void>>(
    resolve =>
      void page.route('**/routes', route => resolve(() => route.abort()), {
        times: 1,
      })
  );
  await phone.openApp(user);
  const failRequest = await routesRequested;
  await phone.takeScreenshots('home-loading');
  await failRequest();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await phone.takeScreenshots('home-error');
  await getButton(page, 'Try again').click();
  await expect(page.getByText('No routes yet')).toBeVisible();
  await phone.takeScreenshots('home-empty');
});

test('long name, offline and denied', async ({ page, phone, user }) => {
  await user.createRoute({ name: LONGEST_NAME });
  await phone.openApp(user);
  await expect(getRouteCard(page, LONGEST_NAME)).toBeVisible();
  await phone.setOffline(true);
  await phone.takeScreenshots('home-offline');
  await phone.setOffline(false);
  await phone.setLocationPermission('denied');
  await phone.takeScreenshots('home-location-denied');
  await getRouteCard(page, LONGEST_NAME).click();
  await phone.takeScreenshots('route-detail-location-denied');
  await getButton(page, 'Route options').click();
  await getButton(page, 'Delete route').hover();
  await phone.takeScreenshots('route-menu');
  await getButton(page, 'Delete route').click();
  await phone.takeScreenshots('route-delete');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Alternates').click();
  await phone.takeScreenshots('alternates-empty');
});

test('reminders', async ({ page, phone, user }) => {
  await user.createRoute();
  await phone.openApp(user);
  await chooseRouteOption(page, 'Commute', 'Departure reminders');
  await getButton(page, 'Add reminder for Commute').click();
  await getButton(page, 'Save reminder').hover();
  await phone.takeScreenshots('reminder-editor');
  await getButton(page, 'Save reminder').click();
  await expect(getButton(page, 'Save reminder')).toBeHidden();
  await phone.takeScreenshots('reminders');
});
