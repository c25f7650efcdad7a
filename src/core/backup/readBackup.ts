import { getFileIds } from '../../models/fileReferences';
import { validateRecord, type VaultRecord } from '../../models/vaultRecord';
import { decodeUtf8 } from '../bytes';
import { DamagedFileError, throwIfAborted } from '../errors';
import { createDecryptingReader } from '../files/bufferedStreams';
import { createFileReader } from '../files/byteReaders';
import { CHUNK_LENGTH } from '../files/chunkedStream';
import type { ByteReader } from '../files/types';
import { HEADER_LENGTH } from './backupHeader';
import {
  fileEntrySchema,
  manifestSchema,
  parseFrame,
  readExactly,
  readFrame,
} from './frames';
import { dropMissingFiles } from './recordFiles';
import type {
  BackupOptions,
  BackupServices,
  FileSizes,
  TransferStage,
  UnlockedBackup,
  VerifiedBackup,
} from './types';

/** Validation blocks the JavaScript thread, so the UI runs between batches. */
const VALIDATION_BATCH_SIZE = 50;

interface BodyHandlers {
  onRecord?(frame: Uint8Array): Promise<void>;
  /** Content that the handler leaves unread is skipped. */
  onFile?(fileId: string, readContent: ByteReader): Promise<void>;
}

/** Streams the body through `handlers`. It is whole only if this resolves. */
export async function readBody(
  { fileSystem }: BackupServices,
  { path, cipher }: UnlockedBackup,
  { onRecord, onFile }: BodyHandlers,
  { stage, signal, onProgress }: BackupOptions & { stage: TransferStage },
): Promise<{ createdAt: string; fileSizes: FileSizes }> {
  const fileSize = (await fileSystem.getFileSize(path)) ?? HEADER_LENGTH;
  const readPlaintext = createDecryptingReader(
    cipher,
    createFileReader(fileSystem, path, HEADER_LENGTH),
  );
  let offset = HEADER_LENGTH;
  const readBytes: ByteReader = async byteCount => {
    throwIfAborted(signal);
    onProgress?.(stage, offset / fileSize);
    offset += byteCount;
    return readPlaintext(byteCount);
  };

  const manifest = parseFrame(await readFrame(readBytes), manifestSchema);
  for (let index = 0; index < manifest.recordCount; index++) {
    const frame = await readFrame(readBytes);
    await onRecord?.(frame);
  }
  const fileSizes: FileSizes = new Map();
  for (let index = 0; index < manifest.fileCount; index++) {
    const entry = parseFrame(await readFrame(readBytes), fileEntrySchema);
    const endOffset = offset + entry.byteCount;
    const readContent: ByteReader = byteCount =>
      readExactly(readBytes, Math.min(byteCount, endOffset - offset));
    await onFile?.(entry.fileId, readContent);
    while (offset < endOffset) {
      await readContent(CHUNK_LENGTH);
    }
    fileSizes.set(entry.fileId, entry.byteCount);
  }
  if ((await readBytes(1)).length > 0) {
    throw new DamagedFileError('the body continues after its last file');
  }
  return { createdAt: manifest.createdAt, fileSizes };
}

function parseRecord(frame: Uint8Array): VaultRecord | null {
  try {
    const record: VaultRecord = {
      ...JSON.parse(decodeUtf8(frame)),
      vaultId: 'main',
    };
    validateRecord(record);
    return record;
  } catch {
    return null;
  }
}

/** Authenticates the whole file and validates its records. Writes nothing. */
export async function verifyBackup(
  services: BackupServices,
  backup: UnlockedBackup,
  options: BackupOptions = {},
): Promise<VerifiedBackup> {
  const recordsById = new Map<string, VaultRecord>();
  let frameCount = 0;

  async function onRecord(frame: Uint8Array) {
    const record = parseRecord(frame);
    if (record) {
      recordsById.set(record.id, record);
    }
    if (++frameCount % VALIDATION_BATCH_SIZE === 0) {
      // A native call yields without a timer, which Android can pause.
      await services.fileSystem.getFileSize(backup.path);
    }
  }

  const { createdAt, fileSizes } = await readBody(
    services,
    backup,
    { onRecord },
    { ...options, stage: 'verifying' },
  );
  const records = [...recordsById.values()].flatMap(
    record => dropMissingFiles(record, fileSizes) ?? [],
  );
  const incompleteRecords = [...recordsById.values()].filter(record =>
    getFileIds(record).some(fileId => !fileSizes.has(fileId)),
  );
  return {
    ...backup,
    createdAt,
    records,
    invalidRecordCount: frameCount - records.length,
    incompleteRecordIds: new Set(incompleteRecords.map(({ id }) => id)),
    fileSizes,
  };
}
