import {
  DEFAULT_TOTP_OPTIONS,
  parsePositiveInteger,
  parseTotpText,
} from '../../../core/totp/parseTotpText';
import type { Totp } from '../../../models/logins';

/** The one-time code as the editor holds it. */
export interface CodeValues extends Omit<Totp, 'secret' | 'period'> {
  /** A bare secret, or a URI, whose own values take precedence over the rest. */
  text: string;
  periodText: string;
}

export function toCodeValues(totp: Totp | null): CodeValues {
  const { secret, period, ...options } = totp ?? {
    secret: '',
    issuer: '',
    account: '',
    ...DEFAULT_TOTP_OPTIONS,
  };
  return { ...options, text: secret, periodText: String(period) };
}

/** Returns null while the values are empty or invalid. */
export function toTotp({ text, periodText, ...options }: CodeValues) {
  const result = parseTotpText(text);
  if (!result.valid) {
    return null;
  }
  if (!result.isBareSecret) {
    return result.totp;
  }
  const period = parsePositiveInteger(periodText);
  return period ? { ...options, secret: result.totp.secret, period } : null;
}
