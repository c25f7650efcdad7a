import { getFileIds } from '../../models/fileReferences';
import type { VaultRecord } from '../../models/vaultRecord';
import { toCalendarDate } from '../dates/calendarDate';
import { detectStorageFull } from '../detectStorageFull';
import {
  CancelledError,
  DamagedFileError,
  StorageFullError,
  throwIfAborted,
} from '../errors';
import { createEncryptingWriter } from '../files/bufferedStreams';
import type { ByteWriter, EncryptedFileStore } from '../files/types';
import { zeroKeyAfter } from '../vault/keys';
import { assertFreeSpace } from './assertFreeSpace';
import { createHeader, readHeader, unlockHeader } from './backupHeader';
import { encodeFrame } from './frames';
import { isPassphraseLongEnough, MIN_PASSPHRASE_LENGTH } from './passphrase';
import { verifyBackup } from './readBackup';
import {
  dropMissingFiles,
  filterIntactFiles,
  readFileSizes,
  sumFileSizes,
} from './recordFiles';
import type { BackupOptions, BackupServices, FileSizes } from './types';
import { getBackupDirectory } from './unsavedBackups';

/** Weighs a record against file content in the progress. */
const ESTIMATED_RECORD_BYTE_COUNT = 500;

interface BackupSource {
  records: readonly VaultRecord[];
  files: EncryptedFileStore;
}

interface BackupContent extends BackupSource {
  fileSizes: FileSizes;
}

interface BackupTarget {
  path: string;
  passphrase: string;
}

export interface WrittenBackup {
  /** Ends in `fileName`. The caller removes the file. */
  path: string;
  fileName: string;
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

/**
 * Leaves out each file record without content. Any other record keeps its
 * reference to a missing file, which tells a restore that it is incomplete.
 */
function selectContent(
  source: BackupSource,
  fileSizes: FileSizes,
): BackupContent {
  const records = source.records.filter(record =>
    dropMissingFiles(record, fileSizes),
  );
  const fileIds = new Set(records.flatMap(getFileIds));
  return {
    records,
    files: source.files,
    fileSizes: new Map([...fileSizes].filter(([id]) => fileIds.has(id))),
  };
}

async function writeFile(
  { clock, crypto, fileSystem }: BackupServices,
  { records, files, fileSizes }: BackupContent,
  { path, passphrase }: BackupTarget,
  { signal, onProgress }: BackupOptions,
) {
  const estimatedTotal =
    sumFileSizes(fileSizes.values()) +
    records.length * ESTIMATED_RECORD_BYTE_COUNT;
  await fileSystem.remove(path);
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

/**
 * A damaged file can't be withdrawn from the stream. Damage is rare, so the
 * files are checked only after a first attempt fails.
 */
async function writeIntactContent(
  services: BackupServices,
  source: BackupSource,
  target: BackupTarget,
  options: BackupOptions,
) {
  async function writeContent(fileSizes: FileSizes) {
    const content = selectContent(source, fileSizes);
    const byteCount = await writeFile(services, content, target, options);
    return { ...content, byteCount };
  }

  const { files, records } = source;
  const fileSizes = await readFileSizes(files, records, options);
  try {
    return await writeContent(fileSizes);
  } catch (error) {
    if (error instanceof CancelledError || error instanceof StorageFullError) {
      throw error;
    }
    return writeContent(
      await filterIntactFiles(files, fileSizes, 'checking', options),
    );
  }
}

/** Opens the file as a restore does, from the passphrase alone. */
async function readBack(
  services: BackupServices,
  { path, passphrase }: BackupTarget,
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
  const { clock, fileSystem } = services;
  const directory = getBackupDirectory(fileSystem);
  const fileName = `Clasp-${toCalendarDate(clock.getTimeMs())}.clasp`;
  const path = `${directory}/${fileName}`;
  // The owner can't see a space that a keyboard or a paste adds at either end.
  const target = { path, passphrase: passphrase.trim() };

  try {
    await detectStorageFull(fileSystem, fileSystem.createDirectory(directory));
    const { records, fileSizes, byteCount } = await writeIntactContent(
      services,
      source,
      target,
      options,
    );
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
      fileName,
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
