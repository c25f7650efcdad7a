import { KEY_LENGTH } from '../../device/crypto';
import type { VaultId } from '../../models/vaultId';
import { NO_BACKOFF } from './backoff';
import type { Header } from './header';
import type { HeaderContext } from './headerContext';
import { createUnusedSlot, withKeyWrapper, type KeyWrapper } from './keys';
import type { PasscodeInUse, VaultManagerOptions } from './types';
import { resetVaultStorage } from './vaultStorage';

export type SlotContext = HeaderContext & VaultManagerOptions;
type SlotResult = { status: 'success' } | PasscodeInUse;

function writeSlot(
  context: HeaderContext,
  vaultId: VaultId,
  slot: Uint8Array,
  otherChanges: Partial<Header>,
) {
  return context.updateHeader({
    ...otherChanges,
    wrappedDataKeys: { ...context.header.wrappedDataKeys, [vaultId]: slot },
  });
}

/** Only main refuses: in the decoy, that would reveal main's passcode. */
async function isPasscodeRefused(wrapper: KeyWrapper, vaultId: VaultId) {
  const decoyKey = vaultId === 'main' ? await wrapper.unwrap('decoy') : null;
  decoyKey?.fill(0);
  return decoyKey !== null;
}

/** Removes all that an erased slot protected, and leaves an empty vault. */
async function cleanUpVault(
  context: SlotContext,
  vaultId: VaultId,
  newDataKey = context.crypto.getRandomBytes(KEY_LENGTH),
) {
  if (vaultId === 'main') {
    await context.keyStore.deleteBiometricKey();
  }
  await context.onVaultErased(vaultId);
  await resetVaultStorage(context, vaultId, newDataKey);
}

/** Cleans up an erased vault, and returns the slot of a new, empty one. */
async function createVault(
  context: SlotContext,
  wrapper: KeyWrapper,
  vaultId: VaultId,
) {
  const dataKey = context.crypto.getRandomBytes(KEY_LENGTH);
  try {
    await cleanUpVault(context, vaultId, dataKey);
    return await wrapper.wrap(vaultId, dataKey);
  } finally {
    dataKey.fill(0);
  }
}

function eraseDecoySlot(context: HeaderContext) {
  return writeSlot(context, 'decoy', createUnusedSlot(context.crypto), {
    isDecoyCleanupPending: true,
    isPasscodeComparisonPending: false,
  });
}

async function finishDecoyCleanup(context: SlotContext) {
  if (context.header.isDecoyCleanupPending) {
    await cleanUpVault(context, 'decoy');
    await context.updateHeader({ isDecoyCleanupPending: false });
  }
}

/** Repeats the clean-up of each erased slot. It is safe to run at any time. */
export async function finishCleanup(context: SlotContext): Promise<void> {
  if (context.header.setupVaultId) {
    await cleanUpVault(context, context.header.setupVaultId);
  }
  await finishDecoyCleanup(context);
}

export function setUpVault(
  context: SlotContext,
  vaultId: VaultId,
  passcode: string,
): Promise<SlotResult> {
  return withKeyWrapper(context, passcode, async wrapper => {
    if (await isPasscodeRefused(wrapper, vaultId)) {
      return { status: 'passcodeInUse' };
    }
    await finishDecoyCleanup(context);
    const slot = await createVault(context, wrapper, vaultId);
    const main = vaultId === 'main' ? NO_BACKOFF : context.header.backoffs.main;
    await writeSlot(context, vaultId, slot, {
      backoffs: { main, decoy: NO_BACKOFF },
      setupVaultId: null,
      isPasscodeComparisonPending: vaultId === 'decoy',
    });
    return { status: 'success' };
  });
}

export function rewrapDataKey(
  context: HeaderContext,
  { vaultId, dataKey }: { vaultId: VaultId; dataKey: Uint8Array },
  newPasscode: string,
): Promise<SlotResult> {
  return withKeyWrapper(context, newPasscode, async wrapper => {
    if (await isPasscodeRefused(wrapper, vaultId)) {
      return { status: 'passcodeInUse' };
    }
    await writeSlot(context, vaultId, await wrapper.wrap(vaultId, dataKey), {
      isPasscodeComparisonPending: vaultId === 'decoy',
    });
    return { status: 'success' };
  });
}

/** In the decoy this writes nothing, but derives the key to take as long. */
export function replaceDecoy(
  context: SlotContext,
  activeVaultId: VaultId,
  decoyPasscode: string,
): Promise<SlotResult> {
  return withKeyWrapper(context, decoyPasscode, async wrapper => {
    if (activeVaultId === 'main') {
      await eraseDecoySlot(context);
      const slot = await createVault(context, wrapper, 'decoy');
      await writeSlot(context, 'decoy', slot, { isDecoyCleanupPending: false });
    }
    return { status: 'success' };
  });
}

export async function clearDecoy(
  context: SlotContext,
  activeVaultId: VaultId,
): Promise<{ status: 'success' }> {
  if (activeVaultId === 'main') {
    await eraseDecoySlot(context);
    await finishDecoyCleanup(context);
  }
  return { status: 'success' };
}

/** The commit point of a wipe. `finishCleanup` does the rest. */
export function eraseSlot(context: HeaderContext, vaultId: VaultId) {
  return writeSlot(context, vaultId, createUnusedSlot(context.crypto), {
    setupVaultId: vaultId,
  });
}
