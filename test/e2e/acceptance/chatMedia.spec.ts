import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import {
  attachFile,
  capturePhoto,
  createConversation,
  getComposer,
  getThread,
  openConversationById,
  pressButton,
} from '../support/chat';
import { test as base, expect, LEAD, OPERATOR } from '../support/fixtures';

const test = base.extend<{ phones: { sender: Page; recipient: Page } }>({
  phones: async ({ server, openPhone }, provide) => {
    const conversationId = await createConversation(server, LEAD, OPERATOR);
    const phones = { sender: await openPhone({ account: LEAD }), recipient: await openPhone({ account: OPERATOR }) };
    for (const page of Object.values(phones)) await openConversationById(page, conversationId);
    await provide(phones);
  },
});

test('a photo is sent with a caption and opens in the viewer', async ({ phones: { sender, recipient } }) => {
  await attachFile(sender, 'Photo library', await capturePhoto(sender));
  await expect(sender.getByRole('button', { name: 'Remove screen.png' })).toBeVisible();
  await getComposer(sender).fill('The dead disk');
  await pressButton(sender, 'Send');

  await expect(getThread(recipient).getByText('The dead disk')).toBeVisible();
  await pressButton(recipient, 'Photo from Priya Nair');

  await expect(recipient.getByRole('img', { name: 'Full-screen photo' })).toHaveJSProperty('naturalWidth', 320);
});

test('a document attached offline arrives unchanged', async ({ phones: { sender, recipient } }) => {
  const buffer = Buffer.from('Step 1: stop the batch jobs\n');
  await sender.context().setOffline(true);
  await attachFile(sender, 'Document', { name: 'Übergabe #2.txt', mimeType: 'text/plain', buffer });
  await pressButton(sender, 'Send');
  await expect(getThread(sender).getByText('Pending')).toBeVisible();

  await sender.context().setOffline(false);
  const download = recipient.waitForEvent('download');
  await pressButton(recipient, 'Open Übergabe #2.txt');

  expect(await readFile(await (await download).path())).toEqual(buffer);
});

test('a voice note is recorded and plays', async ({ phones: { sender, recipient } }) => {
  await pressButton(sender, 'Record a voice note');
  await expect(sender.getByRole('timer')).toHaveText(/0:(0[4-9]|[1-5]\d)/);
  await pressButton(sender, 'Send voice note');

  await pressButton(recipient, 'Play voice note');

  await expect(recipient.getByRole('slider')).not.toHaveAttribute('aria-valuenow', '0');
  await expect(recipient.getByRole('button', { name: 'Play voice note' })).toBeVisible();
});
