// Saves changes to the signed-in user.
import { useMutation, useMutationState, useQuery } from '@tanstack/react-query';

import { useSession } from '../context/AuthContext';
import { useErrorToast } from '../context/ToastContext';
import { updateUser } from '../services/account';
import { getCurrentUserQuery } from '../services/currentUser';
import type { Schemas } from '../services/schemas';

const UPDATE_KEY = 'updateUser';

export function useUpdateUser() {
  const { api, queryClient } = useSession();
  const { queryKey } = getCurrentUserQuery(api);
  return useMutation({
    mutationKey: [UPDATE_KEY],
    // Updates in one scope reach the server in order.
    scope: { id: UPDATE_KEY },
    mutationFn: (update: Schemas['UserUpdate']) => updateUser(api, update),
    onSuccess: async user => {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, user);
    },
  });
}

/** Shows a change at once. When the save fails, the saved value returns with a toast. */
export function useUserSettings() {
  const { api, initialUser } = useSession();
  // Another phone may have changed the settings since they were cached.
  const { data: savedUser = initialUser } = useQuery({
    ...getCurrentUserQuery(api),
    refetchOnMount: 'always',
  });
  const showError = useErrorToast();
  const { mutateAsync } = useUpdateUser();
  const pendingUpdates = useMutationState({
    filters: { mutationKey: [UPDATE_KEY], status: 'pending' },
    select: mutation => mutation.state.variables as Schemas['UserUpdate'],
  });
  const settings = pendingUpdates.reduce<Schemas['User']>(
    (user, update) => ({ ...user, ...update }),
    savedUser
  );
  const changeSettings = (update: Schemas['UserUpdate']) =>
    void mutateAsync(update).catch(showError);
  return { settings, changeSettings };
}
