import {
  FakeKeyValueStore,
  MAX_VALUE_LENGTH,
} from '../../dev/fakes/fakeStorage';
import {
  CACHE_LIFETIME_MS,
  createQueryClient,
  TRANSIENT_QUERY,
} from './queryCache';
import { persistQueryCache } from './queryPersistence';
import { MAX_ROUTE_COUNT } from './routes';
import { UserStore } from './UserStore';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Pass the `store` of an earlier call to simulate a restart. */
async function openCache(store = new UserStore(new FakeKeyValueStore())) {
  const queryClient = createQueryClient();
  await persistQueryCache(queryClient, store);
  return { store, queryClient };
}

it('restores a cache that is larger than one storage value can be', async () => {
  const { store, queryClient } = await openCache();
  const segments = 'x'.repeat(MAX_VALUE_LENGTH / 10);
  for (let index = 0; index < MAX_ROUTE_COUNT; index++) {
    queryClient.setQueryData(['routeSegments', index], segments);
  }

  const restored = (await openCache(store)).queryClient;

  expect(restored.getQueriesData({ queryKey: ['routeSegments'] })).toHaveLength(
    MAX_ROUTE_COUNT
  );
});

it('refetches restored data, however recent it is', async () => {
  const { store, queryClient } = await openCache();
  queryClient.setQueryData(['routes'], 'saved');

  const restored = (await openCache(store)).queryClient;

  await expect(
    restored.fetchQuery({ queryKey: ['routes'], queryFn: () => 'fetched' })
  ).resolves.toBe('fetched');
});

it.each<[string, (json: string) => string]>([
  [
    'has another format version',
    json => JSON.stringify({ ...JSON.parse(json), formatVersion: 0 }),
  ],
  ['is truncated', json => json.slice(0, 50)],
  ['is unreadable', json => json.padEnd(MAX_VALUE_LENGTH + 1)],
])('discards only the query that %s', async (_name, corrupt) => {
  const { store, queryClient } = await openCache();
  queryClient.setQueryData(['places'], 'places');
  const [key = ''] = await store.getAllKeys();
  await store.setItem(key, corrupt((await store.getItem(key)) ?? ''));
  queryClient.setQueryData(['routes'], 'routes');

  const restored = (await openCache(store)).queryClient;

  expect(restored.getQueriesData({})).toEqual([[['routes'], 'routes']]);
  expect(await store.getAllKeys()).toHaveLength(1);
});

it('discards data older than the cache lifetime', async () => {
  const { store, queryClient } = await openCache();
  queryClient.setQueryData(['routes'], 'routes');
  jest.setSystemTime(Date.now() + CACHE_LIFETIME_MS + 1);

  await openCache(store);

  expect(await store.getAllKeys()).toEqual([]);
});

it('deletes the value of a removed query', async () => {
  const { store, queryClient } = await openCache();
  queryClient.setQueryData(['routeSpeeds', 'commute'], 'speeds');

  queryClient.removeQueries({ queryKey: ['routeSpeeds'] });

  expect(await store.getAllKeys()).toEqual([]);
});

it('does not save a transient query', async () => {
  const { store, queryClient } = await openCache();

  await queryClient.fetchQuery({
    ...TRANSIENT_QUERY,
    queryKey: ['search'],
    queryFn: () => 'results',
  });

  expect(await store.getAllKeys()).toEqual([]);
});
