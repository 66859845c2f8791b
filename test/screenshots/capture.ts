import type { Page } from '@playwright/test';

/** Covers the longest animation, a sheet's. */
const ANIMATION_DURATION_MS = 450;

const COLOR_SCHEMES = ['dark', 'light'] as const;

/** Writes screenshots/NAME.light.png and NAME.dark.png. SCREENSHOT_WIDTH selects another width than 390. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  if (process.env.SCREENSHOT_WIDTH) {
    await page.setViewportSize({ width: Number(process.env.SCREENSHOT_WIDTH), height: 844 });
  }
  await page.mouse.move(0, 0);
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.screenshot({ path: `screenshots/${name}.${colorScheme}.png` });
  }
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
