// The screens that create, show and compare routes.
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
  return <Stack.Group>{null}</Stack.Group>;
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

export const HomeTab = () => null;
