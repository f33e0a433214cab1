// Lets the map leave the car for a moment, after a pan or for an overview.
import { useEffect, useState } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { fitCamera } from '../../../components';
import { usePlatform } from '../../../context/PlatformContext';
import type { Point } from '../../../helpers/geometry';
import { SECOND_MS } from '../../../helpers/time';
import type { MapCamera } from '../../../platform';

/** A driver should not have to tap to get the car back. */
const FOLLOW_RESUME_DELAY_MS = 10 * SECOND_MS;
const SIDE_PADDING = 56;

export function useDriveCamera() {
  const { clock } = usePlatform();
  const { height } = useSafeAreaFrame();
  const [override, setOverride] = useState<MapCamera | null>(null);

  useEffect(() => {
    if (override)
      return clock.setTimeout(() => setOverride(null), FOLLOW_RESUME_DELAY_MS);
  }, [clock, override]);

  return {
    /** Replaces the follow camera while set. */
    override,
    /** Holds the map at `camera`. The copy restarts the delay on every pan. */
    suspendFollowing: (camera: MapCamera) => setOverride({ ...camera }),
    resumeFollowing: () => setOverride(null),
    showPoints: (points: Point[]) =>
      setOverride(
        fitCamera(points, {
          top: height * 0.36,
          right: SIDE_PADDING,
          bottom: height * 0.3,
          left: SIDE_PADDING,
        })
      ),
  };
}
