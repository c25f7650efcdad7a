import type { Argon2Parameters, CryptoProvider } from '../../device/crypto';
import { areBytesEqual, concatBytes, encodeUtf8 } from '../bytes';
import { DamagedFileError } from '../errors';
import type { StreamCipher } from '../files/chunkedStream';
import { ARGON2_PARAMETERS, SALT_LENGTH, zeroKeyAfter } from '../vault/keys';
import { BackupRefusedError } from './errors';
import { getPassphraseCandidates, normalizePassphrase } from './passphrase';
import type { BackupServices } from './types';

// docs/backup-format.md describes this version and these offsets.
const MAGIC = encodeUtf8('CLASPBAK');
const VERSION = 1;
const OFFSETS = {
  version: 8,
  memoryKib: 12,
  passCount: 16,
  parallelism: 20,
  salt: 24,
  keyCheck: 40,
  checksum: 69,
};
export const HEADER_LENGTH = 101;

/** The upper limits keep a file from exhausting the phone's memory or time. */
const ARGON2_RANGES = [
  { name: 'memoryKib', min: 8 * 1024, max: 256 * 1024 },
  { name: 'passCount', min: 1, max: 10 },
  { name: 'parallelism', min: 1, max: 4 },
] as const;

export interface BackupHeader {
  argon2: Argon2Parameters;
  salt: Uint8Array;
  bytes: Uint8Array;
}

function deriveKey(
  crypto: CryptoProvider,
  passphrase: string,
  { salt, argon2 }: Pick<BackupHeader, 'salt' | 'argon2'>,
) {
  const bytes = encodeUtf8(normalizePassphrase(passphrase));
  return zeroKeyAfter(bytes, crypto.deriveArgon2id(bytes, salt, argon2));
}

/** Needs no key, which tells a damaged header from a wrong passphrase. */
function computeChecksum(crypto: CryptoProvider, bytes: Uint8Array) {
  return crypto.deriveHkdf(
    bytes.slice(0, OFFSETS.checksum),
    MAGIC,
    encodeUtf8('checksum'),
  );
}

/** Returns a new header, and the cipher of the body that follows it. */
export async function createHeader(
  crypto: CryptoProvider,
  passphrase: string,
): Promise<{ bytes: Uint8Array; cipher: StreamCipher }> {
  const argon2 = ARGON2_PARAMETERS;
  const salt = crypto.getRandomBytes(SALT_LENGTH);
  const fields = new Uint8Array(OFFSETS.keyCheck);
  const view = new DataView(fields.buffer);
  fields.set(MAGIC);
  view.setUint32(OFFSETS.version, VERSION);
  for (const { name } of ARGON2_RANGES) {
    view.setUint32(OFFSETS[name], argon2[name]);
  }
  fields.set(salt, OFFSETS.salt);

  const key = await deriveKey(crypto, passphrase, { salt, argon2 });
  const keyCheck = await crypto.encrypt(key, Uint8Array.of(0), fields);
  const content = concatBytes([fields, keyCheck]);
  const bytes = concatBytes([content, await computeChecksum(crypto, content)]);
  return { bytes, cipher: { crypto, key, associatedDataPrefix: bytes } };
}

function readArgon2Parameters(view: DataView): Argon2Parameters {
  const argon2 = { ...ARGON2_PARAMETERS };
  for (const { name, min, max } of ARGON2_RANGES) {
    argon2[name] = view.getUint32(OFFSETS[name]);
    if (argon2[name] < min || argon2[name] > max) {
      throw new BackupRefusedError(
        'unreasonableParameters',
        `${name} ${argon2[name]} is outside ${min} to ${max}`,
      );
    }
  }
  return argon2;
}

/** Makes every check that needs no passphrase. */
export async function readHeader(
  { crypto, fileSystem }: BackupServices,
  path: string,
): Promise<BackupHeader> {
  const bytes = await fileSystem.readBytes(path, 0, HEADER_LENGTH);
  if (!areBytesEqual(bytes.subarray(0, MAGIC.length), MAGIC)) {
    throw new BackupRefusedError('notBackup', 'the file lacks the magic bytes');
  }
  if (bytes.length < HEADER_LENGTH) {
    throw new DamagedFileError(`the header has only ${bytes.length} bytes`);
  }
  const view = new DataView(bytes.buffer, bytes.byteOffset);
  const version = view.getUint32(OFFSETS.version);
  if (version > VERSION) {
    throw new BackupRefusedError(
      'newerVersion',
      `version ${version} is above ${VERSION}`,
    );
  }
  const argon2 = readArgon2Parameters(view);
  const checksum = await computeChecksum(crypto, bytes);
  if (!areBytesEqual(bytes.subarray(OFFSETS.checksum), checksum)) {
    throw new DamagedFileError('the header does not match its checksum');
  }
  return { argon2, salt: bytes.slice(OFFSETS.salt, OFFSETS.keyCheck), bytes };
}

/** Returns the body's cipher, whose key the caller zeroes. */
export async function unlockHeader(
  crypto: CryptoProvider,
  header: BackupHeader,
  typedPassphrase: string,
): Promise<StreamCipher> {
  const fields = header.bytes.slice(0, OFFSETS.keyCheck);
  const keyCheck = header.bytes.slice(OFFSETS.keyCheck, OFFSETS.checksum);
  for (const passphrase of getPassphraseCandidates(typedPassphrase)) {
    const key = await deriveKey(crypto, passphrase, header);
    if (await crypto.decrypt(key, keyCheck, fields)) {
      return { crypto, key, associatedDataPrefix: header.bytes };
    }
    key.fill(0);
  }
  throw new BackupRefusedError(
    'wrongPassphrase',
    'keyCheck failed authentication',
  );
}
