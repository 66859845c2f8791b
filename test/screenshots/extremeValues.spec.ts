import type { Page } from '@playwright/test';

import { pressButton } from '../e2e/support/accounts';
import { GRANTED_PERMISSION, openScreen } from '../e2e/support/alerts';
import { getComposer } from '../e2e/support/chat';
import { getChart, searchExplore } from '../e2e/support/explore';
import { ADMIN, test as base, openTab } from '../e2e/support/fixtures';
import { openIntegrations } from '../e2e/support/integrations';
import { captureScreen } from './capture';
import { injectExtremeValues } from './extremeValues';

const test = base.extend<{ phone: Page }>({
  hasDemoData: true,
  phone: async ({ openPhone }, provide) => {
    const page = await openPhone({ account: ADMIN, storage: GRANTED_PERMISSION, prepare: injectExtremeValues });
    await provide(page);
    await page.unrouteAll({ behavior: 'ignoreErrors' });
  },
});

async function pressRow(page: Page, text: string): Promise<void> {
  await page.getByRole('button', { name: text }).first().click();
}

async function captureAfterText(page: Page, name: string, text: string | RegExp): Promise<void> {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
  await captureScreen(page, `extreme-${name}`);
}

test('explore', async ({ phone }) => {
  await searchExplore(phone, 'db-prod-01');
  await captureAfterText(phone, 'explore', /^Latest data · /);
  await pressRow(phone, 'db-prod-01.postgres');
  await captureAfterText(phone, 'host', /^Items · /);
  await phone.getByText('5 followers').click();
  await captureAfterText(phone, 'host-followers', /^Followers are added/);
  await pressButton(phone, 'Close');
  await phone.getByRole('tab', { name: /^Items/ }).click();
  await pressRow(phone, '/pgdata: Использование');
  await getChart(phone).waitFor();
  await captureAfterText(phone, 'chart', 'Over threshold');
  await pressButton(phone, 'Image');
  await captureAfterText(phone, 'chart-image', 'Other apps');
});

test('chat', async ({ phone }) => {
  await openTab(phone, 'Chats');
  await captureAfterText(phone, 'chats', 'War rooms');
  await pressRow(phone, 'disk space');
  await getComposer(phone).waitFor();
  await captureAfterText(phone, 'war-room', '2 of 5 acknowledged');
  await pressButton(phone, 'Conversation info');
  await captureAfterText(phone, 'conversation-info', /^Members · /);
});

test('listeners and alerts', async ({ phone }) => {
  await openScreen(phone, 'listeners');
  await captureAfterText(phone, 'listeners', 'Yours');
  await pressRow(phone, 'جميع الكوارث');
  await captureAfterText(phone, 'listeners-shared', 'Shared by');
  await pressButton(phone, 'Close');
  await pressRow(phone, '本番データベース');
  await captureAfterText(phone, 'listener-editor', '10,000 matches');
  await phone.getByText('Turned on by').scrollIntoViewIfNeeded();
  await captureAfterText(phone, 'listener-editor-scrolled', 'Turned on by');
  await openScreen(phone, 'readiness');
  await phone.getByText('木村 愛子').filter({ visible: true }).scrollIntoViewIfNeeded();
  await captureAfterText(phone, 'readiness-team', /^Your team/);
});

test('administration', async ({ phone }) => {
  await openIntegrations(phone);
  await captureAfterText(phone, 'integrations', 'Monitoring servers');
  await openScreen(phone, 'members');
  await captureAfterText(phone, 'members', 'Members · 10,000');
  await pressRow(phone, 'priya.nair');
  await captureAfterText(phone, 'member', 'Permissions');
});
