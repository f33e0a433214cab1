// Device storage for the signed-in user's data, erased at sign-out.
import { createSerialExecutor } from '../helpers/serialExecutor';
import type { KeyValueStore } from '../platform';

const KEY_PREFIX = 'user:';

export class UserStore implements KeyValueStore {
  /** The native store runs concurrent calls in no guaranteed order. */
  private readonly runSerially = createSerialExecutor();
  private isErased = false;

  constructor(private readonly store: KeyValueStore) {}

  async getAllKeys(): Promise<string[]> {
    const keys = await this.runSerially(() => this.store.getAllKeys());
    return keys
      .filter(key => key.startsWith(KEY_PREFIX))
      .map(key => key.slice(KEY_PREFIX.length));
  }

  getItem(key: string): Promise<string | null> {
    return this.runSerially(() => this.store.getItem(KEY_PREFIX + key));
  }

  setItem(key: string, value: string): Promise<void> {
    return this.runWrite(() => this.store.setItem(KEY_PREFIX + key, value));
  }

  removeItem(key: string): Promise<void> {
    return this.runWrite(() => this.store.removeItem(KEY_PREFIX + key));
  }

  async getJson<Value>(key: string): Promise<Value | undefined> {
    const json = await this.getItem(key);
    return json === null ? undefined : (JSON.parse(json) as Value);
  }

  setJson(key: string, value: unknown): Promise<void> {
    return this.setItem(key, JSON.stringify(value));
  }

  async erase(): Promise<void> {
    this.isErased = true;
    const keys = await this.getAllKeys();
    await Promise.all(keys.map(key => this.store.removeItem(KEY_PREFIX + key)));
  }

  /** Does nothing after `erase`, so a late write cannot reach the next user. */
  private runWrite(write: () => Promise<void>): Promise<void> {
    return this.isErased ? Promise.resolve() : this.runSerially(write);
  }
}
