// Sends the user's reports, and keeps them through outages and restarts.
import { SECOND_MS } from '../helpers/time';
import { createUuid } from '../helpers/uuid';
import type { PlatformServices, Unsubscribe } from '../platform';
import { Emitter } from '../platform/Emitter';
import { getErrorMessage, hasErrorCode } from './apiError';
import { createReport } from './incidents';
import { isFinalRefusal, Outbox } from './Outbox';
import type { Schemas } from './schemas';
import type { UserSession } from './SessionManager';

/** Where and when the user tapped Report. */
export interface ReportCapture extends Pick<
  Schemas['ReportInput'],
  'lat' | 'lng' | 'headingDeg' | 'tripId'
> {
  capturedAtMs: number;
}

export type Report = ReportCapture &
  Pick<Schemas['ReportInput'], 'type' | 'note'>;

export type ReportOutcome = { type: Schemas['IncidentType'] } & (
  | { status: 'created' | 'merged' | 'queued' | 'expired' }
  | { status: 'refused'; reason: string }
);

type QueuedReport = Report & { id: string };

export class ReportQueue {
  /** The outcomes of reports that were `queued` when they were submitted. */
  readonly lateOutcomes = new Emitter<ReportOutcome>();
  private readonly outbox: Outbox<QueuedReport>;
  /** By report id, the outcome so far of each `submit` that has not returned. */
  private readonly submissions = new Map<string, ReportOutcome>();
  private restoration = Promise.resolve();

  constructor(
    private readonly platform: Pick<PlatformServices, 'clock' | 'connectivity'>,
    private readonly session: Pick<UserSession, 'api' | 'store'>
  ) {
    this.outbox = new Outbox({
      store: session.store,
      storageKey: 'reportQueue',
      clock: platform.clock,
      send: report => this.send(report),
    });
  }

  /** Sends the reports of an earlier run, and retries until unsubscribed. */
  open(): Unsubscribe {
    this.restoration = this.outbox.restore();
    const stopRetries = this.outbox.start();
    const stopWatching = this.platform.connectivity.onOnlineChange(isOnline => {
      if (isOnline) void this.outbox.flush();
    });
    return () => {
      stopRetries();
      stopWatching();
    };
  }

  /** Resolves after the first attempt. */
  async submit(report: Report): Promise<ReportOutcome> {
    const id = createUuid();
    const queued: ReportOutcome = { type: report.type, status: 'queued' };
    await this.restoration;
    this.submissions.set(id, queued);
    this.outbox.add({ ...report, id });
    await this.outbox.flush();
    const outcome = this.submissions.get(id) ?? queued;
    this.submissions.delete(id);
    return outcome;
  }

  private async send(report: QueuedReport): Promise<void> {
    const outcome = await this.post(report);
    if (this.submissions.has(report.id)) {
      this.submissions.set(report.id, outcome);
    } else {
      this.lateOutcomes.emit(outcome);
    }
  }

  /** Rejects when the report should be sent again. The server drops an old one. */
  private async post(report: QueuedReport): Promise<ReportOutcome> {
    const { id, capturedAtMs, ...input } = report;
    const { type } = report;
    const ageMs = Math.max(0, this.platform.clock.now() - capturedAtMs);
    try {
      const { isMerged } = await createReport(this.session.api, {
        ...input,
        clientReportId: id,
        ageSeconds: ageMs / SECOND_MS,
      });
      return { type, status: isMerged ? 'merged' : 'created' };
    } catch (error) {
      if (hasErrorCode(error, 'report_too_old')) {
        return { type, status: 'expired' };
      }
      if (isFinalRefusal(error) || hasErrorCode(error, 'report_rate_limited')) {
        return { type, status: 'refused', reason: getErrorMessage(error) };
      }
      throw error;
    }
  }
}
