import type { Page } from '@playwright/test';

import { expect, openLink, OPERATOR } from '../e2e/support/fixtures';
import {
  confirmPairing,
  expectAcknowledgmentInHistory,
  openWatchScreen,
  pressAndConfirm,
  startPairing,
  WATCH_READY,
} from '../e2e/support/watch';
import { type RunOnWatch, test } from './fixtures';

const PHONE_OPTIONS = { account: OPERATOR, storage: WATCH_READY };

/** Leaves the phone and the watch showing the same code. */
async function offerPairing(phone: Page, runOnWatch: RunOnWatch): Promise<void> {
  await openWatchScreen(phone);
  const { serverUrl, secret } = await startPairing(phone);
  const code = await runOnWatch('receive-offer', serverUrl, secret);
  expect(code).toMatch(/^\d{3} \d{3}$/);
  await expect(phone.getByText(code)).toBeVisible();
}

async function pairWatch(phone: Page, runOnWatch: RunOnWatch): Promise<Page> {
  await offerPairing(phone, runOnWatch);
  await confirmPairing(phone, OPERATOR);
  expect(await runOnWatch('poll-pairing')).toBe('signed in');
  await expect(phone.getByText('Your watch is paired')).toBeVisible();
  return phone;
}

test('an ACK by canned reply on the watch appears in the phone’s history', async ({
  server,
  openPhone,
  runOnWatch,
}) => {
  const { ids } = await server.control<{ ids: [string] }>('/incidents', { incidents: [{ hostName: 'db-01' }] });
  const phone = await pairWatch(await openPhone(PHONE_OPTIONS), runOnWatch);

  expect(await runOnWatch('list-incidents', 'Unacked', '')).toBe('1 to ACK: db-01');
  expect(await runOnWatch('acknowledge', 'On it')).toBe('You Acknowledged: On it');

  await openLink(phone, `nocturn://incidents/${ids[0]}`);
  await expectAcknowledgmentInHistory(phone, 'On it');
});

test('the watch filters by source and acknowledgment after a token refresh', async ({
  server,
  openPhone,
  runOnWatch,
}) => {
  await server.control('/incidents', { sourceName: 'Frankfurt', incidents: [{ hostName: 'db-01', severity: 5 }] });
  await server.control('/incidents', { sourceName: 'Oslo', incidents: [{ hostName: 'edge-01', severity: 2 }] });
  await pairWatch(await openPhone(PHONE_OPTIONS), runOnWatch);
  await server.advanceClock(16 * 60);

  expect(await runOnWatch('list-incidents', 'All', '')).toBe('2 to ACK: db-01, edge-01');
  expect(await runOnWatch('list-incidents', 'All', 'Oslo')).toBe('1 to ACK: edge-01');
  await runOnWatch('acknowledge', 'Known issue');
  expect(await runOnWatch('list-incidents', 'Acked', '')).toBe('1 to ACK: edge-01');
});

test('the watch pauses and resumes a listener and changes its urgency', async ({ server, openPhone, runOnWatch }) => {
  const client = await server.createApiClient(OPERATOR);
  await client.POST('/listeners', { body: { name: 'Databases', rule: { minSeverity: 4 }, urgency: 'normal' } });
  await pairWatch(await openPhone(PHONE_OPTIONS), runOnWatch);

  expect(await runOnWatch('pause')).toBe('Paused, Normal');
  expect(await runOnWatch('set-urgency', 'critical')).toBe('Paused, Critical');
  expect(await runOnWatch('resume')).toBe('Listening, Critical');
});

test('a rejection on the phone ends the pairing on the watch', async ({ openPhone, runOnWatch }) => {
  const phone = await openPhone(PHONE_OPTIONS);
  await offerPairing(phone, runOnWatch);

  await phone.getByRole('button', { name: 'Reject' }).click();

  await expect(phone.getByRole('button', { name: 'Pair watch' })).toBeVisible();
  expect(await runOnWatch('poll-pairing')).toBe('ended');
});

test('unpairing on the phone signs the watch out', async ({ openPhone, runOnWatch }) => {
  const phone = await pairWatch(await openPhone(PHONE_OPTIONS), runOnWatch);

  await pressAndConfirm(phone, 'Unpair watch', OPERATOR);

  await expect(phone.getByText('Answer from your wrist')).toBeVisible();
  expect(await runOnWatch('list-incidents', 'All', '')).toBe('This watch was signed out.');
});

test('signing out on the watch removes it from the devices', async ({ server, openPhone, runOnWatch }) => {
  await pairWatch(await openPhone(PHONE_OPTIONS), runOnWatch);

  await runOnWatch('sign-out');

  const { data } = await (await server.createApiClient(OPERATOR)).GET('/sessions');
  expect(data?.items.map(({ platform }) => platform)).toEqual(['ios', 'ios']);
});
