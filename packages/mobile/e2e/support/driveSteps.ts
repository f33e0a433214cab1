// Steps shared by the tests and screenshots of a drive.
import { expect, type Page } from '@playwright/test';

import type { Schemas } from '../../src/services/schemas';
import type { Backend } from './Backend';
import type { Car } from './Car';
import type { Phone } from './Phone';
import { HOME, WORK } from './places';
import { getButton } from './routeSteps';
import type { TestUser } from './TestUser';

const LOOP_101_AT_UNIVERSITY = { lat: 33.417, lng: -111.8906 };

export interface DriveFixtures {
  page: Page;
  phone: Phone;
  car: Car;
  user: TestUser;
}

/** Opens the app and starts a drive from Home, parked `offsetMi` along `route`. */
export async function startDrive(
  { page, phone, car, user }: DriveFixtures,
  route: Schemas['Route'],
  offsetMi = 0
): Promise<void> {
  await phone.openApp(user);
  await car.parkOn(route, offsetMi);
  await getButton(page, 'Start drive').click();
  await expect(getButton(page, 'Report')).toBeVisible();
  await expect(page.getByText(/\sahead$/).first()).toBeVisible();
}

/** Reports as a new user, since one user can report only every 2 minutes. */
export async function reportAsAnotherDriver(
  backend: Backend,
  route: Schemas['Route'],
  offsetMi: number,
  type: Schemas['IncidentType'] = 'crash'
): Promise<Schemas['Incident']> {
  return (await backend.createUser()).reportIncident(route, offsetMi, { type });
}

/** Covers a long way at once, as after a gap in fixes, and drives the last 0.1 miles. */
export async function skipAhead(
  { phone, car }: Pick<DriveFixtures, 'phone' | 'car'>,
  route: Schemas['Route'],
  offsetMi: number,
  durationMs: number
): Promise<void> {
  await car.setGpsAvailable(false);
  await phone.skipTime(durationMs);
  await car.parkOn(route, offsetMi - 0.1);
  await car.setGpsAvailable(true);
  await car.driveTo(offsetMi);
}

/** Starts 1.5 miles before the alternate "Red Mountain" turns off, then jams the route. */
export async function startDriveWithAdvice(
  { page, phone, car, user }: DriveFixtures,
  backend: Backend
): Promise<void> {
  const route = await user.createRoute();
  const alternate = await user.createRoute({
    name: 'Red Mountain',
    points: [HOME, LOOP_101_AT_UNIVERSITY, WORK],
    alternateOfRouteId: route.id,
  });
  await backend.setTraffic(route.segmentIds, 1);
  await backend.setTraffic(alternate.segmentIds, 1);
  const { items } = await user.call<Schemas['RouteSegmentList']>(
    'GET',
    `/routes/${route.id}/segments`
  );
  const ownSegments = items.filter(
    ({ segmentId = '' }) => !alternate.segmentIds.includes(segmentId)
  );
  const divergenceMi = ownSegments[0]?.offsetMi ?? 0;
  await startDrive({ page, phone, car, user }, route, divergenceMi - 1.5);
  await backend.setTraffic(
    ownSegments.flatMap(segment => segment.segmentId ?? []),
    0.45
  );
  await expect(page.getByText(/^Save \d+ min/)).toBeVisible();
}
