import { freeway, startDrive } from '../../../test/drive/driveApp';
import { buildIncident } from '../../../test/drive/testRoutes';
import { ApiError } from '../apiError';
import { UNAUTHORIZED_CLOSE_CODE } from '../realtime/ReconnectingSocket';

it('finds an incident whose event was lost within a minute', async () => {
  const app = await startDrive();
  await app.driveFor(5);
  app.incidents.push(buildIncident(freeway, 2.1));
  await app.driveFor(60);
  expect(app.speaker.spokenTexts).toHaveLength(1);
});

it('speaks an incident that was reported while its server node was down, once', async () => {
  const app = await startDrive();
  app.socketServer.isReachable = app.fakeApi.isReachable = false;
  app.socketServer.disconnect();
  app.incidents.push(buildIncident(freeway, 1.9));
  await app.driveFor(5);

  app.socketServer.isReachable = app.fakeApi.isReachable = true;
  await app.driveFor(10);
  app.socketServer.disconnect();
  await app.driveFor(10);

  expect(app.speaker.spokenTexts).toEqual([expect.stringMatching(/^Crash/)]);
});

it('says that the connection is lost, and still speaks a known incident', async () => {
  const app = await startDrive();
  app.publishIncident(buildIncident(freeway, 3.1));
  app.fakeApi.isReachable = false;
  app.connectivity.setOnline(false);

  await app.driveFor(90);

  expect(app.speaker.spokenTexts).toEqual([
    expect.stringMatching(/^Connection lost/),
    expect.stringMatching(/^Crash/),
  ]);
});

it('renews an expired access token without a notice or a missed probe', async () => {
  const app = await startDrive();
  app.fakeApi
    .reply('POST /auth/refresh', { accessToken: 'new', refreshToken: 'new' })
    .handle('GET /me', ({ authorization }) => {
      if (authorization === 'Bearer new') return app.session.initialUser;
      throw new ApiError({ status: 401, code: 'unauthorized', title: '' });
    });
  await app.driveFor(10);

  app.socketServer.disconnect(UNAUTHORIZED_CLOSE_CODE);
  await app.driveFor(55);

  expect(app.socketServer.handshakes.at(-1)).toEqual(['bearer', 'new']);
  expect(app.socketServer.probes).toHaveLength(2);
  expect(app.speaker.spokenTexts).toEqual([]);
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
