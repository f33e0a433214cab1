// Whether the car has left the area that the road network covers.
import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useApi } from '../../../context/AuthContext';
import type { DriveState } from '../../../drive/types';
import { containsPoint } from '../../../helpers/geometry';
import { useDriveSelector } from '../../../hooks/useDriveSelector';
import { getRoadNetworkQuery } from '../../../services/roads';

export function useIsOutsideCoverage(): boolean {
  const coverage = useQuery(getRoadNetworkQuery(useApi())).data?.coverage;
  const selectIsOutside = useCallback(
    ({ motion }: DriveState) =>
      !!coverage && !!motion.fix && !containsPoint(coverage, motion.fix),
    [coverage]
  );
  return useDriveSelector(selectIsOutside) ?? false;
}
