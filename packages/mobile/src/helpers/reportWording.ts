// What the user reads and hears about a report of their own.
import type { ReportOutcome } from '../services/ReportQueue';
import { INCIDENT_LABELS } from './incidentLabels';

interface ReportFeedback {
  toast: string;
  speech: string;
  isSuccess: boolean;
}

export function describeReportOutcome(outcome: ReportOutcome): ReportFeedback {
  const label = INCIDENT_LABELS[outcome.type];
  const buildSuccess = (text: string) => ({
    toast: text,
    speech: text,
    isSuccess: true,
  });
  const buildFailure = (toast: string) => ({
    toast,
    speech: `Your ${label.toLowerCase()} report wasn’t sent.`,
    isSuccess: false,
  });
  switch (outcome.status) {
    case 'created':
      return buildSuccess(`${label} reported. Thanks.`);
    case 'merged':
      return buildSuccess(`${label} confirmed. Thanks.`);
    case 'queued':
      return buildSuccess('Report saved. It goes out when you’re back online.');
    case 'expired':
      return buildFailure(
        `Your ${label.toLowerCase()} report was over 10 minutes old, so it wasn’t sent.`
      );
    case 'refused':
      return buildFailure(outcome.reason);
  }
}
