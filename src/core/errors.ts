/** A write failed because the device has no free space. */
export class StorageFullError extends Error {
  override name = 'StorageFullError';
}

/** An encrypted file is missing, truncated or fails authentication. */
export class DamagedFileError extends Error {
  override name = 'DamagedFileError';
}

/** The user cancelled the operation, or its vault was locked. */
export class CancelledError extends Error {
  override name = 'CancelledError';
}

export function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) {
    throw new CancelledError('signal is aborted');
  }
}
