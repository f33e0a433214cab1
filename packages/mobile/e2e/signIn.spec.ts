// Signing up, signing in, magic links and onboarding.

import { randomUUID } from 'node:crypto';
import type { Schemas } from '../src/services/schemas';
import { expect, test } from './support';
import {
  choosePlace,
  getField,
  getHeading,
  readMagicLink,
  signIn,
} from './support/accountSteps';
import { getButton, getRouteCard } from './support/routeSteps';

test('a new driver signs up and leaves onboarding with a commute', async ({
  page,
  phone,
}) => {
  await phone.openApp();
  await phone.setLocationPermission('undetermined');
  await getButton(page, 'Create account').click();
  await getField(page, 'E-mail')
    .last()
    .fill(` New-${randomUUID()}@Covey.test `);
  await getField(page, 'Password').last().fill('a long password');
  await getButton(page, 'Create account').click();

  await getButton(page, 'Share my speed').click();
  await getButton(page, 'Allow location').click();
  await choosePlace(page, 'Home', 'ray & dobson');
  await choosePlace(page, 'Work', 'central & mcdowell');
  await getButton(page, 'Save my commute').click();

  await expect(getRouteCard(page, 'Commute')).toBeVisible();
});

test('a driver who declines everything in onboarding shares nothing', async ({
  page,
  phone,
  backend,
}) => {
  const user = await backend.createUser({ isOnboarded: false });
  await phone.openApp(user);
  await phone.setLocationPermission('denied');

  await getButton(page, 'Don’t share').click();
  await getButton(page, 'Continue').click();
  await getButton(page, 'Skip for now').click();

  await expect(page.getByText('No routes yet')).toBeVisible();
  expect(await user.call<Schemas['User']>('GET', '/me')).toMatchObject({
    sharingEnabled: false,
    isOnboarded: true,
  });
});

test('sign-up shows a taken address beside its field', async ({
  page,
  phone,
  user,
}) => {
  await phone.openApp();
  await getField(page, 'E-mail').fill(user.credentials.email);
  await getButton(page, 'Create account').click();
  await getField(page, 'Password').last().fill('a long password');
  await getButton(page, 'Create account').click();

  await expect(
    page.getByText('This e-mail already has an account')
  ).toBeVisible();
});

test('a sign-in without a connection keeps its input for a retry', async ({
  page,
  phone,
  user,
}) => {
  await phone.openApp();
  await phone.setOffline(true);
  await signIn(page, user.credentials);
  await expect(page.getByText('Covey can’t be reached')).toBeVisible();

  await phone.setOffline(false);
  await getButton(page, 'Sign in').click();

  await expect(getHeading(page, 'Your routes')).toBeVisible();
});

test('a magic link signs in once', async ({ page, phone, backend, user }) => {
  await phone.openApp();
  await getField(page, 'E-mail').fill(user.credentials.email);
  await getButton(page, 'E-mail me a link').click();
  await expect(getHeading(page, 'Check your e-mail')).toBeVisible();
  const link = await readMagicLink(page, backend, user.credentials.email);

  await phone.openUrl(link);
  await expect(getHeading(page, 'Your routes')).toBeVisible();

  await phone.openApp();
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await phone.openUrl(link);
  await expect(getHeading(page, 'This link has expired')).toBeVisible();
});

test('a magic link does not replace the signed-in account unasked', async ({
  page,
  phone,
  backend,
  user,
}) => {
  const { email } = (await backend.createUser()).credentials;
  await user.createRoute();
  await backend.post('/auth/magic', { email });
  await phone.openApp(user);
  await expect(getRouteCard(page, 'Commute')).toBeVisible();

  await phone.openUrl(await readMagicLink(page, backend, email));
  await expect(getHeading(page, 'Continue with this link?')).toBeVisible();
  await getButton(page, 'Continue').click();

  await expect(page.getByText('No routes yet')).toBeVisible();
});

test('a forgotten password is replaced through a link', async ({
  page,
  phone,
  backend,
  user,
}) => {
  const credentials = {
    email: user.credentials.email,
    password: 'a new password',
  };
  await phone.openApp();
  await signIn(page, credentials);
  await expect(page.getByText('That e-mail and password don')).toBeVisible();
  await getButton(page, 'Forgot your password?').click();
  await expect(getHeading(page, 'Check your e-mail')).toBeVisible();

  await phone.openUrl(await readMagicLink(page, backend, credentials.email));
  await getField(page, 'New password').fill(credentials.password);
  await getButton(page, 'Save password').click();
  await expect(page.getByText('Password saved')).toBeVisible();

  const session = await backend.post<Schemas['Session']>(
    '/auth/login',
    credentials
  );
  expect(session.user.id).toBe(user.id);
});

test('a session that was revoked elsewhere returns to Welcome', async ({
  page,
  phone,
  user,
}) => {
  await phone.openApp(user);
  await expect(getHeading(page, 'Your routes')).toBeVisible();

  await user.call('PUT', '/me/password', {
    currentPassword: user.credentials.password,
    password: 'a new password',
  });

  await expect(page.getByText('You were signed out')).toBeVisible();
});
