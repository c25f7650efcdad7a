import { useEffect } from 'react';

import { raiseBrightness } from '../core/barcode/raiseBrightness';
import { useLifecycleState } from './useLifecycleState';
import { useServices } from './useServices';

/** iOS's brightness is system-wide, so it is raised only in the foreground. */
export function useMaxBrightness(isEnabled: boolean): void {
  const { display } = useServices();
  const isRaised = useLifecycleState() === 'active' && isEnabled;
  useEffect(
    () => (isRaised ? raiseBrightness(display) : undefined),
    [display, isRaised],
  );
}
