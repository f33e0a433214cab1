import { createDriveApp, startDrive } from '../../../test/drive/driveApp';
import { OUTBOX_RETRY_INTERVAL_MS } from '../Outbox';

it('renews the trip every 10 minutes', async () => {
  const app = await startDrive();
  await app.driveFor(601);
  expect(app.listTripBodies()).toHaveLength(2);
});

it('registers a trip that started offline once the server answers', async () => {
  const app = await createDriveApp();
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
  const app = await createDriveApp();
  app.fakeApi.refuse('PUT /trips/*', 404, 'not_found');
  await app.startDrive();
  await app.driveFor(60);
  expect(app.listTripBodies()).toHaveLength(1);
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
