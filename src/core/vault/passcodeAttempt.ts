import { VAULT_IDS, type VaultId } from '../../models/vaultId';
import {
  addFailure,
  getLockoutSeconds,
  NO_BACKOFF,
  refreshBackoff,
} from './backoff';
import type { Header } from './header';
import type { HeaderContext } from './headerContext';
import { withKeyWrapper, type KeyWrapper } from './keys';

/** The receiver owns `dataKey` and zeroes it. */
export interface PasscodeMatch {
  status: 'matched';
  vaultId: VaultId;
  dataKey: Uint8Array;
}

interface Rejection {
  status: 'rejected';
  lockoutSeconds: number;
}

/** The countdown follows the decoy's counter, whether or not a decoy is set. */
export function getVisibleLockoutSeconds(context: HeaderContext): number {
  const { header, clock } = context;
  return getLockoutSeconds(header.backoffs.decoy, clock.getUptime());
}

export function createRejection(context: HeaderContext): Rejection {
  const lockoutSeconds = getVisibleLockoutSeconds(context);
  return { status: 'rejected', lockoutSeconds };
}

/** Commits the deadlines that time or a reboot has changed. */
export async function refreshBackoffs(context: HeaderContext): Promise<void> {
  const now = context.clock.getUptime();
  const stored = context.header.backoffs;
  const main = refreshBackoff(stored.main, now);
  const decoy = refreshBackoff(stored.decoy, now);
  if (main !== stored.main || decoy !== stored.decoy) {
    await context.updateHeader({ backoffs: { main, decoy } });
  }
}

export async function resetBackoffs(context: HeaderContext): Promise<void> {
  const { backoffs } = context.header;
  if (VAULT_IDS.some(vaultId => backoffs[vaultId].failedAttempts > 0)) {
    await context.updateHeader({
      backoffs: { main: NO_BACKOFF, decoy: NO_BACKOFF },
    });
  }
}

/** `before` is the header from before this attempt's failure was committed. */
async function findMatch(
  wrapper: KeyWrapper,
  before: Header,
  acceptedVaultIds: readonly VaultId[],
) {
  const decoyKey = acceptedVaultIds.includes('decoy')
    ? await wrapper.unwrap('decoy')
    : null;
  const isMainTried =
    acceptedVaultIds.includes('main') &&
    !before.backoffs.main.lockedUntil &&
    (!decoyKey || before.isPasscodeComparisonPending);
  const mainKey = isMainTried ? await wrapper.unwrap('main') : null;
  if (mainKey) {
    decoyKey?.fill(0);
    return { vaultId: 'main', dataKey: mainKey, isMainTried } as const;
  }
  return (
    decoyKey && ({ vaultId: 'decoy', dataKey: decoyKey, isMainTried } as const)
  );
}

/**
 * A try at main always costs a failure, and nothing else does, so the decoy's
 * passcode neither buys a guess at main nor locks it.
 */
function commitDecoyMatch(
  context: HeaderContext,
  before: Header,
  isMainTried: boolean,
) {
  const { main } = (isMainTried ? context.header : before).backoffs;
  return context.updateHeader({
    backoffs: { main, decoy: NO_BACKOFF },
    isPasscodeComparisonPending:
      before.isPasscodeComparisonPending && !isMainTried,
  });
}

/** Checks `passcode` under the backoff, by the steps in docs/security.md. */
export async function attemptPasscode(
  context: HeaderContext,
  passcode: string,
  acceptedVaultIds: readonly VaultId[],
): Promise<PasscodeMatch | Rejection> {
  await refreshBackoffs(context);
  const before = context.header;
  const { main, decoy } = before.backoffs;
  if (decoy.lockedUntil) {
    return createRejection(context);
  }

  // The failure is committed first, so killing the app gains nothing.
  const now = context.clock.getUptime();
  await context.updateHeader({
    backoffs: {
      main: main.lockedUntil ? main : addFailure(main, now),
      decoy: addFailure(decoy, now),
    },
  });

  const match = await withKeyWrapper(context, passcode, wrapper =>
    findMatch(wrapper, before, acceptedVaultIds),
  );
  if (!match) {
    return createRejection(context);
  }
  const { vaultId, dataKey, isMainTried } = match;
  try {
    await (vaultId === 'main'
      ? resetBackoffs(context)
      : commitDecoyMatch(context, before, isMainTried));
  } catch (error) {
    dataKey.fill(0);
    throw error;
  }
  return { status: 'matched', vaultId, dataKey };
}
