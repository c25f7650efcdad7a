import type { StorageServices } from '../../device/services';
import { VAULT_IDS, type VaultId } from '../../models/vaultId';
import { areBytesEqual } from '../bytes';
import { createTaskQueue } from '../createTaskQueue';
import { CancelledError } from '../errors';
import { UNAVAILABLE, withBiometricKey } from './biometricAttempt';
import { eraseUnreadableInstall } from './eraseUnreadableInstall';
import { catchFault, isDatabaseDamage, VaultFaultError } from './faults';
import {
  initializeInstall,
  isNewInstall,
  withHeaderContext,
} from './headerContext';
import { zeroKeyAfter } from './keys';
import { openVaultSession } from './openVaultSession';
import {
  attemptPasscode,
  createRejection,
  getVisibleLockoutSeconds,
  refreshBackoffs,
  resetBackoffs,
  type PasscodeMatch,
} from './passcodeAttempt';
import {
  clearDecoy,
  eraseSlot,
  finishCleanup,
  replaceDecoy,
  rewrapDataKey,
  setUpVault,
  type SlotContext,
} from './slotOperations';
import type {
  VaultManager,
  VaultManagerOptions,
  VaultSession,
  VaultStatus,
} from './types';
import { isMainDataKey } from './vaultStorage';

const SUCCESS = { status: 'success' } as const;

function assertPasscodeFormat(passcode: string) {
  if (!/^\d{6}$/.test(passcode)) {
    throw new RangeError('a new passcode must be exactly 6 ASCII digits');
  }
}

/** For a write that is repeated later, and must not fail this operation. */
async function ignoreFailure(write: Promise<void> | undefined) {
  await write?.catch(() => undefined);
}

export function createVaultManager(
  services: StorageServices,
  { onVaultErased }: VaultManagerOptions,
): VaultManager {
  const { fileSystem, keyStore } = services;
  const enqueue = createTaskQueue();
  let openVault: { session: VaultSession; dataKey: Uint8Array } | undefined;
  /** Set while the vault that the last unlock matched is damaged. */
  let damagedVaultId: VaultId | undefined;

  function withContext<T>(action: (context: SlotContext) => Promise<T>) {
    return withHeaderContext(services, context =>
      action(Object.assign(context, { onVaultErased })),
    );
  }

  function runOperation<T>(operation: () => Promise<T>) {
    return enqueue(() => catchFault(fileSystem, operation()));
  }

  function closeSession() {
    return ignoreFailure(openVault?.session.close());
  }

  function requireOpenVault(session: VaultSession) {
    if (openVault?.session !== session || session.signal.aborted) {
      throw new CancelledError('session is closed');
    }
    return openVault;
  }

  /** Runs `action` if `passcode` is the passcode of the session's vault. */
  function runWithPasscode<T>(
    session: VaultSession,
    passcode: string,
    action: (context: SlotContext, match: PasscodeMatch) => Promise<T>,
  ) {
    return enqueue(() => {
      requireOpenVault(session);
      const operation = withContext(async context => {
        const match = await attemptPasscode(context, passcode, [
          session.vaultId,
        ]);
        return match.status === 'matched'
          ? zeroKeyAfter(match.dataKey, action(context, match))
          : match;
      });
      return catchFault(fileSystem, operation);
    });
  }

  function throwOpenFault(vaultId: VaultId, error: unknown): never {
    if (!isDatabaseDamage(error)) {
      throw error;
    }
    damagedVaultId = vaultId;
    throw new VaultFaultError('vaultDamaged', String(error));
  }

  async function wipeVault(context: SlotContext, vaultId: VaultId) {
    await eraseSlot(context, vaultId);
    await closeSession();
    await ignoreFailure(finishCleanup(context));
    return SUCCESS;
  }

  async function startSession(vaultId: VaultId, dataKey: Uint8Array) {
    await closeSession();
    try {
      const session = await openVaultSession(services, vaultId, dataKey);
      openVault = { session, dataKey };
      damagedVaultId = undefined;
      return { ...SUCCESS, session };
    } catch (error) {
      dataKey.fill(0);
      throwOpenFault(vaultId, error);
    }
  }

  async function getStatus(context: SlotContext): Promise<VaultStatus> {
    await ignoreFailure(finishCleanup(context));
    if (context.header.setupVaultId) {
      return { status: 'needsSetup' };
    }
    await ignoreFailure(refreshBackoffs(context));
    const lockoutSeconds = getVisibleLockoutSeconds(context);
    return { status: 'locked', lockoutSeconds };
  }

  async function unlockWithPasscode(context: SlotContext, passcode: string) {
    if (context.header.setupVaultId) {
      return createRejection(context);
    }
    const match = await attemptPasscode(context, passcode, VAULT_IDS);
    return match.status === 'matched'
      ? startSession(match.vaultId, match.dataKey)
      : match;
  }

  async function unlockWithKey(context: SlotContext, key: Uint8Array) {
    // A session that is finishing a write would make the database busy.
    await closeSession();
    if (!(await isMainDataKey(services, key))) {
      return UNAVAILABLE;
    }
    // On a full disk, this is the only way in to delete something.
    await ignoreFailure(resetBackoffs(context));
    return startSession('main', Uint8Array.from(key));
  }

  async function verifyKey(session: VaultSession, key: Uint8Array) {
    const { dataKey } = requireOpenVault(session);
    // A second connection to the open database could find it busy.
    const isCurrent =
      session.vaultId === 'main'
        ? areBytesEqual(key, dataKey)
        : await isMainDataKey(services, key);
    return isCurrent ? SUCCESS : UNAVAILABLE;
  }

  async function setUp(context: SlotContext, passcode: string) {
    // After a repeated call there is nothing to set up, and nothing is erased.
    const { setupVaultId } = context.header;
    const result = setupVaultId
      ? await setUpVault(context, setupVaultId, passcode)
      : SUCCESS;
    return result.status === 'success'
      ? unlockWithPasscode(context, passcode)
      : result;
  }

  return {
    getStatus: () =>
      runOperation<VaultStatus>(async () =>
        (await isNewInstall(services))
          ? { status: 'needsSetup' }
          : withContext(getStatus),
      ),

    async setUp(passcode) {
      assertPasscodeFormat(passcode);
      return runOperation(async () => {
        if (await isNewInstall(services)) {
          await initializeInstall(services);
        }
        return withContext(context => setUp(context, passcode));
      });
    },

    unlockWithPasscode: passcode =>
      runOperation(() =>
        withContext(context => unlockWithPasscode(context, passcode)),
      ),

    unlockWithBiometrics: prompt =>
      runOperation(() =>
        withContext(context =>
          withBiometricKey(context, prompt, key => unlockWithKey(context, key)),
        ),
      ),

    closeAfterFailedLoad: (session, error) =>
      runOperation(async () => {
        await ignoreFailure(session.close());
        return throwOpenFault(session.vaultId, error);
      }),

    verifyBiometrics: (session, prompt) =>
      runOperation(() =>
        withContext(context =>
          withBiometricKey(context, prompt, key => verifyKey(session, key)),
        ),
      ),

    verifyPasscode: (session, passcode) =>
      runWithPasscode(session, passcode, async () => SUCCESS),

    async changePasscode(session, passcode, newPasscode) {
      assertPasscodeFormat(newPasscode);
      return runWithPasscode(session, passcode, (context, match) =>
        rewrapDataKey(context, match, newPasscode),
      );
    },

    async setDecoyPasscode(session, passcode, decoyPasscode) {
      assertPasscodeFormat(decoyPasscode);
      return runWithPasscode(session, passcode, async context =>
        decoyPasscode === passcode
          ? { status: 'passcodeInUse' }
          : replaceDecoy(context, session.vaultId, decoyPasscode),
      );
    },

    clearDecoyPasscode: (session, passcode) =>
      runWithPasscode(session, passcode, context =>
        clearDecoy(context, session.vaultId),
      ),

    setBiometricKeyStored: (session, isStored) =>
      enqueue(async () => {
        // A copy, because a lock during the write zeroes the session's key.
        const dataKey = requireOpenVault(session).dataKey.slice();
        try {
          if (session.vaultId === 'main') {
            await (isStored
              ? keyStore.writeBiometricKey(dataKey)
              : keyStore.deleteBiometricKey());
          }
        } finally {
          dataKey.fill(0);
        }
      }),

    wipe: (session, passcode) =>
      runWithPasscode(session, passcode, context =>
        wipeVault(context, session.vaultId),
      ),

    startOver: () =>
      enqueue(async () => {
        const vaultId = damagedVaultId;
        await (vaultId
          ? withContext(context => wipeVault(context, vaultId))
          : eraseUnreadableInstall(services, { onVaultErased }));
      }),
  };
}
