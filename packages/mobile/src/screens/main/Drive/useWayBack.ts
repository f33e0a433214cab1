// Finds the way back to the route when the driver asks for it.
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useApi } from '../../../context/AuthContext';
import { useDriveSession } from '../../../context/DriveContext';
import { findRejoinPoint, selectCarPosition } from '../../../drive/selectors';
import type { DriveState } from '../../../drive/types';
import type { Point } from '../../../helpers/geometry';
import { decodePolyline, getPointAtOffset } from '../../../helpers/polyline';
import { useDriveSelector } from '../../../hooks/useDriveSelector';
import type { ApiClient } from '../../../services/ApiClient';
import { suggestPath } from '../../../services/roads';

/** Aims past the nearest point, so that the path joins the route going forward. */
const REJOIN_LEAD_MI = 1;

export interface WayBack {
  points: Point[] | undefined;
  isLoading: boolean;
  show: () => void;
}

const selectIsOnRoute = (state: DriveState) =>
  state.progress.status === 'onRoute';

export function useWayBack(onFound: (points: Point[]) => void): WayBack {
  const api = useApi();
  const drive = useDriveSession();
  const isOnRoute = useDriveSelector(selectIsOnRoute);
  const { data, isPending, mutate, reset } = useMutation({
    mutationFn: (state: DriveState) => findWayBack(api, state),
    gcTime: 0,
  });

  useEffect(() => {
    if (isOnRoute) reset();
  }, [isOnRoute, reset]);

  function show() {
    const state = drive.getState();
    if (state) mutate(state, { onSuccess: onFound });
  }
  return { points: data, isLoading: isPending, show };
}

/** With sharing off no position is sent, so then, and offline, it is a straight line. */
async function findWayBack(
  api: ApiClient,
  state: DriveState
): Promise<Point[]> {
  const { line } = state.active;
  const { point } = selectCarPosition(state);
  const { offsetMi } = findRejoinPoint(state);
  const straightLine = [point, getPointAtOffset(line, offsetMi)];
  if (!state.settings.sharingEnabled) return straightLine;
  return suggestPath(api, [
    point,
    getPointAtOffset(line, offsetMi + REJOIN_LEAD_MI),
  ]).then(
    path => decodePolyline(path.geometry),
    () => straightLine
  );
}
