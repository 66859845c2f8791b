import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { http, SERVER_URL } from '../../../test/InMemoryServer';
import { renderScreen } from '../../../test/render';
import type { Schemas } from '../../api';
import { authRoutes } from '../auth/routes';
import { watchRoutes } from './routes';

const PAIRING_ID = '7f3a9c1e-0000-4000-8000-000000000001';

function buildPairing(state: Schemas['WatchPairingState']): Schemas['WatchPairing'] {
  return { id: PAIRING_ID, state, code: '418207', deviceName: 'Apple Watch' };
}

/** Renders the screen on a server that creates and deletes one pairing. */
function renderWatchScreen(initialPairing?: Schemas['WatchPairing']) {
  let pairing = initialPairing;
  const handlers = [
    http.get('/watch', ({ response }) => response(200).json({ pairing })),
    http.post('/watch/pairings', ({ response }) => {
      pairing = buildPairing('offered');
      return response(201).json({ id: PAIRING_ID, secret: 'pairing-secret' });
    }),
    http.delete('/watch/pairings/{id}', ({ response }) => {
      pairing = undefined;
      return response(204).empty();
    }),
  ];
  return renderScreen('Watch', undefined, { features: [authRoutes, watchRoutes], handlers });
}

async function pressButton(name: string) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

test('passes the server address and the secret to the watch', async () => {
  const app = await renderWatchScreen();

  await pressButton('Pair watch');

  await screen.findByText('Open Nocturn on your watch');
  expect(app.services.watchLink.sendOffer).toHaveBeenCalledWith(SERVER_URL, 'pairing-secret');
});

test('cancels a pairing whose secret cannot be passed to the watch', async () => {
  const app = await renderWatchScreen();
  app.services.watchLink.sendOffer.mockRejectedValue(new Error('WCErrorCodeSessionNotActivated'));

  await pressButton('Pair watch');

  await screen.findByText('Couldn’t reach your watch');
  await waitFor(() => expect(app.server.getRequests('DELETE', `/watch/pairings/${PAIRING_ID}`)).toHaveLength(1));
});

test.each([
  ['unsupported', 'The watch app needs an iPhone'],
  ['noWatch', 'No watch found'],
  ['appNotInstalled', 'Install the watch app'],
] as const)('offers no pairing when the availability becomes %s', async (availability, expectedTitle) => {
  const app = await renderWatchScreen();
  await screen.findByRole('button', { name: 'Pair watch' });

  act(() => app.services.watchLink.setAvailability(availability));

  await screen.findByText(expectedTitle);
  expect(screen.queryByRole('button', { name: 'Pair watch' })).toBeNull();
});

test('confirms nothing before the user has proved their identity', async () => {
  const app = await renderWatchScreen(buildPairing('claimed'));

  await pressButton('Confirm pairing');

  await screen.findByText('Confirm it’s you');
  expect(app.server.getRequests('POST', `/watch/pairings/${PAIRING_ID}/confirm`)).toHaveLength(0);
});

test('returns to the start after a rejection', async () => {
  await renderWatchScreen(buildPairing('claimed'));

  await pressButton('Reject');

  expect(await screen.findByRole('button', { name: 'Pair watch' })).toBeOnTheScreen();
});

test('starts again after the pairing has expired', async () => {
  await renderWatchScreen(buildPairing('expired'));

  await pressButton('Try again');

  expect(await screen.findByText('Open Nocturn on your watch')).toBeOnTheScreen();
});
