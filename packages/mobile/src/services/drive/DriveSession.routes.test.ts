import {
  createDriveApp,
  type DriveApp,
  freeway,
  startDrive,
} from '../../../test/drive/driveApp';
import { buildIncident, buildPath } from '../../../test/drive/testRoutes';
import { getRoutesQuery } from '../routes';
import type { Schemas } from '../schemas';

const updatedAt = '2027-01-12T15:00:00Z';

function cacheRoutes({ session }: DriveApp, routes: Schemas['Route'][]) {
  session.queryClient.setQueryData(
    getRoutesQuery(session.api).queryKey,
    routes
  );
}

describe('a road network import', () => {
  const segments = freeway.segments.map((segment, index) => ({
    ...segment,
    segmentId: `imported-${index}`,
  }));
  const segmentIds = segments.map(({ segmentId }) => segmentId);

  /** Returns a drive with an incident ahead on a segment of network 2. */
  async function importNetwork() {
    const app = await startDrive();
    cacheRoutes(app, [freeway.route]);
    await app.driveFor(5);
    app.fakeApi
      .reply('GET /routes', {
        items: [{ ...freeway.route, segmentIds, networkVersion: 2, updatedAt }],
      })
      .reply('GET /routes/commute/segments', { items: segments });
    app.publishIncident(buildIncident({ ...freeway, segments }, 2));
    return app;
  }

  async function sendHeartbeat(app: DriveApp, networkVersion: number) {
    app.socketServer.push({
      type: 'heartbeat',
      asOf: updatedAt,
      isOfficialDataDelayed: false,
      networkVersion,
    });
    await app.driveFor(1);
  }

  it('is followed from the next heartbeat', async () => {
    const app = await importNetwork();

    await sendHeartbeat(app, 2);

    expect(app.speaker.spokenTexts).toEqual([expect.stringMatching(/^Crash/)]);
  });

  it('is followed from a later heartbeat when the new segments fail to load', async () => {
    const app = await importNetwork();
    app.fakeApi.refuse('GET /routes/commute/segments', 500, 'internal');
    await sendHeartbeat(app, 2);
    app.fakeApi.reply('GET /routes/commute/segments', { items: segments });

    await sendHeartbeat(app, 2);

    expect(app.speaker.spokenTexts).toEqual([expect.stringMatching(/^Crash/)]);
  });

  it('causes no request while the heartbeat names the old network', async () => {
    const app = await importNetwork();

    await sendHeartbeat(app, 1);

    expect(app.fakeApi.listRequests('GET /routes')).toEqual([]);
  });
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
  const app = await createDriveApp();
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
