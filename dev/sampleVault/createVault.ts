import { createDeviceSettingsStore } from '../../src/core/settings/settingsStore';
import { createVaultManager } from '../../src/core/vault/createVaultManager';
import type { StorageServices } from '../../src/device/services';
import { DEFAULT_DEVICE_SETTINGS } from '../../src/models/settings';
import { createSampleDocumentRecords } from './documents';
import { createSampleLoginRecords } from './logins';
import { createSampleNoteRecords } from './notes';
import { DECOY_PASSCODE, MAIN_PASSCODE } from './passcodes';
import { createSampleWalletRecords } from './wallet';

const SAMPLE_RECORD_FACTORIES = [
  createSampleWalletRecords,
  createSampleLoginRecords,
  createSampleDocumentRecords,
  createSampleNoteRecords,
];

/** Requires empty storage, so `onVaultErased` has nothing to remove. */
async function setUpVault(services: StorageServices) {
  const manager = createVaultManager(services, {
    onVaultErased: async () => undefined,
  });
  const result = await manager.setUp(MAIN_PASSCODE);
  if (result.status !== 'success') {
    throw new Error(`setUp returned ${JSON.stringify(result)}`);
  }
  return { manager, session: result.session };
}

export async function createEmptyVault(services: StorageServices) {
  const { session } = await setUpVault(services);
  await session.close();
}

/** Creates a main vault with sample records and biometrics, and a decoy. */
export async function createSampleVault(services: StorageServices) {
  const { manager, session } = await setUpVault(services);
  for (const createRecords of SAMPLE_RECORD_FACTORIES) {
    await session.commit({ putRecords: await createRecords(session) });
  }
  await manager.setBiometricKeyStored(session, true);
  await createDeviceSettingsStore(services.settingsStorage).write({
    ...DEFAULT_DEVICE_SETTINGS,
    biometricsEnabled: true,
  });
  const result = await manager.setDecoyPasscode(
    session,
    MAIN_PASSCODE,
    DECOY_PASSCODE,
  );
  if (result.status !== 'success') {
    throw new Error(`setDecoyPasscode returned ${JSON.stringify(result)}`);
  }
  await session.close();
}
