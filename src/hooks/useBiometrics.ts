import { useEffect, useState } from 'react';

import type { BiometricKind, KeyStore } from '../device/keyStore';
import { useDeviceSettings } from './useDeviceSettings';
import { useLifecycleState } from './useLifecycleState';
import { useServices } from './useServices';
import { useVaultAccess } from './useVaultAccess';
import { useVaultSession } from './useVaultSession';

/** A failed check counts as no enrolment, which leaves the passcode. */
export function readBiometricKind(keyStore: KeyStore) {
  return keyStore.getBiometricKind().catch(() => null);
}

/** Null when none is enrolled, and undefined until the phone has answered. */
export function useBiometricKind(): BiometricKind | null | undefined {
  const { keyStore } = useServices();
  const isActive = useLifecycleState() === 'active';
  const [kind, setKind] = useState<BiometricKind | null>();

  useEffect(() => {
    if (isActive) {
      void readBiometricKind(keyStore).then(setKind);
    }
  }, [isActive, keyStore]);

  return kind;
}

/** Returns the function that turns biometric unlock on or off. */
export function useSetBiometricsEnabled() {
  const { manager } = useVaultAccess();
  const session = useVaultSession();
  const { updateDeviceSettings } = useDeviceSettings();

  return async function setBiometricsEnabled(isEnabled: boolean) {
    await manager.setBiometricKeyStored(session, isEnabled);
    await updateDeviceSettings({ biometricsEnabled: isEnabled });
  };
}
