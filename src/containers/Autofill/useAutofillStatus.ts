import { useEffect, useState } from 'react';

import { useLifecycleState } from '../../hooks/useLifecycleState';
import { useServices } from '../../hooks/useServices';
import { useVaultSelector } from '../../hooks/useVaultStore';

/** `pending` is on in Clasp, but not yet chosen in the system settings. */
export type AutofillStatus = 'off' | 'pending' | 'on';

/**
 * The system's choice shows only while this vault has AutoFill on: in the
 * decoy it would otherwise reveal that the main vault uses it.
 */
export function useAutofillStatus(): AutofillStatus {
  const { extensions } = useServices();
  const isEnabled = useVaultSelector(state => state.settings.autofillEnabled);
  const isActive = useLifecycleState() === 'active';
  const [isProvider, setIsProvider] = useState(true);

  useEffect(() => {
    if (isActive) {
      extensions
        .isAutofillProvider()
        .then(setIsProvider, () => setIsProvider(false));
    }
  }, [extensions, isActive]);

  if (!isEnabled) {
    return 'off';
  }
  return isProvider ? 'on' : 'pending';
}
