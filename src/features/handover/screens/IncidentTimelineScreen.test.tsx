import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildIncident } from '../../../../test/buildIncident';
import { http } from '../../../../test/InMemoryServer';
import { pressButton } from '../../../../test/interactions';
import { renderScreen } from '../../../../test/render';
import type { Schemas } from '../../../api';
import { handoverRoutes } from '../routes';

const at = '2026-03-09T03:00:00Z';

function renderTimeline(warRoomAccess: Schemas['Timeline']['warRoomAccess']) {
  const handler = http.get('/incidents/{id}/timeline', ({ query, response }) => {
    const entries: Schemas['TimelineEntry'][] = [{ at, kind: 'start', summary: 'Started as High', message: '' }];
    if (warRoomAccess === 'member' && query.get('includeWarRoom') === 'true') {
      entries.push({ at, kind: 'war_room', summary: 'Priya wrote', message: 'Failing over' });
    }
    const markdown = entries.map(({ summary }) => summary).join('\n');
    return response(200).json({ title: 'Disk is full', entries, warRoomAccess, isTruncated: false, markdown });
  });
  return renderScreen(
    'IncidentTimeline',
    { incidentId: buildIncident().id },
    { features: [handoverRoutes], handlers: [handler] },
  );
}

test('shares the timeline as a Markdown file', async () => {
  const { services } = await renderTimeline('member');

  await pressButton('Share as Markdown');

  expect(services.fileSharing.shareFile).toHaveBeenCalledWith({
    name: 'Timeline Disk is full',
    type: 'markdown',
    content: 'Started as High\nPriya wrote',
  });
});

test('leaves out the war room messages when they are switched off', async () => {
  const { services } = await renderTimeline('member');

  fireEvent.press(await screen.findByRole('switch', { name: 'War room messages' }));
  await waitFor(() => expect(screen.queryByText('Failing over')).not.toBeOnTheScreen());
  await pressButton('Share as Markdown');

  expect(services.fileSharing.shareFile).toHaveBeenCalledWith(expect.objectContaining({ content: 'Started as High' }));
});

test('tells a non-member why the war room is left out', async () => {
  await renderTimeline('not_member');

  expect(await screen.findByText('Only members of the war room can export them.')).toBeOnTheScreen();
});
