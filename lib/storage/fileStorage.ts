/** Text files in one private directory of the app, for values too large for `KeyValueStorage`. */
export interface FileStorage {
  listFileNames: () => Promise<string[]>;
  /** Resolves to null when the file does not exist. */
  readFile: (fileName: string) => Promise<string | null>;
  writeFile: (fileName: string, text: string) => Promise<void>;
  /** Does nothing when the file does not exist. */
  removeFile: (fileName: string) => Promise<void>;
}
