import {
  DECOY_PASSCODE,
  HOUR_MS,
  MAIN_PASSCODE,
  MINUTE_MS,
  PROMPT,
  VaultHarness,
  WRONG_PASSCODE,
} from './vaultHarness';

let device, clock, session;
beforeEach(async () => {
  device = new VaultHarness();
  clock = device.services.clock;
  session = await device.setUpBothVaults();
  await device.manager.setBiometricKeyStored(session, true);
});

const getLockoutSeconds = async () =>
  (await device.manager.getStatus()).lockoutSeconds;

test('failure 5 locks for a minute, and later ones double it up to an hour', async () => {
  const lockouts = [];
  for (let attempt = 1; attempt <= 12; attempt++) {
    const { lockoutSeconds } = await device.failUnlock();
    lockouts.push(lockoutSeconds);
    clock.advance(lockoutSeconds * 1000);
  }
  expect(lockouts).toEqual([
    0, 0, 0, 0, 60, 120, 240, 480, 960, 1920, 3600, 3600,
  ]);
});

test('attempts sent at the same time are all counted', async () => {
  const results = await Promise.all(
    Array.from({ length: 5 }, () => device.failUnlock()),
  );
  expect(results.map(result => result.lockoutSeconds)).toEqual([
    0, 0, 0, 0, 60,
  ]);
});

test.each([
  ['the main passcode', () => device.unlock()],
  ['the decoy passcode', () => device.unlock(DECOY_PASSCODE)],
  ['biometrics', () => device.manager.unlockWithBiometrics(PROMPT)],
])('an unlock with %s resets the visible count', async (_name, unlock) => {
  await device.failUnlock(4);
  await unlock();
  expect(await device.failUnlock(4)).toMatchObject({ lockoutSeconds: 0 });
});

test('an attempt that is killed during key derivation still counts', async () => {
  await device.failUnlock(4);
  device.services.faults.crashAtWrite(2);
  await device.manager.unlockWithPasscode(MAIN_PASSCODE);
  device.restart();
  expect(await getLockoutSeconds()).toBe(60);
});

test('a passcode check in settings counts too', async () => {
  await device.failUnlock(4);
  expect(await device.manager.verifyPasscode(session, WRONG_PASSCODE)).toEqual({
    status: 'rejected',
    lockoutSeconds: 60,
  });
});

describe('20 seconds into a lockout', () => {
  const REJECTED = { status: 'rejected', lockoutSeconds: 40 };

  beforeEach(async () => {
    await device.failUnlock(5);
    clock.advance(20_000);
  });

  test.each([MAIN_PASSCODE, DECOY_PASSCODE, WRONG_PASSCODE])(
    '%s is rejected without extending it',
    async passcode => {
      expect(await device.manager.unlockWithPasscode(passcode)).toEqual(
        REJECTED,
      );
    },
  );

  test('biometrics are rejected without a prompt', async () => {
    expect(await device.manager.unlockWithBiometrics(PROMPT)).toEqual(REJECTED);
    expect(device.services.keyStore.promptCount).toBe(0);
  });

  test('a restart keeps it', async () => {
    device.restart();
    expect(await getLockoutSeconds()).toBe(40);
  });

  test.each([HOUR_MS, -HOUR_MS])(
    'moving the date by %d ms changes nothing',
    async offsetMs => {
      clock.setTimeMs(clock.getTimeMs() + offsetMs);
      expect(await getLockoutSeconds()).toBe(40);
    },
  );

  test('a reboot starts it again in full, once', async () => {
    clock.reboot();
    expect(await getLockoutSeconds()).toBe(60);
    clock.advance(15_000);
    expect(await getLockoutSeconds()).toBe(45);
  });

  test('a reboot after it has ended does not bring it back', async () => {
    clock.advance(MINUTE_MS);
    await device.manager.getStatus();
    clock.reboot();
    expect(await getLockoutSeconds()).toBe(0);
  });
});

test('decoy unlocks never lock the main vault', async () => {
  for (let count = 0; count < 8; count++) {
    await device.unlock(DECOY_PASSCODE);
  }
  expect((await device.unlock()).vaultId).toBe('main');
});

describe('after five failures with a decoy unlock between them', () => {
  beforeEach(async () => {
    await device.failUnlock(4);
    await device.unlock(DECOY_PASSCODE);
    await device.failUnlock();
  });

  test('the main passcode is treated as wrong, with no countdown', async () => {
    expect(await device.manager.unlockWithPasscode(MAIN_PASSCODE)).toEqual({
      status: 'rejected',
      lockoutSeconds: 0,
    });
  });

  test('the main passcode works once its lock has ended', async () => {
    clock.advance(MINUTE_MS);
    expect((await device.unlock()).vaultId).toBe('main');
  });

  test('biometrics still open the main vault', async () => {
    expect(await device.manager.unlockWithBiometrics(PROMPT)).toMatchObject({
      session: { vaultId: 'main' },
    });
  });
});
