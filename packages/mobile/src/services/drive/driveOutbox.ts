// The requests of a drive, kept until the server has them, so that a drive can
// start and end offline.
import type { Clock } from '../../platform';
import { Outbox } from '../Outbox';
import { getRoutesQuery } from '../routes';
import type { Schemas } from '../schemas';
import type { UserSession } from '../SessionManager';
import { acknowledgeAlert, getTripQuery, saveTrip } from '../trips';

type DriveRequest =
  | { type: 'trip'; id: string; input: Schemas['TripInput'] }
  | { type: 'alert'; id: string };

export type DriveOutbox = Outbox<DriveRequest>;

export function createDriveOutbox(
  { api, queryClient, store }: UserSession,
  clock: Clock
): DriveOutbox {
  async function send(request: DriveRequest): Promise<void> {
    if (request.type === 'alert') return acknowledgeAlert(api, request.id);
    await saveTrip(api, request.id, request.input);
    if (request.input.endedAt) {
      void queryClient.invalidateQueries(getTripQuery(api, request.id));
    }
    // An ended trip can change the route's usual time, and a running one must
    // follow a route that the server has changed.
    void queryClient.invalidateQueries(getRoutesQuery(api));
  }
  return new Outbox({ store, storageKey: 'driveOutbox', clock, send });
}
