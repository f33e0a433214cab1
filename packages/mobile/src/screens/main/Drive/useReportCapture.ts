// The first tap of a report in a drive: captures the position, heading and time.
import { useState } from 'react';

import { MAX_TYPING_MPH } from '../../../components/report/ReportSheet';
import { useDriveSession } from '../../../context/DriveContext';
import { useToast } from '../../../context/ToastContext';
import { getSegmentAt } from '../../../drive/driveRoute';
import { selectCarPosition } from '../../../drive/selectors';
import { isOffsetKnown } from '../../../drive/signal';
import type { DriveState } from '../../../drive/types';
import { formatRoad } from '../../../helpers/format';
import { useDriveSelector } from '../../../hooks/useDriveSelector';
import type { ReportCapture } from '../../../services/ReportQueue';
import { useIsOutsideCoverage } from './useIsOutsideCoverage';

interface OpenReport {
  capture: ReportCapture;
  locationLabel: string | undefined;
}

const selectIsNoteAllowed = ({ motion }: DriveState) =>
  motion.speedMph !== null && motion.speedMph <= MAX_TYPING_MPH;

export function useReportCapture() {
  const drive = useDriveSession();
  const showToast = useToast();
  const isOutsideCoverage = useIsOutsideCoverage();
  const isNoteAllowed = useDriveSelector(selectIsNoteAllowed) ?? false;
  const [report, setReport] = useState<OpenReport>();

  function captureReport() {
    const state = drive.getState();
    if (!state) return;
    if (isOutsideCoverage) return showToast('Outside coverage area', 'error');
    if (state.gpsStatus === 'acquiring' || state.gpsStatus === 'lost') {
      return showToast(
        'Covey needs a GPS signal to place your report.',
        'error'
      );
    }
    const { point, headingDeg } = selectCarPosition(state);
    const isOnRoute = isOffsetKnown(state);
    drive.dispatch({ type: 'reportCaptured', point });
    setReport({
      capture: {
        ...point,
        headingDeg: isOnRoute
          ? headingDeg
          : (state.motion.lastHeadingDeg ?? undefined),
        tripId: state.tripId,
        capturedAtMs: state.nowMs,
      },
      locationLabel: isOnRoute ? describePosition(state) : undefined,
    });
  }

  return {
    captureReport,
    sheetProps: {
      capture: report?.capture ?? null,
      locationLabel: report?.locationLabel,
      isNoteAllowed,
      onClose: () => setReport(undefined),
    },
  };
}

/** "I-10 West near Elliot Rd" */
function describePosition({
  active,
  progress,
}: DriveState): string | undefined {
  const road = getSegmentAt(active, progress.offsetMi)?.road;
  if (!road?.name) return undefined;
  return road.crossStreet
    ? `${formatRoad(road)} near ${road.crossStreet}`
    : formatRoad(road);
}
