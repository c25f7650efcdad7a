export interface FileSystem {
  /** Root of the header and both vaults. */
  readonly dataDirectory: string;
  /** Holds short-lived plaintext. `clearTemporaryFiles` empties it. */
  readonly temporaryDirectory: string;
  /** Creates `path` and its parents, protected and excluded from backups. */
  createDirectory(path: string): Promise<void>;
  /** Returns entry names, or an empty array when `path` is missing. */
  listDirectory(path: string): Promise<string[]>;
  /** Returns null when `path` is missing. */
  getFileSize(path: string): Promise<number | null>;
  getFreeByteCount(): Promise<number>;
  /** Returns fewer than `byteCount` bytes only at the end of the file. */
  readBytes(
    path: string,
    offset: number,
    byteCount: number,
  ): Promise<Uint8Array>;
  /** Creates the file if needed. Rejects unless every byte was written. */
  appendBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Flushes the file and its directory entry to storage. */
  syncFile(path: string): Promise<void>;
  /** Removes a file or a directory tree. A missing `path` is not an error. */
  remove(path: string): Promise<void>;
  /** Empties `temporaryDirectory` and removes the pickers' plaintext copies. */
  clearTemporaryFiles(): Promise<void>;
  /** Returns a URI from which Image and PdfView can load `path`. */
  getFileUri(path: string): Promise<string>;
}
