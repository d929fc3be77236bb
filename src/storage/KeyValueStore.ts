/** The most keys that one call may name. SQLite binds them into a single statement. */
export const MAX_KEYS_PER_CALL = 500;

/** Android reads a row through a cursor window of about 2 MB. */
export const MAX_VALUE_SIZE_BYTES = 1_000_000;

/** The subset of AsyncStorage that the app uses. Each call is one transaction. */
export interface KeyValueStore {
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}
