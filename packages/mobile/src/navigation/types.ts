// The names and parameters of all screens.
import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { AccountParamList } from './accountScreens';
import type { AdParamList } from './adScreens';
import type { CommunityParamList } from './communityScreens';
import type { DriveParamList } from './driveScreens';
import type { IncidentParamList } from './incidentScreens';
import type { RouteParamList } from './routeScreens';

export type TabParamList = {
  Home: undefined;
  Traffic: undefined;
  Settings: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & AccountParamList &
  AdParamList &
  CommunityParamList &
  DriveParamList &
  IncidentParamList &
  RouteParamList;

export type ScreenProps<Name extends keyof StackParamList> =
  NativeStackScreenProps<StackParamList, Name>;

export type StackNavigation = NativeStackNavigationProp<StackParamList>;
