// Steps shared by the tests and screenshots of a drive.
import { expect, type Page } from '@playwright/test';

import type { Schemas } from '../../src/services/schemas';
import type { Backend } from './Backend';
import type { Car } from './Car';
import type { Phone } from './Phone';
import { getButton } from './routeSteps';
import type { TestUser } from './TestUser';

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
  await expect(
    page.getByText(/No reports ahead| ahead$/).first()
  ).toBeVisible();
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
