// Signs in and out, and builds the objects that live as long as one sign-in.
import { type QueryClient, QueryObserver } from '@tanstack/react-query';

import type { PlatformServices, Tokens, Unsubscribe } from '../platform';
import { Emitter } from '../platform/Emitter';
import { ApiClient } from './ApiClient';
import { getCurrentUserQuery } from './currentUser';
import { createQueryClient } from './queryCache';
import { persistQueryCache } from './queryPersistence';
import type { Schemas } from './schemas';
import { UserStore } from './UserStore';

const USER_KEY = 'account';

export interface UserSession {
  /** The user at the start of the session. `useUser` has the current values. */
  initialUser: Schemas['User'];
  /** A magic link asked for a new password. False after a restart. */
  shouldSetPassword: boolean;
  api: ApiClient;
  queryClient: QueryClient;
  store: UserStore;
}

export type SessionState =
  | { status: 'restoring' }
  | { status: 'signedOut'; isExpired: boolean }
  | { status: 'signedIn'; session: UserSession };

export class SessionManager {
  private state: SessionState = { status: 'restoring' };
  private subscriptions: Unsubscribe[] = [];
  private readonly changes = new Emitter<void>();

  constructor(private readonly platform: PlatformServices) {}

  subscribe = this.changes.subscribe;
  getState = (): SessionState => this.state;

  /** Resumes the saved sign-in. It needs no network when the user is cached. */
  async restore(): Promise<void> {
    try {
      const tokens = await this.platform.tokenStore.getTokens();
      if (tokens) return await this.openSession(tokens);
    } catch {
      // Unreadable storage leaves the user at Welcome; a sign-in replaces it.
    }
    this.setState({ status: 'signedOut', isExpired: false });
  }

  signIn = async ({
    accessToken,
    refreshToken,
    user,
    shouldSetPassword,
  }: Schemas['Session']): Promise<void> => {
    await this.endSession(false);
    const tokens = { accessToken, refreshToken };
    await this.platform.tokenStore.setTokens(tokens);
    await this.openSession(tokens, user, shouldSetPassword);
  };

  signOut = (): Promise<void> => this.endSession(false);

  private async openSession(
    tokens: Tokens,
    knownUser?: Schemas['User'],
    shouldSetPassword = false
  ): Promise<void> {
    const api = new ApiClient(this.platform, tokens);
    const store = new UserStore(this.platform.keyValueStore);
    // The iOS keychain outlives a reinstallation, and the cached user does not.
    const initialUser =
      knownUser ??
      (await store.getJson<Schemas['User']>(USER_KEY)) ??
      (await api.get<Schemas['User']>('/me'));
    await store.setJson(USER_KEY, initialUser);

    const queryClient = createQueryClient();
    const { queryKey } = getCurrentUserQuery(api);
    this.subscriptions = [
      await persistQueryCache(queryClient, store),
      persistUser(api, queryClient, store),
      api.sessionExpirations.subscribe(() => void this.endSession(true)),
      api.permissionDenials.subscribe(
        () =>
          void queryClient.invalidateQueries(
            { queryKey },
            { cancelRefetch: false }
          )
      ),
    ];
    if (!queryClient.getQueryData(queryKey)) {
      queryClient.setQueryData(queryKey, initialUser, {
        updatedAt: knownUser ? undefined : 0,
      });
    }
    this.setState({
      status: 'signedIn',
      session: { initialUser, shouldSetPassword, api, queryClient, store },
    });
  }

  /** Removes everything of the last user from the device. */
  private async endSession(isExpired: boolean): Promise<void> {
    const session =
      this.state.status === 'signedIn' ? this.state.session : undefined;
    if (session) {
      this.subscriptions.forEach(unsubscribe => unsubscribe());
      // Offline, the refresh token is not revoked, but no copy of it remains.
      session.api.close().catch(() => undefined);
      this.setState({ status: 'signedOut', isExpired });
    }
    const store = session?.store ?? new UserStore(this.platform.keyValueStore);
    await Promise.all([
      this.platform.tokenStore.clearTokens(),
      store.erase(),
      this.platform.push.cancelAll(),
    ]);
    session?.queryClient.clear();
  }

  private setState(state: SessionState): void {
    this.state = state;
    this.changes.emit();
  }
}

/** Keeps the stored user current, because it outlives a discarded query cache. */
function persistUser(
  api: ApiClient,
  queryClient: QueryClient,
  store: UserStore
): Unsubscribe {
  return new QueryObserver(queryClient, {
    ...getCurrentUserQuery(api),
    enabled: false,
    notifyOnChangeProps: ['data'],
  }).subscribe(({ data: user }) => {
    if (user) store.setJson(USER_KEY, user).catch(() => undefined);
  });
}
