// Captures the current screen in each theme, screen size and text size.

import type { Page } from '@playwright/test';
import path from 'node:path';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../../../screenshots');

/** Lets layout, list measurement and sheet position follow a change. */
const SETTLE_FRAME_COUNT = 12;

const LARGE_TEXT_SCALE = 1.3;

const REGULAR_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };

const VARIANTS = [
  { name: 'light-390', colorScheme: 'light', size: REGULAR_PHONE },
  { name: 'dark-390', colorScheme: 'dark', size: REGULAR_PHONE },
  { name: 'dark-320', colorScheme: 'dark', size: SMALL_PHONE },
  { name: 'light-320', colorScheme: 'light', size: SMALL_PHONE },
  { name: 'large-text', colorScheme: 'light', size: REGULAR_PHONE },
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

/** Runs in the page. react-native-web has no system text size of its own. */
function scaleText(scale: number) {
  document.getElementById('text-scale')?.remove();
  if (scale === 1) {
    return;
  }
  const elements = document.querySelectorAll('[dir=auto], input, textarea');
  const rules = [...elements].map((element, index) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.setAttribute('data-text-index', String(index));
    return `[data-text-index="${index}"] {
      font-size: calc(${fontSize} * ${scale}) !important;
      line-height: calc(${lineHeight} * ${scale}) !important;
    }`;
  });
  const style = document.createElement('style');
  style.id = 'text-scale';
  style.textContent = rules.join('');
  document.head.append(style);
}

async function applyVariant(page: Page, { colorScheme, name, size }: Variant) {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize(size);
  await page.evaluate(scaleText, name === 'large-text' ? LARGE_TEXT_SCALE : 1);
  await page.evaluate(async frameCount => {
    await document.fonts.ready;
    for (let frame = 0; frame < frameCount; frame++) {
      await new Promise(requestAnimationFrame);
    }
  }, SETTLE_FRAME_COUNT);
}

export function getScreenshotPath(name: string): string {
  return path.join(OUTPUT_DIRECTORY, `${name}.png`);
}

export async function takeScreenshots(page: Page, name: string) {
  for (const variant of selectVariants()) {
    await applyVariant(page, variant);
    await page.waitForFunction(() => window.preview.map.isIdle());
    await page.screenshot({
      path: getScreenshotPath(`${name}.${variant.name}`),
    });
  }
  await applyVariant(page, VARIANTS[0]);
}
