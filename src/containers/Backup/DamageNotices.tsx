import { Notice } from '../../components/Notice';
import type { WrittenBackup } from '../../core/backup/writeBackup';
import { getCardSummary } from '../../core/cards/getCardSummary';
import { getDocumentTitle } from '../../core/documents/documentText';
import { useVaultSelector } from '../../hooks/useVaultStore';
import { t } from '../../i18n';
import type { VaultRecord } from '../../models/vaultRecord';

const MAX_NAME_COUNT = 5;

function getFileOwnerName(record: VaultRecord): string {
  if (record.type === 'file') {
    return record.name;
  }
  if (record.type === 'identityDocument') {
    return getDocumentTitle(record);
  }
  return 'artFileId' in record ? getCardSummary(record).title : '';
}

function formatNames(records: VaultRecord[]): string {
  const names = records
    .slice(0, MAX_NAME_COUNT)
    .map(getFileOwnerName)
    .join(', ');
  const count = records.length - MAX_NAME_COUNT;
  return count > 0 ? t('backup.moreNames', { names, count }) : names;
}

/** Reports what the vault holds but the backup lacks. */
export function DamageNotices({ backup }: { backup: WrittenBackup }) {
  const { invalidRecordCount, recordsWithDamagedFiles } = backup;
  const damagedCount = useVaultSelector(
    state => state.records.damagedRecordIds.length + invalidRecordCount,
  );
  return (
    <>
      {damagedCount > 0 && (
        <Notice
          tone="warning"
          message={t('backup.damagedRecords', { count: damagedCount })}
        />
      )}
      {recordsWithDamagedFiles.length > 0 && (
        <Notice
          tone="warning"
          message={t('backup.damagedFiles', {
            count: recordsWithDamagedFiles.length,
            names: formatNames(recordsWithDamagedFiles),
          })}
        />
      )}
    </>
  );
}
