import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../test/fakes/createFakeServices';
import {
  enterPasscode,
  findLockScreen,
  lockApp,
  openTab,
  pressButton,
  renderApp,
  suspendApp,
  unlockApp,
} from '../../../test/support/renderApp';
import {
  choosePasscode,
  completeOnboarding,
  findHome,
  WRONG_PASSCODE,
} from '../../../test/support/securitySteps';
import { MAIN_PASSCODE } from '../../../test/support/setUpVault';

async function startOnboarding(services = createFakeServices()) {
  await renderApp(services);
  await pressButton('Create my vault');
  return services;
}

test('acceptance 1: a fresh install opens Home with an empty state on every tab', async () => {
  await renderApp();
  await completeOnboarding('123456');

  for (const tabName of ['Wallet', 'Logins', 'Documents', 'Notes'] as const) {
    await openTab(tabName);
    const itemName = tabName === 'Wallet' ? 'cards' : tabName.toLowerCase();
    expect(await screen.findByText(`No ${itemName} yet`)).toBeOnTheScreen();
  }
});

test('a mismatch shows an error and creates no vault', async () => {
  const services = await startOnboarding();
  await enterPasscode(MAIN_PASSCODE + WRONG_PASSCODE);

  expect(await screen.findByText(/passcodes don’t match/)).toBeOnTheScreen();
  expect(services.keyStore.deviceSecret).toBeNull();
});

test('Back from the second entry takes a different passcode', async () => {
  await startOnboarding();
  await enterPasscode(WRONG_PASSCODE + '12');
  await pressButton('Back');
  await choosePasscode(MAIN_PASSCODE);
  await pressButton('Not now');
  await lockApp();
  await unlockApp();

  expect(await findHome()).toBeOnTheScreen();
});

test('accepting the offer turns on biometric unlock', async () => {
  await startOnboarding();
  await choosePasscode(MAIN_PASSCODE);
  await pressButton('Use Face ID');
  await lockApp();
  await pressButton('Unlock with Face ID');

  expect(await findHome()).toBeOnTheScreen();
});

test('declining the offer stores no biometric key', async () => {
  const services = await renderApp();
  await completeOnboarding(MAIN_PASSCODE);

  expect(services.keyStore.biometricKey).toBeNull();
});

test('the offer is skipped when no biometric is enrolled', async () => {
  const services = createFakeServices();
  services.keyStore.biometricKind = null;
  await startOnboarding(services);
  await choosePasscode(MAIN_PASSCODE);

  expect(await findHome()).toBeOnTheScreen();
});

test('an offer that fails to store the key says so and can be declined', async () => {
  const services = await startOnboarding();
  await choosePasscode(MAIN_PASSCODE);
  await screen.findByText('Not now');
  services.faults.crashAtWrite(1);
  await pressButton('Use Face ID');
  await screen.findByText('That didn’t work. Please try again.');
  await pressButton('Not now');

  expect(await findHome()).toBeOnTheScreen();
});

test('auto-lock covers an unanswered offer', async () => {
  const services = await startOnboarding();
  await choosePasscode(MAIN_PASSCODE);
  await screen.findByText('Not now');
  await suspendApp(services, 60_000);

  expect(await findLockScreen()).toBeOnTheScreen();
});

test('set-up succeeds once a full disk has space again', async () => {
  const services = await startOnboarding();
  services.faults.isDiskFull = true;
  await choosePasscode(MAIN_PASSCODE);
  await screen.findByText('Your phone is out of space');
  services.faults.isDiskFull = false;
  await pressButton('Try again');
  await completeOnboarding(MAIN_PASSCODE);

  expect(await findHome()).toBeOnTheScreen();
});
