import { createVaultManager } from '../../src/core/vault/createVaultManager';
import type { VaultSession } from '../../src/core/vault/types';
import type { StorageServices } from '../../src/device/services';
import type { VaultRecord } from '../../src/models/vaultRecord';

export const MAIN_PASSCODE = '123456';
export const DECOY_PASSCODE = '654321';

export interface VaultOptions {
  /** A function receives the session, to write the records' files first. */
  records?: VaultRecord[] | ((session: VaultSession) => Promise<VaultRecord[]>);
  /** Sets DECOY_PASSCODE, which opens an empty decoy. */
  hasDecoy?: boolean;
}

function createManager(services: StorageServices) {
  return createVaultManager(services, { onVaultErased: async () => undefined });
}

/** Leaves `services` with a locked vault that MAIN_PASSCODE opens. */
export async function setUpVault(
  services: StorageServices,
  { records = [], hasDecoy = false }: VaultOptions = {},
): Promise<void> {
  const manager = createManager(services);
  const result = await manager.setUp(MAIN_PASSCODE);
  if (result.status !== 'success') {
    throw new Error(`setUp returned ${JSON.stringify(result)}`);
  }
  const { session } = result;
  await session.commit({
    putRecords: Array.isArray(records) ? records : await records(session),
  });
  if (hasDecoy) {
    await manager.setDecoyPasscode(session, MAIN_PASSCODE, DECOY_PASSCODE);
  }
  await session.close();
}

/** Reads what is committed, through a session of its own. */
export async function readStoredVault(
  services: StorageServices,
  passcode = MAIN_PASSCODE,
): Promise<{ records: VaultRecord[]; fileIds: string[] }> {
  const result = await createManager(services).unlockWithPasscode(passcode);
  if (result.status !== 'success') {
    throw new Error(`unlockWithPasscode returned ${JSON.stringify(result)}`);
  }
  const { records } = await result.session.readRecords<VaultRecord>();
  const fileIds = await result.session.files.listFileIds();
  await result.session.close();
  return { records, fileIds };
}
