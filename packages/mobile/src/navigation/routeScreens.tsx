// The screens that create, show and compare routes.
import { AlternatesScreen } from '../screens/main/Alternates/AlternatesScreen';
import { CompareScreen } from '../screens/main/Compare/CompareScreen';
import { RemindersScreen } from '../screens/main/Reminders/RemindersScreen';
import { RouteDetailScreen } from '../screens/main/RouteDetail/RouteDetailScreen';
import { RouteEditorScreen } from '../screens/main/RouteEditor/RouteEditorScreen';
import type { Schemas } from '../services/schemas';
import { Stack } from './stack';

export type RouteParamList = {
  RouteEditor: RouteEditorParams | undefined;
  RouteDetail: { routeId: string };
  Alternates: { routeId: string };
  Compare: { groupId: string };
  Reminders: { routeId?: string } | undefined;
};

export function renderRouteScreens() {
  return (
    <Stack.Group>
      <Stack.Screen name="RouteEditor" component={RouteEditorScreen} />
      <Stack.Screen name="RouteDetail" component={RouteDetailScreen} />
      <Stack.Screen name="Alternates" component={AlternatesScreen} />
      <Stack.Screen name="Compare" component={CompareScreen} />
      <Stack.Screen name="Reminders" component={RemindersScreen} />
    </Stack.Group>
  );
}

export interface RouteEditorParams {
  /** Edits this saved route instead of creating one. */
  routeId?: string;
  mode?: Schemas['RouteMode'];
  /** A start, stops and an end, for which a path is suggested at once. */
  waypoints?: Schemas['Waypoint'][];
  name?: string;
  /** Saves the new route into the group of this one. */
  alternateOfRouteId?: string;
}
