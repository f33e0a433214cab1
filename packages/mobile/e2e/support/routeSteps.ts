// Steps and data shared by the tests and screenshots of the route screens.
import { expect, type Locator, type Page } from '@playwright/test';

import type { Schemas } from '../../src/services/schemas';
import { HOME, WORK } from './places';
import type { TestUser } from './TestUser';

/** On Rural Rd in Tempe, where a simulated car can drive miles due north. */
export const RURAL_ROAD = [
  { lat: 33.352, lng: -111.9262 },
  { lat: 33.405, lng: -111.9262 },
];

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** Drags a map's sheet to its full height by `handle`, an element within it. */
export async function expandSheet(page: Page, handle: Locator): Promise<void> {
  await handle.hover();
  await page.mouse.down();
  await page.mouse.move(100, 0, { steps: 10 });
  await page.mouse.up();
}

export function getRouteCard(page: Page, routeName: string) {
  return getButton(page, new RegExp(`^${routeName}, `));
}

export async function savePlaces(user: TestUser): Promise<void> {
  await user.call('POST', '/places', {
    label: 'Home',
    address: 'Chandler',
    ...HOME,
  });
  await user.call('POST', '/places', {
    label: 'Work',
    address: 'Downtown Phoenix',
    ...WORK,
  });
}

export async function listRoutes(user: TestUser): Promise<Schemas['Route'][]> {
  return (await user.call<Schemas['RouteList']>('GET', '/routes')).items;
}

/** Saves a path from home to work that differs from `routes`, in their group. */
export async function createAlternate(
  user: TestUser,
  routes: Schemas['Route'][],
  name: string,
  color = '#8A4FD8'
): Promise<Schemas['Route']> {
  const { geometry, segmentIds } = await user.call<Schemas['SuggestedPath']>(
    'POST',
    '/routes/suggest',
    {
      waypoints: [HOME, WORK],
      avoidRouteIds: routes.map(route => route.id),
    }
  );
  return user.createRoute({
    name,
    color,
    geometry,
    segmentIds,
    alternateOfRouteId: routes[0]?.id,
  });
}

export async function chooseBySearch(
  page: Page,
  slotName: string,
  searchText: string
): Promise<void> {
  await getButton(page, slotName).click();
  await page.getByLabel('Street or intersection').fill(searchText);
  await getButton(page, /^[^:]+ & /)
    .first()
    .click();
}

/** From Home, opens the editor and gets a path from Chandler to Tempe. */
export async function planRoute(page: Page): Promise<void> {
  await getButton(page, 'New route').click();
  await chooseBySearch(page, 'Choose start', 'ray & dobson');
  await chooseBySearch(page, 'Choose end', 'Rural Road and University');
  await getButton(page, 'Suggest path').click();
  await expect(page.getByLabel('Route name')).toBeVisible();
}

export async function saveRouteAs(page: Page, name: string): Promise<void> {
  await page.getByLabel('Route name').fill(name);
  await getButton(page, 'Save route').click();
}

export async function startRecording(page: Page): Promise<void> {
  await getButton(page, 'New route').click();
  await page.getByRole('radio', { name: 'Record' }).click();
  await getButton(page, 'Start').click();
  await expect(page.getByText('You can lock your phone')).toBeVisible();
}

/** From Home, opens a route and picks an item of its menu. */
export async function chooseRouteOption(
  page: Page,
  routeName: string,
  option: string
): Promise<void> {
  await getRouteCard(page, routeName).click();
  await getButton(page, 'Route options').click();
  await getButton(page, option).click();
}
