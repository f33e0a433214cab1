// The Settings tab, sign-out and account deletion.

import type { Schemas } from '../src/services/schemas';
import { expect, test } from './support';
import {
  choosePlace,
  confirmDialog,
  getField,
  openSettings,
  signIn,
} from './support/accountSteps';
import { getButton, getRouteCard, savePlaces } from './support/routeSteps';

test('changed settings are saved and survive a restart', async ({
  page,
  phone,
  user,
}) => {
  await phone.openApp(user);
  await openSettings(page);

  await page.getByRole('switch', { name: 'Spoken alerts' }).click();
  await page.getByRole('switch', { name: 'Share my speed' }).click();
  await page.getByRole('switch', { name: 'Notifications' }).click();
  await getButton(page, 'Longer alert distance').click();

  await expect
    .poll(() => user.call('GET', '/me'))
    .toMatchObject({
      audioEnabled: false,
      sharingEnabled: false,
      notificationsEnabled: false,
      alertDistanceMi: 2.5,
    });
  await phone.restartApp();
  await openSettings(page);
  await expect(page.getByText('2.5 mi', { exact: true })).toBeVisible();
  await expect(
    page.getByRole('switch', { name: 'Share my speed' })
  ).not.toBeChecked();
});

test('a setting that cannot be saved says so and shows its saved value', async ({
  page,
  phone,
  user,
}) => {
  await phone.openApp(user);
  await openSettings(page);
  await phone.setOffline(true);

  await page.getByRole('switch', { name: 'Share my speed' }).click();

  await expect(page.getByText('Covey can’t be reached').last()).toBeVisible();
  await expect(
    page.getByRole('switch', { name: 'Share my speed' })
  ).toBeChecked();
});

test('the voice sample speaks the alert distance', async ({
  page,
  phone,
  user,
}) => {
  await user.call('PATCH', '/me', { alertDistanceMi: 3.5 });
  await phone.openApp(user);
  await openSettings(page);

  await getButton(page, 'Play a voice sample').click();

  await expect
    .poll(() => phone.getSpokenTexts())
    .toEqual([expect.stringContaining('in 3.5 miles')]);
});

test('the first name can be changed', async ({ page, phone, user }) => {
  await phone.openApp(user);
  await openSettings(page);

  await page.getByRole('button', { name: /^Profile/ }).click();
  await getField(page, 'First name').fill(' Commuter ');
  await getButton(page, 'Save').click();

  await expect(
    page.getByRole('button', { name: /^Profile: Commuter,/ })
  ).toBeVisible();
});

test('home can be set and removed', async ({ page, phone, user }) => {
  const listPlaces = async () =>
    (await user.call<Schemas['PlaceList']>('GET', '/places')).items;
  await phone.openApp(user);
  await openSettings(page);

  await choosePlace(page, 'Home', 'ray & dobson');
  await expect.poll(listPlaces).toMatchObject([{ label: 'Home' }]);

  await getButton(page, 'Remove Home').click();
  await expect.poll(listPlaces).toEqual([]);
});

test('changing the password needs the current one', async ({
  page,
  phone,
  user,
}) => {
  await phone.openApp(user);
  await openSettings(page);
  await getButton(page, 'Change password').click();
  await getField(page, 'New password').fill('a new password');

  await getField(page, 'Current password').fill('a wrong password');
  await getButton(page, 'Save password').click();
  await expect(page.getByText(/isn.t your current password/)).toBeVisible();

  await getField(page, 'Current password').fill(user.credentials.password);
  await getButton(page, 'Save password').click();
  await expect(page.getByText('Password saved')).toBeVisible();
});

test('after sign-out the next user of the phone sees nothing of the last', async ({
  page,
  phone,
  backend,
  user,
}) => {
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  const route = await user.createRoute({ name: 'Private commute' });
  await savePlaces(user);
  await phone.openApp(user);
  await expect(getRouteCard(page, route.name)).toBeVisible();
  await expect.poll(readStorage).toContain(route.name);

  await openSettings(page);
  await getButton(page, 'Sign out').click();
  await confirmDialog(page, 'Sign out');
  await signIn(page, (await backend.createUser()).credentials);

  await expect(page.getByText('No routes yet')).toBeVisible();
  const storage = await readStorage();
  for (const value of [route.name, route.id, user.id, user.credentials.email]) {
    expect(storage).not.toContain(value);
  }
});

test('a deleted account cannot sign in', async ({ page, phone, user }) => {
  await phone.openApp(user);
  await openSettings(page);

  await getButton(page, 'Delete account').click();
  await confirmDialog(page, 'Delete account');
  await expect(page.getByText('Your account is deleted')).toBeVisible();

  await signIn(page, user.credentials);
  await expect(page.getByText('That e-mail and password don')).toBeVisible();
});
