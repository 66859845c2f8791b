import { expect, test, type Page } from '@playwright/test';

import { findControlDefects } from './findControlDefects';

const FULL_SIZE = 'style="width: 44px; height: 44px"';
const SMALL_BUTTON =
  '<div id="control" role="button" style="margin: 20px 20px 0; width: 44px; height: 24px">Save</div>';

/** `props` become the React props of the element with the id "control". */
async function findDefects(page: Page, html: string, props: object = {}): Promise<string[]> {
  await page.setContent(`<!doctype html><body style="margin: 0; padding: 1px; height: 400px">${html}</body>`);
  await page.evaluate((memoizedProps) => {
    const fiber = { memoizedProps, return: { memoizedProps } };
    Object.assign(document.getElementById('control') ?? {}, { __reactFiber$test: fiber });
  }, props);
  return page.evaluate(findControlDefects, 44);
}

test('reports a press handler without a role', async ({ page }) => {
  const defects = await findDefects(page, `<div id="control" ${FULL_SIZE}>Save</div>`, { onClick: true });

  expect(defects).toEqual(['div "Save" has no role']);
});

test('reports a control without a name', async ({ page }) => {
  expect(await findDefects(page, `<div role="button" ${FULL_SIZE}></div>`)).toEqual(['button "" has no name']);
});

test('reports a control inside another', async ({ page }) => {
  const defects = await findDefects(page, `<div role="button"><div role="switch" ${FULL_SIZE}>Mute</div></div>`);

  expect(defects).toEqual(['switch "Mute" is inside another control']);
});

test('reports a small target', async ({ page }) => {
  expect(await findDefects(page, SMALL_BUTTON)).toEqual(['button "Save" has a target of 44.0 by 24.0 pt']);
});

test('counts hitSlop over free space', async ({ page }) => {
  expect(await findDefects(page, SMALL_BUTTON, { hitSlop: 10 })).toEqual([]);
});

test('does not count hitSlop under a later view', async ({ page }) => {
  const html = `${SMALL_BUTTON}<div style="height: 40px; background: white"></div>`;

  expect(await findDefects(page, html, { hitSlop: 10 })).toEqual(['button "Save" has a target of 64.0 by 34.0 pt']);
});

test('does not count hitSlop outside a clipping ancestor', async ({ page }) => {
  const html = `<div style="overflow: hidden">${SMALL_BUTTON}</div>`;

  expect(await findDefects(page, html, { hitSlop: 10 })).toEqual(['button "Save" has a target of 64.0 by 34.0 pt']);
});

test('exempts a link inside a sentence from the size', async ({ page }) => {
  expect(await findDefects(page, '<p>See the <span role="link">runbook</span>.</p>')).toEqual([]);
});
