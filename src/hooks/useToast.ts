import { useContext, useMemo } from 'react';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { CancelledError } from '../core/errors';
import { getErrorMessage } from '../core/getErrorMessage';
import { useServices } from './useServices';
import { VaultSessionContext } from './useVaultSession';

const VISIBILITY_MS = { success: 2500, error: 6000 };

export function useToast() {
  const { haptics } = useServices();
  const session = useContext(VaultSessionContext);

  return useMemo(() => {
    function showToast(message: string, type: 'success' | 'error' = 'success') {
      // A result that arrives after a lock must not appear in the next vault.
      if (session?.signal.aborted) {
        return;
      }
      haptics.trigger(type);
      AccessibilityInfo.announceForAccessibility(message);
      Toast.show({ type, text1: message, visibilityTime: VISIBILITY_MS[type] });
    }

    /** Reports a failure in the user's words. A cancellation is not one. */
    function showError(error: unknown) {
      if (!(error instanceof CancelledError)) {
        showToast(getErrorMessage(error), 'error');
      }
    }

    return { showToast, showError };
  }, [haptics, session]);
}
