import { useEffect, useState, useSyncExternalStore } from 'react';
import { Provider } from 'react-redux';

import { WidgetLinkHandler } from '../containers/Widgets/WidgetLinkHandler';
import { useLifecycleState } from '../hooks/useLifecycleState';
import {
  RecordRequestContext,
  type RecordRequest,
} from '../hooks/useRecordRequest';
import { useReminderPresses } from '../hooks/useReminderPresses';
import { useServices } from '../hooks/useServices';
import { useTheme } from '../hooks/useTheme';
import { useVaultAccess } from '../hooks/useVaultAccess';
import { VaultSessionContext } from '../hooks/useVaultSession';
import type { AccessState } from '../reducers/vaultAccess';
import { LockedRoutes } from './LockedRoutes';

type VaultRoutesModule = typeof import('./VaultRoutes');

/**
 * Evaluates the vault's screens once the keypad shows, while the owner types.
 * `lazy` is not used because Suspense would delay the first screen by 300 ms.
 */
function useVaultRoutesModule(shouldLoad: boolean) {
  const [routesModule, setRoutesModule] = useState<VaultRoutesModule>();
  useEffect(() => {
    if (shouldLoad) {
      void import('./VaultRoutes').then(setRoutesModule);
    }
  }, [shouldLoad]);
  return routesModule;
}

function AccessRoutes({ state }: { state: AccessState }) {
  const routesModule = useVaultRoutesModule(state.status !== 'loading');
  switch (state.status) {
    case 'loading':
      return null;
    case 'unlocked':
      return (
        <Provider store={state.store}>
          <VaultSessionContext value={state.session}>
            {routesModule && (
              <routesModule.VaultRoutes startRoutes={state.startRoutes} />
            )}
          </VaultSessionContext>
        </Provider>
      );
    default:
      return <LockedRoutes key={state.status} vaultStatus={state} />;
  }
}

function AppSwitcherCover() {
  const { PrivacyCover } = useServices().views;
  const { colorScheme } = useTheme();
  const isActive = useLifecycleState() === 'active';
  return isActive ? null : <PrivacyCover colorScheme={colorScheme} />;
}

export function RootRoutes() {
  const access = useVaultAccess();
  const state = useSyncExternalStore(access.subscribe, access.getState);
  const recordRequestState = useState<RecordRequest | null>(null);
  useReminderPresses(recordRequestState[1]);
  return (
    <RecordRequestContext value={recordRequestState}>
      <WidgetLinkHandler>
        <AccessRoutes state={state} />
      </WidgetLinkHandler>
      {/* The biometric prompt makes iOS inactive; it must not blur the keypad. */}
      {state.status !== 'locked' && <AppSwitcherCover />}
    </RecordRequestContext>
  );
}
