import type { Locator } from '@playwright/test';

import { MINUTE_MS, SECOND_MS } from '../../src/helpers/time';
import { expect } from '../support';
import {
  CHANDLER_BLVD_TAP,
  createAd,
  getAdTotals,
  getBanner,
  INBOUND_POINTS,
  listAds,
  LOOP_101_TAP,
  openAdList,
  test,
} from '../support/adSteps';
import { startDrive } from '../support/driveSteps';
import { getButton } from '../support/routeSteps';

function scrollToTop(locator: Locator): Promise<void> {
  return locator.evaluate(element =>
    element.scrollIntoView({ block: 'start' })
  );
}

test('ad list, editor and report', async ({
  page,
  phone,
  backend,
  operator,
}) => {
  await backend.post('/dev/sample-ads', {});
  for (let index = 0; index < 6; index++) {
    await (await backend.createUser()).createRoute({ points: INBOUND_POINTS });
  }
  await openAdList(page, phone, operator);
  await expect(getButton(page, 'Mesquite Coffee, Live')).toBeVisible();
  await phone.takeScreenshots('ads-list');

  await getButton(page, 'Mesquite Coffee, Live').click();
  await expect(page.getByText(/drivers’ routes/)).toBeVisible();
  await expect(page.getByLabel(/^Audio plays: /)).toBeVisible();
  await phone.takeScreenshots('ads-editor');
  await scrollToTop(page.getByRole('heading', { name: 'Content' }));
  await phone.takeScreenshots('ads-editor-content');
  await scrollToTop(page.getByRole('heading', { name: 'Limits' }));
  await phone.takeScreenshots('ads-editor-limits');

  await getButton(page, 'Open the report').click();
  await expect(page.getByText('By day')).toBeVisible();
  await phone.takeScreenshots('ads-report');

  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Actions for Mesquite Coffee').click();
  await expect(getButton(page, 'Duplicate')).toBeInViewport();
  await phone.takeScreenshots('ads-list-menu');
});

test('new ad and target picker', async ({ page, phone, operator }) => {
  await openAdList(page, phone, operator);
  await expect(page.getByText('No ads yet')).toBeVisible();
  await phone.takeScreenshots('ads-list-empty');
  await getButton(page, 'New ad').click();
  await phone.takeScreenshots('ads-editor-new');
  await page.getByLabel('Last day').fill('2024-01-01');
  await getButton(page, 'Publish ad').click();
  await scrollToTop(getButton(page, 'Open the map'));
  await phone.takeScreenshots('ads-editor-errors');

  await getButton(page, 'Choose roads').click();
  await expect(page.getByTestId('toast')).toBeHidden();
  await phone.takeScreenshots('ads-target-empty');
  await phone.pressMap(CHANDLER_BLVD_TAP);
  await expect(page.getByText('Now tap where it ends')).toBeVisible();
  await phone.pressMap(LOOP_101_TAP);
  await expect(getButton(page, 'Remove Chandler Blvd West')).toBeVisible();

  await page.getByRole('radio', { name: 'Search' }).click();
  await page.getByLabel('Road name').fill('101');
  await expect(getButton(page, /^Loop 101 North, /).first()).toBeVisible();
  await phone.takeScreenshots('ads-target-search');
  await getButton(page, /^Loop 101 North, /)
    .first()
    .click();
  await page.getByRole('checkbox', { name: 'Warner Rd' }).click();
  await page.getByRole('checkbox', { name: 'Guadalupe Rd' }).click();
  await phone.takeScreenshots('ads-target-cross-streets');
  await getButton(page, /^Add Warner Rd/).click();
  await expect(page.getByText(/^5\.\d mi of road/)).toBeVisible();
  await phone.takeScreenshots('ads-target-section');
  await page.getByRole('radio', { name: 'Radius' }).click();
  await phone.pressMap(LOOP_101_TAP);
  await phone.takeScreenshots('ads-target-radius');
});

test('ad list with a long name, and offline', async ({
  page,
  phone,
  backend,
  user,
  operator,
}) => {
  await createAd(backend, operator, await user.createRoute(), {
    title: 'Superstition Mountain Windshield & Glass',
    offerText: 'Chips repaired free with insurance, at your home or office',
    dailyLimit: 25_000,
  });
  await openAdList(page, phone, operator);
  await expect(getButton(page, /^Superstition/)).toBeVisible();
  await phone.takeScreenshots('ads-list-long-name');
  await phone.setOffline(true);
  await getButton(page, /^Superstition/).click();
  await expect(page.getByText('No connection')).toBeVisible();
  await phone.takeScreenshots('ads-editor-offline');
});

test('ads as a driver gets them', async ({
  page,
  phone,
  car,
  backend,
  user,
  operator,
}) => {
  await backend.post('/dev/sample-ads', {});
  const [ad, ...otherAds] = await listAds(operator);
  for (const { id } of otherAds)
    await operator.call('DELETE', `/admin/ads/${id}`);
  const route = await user.createRoute({ points: INBOUND_POINTS });
  await backend.setTraffic(route.segmentIds, 0.9);
  await phone.openApp(user);
  await expect(getBanner(page)).toBeVisible();
  await phone.takeScreenshots('ads-home-banner');
  await getBanner(page).click();
  await expect(getButton(page, 'Hide this ad')).toBeInViewport({ ratio: 1 });
  await phone.takeScreenshots('ads-offer');

  await startDrive({ page, phone, car, user }, route, 1);
  await phone.fastForward(6 * SECOND_MS);
  await expect(page.getByTestId('drive-ad-banner')).toBeVisible();
  await phone.takeScreenshots('ads-drive-stopped');

  const { audioCount } = await getAdTotals(operator, ad?.id ?? '');
  await car.setSpeed(30);
  await phone.fastForward(2 * MINUTE_MS);
  await expect
    .poll(() => getAdTotals(operator, ad?.id ?? ''))
    .toMatchObject({ audioCount: audioCount + 1 });
  await getButton(page, 'End').click();
  await getButton(page, 'End drive').click();
  await getBanner(page).scrollIntoViewIfNeeded();
  await phone.takeScreenshots('ads-heard');
});
