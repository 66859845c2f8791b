import { createProblemResponse, http, InMemoryServer, SERVER_URL } from '../../test/InMemoryServer';
import { createPublicClient, getData } from './http';

const buildTeam = (name: string) => ({ id: name, name, memberIds: [] });

function createClient(getSecondPage: () => Response) {
  const server = new InMemoryServer([
    http.get('/teams', ({ query, response }) =>
      query.get('cursor') === 'after a'
        ? response.untyped(getSecondPage())
        : response(200).json({ items: [buildTeam('a')], nextCursor: 'after a' }),
    ),
  ]);
  return createPublicClient(SERVER_URL, server.fetch);
}

test('joins the pages of a whole list', async () => {
  const client = createClient(() => Response.json({ items: [buildTeam('b')], nextCursor: null }));

  expect(await getData(client.GET('/teams'))).toEqual({ items: [buildTeam('a'), buildTeam('b')], nextCursor: null });
});

test('rejects instead of returning the first pages when a later one fails', async () => {
  const client = createClient(() => createProblemResponse(409, 'list_changed', 'The list changed.'));

  await expect(client.GET('/teams')).rejects.toMatchObject({ code: 'list_changed' });
});
