import { fireEvent, screen } from '@testing-library/react-native';

import type { EnvironmentOptions } from '../../../../test/createTestEnvironment';
import { buildSavedView, IncidentBackend } from '../../../../test/IncidentBackend';
import { createProblemResponse, http } from '../../../../test/InMemoryServer';
import { pressButton } from '../../../../test/interactions';
import { renderScreen } from '../../../../test/render';
import { viewsRoutes } from '../routes';

async function renderViews(permissions?: EnvironmentOptions['permissions']) {
  const backend = new IncidentBackend();
  backend.views = [buildSavedView({ name: 'Databases' })];
  const handlers = [
    ...backend.handlers,
    http.put('/views/{id}', async ({ params, request, response }) => {
      const view = buildSavedView({ id: params.id, ...(await request.json()) });
      backend.views = [view];
      return response(200).json(view);
    }),
    http.delete('/views/{id}', ({ response }) => {
      backend.views = [];
      return response(204).empty();
    }),
  ];
  const app = await renderScreen('SavedViews', undefined, { features: [viewsRoutes], handlers, permissions });
  await pressButton(/^Databases/);
  return { ...app, nameField: await screen.findByLabelText('Name') };
}

test('shows the new name and scope after a save', async () => {
  const { nameField } = await renderViews();

  fireEvent.changeText(nameField, ' DB ');
  fireEvent.press(screen.getByRole('radio', { name: 'Company' }));
  await pressButton('Save view');

  expect(await screen.findByRole('button', { name: 'DB, 0 active, Company' })).toBeVisible();
});

test('offers no scope without the share_company permission', async () => {
  await renderViews(['view']);

  expect(screen.queryByText('Shared with')).toBeNull();
});

test('keeps the form and shows the reason when the server refuses the name', async () => {
  const { server, nameField } = await renderViews();
  const refusal = createProblemResponse(409, 'name_taken', 'You already have a view with this name.', 'name');
  server.addHandlers(http.put('/views/{id}', ({ response }) => response.untyped(refusal)));

  fireEvent.changeText(nameField, 'Edge');
  await pressButton('Save view');

  expect(await screen.findByText('You already have a view with this name.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Edge')).toBeOnTheScreen();
});

test('deletes a view after a confirmation', async () => {
  await renderViews();

  await pressButton('Delete');
  await pressButton('Delete view');

  expect(await screen.findByText('No saved views yet')).toBeVisible();
});
