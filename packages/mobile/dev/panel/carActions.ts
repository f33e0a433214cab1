// What the control panel does with the simulated car.

import type { Schemas } from '../../src/services/schemas';
import { fetchJson } from '../devApi';
import { HOME, type DriveSimulator } from '../DriveSimulator';
import { tokenStore } from '../phone/browserServices';

export const REPORT_DISTANCE_MI = 1.8;

const RECORDING_WAYPOINTS = [HOME, { lat: 33.3205, lng: -111.876 }];
const RECORDING_MPH = 40;

async function fetchAsUser<T>(path: string, body?: object): Promise<T> {
  const tokens = await tokenStore.getTokens();
  if (!tokens) {
    throw new Error('Sign in first.');
  }
  return fetchJson<T>(path, { tokens, body });
}

async function fetchItems<T>(path: string): Promise<T[]> {
  return (await fetchAsUser<{ items: T[] }>(path)).items;
}

export function fetchRoutes(): Promise<Schemas['Route'][]> {
  return fetchItems('/routes');
}

/** The car then keeps to the speeds that the route's traffic has now. */
export async function parkOnRoute(
  car: DriveSimulator,
  route: Schemas['Route']
): Promise<void> {
  const [segments, speeds] = await Promise.all([
    fetchItems<Schemas['RouteSegment']>(`/routes/${route.id}/segments`),
    fetchItems<Schemas['SegmentSpeed']>(`/routes/${route.id}/speeds`),
  ]);
  car.parkOn(route.geometry);
  car.update({
    getTrafficMph: offsetMi => {
      const segment = segments.findLast(item => item.offsetMi <= offsetMi);
      const speed = speeds.find(item => item.segmentId === segment?.segmentId);
      return speed?.mph ?? segment?.freeFlowMph ?? Infinity;
    },
  });
}

export async function parkOnRecordingPath(car: DriveSimulator): Promise<void> {
  const { geometry } = await fetchAsUser<Schemas['SuggestedPath']>(
    '/routes/suggest',
    { waypoints: RECORDING_WAYPOINTS }
  );
  car.parkOn(geometry);
  car.update({ getTrafficMph: () => RECORDING_MPH });
}

/** Reports as a new user, to whom the limit between reports does not apply. */
export async function reportCrashAhead(car: DriveSimulator): Promise<void> {
  const tokens = await fetchJson<Schemas['Session']>('/dev/users', {
    body: {},
  });
  await fetchJson('/reports', {
    tokens,
    body: {
      clientReportId: crypto.randomUUID(),
      type: 'crash',
      ...car.getPositionAhead(REPORT_DISTANCE_MI),
    },
  });
}
