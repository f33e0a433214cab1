// Builds the signed-in user's report queue and tells them each report's outcome.
import {
  type PropsWithChildren,
  useEffect,
  useEffectEvent,
  useState,
} from 'react';

import { describeReportOutcome } from '../helpers/reportWording';
import {
  type Report,
  type ReportOutcome,
  ReportQueue,
} from '../services/ReportQueue';
import { useSession, useUser } from './AuthContext';
import { createRequiredContext } from './createRequiredContext';
import { useAudioQueue, useDriveSession } from './DriveContext';
import { usePlatform } from './PlatformContext';
import { useToast } from './ToastContext';

type SubmitReport = (report: Report) => Promise<ReportOutcome>;

const [ReportContext, useSubmitReport] =
  createRequiredContext<SubmitReport>('ReportProvider');
export { useSubmitReport };

export function ReportProvider({ children }: PropsWithChildren) {
  const platform = usePlatform();
  const session = useSession();
  const drive = useDriveSession();
  const audioQueue = useAudioQueue();
  const { audioEnabled } = useUser();
  const showToast = useToast();
  const [queue] = useState(() => new ReportQueue(platform, session));

  function showOutcome(outcome: ReportOutcome) {
    const { toast, isSuccess } = describeReportOutcome(outcome);
    showToast(toast, isSuccess ? 'success' : 'error');
  }

  async function submitReport(report: Report) {
    platform.haptics.trigger('success');
    const outcome = await queue.submit(report);
    showOutcome(outcome);
    if (report.tripId && describeReportOutcome(outcome).isSuccess)
      drive.dispatch({ type: 'reportSubmitted' });
    // In a drive, the queue follows the drive's own mute button.
    if (audioEnabled || drive.getState()) {
      audioQueue.announce(describeReportOutcome(outcome).speech);
    }
    return outcome;
  }

  const handleLateOutcome = useEffectEvent((outcome: ReportOutcome) => {
    showOutcome(outcome);
    const { isSuccess, speech } = describeReportOutcome(outcome);
    // A driver whose screen is locked misses the toast.
    if (!isSuccess && drive.getState()) audioQueue.announce(speech);
  });
  useEffect(
    () => queue.lateOutcomes.subscribe(outcome => handleLateOutcome(outcome)),
    [queue]
  );
  useEffect(() => queue.open(), [queue]);

  return <ReportContext value={submitReport}>{children}</ReportContext>;
}
