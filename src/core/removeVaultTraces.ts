import type { Services } from '../device/services';
import type { VaultId } from '../models/vaultId';
import { reconcileReminders } from './reminders/reconcileReminders';
import { createVaultSettingsStore } from './settings/settingsStore';
import { removeSnapshots } from './snapshots/snapshotPublisher';

/** Removes everything that an erased vault kept outside its directory. */
export async function removeVaultTraces(
  services: Services,
  vaultId: VaultId,
): Promise<void> {
  // Not awaited: a scheduler that fails or hangs must not block a wipe.
  void reconcileReminders(services, vaultId, []);
  if (vaultId === 'main') {
    await removeSnapshots(services.extensions);
  }
  await createVaultSettingsStore(services.settingsStorage, vaultId).remove();
}
