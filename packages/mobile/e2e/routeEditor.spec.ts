// Planning, recording and editing routes.
import { expect, HOME, test, WORK } from './support';
import {
  chooseBySearch,
  chooseRouteOption,
  getButton,
  getRouteCard,
  listRoutes,
  planRoute,
  RURAL_ROAD,
  savePlaces,
  saveRouteAs,
  startRecording,
} from './support/routeSteps';

test('acceptance check 2: a planned route appears on Home with an estimate', async ({
  page,
  phone,
  user,
}) => {
  await phone.openApp(user);
  await planRoute(page);
  await saveRouteAs(page, 'Commute');

  await expect(page.getByRole('heading', { name: 'Commute' })).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getRouteCard(page, 'Commute')).toHaveAccessibleName(/\d+ min/);
});

test('acceptance check 3: a 2-mile trace is saved as a recorded route', async ({
  page,
  phone,
  car,
  user,
}) => {
  await phone.openApp(user);
  await car.parkOn(await user.suggestPath(RURAL_ROAD));
  await startRecording(page);
  await car.driveTo(2, 40);
  await getButton(page, 'Stop').click();
  await saveRouteAs(page, 'Back roads');

  await expect(page.getByRole('heading', { name: 'Back roads' })).toBeVisible();
  expect(await listRoutes(user)).toMatchObject([
    { mode: 'recorded', lengthMi: expect.closeTo(2, 1) },
  ]);
});

test('acceptance check 4: a 0.1-mile trace is too short and saves nothing', async ({
  page,
  phone,
  car,
  user,
}) => {
  await phone.openApp(user);
  await car.parkOn(await user.suggestPath(RURAL_ROAD));
  await startRecording(page);
  await car.driveTo(0.1, 20);
  await getButton(page, 'Stop').click();

  await expect(page.getByText('Recording too short')).toBeVisible();
  await expect(getButton(page, 'Save route')).toBeHidden();
  expect(await listRoutes(user)).toEqual([]);
});

test('a recording stopped offline survives a restart and is saved later', async ({
  page,
  phone,
  car,
  user,
}) => {
  await phone.openApp(user);
  await car.parkOn(await user.suggestPath(RURAL_ROAD));
  await startRecording(page);
  await phone.setOffline(true);
  await car.driveTo(1, 40);
  await getButton(page, 'Stop').click();
  await expect(page.getByText('is kept on this phone')).toBeVisible();

  await phone.restartApp();
  await phone.setOffline(false);
  await getButton(page, /^Finish your recording, 1\.0 mi/).click();
  await saveRouteAs(page, 'Back roads');
  await expect(page.getByRole('heading', { name: 'Back roads' })).toBeVisible();
});

test('a duplicate name is refused beside its field and the path is kept', async ({
  page,
  phone,
  user,
}) => {
  await user.createRoute({ name: 'Commute' });
  await phone.openApp(user);
  await planRoute(page);
  await saveRouteAs(page, ' commute ');
  await expect(page.getByRole('alert').getByText(/already/)).toBeVisible();

  await saveRouteAs(page, 'Campus');
  await expect(page.getByRole('heading', { name: 'Campus' })).toBeVisible();
});

test('a tap outside the coverage area is refused and the start is kept', async ({
  page,
  phone,
  user,
}) => {
  await phone.openApp(user);
  await getButton(page, 'Create route').click();
  await phone.pressMap(HOME);
  await expect(getButton(page, /^Start: /)).toBeVisible();
  await phone.pressMap({ lat: 32.22, lng: -110.97 });

  await expect(page.getByText('Outside coverage area')).toBeVisible();
  await expect(getButton(page, /^Start: /)).toBeVisible();
});

test('stops can be added and reordered', async ({ page, phone, user }) => {
  await savePlaces(user);
  await phone.openApp(user);
  await getButton(page, 'Plan Home to Work').click();
  await chooseBySearch(page, 'Add stop', 'baseline & rural');
  await getButton(page, 'Swap stop 1 and end').click();
  await getButton(page, 'Suggest path').click();
  await getButton(page, 'Save route').click();

  await expect(page.getByRole('heading', { name: 'Commute' })).toBeVisible();
  const [route] = await listRoutes(user);
  expect(route?.waypoints.map(({ label }) => label)).toEqual([
    'Home',
    'Work',
    'Baseline Rd & Rural Rd',
  ]);
});

test('renaming a route keeps its path', async ({ page, phone, user }) => {
  const { geometry } = await user.createRoute();
  await phone.openApp(user);
  await chooseRouteOption(page, 'Commute', 'Edit route');
  await saveRouteAs(page, 'Office');

  await expect(page.getByRole('heading', { name: 'Office' })).toBeVisible();
  expect(await listRoutes(user)).toMatchObject([{ name: 'Office', geometry }]);
});

test('the return route starts where the route ends', async ({
  page,
  phone,
  user,
}) => {
  await user.createRoute();
  await phone.openApp(user);
  await chooseRouteOption(page, 'Commute', 'Create return route');
  await getButton(page, 'Save route').click();

  await expect(
    page.getByRole('heading', { name: 'Commute return' })
  ).toBeVisible();
  const [, returnRoute] = await listRoutes(user);
  expect(returnRoute?.waypoints[0]?.lat).toBeCloseTo(WORK.lat, 2);
});

test('saving a route with the ends of another offers to group them', async ({
  page,
  phone,
  user,
}) => {
  await user.createRoute();
  await phone.openApp(user);
  await getButton(page, 'New route').click();
  await phone.pressMap(HOME);
  await expect(getButton(page, /^Start: /)).toBeVisible();
  await phone.pressMap(WORK);
  await getButton(page, 'Suggest path').click();
  await saveRouteAs(page, 'Second way');
  await getButton(page, 'Group as alternates').click();

  await expect(page.getByText('Grouped as alternates')).toBeVisible();
  const [first, second] = await listRoutes(user);
  expect(first?.groupId).toBeDefined();
  expect(second?.groupId).toBe(first?.groupId);
});

test('leaving with unsaved changes asks first', async ({
  page,
  phone,
  user,
}) => {
  await phone.openApp(user);
  await planRoute(page);
  await page.getByLabel('Route name').fill('Campus');
  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();

  await expect(page.getByLabel('Route name')).toHaveValue('Campus');
});
