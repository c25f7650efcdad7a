import type { Services } from '../device/services';
import type { VaultId } from '../models/vaultId';
import { createVaultSettingsStore } from './settings/settingsStore';

/** Removes everything that an erased vault kept outside its directory. */
export async function removeVaultTraces(
  services: Services,
  vaultId: VaultId,
): Promise<void> {
  await createVaultSettingsStore(services.settingsStorage, vaultId).remove();
}
