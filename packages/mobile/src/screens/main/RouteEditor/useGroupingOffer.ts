// Offers to make a new route an alternate of one with the same ends.
import { useConfirm } from '../../../context/ConfirmContext';
import { useErrorToast, useToast } from '../../../context/ToastContext';
import { findGroupingCandidate } from '../../../helpers/routeEnds';
import { listGroupMembers } from '../../../helpers/routeRanking';
import { useSaveRouteGroup } from '../../../hooks/useRouteMutations';
import type { Schemas } from '../../../services/schemas';

export function useGroupingOffer(routes: readonly Schemas['Route'][]) {
  const confirm = useConfirm();
  const showToast = useToast();
  const showError = useErrorToast();
  const saveGroup = useSaveRouteGroup();

  return async function offerGrouping(route: Schemas['Route']): Promise<void> {
    const candidate = findGroupingCandidate(route, routes);
    if (!candidate) return;
    const isAccepted = await confirm({
      title: 'Another way to the same place?',
      message: `“${route.name}” starts and ends where “${candidate.name}” does. Group them and Covey tells you which is faster.`,
      confirmLabel: 'Group as alternates',
      cancelLabel: 'Not now',
    });
    if (!isAccepted) return;
    try {
      const routeIds = [...listGroupMembers(candidate, routes), route].map(
        ({ id }) => id
      );
      await saveGroup.mutateAsync({ groupId: candidate.groupId, routeIds });
      showToast('Grouped as alternates', 'success');
    } catch (error) {
      showError(error);
    }
  };
}
