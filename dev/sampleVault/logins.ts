import { DEFAULT_TOTP_OPTIONS } from '../../src/core/totp/parseTotpText';
import type { ApiCredential, Login, Totp } from '../../src/models/logins';
import { createSampleRecordBase } from './createSampleRecordBase';
import type { SampleRecordFactory } from './types';

function createTotp(secret: string): Totp {
  return { secret, issuer: '', account: '', ...DEFAULT_TOTP_OPTIONS };
}

function createLogin(
  id: string,
  palette: number,
  fields: Pick<Login, 'title' | 'website' | 'username' | 'password'> &
    Partial<Login>,
): Login {
  return {
    ...createSampleRecordBase(id, palette, 6 + palette),
    type: 'login',
    notes: '',
    totp: null,
    ...fields,
  };
}

function createApiCredential(
  id: string,
  palette: number,
  fields: Pick<ApiCredential, 'title' | 'kind' | 'secret' | 'notes'>,
): ApiCredential {
  return {
    ...createSampleRecordBase(id, palette, 30),
    type: 'apiCredential',
    ...fields,
  };
}

export const createSampleLoginRecords: SampleRecordFactory = async () => [
  createLogin('login-mail', 2, {
    title: 'Mail',
    website: 'mail.example.com',
    username: 'alex@example.com',
    password: 'tR7#vQm4-Kx9&zWp2eYd',
    notes: 'Personal account',
    totp: createTotp('TKVMPYUHLJ5LLEAS5Y7AXNJNF2PXB6HD'),
    customFields: [
      { label: 'Recovery code', value: '7KQ2-M9XD-41PA', hidden: true },
    ],
    pinned: true,
  }),
  createLogin('login-code-host', 1, {
    title: 'Code Host',
    website: 'code.example.org',
    username: 'alex-sample',
    password: 'h8$Lw3!nZc6^Ub5rGx=T',
    totp: createTotp('4LXZXPDJWW4OJKP7VPAPP73CGBPEVDBV'),
    pinned: true,
  }),
  createLogin('login-airline', 4, {
    title: 'Airline',
    website: 'airline.example',
    username: 'alex@example.com',
    password: 'Pq4%eN7*jS2+vA9dKm?F',
    favourite: true,
  }),
  createLogin('login-harbour-bank', 0, {
    title: 'Harbour Bank',
    website: 'harbourbank.example',
    username: 'asample',
    password: 'y5@Ct8_Rf3)Mg6wEz2!B',
    totp: createTotp('X36UU6IGGMRAT5273ZXSXKIGZFNUZCHP'),
  }),
  createLogin('login-streaming', 8, {
    title: 'Streaming',
    website: 'streaming.example',
    username: 'family@example.com',
    password: 'popcorn on the sofa 42',
  }),
  createApiCredential('api-build-server', 6, {
    title: 'Build server',
    kind: 'ssh',
    secret: [
      '-----BEGIN SAMPLE KEY-----',
      'VGhpcyBpcyBub3QgYSByZWFsIGtleS4gSXQgb25seSBzaG93cyBob3cgYSBr',
      'ZXkgb2Ygc2V2ZXJhbCBsaW5lcyBsb29rcyBpbiB0aGUgc2FtcGxlIHZhdWx0',
      '-----END SAMPLE KEY-----',
      '',
    ].join('\n'),
    notes: 'Deploy user only.',
  }),
  createApiCredential('api-production', 5, {
    title: 'Production',
    kind: 'dbUrl',
    secret: 'postgres://app:sample-password@db.example.com:5432/shop',
    notes: '',
  }),
];
