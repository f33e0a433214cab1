// Reports an incident at the phone's position, outside a drive.
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { ReportButton } from '../../../components/report/ReportButton';
import {
  MAX_TYPING_MPH,
  ReportSheet,
} from '../../../components/report/ReportSheet';
import { useApi } from '../../../context/AuthContext';
import { useLocationPermission } from '../../../context/LocationPermissionContext';
import { usePlatform } from '../../../context/PlatformContext';
import { useToast } from '../../../context/ToastContext';
import {
  containsPoint,
  MPH_PER_METER_PER_SECOND,
} from '../../../helpers/geometry';
import type { LocationFix } from '../../../platform';
import type { ReportCapture } from '../../../services/ReportQueue';
import { getRoadNetworkQuery } from '../../../services/roads';
import { useCurrentFix } from './useCurrentFix';

function isDriving({ speedMps }: LocationFix): boolean {
  return (speedMps ?? 0) * MPH_PER_METER_PER_SECOND > MAX_TYPING_MPH;
}

export function MapReportButton() {
  const { clock, location } = usePlatform();
  const { isDenied } = useLocationPermission();
  const coverage = useQuery(getRoadNetworkQuery(useApi())).data?.coverage;
  const showToast = useToast();
  const [capture, setCapture] = useState<ReportCapture | null>(null);
  const [isMoving, setIsMoving] = useState(false);

  const { locate, isLocating } = useCurrentFix(fix => {
    if (coverage && !containsPoint(coverage, fix)) {
      return showToast('Outside coverage area', 'error');
    }
    setIsMoving(isDriving(fix));
    setCapture({
      lat: fix.lat,
      lng: fix.lng,
      // A parked phone's heading does not tell the side of the road.
      headingDeg: isDriving(fix) ? (fix.headingDeg ?? undefined) : undefined,
      capturedAtMs: clock.now(),
    });
  });

  useEffect(() => {
    if (capture) return location.watchFixes(fix => setIsMoving(isDriving(fix)));
  }, [capture, location]);

  return (
    <>
      <ReportButton
        size={72}
        isDisabled={isDenied || isLocating}
        onPress={locate}
      />
      <ReportSheet
        capture={capture}
        isNoteAllowed={!isMoving}
        onClose={() => setCapture(null)}
      />
    </>
  );
}
