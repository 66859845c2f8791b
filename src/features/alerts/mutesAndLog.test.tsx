import { fireEvent, screen } from '@testing-library/react-native';
import { addDays } from 'date-fns';

import { buildAlertHandlers, buildListener } from '../../../test/buildAlerts';
import { buildIncident } from '../../../test/buildIncident';
import { http } from '../../../test/InMemoryServer';
import { fillField, pressButton, pressControl } from '../../../test/interactions';
import { renderScreen, renderWithProviders } from '../../../test/render';
import type { Schemas } from '../../api';
import { IncidentAlertsSection } from './components/IncidentAlertsSection';
import { alertsRoutes } from './routes';

const features = [alertsRoutes];
const incident = buildIncident();
const tomorrow = addDays(new Date(), 1).toISOString();

function buildMuteHandlers(initialMutes: Schemas['Mute'][] = []) {
  let mutes = initialMutes;
  return [
    http.get('/mutes', ({ response }) => response(200).json({ items: mutes, nextCursor: null })),
    http.post('/mutes', async ({ request, response }) => {
      const mute = { ...(await request.json()), id: 'mute-1', label: 'db-01' };
      mutes = [mute];
      return response(201).json(mute);
    }),
    http.delete('/mutes/{id}', ({ response }) => {
      mutes = [];
      return response(204).empty();
    }),
  ];
}

function renderLog(log: Partial<Schemas['DeliveryLog']>) {
  const handler = http.get('/incidents/{id}/deliveries', ({ response }) =>
    response(200).json({ items: [], nextCursor: null, notifiedUserCount: 0, ...log }),
  );
  return renderScreen('DeliveryLog', { incidentId: incident.id }, { handlers: [handler], features });
}

async function openMuteSheet() {
  const app = await renderWithProviders(<IncidentAlertsSection incident={incident} />, {
    handlers: buildMuteHandlers(),
  });
  fireEvent.press(await screen.findByText('Mute for me'));
  return app;
}

describe('mutes', () => {
  test('mutes the host until a stated time', async () => {
    const app = await openMuteSheet();
    await pressControl('radio', 'Host');
    await fillField('Until', tomorrow);

    fireEvent.press(screen.getByRole('button', { name: /^Mute until/ }));

    await screen.findByText('Host muted for you');
    expect(await app.server.getRequestBodies('POST', '/mutes')).toEqual([
      { incidentId: incident.id, kind: 'host', endsAt: tomorrow },
    ]);
  });

  test('refuses an end more than 30 days ahead', async () => {
    await openMuteSheet();

    await fillField('Until', addDays(new Date(), 31).toISOString());

    await screen.findByText('Choose a time within the next 30 days.');
    expect(screen.getByRole('button', { name: /^Mute until/ })).toBeDisabled();
  });

  test('ends a mute early', async () => {
    const mutes = buildMuteHandlers([{ id: 'mute-1', kind: 'host', label: 'db-01', endsAt: tomorrow }]);
    await renderScreen('Mutes', undefined, { handlers: [...mutes, ...buildAlertHandlers()], features });
    await screen.findByText('db-01');

    await pressButton('Unmute');

    expect(await screen.findByText('Nothing is muted')).toBeOnTheScreen();
  });

  test('ends a pause early', async () => {
    const listeners = [buildListener({ active: false, state: 'paused', pausedUntil: tomorrow })];
    const handlers = [...buildMuteHandlers([]), ...buildAlertHandlers({ listeners })];
    await renderScreen('Mutes', undefined, { handlers, features });

    await pressButton('Resume');

    expect(await screen.findByText('Nothing is muted')).toBeOnTheScreen();
  });
});

describe('delivery log', () => {
  test('shows the recipient, the listener, the channel and why there was no push', async () => {
    const time = '2026-01-05T03:00:00Z';
    await renderLog({
      items: [
        {
          id: '1',
          userId: '2',
          userName: 'Aiko Kimura',
          kind: 'escalation',
          listenerName: 'Databases',
          urgency: 'high',
          status: 'sent',
          createdAt: time,
          mailedAt: time,
          pushFailure: 'no_device',
        },
      ],
    });

    await screen.findByText('Aiko Kimura');
    expect(screen.getByText(/Escalation · Databases$/)).toBeOnTheScreen();
    expect(screen.getByText('E-mail')).toBeOnTheScreen();
    expect(screen.getByText('No push: no phone is registered')).toBeOnTheScreen();
  });

  test('tells the user why they were not alerted', async () => {
    await renderLog({ notAlertedReason: { cause: 'listener_paused', listenerName: 'Databases' } });

    expect(await screen.findByText('“Databases” matches, but is paused.')).toBeOnTheScreen();
  });
});
