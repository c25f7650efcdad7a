import type { FileReferences } from '../../models/fileReferences';
import type { VaultRecord } from '../../models/vaultRecord';
import { dropMissingFiles } from './recordFiles';
import type { FileSizes } from './types';

/** One version of a record, and the sizes of the intact files on its side. */
interface RecordVersion {
  record: VaultRecord;
  fileSizes: FileSizes;
}

/**
 * Returns the backup's version of a record, with the intact files of the
 * vault's version that it lacks.
 */
export function combineFiles(
  saved: RecordVersion,
  current: RecordVersion,
): VaultRecord {
  const references: VaultRecord & FileReferences = saved.record;
  const intact: object =
    dropMissingFiles(current.record, current.fileSizes) ?? {};
  const {
    artFileId,
    thumbnailFileId,
    imageFileIds = [],
  }: FileReferences = intact;

  // A restore gives files new ids, so the two sides' pictures match by size.
  // A match keeps the vault's file, which a false match thus can't remove.
  const unmatchedIds = new Set(imageFileIds);
  const combinedIds = references.imageFileIds?.map(savedId => {
    const matchedId = [...unmatchedIds].find(
      id => current.fileSizes.get(id) === saved.fileSizes.get(savedId),
    );
    unmatchedIds.delete(matchedId ?? savedId);
    return matchedId ?? savedId;
  });

  return {
    ...saved.record,
    ...(artFileId && !references.artFileId && { artFileId }),
    ...(thumbnailFileId && !references.thumbnailFileId && { thumbnailFileId }),
    ...(combinedIds && { imageFileIds: [...combinedIds, ...unmatchedIds] }),
  };
}
