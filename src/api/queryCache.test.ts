import { QueryClient } from '@tanstack/react-query';
import { persistQueryClientRestore, persistQueryClientSave } from '@tanstack/react-query-persist-client';

import { createMemoryStorage } from '../../test/fakes/device';
import { ApiError } from './ApiError';
import { createPersistOptions, MAX_CACHE_LENGTH, MAX_CACHED_PAGE_COUNT } from './queryCache';

async function restartWithCache(queryClient: QueryClient, nextAppVersion = '1.0.0'): Promise<QueryClient> {
  const storage = createMemoryStorage();
  const restoredClient = new QueryClient();
  await persistQueryClientSave({ queryClient, ...createPersistOptions(storage, '1.0.0') });
  await persistQueryClientRestore({ queryClient: restoredClient, ...createPersistOptions(storage, nextAppVersion) });
  return restoredClient;
}

function getCachedPaths(queryClient: QueryClient): unknown[] {
  return queryClient
    .getQueryCache()
    .getAll()
    .map(({ queryKey }) => queryKey[1]);
}

test('keeps /me and the newest queries within the size limit', async () => {
  const queryClient = new QueryClient();
  ['/me', '/old', '/new'].forEach((path, index) =>
    queryClient.setQueryData(['get', path], 'x'.repeat(MAX_CACHE_LENGTH * 0.4), { updatedAt: index + 1 }),
  );

  expect(getCachedPaths(await restartWithCache(queryClient))).toEqual(['/me', '/new']);
});

test('keeps only the first pages of a paged list', async () => {
  const queryClient = new QueryClient();
  const pages = Array.from({ length: 20 }, (_, index) => index);
  queryClient.setQueryData(['get', '/incidents'], { pages, pageParams: pages });

  const restoredClient = await restartWithCache(queryClient);

  const expectedPages = pages.slice(0, MAX_CACHED_PAGE_COUNT);
  expect(restoredClient.getQueryData(['get', '/incidents'])).toEqual({
    pages: expectedPages,
    pageParams: expectedPages,
  });
});

test('keeps the data of a query whose last refetch failed', async () => {
  const queryClient = new QueryClient();
  queryClient.setQueryData(['get', '/teams'], ['DB']);
  await queryClient.prefetchQuery({ queryKey: ['get', '/teams'], queryFn: () => Promise.reject(new Error('Offline')) });

  const restoredClient = await restartWithCache(queryClient);

  expect(restoredClient.getQueryState(['get', '/teams'])).toMatchObject({ status: 'success', data: ['DB'] });
});

test.each([403, 404])('omits a query whose last refetch was refused with %i', async (status) => {
  const queryClient = new QueryClient();
  const error = new ApiError({ status, code: 'test', title: 'Test', detail: 'Refused.' });
  queryClient.setQueryData(['get', '/teams'], ['DB']);
  await queryClient.prefetchQuery({ queryKey: ['get', '/teams'], queryFn: () => Promise.reject(error) });

  expect(getCachedPaths(await restartWithCache(queryClient))).toEqual([]);
});

test('omits a query that opts out', async () => {
  const queryClient = new QueryClient();
  await queryClient.prefetchQuery({ queryKey: ['get', '/secret'], queryFn: () => 'value', meta: { persist: false } });

  expect(getCachedPaths(await restartWithCache(queryClient))).toEqual([]);
});

test('discards the cache of another app version', async () => {
  const queryClient = new QueryClient();
  queryClient.setQueryData(['get', '/teams'], ['DB']);

  expect(getCachedPaths(await restartWithCache(queryClient, '1.1.0'))).toEqual([]);
});
