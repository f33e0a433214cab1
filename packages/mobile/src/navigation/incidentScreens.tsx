// The Traffic tab and the screens of incidents.
import { Stack } from './stack';

export type IncidentParamList = {
  IncidentDetail: { incidentId: string };
};

export function renderIncidentScreens() {
  return <Stack.Group>{null}</Stack.Group>;
}

export const TrafficTab = () => null;
