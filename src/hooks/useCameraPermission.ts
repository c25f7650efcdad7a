import { useEffect, useRef, useState } from 'react';

import type { PermissionStatus } from '../device/permission';
import { useLifecycleState } from './useLifecycleState';
import { useServices } from './useServices';

/** Asks once, and checks again when the user returns from the system settings. */
export function useCameraPermission(): PermissionStatus {
  const { cameraPermission } = useServices();
  const isActive = useLifecycleState() === 'active';
  const [status, setStatus] = useState<PermissionStatus>('undetermined');
  const requestRef = useRef<Promise<unknown>>(null);

  useEffect(() => {
    if (isActive) {
      requestRef.current ??= cameraPermission.request();
      requestRef.current
        .then(() => cameraPermission.getStatus())
        .then(
          current => setStatus(current === 'granted' ? 'granted' : 'denied'),
          () => setStatus('denied'),
        );
    }
  }, [cameraPermission, isActive]);

  return status;
}
