import { fireEvent, screen } from '@testing-library/react-native';

import { buildRoute } from '../../../../test/fixtures';
import { createTestApp } from '../../../../test/renderApp';
import { ApiError } from '../../../services/apiError';

const route = buildRoute();

async function pressButton(name: string) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function openEditor(
  prepareApi: (api: ReturnType<typeof createTestApp>['api']) => void
) {
  const { api, renderApp } = createTestApp();
  api.reply('GET /places', {
    items: route.waypoints.map(waypoint => ({
      ...waypoint,
      id: waypoint.label,
      address: '',
    })),
  });
  api.reply('POST /routes/suggest', { ...route, offNetworkMi: 0 });
  prepareApi(api);
  await renderApp();
  await pressButton('Plan Home to Work');
  return api;
}

test.each([
  ['route_limit_reached', 'You can save up to 20 routes.'],
  ['invalid_path', 'Those roads don’t connect.'],
])(
  'a save refused with %s shows its message and keeps the work',
  async (code, title) => {
    await openEditor(api => api.refuse('POST /routes', 422, code, title));
    await pressButton('Save route');

    expect(await screen.findByText(title)).toBeOnTheScreen();
    expect(screen.getByLabelText('Route name')).toHaveDisplayValue('Commute');
  }
);

test('a save without a connection says so and can be repeated', async () => {
  const api = await openEditor(() => undefined);
  await screen.findByLabelText('Route name');
  api.isReachable = false;
  await pressButton('Save route');

  expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save route' })).toBeEnabled();
});

test('a blank name is refused without a request', async () => {
  const api = await openEditor(() => undefined);
  fireEvent.changeText(await screen.findByLabelText('Route name'), '   ');
  await pressButton('Save route');

  expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();
  expect(api.listRequests('POST /routes')).toEqual([]);
});

test.each([
  [
    { code: 'no_path', title: 'No road connects these places.' },
    'No road connects these places.',
  ],
  [
    {
      code: 'outside_coverage',
      title: 'Refused',
      fieldErrors: { 'waypoints.1': 'Outside coverage area' },
    },
    'Outside coverage area',
  ],
])(
  'a path refused with $code shows its message and keeps the waypoints',
  async (problem, expectedText) => {
    await openEditor(api =>
      api.handle('POST /routes/suggest', () => {
        throw new ApiError({ status: 422, ...problem });
      })
    );

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'End: Work' })).toBeOnTheScreen();
  }
);
