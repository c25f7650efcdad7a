import { getFileIds } from '../../models/fileReferences';
import { MAX_RECORD_COUNT } from '../../models/limits';
import type { VaultRecord } from '../../models/vaultRecord';
import type { EncryptedFileStore } from '../files/types';
import { RecordLimitError } from '../records/errors';
import { measureIntactFiles } from './recordFiles';
import type { BackupOptions, FileSizes } from './types';

/** The records to write. Their fileIds are still the backup's. */
export interface MergePlan {
  added: VaultRecord[];
  updated: VaultRecord[];
  repaired: VaultRecord[];
  unchangedCount: number;
}

interface Pair {
  current: VaultRecord;
  saved: VaultRecord;
}

export function getPlannedRecords(plan: MergePlan): VaultRecord[] {
  return [...plan.added, ...plan.updated, ...plan.repaired];
}

/** Positive when the backup has the newer version. */
function compareVersions({ current, saved }: Pair): number {
  return Date.parse(saved.updatedAt) - Date.parse(current.updatedAt);
}

/** A file's content never changes, so any version of it can supply that. */
function canRepair(pair: Pair): boolean {
  return (
    getFileIds(pair.saved).length > 0 &&
    (pair.saved.type === 'file' || compareVersions(pair) === 0)
  );
}

/** Returns null unless the backup has files that the vault has lost. */
function repairRecord({ current, saved }: Pair, intactSizes: FileSizes) {
  if (current.type === 'file' && saved.type === 'file') {
    const { contentFileId, thumbnailFileId } = saved;
    const isIntact =
      intactSizes.has(current.contentFileId) &&
      (!thumbnailFileId || intactSizes.has(current.thumbnailFileId ?? ''));
    return isIntact ? null : { ...current, contentFileId, thumbnailFileId };
  }
  const intactIds = getFileIds(current).filter(id => intactSizes.has(id));
  return intactIds.length < getFileIds(saved).length ? saved : null;
}

/** Merges by id: the newer version wins, and the vault's wins a tie. */
export async function planMerge(
  vault: { records: readonly VaultRecord[]; files: EncryptedFileStore },
  savedRecords: readonly VaultRecord[],
  options: BackupOptions = {},
): Promise<MergePlan> {
  const currentById = new Map(vault.records.map(record => [record.id, record]));
  const added = savedRecords.filter(({ id }) => !currentById.has(id));
  const recordCount = vault.records.length + added.length;
  if (added.length > 0 && recordCount > MAX_RECORD_COUNT) {
    throw new RecordLimitError(
      `recordCount ${recordCount} exceeds ${MAX_RECORD_COUNT}`,
    );
  }

  const pairs = savedRecords.flatMap(saved => {
    const current = currentById.get(saved.id);
    return current?.type === saved.type ? [{ current, saved }] : [];
  });
  const updated = pairs
    .filter(pair => compareVersions(pair) > 0)
    .map(pair => pair.saved);
  const repairable = pairs.filter(
    pair => compareVersions(pair) <= 0 && canRepair(pair),
  );
  const intactSizes = await measureIntactFiles(
    vault.files,
    repairable.map(pair => pair.current),
    'comparing',
    options,
  );
  const repaired = repairable.flatMap(
    pair => repairRecord(pair, intactSizes) ?? [],
  );
  const changedCount = added.length + updated.length + repaired.length;
  const unchangedCount = savedRecords.length - changedCount;
  return { added, updated, repaired, unchangedCount };
}
