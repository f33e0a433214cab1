// Renders the whole app over fakes of the phone and the server.
import {
  configure,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';

import { App } from '../App';
import { createFakePlatform } from '../dev/fakes';
import type { Schemas } from '../src/services/schemas';
import { FakeApi, TEST_TOKENS } from './FakeApi';
import { buildUser } from './fixtures';

configure({ asyncUtilTimeout: 20_000 });

// The whole app also updates from its own timers and requests, outside `act`,
// so these tests wait on conditions and React need not warn about it.
beforeAll(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

/**
 * Returns the fakes, to be prepared before `renderApp` is called. Calling
 * `renderApp` again acts as a restart. A null `user` starts signed out.
 */
export function createTestApp(user: Schemas['User'] | null = buildUser()) {
  const platform = createFakePlatform();
  const api = new FakeApi().reply('POST /auth/logout');
  for (const path of ['/routes', '/route-groups', '/reminders', '/places']) {
    api.reply(`GET ${path}`, { items: [] });
  }
  if (user) {
    platform.tokenStore.tokens = TEST_TOKENS;
    api.reply('GET /me', user);
  }

  let unmountApp: (() => void) | undefined;
  async function renderApp(): Promise<void> {
    unmountApp?.();
    unmountApp = render(<App platform={platform} />).unmount;
    await waitFor(() => expect(screen.queryByTestId('launch')).toBeNull());
  }
  return { platform, api, renderApp };
}
