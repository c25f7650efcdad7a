/**
 * Returns the next `byteCount` bytes of a stream. A shorter result, possibly
 * empty, ends the stream.
 */
export type ByteReader = (byteCount: number) => Promise<Uint8Array>;

export type ByteWriter = (bytes: Uint8Array) => Promise<void>;

export interface TransferOptions {
  signal?: AbortSignal;
  onProgress?(transferredByteCount: number): void;
}

/**
 * One vault's encrypted files. Transfers yield after every chunk and stop when
 * `signal` is aborted or the vault locks.
 */
export interface EncryptedFileStore {
  /**
   * Encrypts and syncs a stream under a new `fileId`. A failed write leaves no
   * file. Commit the record that references `fileId` afterwards.
   */
  writeFile(
    readBytes: ByteReader,
    options?: TransferOptions,
  ): Promise<{ fileId: string; byteCount: number }>;
  /** Passes authenticated chunks in order. Rejects with DamagedFileError. */
  readFile(
    fileId: string,
    onChunk: (chunk: Uint8Array) => Promise<void>,
    options?: TransferOptions,
  ): Promise<void>;
  /** `writeFile` for content that is already in memory. Returns the fileId. */
  writeBytes(bytes: Uint8Array): Promise<string>;
  /** `readFile` for content that fits in memory, such as a thumbnail. */
  readBytes(fileId: string): Promise<Uint8Array>;
  /** Returns the plaintext length, unauthenticated, or null without a file. */
  getFileSize(fileId: string): Promise<number | null>;
  deleteFiles(fileIds: readonly string[]): Promise<void>;
  listFileIds(): Promise<string[]>;
}
