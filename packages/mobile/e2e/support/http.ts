// Reads the server's replies in tests.

import type { APIResponse } from '@playwright/test';

/** Returns the JSON body, if any, and throws on an error status. */
export async function readJson<T>(response: APIResponse): Promise<T> {
  const text = await response.text();
  if (!response.ok()) {
    throw new Error(`${response.url()} replied ${response.status()}: ${text}`);
  }
  return (text === '' ? undefined : JSON.parse(text)) as T;
}
