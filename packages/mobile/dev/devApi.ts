// Calls to the dev server. They use `fetch`, which stays online while the app
// is offline.

import type { Tokens } from '../src/platform';

/** Vite forwards this path to the dev server. */
export const API_PATH = '/api';

export interface TestLogin {
  email: string;
  password: string;
  role: string;
}

export interface DevInfo {
  isSimulationEnabled: boolean;
  logins: TestLogin[];
}

export interface Mail {
  to: string;
  subject: string;
  text: string;
  link: string;
}

export interface ClockReading {
  nowMs: number;
}

interface RequestOptions {
  /** Sent as JSON in a POST. */
  body?: object;
  tokens?: Tokens | null;
}

export async function fetchJson<T>(
  path: string,
  { body, tokens }: RequestOptions = {}
): Promise<T> {
  const response = await fetch(API_PATH + path, {
    method: body ? 'POST' : 'GET',
    headers: {
      'Content-Type': 'application/json',
      ...(tokens && { Authorization: `Bearer ${tokens.accessToken}` }),
    },
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(`${path} replied with status ${response.status}`);
  }
  return (await response.json()) as T;
}
