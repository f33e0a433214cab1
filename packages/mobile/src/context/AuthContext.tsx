// The sign-in state, and the signed-in user's client, cache and storage.
import { QueryClientProvider, useQuery } from '@tanstack/react-query';
import {
  type PropsWithChildren,
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
} from 'react';

import type { ApiClient } from '../services/ApiClient';
import { getCurrentUserQuery } from '../services/currentUser';
import { HttpClient } from '../services/HttpClient';
import {
  connectQueryManagers,
  createQueryClient,
} from '../services/queryCache';
import type { Schemas } from '../services/schemas';
import {
  SessionManager,
  type SessionState,
  type UserSession,
} from '../services/SessionManager';
import { createRequiredContext } from './createRequiredContext';
import { usePlatform } from './PlatformContext';

interface Auth extends Pick<SessionManager, 'signIn' | 'signOut'> {
  state: SessionState;
  /** For the calls that need no sign-in. */
  publicApi: HttpClient;
}

const [AuthContext, useAuth] = createRequiredContext<Auth>('AuthProvider');
const [SessionContext, useSession] =
  createRequiredContext<UserSession>('SessionContext');
export { SessionContext, useAuth, useSession };

export function AuthProvider({ children }: PropsWithChildren) {
  const platform = usePlatform();
  const [manager] = useState(() => new SessionManager(platform));
  const [publicApi] = useState(() => new HttpClient(platform.apiUrl));
  const [publicQueryClient] = useState(createQueryClient);
  const state = useSyncExternalStore(manager.subscribe, manager.getState);

  useEffect(() => {
    connectQueryManagers(platform);
    void manager.restore();
  }, [manager, platform]);

  const auth = useMemo(
    () => ({
      state,
      publicApi,
      signIn: manager.signIn,
      signOut: manager.signOut,
    }),
    [state, publicApi, manager]
  );
  return (
    <AuthContext value={auth}>
      <QueryClientProvider client={publicQueryClient}>
        {children}
      </QueryClientProvider>
    </AuthContext>
  );
}

export function useApi(): ApiClient {
  return useSession().api;
}

export function useUser(): Schemas['User'] {
  const { api, initialUser } = useSession();
  return useQuery(getCurrentUserQuery(api)).data ?? initialUser;
}
