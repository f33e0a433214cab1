// The user's vote and flag on one incident.
import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useApi } from '../../../context/AuthContext';
import { usePlatform } from '../../../context/PlatformContext';
import { useErrorToast, useToast } from '../../../context/ToastContext';
import {
  flagIncident,
  getIncidentQuery,
  voteOnIncident,
} from '../../../services/incidents';
import type { Schemas } from '../../../services/schemas';

export function useIncidentActions(incidentId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  const { haptics } = usePlatform();
  const showToast = useToast();
  const showError = useErrorToast();
  const { queryKey } = getIncidentQuery(api, incidentId);

  const vote = useMutation({
    mutationFn: (choice: Schemas['Vote']) =>
      voteOnIncident(api, incidentId, choice),
    onSuccess: incident => {
      haptics.trigger('success');
      queryClient.setQueryData(queryKey, incident);
    },
    onError: showError,
  });
  const flag = useMutation({
    mutationFn: (reason: Schemas['FlagReason']) =>
      flagIncident(api, incidentId, reason),
    onSuccess: () => {
      showToast('Flagged. A moderator will take a look.', 'success');
      return queryClient.invalidateQueries({ queryKey });
    },
    onError: showError,
  });
  return { vote, flag };
}
