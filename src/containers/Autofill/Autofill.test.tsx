import { screen } from '@testing-library/react-native';

import { buildLogin } from '../../../test/builders/buildLogin';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import {
  enterPasscode,
  lockApp,
  press,
  pressButton,
  renderUnlockedApp,
  suspendApp,
  unlockApp,
} from '../../../test/support/renderApp';
import {
  WRONG_PASSCODE,
  WRONG_PASSCODE_MESSAGE,
} from '../../../test/support/securitySteps';
import {
  openAutofillSettings,
  readPublishedLogins,
  toggleAutofill,
  waitForSnapshots,
} from '../../../test/support/snapshotSteps';

const login = buildLogin();
const INVALIDATED_NOTICE = /AutoFill was turned off/;

function getSwitch() {
  return screen.getByRole('switch', { name: 'Use AutoFill' });
}

async function renderAppWithAutofill() {
  const services = await renderUnlockedApp({ records: [login] });
  await toggleAutofill();
  return services;
}

async function enrollBiometricWhileLocked() {
  const services = await renderAppWithAutofill();
  await lockApp();
  services.extensions.invalidateAutofillKey();
  await unlockApp();
  await waitForSnapshots();
  return services;
}

test('publishes nothing while it is off', async () => {
  const services = await renderUnlockedApp({ records: [login] });
  expect(await readPublishedLogins(services)).toBeNull();
});

test('turning it on publishes the logins without a prompt', async () => {
  const services = await renderAppWithAutofill();
  expect(await readPublishedLogins(services)).toMatchObject([
    { username: login.username, password: login.password },
  ]);
  expect(services.keyStore.promptCount).toBe(0);
});

test('cannot be turned on without the passcode', async () => {
  const services = await renderUnlockedApp({ records: [login] });
  await openAutofillSettings();
  await press('switch', 'Use AutoFill');
  await enterPasscode(WRONG_PASSCODE);
  await screen.findByText(WRONG_PASSCODE_MESSAGE);
  await pressButton('Back');
  await waitForSnapshots();
  expect(getSwitch()).not.toBeChecked();
  expect(services.extensions.keys.size).toBe(0);
});

test('turning it off removes the snapshot and its key', async () => {
  const { extensions } = await renderAppWithAutofill();
  await toggleAutofill();
  expect([...extensions.snapshots, ...extensions.keys]).toEqual([]);
});

test('stays on, with an error, when the snapshot cannot be removed', async () => {
  const services = await renderAppWithAutofill();
  services.extensions.isFailing = true;
  await openAutofillSettings();
  await press('switch', 'Use AutoFill');
  await screen.findByText(/That didn’t work/);
  expect(getSwitch()).toBeChecked();
});

test('opens the system setting', async () => {
  const services = await renderUnlockedApp();
  await openAutofillSettings();
  await pressButton('Open AutoFill settings');
  expect(services.extensions.settingsOpenCount).toBe(1);
});

test('reports that it is on once the system has Clasp selected', async () => {
  const services = await renderAppWithAutofill();
  await openAutofillSettings();
  await screen.findByText('One more step');
  services.extensions.isProvider = true;
  await suspendApp(services, 1000);
  expect(await screen.findByText('AutoFill is on')).toBeTruthy();
});

test('names Chrome’s extra switch on Android', async () => {
  const services = createFakeServices();
  services.extensions.platform = 'android';
  await renderUnlockedApp({ services });
  await openAutofillSettings();
  expect(screen.getByText(/Autofill using another service/)).toBeTruthy();
});

test('cannot be turned on without an enrolled biometric', async () => {
  const services = createFakeServices();
  services.keyStore.biometricKind = null;
  await renderUnlockedApp({ services });
  await openAutofillSettings();
  await screen.findByText(/needs your face or fingerprint/);
  expect(getSwitch()).toBeDisabled();
});

test('does not store the key again after a new enrolment', async () => {
  const { extensions } = await enrollBiometricWhileLocked();
  expect([...extensions.snapshots, ...extensions.keys]).toEqual([]);
});

test('says that a new enrolment turned it off, also after another unlock', async () => {
  await enrollBiometricWhileLocked();
  await lockApp();
  await unlockApp();
  await openAutofillSettings();
  await screen.findByText(INVALIDATED_NOTICE);
  expect(getSwitch()).not.toBeChecked();
});

test('notices an enrolment that was made while the vault stayed open', async () => {
  const services = await renderAppWithAutofill();
  await openAutofillSettings();
  services.extensions.invalidateAutofillKey();
  await suspendApp(services, 1000);
  expect(await screen.findByText(INVALIDATED_NOTICE)).toBeTruthy();
});

test('the owner can turn it on again after a new enrolment', async () => {
  const services = await enrollBiometricWhileLocked();
  await toggleAutofill();
  await openAutofillSettings();
  expect(screen.queryByText(INVALIDATED_NOTICE)).toBeNull();
  expect(await readPublishedLogins(services)).toHaveLength(1);
});
