import { t } from '../i18n';
import { MAX_RECORD_COUNT } from '../models/limits';
import { DamagedFileError, StorageFullError } from './errors';
import { RecordLimitError } from './records/errors';

/** Returns the text that users see for `error`. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof StorageFullError) {
    return t('errors.storageFull');
  }
  if (error instanceof RecordLimitError) {
    return t('errors.vaultFull', { limit: MAX_RECORD_COUNT });
  }
  if (error instanceof DamagedFileError) {
    return t('errors.damagedFile');
  }
  return t('errors.unexpected');
}
