import { readFile } from 'node:fs/promises';

import { MINUTE_MS } from '../src/helpers/time';
import { expect } from './support';
import {
  CHANDLER_BLVD_TAP,
  choosePicture,
  createAd,
  getAdTotals,
  INBOUND_POINTS,
  listAds,
  listSpokenAds,
  LOOP_101_TAP,
  openAdList,
  test,
} from './support/adSteps';
import { startDrive } from './support/driveSteps';
import { getButton } from './support/routeSteps';

test('an ad goes from the operator’s map to the driver’s ear to the report', async ({
  page,
  phone,
  car,
  user,
  operator,
}) => {
  const route = await user.createRoute({ points: INBOUND_POINTS });

  await test.step('the operator creates it', async () => {
    await openAdList(page, phone, operator);
    await getButton(page, 'New ad').click();
    await getButton(page, 'Choose roads').click();
    await phone.pressMap(CHANDLER_BLVD_TAP);
    await expect(page.getByText('Now tap where it ends')).toBeVisible();
    await phone.pressMap(LOOP_101_TAP);
    await expect(getButton(page, 'Remove Chandler Blvd West')).toBeVisible();
    await expect(getButton(page, 'Remove Loop 101 North')).toBeVisible();
    await getButton(page, 'Done').click();
    await getButton(page, 'Weekday mornings').click();
    await page.getByLabel('Business name').fill('Mesquite Coffee');
    await page.getByLabel('Audio script').fill('Cold brew is two dollars.');
    await getButton(page, /^Listen · /).click();
    await expect.poll(() => listSpokenAds(phone)).toHaveLength(1);
    await choosePicture(page, await getButton(page, 'Publish ad').screenshot());
    await expect(getButton(page, 'Change picture')).toBeVisible();
    await getButton(page, 'Publish ad').click();
    await expect(getButton(page, 'Mesquite Coffee, Live')).toContainText(
      'Weekdays · 5:30 – 10:00 AM'
    );
  });

  await test.step('the driver hears it and finds it in the summary', async () => {
    const [ad] = await listAds(operator);
    await startDrive({ page, phone, car, user }, route);
    await car.setSpeed(30);
    await phone.fastForward(2 * MINUTE_MS);
    await expect
      .poll(() => listSpokenAds(phone))
      .toEqual(['Sponsored. Cold brew is two dollars.']);
    await expect
      .poll(() => getAdTotals(operator, ad?.id ?? ''))
      .toMatchObject({ completedCount: 1 });
    await getButton(page, 'End').click();
    await getButton(page, 'End drive').click();
    await expect(page.getByText('Heard on this drive')).toBeVisible();
  });

  await test.step('the report counts it', async () => {
    await openAdList(page, phone, operator);
    await getButton(page, 'Actions for Mesquite Coffee').click();
    await getButton(page, 'View report').click();
    await expect(
      page.getByLabel('Audio plays: 1', { exact: true })
    ).toBeVisible();
    await expect(page.getByLabel('Drivers: Under 5')).toBeVisible();
    const download = page.waitForEvent('download');
    await getButton(page, 'Export CSV').click();
    const content = await readFile(await (await download).path(), 'utf8');
    expect(content).toMatch(/Mesquite Coffee,Total,\d,1,1,0,0,Fewer than 5/);
  });
});

test('invalid input gets errors beside its fields and stays in the form', async ({
  page,
  phone,
  operator,
}) => {
  await openAdList(page, phone, operator);
  await getButton(page, 'New ad').click();
  await page.getByLabel('Business name').fill('Mesquite Coffee');
  await page.getByLabel('Audio script').fill('a'.repeat(241));
  await page.getByLabel('Last day').fill('2024-01-01');
  await choosePicture(page, Buffer.from('not a picture'));
  await getButton(page, 'Publish ad').click();

  for (const message of [
    'Add at least one road.',
    'Use at most 240 characters.',
    'The end can’t be before the start.',
    'Choose a JPEG, PNG or WebP picture.',
  ]) {
    await expect(
      page.getByRole('alert').getByText(message).first()
    ).toBeVisible();
  }
  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();
  await expect(page.getByLabel('Business name')).toHaveValue('Mesquite Coffee');
});

test('roads can be chosen by search and by radius', async ({
  page,
  phone,
  operator,
}) => {
  await openAdList(page, phone, operator);
  await getButton(page, 'New ad').click();
  await getButton(page, 'Choose roads').click();

  await page.getByRole('radio', { name: 'Search' }).click();
  await page.getByLabel('Road name').fill('i10 west');
  await getButton(page, /^I-10 West, /).click();
  await page.getByRole('checkbox', { name: 'Ray Rd' }).click();
  await page.getByRole('checkbox', { name: 'Elliot Rd' }).click();
  await getButton(page, 'Add Ray Rd to Elliot Rd').click();
  await expect(getButton(page, 'Remove I-10 West')).toBeVisible();

  await page.getByRole('radio', { name: 'Radius' }).click();
  await phone.pressMap(CHANDLER_BLVD_TAP);
  await page.getByRole('radio', { name: '2 mi' }).click();
  await getButton(page, 'Add these roads').click();
  await expect(
    getButton(page, /^Remove 2 mi around Chandler Blvd/)
  ).toBeVisible();
});

test('an ad can be paused, duplicated and deleted', async ({
  page,
  phone,
  backend,
  user,
  operator,
}) => {
  await createAd(backend, operator, await user.createRoute());
  await openAdList(page, phone, operator);

  await getButton(page, 'Actions for Mesquite Coffee').click();
  await getButton(page, 'Pause').click();
  await getButton(page, 'Mesquite Coffee, Paused').click();
  await getButton(page, 'Duplicate').click();
  await expect.poll(() => listAds(operator)).toHaveLength(2);
  await expect(page.getByText('This is the copy')).toBeVisible();
  await getButton(page, 'Delete').click();
  await page
    .getByRole('alertdialog')
    .getByRole('button', { name: 'Delete' })
    .click();

  await expect.poll(() => listAds(operator)).toHaveLength(1);
});

test('an operator without routes reaches the ads from Home', async ({
  page,
  phone,
  operator,
}) => {
  await phone.openApp(operator);

  await getButton(page, /^Ads, /).click();

  await expect(page.getByText('No ads yet')).toBeVisible();
});
