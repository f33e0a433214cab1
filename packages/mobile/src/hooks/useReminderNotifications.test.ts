import { act, screen, waitFor } from '@testing-library/react-native';

import { buildRoute, buildUser } from '../../test/fixtures';
import { createTestApp } from '../../test/renderApp';
import { DAY_MS, WORKWEEK } from '../helpers/time';

async function openApp(user = buildUser()) {
  const { api, platform, renderApp } = createTestApp(user);
  api.reply('GET /routes', { items: [buildRoute()] });
  api.reply('GET /reminders', {
    items: [
      {
        id: 'reminder-1',
        routeId: 'route-1',
        weekdays: WORKWEEK,
        time: '06:45',
      },
    ],
  });
  await platform.push.schedule({
    id: 'outdated',
    routeId: 'route-1',
    title: '',
    body: '',
    fireAtMs: 1,
  });
  await renderApp();
  await waitFor(() =>
    expect(platform.push.scheduledReminders[0]?.id).not.toBe('outdated')
  );
  return platform;
}

test('nothing is scheduled while notifications are off in Settings', async () => {
  const { push } = await openApp(buildUser({ notificationsEnabled: false }));
  expect(push.scheduledReminders).toEqual([]);
});

test('the schedule is refilled when the app returns to the foreground', async () => {
  const { appLifecycle, clock, push } = await openApp();
  act(() => appLifecycle.setForeground(false));
  clock.advanceWithoutTimers(100 * DAY_MS);
  act(() => appLifecycle.setForeground(true));

  await waitFor(() =>
    expect(push.scheduledReminders[0]?.fireAtMs).toBeGreaterThan(clock.now())
  );
});

test('a tap on the reminder of a route without alternates opens the route', async () => {
  const { push } = await openApp();
  act(() => push.fireMessage({ routeId: 'route-1' }));

  expect(
    await screen.findByRole('button', { name: 'Route options' })
  ).toBeOnTheScreen();
});
