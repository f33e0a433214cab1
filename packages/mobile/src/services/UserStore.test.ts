import { flushPromises } from '../../dev/fakes';
import { FakeKeyValueStore } from '../../dev/fakes/fakeStorage';
import { UserStore } from './UserStore';

it('applies a removal after a slower write that preceded it', async () => {
  const deviceStore = new FakeKeyValueStore();
  jest.spyOn(deviceStore, 'setItem').mockImplementation(async (key, value) => {
    await flushPromises();
    deviceStore.items.set(key, value);
  });
  const store = new UserStore(deviceStore);

  await Promise.all([store.setItem('drive', '{}'), store.removeItem('drive')]);

  expect(await store.getItem('drive')).toBeNull();
});

it("erases the user's values of an earlier run and keeps the device's own", async () => {
  const deviceStore = new FakeKeyValueStore();
  await deviceStore.setItem('themePreference', 'dark');
  await new UserStore(deviceStore).setItem('drive', '{}');

  await new UserStore(deviceStore).erase();

  expect(await deviceStore.getAllKeys()).toEqual(['themePreference']);
});
