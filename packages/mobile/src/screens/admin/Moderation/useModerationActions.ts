// A moderator's actions, with their confirmations and results.
import { useMutation } from '@tanstack/react-query';

import { useSession } from '../../../context/AuthContext';
import { useConfirm } from '../../../context/ConfirmContext';
import { useErrorToast, useToast } from '../../../context/ToastContext';
import {
  decideCase,
  MODERATION_KEY,
  REMOVAL_PENALTY,
  setSuspension,
} from '../../../services/moderation';
import type { Schemas } from '../../../services/schemas';
import { formatUserName } from './labels';

type Decision = Schemas['CaseDecision'];

const DECISION_RESULTS: Record<Decision, string> = {
  keep: 'Report kept',
  remove: 'Report removed',
  clear: 'Report cleared',
};

/** These decisions cannot be undone. */
const CONFIRMATIONS = {
  remove: {
    title: 'Remove this report?',
    message: `Drivers won’t see it again, and its reporter loses ${REMOVAL_PENALTY} trust.`,
    confirmLabel: 'Remove report',
  },
  clear: {
    title: 'Clear this report?',
    message: 'Drivers won’t see it again. Its reporter’s trust stays the same.',
    confirmLabel: 'Clear report',
  },
};

/** Also refetches after a failure, because another moderator may have acted first. */
function useMutationCallbacks() {
  const { queryClient } = useSession();
  const showError = useErrorToast();
  return {
    onError: showError,
    onSettled: () =>
      queryClient.invalidateQueries({ queryKey: MODERATION_KEY }),
  };
}

export function useDecision(incidentId: string, onDecided?: () => void) {
  const { api } = useSession();
  const confirm = useConfirm();
  const showToast = useToast();
  const mutation = useMutation({
    ...useMutationCallbacks(),
    mutationFn: (decision: Decision) => decideCase(api, incidentId, decision),
    onSuccess: (_, decision) =>
      showToast(DECISION_RESULTS[decision], 'success'),
  });

  async function decide(decision: Decision) {
    const isConfirmed =
      decision === 'keep' ||
      (await confirm({ ...CONFIRMATIONS[decision], isDestructive: true }));
    if (isConfirmed) mutation.mutate(decision, { onSuccess: onDecided });
  }

  /** Returns the props of the button for `decision`. */
  return (decision: Decision) => ({
    isDisabled: mutation.isPending,
    isLoading: mutation.isPending && mutation.variables === decision,
    onPress: () => void decide(decision),
  });
}

/** Returns the props of the button that suspends or reinstates `user`. */
export function useSuspensionToggle(user: Schemas['Reporter']) {
  const { api } = useSession();
  const confirm = useConfirm();
  const showToast = useToast();
  const name = formatUserName(user.id, user.displayName);
  const mutation = useMutation({
    ...useMutationCallbacks(),
    mutationFn: (isSuspended: boolean) =>
      setSuspension(api, user.id, isSuspended),
    onSuccess: (_, isSuspended) =>
      showToast(
        `${name} is ${isSuspended ? 'suspended' : 'reinstated'}`,
        'success'
      ),
  });

  async function toggleSuspension() {
    const isConfirmed =
      user.suspended ||
      (await confirm({
        title: `Suspend ${name}?`,
        message:
          'They keep their routes and alerts, but can’t report, vote, flag or share speeds until reinstated.',
        confirmLabel: 'Suspend',
        isDestructive: true,
      }));
    if (isConfirmed) mutation.mutate(!user.suspended);
  }

  return {
    label: user.suspended ? 'Reinstate user' : 'Suspend user',
    isLoading: mutation.isPending,
    onPress: () => void toggleSuspension(),
  };
}
