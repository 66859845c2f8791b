import { fireEvent, screen } from '@testing-library/react-native';

import { buildHandoverSummary } from '../../../../test/buildHandoverSummary';
import { http } from '../../../../test/InMemoryServer';
import { renderScreen } from '../../../../test/render';
import { handoverRoutes } from '../routes';

const WEEK_SECONDS = '604800';

function renderHandover() {
  const handler = http.get('/handover', ({ query, response }) => {
    const weekTotals = { resolvedCount: 31, medianSecondsToResolve: 1500 };
    return response(200).json(buildHandoverSummary(query.get('periodSeconds') === WEEK_SECONDS ? weekTotals : {}));
  });
  return renderScreen('Handover', undefined, { features: [handoverRoutes], handlers: [handler] });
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
