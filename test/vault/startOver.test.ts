import { writeFileSync } from 'node:fs';

import {
  DECOY_PASSCODE,
  MAIN_PASSCODE,
  NEW_PASSCODE,
  PROMPT,
  readRecordIds,
  VaultHarness,
} from './vaultHarness';

const UNEXPECTED_ERROR = { status: 'fault', fault: 'unexpectedError' };

let device: VaultHarness;

beforeEach(async () => {
  device = new VaultHarness();
  const session = await device.setUpBothVaults();
  await device.manager.setBiometricKeyStored(session, true);
  await session.close();
});

function damageVault(vaultId: string) {
  writeFileSync(device.getPath(`${vaultId}/vault.sqlite`), 'x'.repeat(8192));
}

async function reachDamagedDecoy() {
  damageVault('decoy');
  await device.manager.unlockWithPasscode(DECOY_PASSCODE);
}

async function readMainRecordIds() {
  return readRecordIds(await device.setUp(MAIN_PASSCODE));
}

test('starting over from a damaged decoy keeps the main vault', async () => {
  await reachDamagedDecoy();
  await device.manager.startOver();
  expect(await device.manager.getStatus()).toEqual({ status: 'needsSetup' });
  expect(await readMainRecordIds()).toEqual(['main-record']);
});

test('a damaged decoy keeps the main vault although the key store then fails', async () => {
  await reachDamagedDecoy();
  device.services.keyStore.isDeviceSecretUnreadable = true;
  await expect(device.manager.startOver()).rejects.toThrow();
  device.services.keyStore.isDeviceSecretUnreadable = false;
  expect(await readMainRecordIds()).toEqual(['main-record']);
});

test('a status check does not widen the start-over of a damaged decoy', async () => {
  await reachDamagedDecoy();
  await device.manager.getStatus();
  device.services.keyStore.isDeviceSecretUnreadable = true;
  await Promise.allSettled([device.manager.startOver()]);
  device.services.keyStore.isDeviceSecretUnreadable = false;
  expect(await readMainRecordIds()).toEqual(['main-record']);
});

test('starting over from a damaged main vault keeps the decoy', async () => {
  damageVault('main');
  await device.manager.unlockWithPasscode(MAIN_PASSCODE);
  await device.manager.startOver();
  await device.setUp(NEW_PASSCODE);
  const decoy = await device.unlock(DECOY_PASSCODE);
  expect(await readRecordIds(decoy)).toEqual(['decoy-record']);
});

test('starting over after a decoy unlock does not erase a damaged main vault', async () => {
  damageVault('main');
  await device.manager.unlockWithPasscode(MAIN_PASSCODE);
  await device.unlock(DECOY_PASSCODE);
  device.services.faults.reset();
  await device.manager.startOver();
  expect(device.services.faults.writeCount).toBe(0);
});

test('biometrics fall back to the passcode for a damaged vault', async () => {
  damageVault('main');
  expect(await device.manager.unlockWithBiometrics(PROMPT)).toEqual({
    status: 'unavailable',
  });
});

test('starting over erases nothing once the device secret is readable again', async () => {
  device.services.keyStore.isDeviceSecretUnreadable = true;
  await device.manager.getStatus();
  device.services.keyStore.isDeviceSecretUnreadable = false;
  await device.manager.startOver();
  expect(await readMainRecordIds()).toEqual(['main-record']);
});

test('starting over erases an install whose header is damaged', async () => {
  writeFileSync(device.getPath('header.sqlite'), 'x'.repeat(8192));
  await device.manager.startOver();
  expect(await readMainRecordIds()).toEqual([]);
});

test('a failed key derivation is not reported as damage', async () => {
  jest
    .spyOn(device.services.crypto, 'deriveArgon2id')
    .mockRejectedValueOnce(new Error('memory allocation failure'));
  expect(await device.manager.unlockWithPasscode(MAIN_PASSCODE)).toEqual(
    UNEXPECTED_ERROR,
  );
});

test.each(['database is locked', 'disk I/O error'])(
  '“%s” is not reported as damage',
  async message => {
    jest
      .spyOn(device.services.databases, 'open')
      .mockRejectedValueOnce(new Error(message));
    expect(await device.manager.getStatus()).toEqual(UNEXPECTED_ERROR);
  },
);
