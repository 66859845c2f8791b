import { useNavigationState } from '@react-navigation/native';
import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { renderWithProviders } from '../../test/render';
import type { FeatureRoutes } from './types';

function StackDescription() {
  const routes = useNavigationState((state) => state.routes);
  const recordIds = routes.slice(1).flatMap(({ params }) => Object.values(params ?? {}) as string[]);
  return <Text testID="stack">{recordIds.join(' ')}</Text>;
}

const feature: FeatureRoutes = {
  screens: [
    { name: 'IncidentDetail', component: StackDescription, path: 'incidents/:incidentId' },
    { name: 'Conversation', component: StackDescription, path: 'conversations/:conversationId' },
  ],
};

test.each([
  ['another record gets its own screen', ['incidents/a', 'incidents/b'], 'a b'],
  ['the current record keeps its screen', ['incidents/a', 'incidents/a'], 'a'],
  ['a record lower in the stack is not moved', ['incidents/a', 'conversations/b', 'incidents/a'], 'a b a'],
])('%s', async (_description, paths, expectedStack) => {
  const app = await renderWithProviders(<></>, { features: [feature] });

  for (const path of paths) await act(() => Promise.resolve(app.services.links.emit(`nocturn://${path}`)));

  expect(await screen.findByTestId('stack')).toHaveTextContent(expectedStack);
});
