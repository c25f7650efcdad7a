import { act, screen, waitFor } from '@testing-library/react-native';

import {
  damageRecord,
  listUnsavedBackups,
} from '../../../test/backup/backupHarness';
import {
  openBackupScreen,
  pauseFileReads,
  startBackup,
  submitOwnPassphrase,
} from '../../../test/backup/backupSteps';
import { buildVaultFile } from '../../../test/builders/buildDocuments';
import { buildNote } from '../../../test/builders/buildNote';
import {
  fillField,
  findLockScreen,
  lockApp,
  pressButton,
  renderLockedApp,
  renderUnlockedApp,
  suspendApp,
  unlockApp,
} from '../../../test/support/renderApp';
import {
  setBiometricsSwitch,
  WRONG_PASSCODE,
  WRONG_PASSCODE_MESSAGE,
} from '../../../test/support/securitySteps';
import {
  DECOY_PASSCODE,
  MAIN_PASSCODE,
} from '../../../test/support/setUpVault';

const LOCK_DELAY_MS = 61_000;
const DIALOG_LOCK_DELAY_MS = 10 * 60_000;
const PASSCODES = [
  ['main vault', MAIN_PASSCODE],
  ['decoy', DECOY_PASSCODE],
];

async function readGeneratedPassphrase(): Promise<string> {
  const { props } = await screen.findByLabelText(/^Passphrase: /);
  return props['aria-label'].replace(/^Passphrase:| /g, '');
}

async function renderWithBiometrics(passcode: string) {
  const services = await renderUnlockedApp({ hasDecoy: true });
  await setBiometricsSwitch(true);
  await lockApp();
  await unlockApp(passcode);
  await openBackupScreen();
  return services;
}

async function renderReadyBackup() {
  const services = await renderUnlockedApp();
  await startBackup();
  await submitOwnPassphrase();
  await screen.findByText('Your backup is ready');
  return services;
}

test('a generated passphrase, typed back loosely, saves a backup', async () => {
  const services = await renderUnlockedApp({ records: [buildNote()] });
  await startBackup();
  const passphrase = await readGeneratedPassphrase();
  await pressButton('I’ve written it down');
  await fillField('Passphrase', passphrase.toLowerCase().replace(/-/g, ' '));
  await pressButton('Create backup');
  await pressButton('Save backup');

  expect(await screen.findByText('Backup saved')).toBeOnTheScreen();
  expect(services.pickers.savedFiles).toMatchObject([
    { name: expect.stringMatching(/^Clasp-\d{4}-\d\d-\d\d\.clasp$/) },
  ]);
});

test('the row shows when the last backup was saved', async () => {
  await renderReadyBackup();
  await pressButton('Save backup');
  await pressButton('Done');

  expect(
    await screen.findByText(/^Last saved \d+ \w+ \d{4}$/),
  ).toBeOnTheScreen();
});

test('a cancelled save dialog does not count as a backup', async () => {
  const services = await renderReadyBackup();
  services.pickers.saveResult = 'cancelled';
  await pressButton('Save backup');
  await pressButton('Back');

  expect(await screen.findByText('No backup saved yet')).toBeOnTheScreen();
});

test('leaving an unsaved backup removes its file', async () => {
  const services = await renderReadyBackup();
  await pressButton('Back');

  await waitFor(() => expect(listUnsavedBackups(services)).toEqual([]));
});

test('a lock while the save dialog is open does not stop the save', async () => {
  const services = await renderReadyBackup();
  let closeDialog;
  services.pickers.onOpen = () =>
    new Promise(resolve => (closeDialog = resolve));
  await pressButton('Save backup');
  await suspendApp(services, DIALOG_LOCK_DELAY_MS);
  await findLockScreen();

  closeDialog();

  await waitFor(() => expect(services.pickers.savedFiles).toHaveLength(1));
});

test('a wrong passcode does not start a backup', async () => {
  await renderUnlockedApp();
  await startBackup(WRONG_PASSCODE);

  expect(await screen.findByText(WRONG_PASSCODE_MESSAGE)).toBeOnTheScreen();
});

test.each(PASSCODES)(
  'a biometric replaces the passcode in the %s',
  async (_, passcode) => {
    await renderWithBiometrics(passcode);
    await pressButton('Use Face ID');

    expect(
      await screen.findByText('Write down this passphrase'),
    ).toBeOnTheScreen();
  },
);

test.each(PASSCODES)(
  'a later enrolment does not pass in the %s',
  async (_, passcode) => {
    const services = await renderWithBiometrics(passcode);
    services.keyStore.invalidateBiometricKey();
    await pressButton('Use Face ID');

    expect(await screen.findByText(/passcode is needed/)).toBeOnTheScreen();
  },
);

test.each(PASSCODES)(
  'the key of an earlier vault does not pass in the %s',
  async (_, passcode) => {
    const services = await renderWithBiometrics(passcode);
    services.keyStore.biometricKey = new Uint8Array(32).fill(1);
    await pressButton('Use Face ID');

    expect(await screen.findByText(/passcode is needed/)).toBeOnTheScreen();
  },
);

test('a lock does not replace the generated passphrase', async () => {
  const services = await renderUnlockedApp();
  await startBackup();
  const passphrase = await readGeneratedPassphrase();
  await suspendApp(services, LOCK_DELAY_MS);
  await unlockApp();
  await startBackup();

  expect(await readGeneratedPassphrase()).toBe(passphrase);
});

test('the backup after a saved one gets a new passphrase', async () => {
  await renderUnlockedApp();
  await startBackup();
  const passphrase = await readGeneratedPassphrase();
  await submitOwnPassphrase();
  await pressButton('Save backup');
  await pressButton('Done');
  await startBackup();

  expect(await readGeneratedPassphrase()).not.toBe(passphrase);
});

test('a generated passphrase that is typed back wrongly is refused', async () => {
  await renderUnlockedApp();
  await startBackup();
  await pressButton('I’ve written it down');
  await fillField('Passphrase', 'ACDE-FHJK-MNPQ-RTWX-Y346');
  await pressButton('Create backup');

  expect(await screen.findByText(/That doesn’t match/)).toBeOnTheScreen();
});

test.each([
  ['eleven char', 'eleven char', 'Use at least 12 characters.'],
  ['twelve chars', 'twelve chats', 'Those passphrases don’t match.'],
])('“%s” repeated as “%s” is refused', async (typed, repeated, message) => {
  await renderUnlockedApp();
  await startBackup();
  await submitOwnPassphrase(typed, repeated);

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('damaged items and files are reported', async () => {
  const note = buildNote();
  const services = await renderLockedApp({
    records: [note, buildVaultFile({ name: 'Lease.pdf' })],
  });
  damageRecord(services, note.id);
  await unlockApp();
  await startBackup();
  await submitOwnPassphrase();

  expect(
    await screen.findByText('1 damaged item was left out.'),
  ).toBeOnTheScreen();
  expect(screen.getByText(/was left out: Lease.pdf/)).toBeOnTheScreen();
});

test('the screen stays awake during the transfer', async () => {
  const services = await renderUnlockedApp();
  await startBackup();
  pauseFileReads(services);
  await submitOwnPassphrase();
  await screen.findByRole('progressbar', { name: 'Checking the backup' });

  expect(services.display.isKeptAwake).toBe(true);
});

test('Cancel returns to Settings and leaves no file', async () => {
  const services = await renderUnlockedApp();
  await startBackup();
  const resumeReads = pauseFileReads(services);
  await submitOwnPassphrase();
  await screen.findByText('Checking the backup');
  await pressButton('Cancel');
  await act(async () => resumeReads());

  expect(await screen.findByText('No backup saved yet')).toBeOnTheScreen();
  expect(listUnsavedBackups(services)).toEqual([]);
});
