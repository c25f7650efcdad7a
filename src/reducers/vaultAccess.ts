import { createAutoLock, trackSystemDialogs } from '../core/autoLock';
import { removeVaultTraces } from '../core/removeVaultTraces';
import { createVaultManager } from '../core/vault/createVaultManager';
import type {
  VaultManager,
  VaultSession,
  VaultStatus,
} from '../core/vault/types';
import type { LifecycleState } from '../device/appLifecycle';
import type { Services } from '../device/services';
import { persistDrafts } from './draftsSlice';
import { closeVault, loadVault } from './sessionThunks';
import { createVaultStore, type VaultStore } from './store';

/** A screen to show above Home as soon as the vault opens. */
export interface StartRoute {
  name: string;
  params?: object;
}

export interface UnlockedState {
  status: 'unlocked';
  session: VaultSession;
  store: VaultStore;
  startRoutes: StartRoute[];
}

export type AccessState = { status: 'loading' } | VaultStatus | UnlockedState;

/** Decides which vault, if any, is open. It outlives every session. */
export interface VaultAccess {
  /** The app's services, with system dialogs reported to the auto-lock. */
  readonly services: Services;
  readonly manager: VaultManager;
  getState(): AccessState;
  subscribe(listener: () => void): () => void;
  /** Reads the status and starts the auto-lock. Returns the stop function. */
  start(): () => void;
  /** Loads `session` into a new store and shows it. */
  openVault(session: VaultSession, startRoutes?: StartRoute[]): Promise<void>;
  /** Closes the open vault, if any, and reads the manager's status again. */
  lock(): Promise<void>;
}

export function createVaultAccess(deviceServices: Services): VaultAccess {
  const autoLock = createAutoLock(deviceServices.clock);
  const services = trackSystemDialogs(deviceServices, autoLock);
  const manager = createVaultManager(services, {
    onVaultErased: vaultId => removeVaultTraces(services, vaultId),
  });
  const listeners = new Set<() => void>();
  let state: AccessState = { status: 'loading' };

  function setState(nextState: AccessState) {
    state = nextState;
    listeners.forEach(listener => listener());
  }

  async function lock() {
    if (state.status === 'unlocked') {
      const closing = state.store.dispatch(closeVault());
      setState({ status: 'loading' });
      // A failed clean-up must not keep the lock screen away; launch repeats it.
      await Promise.allSettled([closing]);
    }
    setState(await manager.getStatus());
  }

  async function openVault(
    session: VaultSession,
    startRoutes: StartRoute[] = [],
  ) {
    const store = createVaultStore({ services, session });
    try {
      await store.dispatch(loadVault());
    } catch (error) {
      setState(await manager.closeAfterFailedLoad(session, error));
      return;
    }
    setState({ status: 'unlocked', session, store, startRoutes });
    // The app may have left the foreground during the key derivation.
    handleLifecycleChange(services.appLifecycle.getState());
  }

  function handleLifecycleChange(lifecycleState: LifecycleState) {
    const store = state.status === 'unlocked' ? state.store : null;
    const vaultState = store?.getState();
    const mustLock = autoLock.recordState(
      lifecycleState,
      vaultState?.settings.autoLockSeconds ?? Infinity,
    );
    if (!store) {
      return;
    }
    if (mustLock) {
      void lock();
    } else if (lifecycleState !== 'active') {
      // The system may end the process without another event.
      void store.dispatch(persistDrafts());
    }
  }

  return {
    services,
    manager,
    openVault,
    lock,
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    start() {
      void Promise.allSettled([services.fileSystem.clearTemporaryFiles()]);
      void lock();
      const unsubscribe = services.appLifecycle.subscribe(
        handleLifecycleChange,
      );
      return () => {
        unsubscribe();
        if (state.status === 'unlocked') {
          void Promise.allSettled([state.store.dispatch(closeVault())]);
        }
      };
    },
  };
}
