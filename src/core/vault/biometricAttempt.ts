import type { BiometricPrompt } from '../../device/keyStore';
import type { HeaderContext } from './headerContext';
import { zeroKeyAfter } from './keys';
import { createRejection, getVisibleLockoutSeconds } from './passcodeAttempt';

export const UNAVAILABLE = { status: 'unavailable' } as const;

/** Prompts unless a countdown runs, and keeps the key only for `action`. */
export async function withBiometricKey<T>(
  context: HeaderContext,
  prompt: BiometricPrompt,
  action: (key: Uint8Array) => Promise<T>,
) {
  if (context.header.setupVaultId) {
    return UNAVAILABLE;
  }
  if (getVisibleLockoutSeconds(context) > 0) {
    return createRejection(context);
  }
  const result = await context.keyStore
    .readBiometricKey(prompt)
    .catch(() => UNAVAILABLE);
  return result.status === 'success'
    ? zeroKeyAfter(result.key, action(result.key))
    : result;
}
