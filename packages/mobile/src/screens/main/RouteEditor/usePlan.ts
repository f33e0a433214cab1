// The waypoints of a planned route, and the path that the server suggests.
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

import { useApi } from '../../../context/AuthContext';
import { suggestPath } from '../../../services/roads';
import type { Schemas } from '../../../services/schemas';

export const MAX_WAYPOINT_COUNT = 10;

/** A start, stop or end, which is undefined until the user has chosen it. */
export type WaypointSlot = Schemas['Waypoint'] | undefined;

export type DraftPath = Pick<
  Schemas['Route'],
  'geometry' | 'segmentIds' | 'lengthMi' | 'estimateMin' | 'mainRoads'
> & { offNetworkMi?: number };

interface PlanOptions {
  /** The route being edited. Its path stays until a waypoint changes. */
  savedRoute: Schemas['Route'] | undefined;
  initialWaypoints: Schemas['Waypoint'][] | undefined;
  shouldSuggestAtOnce: boolean;
  /** Routes that a path without stops must differ from. */
  avoidRouteIds: string[];
  onSuggested: (path: DraftPath) => void;
}

export type Plan = ReturnType<typeof usePlan>;

export function usePlan({
  savedRoute,
  initialWaypoints,
  shouldSuggestAtOnce,
  avoidRouteIds,
  onSuggested,
}: PlanOptions) {
  const api = useApi();
  const [editedSlots, setEditedSlots] = useState<WaypointSlot[]>();
  const slots = editedSlots ??
    savedRoute?.waypoints ??
    initialWaypoints ?? [undefined, undefined];
  const waypoints = slots.filter(slot => slot !== undefined);
  const suggestion = useMutation({
    mutationFn: () =>
      suggestPath(api, waypoints, waypoints.length === 2 ? avoidRouteIds : []),
  });
  const savedPath =
    !editedSlots && savedRoute?.mode === 'planned' ? savedRoute : undefined;
  const path: DraftPath | undefined = suggestion.data ?? savedPath;

  const requestPath = () =>
    suggestion.mutate(undefined, { onSuccess: onSuggested });
  const requestInitialPath = useEffectEvent(() => {
    if (shouldSuggestAtOnce) requestPath();
  });
  useEffect(() => requestInitialPath(), []);

  function updateSlots(update: (slots: WaypointSlot[]) => WaypointSlot[]) {
    setEditedSlots(current => update(current ?? slots));
    suggestion.reset();
  }

  return {
    slots,
    waypoints,
    path,
    isEdited: editedSlots !== undefined,
    isComplete: waypoints.length === slots.length,
    isSuggesting: suggestion.isPending,
    error: suggestion.error,
    requestPath,
    setWaypoint: (index: number, waypoint: Schemas['Waypoint']) =>
      updateSlots(current =>
        current.map((slot, i) => (i === index ? waypoint : slot))
      ),
    addStop: (waypoint: Schemas['Waypoint']) =>
      updateSlots(current => [
        ...current.slice(0, -1),
        waypoint,
        current.at(-1),
      ]),
    removeWaypoint: (index: number) =>
      updateSlots(current => current.filter((_, i) => i !== index)),
    swapWithNext: (index: number) =>
      updateSlots(current => [
        ...current.slice(0, index),
        current[index + 1],
        current[index],
        ...current.slice(index + 2),
      ]),
  };
}
