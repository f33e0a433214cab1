// A drive session with everything it depends on, over the fakes and without React.
import { QueryClient } from '@tanstack/react-query';

import { createFakePlatform } from '../../dev/fakes';
import { AudioQueue } from '../../src/audio/AudioQueue';
import { DriveSession } from '../../src/services/drive/DriveSession';
import { LiveData } from '../../src/services/liveData';
import { getRouteSegmentsQuery } from '../../src/services/routes';
import type { Schemas } from '../../src/services/schemas';
import { UserStore } from '../../src/services/UserStore';
import { FakeApi } from '../FakeApi';
import { buildUser } from '../fixtures';
import { createFixSource, serveRoutes } from './driveServer';
import { buildFreeway } from './testRoutes';

export const freeway = buildFreeway(20);

export type DriveApp = Awaited<ReturnType<typeof createDriveApp>>;

export async function createDriveApp(
  userOverrides: Partial<Schemas['User']> = {}
) {
  const platform = createFakePlatform();
  platform.speaker.shouldAutoFinish = true;
  const fakeApi = new FakeApi();
  const server = serveRoutes(fakeApi, platform, [freeway]);
  const session = {
    initialUser: buildUser(userOverrides),
    shouldSetPassword: false,
    api: fakeApi.createClient(platform),
    queryClient: new QueryClient({
      defaultOptions: {
        queries: { gcTime: Infinity, retry: false, networkMode: 'always' },
      },
    }),
    store: new UserStore(platform.keyValueStore),
  };
  fakeApi.reply('GET /me', session.initialUser);
  await session.queryClient.prefetchQuery(
    getRouteSegmentsQuery(session.api, freeway.route)
  );
  const liveData = new LiveData(platform, session.api, session.queryClient);
  liveData.realtime.start();
  const audioQueue = new AudioQueue(platform);
  const createSession = () =>
    new DriveSession({ platform, session, liveData }, audioQueue);
  let drive = createSession();
  let closeDrive = drive.open();
  return {
    ...platform,
    ...server,
    fakeApi,
    session,
    audioQueue,
    getDrive: () => drive,
    driveFor: createFixSource(platform, freeway),
    listTripBodies: () =>
      fakeApi.listRequests('PUT /trips/*').map(request => request.body),
    async startDrive() {
      await drive.start(freeway.route);
      await platform.clock.advanceAsync(1);
    },
    async restart(downtimeMs = 0) {
      closeDrive();
      platform.clock.advanceWithoutTimers(downtimeMs);
      drive = createSession();
      closeDrive = drive.open();
      await platform.clock.advanceAsync(1);
    },
  };
}

export async function startDrive(userOverrides?: Partial<Schemas['User']>) {
  const app = await createDriveApp(userOverrides);
  await app.startDrive();
  return app;
}
