import { getFileIds, type FileReferences } from '../../models/fileReferences';
import type { VaultRecord } from '../../models/vaultRecord';
import { CancelledError } from '../errors';
import type { EncryptedFileStore } from '../files/types';
import type { BackupOptions, FileSizes, TransferStage } from './types';

/** Stands in for the length of an image, which no record holds. */
const ESTIMATED_IMAGE_BYTE_COUNT = 1024 * 1024;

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

/** Reads every file of `records`, and returns the sizes of the intact ones. */
export async function measureIntactFiles(
  files: EncryptedFileStore,
  records: readonly VaultRecord[],
  stage: TransferStage,
  { signal, onProgress }: BackupOptions,
): Promise<FileSizes> {
  const estimatedTotal = sumFileSizes(
    records.map(record =>
      record.type === 'file'
        ? record.size
        : getFileIds(record).length * ESTIMATED_IMAGE_BYTE_COUNT,
    ),
  );
  const fileSizes: FileSizes = new Map();
  let totalByteCount = 0;
  for (const fileId of new Set(records.flatMap(getFileIds))) {
    let byteCount = 0;
    const countChunk = async ({ length }: Uint8Array) => {
      byteCount += length;
      totalByteCount += length;
      onProgress?.(stage, Math.min(1, totalByteCount / estimatedTotal));
    };
    try {
      await files.readFile(fileId, countChunk, { signal });
      fileSizes.set(fileId, byteCount);
    } catch (error) {
      // A read error counts as damage too, so that it can't block a backup.
      if (error instanceof CancelledError) {
        throw error;
      }
    }
  }
  return fileSizes;
}
