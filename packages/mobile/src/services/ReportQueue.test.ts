import { createFakePlatform, flushPromises } from '../../dev/fakes';
import { FakeApi } from '../../test/FakeApi';
import { buildIncident } from '../../test/fixtures';
import { MINUTE_MS } from '../helpers/time';
import { OUTBOX_RETRY_INTERVAL_MS } from './Outbox';
import { type ReportOutcome, ReportQueue } from './ReportQueue';
import { UserStore } from './UserStore';

async function createQueue() {
  const platform = createFakePlatform();
  const server = new FakeApi().reply('POST /reports', {
    incident: buildIncident(),
    isMerged: false,
  });
  const lateOutcomes: ReportOutcome[] = [];
  let close = () => {};

  async function restart() {
    close();
    const store = new UserStore(platform.keyValueStore);
    const queue = new ReportQueue(platform, {
      api: server.createClient(platform),
      store,
    });
    queue.lateOutcomes.subscribe(outcome => lateOutcomes.push(outcome));
    close = queue.open();
    await flushPromises();
    return queue;
  }
  const queue = await restart();
  const submitCrash = () =>
    queue.submit({
      type: 'crash',
      lat: 33.4,
      lng: -112,
      capturedAtMs: platform.clock.now(),
    });
  const listSent = () =>
    server.listRequests('POST /reports').map(({ body }) => body);
  return {
    clock: platform.clock,
    server,
    lateOutcomes,
    restart,
    submitCrash,
    listSent,
  };
}

it('returns the outcome of a report that is sent at once', async () => {
  const { submitCrash, lateOutcomes } = await createQueue();

  expect(await submitCrash()).toEqual({ type: 'crash', status: 'created' });
  expect(lateOutcomes).toEqual([]);
});

it('sends a queued report once after a restart, with its age', async () => {
  const { clock, server, restart, submitCrash, listSent } = await createQueue();
  server.isReachable = false;
  expect((await submitCrash()).status).toBe('queued');
  await clock.advanceAsync(3 * MINUTE_MS);
  server.isReachable = true;

  await restart();
  await restart();

  expect(listSent()).toEqual([expect.objectContaining({ ageSeconds: 180 })]);
});

it('retries a server error with the same report id', async () => {
  const { clock, server, submitCrash, listSent } = await createQueue();
  server.refuse('POST /reports', 503, 'unavailable');
  await submitCrash();

  await clock.advanceAsync(OUTBOX_RETRY_INTERVAL_MS);

  const [first, second] = listSent() as { clientReportId: string }[];
  expect(second?.clientReportId).toBe(first?.clientReportId);
});

it('does not retry a report over the rate limit', async () => {
  const { clock, server, submitCrash, listSent } = await createQueue();
  server.refuse('POST /reports', 429, 'report_rate_limited', 'Wait a moment.');

  const outcome = await submitCrash();
  await clock.advanceAsync(5 * MINUTE_MS);

  expect(outcome).toEqual({
    type: 'crash',
    status: 'refused',
    reason: 'Wait a moment.',
  });
  expect(listSent()).toHaveLength(1);
});

it('announces a queued report that was dropped as too old', async () => {
  const { clock, server, submitCrash, lateOutcomes } = await createQueue();
  server.isReachable = false;
  await submitCrash();
  server.refuse('POST /reports', 422, 'report_too_old').isReachable = true;

  await clock.advanceAsync(OUTBOX_RETRY_INTERVAL_MS);

  expect(lateOutcomes).toEqual([{ type: 'crash', status: 'expired' }]);
});
