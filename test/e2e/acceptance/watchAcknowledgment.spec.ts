import createClient from 'openapi-fetch';

import type { paths } from '../../../src/api/schema.gen';
import { expect, openLink, OPERATOR, test } from '../support/fixtures';
import {
  confirmPairing,
  createClaimer,
  expectAcknowledgmentInHistory,
  openWatchScreen,
  startPairing,
  WATCH_READY,
} from '../support/watch';

// The watch is plain HTTP here. test/watch runs the same check with the Swift package.
test('an ACK by canned reply on a paired watch appears in the phone’s history', async ({ server, openPhone }) => {
  const { ids } = await server.control<{ ids: [string] }>('/incidents', { incidents: [{ name: 'Disk full' }] });
  const phone = await openPhone({ account: OPERATOR, storage: WATCH_READY });
  await openWatchScreen(phone);

  const claimPairing = createClaimer(await startPairing(phone));
  const { code } = await claimPairing();
  await expect(phone.getByText(`${code.slice(0, 3)} ${code.slice(3)}`)).toBeVisible();
  await confirmPairing(phone, OPERATOR);
  const { tokens } = await claimPairing();
  await expect(phone.getByText('Your watch is paired')).toBeVisible();

  const watch = createClient<paths>({
    baseUrl: server.url,
    headers: { Authorization: `Bearer ${tokens?.accessToken}` },
  });
  await watch.POST('/incidents/ack', { body: { ids, message: 'On it' } });

  await openLink(phone, `nocturn://incidents/${ids[0]}`);
  await expectAcknowledgmentInHistory(phone, 'On it');
});
