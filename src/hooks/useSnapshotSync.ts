import { useEffect } from 'react';
import { shallowEqual } from 'react-redux';

import type { Login } from '../models/logins';
import {
  checkAutofillKey,
  selectAutofillLogins,
  syncAutofillSnapshot,
  syncWidgetSnapshot,
} from '../reducers/snapshotThunks';
import type { VaultThunk } from '../reducers/store';
import { selectChosenCards } from '../reducers/widgetSelectors';
import { useServices } from './useServices';
import { useVaultDispatch, useVaultSelector } from './useVaultStore';

const UNPUBLISHED_FIELDS = { favourite: null, updatedAt: null };

function isSameLogin(left: Login, right?: Login): boolean {
  return (
    left === right ||
    shallowEqual(
      { ...left, ...UNPUBLISHED_FIELDS },
      { ...right, ...UNPUBLISHED_FIELDS },
    )
  );
}

/** Ignores a changed star, which is not worth rebuilding a large snapshot. */
function areSameLogins(left: Login[] | null, right: Login[] | null): boolean {
  if (left === right) {
    return true;
  }
  return (
    !!left &&
    left.length === right?.length &&
    left.every((login, index) => isSameLogin(login, right[index]))
  );
}

/** Dispatches `syncSnapshot` at mount, and whenever `source` changes. */
function useSync(
  source: unknown,
  syncSnapshot: () => VaultThunk<Promise<void>>,
): void {
  const dispatch = useVaultDispatch();

  useEffect(() => {
    // A failure never reaches a save. The next change or unlock retries.
    void Promise.allSettled([dispatch(syncSnapshot())]);
  }, [dispatch, syncSnapshot, source]);
}

/** Keeps both snapshots equal to the open vault, once its first screen shows. */
export function useSnapshotSync(): void {
  const dispatch = useVaultDispatch();
  const { appLifecycle } = useServices();
  const chosenCards = useVaultSelector(selectChosenCards);
  const logins = useVaultSelector(selectAutofillLogins, areSameLogins);
  useSync(chosenCards, syncWidgetSnapshot);
  useSync(logins, syncAutofillSnapshot);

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
