// A user who calls the API directly, to arrange or check what the app shows.

import type { APIRequestContext, APIResponse } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { API_PATH } from '../../dev/devApi';
import {
  decodePolyline,
  getBearingAtOffset,
  getPointAtOffset,
  measureLine,
} from '../../src/helpers/polyline';
import type { LatLng } from '../../src/platform';
import type { Schemas } from '../../src/services/schemas';
import { readJson } from './http';
import { HOME, WORK } from './places';

type Credentials = Schemas['LoginRequest'];
type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

interface RouteOptions extends Partial<Schemas['RouteInput']> {
  /** Start, stops and end; `HOME` to `WORK` by default. */
  points?: LatLng[];
}

async function createSession(request: APIRequestContext, data: Credentials) {
  const response = await request.post(`${API_PATH}/auth/login`, { data });
  return readJson<Schemas['Session']>(response);
}

export class TestUser {
  static async signIn(request: APIRequestContext, credentials: Credentials) {
    const session = await createSession(request, credentials);
    return new TestUser(request, credentials, session);
  }

  private constructor(
    private readonly request: APIRequestContext,
    readonly credentials: Credentials,
    private session: Schemas['Session']
  ) {}

  get id(): string {
    return this.session.user.id;
  }

  /** Signs in once more, as another device would. */
  createSession(): Promise<Schemas['Session']> {
    return createSession(this.request, this.credentials);
  }

  /** Returns the raw reply. Signs in again when the token has expired. */
  async send(
    method: Method,
    path: string,
    data?: object
  ): Promise<APIResponse> {
    const sendOnce = () =>
      this.request.fetch(API_PATH + path, {
        method,
        data,
        headers: { Authorization: `Bearer ${this.session.accessToken}` },
      });
    const response = await sendOnce();
    if (response.status() !== 401) {
      return response;
    }
    this.session = await this.createSession();
    return sendOnce();
  }

  /** Returns the JSON reply and throws on an error status. */
  async call<T = void>(method: Method, path: string, data?: object) {
    return readJson<T>(await this.send(method, path, data));
  }

  suggestPath(waypoints: LatLng[]): Promise<Schemas['SuggestedPath']> {
    return this.call('POST', '/routes/suggest', { waypoints });
  }

  async createRoute(options: RouteOptions = {}): Promise<Schemas['Route']> {
    const { points = [HOME, WORK], ...input } = options;
    const { geometry, segmentIds } = await this.suggestPath(points);
    return this.call('POST', '/routes', {
      name: 'Commute',
      color: '#0761E0',
      mode: 'planned',
      geometry,
      segmentIds,
      ...input,
    });
  }

  /** Reports an incident `offsetMi` along a path, in its direction. */
  async reportIncident(
    { geometry }: { geometry: string },
    offsetMi: number,
    input: Partial<Schemas['ReportInput']> = {}
  ): Promise<Schemas['Incident']> {
    const line = measureLine(decodePolyline(geometry));
    const result = await this.call<Schemas['ReportResult']>(
      'POST',
      '/reports',
      {
        clientReportId: randomUUID(),
        type: 'crash',
        ...getPointAtOffset(line, offsetMi),
        headingDeg: getBearingAtOffset(line, offsetMi),
        ...input,
      }
    );
    return result.incident;
  }
}
