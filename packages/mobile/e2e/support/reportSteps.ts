// Steps that tests of reports and of the Traffic tab share.
import type { Page } from '@playwright/test';

import type { Schemas } from '../../src/services/schemas';
import { getButton } from './routeSteps';
import type { TestUser } from './TestUser';

export async function openTrafficTab(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Traffic' }).click();
}

export async function sendReport(page: Page, typeLabel: string): Promise<void> {
  await getButton(page, 'Report').click();
  await getButton(page, typeLabel).click();
  await page
    .getByRole('dialog', { name: 'What do you see?' })
    .waitFor({ state: 'detached' });
}

export async function openListedIncident(
  page: Page,
  title: RegExp
): Promise<void> {
  await openTrafficTab(page);
  await getButton(page, 'Show list').click();
  await getButton(page, title).click();
}

export async function listIncidents(
  user: TestUser
): Promise<Schemas['Incident'][]> {
  return (await user.call<Schemas['IncidentList']>('GET', '/incidents')).items;
}
