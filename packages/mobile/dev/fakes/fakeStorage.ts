// In-memory stores. Hand the same instance to a new app to simulate a restart.

import type { KeyValueStore, Tokens, TokenStore } from '../../src/platform';

export class FakeKeyValueStore implements KeyValueStore {
  readonly items = new Map<string, string>();

  getItem(key: string): Promise<string | null> {
    return Promise.resolve(this.items.get(key) ?? null);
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
