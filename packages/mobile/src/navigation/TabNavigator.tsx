// The three tabs.
import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import House from 'lucide-react-native/icons/house';
import Map from 'lucide-react-native/icons/map';
import Settings from 'lucide-react-native/icons/settings';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useReminderNotifications } from '../hooks/useReminderNotifications';
import { HomeScreen } from '../screens/main/Home/HomeScreen';
import { typography, useTheme } from '../theme';
import { SettingsTab } from './accountScreens';
import { TrafficTab } from './incidentScreens';
import type { TabParamList } from './types';

const TAB_BAR_HEIGHT = 58;

const Tab = createBottomTabNavigator<TabParamList>();

function buildTabOptions(Glyph: LucideIcon): BottomTabNavigationOptions {
  return { tabBarIcon: ({ color }) => <Glyph size={24} color={color} /> };
}

export function TabNavigator() {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  // The tabs stay mounted under every other screen of a signed-in user.
  useReminderNotifications();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        // The bar's height is fixed.
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: typography.micro,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      <Tab.Screen
        name="Home"
        component={HomeScreen}
        options={buildTabOptions(House)}
      />
      <Tab.Screen
        name="Traffic"
        component={TrafficTab}
        options={buildTabOptions(Map)}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsTab}
        options={buildTabOptions(Settings)}
      />
    </Tab.Navigator>
  );
}
