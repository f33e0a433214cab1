// Valid API objects for tests, with any field overridden.
import { encodePolyline } from '../src/helpers/polyline';
import type { Schemas } from '../src/services/schemas';

const CREATED_AT = '2027-01-05T14:00:00Z';
const START = { lat: 33.3, lng: -111.97, label: 'Home' };
const END = { lat: 33.445, lng: -111.97, label: 'Work' };
const I10_WEST: Schemas['Road'] = {
  name: 'I-10',
  ref: 'I-10',
  direction: 'west',
  roadClass: 'freeway',
};

export function buildUser(
  overrides: Partial<Schemas['User']> = {}
): Schemas['User'] {
  return {
    id: 'user-1',
    email: 'driver@covey.test',
    displayName: '',
    role: 'driver',
    audioEnabled: true,
    alertDistanceMi: 2,
    sharingEnabled: true,
    notificationsEnabled: true,
    isOnboarded: true,
    hasPassword: true,
    suspended: false,
    trust: 50,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

/** A straight 10-mile route north. */
export function buildRoute(
  overrides: Partial<Schemas['Route']> = {}
): Schemas['Route'] {
  return {
    id: 'route-1',
    name: 'Commute',
    color: '#0761E0',
    mode: 'planned',
    geometry: encodePolyline([START, END]),
    segmentIds: ['segment-1'],
    networkVersion: 1,
    waypoints: [START, END],
    lengthMi: 10,
    mainRoads: [I10_WEST],
    regions: [],
    typicalMin: 12,
    estimateMin: 12,
    delayMin: 0,
    incidentCount: 0,
    isClosed: false,
    liveShare: 1,
    trafficRuns: [{ color: 'green', lengthMi: 10 }],
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

export function buildIncident(
  overrides: Partial<Schemas['Incident']> = {}
): Schemas['Incident'] {
  return {
    id: 'incident-1',
    type: 'crash',
    source: 'community',
    lat: 33.378,
    lng: -111.97,
    segmentId: 'segment-1',
    segmentIds: ['segment-1'],
    road: { ...I10_WEST, crossStreet: 'Baseline Rd' },
    note: '',
    confirms: 0,
    dismisses: 0,
    status: 'active',
    isClosure: false,
    isSpoken: true,
    version: 1,
    createdAt: CREATED_AT,
    ...overrides,
  };
}
