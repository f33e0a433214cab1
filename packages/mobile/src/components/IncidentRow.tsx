// An incident in a list: what and where, then its age and its source.
import { formatRoad, joinDetails } from '../helpers/format';
import { getIncidentLabel } from '../helpers/incidentLabels';
import { formatAge } from '../helpers/time';
import { useNow } from '../hooks/useNow';
import type { Schemas } from '../services/schemas';
import { IncidentIcon } from './IncidentIcon';
import { ListRow, type ListRowProps } from './ListRow';

interface IncidentRowProps extends Partial<ListRowProps> {
  incident: Schemas['Incident'];
}

export function IncidentRow({ incident, ...rowProps }: IncidentRowProps) {
  const nowMs = useNow();
  return (
    <ListRow
      leading={
        <IncidentIcon type={incident.type} isClosure={incident.isClosure} />
      }
      title={joinDetails(getIncidentLabel(incident), formatRoad(incident.road))}
      subtitle={joinDetails(
        incident.road.roadClass === 'ramp' && !incident.isClosure && 'Ramp',
        incident.road.crossStreet,
        incident.source === 'public'
          ? 'Official report'
          : formatAge(incident.createdAt, nowMs),
        incident.confirms > 0 && `${incident.confirms} confirmed`
      )}
      {...rowProps}
    />
  );
}
