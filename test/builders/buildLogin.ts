import type { ApiCredential, Login, Totp } from '../../src/models/logins';
import { buildRecordBase } from './buildRecordBase';

/** Has the SHA-1 secret of RFC 6238, appendix B. */
export function buildTotp(fields: Partial<Totp> = {}): Totp {
  return {
    secret: 'GEZDGNBVGY3TQOJQGEZDGNBVGY3TQOJQ',
    issuer: '',
    account: '',
    digits: 6,
    period: 30,
    algorithm: 'SHA1',
    ...fields,
  };
}

export function buildLogin(fields: Partial<Login> = {}): Login {
  return {
    ...buildRecordBase(),
    type: 'login',
    title: 'Mail',
    website: 'mail.example.com',
    username: 'alex@example.com',
    password: 'tR7#vQm4-Kx9&zWp2eYd',
    notes: '',
    totp: null,
    ...fields,
  };
}

export function buildApiCredential(
  fields: Partial<ApiCredential> = {},
): ApiCredential {
  return {
    ...buildRecordBase(),
    type: 'apiCredential',
    kind: 'token',
    title: 'Build server',
    secret: 'sample-token-4f9c2e71',
    notes: '',
    ...fields,
  };
}
