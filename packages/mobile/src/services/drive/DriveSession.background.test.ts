import {
  createDriveApp,
  freeway,
  startDrive,
} from '../../../test/drive/driveApp';
import { buildIncident } from '../../../test/drive/testRoutes';
import { POLL_INTERVAL_MS } from '../realtime/LiveQueryWatcher';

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

it('says once that the system refused the background session', async () => {
  const app = await createDriveApp();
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

describe('while timers are frozen', () => {
  const frozen = { areTimersFrozen: true };

  it('alerts and probes every 30 s from fixes alone', async () => {
    const app = await startDrive();
    app.publishIncident(buildIncident(freeway, 4.1));
    await app.driveFor(301, frozen);
    expect(app.speaker.spokenTexts).toHaveLength(1);
    expect(app.socketServer.probes).toHaveLength(10);
  });

  it('reconnects a dropped socket', async () => {
    const app = await startDrive();
    app.socketServer.disconnect();

    await app.driveFor(2, frozen);

    expect(app.socketServer.handshakes).toHaveLength(2);
  });

  it('polls for an incident whose event was lost', async () => {
    const app = await startDrive();
    app.incidents.push(buildIncident(freeway, 2.1));

    await app.driveFor(POLL_INTERVAL_MS / 1000 + 1, frozen);

    expect(app.speaker.spokenTexts).toHaveLength(1);
  });

  it('speaks the next alert after an utterance that never reports its end', async () => {
    const app = await startDrive();
    app.speaker.shouldAutoFinish = false;
    app.publishIncident(buildIncident(freeway, 1.1));
    app.publishIncident(buildIncident(freeway, 1.6, { type: 'police' }));

    await app.driveFor(20, frozen);

    expect(app.speaker.spokenTexts).toHaveLength(2);
  });
});
