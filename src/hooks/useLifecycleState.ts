import { useCallback, useSyncExternalStore } from 'react';

import type { LifecycleState } from '../device/appLifecycle';
import { useServices } from './useServices';

export function useLifecycleState(): LifecycleState {
  const { appLifecycle } = useServices();
  const subscribe = useCallback(
    (listener: () => void) => appLifecycle.subscribe(listener),
    [appLifecycle],
  );
  return useSyncExternalStore(subscribe, () => appLifecycle.getState());
}
