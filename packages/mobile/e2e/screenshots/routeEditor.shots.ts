// The Route Editor and place search.
import { expect, test } from '../support';
import {
  chooseBySearch,
  getButton,
  RURAL_ROAD,
  savePlaces,
  saveRouteAs,
  startRecording,
} from '../support/routeSteps';

test('plan', async ({ page, phone, user }) => {
  await savePlaces(user);
  await user.createRoute();
  await phone.openApp(user);
  await getButton(page, 'New route').click();
  await phone.takeScreenshots('editor-plan-empty');
  await getButton(page, 'Choose start').click();
  await phone.takeScreenshots('place-search');
  await page.getByLabel('Street or intersection').fill('dobson & r');
  await expect(getButton(page, /Ray Rd/)).toBeVisible();
  await phone.takeScreenshots('place-search-results');
  await getButton(page, /Ray Rd/).click();
  await getButton(page, 'Choose end').click();
  await getButton(page, 'Choose on map').click();
  await phone.pressMap({ lat: 33.364, lng: -111.909 });
  await expect(getButton(page, 'Use this spot')).toBeEnabled();
  await phone.takeScreenshots('place-on-map');
  await getButton(page, 'Use this spot').click();
  await getButton(page, 'Suggest path').click();
  await saveRouteAs(page, 'Commute');
  await expect(page.getByText('already')).toBeVisible();
  await phone.takeScreenshots('editor-plan-duplicate-name');
  await chooseBySearch(page, 'Add stop', 'baseline & rural');
  await phone.takeScreenshots('editor-plan-stops');
});

test('record', async ({ page, phone, car, user }) => {
  await phone.openApp(user);
  await getButton(page, 'New route').click();
  await page.getByRole('radio', { name: 'Record' }).click();
  await phone.takeScreenshots('editor-record-start');
  await getButton(page, 'Back').click();
  await car.parkOn(await user.suggestPath(RURAL_ROAD));
  await startRecording(page);
  await car.driveTo(0.1, 20);
  await getButton(page, 'Stop').click();
  await phone.takeScreenshots('editor-record-too-short');
  await getButton(page, 'Keep recording').click();
  await car.driveTo(2, 40);
  await phone.takeScreenshots('editor-recording');
  await getButton(page, 'Stop').click();
  await expect(getButton(page, 'Save route')).toBeVisible();
  await phone.takeScreenshots('editor-record-review');
  await getButton(page, 'Back').click();
  await phone.takeScreenshots('home-recording');
});
