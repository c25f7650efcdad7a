import { Socket } from 'node:net';

import { act, screen, waitFor } from '@testing-library/react-native';

import {
  pickBackup,
  startBackup,
  submitOwnPassphrase,
  submitPassphrase,
} from './backup/backupSteps';
import { PDF_BYTES } from './builders/buildDocuments';
import {
  enterPasscode,
  fillField,
  lockApp,
  openTab,
  press,
  pressButton,
  renderApp,
  unlockApp,
} from './support/renderApp';
import { setBiometricsSwitch } from './support/securitySteps';
import { MAIN_PASSCODE } from './support/setUpVault';
import {
  chooseWidgetCard,
  readPublishedLogins,
  toggleAutofill,
} from './support/snapshotSteps';

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const JOURNEY_TIMEOUT_MS = 240_000;

/** Records each use as well as throwing, since the app could catch the error. */
function disableNetwork() {
  const usedApiNames = [];
  const createTrap = name =>
    function () {
      usedApiNames.push(name);
      throw new Error(`${name} was called while offline`);
    };
  for (const name of NETWORK_GLOBALS) {
    globalThis[name] = createTrap(name);
  }
  jest
    .spyOn(Socket.prototype, 'connect')
    .mockImplementation(createTrap('Socket'));
  return usedApiNames;
}

async function saveAndGoBack() {
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Edit' });
  await pressButton('Back');
}

async function createVault() {
  await pressButton('Create my vault');
  await enterPasscode(MAIN_PASSCODE);
  await screen.findByText('Enter it once more');
  await enterPasscode(MAIN_PASSCODE);
  await pressButton('Not now');
}

async function addCards({ views }) {
  await pressButton('Add to your wallet');
  await pressButton(/^Payment card,/);
  await pressButton('Scan your card');
  await waitFor(() => views.getProps('TextScanner'));
  const lines = ['4242 4242 4242 4242', 'VALID THRU 08/29'];
  await act(async () => views.scanLines(lines));
  await act(async () => views.scanLines(lines));
  await pressButton('Use these details');
  await saveAndGoBack();

  await pressButton('Add to your wallet');
  await pressButton(/^Loyalty or other card,/);
  await fillField('Name', 'Green Grocer');
  await fillField('Card number', 'GG-1042');
  await pressButton('Save');
  await pressButton('Show to scan');
  await screen.findByText('Brightness is turned up for the scanner');
  await pressButton('Close');
  await pressButton('Back');
}

async function addLogin() {
  await openTab('Logins');
  await pressButton('Add to your logins');
  await pressButton(/^Login,/);
  await fillField('Website', 'https://mail.example.com');
  await pressButton('Generate a password');
  await pressButton('Use');
  await fillField('Setup key or link', 'JBSWY3DPEHPK3PXP');
  await saveAndGoBack();
}

async function addDocuments({ pickers, views }) {
  await openTab('Documents');
  await pressButton(/^Add to /);
  await pressButton(/^Identity document/);
  await fillField('Holder name', 'Alex Sample');
  await fillField('Document number', '925074821');
  await fillField('Expiry date: Day', '2031-03-01');
  await press('switch', /^Remind me/);
  await saveAndGoBack();

  pickers.nextFiles = [{ name: 'Lease.pdf', bytes: PDF_BYTES }];
  await pressButton(/^Add to /);
  await pressButton(/^Import files/);
  await pressButton(/^Lease\.pdf/);
  await waitFor(() => views.getProps('PdfView'));
  await pressButton(/^(Back|Close)$/);
}

async function addChecklist() {
  await openTab('Notes');
  await pressButton('New note');
  await fillField('Title', 'Packing');
  await fillField('Note', 'Passport\nSun cream');
  await press('radio', 'Checklist');
  await pressButton('Save');
}

async function searchVault() {
  await pressButton('Search your vault');
  await fillField('Search your vault', 'cream');
  await screen.findByRole('button', { name: /^Packing/ });
  await pressButton('Cancel');
}

async function enableDeviceFeatures() {
  await setBiometricsSwitch(true);
  await press('switch', /^Expiry reminders/);
  await toggleAutofill();
  await chooseWidgetCard('loyalty');
}

async function backUpAndRestore(services) {
  await startBackup();
  await submitOwnPassphrase();
  await pressButton('Save backup');
  await pressButton('Done');
  await pickBackup(services, services.pickers.savedFiles[0].bytes);
  await submitPassphrase();
  await screen.findByLabelText('Wallet: 2');
  await pressButton(/^(Back|Close)$/);
}

test(
  'acceptance 11: every feature works offline, and none uses the network',
  async () => {
    const usedApiNames = disableNetwork();
    const services = await renderApp();

    await createVault();
    await addCards(services);
    await addLogin();
    await addDocuments(services);
    await addChecklist();
    await searchVault();
    await enableDeviceFeatures();
    await lockApp();
    await unlockApp();
    await backUpAndRestore(services);

    expect(services.notifications.pending).toHaveLength(3);
    expect(await readPublishedLogins(services)).toHaveLength(1);
    expect(usedApiNames).toEqual([]);
  },
  JOURNEY_TIMEOUT_MS,
);
