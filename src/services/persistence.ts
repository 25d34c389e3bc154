/** Each key is one SQL variable, and SQLite before 3.32 accepts 999 in a query. */
export const MAX_KEYS_PER_QUERY = 900;

/** Writes reject with `storageFull` when the disk is full. */
export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all `entries` or none. */
  setMany(entries: Record<string, string>): Promise<void>;
  /** Removes all `keys` or none. Takes at most `MAX_KEYS_PER_QUERY`. */
  removeMany(keys: string[]): Promise<void>;
}

/** Every `path` is relative to the documents directory. */
export interface FileSystem {
  /** Creates parent directories. Rejects with `storageFull` when the disk is full. */
  copyToDocuments(sourceUri: string, path: string): Promise<void>;
  /** Lists entry names; a missing directory is empty. */
  listDirectory(path: string): Promise<string[]>;
  /** Removes a file or a directory tree; a missing `path` is not an error. */
  removePath(path: string): Promise<void>;
  getDocumentUri(path: string): string;
  /** Removes a file that the camera or the image codec created. */
  removeTemporaryFile(uri: string): Promise<void>;
}

export interface SecureStorage {
  getSecret(key: string): Promise<string | null>;
  setSecret(key: string, value: string): Promise<void>;
  removeSecret(key: string): Promise<void>;
}
