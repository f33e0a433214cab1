import { freeway, startDrive } from '../../../test/drive/driveApp';
import { buildIncident } from '../../../test/drive/testRoutes';

it('speaks an incident that arrives by socket, with the route number spelled out', async () => {
  const app = await startDrive();
  await app.driveFor(12);
  app.publishIncident(buildIncident(freeway, 2));
  await app.driveFor(30);
  expect(app.speaker.spokenTexts).toEqual([
    'Crash ahead on I ten West at Baseline Road, in 1.8 miles.',
  ]);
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
  expect(app.getDrive().getState()?.history.alertedIncidentIds).toHaveLength(2);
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
