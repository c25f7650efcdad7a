import { getRefusalMessage } from '../../components/passcode/getRefusalMessage';
import { NewPasscodeStep } from '../../components/passcode/NewPasscodeStep';
import type { FaultResult, VaultSession } from '../../core/vault/types';
import { readBiometricKind } from '../../hooks/useBiometrics';
import { useDeviceSettings } from '../../hooks/useDeviceSettings';
import { useServices } from '../../hooks/useServices';
import { useVaultAccess } from '../../hooks/useVaultAccess';
import { t } from '../../i18n';
import type { StartRoute } from '../../reducers/vaultAccess';
import { getBiometricOfferRoutes } from './BiometricOfferScreen';

interface CreatePasscodeScreenProps {
  /** Runs once the passcode is confirmed, before the vault is created. */
  prepareStorage?(): Promise<void>;
  /** Returns the screens that come first in the new vault. */
  getStartRoutes?(session: VaultSession): StartRoute[];
  onFault(result: FaultResult): void;
  onLeave(): void;
}

export function CreatePasscodeScreen({
  prepareStorage,
  getStartRoutes,
  onFault,
  onLeave,
}: CreatePasscodeScreenProps) {
  const { keyStore } = useServices();
  const { manager, openVault, lock } = useVaultAccess();
  const { deviceSettings, updateDeviceSettings } = useDeviceSettings();

  async function createVault(passcode: string) {
    await prepareStorage?.();
    // Every wipe and start-over, even an interrupted one, passes through here
    // before the lock screen can show the erased vault's biometric button.
    if (deviceSettings.biometricsEnabled) {
      await updateDeviceSettings({ biometricsEnabled: false });
    }
    const biometricKind = await readBiometricKind(keyStore);
    const result = await manager.setUp(passcode);
    switch (result.status) {
      case 'success':
        await openVault(result.session, [
          ...getBiometricOfferRoutes(biometricKind, 'offer'),
          ...(getStartRoutes?.(result.session) ?? []),
        ]);
        return null;
      case 'passcodeInUse':
        return getRefusalMessage(result);
      case 'fault':
        onFault(result);
        return null;
      case 'rejected':
        // An earlier attempt already created the vault, with its own passcode.
        await lock();
        return null;
    }
  }

  return (
    <NewPasscodeStep
      title={t('onboarding.passcodeTitle')}
      body={t('onboarding.passcodeBody')}
      onSubmit={createVault}
      onLeave={onLeave}
    />
  );
}
