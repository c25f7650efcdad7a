import { useCallback, useEffect, useState } from 'react';

import { useLifecycleState } from './useLifecycleState';
import { useServices } from './useServices';
import { useVaultAccess } from './useVaultAccess';

const TICK_INTERVAL_MS = 250;

/** Counts down the manager's backoff. `startLockout` takes a rejection's. */
export function useLockout(initialSeconds = 0) {
  const { clock } = useServices();
  const { manager } = useVaultAccess();
  const isActive = useLifecycleState() === 'active';
  const [lockoutSeconds, setLockoutSeconds] = useState(initialSeconds);
  const [deadlineMs, setDeadlineMs] = useState<number | null>(null);

  const startLockout = useCallback(
    (seconds: number) => {
      setLockoutSeconds(seconds);
      setDeadlineMs(
        seconds > 0 ? clock.getUptime().uptimeMs + seconds * 1000 : null,
      );
    },
    [clock],
  );

  const readLockout = useCallback(async () => {
    const status = await manager.getStatus();
    startLockout(status.status === 'locked' ? status.lockoutSeconds : 0);
  }, [manager, startLockout]);

  useEffect(() => {
    if (isActive) {
      void readLockout();
    }
  }, [isActive, readLockout]);

  useEffect(() => {
    if (deadlineMs === null || !isActive) {
      return;
    }
    const timer = setInterval(() => {
      const remainingMs = deadlineMs - clock.getUptime().uptimeMs;
      if (remainingMs > 0) {
        setLockoutSeconds(Math.ceil(Math.round(remainingMs) / 1000));
      } else {
        // The manager clears the stored deadline, which a reboot would restart.
        clearInterval(timer);
        void readLockout();
      }
    }, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock, deadlineMs, isActive, readLockout]);

  return { lockoutSeconds, startLockout };
}
