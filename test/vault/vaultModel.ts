import type { VaultSession } from '../../src/core/vault/types';
import type { VaultId } from '../../src/models/vaultId';
import {
  DECOY_PASSCODE,
  HOUR_MS,
  MAIN_PASSCODE,
  NEW_PASSCODE,
  readRecordIds,
  type VaultHarness,
} from './vaultHarness';

export const PASSCODES = [MAIN_PASSCODE, DECOY_PASSCODE, NEW_PASSCODE];

interface ModelVault {
  passcode: string;
  recordIds: string[];
}

/** What the rules say that a phone holds. It knows nothing of keys or files. */
interface Model {
  main: ModelVault | null;
  decoy: ModelVault | null;
  setupVaultId: VaultId | null;
}

/** `passcode` is the new one. An open vault is asked for its current one. */
interface Command {
  kind: 'setUp' | 'save' | 'change' | 'set' | 'clear' | 'wipe';
  passcode: string;
}

export function findOpenedVaultId(model: Model, passcode: string) {
  return (['main', 'decoy'] as const).find(
    vaultId => model[vaultId]?.passcode === passcode,
  );
}

function getSavedRecordIds({ recordIds }: ModelVault, vaultId: VaultId) {
  return [
    `${vaultId}-${recordIds.length}`,
    `${vaultId}-${recordIds.length + 1}`,
  ];
}

export function applyCommand(
  model: Model,
  vaultId: VaultId,
  { kind, passcode }: Command,
): Model {
  const vault = model[vaultId];
  const isRefused = vaultId === 'main' && model.decoy?.passcode === passcode;
  const emptyVault = { passcode, recordIds: [] };
  if (kind === 'setUp' || !vault) {
    return isRefused
      ? model
      : { ...model, [vaultId]: emptyVault, setupVaultId: null };
  }
  switch (kind) {
    case 'save': {
      const recordIds = [
        ...vault.recordIds,
        ...getSavedRecordIds(vault, vaultId),
      ];
      return { ...model, [vaultId]: { ...vault, recordIds } };
    }
    case 'change':
      return isRefused
        ? model
        : { ...model, [vaultId]: { ...vault, passcode } };
    case 'set':
      return vaultId === 'main' && passcode !== vault.passcode
        ? { ...model, decoy: emptyVault }
        : model;
    case 'clear':
      return vaultId === 'main' ? { ...model, decoy: null } : model;
    case 'wipe':
      return { ...model, [vaultId]: null, setupVaultId: vaultId };
  }
}

/** The states that a crash during `command` may leave. */
export function getCrashModels(
  model: Model,
  vaultId: VaultId,
  command: Command,
): Model[] {
  const models = [model, applyCommand(model, vaultId, command)];
  return command.kind === 'set' && vaultId === 'main'
    ? [...models, { ...model, decoy: null }]
    : models;
}

export async function runCommand(
  { manager }: VaultHarness,
  model: Model,
  session: VaultSession | null,
  { kind, passcode }: Command,
) {
  const vault = session && model[session.vaultId];
  if (kind === 'setUp' || !vault) {
    return manager.setUp(passcode);
  }
  switch (kind) {
    case 'save':
      return session.commit({
        putRecords: getSavedRecordIds(vault, session.vaultId).map(id => ({
          id,
        })),
      });
    case 'change':
      return manager.changePasscode(session, vault.passcode, passcode);
    case 'set':
      return manager.setDecoyPasscode(session, vault.passcode, passcode);
    case 'clear':
      return manager.clearDecoyPasscode(session, vault.passcode);
    case 'wipe':
      return manager.wipe(session, vault.passcode);
  }
}

/** What each passcode opens according to `model`. */
export function predictState(model: Model) {
  if (model.setupVaultId) {
    return 'needsSetup';
  }
  return PASSCODES.map(passcode => {
    const vaultId = findOpenedVaultId(model, passcode);
    return vaultId
      ? { vaultId, recordIds: model[vaultId]?.recordIds }
      : 'rejected';
  });
}

/** What each passcode opens on `device`, waiting out any lock first. */
export async function observeState({ manager, services }: VaultHarness) {
  const { status } = await manager.getStatus();
  if (status !== 'locked') {
    return status;
  }
  const results = [];
  for (const passcode of PASSCODES) {
    services.clock.advance(HOUR_MS);
    const result = await manager.unlockWithPasscode(passcode);
    if (result.status === 'success') {
      const { session } = result;
      results.push({
        vaultId: session.vaultId,
        recordIds: await readRecordIds(session),
      });
      await session.close();
    } else {
      results.push(result.status);
    }
  }
  return results;
}
