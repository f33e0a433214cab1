// One incident over the traffic around it, with the user's vote and flag.
import { useQuery, useQueryClient } from '@tanstack/react-query';
import EyeOff from 'lucide-react-native/icons/eye-off';

import {
  buildIncidentMarkers,
  EmptyState,
  fitCamera,
  MapSheetLayout,
  OfflineBanner,
  QueryState,
  ThemedMap,
} from '../../../components';
import { SuspendedNotice } from '../../../components/account/SuspendedNotice';
import { useApi, useUser } from '../../../context/AuthContext';
import { useAreaTraffic } from '../../../hooks/useAreaTraffic';
import type { ScreenProps } from '../../../navigation/types';
import { hasErrorStatus } from '../../../services/apiError';
import {
  findListedIncident,
  getIncidentQuery,
} from '../../../services/incidents';
import { FlagButton } from './FlagButton';
import { IncidentFacts } from './IncidentFacts';
import { useIncidentActions } from './useIncidentActions';
import { VoteButtons } from './VoteButtons';

const SHEET_HEIGHT = 350;
const MAP_ZOOM = 12.5;
const MARKER_SIZE = 48;

export function IncidentDetailScreen({ route }: ScreenProps<'IncidentDetail'>) {
  const { incidentId } = route.params;
  const queryClient = useQueryClient();
  const query = useQuery(getIncidentQuery(useApi(), incidentId));
  const { vote, flag } = useIncidentActions(incidentId);
  const { lines, setViewport } = useAreaTraffic();
  const { suspended } = useUser();

  const isRemoved = hasErrorStatus(query.error, 404);
  const incident = isRemoved
    ? undefined
    : (query.data ?? findListedIncident(queryClient, incidentId));
  const viewer = query.data?.viewer;
  const canRespond = incident?.status === 'active' && !suspended;
  const canFlag =
    canRespond &&
    incident.source === 'community' &&
    viewer?.isReporter === false;

  function renderContent() {
    if (isRemoved) {
      return (
        <EmptyState
          icon={EyeOff}
          title="This report is no longer shown"
          message="Drivers flagged it, or a moderator removed it."
        />
      );
    }
    if (!incident) return <QueryState query={query}>{() => null}</QueryState>;
    return (
      <>
        <IncidentFacts
          incident={incident}
          isReporter={viewer?.isReporter ?? false}
          action={
            canFlag && (
              <FlagButton hasFlagged={viewer.hasFlagged} onFlag={flag.mutate} />
            )
          }
        />
        <OfflineBanner updatedAtMs={query.dataUpdatedAt} />
        <SuspendedNotice />
      </>
    );
  }

  return (
    <MapSheetLayout
      sheetHeight={SHEET_HEIGHT}
      renderMap={padding => (
        <ThemedMap
          accessibilityLabel="Map of the incident"
          camera={
            incident
              ? {
                  mode: 'center',
                  center: { lat: incident.lat, lng: incident.lng },
                  zoom: MAP_ZOOM,
                  padding,
                }
              : fitCamera([], padding)
          }
          lines={lines}
          markers={buildIncidentMarkers(
            incident ? [incident] : [],
            undefined,
            MARKER_SIZE
          )}
          onViewportChange={setViewport}
        />
      )}
      footer={
        canRespond && (
          <VoteButtons
            currentVote={viewer?.vote}
            pendingVote={vote.isPending ? vote.variables : undefined}
            onVote={vote.mutate}
          />
        )
      }
    >
      {renderContent()}
    </MapSheetLayout>
  );
}
