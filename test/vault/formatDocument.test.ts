// Decrypts the frozen vault from docs/vault-format.md alone. This file must
// import nothing from src/.
import { createDecipheriv, createHash, hkdfSync } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';
import { argon2id } from 'hash-wasm';

import fixture from '../fixtures/vault-v1/expected.json';

const DATA_DIRECTORY = join(__dirname, '../fixtures/vault-v1/data');
const SEALED_CHUNK_LENGTH = 1_048_604;

function queryRows(path, sql) {
  const database = new Sqlite(join(DATA_DIRECTORY, path), { readonly: true });
  const rows = database.prepare(sql).all();
  database.close();
  return rows;
}

function decryptSealed(key, sealed, associatedData) {
  const decipher = createDecipheriv('aes-256-gcm', key, sealed.subarray(0, 12));
  decipher.setAAD(Buffer.from(associatedData));
  decipher.setAuthTag(sealed.subarray(-16));
  return Buffer.concat([
    decipher.update(sealed.subarray(12, -16)),
    decipher.final(),
  ]);
}

async function unwrapDataKey(vaultId, passcode) {
  const [header] = queryRows('header.sqlite', 'SELECT * FROM header');
  const slot = queryRows('header.sqlite', 'SELECT * FROM key_slots').find(
    row => row.vault_id === vaultId,
  );
  const passcodeKey = await argon2id({
    password: passcode,
    salt: header.salt,
    memorySize: header.argon2_memory_kib,
    iterations: header.argon2_pass_count,
    parallelism: header.argon2_parallelism,
    hashLength: 32,
    outputType: 'binary',
  });
  const keyMaterial = Buffer.concat([
    passcodeKey,
    Buffer.from(fixture.deviceSecretHex, 'hex'),
  ]);
  const wrappingKey = Buffer.from(
    hkdfSync('sha256', keyMaterial, header.salt, vaultId, 32),
  );
  return decryptSealed(
    wrappingKey,
    slot.wrapped_data_key,
    `clasp/1/${vaultId}/dataKey/`,
  );
}

function hashDecryptedFile(dataKey, vaultId, fileId) {
  const stored = readFileSync(join(DATA_DIRECTORY, vaultId, 'files', fileId));
  const chunkCount = Math.floor(stored.length / SEALED_CHUNK_LENGTH) + 1;
  const hash = createHash('sha256');
  for (let chunkIndex = 0; chunkIndex < chunkCount; chunkIndex++) {
    const suffix = Buffer.alloc(5);
    suffix.writeUInt32BE(chunkIndex);
    suffix[4] = chunkIndex === chunkCount - 1 ? 1 : 0;
    const offset = chunkIndex * SEALED_CHUNK_LENGTH;
    const sealed = stored.subarray(offset, offset + SEALED_CHUNK_LENGTH);
    const prefix = Buffer.from(`clasp/1/${vaultId}/file/${fileId}`);
    hash.update(
      decryptSealed(dataKey, sealed, Buffer.concat([prefix, suffix])),
    );
  }
  return hash.digest('hex');
}

test('the header has the documented version and Argon2id cost', () => {
  expect(
    queryRows('header.sqlite', 'SELECT * FROM header, pragma_user_version'),
  ).toMatchObject([
    {
      user_version: 1,
      argon2_memory_kib: 65_536,
      argon2_pass_count: 3,
      argon2_parallelism: 1,
    },
  ]);
});

describe.each(Object.entries(fixture.vaults))(
  'the %s vault',
  (vaultId, expected) => {
    let dataKey;
    beforeAll(async () => {
      dataKey = await unwrapDataKey(vaultId, expected.passcode);
    });

    function decryptTable(table, purpose) {
      return queryRows(`${vaultId}/vault.sqlite`, `SELECT * FROM ${table}`).map(
        ({ id, sealed }) => [
          id,
          JSON.parse(
            decryptSealed(
              dataKey,
              sealed,
              `clasp/1/${vaultId}/${purpose}/${id}`,
            ),
          ),
        ],
      );
    }

    test('has the expected records', () => {
      expect(decryptTable('records', 'record')).toEqual(
        expected.records.map(record => [record.id, record]),
      );
    });

    test('has the expected entries', () => {
      expect(decryptTable('entries', 'entry')).toEqual(
        Object.entries(expected.entries),
      );
    });

    test('has the expected files', () => {
      const hashes = readdirSync(join(DATA_DIRECTORY, vaultId, 'files')).map(
        fileId => [fileId, hashDecryptedFile(dataKey, vaultId, fileId)],
      );
      expect(hashes).toEqual(Object.entries(expected.files));
    });

    test('has a key check of one zero byte', () => {
      const [{ sealed }] = queryRows(
        `${vaultId}/vault.sqlite`,
        'SELECT * FROM key_check',
      );
      expect([
        ...decryptSealed(dataKey, sealed, `clasp/1/${vaultId}/keyCheck/`),
      ]).toEqual([0]);
    });
  },
);
