// Offers Android's "Alarms & reminders" setting while reminders can be late.
import { useQuery } from '@tanstack/react-query';
import ClockAlert from 'lucide-react-native/icons/clock-alert';

import { usePlatform } from '../context/PlatformContext';
import { TRANSIENT_QUERY } from '../services/queryCache';
import { Notice } from './Notice';

export function ExactAlarmNotice() {
  const { push } = usePlatform();
  const { data: canScheduleExactly = true } = useQuery({
    ...TRANSIENT_QUERY,
    queryKey: ['canScheduleExactly'],
    queryFn: () => push.canScheduleExactly(),
    // The user returns from the system settings with the new value.
    staleTime: 0,
  });
  if (canScheduleExactly) return null;
  return (
    <Notice
      icon={ClockAlert}
      title="Reminders can come late"
      message="Allow alarms and reminders so they arrive right on time."
      action={{
        label: 'Allow on-time reminders',
        onPress: () => void push.openExactAlarmSettings(),
      }}
    />
  );
}
