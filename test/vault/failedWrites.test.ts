import {
  DECOY_PASSCODE,
  MAIN_PASSCODE,
  NEW_PASSCODE,
  VaultHarness,
} from './vaultHarness';
import {
  applyCommand,
  getCrashModels,
  observeState,
  predictState,
  runCommand,
} from './vaultModel';

const BOTH_VAULTS = {
  main: { passcode: MAIN_PASSCODE, recordIds: ['main-record'] },
  decoy: { passcode: DECOY_PASSCODE, recordIds: ['decoy-record'] },
  setupVaultId: null,
};

async function prepareNewInstall() {
  return {
    model: { main: null, decoy: null, setupVaultId: 'main' },
    session: null,
  };
}

async function prepareOpenVault(device, vaultId) {
  await device.setUpBothVaults();
  return {
    model: BOTH_VAULTS,
    session: await device.unlock(BOTH_VAULTS[vaultId].passcode),
  };
}

async function prepareWipedVault(device, vaultId) {
  const { model, session } = await prepareOpenVault(device, vaultId);
  await runCommand(device, model, session, { kind: 'wipe' });
  return {
    model: applyCommand(model, vaultId, { kind: 'wipe' }),
    session: null,
  };
}

const CASES = [
  ['first setUp', 'main', 'setUp', prepareNewInstall],
  ...['main', 'decoy'].flatMap(vaultId => [
    ['setUp after a wipe', vaultId, 'setUp', prepareWipedVault],
    ...['save', 'change', 'set', 'clear', 'wipe'].map(kind => [
      kind,
      vaultId,
      kind,
      prepareOpenVault,
    ]),
  ]),
];

/** Onboarding hides both vaults, so it is finished to see what they hold. */
async function observeAfterSetup(device) {
  const state = await observeState(device);
  if (state !== 'needsSetup') {
    return [state];
  }
  await device.setUp(NEW_PASSCODE);
  return [state, await observeState(device)];
}

function predictAfterSetup(model) {
  const command = { kind: 'setUp', passcode: NEW_PASSCODE };
  const models = model.setupVaultId
    ? [model, applyCommand(model, model.setupVaultId, command)]
    : [model];
  return models.map(predictState);
}

describe.each(['crashAtWrite', 'failWrite'])('%s', injectFault => {
  test.each(CASES)(
    'at each write of %s in %s leaves the state from before or after',
    async (_name, vaultId, kind, prepare) => {
      const command = { kind, passcode: NEW_PASSCODE };
      for (let writeNumber = 1; ; writeNumber++) {
        const device = new VaultHarness();
        const { model, session } = await prepare(device, vaultId);
        device.services.faults[injectFault](writeNumber);
        const [outcome] = await Promise.allSettled([
          runCommand(device, model, session, command),
        ]);
        const { hasFailed } = device.services.faults;
        device.restart();

        const isReportedDone =
          outcome.status === 'fulfilled' && outcome.value?.status !== 'fault';
        const expectedModels = isReportedDone
          ? [applyCommand(model, vaultId, command)]
          : getCrashModels(model, vaultId, command);
        expect(expectedModels.map(predictAfterSetup)).toContainEqual(
          await observeAfterSetup(device),
        );
        if (!hasFailed) {
          expect([isReportedDone, writeNumber > 1]).toEqual([true, true]);
          return;
        }
      }
    },
  );
});

test.each([
  ['wipe', 'main'],
  ['clear', 'decoy'],
])(
  'the next launch finishes the clean-up of an interrupted %s',
  async (kind, erasedVaultId) => {
    const device = new VaultHarness();
    const { model, session } = await prepareOpenVault(device, 'main');
    // Writes 1 and 2 check the passcode, and write 3 erases the slot.
    device.services.faults.crashAtWrite(4);
    await runCommand(device, model, session, { kind });
    device.restart();
    device.erasedVaultIds.length = 0;

    await device.manager.getStatus();

    expect(device.erasedVaultIds).toEqual([erasedVaultId]);
    expect(
      device.runSql(`${erasedVaultId}/vault.sqlite`, 'SELECT * FROM records'),
    ).toEqual([]);
  },
);
