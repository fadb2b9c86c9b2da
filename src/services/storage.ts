/** Synchronous string storage. */
export interface KeyValueStorage {
  getString(key: string): string | undefined;
  /** Throws if `value` cannot be written. */
  setString(key: string, value: string): void;
  removeKey(key: string): void;
  getAllKeys(): string[];
}
