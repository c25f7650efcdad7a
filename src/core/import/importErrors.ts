import { t } from '../../i18n';
import { getErrorMessage } from '../getErrorMessage';

type RefusalReason =
  'empty' | 'tooLarge' | 'unsupported' | 'notImage' | 'unreadable';

/** The source itself cannot be imported, so a retry would fail too. */
export class ImportRefusedError extends Error {
  override name = 'ImportRefusedError';
  readonly reason: RefusalReason;

  constructor(reason: RefusalReason) {
    super(`source was refused with reason ${reason}`);
    this.reason = reason;
  }
}

export function getImportErrorMessage(error: unknown): string {
  return error instanceof ImportRefusedError
    ? t(`imports.refusals.${error.reason}`)
    : getErrorMessage(error);
}
