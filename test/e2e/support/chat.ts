import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { components } from '../../../src/api/schema.gen';
import { expect, openLink, openTab } from './fixtures';
import type { Account, TestServer } from './server';

type MessageContent = Omit<components['schemas']['MessageSendCommand'], 'id' | 'conversationId'>;

interface ChosenFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export async function getUserId(server: TestServer, account: Account): Promise<string> {
  const { data } = await (await server.createApiClient(account)).GET('/me');
  if (!data) throw new Error(`GET /me returned no body for ${account.email}`);
  return data.id;
}

/** Creates a direct conversation with one member, or the group "On-call" with several. Returns its id. */
export async function createConversation(server: TestServer, creator: Account, ...members: Account[]): Promise<string> {
  const memberIds = await Promise.all(members.map((member) => getUserId(server, member)));
  const body = { type: members.length === 1 ? 'direct' : 'group', title: 'On-call', memberIds } as const;
  const { data } = await (await server.createApiClient(creator)).POST('/conversations', { body });
  if (!data) throw new Error('POST /conversations returned no body');
  return data.id;
}

/** Sends messages as a member who has no app open. A string is a text message. */
export async function postMessages(
  server: TestServer,
  sender: Account,
  conversationId: string,
  contents: (string | MessageContent)[],
): Promise<void> {
  const messages = contents.map((content) => ({
    id: randomUUID(),
    conversationId,
    ...(typeof content === 'string' ? { kind: 'text', body: content } : content),
  }));
  await server.control('/messages', { senderId: await getUserId(server, sender), messages });
}

export async function openConversationById(page: Page, conversationId: string): Promise<void> {
  await expect(page.getByTestId('tab-bar')).toBeAttached();
  await openLink(page, `nocturn://conversations/${conversationId}`);
  await expect(getComposer(page)).toBeVisible();
}

export async function openConversation(page: Page, title: string): Promise<void> {
  await openTab(page, 'Chats');
  await page
    .getByRole('button')
    .filter({ has: page.getByText(title, { exact: true }) })
    // A notification banner can show the same title; it comes after the list.
    .first()
    .click();
  await expect(getComposer(page)).toBeVisible();
}

export function getComposer(page: Page) {
  return page.getByRole('textbox', { name: 'Message', exact: true });
}

export function getThread(page: Page) {
  return page.getByLabel('Messages', { exact: true });
}

export async function pressButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function sendText(page: Page, text: string): Promise<void> {
  await getComposer(page).fill(text);
  await pressButton(page, 'Send');
}

export async function attachFile(page: Page, source: 'Photo library' | 'Document', file: ChosenFile): Promise<void> {
  await pressButton(page, 'Attach');
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('dialog', { name: 'Attach' }).getByRole('button', { name: source }).click();
  await (await fileChooser).setFiles(file);
}

/** Returns a screenshot of the page as a photo to attach. */
export async function capturePhoto(page: Page): Promise<ChosenFile> {
  const buffer = await page.screenshot({ clip: { x: 0, y: 0, width: 320, height: 240 }, scale: 'css' });
  return { name: 'screen.png', mimeType: 'image/png', buffer };
}
