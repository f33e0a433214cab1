// The state of the Route Editor: its mode, its path, its form and saving.
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useApi } from '../../../context/AuthContext';
import { useRecorder, useRecording } from '../../../context/RecordingContext';
import { useErrorToast } from '../../../context/ToastContext';
import { setServerErrors } from '../../../helpers/formErrors';
import type { Point } from '../../../helpers/geometry';
import { listGroupMembers } from '../../../helpers/routeRanking';
import { useSaveRoute } from '../../../hooks/useRouteMutations';
import type { RouteEditorParams } from '../../../navigation/routeScreens';
import { useStackNavigation } from '../../../navigation/stack';
import { labelPoint } from '../../../services/roads';
import type { Schemas } from '../../../services/schemas';
import { useGroupingOffer } from './useGroupingOffer';
import { useLeaveGuard } from './useLeaveGuard';
import { type DraftPath, usePlan } from './usePlan';
import { useRecordingReview } from './useRecordingReview';
import { type RouteFormValues, useRouteForm } from './useRouteForm';

const DISCARD_QUESTION = {
  title: 'Discard your changes?',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};
const LEAVE_RECORDING_QUESTION = {
  title: 'Leave while recording?',
  message: 'Recording continues. Come back from Home to stop it.',
  confirmLabel: 'Leave',
  cancelLabel: 'Stay',
};

export function useRouteEditor(
  params: RouteEditorParams,
  routes: readonly Schemas['Route'][]
) {
  const api = useApi();
  const navigation = useStackNavigation();
  const showError = useErrorToast();
  const recorder = useRecorder();
  const savedRoute = routes.find(route => route.id === params.routeId);
  const baseRoute = routes.find(
    route => route.id === params.alternateOfRouteId
  );
  const alternates = baseRoute ? listGroupMembers(baseRoute, routes) : [];

  const [mode, setMode] = useState(
    params.mode ?? savedRoute?.mode ?? 'planned'
  );
  const form = useRouteForm(savedRoute ?? params, routes);
  const plan = usePlan({
    savedRoute,
    initialWaypoints: params.waypoints,
    shouldSuggestAtOnce: mode === 'planned' && !!params.waypoints,
    avoidRouteIds: alternates.map(route => route.id),
    onSuggested: suggestName,
  });

  // A pending recording can be saved as a new route from any editor, but it
  // replaces only the saved route that it was started for.
  const pendingRecording = useRecording();
  const isOwnRecording =
    !savedRoute || pendingRecording?.target.routeId === savedRoute.id;
  const recording =
    mode === 'recorded' && isOwnRecording ? pendingRecording : null;
  const review = useRecordingReview(recording);
  const savedRecording =
    savedRoute?.mode === 'recorded' ? savedRoute : undefined;
  const recordedPath = recording ? review.path : savedRecording;
  const path: DraftPath | undefined =
    mode === 'planned' ? plan.path : recordedPath;

  const hasChanges = form.formState.isDirty || plan.isEdited;
  const allowLeaving = useLeaveGuard(
    recording?.isRunning
      ? LEAVE_RECORDING_QUESTION
      : hasChanges
        ? DISCARD_QUESTION
        : undefined
  );
  const saveRoute = useSaveRoute(savedRoute?.id);
  const offerGrouping = useGroupingOffer(routes);
  const labeling = useMutation({
    mutationFn: (point: Point) => labelPoint(api, point),
    onError: showError,
  });

  /** Names an alternate after a road that the rest of its group does not use. */
  function suggestName({ mainRoads }: DraftPath) {
    if (!baseRoute || form.getValues('name')) return;
    const usedNames = alternates.flatMap(route =>
      route.mainRoads.map(road => road.name)
    );
    const road = mainRoads.find(
      ({ name }) => name && !usedNames.includes(name)
    );
    if (road) form.setValue('name', `Via ${road.name}`);
  }

  function leaveAfterSave(route: Schemas['Route']) {
    allowLeaving();
    if (savedRoute)
      return navigation.popTo('RouteDetail', { routeId: route.id });
    if (baseRoute)
      return navigation.popTo('Alternates', { routeId: baseRoute.id });
    navigation.replace('RouteDetail', { routeId: route.id });
    void offerGrouping(route);
  }

  function save(values: RouteFormValues) {
    if (!path || saveRoute.isPending) return;
    const recordedWaypoints = recording ? undefined : savedRoute?.waypoints;
    const waypoints = mode === 'planned' ? plan.waypoints : recordedWaypoints;
    saveRoute.mutate(
      {
        ...values,
        mode,
        geometry: path.geometry,
        segmentIds: path.segmentIds,
        waypoints,
        alternateOfRouteId: baseRoute?.id,
      },
      {
        onSuccess: route => {
          if (recording) recorder.discard();
          leaveAfterSave(route);
        },
        onError: error => setServerErrors(form, error),
      }
    );
  }

  function fillEmptySlot(point: Point) {
    labeling.mutate(point, {
      onSuccess: waypoint =>
        plan.setWaypoint(plan.slots.indexOf(undefined), waypoint),
    });
  }

  return {
    mode,
    setMode,
    form,
    plan,
    recording,
    review,
    path,
    alternates,
    isEditing: !!savedRoute,
    isSaving: saveRoute.isPending,
    submit: () => void form.handleSubmit(save)(),
    handleMapPress:
      mode === 'planned' && !plan.isComplete ? fillEmptySlot : undefined,
  };
}
