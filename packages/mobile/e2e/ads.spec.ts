import { SECOND_MS } from '../src/helpers/time';
import { expect } from './support';
import {
  createAd,
  getAdTotals,
  getBanner,
  INBOUND_POINTS,
  listSpokenAds,
  test,
} from './support/adSteps';
import { reportAsAnotherDriver, startDrive } from './support/driveSteps';
import { getButton, getRouteCard } from './support/routeSteps';

test('a banner on Home is counted, explains itself and can be hidden', async ({
  page,
  phone,
  backend,
  user,
  operator,
}) => {
  const ad = await createAd(
    backend,
    operator,
    await user.createRoute({ points: INBOUND_POINTS })
  );
  await phone.openApp(user);
  await expect
    .poll(() => getAdTotals(operator, ad.id))
    .toMatchObject({ bannerCount: 1, tapCount: 0 });

  await getBanner(page).click();
  await expect(page.getByText(/Chandler Blvd West.*“Commute/)).toBeVisible();
  await expect
    .poll(() => getAdTotals(operator, ad.id))
    .toMatchObject({ bannerCount: 1, tapCount: 1 });
  await getButton(page, 'Hide this ad').click();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getBanner(page)).toBeHidden();
  expect((await user.send('GET', '/ads/next?kind=banner')).status()).toBe(204);
});

test('“Visit website” opens the ad’s link', async ({
  context,
  page,
  phone,
  backend,
  user,
  operator,
}) => {
  const linkUrl = 'https://coffee.test/cold-brew';
  await context.route(linkUrl, route => route.fulfill({ body: 'Menu' }));
  await createAd(backend, operator, await user.createRoute(), { linkUrl });
  await phone.openApp(user);
  await getBanner(page).click();

  const website = context.waitForEvent('page');
  await getButton(page, 'Visit website').click();

  await expect(await website).toHaveURL(linkUrl);
});

test('a banner that is scrolled out of sight is not counted', async ({
  page,
  phone,
  backend,
  user,
  operator,
}) => {
  const route = await user.createRoute();
  await user.createRoute({ name: 'Gym', points: INBOUND_POINTS });
  const ad = await createAd(backend, operator, route);
  await page.setViewportSize({ width: 390, height: 480 });
  await phone.openApp(user);
  await expect(getBanner(page)).toBeAttached();

  await phone.fastForward(10 * SECOND_MS);
  expect(await getAdTotals(operator, ad.id)).toMatchObject({ bannerCount: 0 });

  await getBanner(page).evaluate(banner =>
    banner.scrollIntoView({ block: 'center' })
  );
  await expect
    .poll(() => getAdTotals(operator, ad.id))
    .toMatchObject({ bannerCount: 1 });
});

test('no banner shows without a connection', async ({
  page,
  phone,
  backend,
  user,
  operator,
}) => {
  await createAd(backend, operator, await user.createRoute());
  await phone.openApp(user);
  await expect(getBanner(page)).toBeVisible();

  await phone.setOffline(true);

  await expect(getBanner(page)).toBeHidden();
  await expect(getRouteCard(page, 'Commute')).toBeVisible();
});

test('a banner shows in a stopped car and hides when it pulls away', async ({
  page,
  phone,
  car,
  backend,
  user,
  operator,
}) => {
  const route = await user.createRoute({ points: INBOUND_POINTS });
  await createAd(backend, operator, route);
  await startDrive({ page, phone, car, user }, route);
  await phone.fastForward(6 * SECOND_MS);
  await expect(page.getByTestId('drive-ad-banner')).toContainText('Sponsored');

  await car.setSpeed(20);
  await phone.fastForward(SECOND_MS);

  await expect(page.getByTestId('drive-ad-banner')).toBeHidden();
});

test('no banner shows under the Report sheet', async ({
  page,
  phone,
  car,
  backend,
  user,
  operator,
}) => {
  const route = await user.createRoute({ points: INBOUND_POINTS });
  await createAd(backend, operator, route);
  await startDrive({ page, phone, car, user }, route);
  await phone.fastForward(6 * SECOND_MS);
  await expect(page.getByTestId('drive-ad-banner')).toBeVisible();

  await getButton(page, 'Report').click();

  await expect(page.getByText('What do you see?')).toBeVisible();
  await expect(page.getByTestId('drive-ad-banner')).not.toBeAttached();
});

test('a reply that arrives after the car pulled away shows no banner', async ({
  page,
  phone,
  car,
  backend,
  user,
  operator,
}) => {
  const route = await user.createRoute({ points: INBOUND_POINTS });
  await createAd(backend, operator, route);
  const isDriveRequest = (url: URL) =>
    url.pathname.endsWith('/ads/next') && url.searchParams.has('tripId');
  const heldRequest = new Promise<() => Promise<void>>(resolve => {
    void page.route(isDriveRequest, request =>
      resolve(() => request.continue())
    );
  });
  await startDrive({ page, phone, car, user }, route);
  const releaseRequest = await heldRequest;

  await car.setSpeed(20);
  await expect(page.getByLabel('Speed: 20 mph')).toBeVisible();
  const response = page.waitForResponse(reply =>
    isDriveRequest(new URL(reply.url()))
  );
  await releaseRequest();
  expect((await response).status()).toBe(200);
  await phone.fastForward(10 * SECOND_MS);

  await expect(page.getByTestId('drive-ad-banner')).toBeHidden();
});

test('a muted drive shows its alerts and has no audio ad', async ({
  page,
  phone,
  car,
  backend,
  user,
  operator,
}) => {
  const route = await user.createRoute({ points: INBOUND_POINTS });
  const ad = await createAd(backend, operator, route);
  await reportAsAnotherDriver(backend, route, 2.5);
  await reportAsAnotherDriver(backend, route, 5.2, 'debris');
  await startDrive({ page, phone, car, user }, route);
  await page.getByLabel('Mute audio').click();

  await car.driveTo(1, 70);
  await expect(page.getByText('Crash ahead')).toBeVisible();
  await car.driveTo(3.5, 70);
  await expect(page.getByText('Debris ahead')).toBeVisible();

  expect(await listSpokenAds(phone)).toEqual([]);
  expect(await getAdTotals(operator, ad.id)).toMatchObject({ audioCount: 0 });
});
