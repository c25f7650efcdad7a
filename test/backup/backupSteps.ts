import type { FakeServices } from '../fakes/createFakeServices';
import {
  enterPasscode,
  fillField,
  openTab,
  pressButton,
} from '../support/renderApp';
import { MAIN_PASSCODE } from '../support/setUpVault';
import { PASSPHRASE } from './backupHarness';

export async function openBackupScreen() {
  await openTab('Settings');
  await pressButton(/^Back up this vault/);
}

export async function startBackup(passcode = MAIN_PASSCODE) {
  await openBackupScreen();
  await enterPasscode(passcode);
}

export async function submitOwnPassphrase(
  passphrase = PASSPHRASE,
  repeated = passphrase,
) {
  await pressButton('Use my own passphrase');
  await fillField('Passphrase', passphrase);
  await fillField('Repeat passphrase', repeated);
  await pressButton('Create backup');
}

export async function pickBackup(services: FakeServices, bytes: Uint8Array) {
  services.pickers.nextFiles = [{ name: 'Clasp.clasp', bytes }];
  await pressButton('Restore a backup');
  await pressButton('Choose backup file');
}

export async function submitPassphrase(passphrase = PASSPHRASE) {
  await fillField('Passphrase', passphrase);
  await pressButton('Open backup');
}

/** Holds every file read until the returned function is called. */
export function pauseFileReads({ fileSystem }: FakeServices) {
  const { readBytes } = fileSystem;
  let resume = () => {};
  const resumed = new Promise<void>(resolve => (resume = resolve));
  fileSystem.readBytes = (...parameters) =>
    resumed.then(() => readBytes(...parameters));
  return resume;
}
