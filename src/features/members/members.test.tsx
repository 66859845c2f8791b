import { screen, waitFor } from '@testing-library/react-native';

import { buildPermissions } from '../../../test/buildCurrentUser';
import { createProblemResponse, http } from '../../../test/InMemoryServer';
import { fillField, pressButton, pressControl } from '../../../test/interactions';
import { renderScreen } from '../../../test/render';
import type { Schemas } from '../../api';
import { membersRoutes } from './routes';

const MEMBER: Schemas['Member'] = {
  id: 'ben',
  displayName: 'Ben Osei',
  email: 'ben@acme.test',
  role: 'operator',
  permissions: buildPermissions(['view', 'ack']),
  teamIds: [],
  totpEnabled: false,
  corporateLinked: false,
  lastSeenAt: null,
};
const LEAD_PERMISSIONS = buildPermissions(['view', 'ack', 'share_company']);
const SOURCE: Schemas['Source'] = {
  id: 'oslo',
  kind: 'monitor',
  name: 'Zabbix Oslo',
  linkStatus: 'ok',
  lastPollAt: null,
  lastEventAt: null,
};

const options = {
  features: [membersRoutes],
  handlers: [
    http.get('/members', ({ query, response }) => {
      const items = MEMBER.displayName.includes(query.get('search') ?? '') ? [MEMBER] : [];
      return response(200).json({ items, nextCursor: null, totalCount: items.length });
    }),
    http.get('/members/{id}', ({ response }) => response(200).json(MEMBER)),
    http.patch('/members/{id}', ({ response }) => response(200).json(MEMBER)),
    http.get('/colleagues', ({ response }) => response(200).json({ items: [MEMBER], nextCursor: null })),
    http.get('/invitations', ({ response }) => response(200).json({ items: [], nextCursor: null })),
    http.get('/teams', ({ response }) => response(200).json({ items: [], nextCursor: null })),
    http.post('/teams', ({ response }) => response(201).json({ id: 'db', name: 'DB', memberIds: [] })),
    http.get('/sources', ({ response }) => response(200).json({ items: [SOURCE], nextCursor: null })),
    http.get('/roles', ({ response }) =>
      response(200).json({
        items: [
          { role: 'operator', permissions: MEMBER.permissions },
          { role: 'lead', permissions: LEAD_PERMISSIONS },
        ],
        nextCursor: null,
      }),
    ),
  ],
};

test('refuses the screen without the admin_members permission', async () => {
  await renderScreen('Members', undefined, { ...options, permissions: ['view'] });

  expect(await screen.findByText('You don’t have access')).toBeOnTheScreen();
});

test('searches on the server', async () => {
  await renderScreen('Members', undefined, options);
  await screen.findByText('Ben Osei');

  await fillField('Search by name or e-mail', 'Zoe');

  expect(await screen.findByText('No matching members')).toBeOnTheScreen();
});

test('a new role applies its preset', async () => {
  const app = await renderScreen('Member', { memberId: 'ben' }, options);

  await pressControl('radio', 'Team lead');
  await pressButton('Save');

  await screen.findByText('Ben Osei’s access was saved');
  expect(await app.server.getRequestBodies('PATCH', '/members/ben')).toEqual([
    { role: 'lead', permissions: LEAD_PERMISSIONS, teamIds: [] },
  ]);
});

test('limits a permission to the selected sources', async () => {
  const app = await renderScreen('Member', { memberId: 'ben' }, options);

  await pressButton(/Acknowledge/);
  await pressControl('switch', 'All sources');
  await pressControl('checkbox', 'Zabbix Oslo');
  await pressButton('Done');
  await pressButton('Save');

  await screen.findByText('Ben Osei’s access was saved');
  expect(await app.server.getRequestBodies('PATCH', '/members/ben')).toMatchObject([
    {
      permissions: [
        { key: 'view', allSources: true },
        { key: 'ack', allSources: false, sourceIds: ['oslo'] },
      ],
    },
  ]);
});

test('a refused change shows the reason and keeps the edit', async () => {
  const app = await renderScreen('Member', { memberId: 'ben' }, options);
  app.server.addHandlers(
    http.patch('/members/{id}', ({ response }) =>
      response.untyped(createProblemResponse(409, 'last_admin', 'The company needs an admin.')),
    ),
  );

  await pressControl('radio', 'Team lead');
  await pressButton('Save');

  expect(await screen.findByText('The company needs an admin.')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Team lead' })).toBeChecked();
});

test('asks before discarding a typed invitation', async () => {
  await renderScreen('InviteMember', undefined, options);
  await fillField('E-mail', 'zoe@acme.test');

  await pressButton('Close');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

test('asks before closing an invitation link, which is shown once', async () => {
  const invitation = { id: 'zoe', email: 'zoe@acme.test', role: 'operator', expiresAt: '2030-01-01T00:00:00Z' };
  const creation = http.post('/invitations', ({ response }) =>
    response(201).json({ invitation, link: 'https://nocturn.test/links/invitation' } as Schemas['CreatedInvitation']),
  );
  await renderScreen('InviteMember', undefined, { ...options, handlers: [creation, ...options.handlers] });
  await fillField('E-mail', 'zoe@acme.test');
  await pressButton('Get link');
  await screen.findByText('The link is ready');

  await pressButton('Close');

  expect(await screen.findByText('Have you copied it?')).toBeOnTheScreen();
});

test('offers only a link when the server cannot send mail', async () => {
  const noMail = http.get('/instance', ({ response }) =>
    response(200).json({ product: 'nocturn', mailConfigured: false }),
  );

  await renderScreen('InviteMember', undefined, { ...options, handlers: [noMail, ...options.handlers] });

  await screen.findByText(/This server can’t send mail/);
  expect(screen.queryByRole('button', { name: 'Send invitation' })).toBeNull();
});

test('creates a team with the selected members', async () => {
  const app = await renderScreen('TeamEditor', {}, options);

  await fillField('Team name', ' DB ');
  await pressControl('checkbox', /Ben Osei/);
  await pressButton('Save team');

  await waitFor(async () =>
    expect(await app.server.getRequestBodies('POST', '/teams')).toEqual([{ name: 'DB', memberIds: ['ben'] }]),
  );
});
