import { getFileIds } from '../../models/fileReferences';
import { MAX_RECORD_COUNT } from '../../models/limits';
import type { VaultRecord } from '../../models/vaultRecord';
import type { EncryptedFileStore } from '../files/types';
import { RecordLimitError } from '../records/errors';
import { combineFiles } from './combineFiles';
import { filterIntactFiles, readFileSizes } from './recordFiles';
import type { BackupOptions, FileSizes, VerifiedBackup } from './types';

/** The records to write. Their fileIds are the backup's, or the vault's own. */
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

type SavedContent = Pick<
  VerifiedBackup,
  'records' | 'fileSizes' | 'incompleteRecordIds'
>;

/** The sizes of the backup's files, and of the vault's intact ones. */
interface Sizes {
  savedSizes: FileSizes;
  intactSizes: FileSizes;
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

function combinePair({ current, saved }: Pair, sizes: Sizes): VaultRecord {
  return combineFiles(
    { record: saved, fileSizes: sizes.savedSizes },
    { record: current, fileSizes: sizes.intactSizes },
  );
}

/** Returns null unless the backup has files that the vault has lost. */
function repairRecord(pair: Pair, sizes: Sizes): VaultRecord | null {
  const { current, saved } = pair;
  const { intactSizes } = sizes;
  if (current.type === 'file' && saved.type === 'file') {
    const isIntact =
      intactSizes.has(current.contentFileId) &&
      (!saved.thumbnailFileId ||
        intactSizes.has(current.thumbnailFileId ?? ''));
    return isIntact
      ? null
      : {
          ...current,
          contentFileId: saved.contentFileId,
          thumbnailFileId: saved.thumbnailFileId ?? current.thumbnailFileId,
        };
  }
  const combined = combinePair(pair, sizes);
  const intactIds = getFileIds(current).filter(id => intactSizes.has(id));
  return intactIds.length < getFileIds(combined).length ? combined : null;
}

/** Merges by id: the newer version wins, and the vault's wins a tie. */
export async function planMerge(
  vault: { records: readonly VaultRecord[]; files: EncryptedFileStore },
  backup: SavedContent,
  options: BackupOptions = {},
): Promise<MergePlan> {
  const savedRecords = backup.records;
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
  const newer = pairs.filter(pair => compareVersions(pair) > 0);
  const repairable = pairs.filter(
    pair => compareVersions(pair) <= 0 && canRepair(pair),
  );
  const isIncomplete = ({ saved }: Pair) =>
    backup.incompleteRecordIds.has(saved.id);
  const comparedRecords = [...newer.filter(isIncomplete), ...repairable].map(
    pair => pair.current,
  );
  const intactSizes = await filterIntactFiles(
    vault.files,
    await readFileSizes(vault.files, comparedRecords, options),
    'comparing',
    options,
  );
  const sizes = { savedSizes: backup.fileSizes, intactSizes };
  const updated = newer.map(pair =>
    isIncomplete(pair) ? combinePair(pair, sizes) : pair.saved,
  );
  const repaired = repairable.flatMap(pair => repairRecord(pair, sizes) ?? []);
  const changedCount = added.length + updated.length + repaired.length;
  const unchangedCount = savedRecords.length - changedCount;
  return { added, updated, repaired, unchangedCount };
}
