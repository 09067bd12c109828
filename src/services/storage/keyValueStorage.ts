export type StorageItem = [key: string, value: string];

/** Writes that take effect at the moment when `key` changes from `expectedValue` to `value`. */
export interface Commit {
  key: string;
  expectedValue: string | null;
  value: string;
  /** Stored no later than `key`. */
  addedItems: StorageItem[];
  /** Removed no earlier than `key` is stored. */
  removedKeys: string[];
}

/** Persistent text storage. Every method rejects when the device fails to read or write. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  getItems(keys: string[]): Promise<(string | null)[]>;
  getKeys(prefix: string): Promise<string[]>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  removeItems(keys: string[]): Promise<void>;
  /** Resolves to false, and writes nothing, when the stored value is not `expectedValue`. */
  commit(commit: Commit): Promise<boolean>;
  /** Calls `listener` after each commit of another browser tab. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
}
