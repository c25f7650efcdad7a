import { screen, waitFor } from '@testing-library/react-native';

import {
  buildEveryRecord,
  createBackupFile,
} from '../../../test/backup/backupHarness';
import { pickBackup, submitPassphrase } from '../../../test/backup/backupSteps';
import {
  buildIdentityDocument,
  PDF_BYTES,
} from '../../../test/builders/buildDocuments';
import { listPlaintextFiles } from '../../../test/support/listPlaintextFiles';
import {
  openTab,
  press,
  pressButton,
  renderApp,
  renderLockedApp,
  renderUnlockedApp,
  restartApp,
  suspendApp,
} from '../../../test/support/renderApp';
import {
  choosePasscode,
  NEW_PASSCODE,
} from '../../../test/support/securitySteps';
import { readStoredVault } from '../../../test/support/setUpVault';
import {
  readPublishedLogins,
  toggleAutofill,
  waitForSnapshots,
} from '../../../test/support/snapshotSteps';

let bytes: Uint8Array;

beforeAll(async () => {
  bytes = await createBackupFile(buildEveryRecord);
});

async function pickInSettings(file = bytes) {
  const services = await renderUnlockedApp();
  await openTab('Settings');
  await pickBackup(services, file);
  return services;
}

async function confirmAfterFault() {
  const services = await renderLockedApp();
  services.keyStore.isDeviceSecretUnreadable = true;
  await restartApp(services);
  await pickBackup(services, bytes);
  services.faults.reset();
  await submitPassphrase();
  await pressButton('Continue');
  await pressButton('Erase and restore');
  return services;
}

test('shows what the backup holds before it writes anything', async () => {
  const services = await pickInSettings();
  services.faults.reset();
  await submitPassphrase();

  expect(await screen.findByLabelText('Wallet: 4')).toBeOnTheScreen();
  expect(screen.getByLabelText('Added: 12')).toBeOnTheScreen();
  expect(services.faults.writeCount).toBe(0);
});

test('a backup that does not fit on the phone names the cause', async () => {
  const services = await renderUnlockedApp();
  await openTab('Settings');
  services.pickers.nextFiles = [{ name: null, bytes, failure: 'storageFull' }];
  await pressButton('Restore a backup');
  await pressButton('Choose backup file');

  expect(await screen.findByText(/out of space/)).toBeOnTheScreen();
});

test('restored items appear in their tabs', async () => {
  await pickInSettings();
  await submitPassphrase();
  await pressButton('Restore');
  await pressButton('Done');
  await openTab('Notes');

  expect(await screen.findByText('Züge 🚆')).toBeOnTheScreen();
});

test('reminders follow a restore', async () => {
  const document = buildIdentityDocument({
    expiry: '2040-01-31',
    reminder: true,
  });
  const services = await renderUnlockedApp();
  await openTab('Settings');
  await press('switch', 'Expiry reminders');
  await pickBackup(services, await createBackupFile([document]));
  await submitPassphrase();
  await pressButton('Restore');

  await waitFor(async () =>
    expect(await services.notifications.listPending()).toHaveLength(3),
  );
});

test('the AutoFill snapshot follows a restore', async () => {
  const services = await renderUnlockedApp();
  await toggleAutofill();
  await pickBackup(services, bytes);
  await submitPassphrase();
  await pressButton('Restore');
  await screen.findByText('Backup restored');
  await waitForSnapshots();

  expect(await readPublishedLogins(services)).toHaveLength(1);
});

test('a wrong passphrase can be corrected', async () => {
  await pickInSettings();
  await submitPassphrase('not the passphrase');
  await screen.findByText(/doesn’t open this backup/);
  await submitPassphrase();

  expect(await screen.findByText('12 items found')).toBeOnTheScreen();
});

test('another kind of file is refused, and its copy removed', async () => {
  const services = await pickInSettings(PDF_BYTES);

  expect(await screen.findByText(/isn’t a Clasp backup/)).toBeOnTheScreen();
  await waitFor(() => expect(listPlaintextFiles(services)).toEqual([]));
});

test('a truncated backup is refused before the preview', async () => {
  await pickInSettings(bytes.subarray(0, -1));
  await submitPassphrase();

  expect(await screen.findByText(/is incomplete/)).toBeOnTheScreen();
});

test('a restore that lacked space can be tried again', async () => {
  const services = await pickInSettings();
  await submitPassphrase();
  services.faults.isDiskFull = true;
  await pressButton('Restore');
  await screen.findByText(/out of space/);
  services.faults.isDiskFull = false;
  await pressButton('Try again');

  expect(await screen.findByText('Backup restored')).toBeOnTheScreen();
});

test('onboarding restores into a vault with a new passcode', async () => {
  const services = await renderApp();
  await pickBackup(services, bytes);
  await submitPassphrase();
  await pressButton('Continue');
  await choosePasscode(NEW_PASSCODE);
  await pressButton('Done');
  await pressButton('Not now');

  const { records, fileIds } = await readStoredVault(services, NEW_PASSCODE);
  expect([records.length, fileIds.length]).toEqual([12, 5]);
  expect(listPlaintextFiles(services)).toEqual([]);
});

test('a backup left open in onboarding closes after a minute away', async () => {
  const services = await renderApp();
  await pickBackup(services, bytes);
  await submitPassphrase();
  await screen.findByText('12 items found');
  await suspendApp(services, 60_000);

  expect(await screen.findByText('Create my vault')).toBeOnTheScreen();
  await waitFor(() => expect(listPlaintextFiles(services)).toEqual([]));
});

test('an unreadable vault is not erased before the new passcode is chosen', async () => {
  const services = await confirmAfterFault();
  await screen.findByText('Choose a passcode');

  expect(services.faults.writeCount).toBe(0);
});

test('an unreadable vault is not erased when the backup would not fit', async () => {
  const services = await confirmAfterFault();
  services.faults.isDiskFull = true;
  await choosePasscode(NEW_PASSCODE);

  expect(await screen.findByText(/out of space/)).toBeOnTheScreen();
  expect(services.faults.writeCount).toBe(0);
});

test('a backup replaces a vault whose key is unreadable', async () => {
  const services = await confirmAfterFault();
  await choosePasscode(NEW_PASSCODE);
  await screen.findByText('Backup restored');

  const { records } = await readStoredVault(services, NEW_PASSCODE);
  expect(records).toHaveLength(12);
});
