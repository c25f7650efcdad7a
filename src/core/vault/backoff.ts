import type { Uptime } from '../../device/clock';

const FIRST_LOCKING_FAILURE = 5;
const FIRST_LOCKOUT_MS = 60_000;
const MAXIMUM_LOCKOUT_MS = 3_600_000;

export interface Backoff {
  failedAttempts: number;
  lockedUntil: Uptime | null;
}

export const NO_BACKOFF: Backoff = { failedAttempts: 0, lockedUntil: null };

function startBackoff(failedAttempts: number, now: Uptime): Backoff {
  if (failedAttempts < FIRST_LOCKING_FAILURE) {
    return { failedAttempts, lockedUntil: null };
  }
  const lockoutMs = Math.min(
    FIRST_LOCKOUT_MS * 2 ** (failedAttempts - FIRST_LOCKING_FAILURE),
    MAXIMUM_LOCKOUT_MS,
  );
  return {
    failedAttempts,
    lockedUntil: { bootId: now.bootId, uptimeMs: now.uptimeMs + lockoutMs },
  };
}

export function addFailure(backoff: Backoff, now: Uptime): Backoff {
  return startBackoff(backoff.failedAttempts + 1, now);
}

/** Clears a deadline that has passed, and restarts one from an earlier boot. */
export function refreshBackoff(backoff: Backoff, now: Uptime): Backoff {
  const { failedAttempts, lockedUntil } = backoff;
  if (!lockedUntil) {
    return backoff;
  }
  if (lockedUntil.bootId !== now.bootId) {
    return startBackoff(failedAttempts, now);
  }
  return lockedUntil.uptimeMs <= now.uptimeMs
    ? { failedAttempts, lockedUntil: null }
    : backoff;
}

export function getLockoutSeconds(backoff: Backoff, now: Uptime): number {
  const { lockedUntil } = refreshBackoff(backoff, now);
  // Rounding to milliseconds first keeps floating-point error out of ceil.
  return lockedUntil
    ? Math.ceil(Math.round(lockedUntil.uptimeMs - now.uptimeMs) / 1000)
    : 0;
}
