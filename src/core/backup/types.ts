import type { StorageServices } from '../../device/services';
import type { VaultRecord } from '../../models/vaultRecord';
import type { StreamCipher } from '../files/chunkedStream';

export type BackupServices = Pick<
  StorageServices,
  'clock' | 'crypto' | 'fileSystem'
>;

export type TransferStage =
  'checking' | 'writing' | 'verifying' | 'comparing' | 'restoring';

export interface BackupOptions {
  signal?: AbortSignal;
  /** `fraction` runs from 0 to 1 in each stage. */
  onProgress?(stage: TransferStage, fraction: number): void;
}

/** A backup file and its key, which the holder zeroes when it is done. */
export interface UnlockedBackup {
  path: string;
  cipher: StreamCipher;
}

/** Maps each fileId to its plaintext length. */
export type FileSizes = Map<string, number>;

/** A backup that was read to its end and authenticated. */
export interface VerifiedBackup extends UnlockedBackup {
  /** An ISO timestamp. */
  createdAt: string;
  /** Valid records. Their `vaultId` is a placeholder until they are restored. */
  records: VaultRecord[];
  invalidRecordCount: number;
  /** The records whose damaged picture or thumbnail the backup left out. */
  incompleteRecordIds: ReadonlySet<string>;
  fileSizes: FileSizes;
}
