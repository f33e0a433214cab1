// The notifications switch and the way to the departure reminders.
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';

import {
  Card,
  Divider,
  ListRow,
  Notice,
  SectionLabel,
  SwitchRow,
} from '../../../components';
import { ExactAlarmNotice } from '../../../components/ExactAlarmNotice';
import { usePlatform } from '../../../context/PlatformContext';
import { usePermission } from '../../../hooks/usePermission';
import { useReminders } from '../../../hooks/useReminders';
import { useUserSettings } from '../../../hooks/useUpdateUser';
import { useStackNavigation } from '../../../navigation/stack';

export function NotificationsSection() {
  const navigation = useStackNavigation();
  const permission = usePermission(usePlatform().push);
  const { settings, changeSettings } = useUserSettings();
  const reminderCount = useReminders().data?.length;

  function setNotificationsEnabled(notificationsEnabled: boolean) {
    changeSettings({ notificationsEnabled });
    if (notificationsEnabled) void permission.request();
  }

  return (
    <>
      <SectionLabel>Before you leave</SectionLabel>
      <Card isList>
        <SwitchRow
          icon={Bell}
          title="Notifications"
          subtitle="Only for reminders that you set"
          value={settings.notificationsEnabled}
          onChange={setNotificationsEnabled}
        />
        <Divider />
        <ListRow
          icon={AlarmClock}
          title="Departure reminders"
          value={reminderCount === 0 ? 'None' : reminderCount?.toString()}
          onPress={() => navigation.navigate('Reminders')}
        />
      </Card>
      {settings.notificationsEnabled && permission.isDenied && (
        <Notice
          icon={BellOff}
          title="Your phone blocks Covey’s notifications"
          message="Reminders won’t show until you allow them."
          action={{
            label: 'Open notification settings',
            onPress: permission.openSettings,
          }}
        />
      )}
      {settings.notificationsEnabled && !!reminderCount && <ExactAlarmNotice />}
    </>
  );
}
