import {
  DECOY_PASSCODE,
  MAIN_PASSCODE,
  NEW_PASSCODE,
  readRecordIds,
  VaultHarness,
} from './vaultHarness';

const SUCCESS = { status: 'success' };
const IN_USE = { status: 'passcodeInUse' };
const REJECTED = { status: 'rejected', lockoutSeconds: 0 };

let device, manager, session;
beforeEach(async () => {
  device = new VaultHarness();
  manager = device.manager;
  session = await device.setUpBothVaults();
  await manager.setBiometricKeyStored(session, true);
  device.erasedVaultIds.length = 0;
});

const openRecordIds = async passcode =>
  readRecordIds(await device.unlock(passcode));

test('each passcode opens its own records', async () => {
  expect(await openRecordIds(MAIN_PASSCODE)).toEqual(['main-record']);
  expect(await openRecordIds(DECOY_PASSCODE)).toEqual(['decoy-record']);
});

test('the header and file names are the same with and without a decoy', async () => {
  const withoutDecoy = new VaultHarness();
  await withoutDecoy.setUp();
  const describeStorage = harness => ({
    paths: Object.keys(harness.readFiles()),
    header: harness
      .runSql('header.sqlite', 'SELECT * FROM header, key_slots')
      .map(row => ({
        ...row,
        salt: row.salt.length,
        wrapped_data_key: row.wrapped_data_key.length,
      })),
  });
  expect(describeStorage(device)).toEqual(describeStorage(withoutDecoy));
});

describe('in the main vault', () => {
  test('Set replaces the decoy with an empty one', async () => {
    await manager.setDecoyPasscode(session, MAIN_PASSCODE, NEW_PASSCODE);
    expect(await manager.unlockWithPasscode(DECOY_PASSCODE)).toEqual(REJECTED);
    expect(await openRecordIds(NEW_PASSCODE)).toEqual([]);
  });

  test('Set refuses the active passcode', async () => {
    expect(
      await manager.setDecoyPasscode(session, MAIN_PASSCODE, MAIN_PASSCODE),
    ).toEqual(IN_USE);
  });

  test('Clear erases the decoy and what it keeps elsewhere', async () => {
    await manager.clearDecoyPasscode(session, MAIN_PASSCODE);
    expect(await manager.unlockWithPasscode(DECOY_PASSCODE)).toEqual(REJECTED);
    expect(
      device.runSql('decoy/vault.sqlite', 'SELECT * FROM records'),
    ).toEqual([]);
    expect(device.erasedVaultIds).toEqual(['decoy']);
  });

  test("a passcode change refuses the decoy's passcode", async () => {
    expect(
      await manager.changePasscode(session, MAIN_PASSCODE, DECOY_PASSCODE),
    ).toEqual(IN_USE);
  });

  test("a passcode check rejects the decoy's passcode", async () => {
    expect(await manager.verifyPasscode(session, DECOY_PASSCODE)).toEqual(
      REJECTED,
    );
  });

  test('a wipe erases its records, files, biometric key and settings', async () => {
    await session.files.writeBytes(Uint8Array.of(1));
    expect(await manager.wipe(session, MAIN_PASSCODE)).toEqual(SUCCESS);
    expect(device.runSql('main/vault.sqlite', 'SELECT * FROM records')).toEqual(
      [],
    );
    expect(device.readFiles('main/files')).toEqual({});
    expect(device.services.keyStore.biometricKey).toBeNull();
    expect(device.erasedVaultIds).toEqual(['main']);
  });

  test('a wipe closes the session and leads to onboarding', async () => {
    await manager.wipe(session, MAIN_PASSCODE);
    expect(session.signal.aborted).toBe(true);
    expect(await manager.getStatus()).toEqual({ status: 'needsSetup' });
  });

  test("set-up after a wipe refuses the decoy's passcode", async () => {
    await manager.wipe(session, MAIN_PASSCODE);
    expect(await manager.setUp(DECOY_PASSCODE)).toEqual(IN_USE);
  });
});

describe('in the decoy', () => {
  beforeEach(async () => {
    session = await device.unlock(DECOY_PASSCODE);
  });

  test.each([
    [
      'Set',
      () => manager.setDecoyPasscode(session, DECOY_PASSCODE, NEW_PASSCODE),
    ],
    ['Clear', () => manager.clearDecoyPasscode(session, DECOY_PASSCODE)],
  ])('%s reports success and changes nothing', async (_name, runOperation) => {
    const readSlots = () =>
      device.runSql('header.sqlite', 'SELECT * FROM header, key_slots');
    const expectedSlots = readSlots();
    expect(await runOperation()).toEqual(SUCCESS);
    expect(readSlots()).toEqual(expectedSlots);
    expect(await readRecordIds(session)).toEqual(['decoy-record']);
  });

  test('Set derives two keys, as it does in the main vault', async () => {
    const deriveArgon2id = jest.spyOn(device.services.crypto, 'deriveArgon2id');
    await manager.setDecoyPasscode(session, DECOY_PASSCODE, NEW_PASSCODE);
    expect(deriveArgon2id).toHaveBeenCalledTimes(2);
  });

  test('Set refuses the active passcode', async () => {
    expect(
      await manager.setDecoyPasscode(session, DECOY_PASSCODE, DECOY_PASSCODE),
    ).toEqual(IN_USE);
  });

  test('a passcode check rejects the main passcode', async () => {
    expect(await manager.verifyPasscode(session, MAIN_PASSCODE)).toEqual(
      REJECTED,
    );
  });

  test('a change to the main passcode is accepted, and main then wins', async () => {
    expect(
      await manager.changePasscode(session, DECOY_PASSCODE, MAIN_PASSCODE),
    ).toEqual(SUCCESS);
    expect(await openRecordIds(MAIN_PASSCODE)).toEqual(['main-record']);
    expect(await openRecordIds(MAIN_PASSCODE)).toEqual(['main-record']);
  });

  test('a changed passcode costs main one failure, at its first unlock only', async () => {
    await manager.changePasscode(session, DECOY_PASSCODE, NEW_PASSCODE);
    await device.unlock(NEW_PASSCODE);
    await device.unlock(NEW_PASSCODE);
    expect(
      device.runSql(
        'header.sqlite',
        "SELECT failed_attempts FROM key_slots WHERE vault_id = 'main'",
      ),
    ).toEqual([{ failed_attempts: 1 }]);
  });

  test.each([true, false])(
    "setting biometrics to %s leaves main's key",
    async isStored => {
      const expectedKey = device.services.keyStore.biometricKey.slice();
      await manager.setBiometricKeyStored(session, isStored);
      expect(device.services.keyStore.biometricKey).toEqual(expectedKey);
    },
  );

  test('a wipe erases only the decoy', async () => {
    await manager.wipe(session, DECOY_PASSCODE);
    expect(device.erasedVaultIds).toEqual(['decoy']);
    expect(await readRecordIds(await device.setUp(NEW_PASSCODE))).toEqual([]);
    expect(await openRecordIds(MAIN_PASSCODE)).toEqual(['main-record']);
  });

  test('after a wipe, the main passcode in onboarding opens the main vault', async () => {
    await manager.wipe(session, DECOY_PASSCODE);
    expect(await readRecordIds(await device.setUp(MAIN_PASSCODE))).toEqual([
      'main-record',
    ]);
  });
});
