import { cpSync, rmSync, writeFileSync } from 'node:fs';

import { CancelledError } from '../../src/core/errors';
import {
  getSession,
  MAIN_PASSCODE,
  NEW_PASSCODE,
  PROMPT,
  readRecordIds,
  VaultHarness,
  WRONG_PASSCODE,
} from './vaultHarness';

const REJECTED = { status: 'rejected', lockoutSeconds: 0 };
const createFault = fault => ({ status: 'fault', fault });

let device;
beforeEach(() => {
  device = new VaultHarness();
});

async function setUpWithRecord() {
  const session = await device.setUp();
  await session.commit({ putRecords: [{ id: 'a' }] });
  return session;
}

describe('set-up', () => {
  test('is needed on a new install', async () => {
    expect(await device.manager.getStatus()).toEqual({ status: 'needsSetup' });
  });

  test('leaves a vault that the passcode opens after a restart', async () => {
    await setUpWithRecord();
    device.restart();
    expect(await readRecordIds(await device.unlock())).toEqual(['a']);
  });

  test('erases nothing when it is called again', async () => {
    await setUpWithRecord();
    expect(await device.manager.setUp(NEW_PASSCODE)).toEqual(REJECTED);
    expect(await readRecordIds(await device.unlock())).toEqual(['a']);
  });

  test.each(['12345', '1234567', '12345a', '123456\n'])(
    'refuses the passcode %j',
    async passcode => {
      await expect(device.manager.setUp(passcode)).rejects.toThrow(
        '6 ASCII digits',
      );
    },
  );

  test("keeps an earlier install's device secret", async () => {
    device.services.keyStore.deviceSecret = new Uint8Array(32).fill(7);
    await device.setUp();
    expect(device.services.keyStore.deviceSecret).toEqual(
      new Uint8Array(32).fill(7),
    );
  });

  test("deletes an earlier install's biometric key", async () => {
    device.services.keyStore.biometricKey = new Uint8Array(32);
    await device.setUp();
    expect(device.services.keyStore.biometricKey).toBeNull();
  });
});

describe('passcode', () => {
  test('a wrong one is rejected', async () => {
    await device.setUp();
    expect(await device.failUnlock()).toEqual(REJECTED);
  });

  test('a double tap leaves one open session', async () => {
    await device.setUp();
    const sessions = await Promise.all([device.unlock(), device.unlock()]);
    expect(sessions.map(session => session.signal.aborted)).toEqual([
      true,
      false,
    ]);
  });

  test('a change replaces the old one and keeps the records', async () => {
    const session = await setUpWithRecord();
    await device.manager.changePasscode(session, MAIN_PASSCODE, NEW_PASSCODE);
    expect(await device.manager.unlockWithPasscode(MAIN_PASSCODE)).toEqual(
      REJECTED,
    );
    expect(await readRecordIds(await device.unlock(NEW_PASSCODE))).toEqual([
      'a',
    ]);
  });

  test('a change leaves no copy of the old key slot', async () => {
    const session = await device.setUp();
    const [{ slot }] = device.runSql(
      'header.sqlite',
      "SELECT wrapped_data_key AS slot FROM key_slots WHERE vault_id = 'main'",
    );
    await device.manager.changePasscode(session, MAIN_PASSCODE, NEW_PASSCODE);
    expect(
      Object.values(device.readFiles())
        .join()
        .includes(slot.toString('latin1')),
    ).toBe(false);
  });

  test('a change needs the current one', async () => {
    const session = await device.setUp();
    expect(
      await device.manager.changePasscode(
        session,
        WRONG_PASSCODE,
        NEW_PASSCODE,
      ),
    ).toEqual(REJECTED);
  });

  test('a closed session cannot check it', async () => {
    const session = await device.setUp();
    await session.close();
    await expect(
      device.manager.verifyPasscode(session, MAIN_PASSCODE),
    ).rejects.toThrow(CancelledError);
  });
});

describe('biometrics', () => {
  let session;
  beforeEach(async () => {
    session = await setUpWithRecord();
    await device.manager.setBiometricKeyStored(session, true);
  });

  const unlockWithBiometrics = () =>
    device.manager.unlockWithBiometrics(PROMPT);

  test('open the main vault', async () => {
    expect(
      await readRecordIds(getSession(await unlockWithBiometrics())),
    ).toEqual(['a']);
  });

  test.each(['cancelled', 'lockedOut'])('report a %s prompt', async status => {
    device.services.keyStore.promptResult = status;
    expect(await unlockWithBiometrics()).toEqual({ status });
  });

  test('are unavailable once turned off', async () => {
    await device.manager.setBiometricKeyStored(session, false);
    expect(await unlockWithBiometrics()).toEqual({ status: 'unavailable' });
  });

  test('are unavailable after a new enrolment', async () => {
    device.services.keyStore.invalidateBiometricKey();
    expect(await unlockWithBiometrics()).toEqual({ status: 'unavailable' });
  });

  test("are unavailable with another vault's key", async () => {
    device.services.keyStore.biometricKey = new Uint8Array(32);
    expect(await unlockWithBiometrics()).toEqual({ status: 'unavailable' });
  });

  test('work on a full disk', async () => {
    await device.failUnlock();
    device.services.faults.isDiskFull = true;
    expect(await unlockWithBiometrics()).toMatchObject({ status: 'success' });
  });
});

describe('device secret', () => {
  beforeEach(setUpWithRecord);

  test.each([
    ['no device secret', null, createFault('deviceKeyUnreadable')],
    ['another device secret', new Uint8Array(32), REJECTED],
  ])(
    'copied files and the right passcode open nothing with %s',
    async (_name, deviceSecret, expected) => {
      const other = new VaultHarness();
      other.services.keyStore.deviceSecret = deviceSecret;
      cpSync(device.getPath(''), other.getPath(''), { recursive: true });
      expect(await other.manager.unlockWithPasscode(MAIN_PASSCODE)).toEqual(
        expected,
      );
    },
  );

  test('a missing one is a fault, and set-up does not replace it', async () => {
    device.services.keyStore.deviceSecret = null;
    expect(await device.manager.getStatus()).toEqual(
      createFault('deviceKeyUnreadable'),
    );
    await device.manager.setUp(MAIN_PASSCODE);
    expect(device.services.keyStore.deviceSecret).toBeNull();
  });

  test('a failed read is not a failed attempt', async () => {
    device.services.keyStore.isDeviceSecretUnreadable = true;
    await device.failUnlock(6);
    device.services.keyStore.isDeviceSecretUnreadable = false;
    expect(await readRecordIds(await device.unlock())).toEqual(['a']);
  });

  test('starting over erases both vaults and allows a new set-up', async () => {
    device.services.keyStore.isDeviceSecretUnreadable = true;
    await device.manager.startOver();
    expect(await device.manager.getStatus()).toEqual({ status: 'needsSetup' });
    expect(await readRecordIds(await device.setUp())).toEqual([]);
  });
});

describe('stored databases', () => {
  beforeEach(async () => {
    await (await setUpWithRecord()).close();
  });

  const unlock = () => device.manager.unlockWithPasscode(MAIN_PASSCODE);

  test.each([
    ['header.sqlite', ''],
    ['main/vault.sqlite', 'main'],
  ])('a newer %s is refused and left unchanged', async (path, directory) => {
    device.runSql(path, 'PRAGMA user_version = 2');
    const expectedFiles = device.readFiles(directory);
    await device.manager.getStatus();
    expect(await unlock()).toEqual(createFault('newerFormat'));
    expect(device.readFiles(directory)).toEqual(expectedFiles);
  });

  describe.each([
    ['missing', path => rmSync(path)],
    ['empty', path => writeFileSync(path, '')],
    ['overwritten', path => writeFileSync(path, 'x'.repeat(8192))],
  ])('%s', (_name, damageFile) => {
    test('vault database is a fault, not an empty vault', async () => {
      damageFile(device.getPath('main/vault.sqlite'));
      expect(await unlock()).toEqual(createFault('vaultDamaged'));
    });

    test('header is a fault, not onboarding', async () => {
      damageFile(device.getPath('header.sqlite'));
      expect(await device.manager.getStatus()).toEqual(
        createFault('storageUnreadable'),
      );
    });
  });

  test('no key is derived when the failure cannot be committed', async () => {
    const deriveArgon2id = jest.spyOn(device.services.crypto, 'deriveArgon2id');
    device.services.faults.isDiskFull = true;
    expect(await unlock()).toEqual(createFault('storageFull'));
    expect(deriveArgon2id).not.toHaveBeenCalled();
  });
});
