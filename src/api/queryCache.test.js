import { QueryObserver } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

import { ApiError } from './ApiError';
import { createPersistOptions, createQueryClient } from './queryCache';

async function restartWithCache(queryClient, appVersion = '1.0.0') {
  await persistQueryClientSave({ queryClient, ...createPersistOptions('1.0.0') });
  const restoredClient = createQueryClient();
  await persistQueryClientRestore({
    queryClient: restoredClient,
    ...createPersistOptions(appVersion),
  });
  return restoredClient;
}

test('keeps the data of a query whose last refetch failed', async () => {
  const queryClient = createQueryClient({ retry: false });
  queryClient.setQueryData(['wallet'], { balanceCents: 500 });
  await queryClient.prefetchQuery({
    queryKey: ['wallet'],
    queryFn: () => Promise.reject(new Error('down')),
  });

  const restoredClient = await restartWithCache(queryClient);

  expect(restoredClient.getQueryData(['wallet'])).toEqual({ balanceCents: 500 });
});

test('keeps only the first page of a list', async () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(['list'], { pages: ['first', 'second'], pageParams: [null, 'cursor'] });

  const restoredClient = await restartWithCache(queryClient);

  expect(restoredClient.getQueryData(['list'])).toEqual({ pages: ['first'], pageParams: [null] });
});

test('drops the least recently updated queries beyond 60', async () => {
  const queryClient = createQueryClient();
  for (let index = 1; index <= 61; index += 1) {
    queryClient.setQueryData([index], index, { updatedAt: index });
  }

  const restoredClient = await restartWithCache(queryClient);

  expect([restoredClient.getQueryData([1]), restoredClient.getQueryData([2])]).toEqual([
    undefined,
    2,
  ]);
});

test('does not store a query that opts out', async () => {
  const queryClient = createQueryClient();
  await queryClient.prefetchQuery({
    queryKey: ['quote'],
    queryFn: () => 1,
    meta: { isPersisted: false },
  });

  const restoredClient = await restartWithCache(queryClient);

  expect(restoredClient.getQueryData(['quote'])).toBeUndefined();
});

test("discards another app version's cache", async () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(['wallet'], { balanceCents: 500 });

  const restoredClient = await restartWithCache(queryClient, '1.1.0');

  expect(restoredClient.getQueryData(['wallet'])).toBeUndefined();
});

test('repeats a failed refetch by itself', async () => {
  jest.useFakeTimers();
  const queryFn = jest.fn().mockRejectedValueOnce(new ApiError('timeout')).mockResolvedValue('new');
  const observer = new QueryObserver(createQueryClient(), {
    queryKey: ['wallet'],
    queryFn,
    initialData: 'old',
  });
  const unsubscribe = observer.subscribe(() => {});

  await jest.advanceTimersByTimeAsync(11_000);

  unsubscribe();
  jest.useRealTimers();
  expect(observer.getCurrentResult().data).toBe('new');
});
