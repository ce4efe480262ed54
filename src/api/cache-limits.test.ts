import { clearQueryTimers } from '@tests/query-timers';
import { readPersistedCache, waitUntilPersisted } from '@tests/storage';
import { QueryObserver } from '@tanstack/react-query';

import { MAX_CACHE_LENGTH, restorePersistedCache } from './persisted-cache';
import { createQueryClient, MAX_UNUSED_QUERY_COUNT } from './query-client';

function fillCache(queryClient, queryCount: number, padding = '') {
  for (let index = 1; index <= queryCount; index++) {
    queryClient.setQueryData([index], `entry ${index}.${padding}`, { updatedAt: index + 1 });
  }
}

afterEach(clearQueryTimers);

test('past the count limit, the oldest unused query is evicted', () => {
  const queryClient = createQueryClient();

  fillCache(queryClient, MAX_UNUSED_QUERY_COUNT + 1);

  expect([queryClient.getQueryData([1]), queryClient.getQueryData([2])]).toEqual([undefined, 'entry 2.']);
});

test('a query in use is never evicted', () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(['account'], 'in use', { updatedAt: 1 });
  const unsubscribe = new QueryObserver(queryClient, { queryKey: ['account'], enabled: false }).subscribe(
    () => {},
  );

  fillCache(queryClient, MAX_UNUSED_QUERY_COUNT + 1);

  expect(queryClient.getQueryData(['account'])).toBe('in use');
  unsubscribe();
});

test('past the size limit, the oldest queries are not saved', async () => {
  const queryClient = createQueryClient();
  await restorePersistedCache(queryClient, null);

  fillCache(queryClient, 3, 'x'.repeat(MAX_CACHE_LENGTH * 0.4));

  await waitUntilPersisted('entry 3.');
  expect((await readPersistedCache()).match(/entry \d/g).sort()).toEqual(['entry 2', 'entry 3']);
});
