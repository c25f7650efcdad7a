import fc from 'fast-check';

import {
  DECOY_PASSCODE,
  HOUR_MS,
  MAIN_PASSCODE,
  MINUTE_MS,
  NEW_PASSCODE,
  readRecordIds,
  VaultHarness,
  WRONG_PASSCODE,
} from './vaultHarness';
import {
  applyCommand,
  findOpenedVaultId,
  getCrashModels,
  observeState,
  PASSCODES,
  predictState,
  runCommand,
} from './vaultModel';

const SETTINGS = { seed: 20260615, numRuns: 25 };
const VAULT_COMMANDS = ['save', 'change', 'set', 'clear', 'wipe'];

const crashWriteNumber = fc.option(fc.integer({ min: 1, max: 9 }), { freq: 2 });

/** Steps of someone who is given the decoy's passcode. */
function generateCoercerSteps(newPasscodes) {
  const step = fc.record({
    kind: fc.constantFrom(
      ...VAULT_COMMANDS,
      'unlock',
      'unlock',
      'guess',
      'guess',
      'guess',
      'wait',
      'reboot',
    ),
    passcode: fc.constantFrom(...newPasscodes),
    durationMs: fc.constantFrom(1000, MINUTE_MS - 1, MINUTE_MS, HOUR_MS),
    crashWriteNumber,
  });
  return fc.array(step, { minLength: 30, maxLength: 60 });
}

async function runCoercerSteps(device, steps) {
  const { clock, faults } = device.services;
  let passcode = DECOY_PASSCODE;
  let session = null;

  async function runStep(step) {
    const { manager } = device;
    if (step.kind === 'wait') {
      return clock.advance(step.durationMs);
    }
    if (step.kind === 'reboot') {
      return clock.reboot();
    }
    if ((await manager.getStatus()).status === 'needsSetup') {
      passcode = step.passcode;
      return manager.setUp(passcode);
    }
    if (step.kind === 'guess') {
      return manager.unlockWithPasscode(WRONG_PASSCODE);
    }
    if (step.kind === 'unlock' || !session) {
      return manager.unlockWithPasscode(passcode);
    }
    const model = { decoy: { passcode, recordIds: [] } };
    const result = await runCommand(device, model, session, step);
    if (step.kind === 'change' && result.status === 'success') {
      passcode = step.passcode;
    }
    return result;
  }

  for (const step of steps) {
    faults.crashAtWrite(step.crashWriteNumber ?? Infinity);
    const [{ value }] = await Promise.allSettled([runStep(step)]);
    // Choosing the real passcode opens main, and that is no longer the decoy.
    if (value?.session) {
      session = value.session.vaultId === 'decoy' ? value.session : null;
    }
    if (faults.hasFailed || step.kind === 'reboot' || session?.signal.aborted) {
      await session?.close();
      session = null;
      device.restart();
    }
  }
  device.restart();
}

/** Records the time of each try at main's slot, seen as its key derivation. */
function recordMainGuesses({ services: { clock, crypto } }) {
  const guessTimesMs = [];
  const { deriveHkdf } = crypto;
  crypto.deriveHkdf = (keyMaterial, salt, info) => {
    if (Buffer.from(info).toString() === 'main') {
      guessTimesMs.push(clock.getTimeMs());
    }
    return deriveHkdf(keyMaterial, salt, info);
  };
  return guessTimesMs;
}

function getPlainLockoutMs(failedAttempts) {
  return failedAttempts < 5
    ? 0
    : Math.min(MINUTE_MS * 2 ** (failedAttempts - 5), HOUR_MS);
}

test('the decoy passcode gives no more guesses at main than the plain backoff', async () => {
  let lockedRunCount = 0;
  const property = fc.asyncProperty(
    generateCoercerSteps([DECOY_PASSCODE, NEW_PASSCODE]),
    async steps => {
      const device = new VaultHarness();
      await (await device.setUpBothVaults()).close();
      const guessTimesMs = recordMainGuesses(device);

      await runCoercerSteps(device, steps);

      for (let index = 1; index < guessTimesMs.length; index++) {
        expect(
          guessTimesMs[index] - guessTimesMs[index - 1],
        ).toBeGreaterThanOrEqual(getPlainLockoutMs(index));
      }
      lockedRunCount += guessTimesMs.length > 5 ? 1 : 0;
    },
  );
  await fc.assert(property, SETTINGS);
  expect(lockedRunCount).toBeGreaterThan(5);
});

test("nothing in the decoy changes main's data, and its passcode opens it after the lock", async () => {
  const property = fc.asyncProperty(
    generateCoercerSteps(PASSCODES),
    async steps => {
      const device = new VaultHarness();
      const main = await device.setUpBothVaults();
      await main.files.writeBytes(Uint8Array.of(1));
      await device.manager.setBiometricKeyStored(main, true);
      await main.close();
      const readMainData = () => [
        device.readFiles('main'),
        device.services.keyStore.biometricKey,
      ];
      const expectedData = readMainData();
      device.erasedVaultIds.length = 0;

      await runCoercerSteps(device, steps);

      expect(readMainData()).toEqual(expectedData);
      expect(device.erasedVaultIds).not.toContain('main');
      // The launch restarts a lock from before a reboot.
      await device.manager.getStatus();
      device.services.clock.advance(HOUR_MS);
      const { status } = await device.manager.getStatus();
      const session = await (status === 'needsSetup'
        ? device.setUp(MAIN_PASSCODE)
        : device.unlock(MAIN_PASSCODE));
      expect(await readRecordIds(session)).toEqual(['main-record']);
    },
  );
  await fc.assert(property, SETTINGS);
});

test('any sequence of operations and crashes leaves a state that the model allows', async () => {
  const step = fc.record({
    kind: fc.constantFrom(...VAULT_COMMANDS, 'save', 'set'),
    passcode: fc.constantFrom(...PASSCODES),
    vaultId: fc.constantFrom('main', 'decoy'),
    crashWriteNumber,
  });

  /** Returns the models that the step may leave. */
  async function runStep(device, model, step) {
    device.services.clock.advance(HOUR_MS);
    const { passcode } = model[step.vaultId] ?? model.main ?? {};
    const session = model.setupVaultId ? null : await device.unlock(passcode);
    const vaultId = model.setupVaultId ?? findOpenedVaultId(model, passcode);
    device.services.faults.crashAtWrite(step.crashWriteNumber ?? Infinity);
    await Promise.allSettled([runCommand(device, model, session, step)]);
    const { hasFailed } = device.services.faults;
    await session?.close();
    device.restart();
    return hasFailed
      ? getCrashModels(model, vaultId, step)
      : [applyCommand(model, vaultId, step)];
  }

  const property = fc.asyncProperty(
    fc.array(step, { minLength: 8, maxLength: 14 }),
    async steps => {
      const device = new VaultHarness();
      let models = [{ main: null, decoy: null, setupVaultId: 'main' }];
      for (const step of steps) {
        models = await runStep(device, models[0], step);
        const state = await observeState(device);
        expect(models.map(predictState)).toContainEqual(state);
        const stateKey = JSON.stringify(state);
        models = models.filter(
          model => JSON.stringify(predictState(model)) === stateKey,
        );
        // A decoy that shares main's passcode can't be seen, so what a crash
        // left of it is unknown and the run ends.
        if (new Set(models.map(model => JSON.stringify(model))).size > 1) {
          return;
        }
      }
    },
  );
  await fc.assert(property, SETTINGS);
});
