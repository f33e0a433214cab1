// The words that users see for incidents.
import type { Schemas } from '../services/schemas';

export const INCIDENT_LABELS: Record<Schemas['IncidentType'], string> = {
  crash: 'Crash',
  stalledVehicle: 'Stalled vehicle',
  debris: 'Debris',
  roadwork: 'Roadwork',
  police: 'Police',
  heavySlowdown: 'Heavy slowdown',
  weatherHazard: 'Weather hazard',
};

export const INCIDENT_TYPES = Object.keys(
  INCIDENT_LABELS
) as Schemas['IncidentType'][];

/** The label of the type, or "Road closed" or "Ramp closed" for a closure. */
export function getIncidentLabel(
  incident: Pick<Schemas['Incident'], 'type' | 'isClosure' | 'road'>
): string {
  if (!incident.isClosure) return INCIDENT_LABELS[incident.type];
  return incident.road.roadClass === 'ramp' ? 'Ramp closed' : 'Road closed';
}
