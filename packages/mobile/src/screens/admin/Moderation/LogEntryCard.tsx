// One decision in the log.
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Eraser from 'lucide-react-native/icons/eraser';
import Trash2 from 'lucide-react-native/icons/trash-2';
import UserCheck from 'lucide-react-native/icons/user-check';

import { Card, IconDisc, ListRow } from '../../../components';
import { INCIDENT_LABELS } from '../../../helpers/incidentLabels';
import { formatDay, formatTime } from '../../../helpers/time';
import { useNow } from '../../../hooks/useNow';
import { useStackNavigation } from '../../../navigation/stack';
import type { Schemas } from '../../../services/schemas';
import { formatUserName } from './labels';

const ACTIONS = {
  keep: { verb: 'Kept', icon: Check, tone: 'success' },
  remove: { verb: 'Removed', icon: Trash2, tone: 'danger' },
  clear: { verb: 'Cleared', icon: Eraser, tone: 'action' },
  suspend: { verb: 'Suspended', icon: Ban, tone: 'danger' },
  reinstate: { verb: 'Reinstated', icon: UserCheck, tone: 'success' },
} as const;

interface LogEntryCardProps {
  entry: Schemas['ModerationLogEntry'];
}

function describeSubject({
  action,
  incidentType,
  userId,
  userDisplayName,
}: Schemas['ModerationLogEntry']): string {
  const userName = userId && formatUserName(userId, userDisplayName);
  if (action === 'suspend' || action === 'reinstate')
    return userName ?? 'a deleted account';
  const report = incidentType
    ? `${INCIDENT_LABELS[incidentType].toLowerCase()} report`
    : 'a report';
  return userName ? `${report} from ${userName}` : report;
}

export function LogEntryCard({ entry }: LogEntryCardProps) {
  const navigation = useStackNavigation();
  const nowMs = useNow();
  const { verb, icon, tone } = ACTIONS[entry.action];
  const { incidentId, createdAt } = entry;
  return (
    <Card isList>
      <ListRow
        leading={<IconDisc icon={icon} tone={tone} size={34} />}
        title={`${verb} ${describeSubject(entry)}`}
        subtitle={`${formatDay(createdAt, nowMs)}, ${formatTime(createdAt)}\nBy ${entry.moderatorEmail ?? 'a former moderator'}`}
        onPress={
          incidentId
            ? () => navigation.navigate('ModerationCase', { incidentId })
            : undefined
        }
      />
    </Card>
  );
}
