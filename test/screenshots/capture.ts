import type { Page } from '@playwright/test';

/** Covers the longest animation, a sheet's. */
const ANIMATION_DURATION_MS = 450;

const COLOR_SCHEMES = ['dark', 'light'] as const;

/** Imitates the phone's text size setting, which the browser lacks. Returns the function that undoes it. */
function scaleText(scale: number): () => void {
  const elements = Array.from(
    document.querySelectorAll<HTMLElement>('[dir="auto"], [dir="auto"] span, input, textarea'),
  );
  const originals = elements.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight, cssText: element.style.cssText };
  });
  for (const { element, fontSize, lineHeight } of originals) {
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
  }
  return () => originals.forEach(({ element, cssText }) => (element.style.cssText = cssText));
}

/**
 * Writes screenshots/NAME.light.png and NAME.dark.png.
 * SCREENSHOT_WIDTH=360 and SCREENSHOT_TEXT_SCALE=1.3 select a small phone and large text.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  if (process.env.SCREENSHOT_WIDTH) {
    await page.setViewportSize({ width: Number(process.env.SCREENSHOT_WIDTH), height: 844 });
  }
  await page.mouse.move(0, 0);
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    const undoScaling = await page.evaluateHandle(scaleText, Number(process.env.SCREENSHOT_TEXT_SCALE ?? 1));
    // Sheets and selection indicators move to fit the larger text.
    if (process.env.SCREENSHOT_TEXT_SCALE) await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.screenshot({ path: `screenshots/${name}.${colorScheme}.png` });
    await undoScaling.evaluate((undo) => undo());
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
