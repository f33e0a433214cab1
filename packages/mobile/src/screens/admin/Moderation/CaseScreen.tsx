// The evidence on one report, and the decisions that a moderator can take.
import { useQuery } from '@tanstack/react-query';

import {
  Button,
  buildIncidentMarkers,
  fitCamera,
  MapSheetLayout,
  OfflineBanner,
  QueryState,
  ThemedMap,
} from '../../../components';
import { useApi } from '../../../context/AuthContext';
import type { ScreenProps } from '../../../navigation/types';
import { getModerationCaseQuery } from '../../../services/moderation';
import { CaseEvidence } from './CaseEvidence';
import { DecisionButtons } from './DecisionButtons';
import { useDecision } from './useModerationActions';

export function CaseScreen({
  route,
  navigation,
}: ScreenProps<'ModerationCase'>) {
  const { incidentId } = route.params;
  const query = useQuery(getModerationCaseQuery(useApi(), incidentId));
  const getButtonProps = useDecision(incidentId, () => navigation.goBack());
  const incident = query.data?.case.incident;
  const incidents = incident ? [incident] : [];

  return (
    <MapSheetLayout
      sheetShare={0.66}
      renderMap={padding => (
        <ThemedMap
          accessibilityLabel="Map of the report"
          camera={fitCamera(incidents, padding)}
          markers={buildIncidentMarkers(incidents)}
        />
      )}
      footer={
        incident &&
        incident.status !== 'removed' && (
          <>
            <DecisionButtons getButtonProps={getButtonProps} />
            {incident.status === 'active' && (
              <Button
                label="Clear without penalty"
                variant="plain"
                size="compact"
                {...getButtonProps('clear')}
              />
            )}
          </>
        )
      }
    >
      <OfflineBanner updatedAtMs={query.dataUpdatedAt} subject="This report" />
      <QueryState query={query}>
        {detail => <CaseEvidence detail={detail} />}
      </QueryState>
    </MapSheetLayout>
  );
}
