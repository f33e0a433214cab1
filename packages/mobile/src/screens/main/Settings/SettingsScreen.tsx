// The Settings tab.
import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Users from 'lucide-react-native/icons/users';

import {
  Card,
  Divider,
  ListRow,
  Screen,
  SectionLabel,
  SegmentedControl,
  SwitchRow,
} from '../../../components';
import { HomeAndWorkCard } from '../../../components/account/HomeAndWorkCard';
import { StaffSection } from '../../../components/account/StaffSection';
import { SuspendedNotice } from '../../../components/account/SuspendedNotice';
import {
  type ThemePreference,
  useThemePreference,
} from '../../../context/ThemeContext';
import { useUserSettings } from '../../../hooks/useUpdateUser';
import { useStackNavigation } from '../../../navigation/stack';
import { AccountSection } from './AccountSection';
import { AlertsSection } from './AlertsSection';
import { NotificationsSection } from './NotificationsSection';
import { ProfileCard } from './ProfileCard';

const THEME_OPTIONS: { value: ThemePreference; label: string }[] = [
  { value: 'system', label: 'Automatic' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function SettingsScreen() {
  const navigation = useStackNavigation();
  const { settings, changeSettings } = useUserSettings();
  const { preference, setPreference } = useThemePreference();

  return (
    <Screen title="Settings" isTitleLarge>
      <SuspendedNotice />
      <ProfileCard />
      <StaffSection />
      <AlertsSection />

      <SectionLabel>Community</SectionLabel>
      <Card isList>
        <SwitchRow
          icon={Users}
          title="Share my speed"
          subtitle={
            settings.sharingEnabled
              ? 'Only during a drive'
              : 'You still get every alert'
          }
          value={settings.sharingEnabled}
          onChange={sharingEnabled => changeSettings({ sharingEnabled })}
        />
        <Divider />
        <ListRow
          icon={ShieldCheck}
          title="What is shared"
          onPress={() => navigation.navigate('Privacy')}
        />
      </Card>

      <NotificationsSection />

      <SectionLabel>Places</SectionLabel>
      <HomeAndWorkCard />

      <SectionLabel>Appearance</SectionLabel>
      <SegmentedControl
        label="Appearance"
        options={THEME_OPTIONS}
        value={preference}
        onChange={setPreference}
      />

      <SectionLabel>About</SectionLabel>
      <Card isList>
        <ListRow
          icon={Info}
          title="Credits"
          onPress={() => navigation.navigate('Credits')}
        />
      </Card>

      <AccountSection />
    </Screen>
  );
}
