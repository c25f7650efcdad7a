import { HEADER_LENGTH } from '../../src/core/backup/backupHeader';
import { getRestoreErrorMessage } from '../../src/core/backup/getBackupErrorMessage';
import { SEALED_CHUNK_LENGTH } from '../../src/core/files/chunkedStream';
import { PDF_BYTES } from '../builders/buildDocuments';
import { openVaultStore } from '../support/openVaultStore';
import {
  backUpVault,
  buildEveryRecord,
  openBackup,
  PASSPHRASE,
  type OpenVault,
} from './backupHarness';

const GENERATED = 'ACDE-FHJK-MNPQ-RTWX-Y346';
const DAMAGED = /incomplete or was changed/;
const UNREASONABLE = /settings that Clasp never uses/;
const WRONG_PASSPHRASE = /doesn’t open this backup/;

let vault: OpenVault;
let bytes: Buffer;

beforeAll(async () => {
  vault = await openVaultStore({ records: buildEveryRecord });
  bytes = await backUpVault(vault);
});

function getOutcome(file: Uint8Array, passphrase?: string) {
  return openBackup(vault, file, passphrase).then(
    () => 'opened',
    getRestoreErrorMessage,
  );
}

function setInteger(offset: number, value: number) {
  const copy = Buffer.from(bytes);
  copy.writeUInt32BE(value, offset);
  return copy;
}

function flipBit(offset: number) {
  const copy = Buffer.from(bytes);
  copy[offset]! ^= 1;
  return copy;
}

test.each([
  ['an empty file', () => new Uint8Array(0), /isn’t a Clasp backup/],
  ['a PDF', () => PDF_BYTES, /isn’t a Clasp backup/],
  ['a newer version', () => setInteger(8, 2), /newer version/],
  ['4 GiB of memory', () => setInteger(12, 4 * 2 ** 20), UNREASONABLE],
  ['8 KiB of memory', () => setInteger(12, 8), UNREASONABLE],
  ['a million passes', () => setInteger(16, 1e6), UNREASONABLE],
  ['no parallelism', () => setInteger(20, 0), UNREASONABLE],
  ['a lowered pass count', () => setInteger(16, 2), DAMAGED],
  ['an altered salt', () => flipBit(30), DAMAGED],
  ['an altered key check', () => flipBit(50), DAMAGED],
  ['an altered body', () => flipBit(5000), DAMAGED],
  ['an altered last byte', () => flipBit(bytes.length - 1), DAMAGED],
  ['half a header', () => bytes.subarray(0, 50), DAMAGED],
  ['a header alone', () => bytes.subarray(0, HEADER_LENGTH), DAMAGED],
  [
    'a cut between chunks',
    () => bytes.subarray(0, HEADER_LENGTH + SEALED_CHUNK_LENGTH),
    DAMAGED,
  ],
  ['a missing last byte', () => bytes.subarray(0, -1), DAMAGED],
  ['an extra byte', () => Buffer.concat([bytes, Buffer.of(0)]), DAMAGED],
])('%s is refused with its cause', async (_, createFile, expectedMessage) => {
  expect(await getOutcome(createFile())).toMatch(expectedMessage);
});

test.each([
  ['decomposed', PASSPHRASE, PASSPHRASE.normalize('NFD')],
  ['composed', PASSPHRASE.normalize('NFD'), PASSPHRASE],
  ['with a pasted line break', PASSPHRASE, `${PASSPHRASE}\n`],
  ['with its own outer spaces', ` ${PASSPHRASE} `, ` ${PASSPHRASE} `],
  ['in lower case, if generated', GENERATED, 'acde fhjk–mnpqrtwx y346 '],
  [
    'exactly, if it only looks generated',
    GENERATED.toLowerCase(),
    GENERATED.toLowerCase(),
  ],
])('a passphrase works when typed %s', async (_, chosen, typed) => {
  expect(await getOutcome(await backUpVault(vault, chosen), typed)).toBe(
    'opened',
  );
});

test.each([
  ['another passphrase', 'a different passphrase'],
  ['another case', PASSPHRASE.toUpperCase()],
  ['other spacing', PASSPHRASE.replaceAll(' ', '')],
  ['only spaces', '  '],
])('%s does not open a backup', async (_, typed) => {
  expect(await getOutcome(bytes, typed)).toMatch(WRONG_PASSPHRASE);
});
