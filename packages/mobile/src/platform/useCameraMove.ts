// Resolves a camera to an object that changes only when the map has to move.

import { useMemo } from 'react';
import type { MapCamera } from './map';
import { resolveCamera, type CameraPosition, type MapSize } from './mapCamera';

export interface CameraMove extends CameraPosition {
  isFollowing: boolean;
  revision?: number;
}

/** The interval between fixes. */
export const FOLLOW_DURATION_MS = 1000;
export const MOVE_DURATION_MS = 400;

export function useCameraMove(camera: MapCamera, size: MapSize): CameraMove {
  const { lat, lng, zoom, headingDeg } = resolveCamera(camera, size);
  const isFollowing = camera.mode === 'follow';
  const { revision } = camera;
  return useMemo(
    () => ({ lat, lng, zoom, headingDeg, isFollowing, revision }),
    [lat, lng, zoom, headingDeg, isFollowing, revision]
  );
}
