/** Files in the app's private storage. Every `path` is relative to its root. */
export interface FileStore {
  /** Creates missing parent directories too. */
  createDirectory(path: string): Promise<void>;
  /** Writes UTF-8 into an existing directory, and replaces any file at `path`. */
  writeTextFile(path: string, text: string): Promise<void>;
  hasFile(path: string): Promise<boolean>;
  /** Deletes a file, or a directory with its contents. Does nothing when `path` is absent. */
  deletePath(path: string): Promise<void>;
  /** Returns the URI that players and the share sheet open. It can change between launches. */
  getFileUri(path: string): string;
  getFreeSpaceBytes(): Promise<number>;
}
