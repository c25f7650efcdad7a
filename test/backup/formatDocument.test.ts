// The decryptor follows docs/backup-format.md and uses none of the app's code.
import { createDecipheriv, createHash, hkdfSync } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { argon2id } from 'hash-wasm';

import expected from '../fixtures/backup-v1/expected.json';

const SEALED_CHUNK_LENGTH = 1_048_604;
const file = readFileSync(
  join(__dirname, '../fixtures/backup-v1/backup.clasp'),
);
const header = file.subarray(0, 101);

function decrypt(key: Uint8Array, sealed: Buffer, associatedData: Buffer) {
  const decipher = createDecipheriv('aes-256-gcm', key, sealed.subarray(0, 12));
  decipher.setAAD(associatedData).setAuthTag(sealed.subarray(-16));
  return Buffer.concat([
    decipher.update(sealed.subarray(12, -16)),
    decipher.final(),
  ]);
}

function decryptBody(key: Uint8Array) {
  const chunks = [];
  for (let start = 101; start < file.length; start += SEALED_CHUNK_LENGTH) {
    const sealed = file.subarray(start, start + SEALED_CHUNK_LENGTH);
    const suffix = Buffer.alloc(5);
    suffix.writeUInt32BE(chunks.length);
    suffix[4] = sealed.length < SEALED_CHUNK_LENGTH ? 1 : 0;
    chunks.push(decrypt(key, sealed, Buffer.concat([header, suffix])));
  }
  return Buffer.concat(chunks);
}

function parseBody(body: Buffer) {
  let offset = 0;
  const readBytes = (count: number) => body.subarray(offset, (offset += count));
  const readFrame = () =>
    JSON.parse(readBytes(readBytes(4).readUInt32BE()).toString());

  const { createdAt, recordCount, fileCount } = readFrame();
  const records = Array.from({ length: recordCount }, readFrame);
  const fileHashes = Object.fromEntries(
    Array.from({ length: fileCount }, () => {
      const { fileId, byteCount } = readFrame();
      return [
        fileId,
        createHash('sha256').update(readBytes(byteCount)).digest('hex'),
      ];
    }),
  );
  return { createdAt, records, fileHashes, unreadCount: body.length - offset };
}

let key: Uint8Array;

beforeAll(async () => {
  key = await argon2id({
    password: expected.passphrase.normalize('NFC'),
    memorySize: header.readUInt32BE(12),
    iterations: header.readUInt32BE(16),
    parallelism: header.readUInt32BE(20),
    salt: header.subarray(24, 40),
    hashLength: 32,
    outputType: 'binary',
  });
});

test('the header starts with the magic and version 1', () => {
  expect(header.toString('latin1', 0, 12)).toBe('CLASPBAK\0\0\0\x01');
});

test('the checksum covers the rest of the header', () => {
  const checksum = hkdfSync(
    'sha256',
    header.subarray(0, 69),
    'CLASPBAK',
    'checksum',
    32,
  );

  expect(header.subarray(69)).toEqual(Buffer.from(checksum));
});

test('the passphrase opens the key check', () => {
  expect(decrypt(key, header.subarray(40, 69), header.subarray(0, 40))).toEqual(
    Buffer.of(0),
  );
});

test('the body holds the expected records and files', () => {
  const { createdAt, records, fileHashes } = expected;

  expect(parseBody(decryptBody(key))).toEqual({
    createdAt,
    records,
    fileHashes,
    unreadCount: 0,
  });
});
