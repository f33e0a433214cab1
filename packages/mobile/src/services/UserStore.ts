// Device storage for the signed-in user's data, erased at sign-out.
import type { KeyValueStore } from '../platform';

const KEY_PREFIX = 'user:';
/** Lists the keys in use, because a KeyValueStore cannot enumerate them. */
const INDEX_KEY = 'userKeys';

export class UserStore implements KeyValueStore {
  private isErased = false;

  private constructor(
    private readonly store: KeyValueStore,
    private readonly keys: Set<string>
  ) {}

  static async open(store: KeyValueStore): Promise<UserStore> {
    const index = (await store.getItem(INDEX_KEY)) ?? '[]';
    return new UserStore(store, new Set(JSON.parse(index) as string[]));
  }

  getItem(key: string): Promise<string | null> {
    return this.store.getItem(KEY_PREFIX + key);
  }

  /** Does nothing after `erase`, so a late write cannot reach the next user. */
  async setItem(key: string, value: string): Promise<void> {
    if (this.isErased) return;
    const isNewKey = !this.keys.has(key);
    this.keys.add(key);
    await Promise.all([
      isNewKey && this.store.setItem(INDEX_KEY, JSON.stringify([...this.keys])),
      this.store.setItem(KEY_PREFIX + key, value),
    ]);
  }

  async removeItem(key: string): Promise<void> {
    if (!this.isErased) await this.store.removeItem(KEY_PREFIX + key);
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
    await Promise.all(
      [...this.keys].map(key => this.store.removeItem(KEY_PREFIX + key))
    );
    await this.store.removeItem(INDEX_KEY);
  }
}
