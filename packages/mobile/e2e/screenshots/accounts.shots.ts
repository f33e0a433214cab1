// Signing in, onboarding and Settings.

import { test } from '../support';
import {
  choosePlace,
  getField,
  getHeading,
  openSettings,
  readMagicLink,
  signIn,
} from '../support/accountSteps';
import { getButton, savePlaces } from '../support/routeSteps';

test('signing in', async ({ page, phone, backend, user }) => {
  const { email } = user.credentials;
  await phone.openApp();
  await getButton(page, 'Sign in').waitFor();
  await phone.takeScreenshots('welcome');

  await getButton(page, 'Create account').click();
  await phone.takeScreenshots('sign-up');
  await getButton(page, 'Back').click();

  await signIn(page, { email, password: 'a wrong password' });
  await page.getByText(/don.t match/).waitFor();
  await phone.takeScreenshots('welcome-refused');

  await getButton(page, 'Forgot your password?').click();
  await getHeading(page, 'Check your e-mail').waitFor();
  await phone.takeScreenshots('check-email');

  await phone.openUrl('covey://magic?token=expired');
  await getHeading(page, 'This link has expired').waitFor();
  await phone.takeScreenshots('magic-link-expired');

  await phone.openUrl(await readMagicLink(page, backend, email));
  await getField(page, 'New password').waitFor();
  await phone.takeScreenshots('new-password');
});

test('onboarding', async ({ page, phone, backend }) => {
  await phone.openApp(await backend.createUser({ isOnboarded: false }));
  await phone.setLocationPermission('undetermined');
  await getButton(page, 'Share my speed').waitFor();
  await phone.takeScreenshots('onboarding-sharing');

  await getButton(page, 'Share my speed').click();
  await getButton(page, 'Allow location').waitFor();
  await phone.takeScreenshots('onboarding-location');

  await phone.setLocationPermission('denied');
  await getButton(page, 'Continue').waitFor();
  await phone.takeScreenshots('onboarding-location-denied');

  await getButton(page, 'Continue').click();
  await phone.takeScreenshots('onboarding-places-empty');

  await choosePlace(page, 'Home', 'ray & dobson');
  await choosePlace(page, 'Work', 'central & mcdowell');
  await page.getByText(/ min · /).waitFor();
  await phone.takeScreenshots('onboarding-places');
});

test('settings', async ({ page, phone, user }) => {
  await user.call('PATCH', '/me', { displayName: 'Commuter' });
  await savePlaces(user);
  await phone.openApp(user);
  await openSettings(page);
  await phone.takeScreenshots('settings');

  await getButton(page, 'Delete account').scrollIntoViewIfNeeded();
  await phone.takeScreenshots('settings-end');

  for (const [name, button] of [
    ['profile', /^Profile/],
    ['privacy', /^What is shared/],
    ['credits', /^Credits/],
    ['password', /^Change password/],
  ] as const) {
    await page.getByRole('button', { name: button }).click();
    await phone.takeScreenshots(`settings-${name}`);
    await getButton(page, 'Back').click();
  }
});

test('settings of a suspended user with a long name', async ({
  page,
  phone,
  backend,
  user,
}) => {
  const moderator = await backend.createUser({ role: 'moderator' });
  await moderator.call('PUT', `/moderation/suspensions/${user.id}`);
  await user.call('PATCH', '/me', {
    displayName: 'A commuter whose name has forty letters.',
  });
  await phone.openApp(user);
  await openSettings(page);
  await phone.takeScreenshots('settings-suspended');
});
