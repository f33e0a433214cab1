import { createFakePlatform } from '../../dev/fakes';
import { TEST_TOKENS } from '../../test/FakeApi';
import { type Ad, cacheAd } from './adAdmin';
import { ApiClient } from './ApiClient';
import { createQueryClient } from './queryCache';
import { persistQueryCache } from './queryPersistence';
import { UserStore } from './UserStore';

it('does not persist a saved ad, which the editor would reopen without later edits', async () => {
  const platform = createFakePlatform();
  const store = new UserStore(platform.keyValueStore);
  const queryClient = createQueryClient();
  await persistQueryCache(queryClient, store);

  cacheAd(queryClient, new ApiClient(platform, TEST_TOKENS), {
    id: 'ad-1',
  } as Ad);

  expect(await store.getAllKeys()).toEqual([]);
});
