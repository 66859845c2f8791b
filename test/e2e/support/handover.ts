import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

/** Returns the file that the preview's share stand-in downloads when `buttonName` is pressed. */
export async function readSharedFile(page: Page, buttonName: string): Promise<Buffer> {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: buttonName }).click();
  return readFile(await (await download).path());
}

/** Returns the Markdown of the open timeline screen. */
export async function exportTimeline(page: Page): Promise<string> {
  return (await readSharedFile(page, 'Share as Markdown')).toString();
}
