// Storage that survives a restart.

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

/** Encrypted storage that stays readable while the phone is locked. */
export interface TokenStore {
  getTokens(): Promise<Tokens | null>;
  setTokens(tokens: Tokens): Promise<void>;
  clearTokens(): Promise<void>;
}

/** Android cannot read back a value over 2 MB. */
export interface KeyValueStore {
  getAllKeys(): Promise<string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}
