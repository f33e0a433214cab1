// Captures the current screen in each theme and size.

import type { Page } from '@playwright/test';
import path from 'node:path';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../../../screenshots');

/** Lets layout, list measurement and sheet position follow a change. */
const SETTLE_FRAME_COUNT = 12;

const REGULAR_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };

const VARIANTS = [
  { name: 'light-390', colorScheme: 'light', size: REGULAR_PHONE },
  { name: 'dark-390', colorScheme: 'dark', size: REGULAR_PHONE },
  { name: 'dark-320', colorScheme: 'dark', size: SMALL_PHONE },
  { name: 'light-320', colorScheme: 'light', size: SMALL_PHONE },
] as const;

type Variant = (typeof VARIANTS)[number];

function selectVariants(): Variant[] {
  const names = process.env.SCREENSHOT_VARIANTS?.split(',');
  const variants = VARIANTS.filter(({ name }) => names?.includes(name) ?? true);
  if (names && variants.length !== names.length) {
    const validNames = VARIANTS.map(({ name }) => name).join(', ');
    throw new Error(`SCREENSHOT_VARIANTS must list some of ${validNames}`);
  }
  return variants;
}

async function applyVariant(page: Page, { colorScheme, size }: Variant) {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize(size);
  await page.evaluate(async frameCount => {
    await document.fonts.ready;
    for (let frame = 0; frame < frameCount; frame++) {
      await new Promise(requestAnimationFrame);
    }
  }, SETTLE_FRAME_COUNT);
}

export async function takeScreenshots(page: Page, name: string) {
  for (const variant of selectVariants()) {
    await applyVariant(page, variant);
    await page.waitForFunction(() => window.preview.map.isIdle());
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${name}.${variant.name}.png`),
    });
  }
  await applyVariant(page, VARIANTS[0]);
}
