/** Small text values on the device. Every method rejects when the device storage fails. */
export interface KeyValueStorage {
  listKeys: () => Promise<readonly string[]>;
  readItem: (key: string) => Promise<string | null>;
  /** Returns one value for each of `keys`, in the same order. */
  readItems: (keys: readonly string[]) => Promise<(string | null)[]>;
  writeItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}
