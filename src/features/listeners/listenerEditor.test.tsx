import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { delay } from 'msw';

import { buildAlertHandlers, buildListener } from '../../../test/buildAlerts';
import type { EnvironmentOptions } from '../../../test/createTestEnvironment';
import { createProblemResponse, http } from '../../../test/InMemoryServer';
import { fillField, pressButton, pressControl } from '../../../test/interactions';
import { renderScreen } from '../../../test/render';
import { durationsMs } from '../../theme';
import { listenersRoutes } from './routes';
import type { Listener } from './types';

const TEAM_ID = crypto.randomUUID();

const lookupHandlers = [
  http.get('/teams', ({ response }) =>
    response(200).json({ items: [{ id: TEAM_ID, name: 'Platform', memberIds: [] }], nextCursor: null }),
  ),
  http.get('/colleagues', ({ response }) => response(200).json({ items: [], nextCursor: null })),
  http.get('/incidents/count', ({ query, response }) => {
    const totalCount = query.get('periodSeconds') === '604800' ? query.getAll('severities').length : 0;
    return response(200).json({ totalCount, unacknowledgedCount: 0, severityCounts: [0, 0, 0, 0, 0, 0] });
  }),
];

async function renderEditor(listener?: Listener, options: EnvironmentOptions = {}) {
  const handlers = [...lookupHandlers, ...buildAlertHandlers({ listeners: listener ? [listener] : [] })];
  const app = await renderScreen(
    'ListenerEditor',
    { listenerId: listener?.id },
    { ...options, handlers, features: [listenersRoutes] },
  );
  await screen.findByLabelText('Name');

  async function saveListener() {
    await pressButton('Save listener');
    await screen.findByText('Listener saved');
    const [body] = await (listener
      ? app.server.getRequestBodies('PUT', `/listeners/${listener.id}`)
      : app.server.getRequestBodies('POST', '/listeners'));
    return body;
  }
  return { ...app, saveListener };
}

test('Test plays the tone of an unsaved listener and sends a test', async () => {
  const app = await renderEditor();
  await pressControl('radio', 'Critical');

  await pressButton('Test');

  await waitFor(async () =>
    expect(await app.server.getRequestBodies('POST', '/notifications/test')).toEqual([
      { urgency: 'critical', tone: 'siren' },
    ]),
  );
  expect(app.services.alerts.playTone).toHaveBeenCalledWith('siren');
});

test('a chosen tone survives a change of urgency', async () => {
  const app = await renderEditor(buildListener());
  await pressButton('Tone: Siren');
  fireEvent.press(await screen.findByText('Ripple'));
  await pressButton('Done');

  await pressControl('radio', 'Normal');

  expect(await app.saveListener()).toMatchObject({ urgency: 'normal', tone: 'ripple' });
});

test('shows what the edited rule would have matched in the last 7 days', async () => {
  await renderEditor();
  await screen.findByText('2 matches');

  await pressControl('radio', 'Disaster');

  expect(await screen.findByText('1 match')).toBeOnTheScreen();
});

test('requires a name', async () => {
  const app = await renderEditor();

  await pressButton('Save listener');

  await screen.findByText('Enter a name.');
  expect(app.server.getRequests('POST', '/listeners')).toHaveLength(0);
});

test('keeps the form when the save fails', async () => {
  const app = await renderEditor();
  app.server.addHandlers(
    http.post('/listeners', ({ response }) => response.untyped(createProblemResponse(500, 'internal', 'Try again.'))),
  );
  await fillField('Name', 'Nights');

  await pressButton('Save listener');

  await screen.findByText('Couldn’t save the listener');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Nights');
});

test('asks before discarding a changed rule', async () => {
  await renderEditor(buildListener());
  await pressControl('radio', 'Disaster');

  await pressButton('Close');

  expect(await screen.findByRole('button', { name: 'Discard' })).toBeOnTheScreen();
});

async function setReminders() {
  fireEvent.press(screen.getByText('Reminders'));
  await pressButton('Set reminders');
}

async function addEscalationStep() {
  fireEvent.press(screen.getByText('Add escalation step'));
  fireEvent.press(await screen.findByText('Platform'));
  await pressButton('Add step');
}

test('saves reminders', async () => {
  const app = await renderEditor(buildListener());

  await setReminders();

  expect(await app.saveListener()).toMatchObject({ reminders: { intervalMinutes: 5, count: 3 } });
});

test('saves an escalation step', async () => {
  const app = await renderEditor(buildListener());

  await addEscalationStep();

  expect(await app.saveListener()).toMatchObject({ escalationSteps: [{ delayMinutes: 10, teamId: TEAM_ID }] });
});

test('includes the reminders in the time until an escalation step', async () => {
  await renderEditor(buildListener());

  await setReminders();
  await addEscalationStep();

  expect(await screen.findByText('After 25 min')).toBeOnTheScreen();
});

test('saves active hours', async () => {
  const app = await renderEditor(buildListener());
  fireEvent.press(screen.getByText('Active hours'));
  await fillField('From', '22');
  await fillField('To', '6.30');
  await fillField('Time zone', 'europe/oslo');
  await pressButton('Set hours');
  await screen.findByText('Mon–Fri 22:00–06:30');

  expect(await app.saveListener()).toMatchObject({
    activeHours: { weekdays: [1, 2, 3, 4, 5], startMinute: 1320, endMinute: 390, timeZone: 'Europe/Oslo' },
  });
});

test('hides sharing and escalation without their permissions', async () => {
  await renderEditor(undefined, { permissions: ['view', 'ack'] });

  expect(screen.queryByText('Shared with')).toBeNull();
  expect(screen.queryByText('Add escalation step')).toBeNull();
});

test('shows the owner who has a shared listener on', async () => {
  await renderEditor(buildListener({ scope: 'company', subscriberNames: ['Aiko Kimura', 'Samir Haddad'] }));

  expect(screen.getByText('Aiko Kimura, Samir Haddad')).toBeOnTheScreen();
});

test('pauses the listener until a stated time', async () => {
  await renderEditor(buildListener());
  fireEvent.press(screen.getByText('Pause for me'));

  fireEvent.press(await screen.findByRole('button', { name: /^Pause until/ }));

  expect(await screen.findByRole('button', { name: 'Resume' })).toBeOnTheScreen();
});

test('the pause sheet opens again after it was closed with a request in flight', async () => {
  const app = await renderEditor(buildListener());
  let releaseResponse = () => {};
  const responseDelay = new Promise<undefined>((resolve) => (releaseResponse = () => resolve(undefined)));
  app.server.addHandlers(http.get('/listeners', () => responseDelay));
  fireEvent.press(screen.getByText('Pause for me'));
  await pressButton(/^Pause until/);
  await pressButton('Close');
  await waitFor(() => expect(screen.queryByRole('button', { name: /^Pause until/ })).not.toBeOnTheScreen());
  releaseResponse();
  await pressButton('Resume');

  fireEvent.press(await screen.findByText('Pause for me'));
  await act(() => delay(2 * durationsMs.sheetOut));

  expect(screen.getByRole('button', { name: /^Pause until/ })).toBeOnTheScreen();
});

test('deletes the listener after a confirmation', async () => {
  const listener = buildListener();
  const app = await renderEditor(listener);

  await pressButton('Delete listener');
  await pressButton('Delete');

  await screen.findByText('Listener deleted');
  expect(app.server.getRequests('DELETE', `/listeners/${listener.id}`)).toHaveLength(1);
});
