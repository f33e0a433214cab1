// The screens of a drive and of the spoken report.
import { AudioReportScreen } from '../screens/main/AudioReport/AudioReportScreen';
import { DriveScreen } from '../screens/main/Drive/DriveScreen';
import { TripSummaryScreen } from '../screens/main/TripSummary/TripSummaryScreen';
import { Stack } from './stack';

export type DriveParamList = {
  Drive: undefined;
  TripSummary: { tripId: string };
  AudioReport: { routeId: string };
};

export function renderDriveScreens() {
  return (
    <Stack.Group
      screenOptions={{ animation: 'slide_from_bottom', gestureEnabled: false }}
    >
      <Stack.Screen name="Drive" component={DriveScreen} />
      <Stack.Screen
        name="TripSummary"
        component={TripSummaryScreen}
        options={{ animation: 'fade' }}
      />
      <Stack.Screen name="AudioReport" component={AudioReportScreen} />
    </Stack.Group>
  );
}
