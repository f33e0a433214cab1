// The browser preview itself: its base map and its control panel.

import { expect, test } from './support';
import { driveTowardCrash, openControlPanel } from './support/controlPanel';
import { getRouteCard } from './support/routeSteps';

test('the base map labels the cities along a route', async ({
  page,
  phone,
  user,
}) => {
  await user.createRoute();
  await phone.openApp(user);

  await getRouteCard(page, 'Commute').click();

  await expect
    .poll(() => page.evaluate(() => window.preview.map.listLabels()))
    .toContain('Tempe');
});

test('the control panel signs in as a test user', async ({ page }) => {
  const { app, panel } = await openControlPanel(page);

  await panel.getByRole('button', { name: 'driver@covey.test' }).click();

  await expect(app.getByText('No routes yet')).toBeVisible();
});

test('the control panel drives the car and shows what is spoken', async ({
  page,
  phone,
  user,
}) => {
  await user.createRoute();
  await phone.openApp(user);

  const { panel } = await driveTowardCrash(page);

  await expect(panel.getByRole('region', { name: 'Spoken' })).toContainText(
    'Crash ahead'
  );
});

test('a phone-sized window shows the app without the frame', async ({
  page,
}) => {
  await page.goto('/');

  await expect(page.getByTitle('Covey', { exact: true })).toHaveJSProperty(
    'clientWidth',
    page.viewportSize()?.width
  );
  await expect(page.getByText('Covey preview')).toBeHidden();
});

test('the control panel follows the link in the last e-mail', async ({
  backend,
  page,
  user,
}) => {
  const { email } = user.credentials;
  await backend.post('/auth/magic', { email });
  await expect(() => backend.getLastMail(email)).toPass();
  const { app, panel } = await openControlPanel(page);

  await panel.getByRole('button', { name: 'Open the last e-mail' }).click();
  await panel.getByRole('button', { name: 'Open the link in the app' }).click();

  await expect(app.getByText('No routes yet')).toBeVisible();
});

test('the control panel switches the phone to dark mode', async ({ page }) => {
  // An emulated color scheme would override the one that the frame inherits.
  await page.emulateMedia({ colorScheme: null });
  const { app, panel } = await openControlPanel(page);

  await panel.getByRole('switch', { name: 'Dark mode' }).click();

  await expect(app.locator('.system-bars')).toHaveCSS(
    'color',
    'rgb(255, 255, 255)'
  );
});
