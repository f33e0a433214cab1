import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { buildFreeway } from '../../../../test/drive/testRoutes';
import { createTestApp } from '../../../../test/renderApp';

describe('Home', () => {
  it('loads the routes again on pull to refresh', async () => {
    const { api, renderApp } = createTestApp();
    const { route } = buildFreeway(10);
    api.reply('GET /routes', { items: [{ ...route, name: 'Commute' }] });
    await renderApp();
    await screen.findByRole('button', { name: /^Commute, / });
    api.reply('GET /routes', { items: [{ ...route, name: 'School run' }] });

    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

    expect(
      await screen.findByRole('button', { name: /^School run, / })
    ).toBeOnTheScreen();
  });
});
