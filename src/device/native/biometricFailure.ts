import type { BiometricFailure } from '../keyStore';
import { getErrorCode } from './errorCode';

/** Maps a rejection of react-native-keychain (E_) or ClaspKeystore (ERR_). */
export function toBiometricFailure(error: unknown): BiometricFailure {
  switch (getErrorCode(error)) {
    case 'E_AUTH_CANCELED':
    case 'E_AUTH_INTERACTION_NOT_ALLOWED':
    case 'ERR_BIOMETRIC_CANCELLED':
      return 'cancelled';
    case 'E_BIOMETRIC_LOCKOUT':
    case 'ERR_BIOMETRIC_LOCKED_OUT':
      return 'lockedOut';
    default:
      return 'unavailable';
  }
}
