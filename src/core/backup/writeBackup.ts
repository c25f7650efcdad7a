import { getFileIds } from '../../models/fileReferences';
import type { VaultRecord } from '../../models/vaultRecord';
import { detectStorageFull } from '../detectStorageFull';
import { DamagedFileError, throwIfAborted } from '../errors';
import { createEncryptingWriter } from '../files/bufferedStreams';
import type { ByteWriter, EncryptedFileStore } from '../files/types';
import { createId } from '../records/createRecord';
import { zeroKeyAfter } from '../vault/keys';
import { assertFreeSpace } from './assertFreeSpace';
import { createHeader, readHeader, unlockHeader } from './backupHeader';
import { encodeFrame } from './frames';
import { isPassphraseLongEnough, MIN_PASSPHRASE_LENGTH } from './passphrase';
import { verifyBackup } from './readBackup';
import {
  dropMissingFiles,
  measureIntactFiles,
  sumFileSizes,
} from './recordFiles';
import type { BackupOptions, BackupServices, FileSizes } from './types';

/** Weighs a record against file content in the progress. */
const ESTIMATED_RECORD_BYTE_COUNT = 500;

interface BackupSource {
  records: readonly VaultRecord[];
  files: EncryptedFileStore;
}

export interface WrittenBackup {
  /** A temporary file, which the caller removes. */
  path: string;
  createdAt: string;
  /** What a restore of this file yields. */
  records: VaultRecord[];
  byteCount: number;
  invalidRecordCount: number;
  /** The records that lack an image, or were left out with their content. */
  recordsWithDamagedFiles: VaultRecord[];
}

/** A thumbnail is not the owner's data, so its loss is not reported. */
function hasDamagedFile(record: VaultRecord, fileSizes: FileSizes) {
  return getFileIds({ ...record, thumbnailFileId: null }).some(
    fileId => !fileSizes.has(fileId),
  );
}

async function writeFile(
  { clock, crypto, fileSystem }: BackupServices,
  { records, files, fileSizes }: BackupSource & { fileSizes: FileSizes },
  { path, passphrase }: { path: string; passphrase: string },
  { signal, onProgress }: BackupOptions,
) {
  const estimatedTotal =
    sumFileSizes(fileSizes.values()) +
    records.length * ESTIMATED_RECORD_BYTE_COUNT;
  await assertFreeSpace(fileSystem, estimatedTotal);

  let writtenCount = 0;
  const appendBytes: ByteWriter = async bytes => {
    throwIfAborted(signal);
    await detectStorageFull(fileSystem, fileSystem.appendBytes(path, bytes));
    writtenCount += bytes.length;
    onProgress?.('writing', Math.min(1, writtenCount / estimatedTotal));
  };

  onProgress?.('writing', 0);
  const header = await createHeader(crypto, passphrase);
  try {
    await appendBytes(header.bytes);
    const { write, end } = createEncryptingWriter(header.cipher, appendBytes);
    await write(
      encodeFrame({
        createdAt: new Date(clock.getTimeMs()).toISOString(),
        recordCount: records.length,
        fileCount: fileSizes.size,
      }),
    );
    for (const record of records) {
      await write(encodeFrame({ ...record, vaultId: undefined }));
    }
    for (const [fileId, byteCount] of fileSizes) {
      await write(encodeFrame({ fileId, byteCount }));
      await files.readFile(fileId, write, { signal });
    }
    await end();
    return writtenCount;
  } finally {
    header.cipher.key.fill(0);
  }
}

/** Opens the file as a restore does, from the passphrase alone. */
async function readBack(
  services: BackupServices,
  { path, passphrase }: { path: string; passphrase: string },
  options: BackupOptions,
) {
  options.onProgress?.('verifying', 0);
  const header = await readHeader(services, path);
  const cipher = await unlockHeader(services.crypto, header, passphrase);
  return zeroKeyAfter(
    cipher.key,
    verifyBackup(services, { path, cipher }, options),
  );
}

/** Writes and verifies a backup. A failure leaves no file. */
export async function writeBackup(
  services: BackupServices,
  source: BackupSource,
  passphrase: string,
  options: BackupOptions = {},
): Promise<WrittenBackup> {
  if (!isPassphraseLongEnough(passphrase)) {
    throw new RangeError(
      `passphrase has fewer than ${MIN_PASSPHRASE_LENGTH} characters`,
    );
  }
  const { crypto, fileSystem } = services;
  // A file can't be withdrawn from the stream, so damage is found beforehand.
  const intactSizes = await measureIntactFiles(
    source.files,
    source.records,
    'checking',
    options,
  );
  const records = source.records.flatMap(
    record => dropMissingFiles(record, intactSizes) ?? [],
  );
  const fileIds = new Set(records.flatMap(getFileIds));
  const fileSizes = new Map([...intactSizes].filter(([id]) => fileIds.has(id)));
  const path = `${fileSystem.temporaryDirectory}/${createId(crypto)}`;
  const target = { path, passphrase };

  try {
    // The system can delete the temporary directory while the app is running.
    await detectStorageFull(
      fileSystem,
      fileSystem.createDirectory(fileSystem.temporaryDirectory),
    );
    const content = { records, files: source.files, fileSizes };
    const byteCount = await writeFile(services, content, target, options);
    const verified = await readBack(services, target, options);
    const readCount = verified.records.length + verified.invalidRecordCount;
    if (readCount !== records.length) {
      throw new DamagedFileError(
        `read back ${readCount} of ${records.length} records`,
      );
    }
    throwIfAborted(options.signal);
    return {
      path,
      byteCount,
      createdAt: verified.createdAt,
      records: verified.records,
      invalidRecordCount: verified.invalidRecordCount,
      recordsWithDamagedFiles: source.records.filter(record =>
        hasDamagedFile(record, fileSizes),
      ),
    };
  } catch (error) {
    await Promise.allSettled([fileSystem.remove(path)]);
    throw error;
  }
}
