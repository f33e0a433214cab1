import { createFakePlatform, flushPromises } from '../../dev/fakes';
import { FakeApi } from '../../test/FakeApi';
import { buildIncident, buildRoute } from '../../test/fixtures';
import { getRouteCommunityQuery } from './community';
import { LiveData } from './liveData';
import { createQueryClient } from './queryCache';
import { POLL_INTERVAL_MS } from './realtime/LiveQueryWatcher';
import { INITIAL_BACKOFF_MS } from './realtime/ReconnectingSocket';
import {
  ROUTE_CHANGE_INTERVAL_MS,
  watchRouteChanges,
} from './realtime/routeChanges';
import type { Schemas } from './schemas';

const SPEEDS = 'GET /routes/route-1/speeds';
const INCIDENTS = 'GET /incidents';
const EARLIER = '2027-01-12T14:00:00Z';
const LATER = '2027-01-12T14:05:00Z';

const route = buildRoute({
  segmentIds: ['segment-1', 'segment-2'],
  regions: ['r133c-448'],
});
const green = { segmentId: 'segment-1', color: 'green', mph: 60 } as const;
const red = { segmentId: 'segment-2', color: 'red', mph: 20 } as const;

function buildSpeedEvent(
  ...speeds: Schemas['SegmentSpeed'][]
): Schemas['SegmentSpeedEvent'] {
  return { type: 'segment_speed', speeds, asOf: LATER };
}

async function startLiveData() {
  const platform = createFakePlatform();
  const api = new FakeApi().reply(INCIDENTS, { items: [] }).reply(SPEEDS, {
    items: [green],
    asOf: EARLIER,
    isOfficialDataDelayed: false,
  });
  const client = api.createClient(platform);
  const liveData = new LiveData(platform, client, createQueryClient());
  liveData.realtime.start();
  await flushPromises();
  const { clock, socketServer: server } = platform;
  const listener = jest.fn<void, [unknown]>();
  const getLatest = () => listener.mock.lastCall?.[0];
  return { api, client, clock, getLatest, listener, liveData, server };
}

/** Returns a function that sends the reply to the next request of `endpoint`. */
function holdReply(api: FakeApi, endpoint: string) {
  let sendReply: (body: unknown) => void = () => undefined;
  api.handle(endpoint, () => new Promise(resolve => (sendReply = resolve)));
  return async (body: unknown) => {
    sendReply(body);
    await flushPromises();
  };
}

describe('speeds', () => {
  it('apply the changes of their own route and drop grey segments', async () => {
    const { getLatest, listener, liveData, server } = await startLiveData();
    liveData.watchRouteSpeeds(route, listener);
    await flushPromises();

    server.push(
      buildSpeedEvent({ segmentId: 'segment-1', color: 'grey' }, red, {
        ...red,
        segmentId: 'elsewhere',
      })
    );

    expect(getLatest()).toMatchObject({ items: [red], asOf: LATER });
  });

  it('take their age from heartbeats only while nothing was missed', async () => {
    const { api, clock, getLatest, listener, liveData, server } =
      await startLiveData();
    const heartbeat = { asOf: LATER, isOfficialDataDelayed: true };
    liveData.watchRouteSpeeds(route, listener);
    await flushPromises();
    api.isReachable = false;
    server.disconnect();
    await clock.advanceAsync(INITIAL_BACKOFF_MS);

    server.push({ type: 'heartbeat', networkVersion: 1, ...heartbeat });
    expect(getLatest()).toMatchObject({ asOf: EARLIER });

    api.isReachable = true;
    await clock.advanceAsync(POLL_INTERVAL_MS);
    server.push({ type: 'heartbeat', networkVersion: 1, ...heartbeat });
    expect(getLatest()).toMatchObject(heartbeat);
  });

  it('are polled only while the socket is down', async () => {
    const { api, clock, listener, liveData, server } = await startLiveData();
    liveData.watchRouteSpeeds(route, listener);
    await flushPromises();
    api.requests.length = 0;

    await clock.advanceAsync(POLL_INTERVAL_MS);
    expect(api.listRequests(SPEEDS)).toHaveLength(0);
    server.isReachable = false;
    server.disconnect();
    await clock.advanceAsync(POLL_INTERVAL_MS);
    expect(api.listRequests(SPEEDS)).toHaveLength(1);
  });
});

describe('incidents', () => {
  const crash = buildIncident();

  async function watchIncidents(...items: Schemas['Incident'][]) {
    const context = await startLiveData();
    context.api.reply(INCIDENTS, { items });
    context.liveData.watchRouteIncidents(route, context.listener);
    await flushPromises();
    return context;
  }

  it('list those on the route in route order', async () => {
    const { getLatest, server } = await watchIncidents(crash);
    const ahead = buildIncident({ id: 'ahead', segmentIds: ['segment-2'] });
    const opposite = buildIncident({ id: 'opposite', segmentIds: ['other'] });

    server.push({ type: 'incident_new', incident: ahead });
    server.push({ type: 'incident_new', incident: opposite });

    expect(getLatest()).toEqual([crash, ahead]);
  });

  it('ignore an event that is older than the known version', async () => {
    const restored = buildIncident({ version: 3 });
    const { getLatest, server } = await watchIncidents(restored);

    server.push({ type: 'incident_update', incident: crash });
    server.push({ type: 'incident_removed', incidentId: crash.id, version: 2 });

    expect(getLatest()).toEqual([restored]);
  });

  it('keep the offset and the side of the road through an update', async () => {
    const road = { ...crash.road, direction: 'east' } as const;
    const onRoute = { ...crash, offsetMi: 4, road };
    const { getLatest, server } = await watchIncidents(onRoute);
    const change = { version: 2, confirms: 1 };

    server.push({ type: 'incident_update', incident: { ...crash, ...change } });

    expect(getLatest()).toEqual([{ ...onRoute, ...change }]);
  });

  it('are not undone by a reply that predates the events', async () => {
    const { api, clock, getLatest, server } = await watchIncidents(crash);
    const debris = buildIncident({ id: 'debris', type: 'debris' });
    const sendReply = holdReply(api, INCIDENTS);
    await clock.advanceAsync(POLL_INTERVAL_MS);

    server.push({ type: 'incident_removed', incidentId: crash.id, version: 2 });
    server.push({ type: 'incident_new', incident: debris });
    await sendReply({ items: [crash] });

    expect(getLatest()).toEqual([debris]);
  });

  it('are fetched again when the first request predates the subscription', async () => {
    const { api, getLatest, listener, liveData } = await startLiveData();
    const sendReply = holdReply(api, INCIDENTS);
    liveData.watchRouteIncidents(route, listener);
    await flushPromises();

    await sendReply({ items: [] });
    await sendReply({ items: [crash] });

    expect(getLatest()).toEqual([crash]);
  });

  it('catch up after a reconnection', async () => {
    const { api, clock, getLatest, server } = await watchIncidents();
    server.disconnect();
    api.reply(INCIDENTS, { items: [crash] });

    await clock.advanceAsync(INITIAL_BACKOFF_MS);

    expect(getLatest()).toEqual([crash]);
  });

  it('are polled every minute', async () => {
    const { api, clock, getLatest } = await watchIncidents();
    api.reply(INCIDENTS, { items: [crash] });

    await clock.advanceAsync(POLL_INTERVAL_MS);

    expect(getLatest()).toEqual([crash]);
  });
});

test('a second watcher gets the data at once, and the last one to stop unsubscribes', async () => {
  const { getLatest, listener, liveData, server } = await startLiveData();
  const stopFirst = liveData.watchRouteSpeeds(route, jest.fn());
  await flushPromises();

  const stopSecond = liveData.watchRouteSpeeds(route, listener);
  expect(getLatest()).toMatchObject({ items: [green] });

  stopFirst();
  expect([...server.channels]).toEqual(['segments:segment-1,segment-2']);
  stopSecond();
  expect([...server.channels]).toEqual([]);
});

test('an edited route receives the incidents of its new segments', async () => {
  const { getLatest, listener, liveData, server } = await startLiveData();
  liveData.watchRouteIncidents(route, () => undefined);
  liveData.watchRouteIncidents(
    { ...route, segmentIds: ['segment-3'] },
    listener
  );
  await flushPromises();
  const incident = buildIncident({ segmentIds: ['segment-3'] });

  server.push({ type: 'incident_new', incident });

  expect(getLatest()).toEqual([incident]);
});

test('a community update replaces only the parts that it carries', async () => {
  const { api, client, getLatest, listener, liveData, server } =
    await startLiveData();
  const daily = { driversToday: 38, quarterHours: [] };
  const ahead = [{ offsetMi: 2, drivers: 7, mph: 14 }];
  api.reply('GET /routes/route-1/community', { daily, ahead: [] });
  liveData.watch(getRouteCommunityQuery(client, route.id), listener);
  await flushPromises();

  server.push({ type: 'community_update', routeId: route.id, ahead });
  server.push({ type: 'community_update', routeId: 'other', ahead: [] });

  expect(getLatest()).toEqual({ daily, ahead });
});

test('route changes are signaled at once for a new incident and at intervals for speeds', async () => {
  const { clock, liveData, server } = await startLiveData();
  const onChange = jest.fn();
  watchRouteChanges({ realtime: liveData.realtime, clock }, [route], onChange);
  await flushPromises();
  onChange.mockClear();

  server.push(buildSpeedEvent(green));
  server.push(buildSpeedEvent(red));
  server.push(buildSpeedEvent(green));
  expect(onChange).toHaveBeenCalledTimes(1);
  server.push({ type: 'incident_new', incident: buildIncident() });
  expect(onChange).toHaveBeenCalledTimes(2);
  await clock.advanceAsync(2 * ROUTE_CHANGE_INTERVAL_MS);
  expect(onChange).toHaveBeenCalledTimes(3);
});
