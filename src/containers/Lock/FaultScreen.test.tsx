import { writeFileSync } from 'node:fs';

import Sqlite from 'better-sqlite3';
import { screen } from '@testing-library/react-native';

import {
  enterPasscode,
  pressButton,
  renderLockedApp,
  restartApp,
  unlockApp,
} from '../../../test/support/renderApp';
import {
  completeOnboarding,
  findHome,
  NEW_PASSCODE,
} from '../../../test/support/securitySteps';
import { MAIN_PASSCODE } from '../../../test/support/setUpVault';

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

test('a vault that is unreadable at unlock offers to start over', async () => {
  const { fileSystem } = await renderLockedApp();
  writeFileSync(
    `${fileSystem.dataDirectory}/main/vault.sqlite`,
    'x'.repeat(8192),
  );
  await enterPasscode(MAIN_PASSCODE);
  await screen.findByText('Your vault can’t be read');
  await startOver();

  expect(await screen.findByText('Create my vault')).toBeOnTheScreen();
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
