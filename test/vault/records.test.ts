import { CancelledError, StorageFullError } from '../../src/core/errors';
import {
  DECOY_PASSCODE,
  MAIN_PASSCODE,
  readRecordIds,
  VaultHarness,
} from './vaultHarness';

const DATABASE_PATH = 'main/vault.sqlite';

let device, session;
beforeEach(async () => {
  device = new VaultHarness();
  session = await device.setUp();
});

const readSealed = id =>
  device.runSql(DATABASE_PATH, 'SELECT sealed FROM records WHERE id = ?', id)[0]
    .sealed;
const createRecords = count =>
  Array.from({ length: count }, (_, index) => ({ id: `r${index}` }));

test('a record with any text comes back unchanged', async () => {
  const record = {
    id: "'; DROP TABLE records; --",
    body: '\uFEFFé 👩‍👩‍👧 \0 \ud800',
  };
  await session.commit({ putRecords: [record] });
  expect(await (await device.unlock()).readRecords()).toEqual({
    records: [record],
    damagedRecordIds: [],
  });
});

test('one commit replaces, adds and deletes', async () => {
  await session.commit({ putRecords: [{ id: 'a' }, { id: 'b' }] });
  await session.commit({
    putRecords: [{ id: 'a', title: 'new' }, { id: 'c' }],
    deleteRecordIds: ['b'],
  });
  expect((await session.readRecords()).records).toEqual([
    { id: 'a', title: 'new' },
    { id: 'c' },
  ]);
});

test('an empty commit succeeds', async () => {
  await expect(session.commit({})).resolves.toBeUndefined();
});

test.each([249, 250, 251, 1000])('all of %d records are read', async count => {
  await session.commit({ putRecords: createRecords(count) });
  expect((await session.readRecords()).records).toEqual(createRecords(count));
});

test('an entry is kept until null is written', async () => {
  await session.writeEntry('draft', { title: 'a' });
  expect(await session.readEntry('draft')).toEqual({ title: 'a' });
  await session.writeEntry('draft', null);
  expect(await session.readEntry('draft')).toBeNull();
});

test('no stored byte holds a value, the passcode or a key', async () => {
  await session.commit({ putRecords: [{ id: 'a', title: 'MARKED' }] });
  await session.writeEntry('draft', 'MARKED');
  await session.files.writeBytes(Buffer.from('MARKED'));
  await device.manager.setBiometricKeyStored(session, true);
  const { biometricKey, deviceSecret } = device.services.keyStore;
  const secrets = ['MARKED', MAIN_PASSCODE, biometricKey, deviceSecret];
  const storedBytes = Buffer.from(
    Object.values(device.readFiles()).join(),
    'latin1',
  );
  expect(
    secrets.filter(secret => storedBytes.includes(Buffer.from(secret))),
  ).toEqual([]);
});

test("a deleted record's ciphertext leaves the files", async () => {
  await session.commit({ putRecords: [{ id: 'a' }] });
  const sealed = readSealed('a').toString('latin1');
  await session.commit({ deleteRecordIds: ['a'] });
  expect(Object.values(device.readFiles()).join().includes(sealed)).toBe(false);
});

test('a full disk rejects the commit and keeps the earlier records', async () => {
  await session.commit({ putRecords: [{ id: 'a' }] });
  device.services.faults.isDiskFull = true;
  await expect(session.commit({ putRecords: [{ id: 'b' }] })).rejects.toThrow(
    StorageFullError,
  );
  expect(await readRecordIds(session)).toEqual(['a']);
});

describe('a damaged row', () => {
  beforeEach(() => session.commit({ putRecords: [{ id: 'a' }, { id: 'b' }] }));

  function flipBit(sealed, index) {
    sealed[index] ^= 1;
    return sealed;
  }

  test.each([
    ['a flipped nonce bit', sealed => flipBit(sealed, 0)],
    ['a flipped ciphertext bit', sealed => flipBit(sealed, 14)],
    ['a flipped tag bit', sealed => flipBit(sealed, sealed.length - 1)],
    ['a short tag', sealed => sealed.subarray(0, -4)],
    ['no bytes', () => Buffer.alloc(0)],
    ["another id's ciphertext", () => readSealed('b')],
  ])('with %s is reported, and the other opens', async (_name, damage) => {
    device.runSql(
      DATABASE_PATH,
      "UPDATE records SET sealed = ? WHERE id = 'a'",
      damage(readSealed('a')),
    );
    expect(await (await device.unlock()).readRecords()).toEqual({
      records: [{ id: 'b' }],
      damagedRecordIds: ['a'],
    });
  });

  test('that was moved from the other vault is reported', async () => {
    await device.manager.setDecoyPasscode(
      session,
      MAIN_PASSCODE,
      DECOY_PASSCODE,
    );
    device.runSql(
      'decoy/vault.sqlite',
      "INSERT INTO records VALUES ('a', ?)",
      readSealed('a'),
    );
    expect(await (await device.unlock(DECOY_PASSCODE)).readRecords()).toEqual({
      records: [],
      damagedRecordIds: ['a'],
    });
  });

  test('that was moved from records to entries is not read', async () => {
    device.runSql(DATABASE_PATH, 'INSERT INTO entries SELECT * FROM records');
    expect(await session.readEntry('a')).toBeNull();
  });

  test('is kept through later commits', async () => {
    device.runSql(
      DATABASE_PATH,
      "UPDATE records SET sealed = x'00' WHERE id = 'a'",
    );
    await session.readRecords();
    await session.commit({ putRecords: [{ id: 'c' }] });
    expect((await session.readRecords()).damagedRecordIds).toEqual(['a']);
  });
});

describe('closing', () => {
  test('finishes the writes that were already requested', async () => {
    const writes = [
      session.commit({ putRecords: createRecords(300) }),
      session.writeEntry('draft', 'text'),
    ];
    await Promise.all([session.close(), ...writes]);
    const reopened = await device.unlock();
    expect((await reopened.readRecords()).records).toHaveLength(300);
    expect(await reopened.readEntry('draft')).toBe('text');
  });

  test('cancels a running read', async () => {
    const [read] = await Promise.allSettled([
      session.readRecords(),
      session.close(),
    ]);
    expect(read.reason).toBeInstanceOf(CancelledError);
  });

  test('zeroes the data key', async () => {
    const encrypt = jest.spyOn(device.services.crypto, 'encrypt');
    await session.commit({ putRecords: [{ id: 'a' }] });
    await session.close();
    expect(encrypt.mock.calls[0][0]).toEqual(new Uint8Array(32));
  });

  test.each([
    ['readRecords', () => session.readRecords()],
    ['commit', () => session.commit({ putRecords: [{ id: 'a' }] })],
    ['readEntry', () => session.readEntry('draft')],
    ['writeEntry', () => session.writeEntry('draft', 1)],
    ['writeBytes', () => session.files.writeBytes(Uint8Array.of(1))],
    ['listFileIds', () => session.files.listFileIds()],
    [
      'setBiometricKeyStored',
      () => device.manager.setBiometricKeyStored(session, true),
    ],
  ])('makes %s reject', async (_name, call) => {
    await session.close();
    await expect(call()).rejects.toThrow(CancelledError);
  });
});
