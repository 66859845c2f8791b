import { expect, type Page } from '@playwright/test';

import { findControlDefects } from './findControlDefects';
import { scaleText } from './scaleText';

/** Covers the longest animation, a sheet's. */
const ANIMATION_DURATION_MS = 450;
const MIN_TARGET_SIZE_PT = 44;

interface Variant {
  name: string;
  colorScheme: 'light' | 'dark';
  viewport: { width: number; height: number };
  fontScale: number;
}

const DEFAULT_VARIANT: Variant = {
  name: 'light',
  colorScheme: 'light',
  viewport: { width: 390, height: 844 },
  fontScale: 1,
};

const VARIANTS: Variant[] = [
  DEFAULT_VARIANT,
  { ...DEFAULT_VARIANT, name: 'dark', colorScheme: 'dark' },
  { ...DEFAULT_VARIANT, name: 'large', viewport: { width: 360, height: 780 }, fontScale: 1.3 },
];

async function applyVariant(page: Page, { colorScheme, viewport, fontScale }: Variant): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize(viewport);
  await page.evaluate((detail) => dispatchEvent(new CustomEvent('preview:fontScale', { detail })), fontScale);
  await page.waitForTimeout(ANIMATION_DURATION_MS);
}

/**
 * Writes screenshots/NAME.light.png, NAME.dark.png and NAME.large.png, a small phone with 130% text.
 * A control with a defect in any of them fails the test, which still captures its remaining states.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  await page.mouse.move(0, 0);
  for (const variant of VARIANTS) {
    await applyVariant(page, variant);
    const undoScaling = await page.evaluateHandle(scaleText, variant.fontScale);
    // Sheets and selection indicators move to fit the larger text.
    if (variant.fontScale > 1) await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.screenshot({ path: `screenshots/${name}.${variant.name}.png` });
    const defects = await page.evaluate(findControlDefects, MIN_TARGET_SIZE_PT);
    expect.soft(defects, `controls of ${name}.${variant.name}`).toEqual([]);
    await undoScaling.evaluate((undo) => undo());
  }
  await applyVariant(page, DEFAULT_VARIANT);
}

/** Leaves API requests whose path matches unanswered, which holds a screen in its loading state. */
export async function stallRequests(page: Page, path: RegExp): Promise<void> {
  await page.route(
    (url) => path.test(url.pathname),
    () => undefined,
  );
}

/** Answers API requests whose path matches with a server error. */
export async function failRequests(page: Page, path: RegExp): Promise<void> {
  const problem = {
    status: 500,
    code: 'internal',
    title: 'Internal Server Error',
    detail: 'The server ran into a problem. Try again.',
  };
  await page.route(
    (url) => path.test(url.pathname),
    (route) => route.fulfill({ status: 500, contentType: 'application/problem+json', json: problem }),
  );
}
