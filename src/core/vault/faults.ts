import type { FileSystem } from '../../device/fileSystem';
import { isStorageFull } from '../detectStorageFull';
import type { FaultResult, VaultFault } from './types';

export class VaultFaultError extends Error {
  override name = 'VaultFaultError';
  readonly fault: VaultFault;

  constructor(fault: VaultFault, message: string) {
    super(message);
    this.fault = fault;
  }
}

export class DamagedDatabaseError extends Error {
  override name = 'DamagedDatabaseError';
}

/** SQLite's messages for a file's content, as opposed to a failed access. */
const SQLITE_DAMAGE_MESSAGE = /not a database|malformed|no such table/i;

/** Only damage may lead to an offer to erase: any other error can be transient. */
export function isDatabaseDamage(error: unknown): boolean {
  return (
    error instanceof DamagedDatabaseError ||
    SQLITE_DAMAGE_MESSAGE.test(String(error))
  );
}

/** Awaits `operation`, and turns its failure into the fault that caused it. */
export async function catchFault<T>(
  fileSystem: FileSystem,
  operation: Promise<T>,
): Promise<T | FaultResult> {
  try {
    return await operation;
  } catch (error) {
    if (error instanceof VaultFaultError) {
      return { status: 'fault', fault: error.fault };
    }
    const isFull = await isStorageFull(fileSystem, error);
    return {
      status: 'fault',
      fault: isFull ? 'storageFull' : 'unexpectedError',
    };
  }
}
