import type { PasscodeFailure, PasscodeInUse } from '../../core/vault/types';
import { t } from '../../i18n';

/** Returns the text to show under the dots for a failed passcode operation. */
export function getRefusalMessage(
  failure: PasscodeFailure | PasscodeInUse,
): string {
  switch (failure.status) {
    case 'rejected':
      return t('passcode.wrong');
    case 'passcodeInUse':
      return t('passcode.inUse');
    case 'fault':
      return t(`fault.${failure.fault}.title`);
  }
}
