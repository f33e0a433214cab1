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
  const confirm = (text: string) => ({
    toast: text,
    speech: text,
    isSuccess: true,
  });
  const refuse = (toast: string) => ({
    toast,
    speech: `Your ${label.toLowerCase()} report wasn’t sent.`,
    isSuccess: false,
  });
  switch (outcome.status) {
    case 'created':
      return confirm(`${label} reported. Thanks.`);
    case 'merged':
      return confirm(`${label} confirmed. Thanks.`);
    case 'queued':
      return confirm('Report saved. It goes out when you’re back online.');
    case 'expired':
      return refuse(
        `Your ${label.toLowerCase()} report was over 10 minutes old, so it wasn’t sent.`
      );
    case 'refused':
      return refuse(outcome.reason);
  }
}
