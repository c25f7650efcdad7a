import { useEffect } from 'react';

import { useServices } from './useServices';

/** Keeps the screen on while the caller is mounted, if the system allows it. */
export function useKeepAwake(): void {
  const { display } = useServices();
  useEffect(() => {
    void Promise.allSettled([display.setKeepAwake(true)]);
    return () => void Promise.allSettled([display.setKeepAwake(false)]);
  }, [display]);
}
