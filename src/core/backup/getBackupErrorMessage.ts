import { t } from '../../i18n';
import { DamagedFileError } from '../errors';
import { getErrorMessage } from '../getErrorMessage';
import { getImportErrorMessage } from '../import/importErrors';
import { BackupRefusedError } from './errors';

export function getRestoreErrorMessage(error: unknown): string {
  if (error instanceof BackupRefusedError) {
    return t(`restore.errors.${error.reason}`);
  }
  return error instanceof DamagedFileError
    ? t('restore.errors.damaged')
    : getImportErrorMessage(error);
}

export function getBackupErrorMessage(error: unknown): string {
  return error instanceof BackupRefusedError ||
    error instanceof DamagedFileError
    ? t('backup.verificationFailed')
    : getErrorMessage(error);
}
