// The preview's frame and control panel.

import { expect, test } from '../support';
import { driveTowardCrash } from '../support/controlPanel';
import { getScreenshotPath } from '../support/takeScreenshots';

test('control panel', async ({ backend, page, phone, user }) => {
  await backend.setRushHourTraffic(await user.createRoute());
  await phone.openApp(user);
  const { panel } = await driveTowardCrash(page);
  await expect(panel).toContainText('Crash ahead');
  await page.screenshot({ path: getScreenshotPath('preview') });
});
