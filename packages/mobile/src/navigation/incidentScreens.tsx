// The Traffic tab and the screens of incidents.
import { IncidentDetailScreen } from '../screens/main/IncidentDetail/IncidentDetailScreen';
import { Stack } from './stack';

export { TrafficScreen as TrafficTab } from '../screens/main/Traffic/TrafficScreen';

export type IncidentParamList = {
  IncidentDetail: { incidentId: string };
};

export function renderIncidentScreens() {
  return (
    <Stack.Group>
      <Stack.Screen name="IncidentDetail" component={IncidentDetailScreen} />
    </Stack.Group>
  );
}
