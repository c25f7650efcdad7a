import { useEffect } from 'react';

import {
  checkAutofillKey,
  selectAutofillLogins,
  syncAutofillSnapshot,
  syncWidgetSnapshot,
} from '../reducers/snapshotThunks';
import type { VaultState, VaultThunk } from '../reducers/store';
import { selectChosenCards } from '../reducers/widgetSelectors';
import { useServices } from './useServices';
import { useVaultDispatch, useVaultSelector } from './useVaultStore';

function useSync(
  selectSource: (state: VaultState) => unknown,
  syncSnapshot: () => VaultThunk<Promise<void>>,
): void {
  const dispatch = useVaultDispatch();
  const source = useVaultSelector(selectSource);

  useEffect(() => {
    // A failure never reaches a save. The next change or unlock retries.
    void Promise.allSettled([dispatch(syncSnapshot())]);
  }, [dispatch, syncSnapshot, source]);
}

/** Keeps both snapshots equal to the open vault, once its first screen shows. */
export function useSnapshotSync(): void {
  const dispatch = useVaultDispatch();
  const { appLifecycle } = useServices();
  useSync(selectChosenCards, syncWidgetSnapshot);
  useSync(selectAutofillLogins, syncAutofillSnapshot);

  useEffect(
    () =>
      appLifecycle.subscribe(state => {
        // A biometric may have been enrolled while the app was in the background.
        if (state === 'active') {
          void Promise.allSettled([dispatch(checkAutofillKey())]);
        }
      }),
    [appLifecycle, dispatch],
  );
}
