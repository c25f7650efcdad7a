import type { PickedFile } from '../../device/pickers';
import { StorageFullError } from '../errors';
import { ImportRefusedError } from './importErrors';

/** Throws the reason for which the picker made no copy of `file`. */
export function assertCopied({ failure }: PickedFile): void {
  if (failure === 'storageFull') {
    throw new StorageFullError('the picker had no space for its copy');
  }
  if (failure) {
    throw new ImportRefusedError(failure);
  }
}
