import { useEffect } from 'react';

import {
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
  const { appLifecycle } = useServices();

  useEffect(() => {
    // A failure never reaches a save. The next change or unlock retries.
    const startSync = () => void Promise.allSettled([dispatch(syncSnapshot())]);
    startSync();
    // A biometric may have been enrolled while the app was in the background.
    return appLifecycle.subscribe(state => state === 'active' && startSync());
  }, [appLifecycle, dispatch, syncSnapshot, source]);
}

/** Keeps both snapshots equal to the open vault, once its first screen shows. */
export function useSnapshotSync(): void {
  useSync(selectChosenCards, syncWidgetSnapshot);
  useSync(selectAutofillLogins, syncAutofillSnapshot);
}
