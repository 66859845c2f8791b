import { fireEvent, screen } from '@testing-library/react-native';
import type { RequestHandler } from 'msw';

import { buildHandoverSummary } from '../../../../test/buildHandoverSummary';
import { buildServer } from '../../../../test/buildInventory';
import { http } from '../../../../test/InMemoryServer';
import { renderScreen } from '../../../../test/render';
import { handoverRoutes } from '../routes';

const WEEK_SECONDS = '604800';

function renderHandover(...handlers: RequestHandler[]) {
  const handler = http.get('/handover', ({ query, response }) => {
    const weekTotals = { resolvedCount: 31, medianSecondsToResolve: 1500 };
    return response(200).json(buildHandoverSummary(query.get('periodSeconds') === WEEK_SECONDS ? weekTotals : {}));
  });
  return renderScreen('Handover', undefined, { features: [handoverRoutes], handlers: [...handlers, handler] });
}

test('says when a period has nothing to hand over', async () => {
  await renderHandover();

  expect(await screen.findByText('Nothing to hand over')).toBeOnTheScreen();
});

test('summarizes the chosen period', async () => {
  await renderHandover();

  fireEvent.press(await screen.findByText('7 d'));

  expect(await screen.findByLabelText('Resolved: 31')).toBeOnTheScreen();
  expect(screen.getByLabelText('Median to resolve: 25 min')).toBeOnTheScreen();
});

test('warns that a collection gap can hide incidents', async () => {
  const items = [buildServer({ gap: { since: '2026-03-09T03:00:00Z' } })];
  await renderHandover(http.get('/sources', ({ response }) => response(200).json({ items, nextCursor: null })));

  expect(await screen.findByText('Possible gap in data from Zabbix Frankfurt')).toBeOnTheScreen();
});
