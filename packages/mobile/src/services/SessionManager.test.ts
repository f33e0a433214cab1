import { createFakePlatform, flushPromises } from '../../dev/fakes';
import { FakeApi, TEST_TOKENS } from '../../test/FakeApi';
import { buildRoute, buildUser } from '../../test/fixtures';
import { ApiError } from './apiError';
import { getCurrentUserQuery } from './currentUser';
import { getRoutesQuery } from './routes';
import { SessionManager } from './SessionManager';

const NEXT_TOKENS = { accessToken: 'access-2', refreshToken: 'refresh-2' };

function getSession(manager: SessionManager) {
  const state = manager.getState();
  if (state.status !== 'signedIn')
    throw new Error(`status is ${state.status}, expected signedIn`);
  return state.session;
}

async function signIn() {
  const platform = createFakePlatform();
  const server = new FakeApi()
    .reply('POST /auth/logout')
    .reply('GET /routes', { items: [buildRoute()] });
  const manager = new SessionManager(platform);
  await manager.signIn({ ...TEST_TOKENS, user: buildUser() });

  async function restart() {
    const nextManager = new SessionManager(platform);
    await nextManager.restore();
    return getSession(nextManager);
  }
  return { platform, server, manager, restart, ...getSession(manager) };
}

async function signInWithExpiredToken() {
  const context = await signIn();
  context.server
    .reply('POST /auth/refresh', NEXT_TOKENS)
    .handle('GET /me', ({ authorization }) => {
      if (authorization === `Bearer ${NEXT_TOKENS.accessToken}`)
        return buildUser();
      throw new ApiError({
        status: 401,
        code: 'unauthorized',
        title: 'Sign in again.',
      });
    });
  return context;
}

describe('an expired access token', () => {
  test('is refreshed once for concurrent requests', async () => {
    const { api, server, platform } = await signInWithExpiredToken();
    await Promise.all([api.get('/me'), api.get('/me'), api.get('/me')]);
    expect(server.listRequests('POST /auth/refresh')).toHaveLength(1);
    expect(platform.tokenStore.tokens).toEqual(NEXT_TOKENS);
  });

  test('signs the user out when the refresh is refused', async () => {
    const { api, server, manager } = await signInWithExpiredToken();
    server.refuse('POST /auth/refresh', 401, 'unauthorized');
    await expect(api.get('/me')).rejects.toMatchObject({ status: 401 });
    expect(manager.getState()).toEqual({
      status: 'signedOut',
      isExpired: true,
    });
  });

  test.each([429, 500])(
    'keeps the session when the refresh fails with %d',
    async status => {
      const { api, server, manager } = await signInWithExpiredToken();
      server.refuse('POST /auth/refresh', status, 'failure');
      await expect(api.get('/me')).rejects.toMatchObject({ status });
      expect(manager.getState().status).toBe('signedIn');
    }
  );

  test('keeps the session when the connection drops before the refresh', async () => {
    const { api, server, manager } = await signInWithExpiredToken();
    server.handle('GET /me', () => {
      server.isReachable = false;
      throw new ApiError({
        status: 401,
        code: 'unauthorized',
        title: 'Sign in again.',
      });
    });
    await expect(api.get('/me')).rejects.toMatchObject({
      code: 'network_error',
    });
    expect(manager.getState().status).toBe('signedIn');
  });

  test('is not stored again by a refresh that ends after sign-out', async () => {
    const { api, server, manager, platform } = await signInWithExpiredToken();
    server.handle('POST /auth/refresh', () =>
      manager.signOut().then(() => NEXT_TOKENS)
    );
    await expect(api.get('/me')).rejects.toMatchObject({ status: 401 });
    expect(platform.tokenStore.tokens).toBeNull();
  });
});

describe('a restart offline', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('restores the user and routes, also after a failed refetch', async () => {
    const { api, queryClient, server, restart } = await signIn();
    await queryClient.fetchQuery(getRoutesQuery(api));
    server.isReachable = false;
    await queryClient.refetchQueries();

    const session = await restart();

    expect(session.initialUser).toEqual(buildUser());
    expect(
      session.queryClient.getQueryData(getRoutesQuery(api).queryKey)
    ).toEqual([buildRoute()]);
  });

  test('keeps the current user when the saved cache is gone', async () => {
    const { api, queryClient, restart } = await signIn();
    const expected = buildUser({ sharingEnabled: false });
    queryClient.setQueryData(getCurrentUserQuery(api).queryKey, expected);
    queryClient.clear();
    await flushPromises();

    expect((await restart()).initialUser).toEqual(expected);
  });
});

test('sign-out leaves nothing of the user, even after a late write', async () => {
  const { platform, manager, store } = await signIn();
  await store.setJson('reports', ['crash']);
  await platform.push.schedule({
    id: 'reminder',
    routeId: 'route-1',
    title: '',
    body: '',
    fireAtMs: 1,
  });
  await manager.signOut();
  await store.setJson('reports', ['late']);
  await flushPromises();

  expect([...platform.keyValueStore.items]).toEqual([]);
  expect(platform.tokenStore.tokens).toBeNull();
  expect(platform.push.scheduledReminders).toEqual([]);
});

test('sign-out asks the server to revoke the refresh token', async () => {
  const { server, manager } = await signIn();
  await manager.signOut();
  await flushPromises();
  expect(server.listRequests('POST /auth/logout')).toMatchObject([
    { body: { refreshToken: TEST_TOKENS.refreshToken } },
  ]);
});
