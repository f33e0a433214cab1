import { freeway, startDrive } from '../../../test/drive/driveApp';
import { buildIncident } from '../../../test/drive/testRoutes';
import { MAX_RESUME_GAP_MS } from '../../drive/snapshot';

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
