// Opens the preview's own page: the phone frame and the control panel.

import type { Page } from '@playwright/test';

const DESKTOP_VIEWPORT = { width: 1280, height: 900 };

export async function openControlPanel(page: Page) {
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await page.goto('/');
  return {
    app: page.frameLocator('iframe'),
    panel: page.getByRole('complementary', { name: 'Control panel' }),
  };
}

/** Starts a drive on the first route and has a crash reported ahead of it. */
export async function driveTowardCrash(page: Page) {
  const { app, panel } = await openControlPanel(page);
  await panel.getByRole('combobox').selectOption('Commute');
  await app.getByRole('button', { name: 'Start drive' }).first().click();
  await panel.getByRole('button', { name: 'Start the car' }).click();
  await panel.getByRole('button', { name: /reports a crash/ }).click();
  return { app, panel };
}
