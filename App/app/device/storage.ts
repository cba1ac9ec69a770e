/** The part of async-storage that the app uses. Each call is one transaction, and takes at most 999 keys. */
export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

/** The keychain. */
export interface Secrets {
  loadRefreshToken(): Promise<string | null>;
  /** Null removes it. */
  saveRefreshToken(token: string | null): Promise<void>;
}
