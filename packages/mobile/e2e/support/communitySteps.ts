// Other drivers who share their speed through the real socket.
import { expect, type Page, test } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import WebSocket from 'ws';

import { API_PATH } from '../../dev/devApi';
import type { Schemas } from '../../src/services/schemas';
import type { Backend } from './Backend';
import { getButton, getRouteCard } from './routeSteps';
import type { TestUser } from './TestUser';

interface Stretch {
  driverCount: number;
  /** Where on the route each driver's 2 miles start. */
  fromMi: number;
  mph: number;
}

const STRETCH_MI = 2;

/** Has new drivers save `route`, start a trip and send one probe each. */
export function driveStretch(
  backend: Backend,
  route: Schemas['Route'],
  { driverCount, fromMi, mph }: Stretch
): Promise<TestUser[]> {
  const drive = async () => {
    const driver = await backend.createUser();
    const { geometry, segmentIds } = route;
    const { id } = await driver.createRoute({ geometry, segmentIds });
    await driver.call('PUT', `/trips/${randomUUID()}`, {
      routeId: id,
      startedAt: new Date(await backend.getNowMs()),
    });
    const { items } = await driver.call<Schemas['RouteSegmentList']>(
      'GET',
      `/routes/${id}/segments`
    );
    const drivenIds = items
      .filter(
        ({ offsetMi }) => offsetMi >= fromMi && offsetMi < fromMi + STRETCH_MI
      )
      .flatMap(({ segmentId }) => segmentId ?? []);
    expect(
      await sendMessage(driver, { type: 'probe', mph, segmentIds: drivenIds })
    ).toEqual({ type: 'ack' });
    return driver;
  };
  return Promise.all(Array.from({ length: driverCount }, drive));
}

/** Returns the server's answer. */
async function sendMessage(
  driver: TestUser,
  message: Schemas['ClientMessage']
): Promise<Schemas['ServerMessage']> {
  const { accessToken } = await driver.createSession();
  const url = new URL(`${API_PATH}/ws`, test.info().project.use.baseURL);
  const socket = new WebSocket(url.href.replace(/^http/, 'ws'), [
    'bearer',
    accessToken,
  ]);
  return new Promise((resolve, reject) => {
    socket.on('error', reject);
    socket.on('open', () => socket.send(JSON.stringify(message)));
    socket.on('message', (data: Buffer) => {
      const answer = JSON.parse(data.toString()) as Schemas['ServerMessage'];
      if (answer.type === 'heartbeat') return;
      socket.close();
      resolve(answer);
    });
  });
}

/** From Home, opens Route Detail and then Today. */
export async function openToday(page: Page, routeName: string): Promise<void> {
  await getRouteCard(page, routeName).click();
  await getButton(page, /^[^,]+ drivers today/).click();
  await expect(page.getByText('What drivers are seeing')).toBeVisible();
}
