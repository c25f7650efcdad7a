import { HmacSHA1, HmacSHA256, HmacSHA512, Hex, WordArray } from 'crypto-es';

import type { Totp } from '../../models/logins';
import { decodeBase32 } from './base32';

const HMAC_FUNCTIONS = {
  SHA1: HmacSHA1,
  SHA256: HmacSHA256,
  SHA512: HmacSHA512,
};
const WARNING_SECONDS = 5;

const lastCodes = new WeakMap<Totp, { counter: number; code: string }>();

/** HOTP, as RFC 4226 section 5.3 defines it. */
function computeHotp({ secret, algorithm, digits }: Totp, counter: number) {
  const digestHex = HMAC_FUNCTIONS[algorithm](
    Hex.parse(counter.toString(16).padStart(16, '0')),
    WordArray.create(decodeBase32(secret)),
  ).toString(Hex);
  const offset = 2 * parseInt(digestHex.slice(-1), 16);
  const value = parseInt(digestHex.slice(offset, offset + 8), 16) & 0x7fffffff;
  return String(value % 10 ** digits).padStart(digits, '0');
}

function getCounter({ period }: Totp, unixTime: number): number {
  return Math.floor(unixTime / period);
}

/** The RFC 6238 code at `unixTime` seconds. It is computed once per period. */
export function getTotpCode(totp: Totp, unixTime: number): string {
  const counter = getCounter(totp, unixTime);
  const lastCode = lastCodes.get(totp);
  if (lastCode?.counter === counter) {
    return lastCode.code;
  }
  const code = computeHotp(totp, counter);
  lastCodes.set(totp, { counter, code });
  return code;
}

export function getNextTotpCode(totp: Totp, unixTime: number): string {
  return computeHotp(totp, getCounter(totp, unixTime) + 1);
}

export function getCountdown({ period }: Totp, unixTime: number) {
  const remainingSeconds = period - (unixTime % period);
  return {
    remainingSeconds,
    remainingFraction: remainingSeconds / period,
    isExpiring: remainingSeconds <= Math.min(WARNING_SECONDS, period / 3),
  };
}

export type Countdown = ReturnType<typeof getCountdown>;
