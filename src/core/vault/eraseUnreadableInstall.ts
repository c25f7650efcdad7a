import type { StorageServices } from '../../device/services';
import { VAULT_IDS } from '../../models/vaultId';
import { catchFault } from './faults';
import { withHeaderContext } from './headerContext';
import type { VaultManagerOptions } from './types';

async function isInstallUnreadable(services: StorageServices) {
  const result = await catchFault(
    services.fileSystem,
    withHeaderContext(services, async () => null),
  );
  return (
    result?.fault === 'deviceKeyUnreadable' ||
    result?.fault === 'storageUnreadable'
  );
}

/**
 * Erases both vaults and the device secret, if the header or the device secret
 * is still unreadable. After a transient fault it erases nothing.
 */
export async function eraseUnreadableInstall(
  services: StorageServices,
  { onVaultErased }: VaultManagerOptions,
): Promise<void> {
  if (!(await isInstallUnreadable(services))) {
    return;
  }
  const { fileSystem, keyStore } = services;
  // The data goes last, so an interruption leaves a fault that offers to start
  // over again.
  await keyStore.deleteDeviceSecret();
  await keyStore.deleteBiometricKey();
  for (const vaultId of VAULT_IDS) {
    await onVaultErased(vaultId);
  }
  await fileSystem.remove(fileSystem.dataDirectory);
}
