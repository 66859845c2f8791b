import { expect, OPERATOR, test } from '../e2e/support/fixtures';
import { confirmPairing, createClaimer, openWatchScreen, startPairing, WATCH_READY } from '../e2e/support/watch';
import { captureScreen, failRequests, stallRequests } from './capture';

test('watch pairing', async ({ openPhone }) => {
  const page = await openPhone({ account: OPERATOR, storage: WATCH_READY });
  await openWatchScreen(page);
  await expect(page.getByText('Answer from your wrist')).toBeVisible();
  await captureScreen(page, 'watch-ready');

  const claimPairing = createClaimer(await startPairing(page));
  await captureScreen(page, 'watch-waiting');

  await claimPairing();
  await expect(page.getByText('Pair this watch?')).toBeVisible();
  await captureScreen(page, 'watch-code');

  await confirmPairing(page, OPERATOR);
  await captureScreen(page, 'watch-confirmed');

  await claimPairing();
  await expect(page.getByText('Your watch is paired')).toBeVisible();
  await captureScreen(page, 'watch-paired');

  await page.context().setOffline(true);
  await expect(page.getByText(/Offline, as of/).last()).toBeVisible();
  await captureScreen(page, 'watch-offline');
});

test('expired watch pairing', async ({ server, openPhone }) => {
  const page = await openPhone({ account: OPERATOR, storage: WATCH_READY });
  await openWatchScreen(page);
  await startPairing(page);
  await server.advanceClock(301);
  await expect(page.getByText('Pairing expired')).toBeVisible();
  await captureScreen(page, 'watch-expired');
});

test('unavailable watch', async ({ openPhone }) => {
  const states = [
    { availability: 'unsupported', name: 'watch-android', title: 'The watch app needs an iPhone' },
    { availability: 'noWatch', name: 'watch-missing', title: 'No watch found' },
    { availability: 'appNotInstalled', name: 'watch-not-installed', title: 'Install the watch app' },
  ];
  for (const { availability, name, title } of states) {
    const page = await openPhone({ account: OPERATOR, storage: { 'preview.watch': availability } });
    await openWatchScreen(page);
    await expect(page.getByText(title)).toBeVisible();
    await captureScreen(page, name);
  }
});

test('watch status that is loading or has failed', async ({ openPhone }) => {
  const loadingPage = await openPhone({ account: OPERATOR, prepare: (page) => stallRequests(page, /^\/watch$/) });
  await openWatchScreen(loadingPage);
  await captureScreen(loadingPage, 'watch-loading');

  const failedPage = await openPhone({ account: OPERATOR, prepare: (page) => failRequests(page, /^\/watch$/) });
  await openWatchScreen(failedPage);
  await expect(failedPage.getByText('Couldn’t load your watch')).toBeVisible();
  await captureScreen(failedPage, 'watch-error');
});
