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
