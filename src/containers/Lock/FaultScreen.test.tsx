import { writeFileSync } from 'node:fs';

import Sqlite from 'better-sqlite3';
import { screen } from '@testing-library/react-native';

import {
  buildEveryRecord,
  createBackupFile,
} from '../../../test/backup/backupHarness';
import { pickBackup, submitPassphrase } from '../../../test/backup/backupSteps';
import { buildNote } from '../../../test/builders/buildNote';
import {
  enterPasscode,
  pressButton,
  renderLockedApp,
  restartApp,
  unlockApp,
} from '../../../test/support/renderApp';
import {
  choosePasscode,
  completeOnboarding,
  findHome,
  NEW_PASSCODE,
} from '../../../test/support/securitySteps';
import {
  DECOY_PASSCODE,
  MAIN_PASSCODE,
  readStoredVault,
} from '../../../test/support/setUpVault';

async function renderUnreadableKey() {
  const services = await renderLockedApp();
  services.keyStore.isDeviceSecretUnreadable = true;
  await restartApp(services);
  await screen.findByText('Clasp can’t reach its key');
  return services;
}

async function startOver() {
  await pressButton('Start over');
  await pressButton('Erase everything');
}

test('“Try again” leads to the vault once its key is readable', async () => {
  const services = await renderUnreadableKey();
  services.keyStore.isDeviceSecretUnreadable = false;
  await pressButton('Try again');
  await unlockApp();

  expect(await findHome()).toBeOnTheScreen();
});

test('“Try again” says when the fault remains', async () => {
  await renderUnreadableKey();
  await pressButton('Try again');

  expect(await screen.findByText('That didn’t help yet.')).toBeOnTheScreen();
});

test('“Start over” erases nothing until it is confirmed', async () => {
  const services = await renderUnreadableKey();
  services.faults.reset();
  await pressButton('Start over');
  await pressButton('Cancel');

  expect(services.faults.writeCount).toBe(0);
});

test('a confirmed start-over leads to a new vault', async () => {
  await renderUnreadableKey();
  await startOver();
  await completeOnboarding(NEW_PASSCODE);

  expect(await findHome()).toBeOnTheScreen();
});

test('a failed start-over is reported', async () => {
  const services = await renderUnreadableKey();
  services.faults.failWrite(1);
  await startOver();

  expect(await screen.findByText(/That didn’t work/)).toBeOnTheScreen();
});

async function renderDamagedVault(vaultId: string, passcode: string) {
  const services = await renderLockedApp({
    records: [buildNote()],
    hasDecoy: true,
  });
  writeFileSync(
    `${services.fileSystem.dataDirectory}/${vaultId}/vault.sqlite`,
    'x'.repeat(8192),
  );
  await enterPasscode(passcode);
  await screen.findByText('Your vault is damaged');
  return services;
}

test('a vault that is unreadable at unlock offers to start over', async () => {
  await renderDamagedVault('main', MAIN_PASSCODE);
  await startOver();

  expect(await screen.findByText('Create my vault')).toBeOnTheScreen();
});

test('a backup replaces a damaged vault', async () => {
  const bytes = await createBackupFile(buildEveryRecord);
  const services = await renderDamagedVault('main', MAIN_PASSCODE);
  await pickBackup(services, bytes);
  await submitPassphrase();
  await pressButton('Continue');
  await pressButton('Erase and restore');
  await choosePasscode(NEW_PASSCODE);

  expect(await screen.findByText('Backup restored')).toBeOnTheScreen();
});

test('starting over from a damaged decoy keeps the main vault', async () => {
  const services = await renderDamagedVault('decoy', DECOY_PASSCODE);
  await startOver();
  await completeOnboarding(NEW_PASSCODE);

  expect((await readStoredVault(services)).records).toHaveLength(1);
});

test('damage that shows only while the vault loads offers to start over', async () => {
  const { fileSystem } = await renderLockedApp();
  const vault = new Sqlite(`${fileSystem.dataDirectory}/main/vault.sqlite`);
  vault.exec('DROP TABLE entries');
  vault.close();
  await enterPasscode(MAIN_PASSCODE);
  await startOver();

  expect(await screen.findByText('Create my vault')).toBeOnTheScreen();
});

test('a transient error while the vault loads never offers to erase', async () => {
  const { fileSystem } = await renderLockedApp();
  const listDirectory = fileSystem.listDirectory.bind(fileSystem);
  jest
    .spyOn(fileSystem, 'listDirectory')
    .mockImplementation(path =>
      path.endsWith('/files')
        ? Promise.reject(new Error('EIO'))
        : listDirectory(path),
    );
  await enterPasscode(MAIN_PASSCODE);
  await screen.findByText('Clasp couldn’t finish that');

  expect(screen.queryByText('Start over')).toBeNull();
});

test('a newer format asks for an update and never offers to erase', async () => {
  const services = await renderLockedApp();
  const header = new Sqlite(
    `${services.fileSystem.dataDirectory}/header.sqlite`,
  );
  header.pragma('user_version = 2');
  header.close();
  await restartApp(services);

  expect(await screen.findByText('Clasp needs an update')).toBeOnTheScreen();
  expect(screen.queryByText('Start over')).toBeNull();
});

test('a full disk is explained, and the vault opens once there is space', async () => {
  const services = await renderLockedApp();
  services.faults.isDiskFull = true;
  await enterPasscode(MAIN_PASSCODE);
  await screen.findByText('Your phone is out of space');
  services.faults.isDiskFull = false;
  await pressButton('Try again');
  await unlockApp();

  expect(await findHome()).toBeOnTheScreen();
});
