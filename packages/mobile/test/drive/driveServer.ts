// Makes the fake server serve routes for a drive.
import { type FakePlatform, flushPromises } from '../../dev/fakes';
import type { Incident, RoutePath } from '../../src/drive/types';
import type { FakeApi } from '../FakeApi';
import { type CarOptions, TestCar } from './TestCar';
import { buildSpeeds } from './testRoutes';

export function serveRoutes(
  api: FakeApi,
  platform: FakePlatform,
  paths: RoutePath[]
) {
  const incidents: Incident[] = [];
  api
    .reply('GET /routes', { items: paths.map(path => path.route) })
    .handle('GET /incidents', () => ({ items: [...incidents] }))
    .reply('PUT /trips/*')
    .reply('POST /incidents/*/alerts');
  for (const path of paths) {
    api
      .reply(`GET /routes/${path.route.id}/segments`, { items: path.segments })
      .handle(`GET /routes/${path.route.id}/speeds`, () => ({
        items: buildSpeeds(path),
        asOf: new Date(platform.clock.now()).toISOString(),
        isOfficialDataDelayed: false,
      }));
  }
  return {
    /** Adding to it directly models an event that the socket lost. */
    incidents,
    publishIncident(incident: Incident) {
      incidents.push(incident);
      platform.socketServer.push({ type: 'incident_new', incident });
    },
    removeIncident(incident: Incident) {
      incidents.splice(incidents.indexOf(incident), 1);
      platform.socketServer.push({
        type: 'incident_removed',
        incidentId: incident.id,
        version: 2,
      });
    },
  };
}

export interface DriveOptions extends CarOptions {
  /** Runs no timer, as in an app that the system has put in the background. */
  areTimersFrozen?: boolean;
}

/** Returns a function that drives along `path`, one fix per second of the fake clock. */
export function createFixSource(
  { clock, location }: FakePlatform,
  path: RoutePath
) {
  const car = new TestCar(path);
  return async function driveFor(seconds: number, options: DriveOptions = {}) {
    for (let second = 0; second < seconds; second++) {
      if (options.areTimersFrozen) clock.advanceWithoutTimers(1000);
      else await clock.advanceAsync(1000);
      const fix = car.advance(clock.now(), options);
      if (fix) location.emitFix(fix);
      await flushPromises();
    }
  };
}
