// Steps that the account and moderation tests and screenshots share.

import type { Page } from '@playwright/test';
import type { Schemas } from '../../src/services/schemas';
import type { Backend } from './Backend';
import type { Phone } from './Phone';
import { getButton } from './routeSteps';

export function getField(page: Page, label: string) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

export function getHeading(page: Page, name: string) {
  return page.getByRole('heading', { name, exact: true });
}

export async function signIn(
  page: Page,
  { email, password }: Schemas['LoginRequest']
) {
  await getField(page, 'E-mail').fill(email);
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Sign in').click();
}

export async function openSettings(page: Page) {
  await page.getByRole('tab', { name: 'Settings' }).click();
}

export async function confirmDialog(page: Page, name: string) {
  await page
    .getByRole('alertdialog')
    .getByRole('button', { name, exact: true })
    .click();
}

/** Returns the deep link that the landing page of the last e-mail to `email` opens. */
export async function readMagicLink(
  page: Page,
  backend: Backend,
  email: string
): Promise<string> {
  const { link } = await backend.getLastMail(email);
  const landingPage = await page.request.get(link);
  return /covey:\/\/magic[^"]+/.exec(await landingPage.text())?.[0] ?? '';
}

export async function choosePlace(
  page: Page,
  label: string,
  searchText: string
) {
  await getButton(page, `${label}, Add a place`).click();
  await getField(page, 'Street or intersection').fill(searchText);
  await page
    .getByRole('dialog')
    .getByRole('button', { name: / & / })
    .first()
    .click();
}

/** Flags an incident once per reason, each time as a new driver. */
export async function addFlags(
  backend: Backend,
  incident: Schemas['Incident'],
  reasons: Schemas['FlagReason'][]
) {
  for (const reason of reasons) {
    const driver = await backend.createUser();
    await driver.call('POST', `/incidents/${incident.id}/flags`, { reason });
  }
}

export async function openModeration(
  page: Page,
  phone: Phone,
  backend: Backend
) {
  await phone.openApp(await backend.createUser({ role: 'moderator' }));
  await openSettings(page);
  await page.getByRole('button', { name: /^Moderation/ }).click();
}

export function getCaseCard(page: Page, incident: Schemas['Incident']) {
  return page.getByTestId(`case-${incident.id}`);
}
