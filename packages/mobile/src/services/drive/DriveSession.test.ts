import { QueryClient } from '@tanstack/react-query';

import { createFakePlatform } from '../../../dev/fakes';
import { createFixSource, serveRoutes } from '../../../test/drive/driveServer';
import {
  buildFreeway,
  buildIncident,
  buildPath,
} from '../../../test/drive/testRoutes';
import { FakeApi } from '../../../test/FakeApi';
import { buildUser } from '../../../test/fixtures';
import { AudioQueue } from '../../audio/AudioQueue';
import { MAX_RESUME_GAP_MS } from '../../drive/snapshot';
import { getCurrentUserQuery } from '../currentUser';
import { LiveData } from '../liveData';
import { getRouteSegmentsQuery, getRoutesQuery } from '../routes';
import type { Schemas } from '../schemas';
import { UserStore } from '../UserStore';
import { OUTBOX_RETRY_INTERVAL_MS } from '../Outbox';
import { DriveSession } from './DriveSession';

const freeway = buildFreeway(20);

async function createApp(userOverrides: Partial<Schemas['User']> = {}) {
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

async function startDrive(userOverrides?: Partial<Schemas['User']>) {
  const app = await createApp(userOverrides);
  await app.startDrive();
  return app;
}

describe('speech in a drive', () => {
  it('speaks an incident that arrives by socket, with the route number spelled out', async () => {
    const app = await startDrive();
    await app.driveFor(12);
    app.publishIncident(buildIncident(freeway, 2));
    await app.driveFor(30);
    expect(app.speaker.spokenTexts).toEqual([
      'Crash ahead on I ten West at Baseline Road, in 1.8 miles.',
    ]);
  });

  it('says that alerts have stopped when the sign-in expires', async () => {
    const app = await startDrive();
    app.session.api.sessionExpirations.emit();
    await app.restart();
    await app.clock.advanceAsync(2000);
    expect(app.speaker.spokenTexts).toContain(
      'You were signed out, so alerts have stopped.'
    );
  });

  it('says once that the system refused the background session', async () => {
    const app = await createApp();
    jest
      .spyOn(app.location, 'startBackgroundSession')
      .mockRejectedValue(new Error('foreground service not allowed'));
    await app.startDrive();
    app.appLifecycle.setForeground(false);
    app.appLifecycle.setForeground(true);
    await app.driveFor(3);
    expect(app.speaker.spokenTexts).toEqual([
      expect.stringMatching(/^Keep Covey on your screen/),
    ]);
  });

  it('finds an incident whose event was lost within a minute', async () => {
    const app = await startDrive();
    await app.driveFor(5);
    app.incidents.push(buildIncident(freeway, 2.1));
    await app.driveFor(60);
    expect(app.speaker.spokenTexts).toHaveLength(1);
  });

  it('alerts and probes every 30 s from fixes alone while timers are frozen', async () => {
    const app = await startDrive();
    app.publishIncident(buildIncident(freeway, 4.1));
    await app.driveFor(301, { areTimersFrozen: true });
    expect(app.speaker.spokenTexts).toHaveLength(1);
    expect(app.socketServer.probes).toHaveLength(10);
  });

  it('after a call speaks only the incident still ahead, with its current distance', async () => {
    const app = await startDrive();
    app.audioPlayer.setInterrupted(true);
    for (const offsetMi of [1.1, 2.1, 3.6])
      app.publishIncident(buildIncident(freeway, offsetMi));
    await app.driveFor(180);
    app.audioPlayer.setInterrupted(false);
    await app.driveFor(1);
    expect(app.speaker.spokenTexts).toEqual([
      expect.stringMatching(/, in 0\.6 miles\.$/),
    ]);
  });

  it('does not speak an incident that is cleared while its alert is queued', async () => {
    const app = await startDrive();
    app.speaker.shouldAutoFinish = false;
    const police = buildIncident(freeway, 1.6, { type: 'police' });
    app.publishIncident(buildIncident(freeway, 1.1));
    app.publishIncident(police);
    await app.driveFor(2);
    app.removeIncident(police);
    app.speaker.finishUtterance();
    await app.driveFor(2);
    expect(app.speaker.spokenTexts).toEqual([expect.stringMatching(/^Crash/)]);
  });

  it('alerts without ducking or speech while muted', async () => {
    const app = await startDrive();
    app.getDrive().dispatch({ type: 'mute', isMuted: true });
    for (const offsetMi of [2.6, 5.1])
      app.publishIncident(buildIncident(freeway, offsetMi));
    await app.driveFor(240);
    expect(app.getDrive().getState()?.history.alertedIncidentIds).toHaveLength(
      2
    );
    expect(app.audioPlayer.startDuckingCount).toBe(0);
  });

  it('lifts the mute for the next drive', async () => {
    const app = await startDrive();
    app.getDrive().dispatch({ type: 'mute', isMuted: true });
    app.getDrive().end();
    await app.startDrive();
    expect(app.getDrive().getState()?.isMuted).toBe(false);
  });

  it('starts muted when audio is off in the settings', async () => {
    const app = await startDrive({ audioEnabled: false });
    expect(app.getDrive().getState()?.isMuted).toBe(true);
  });
});

describe('sharing in a drive', () => {
  it.each([
    ['sharing is on', {}, 1],
    ['sharing is off', { sharingEnabled: false }, 0],
    ['the user is suspended', { suspended: true }, 0],
  ])(
    'when %s sends that many probes and acknowledgements',
    async (_name, user, expected) => {
      const app = await startDrive(user);
      app.publishIncident(buildIncident(freeway, 1.1));
      await app.driveFor(35);
      expect(app.socketServer.probes).toHaveLength(expected);
      expect(app.fakeApi.listRequests('POST /incidents/*/alerts')).toHaveLength(
        expected
      );
    }
  );

  it('follows a change of the sharing setting', async () => {
    const app = await startDrive();
    const { api, queryClient } = app.session;
    await app.driveFor(20);
    queryClient.setQueryData(
      getCurrentUserQuery(api).queryKey,
      buildUser({ sharingEnabled: false })
    );
    await app.driveFor(60);
    expect(app.socketServer.probes).toEqual([]);
  });
});

describe('the life of a drive', () => {
  it('holds the background session, audio session and screen only while it runs', async () => {
    const app = await startDrive();
    const listHolds = () => [
      app.location.backgroundSession !== null,
      app.location.watcherCount > 0,
      app.audioPlayer.isSessionOpen,
      app.keepAwake.isAwake,
    ];
    expect(listHolds()).toEqual([true, true, true, true]);
    app.getDrive().end();
    expect(listHolds()).toEqual([false, false, false, false]);
  });

  it('renews the trip every 10 minutes', async () => {
    const app = await startDrive();
    await app.driveFor(601);
    expect(app.listTripBodies()).toHaveLength(2);
  });

  it('registers a trip that started offline once the server answers', async () => {
    const app = await createApp();
    app.fakeApi.isReachable = false;
    await app.startDrive();
    const startedAt = new Date(
      app.getDrive().getState()?.startedAtMs ?? 0
    ).toISOString();
    await app.driveFor(30);
    app.fakeApi.isReachable = true;
    await app.driveFor(OUTBOX_RETRY_INTERVAL_MS / 1000 + 1);
    expect(app.listTripBodies()).toEqual([{ routeId: 'commute', startedAt }]);
  });

  it('uploads a trip that ended offline after a restart', async () => {
    const app = await startDrive();
    await app.driveFor(61);
    app.fakeApi.isReachable = false;
    app.getDrive().end();
    await app.clock.advanceAsync(1);
    app.fakeApi.isReachable = true;
    await app.restart();
    expect(app.listTripBodies().at(-1)).toMatchObject({
      endedAt: expect.any(String),
      distanceMi: expect.closeTo(1, 1),
    });
  });

  it('gives up on a trip whose route was deleted', async () => {
    const app = await createApp();
    app.fakeApi.refuse('PUT /trips/*', 404, 'not_found');
    await app.startDrive();
    await app.driveFor(60);
    expect(app.listTripBodies()).toHaveLength(1);
  });

  it('resumes the same trip after a restart and repeats no alert', async () => {
    const app = await startDrive();
    app.publishIncident(buildIncident(freeway, 1.9));
    await app.driveFor(5);
    const expected = app.getDrive().getState()?.tripId;
    await app.restart();
    await app.driveFor(30);
    expect(app.getDrive().getState()?.tripId).toBe(expected);
    expect(app.speaker.spokenTexts).toHaveLength(1);
  });

  it('ends a drive that was not running for over half an hour', async () => {
    const app = await startDrive();
    await app.driveFor(20);
    await app.restart(MAX_RESUME_GAP_MS + 1000);
    expect(app.getDrive().getState()).toBeNull();
    expect(app.listTripBodies().at(-1)).toHaveProperty('endedAt');
  });

  it('ends at the destination, and leaves the time parked out of the trip', async () => {
    const app = await startDrive();
    const onEnd = jest.fn();
    app.getDrive().endings.subscribe(onEnd);
    await app.driveFor(720, { mph: 100 });
    await app.driveFor(121, { mph: 0 });
    expect(onEnd.mock.calls).toEqual([
      [
        expect.objectContaining({
          hasArrived: true,
          isComplete: true,
          actualMin: expect.closeTo(12, 1),
        }),
      ],
    ]);
  });
});

it('counts the reports of a trip without the server, through a restart', async () => {
  const app = await startDrive();
  app.getDrive().dispatch({ type: 'reportSubmitted' });
  await app.restart();
  const onEnd = jest.fn();
  app.getDrive().endings.subscribe(onEnd);

  app.getDrive().end();

  expect(onEnd).toHaveBeenCalledWith(
    expect.objectContaining({ reportCount: 1 })
  );
});

describe('a route that changes during its drive', () => {
  type App = Awaited<ReturnType<typeof createApp>>;
  const updatedAt = '2027-01-12T15:00:00Z';

  function cacheRoutes({ session }: App, routes: Schemas['Route'][]) {
    session.queryClient.setQueryData(
      getRoutesQuery(session.api).queryKey,
      routes
    );
  }

  it('alerts on the segments of a new road network', async () => {
    const app = await startDrive();
    await app.driveFor(5);
    const segments = freeway.segments.map((segment, index) => ({
      ...segment,
      segmentId: `imported-${index}`,
    }));
    const segmentIds = segments.map(({ segmentId }) => segmentId);
    app.fakeApi.reply('GET /routes/commute/segments', { items: segments });
    cacheRoutes(app, [{ ...freeway.route, segmentIds, updatedAt }]);
    await app.driveFor(2);

    app.publishIncident(buildIncident({ ...freeway, segments }, 2));
    await app.driveFor(2);

    expect(app.speaker.spokenTexts).toEqual([expect.stringMatching(/^Crash/)]);
  });

  it('joins an edited path without repeating an alert', async () => {
    const app = await startDrive();
    app.publishIncident(buildIncident(freeway, 1.6));
    await app.driveFor(5);
    const edited = buildPath([{ to: [0, 20] }], { from: [0, -3] });
    app.fakeApi.reply('GET /routes/commute/segments', {
      items: edited.segments,
    });

    cacheRoutes(app, [{ ...edited.route, updatedAt }]);
    await app.driveFor(5);

    expect(app.getDrive().getState()?.progress.offsetMi).toBeCloseTo(3.2, 0);
    expect(app.speaker.spokenTexts).toHaveLength(1);
  });

  it('stops offering a deleted alternate', async () => {
    const app = await createApp();
    const { route, segments } = buildPath([{ to: [1, 20] }], { id: 'other' });
    app.fakeApi.reply('GET /routes/other/segments', { items: segments });
    app.fakeApi.reply('GET /routes/other/speeds', {
      items: [],
      asOf: updatedAt,
    });
    cacheRoutes(app, [freeway.route, route]);
    await app.startDrive();
    expect(app.getDrive().getState()?.alternates).toHaveLength(1);

    cacheRoutes(app, [freeway.route]);
    await app.driveFor(1);

    expect(app.getDrive().getState()?.alternates).toEqual([]);
  });

  it('keeps alerting after the route is deleted', async () => {
    const app = await startDrive();
    cacheRoutes(app, []);
    await app.driveFor(2);

    app.publishIncident(buildIncident(freeway, 2));
    await app.driveFor(2);

    expect(app.speaker.spokenTexts).toHaveLength(1);
  });
});
