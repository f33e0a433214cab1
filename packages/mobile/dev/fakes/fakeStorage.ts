// In-memory stores. Hand the same instance to a new app to simulate a restart.

import type { KeyValueStore, Tokens, TokenStore } from '../../src/platform';

/** The size of the cursor window through which Android reads a row. */
export const MAX_VALUE_LENGTH = 2 * 1024 * 1024;

export class FakeKeyValueStore implements KeyValueStore {
  readonly items = new Map<string, string>();

  getAllKeys(): Promise<string[]> {
    return Promise.resolve([...this.items.keys()]);
  }

  getItem(key: string): Promise<string | null> {
    const value = this.items.get(key) ?? null;
    return value !== null && value.length > MAX_VALUE_LENGTH
      ? Promise.reject(new Error(`The value of ${key} exceeds the row limit`))
      : Promise.resolve(value);
  }

  setItem(key: string, value: string): Promise<void> {
    this.items.set(key, value);
    return Promise.resolve();
  }

  removeItem(key: string): Promise<void> {
    this.items.delete(key);
    return Promise.resolve();
  }
}

export class FakeTokenStore implements TokenStore {
  constructor(public tokens: Tokens | null = null) {}

  getTokens(): Promise<Tokens | null> {
    return Promise.resolve(this.tokens);
  }

  setTokens(tokens: Tokens): Promise<void> {
    this.tokens = tokens;
    return Promise.resolve();
  }

  clearTokens(): Promise<void> {
    this.tokens = null;
    return Promise.resolve();
  }
}
