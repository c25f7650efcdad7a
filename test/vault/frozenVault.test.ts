import { createHash } from 'node:crypto';
import { cpSync } from 'node:fs';
import { join } from 'node:path';

import fixture from '../fixtures/vault-v1/expected.json';
import { VaultHarness } from './vaultHarness';

test.each(Object.entries(fixture.vaults))(
  'the app opens the frozen version-1 %s vault',
  async (vaultId, { passcode, ...expected }) => {
    const device = new VaultHarness({ hasRealArgon2Cost: true });
    cpSync(join(__dirname, '../fixtures/vault-v1/data'), device.getPath(''), {
      recursive: true,
    });
    device.services.keyStore.deviceSecret = Uint8Array.from(
      Buffer.from(fixture.deviceSecretHex, 'hex'),
    );

    const session = await device.unlock(passcode);

    const { records } = await session.readRecords();
    const entries = {};
    for (const name of Object.keys(expected.entries)) {
      entries[name] = await session.readEntry(name);
    }
    const files = {};
    for (const fileId of await session.files.listFileIds()) {
      files[fileId] = createHash('sha256')
        .update(await session.files.readBytes(fileId))
        .digest('hex');
    }
    expect(session.vaultId).toBe(vaultId);
    expect({ records, entries, files }).toEqual(expected);
  },
);

test('a new vault has the Argon2id cost of 64 MiB, 3 passes and 1 lane', async () => {
  const device = new VaultHarness();
  await device.setUp();
  expect(device.runSql('header.sqlite', 'SELECT * FROM header')).toMatchObject([
    { argon2_memory_kib: 65_536, argon2_pass_count: 3, argon2_parallelism: 1 },
  ]);
});
