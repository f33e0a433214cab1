// The screens of a drive and of the spoken report.
import { Stack } from './stack';

export type DriveParamList = {
  Drive: undefined;
  TripSummary: { tripId: string };
  AudioReport: { routeId: string };
};

export function renderDriveScreens() {
  return <Stack.Group>{null}</Stack.Group>;
}
