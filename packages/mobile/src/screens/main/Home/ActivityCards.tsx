// Leads back to a drive or a recording that continues outside its screen.
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Navigation from 'lucide-react-native/icons/navigation';

import { Card, ListRow } from '../../../components';
import { useRecording } from '../../../context/RecordingContext';
import type { DriveState } from '../../../drive/types';
import { formatMiles } from '../../../helpers/format';
import { useDriveSelector } from '../../../hooks/useDriveSelector';
import { useStackNavigation } from '../../../navigation/stack';

const selectRouteName = (state: DriveState) => state.active.route.name;

export function ActiveDriveCard() {
  const navigation = useStackNavigation();
  const routeName = useDriveSelector(selectRouteName);
  if (!routeName) return null;
  return (
    <Card isList isSelected>
      <ListRow
        icon={Navigation}
        title="Back to your drive"
        subtitle={routeName}
        onPress={() => navigation.navigate('Drive')}
      />
    </Card>
  );
}

export function RecordingCard() {
  const navigation = useStackNavigation();
  const recording = useRecording();
  if (!recording) return null;
  const length = formatMiles(recording.trace.lengthMi);
  return (
    <Card isList isSelected>
      <ListRow
        icon={CircleDot}
        title={
          recording.isRunning ? 'Recording your route' : 'Finish your recording'
        }
        subtitle={
          recording.isRunning ? `${length} so far` : `${length}, not saved yet`
        }
        onPress={() =>
          navigation.navigate('RouteEditor', {
            ...recording.target,
            mode: 'recorded',
          })
        }
      />
    </Card>
  );
}
