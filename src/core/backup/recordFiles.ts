import { getFileIds, type FileReferences } from '../../models/fileReferences';
import type { VaultRecord } from '../../models/vaultRecord';
import { CancelledError, throwIfAborted } from '../errors';
import type { EncryptedFileStore } from '../files/types';
import type { BackupOptions, FileSizes, TransferStage } from './types';

export function sumFileSizes(sizes: Iterable<number>): number {
  return [...sizes].reduce((total, byteCount) => total + byteCount, 0);
}

/**
 * Replaces each of the record's fileIds. A reference that maps to null is
 * dropped, and a file record without its content becomes null.
 */
export function mapFileIds(
  record: VaultRecord,
  mapFileId: (fileId: string) => string | null,
): VaultRecord | null {
  const references: VaultRecord & FileReferences = record;
  const { artFileId, contentFileId, thumbnailFileId, imageFileIds } =
    references;
  const mappedContentId = contentFileId && mapFileId(contentFileId);
  if (mappedContentId === null) {
    return null;
  }
  return {
    ...record,
    ...(mappedContentId && { contentFileId: mappedContentId }),
    ...(artFileId && { artFileId: mapFileId(artFileId) }),
    ...(thumbnailFileId && { thumbnailFileId: mapFileId(thumbnailFileId) }),
    ...(imageFileIds && {
      imageFileIds: imageFileIds.flatMap(fileId => mapFileId(fileId) ?? []),
    }),
  };
}

/** Applies `mapFileIds` to drop each reference that `fileSizes` lacks. */
export function dropMissingFiles(record: VaultRecord, fileSizes: FileSizes) {
  return mapFileIds(record, fileId => (fileSizes.has(fileId) ? fileId : null));
}

/** Returns the sizes of the files of `records` that exist, intact or not. */
export async function readFileSizes(
  files: EncryptedFileStore,
  records: readonly VaultRecord[],
  { signal }: BackupOptions,
): Promise<FileSizes> {
  const fileSizes: FileSizes = new Map();
  for (const fileId of records.flatMap(getFileIds)) {
    const byteCount = await files.getFileSize(fileId);
    throwIfAborted(signal);
    if (byteCount !== null) {
      fileSizes.set(fileId, byteCount);
    }
  }
  return fileSizes;
}

/** Reads each file of `fileSizes` to its end, and returns the intact ones. */
export async function filterIntactFiles(
  files: EncryptedFileStore,
  fileSizes: FileSizes,
  stage: TransferStage,
  { signal, onProgress }: BackupOptions,
): Promise<FileSizes> {
  const totalByteCount = sumFileSizes(fileSizes.values());
  const intactSizes: FileSizes = new Map();
  let readByteCount = 0;

  async function countChunk({ length }: Uint8Array) {
    readByteCount += length;
    onProgress?.(stage, readByteCount / totalByteCount);
  }

  for (const [fileId, byteCount] of fileSizes) {
    try {
      await files.readFile(fileId, countChunk, { signal });
      intactSizes.set(fileId, byteCount);
    } catch (error) {
      // A read error counts as damage too, so that it can't block a backup.
      if (error instanceof CancelledError) {
        throw error;
      }
    }
  }
  return intactSizes;
}
