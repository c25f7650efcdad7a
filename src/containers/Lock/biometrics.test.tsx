import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../test/fakes/createFakeServices';
import {
  enterPasscode,
  lockApp,
  openTab,
  press,
  pressButton,
  renderUnlockedApp,
  suspendApp,
  unlockApp,
} from '../../../test/support/renderApp';
import {
  findHome,
  setBiometricsSwitch,
  triggerLockout,
  WRONG_PASSCODE,
} from '../../../test/support/securitySteps';
import {
  DECOY_PASSCODE,
  MAIN_PASSCODE,
} from '../../../test/support/setUpVault';

const BUTTON_NAME = 'Unlock with Face ID';

async function renderBiometricLock() {
  const services = await renderUnlockedApp({ hasDecoy: true });
  await setBiometricsSwitch(true);
  await lockApp();
  await screen.findByRole('button', { name: BUTTON_NAME });
  return services;
}

async function openRenewalOffer(passcode: string) {
  const services = await renderBiometricLock();
  services.keyStore.invalidateBiometricKey();
  await pressButton(BUTTON_NAME);
  await screen.findByText(/passcode is needed before Face ID/);
  await unlockApp(passcode);
  await screen.findByText('Use Face ID again?');
  return services;
}

function queryBiometricButton() {
  return screen.queryByRole('button', { name: /^Unlock with/ });
}

test('the prompt never opens by itself', async () => {
  const services = await renderBiometricLock();
  await suspendApp(services, 1000);

  expect(services.keyStore.promptCount).toBe(0);
});

test('a double tap opens one prompt', async () => {
  const services = await renderBiometricLock();
  const button = screen.getByRole('button', { name: BUTTON_NAME });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await findHome();

  expect(services.keyStore.promptCount).toBe(1);
});

test.each([
  ['touchId', 'Unlock with Touch ID'],
  ['fingerprint', 'Unlock with fingerprint'],
  ['face', 'Unlock with face recognition'],
  ['iris', 'Unlock with iris scan'],
] as const)('the button for %s is named “%s”', async (kind, name) => {
  const services = await renderBiometricLock();
  services.keyStore.biometricKind = kind;
  await suspendApp(services, 0);

  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

test.each([
  ['cancelled', 'Use your passcode, or try Face ID again.'],
  ['lockedOut', 'Your phone has paused Face ID. Use your passcode.'],
] as const)('a %s prompt falls back to the passcode', async (result, hint) => {
  const services = await renderBiometricLock();
  services.keyStore.promptResult = result;
  await pressButton(BUTTON_NAME);
  await screen.findByText(hint);
  await unlockApp();

  expect(await findHome()).toBeOnTheScreen();
});

test('the button goes when the enrolment is removed', async () => {
  const services = await renderBiometricLock();
  services.keyStore.biometricKind = null;
  await suspendApp(services, 0);

  expect(queryBiometricButton()).toBeNull();
});

test('the countdown disables the button', async () => {
  await renderBiometricLock();
  await triggerLockout();

  expect(queryBiometricButton()).toBeDisabled();
});

test('an invalidated key is stored again only after asking', async () => {
  const services = await openRenewalOffer(MAIN_PASSCODE);
  expect(services.keyStore.biometricKey).toBeNull();
  await pressButton('Use Face ID');
  await lockApp();
  await pressButton(BUTTON_NAME);

  expect(await findHome()).toBeOnTheScreen();
});

test('declining to store the key again hides the button', async () => {
  await openRenewalOffer(MAIN_PASSCODE);
  await pressButton('Not now');
  await lockApp();

  expect(queryBiometricButton()).toBeNull();
});

test('the decoy asks the same question and stores no key', async () => {
  const services = await openRenewalOffer(DECOY_PASSCODE);
  await pressButton('Use Face ID');
  await findHome();

  expect(services.keyStore.biometricKey).toBeNull();
});

test('turning biometrics off in main deletes the key', async () => {
  const services = await renderBiometricLock();
  await unlockApp();
  await setBiometricsSwitch(false);

  expect(services.keyStore.biometricKey).toBeNull();
});

test('turning biometrics off in the decoy only hides the button', async () => {
  const services = await renderBiometricLock();
  await unlockApp(DECOY_PASSCODE);
  await setBiometricsSwitch(false);
  await lockApp();

  expect(queryBiometricButton()).toBeNull();
  expect(services.keyStore.biometricKey).not.toBeNull();
});

test('the switch is disabled until a biometric is enrolled', async () => {
  const services = createFakeServices();
  services.keyStore.biometricKind = null;
  await renderUnlockedApp({ services });
  await openTab('Settings');

  expect(
    await screen.findByRole('switch', { name: /phone’s settings first/ }),
  ).toBeDisabled();
});

test('a wrong passcode does not turn biometrics on', async () => {
  const { keyStore } = await renderUnlockedApp();
  await openTab('Settings');
  await press('switch', BUTTON_NAME);
  await enterPasscode(WRONG_PASSCODE);

  await screen.findByText(/not your passcode/);
  expect(keyStore.biometricKey).toBeNull();
});
