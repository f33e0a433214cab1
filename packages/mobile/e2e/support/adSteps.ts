// Steps and data shared by the tests and screenshots of ads.
import type { Page } from '@playwright/test';

import { DAY_MS } from '../../src/helpers/time';
import type { Schemas } from '../../src/services/schemas';
import { test as base } from '.';
import type { Backend } from './Backend';
import type { Phone } from './Phone';
import { getButton } from './routeSteps';
import type { TestUser } from './TestUser';

/** Two taps that mean "west on Chandler Blvd, then north on Loop 101". */
export const CHANDLER_BLVD_TAP = { lat: 33.3062, lng: -111.863 };
export const LOOP_101_TAP = { lat: 33.331, lng: -111.8935 };

/** Reaches the first tap after 3 miles and ends past the second. */
export const INBOUND_POINTS = [
  { lat: 33.3058, lng: -111.812 },
  { lat: 33.3058, lng: -111.882 },
  { lat: 33.4073, lng: -111.9 },
];

/** Adds an ad operator, and deletes every ad afterwards so that no other test sees one. */
export const test = base.extend<{ operator: TestUser }>({
  operator: async ({ backend }, provide) => {
    const operator = await backend.createUser({ role: 'adOperator' });
    await provide(operator);
    for (const { id } of await listAds(operator)) {
      await operator.call('DELETE', `/admin/ads/${id}`);
    }
  },
});

export async function listAds(
  operator: TestUser
): Promise<Schemas['AdSummary'][]> {
  return (await operator.call<Schemas['AdPage']>('GET', '/admin/ads')).items;
}

/** Creates an ad on all of `route` that runs for three days. */
export async function createAd(
  backend: Backend,
  operator: TestUser,
  route: Schemas['Route'],
  input: Partial<Schemas['AdInput']> = {}
): Promise<Schemas['Ad']> {
  const nowMs = await backend.getNowMs();
  return operator.call('POST', '/admin/ads', {
    title: 'Mesquite Coffee',
    offerText: '$2 cold brew until 10 AM',
    audioText: 'Cold brew is two dollars.',
    segmentIds: route.segmentIds,
    startsAt: new Date(nowMs - DAY_MS).toISOString(),
    endsAt: new Date(nowMs + 2 * DAY_MS).toISOString(),
    ...input,
  });
}

export async function getAdTotals(
  operator: TestUser,
  adId: string
): Promise<Schemas['AdResults']> {
  return (
    await operator.call<Schemas['AdReport']>('GET', `/admin/ads/${adId}/report`)
  ).total;
}

export async function openAdList(
  page: Page,
  phone: Phone,
  operator: TestUser
): Promise<void> {
  await phone.openApp(operator);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await getButton(page, /^Ads, /).click();
}

export function getBanner(page: Page) {
  return getButton(page, /^Sponsored, /);
}

export async function listSpokenAds(phone: Phone): Promise<string[]> {
  return (await phone.getSpokenTexts()).filter(text =>
    text.startsWith('Sponsored')
  );
}

export async function choosePicture(page: Page, buffer: Buffer): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Add a picture').click();
  await (
    await fileChooser
  ).setFiles({ name: 'logo.png', mimeType: 'image/png', buffer });
}
