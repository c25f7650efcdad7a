import { useIsFocused } from '@react-navigation/native';
import { useCallback, useSyncExternalStore, type ReactNode } from 'react';

import type { Clock } from '../../../device/clock';
import { createRequiredContext } from '../../../hooks/createRequiredContext';
import { useLifecycleState } from '../../../hooks/useLifecycleState';
import { useServices } from '../../../hooks/useServices';

const SECOND_MS = 1000;

const [UnixTimeContext, useUnixTime] =
  createRequiredContext<number>('UnixTimeContext');

export { useUnixTime };

export function getUnixTime(clock: Clock): number {
  return Math.floor(clock.getTimeMs() / SECOND_MS);
}

/** Calls `onTick` as each second of `clock` starts. Returns the stop function. */
function startTicking(clock: Clock, onTick: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function scheduleTick() {
    timer = setTimeout(
      () => {
        scheduleTick();
        onTick();
      },
      SECOND_MS - (clock.getTimeMs() % SECOND_MS),
    );
  }
  scheduleTick();
  return () => clearTimeout(timer);
}

/**
 * The one timer behind the codes inside it. A tick re-renders only the callers
 * of `useUnixTime`. The timer stops while the screen is not visible, and the
 * render that shows the screen again reads the clock.
 */
export function CodeClock({ children }: { children: ReactNode }) {
  const { clock } = useServices();
  const isFocused = useIsFocused();
  const isVisible = useLifecycleState() === 'active' && isFocused;
  const subscribe = useCallback(
    (onTick: () => void) =>
      isVisible ? startTicking(clock, onTick) : () => undefined,
    [clock, isVisible],
  );
  const unixTime = useSyncExternalStore(subscribe, () => getUnixTime(clock));
  return <UnixTimeContext value={unixTime}>{children}</UnixTimeContext>;
}
