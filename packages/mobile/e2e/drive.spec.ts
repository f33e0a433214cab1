import { MINUTE_MS, SECOND_MS } from '../src/helpers/time';
import type { Schemas } from '../src/services/schemas';
import { expect, test } from './support';
import {
  reportAsAnotherDriver,
  skipAhead,
  startDrive,
  startDriveWithAdvice,
} from './support/driveSteps';
import { getButton } from './support/routeSteps';

/** On I-10 West in the default route, with over 2 miles of it ahead. */
const ON_I_10_MI = 14;

test('acceptance check 8: an incident 1.8 miles ahead gives one spoken alert and one banner', async ({
  page,
  phone,
  car,
  user,
  backend,
}) => {
  const route = await user.createRoute();
  const incidentEvents: string[] = [];
  page.on('websocket', socket =>
    socket.on('framereceived', ({ payload }) => {
      if (String(payload).includes('"incident_new"'))
        incidentEvents.push(String(payload));
    })
  );
  await startDrive({ page, phone, car, user }, route, ON_I_10_MI - 0.1);
  await car.driveTo(ON_I_10_MI);

  const incident = await reportAsAnotherDriver(
    backend,
    route,
    ON_I_10_MI + 1.8
  );

  const banner = page.getByTestId('alert-banner');
  await expect(banner).toContainText('1.8 mi');
  await expect(banner).toContainText('Crash ahead');
  const expectedTexts = [
    expect.stringMatching(/^Crash ahead on I ten West at .+, in 1\.8 miles\.$/),
  ];
  await expect.poll(() => phone.getSpokenTexts()).toEqual(expectedTexts);
  expect(incidentEvents).toEqual([expect.stringContaining(incident.id)]);

  await (
    await backend.createUser()
  ).call('PUT', `/incidents/${incident.id}/vote`, { vote: 'still' });
  await expect(banner).toContainText('1 confirmed');
  await car.driveTo(ON_I_10_MI + 2, 90);
  await expect(page.getByText('No reports ahead')).toBeVisible();
  expect(await phone.getSpokenTexts()).toEqual(expectedTexts);
});

for (const { title, sharingEnabled, minCount, maxCount } of [
  {
    title:
      'acceptance check 9: with sharing off, driving for 5 minutes creates no probes',
    sharingEnabled: false,
    minCount: 0,
    maxCount: 0,
  },
  {
    title:
      'with sharing on, driving for 5 minutes sends 10 probes that the server accepts',
    sharingEnabled: true,
    minCount: 9,
    maxCount: 11,
  },
]) {
  test(title, async ({ page, phone, car, user }) => {
    await user.call('PATCH', '/me', { sharingEnabled });
    const route = await user.createRoute();
    const messageTypes: string[] = [];
    const recordType = ({ payload }: { payload: string | Buffer }) =>
      messageTypes.push(JSON.parse(String(payload)).type);
    page.on('websocket', socket =>
      socket.on('framesent', recordType).on('framereceived', recordType)
    );
    const registration = page.waitForResponse(/\/trips\//);
    await startDrive({ page, phone, car, user }, route, 5);
    await registration;

    await car.setSpeed(60);
    await phone.fastForward(5 * MINUTE_MS + 5 * SECOND_MS);

    await expect(page.getByLabel('Speed: 60 mph')).toBeVisible();
    const probeCount = messageTypes.filter(type => type === 'probe').length;
    expect(probeCount).toBeGreaterThanOrEqual(minCount);
    expect(probeCount).toBeLessThanOrEqual(maxCount);
    expect(messageTypes).toContain('subscribe');
    expect(messageTypes).not.toContain('refusal');
  });
}

test('a drive resumes after a restart and repeats no alert', async ({
  page,
  phone,
  car,
  user,
  backend,
}) => {
  const route = await user.createRoute();
  await reportAsAnotherDriver(backend, route, 1.5);
  await startDrive({ page, phone, car, user }, route);
  await expect.poll(() => phone.getSpokenTexts()).toHaveLength(1);

  await phone.restartApp();
  await car.parkOn(route);
  await car.driveTo(0.1);

  await expect(page.getByTestId('alert-banner')).toContainText('1.4 mi');
  expect(await phone.getSpokenTexts()).toEqual([]);
});

test('a drive with a report ends in a summary and is saved as a complete trip', async ({
  page,
  phone,
  car,
  user,
}) => {
  const route = await user.createRoute();
  await startDrive({ page, phone, car, user }, route);
  await car.driveTo(0.1);
  await getButton(page, 'Report').click();
  await getButton(page, 'Debris').click();
  await expect.poll(() => phone.getSpokenTexts()).toHaveLength(1);
  await skipAhead({ phone, car }, route, route.lengthMi, 20 * MINUTE_MS);
  await expect(page.getByText('You’ve arrived')).toBeVisible();

  await getButton(page, 'End').click();

  await expect(
    page.getByRole('heading', { name: /^2\d min, .+ usual$/ })
  ).toBeVisible();
  await expect(page.getByLabel('Report: 1')).toBeVisible();
  await expect
    .poll(
      async () =>
        (
          await user.call<Schemas['TripList']>(
            'GET',
            `/routes/${route.id}/trips`
          )
        ).items
    )
    .toMatchObject([{ isComplete: true, reportsMade: 1 }]);
  await getButton(page, 'Done').click();
  await expect(getButton(page, 'Start drive')).toBeVisible();
});

test('the traffic report is spoken with its transcript and can be paused', async ({
  page,
  phone,
  user,
  backend,
}) => {
  const route = await user.createRoute();
  await backend.setTraffic(route.segmentIds, 1);
  await reportAsAnotherDriver(backend, route, ON_I_10_MI);
  await phone.openApp(user);

  await getButton(page, 'Listen').click();
  await getButton(page, 'Pause').click();
  await expect(page.getByText(/crash on I-10 West at /)).toBeVisible();
  const pausedTexts = await phone.getSpokenTexts();
  await phone.fastForward(20 * SECOND_MS);
  expect(await phone.getSpokenTexts()).toEqual(pausedTexts);

  await getButton(page, 'Play').click();
  await phone.fastForward(30 * SECOND_MS);
  const spokenTexts = await phone.getSpokenTexts();
  expect(spokenTexts).toContainEqual(
    expect.stringMatching(/crash on I ten West at /)
  );
  expect(spokenTexts.at(-1)).toMatch(/^That's your traffic as of 7:\d\d AM\.$/);
});

test('a faster alternate is announced and taken with one button', async ({
  page,
  phone,
  car,
  user,
  backend,
}) => {
  await startDriveWithAdvice({ page, phone, car, user }, backend);
  await expect
    .poll(() => phone.getSpokenTexts())
    .toEqual([
      expect.stringMatching(
        /^Red Mountain can save you \d+ minutes\. To switch, take Loop one oh one North in 1\.5 miles\.$/
      ),
    ]);

  await getButton(page, 'Switch to Red Mountain').click();

  await expect
    .poll(() => phone.getSpokenTexts())
    .toContain('Switched to Red Mountain.');
  await expect(page.getByLabel(/min left, On time/)).toBeVisible();
});

test('the top card shows slow traffic that nobody has reported', async ({
  page,
  phone,
  car,
  user,
  backend,
}) => {
  const route = await user.createRoute();
  await startDrive({ page, phone, car, user }, route, ON_I_10_MI);

  await backend.setTraffic(route.segmentIds, 0.3);

  await expect(
    page.getByRole('heading', { name: /^Slow for \d/ })
  ).toBeVisible();
});
