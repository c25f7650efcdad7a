import { screen } from '@testing-library/react-native';

import {
  findLockScreen,
  lockApp,
  openTab,
  pressButton,
  renderUnlockedApp,
  restartApp,
  unlockApp,
} from '../../../test/support/renderApp';
import {
  addNote,
  choosePasscode,
  chooseSetting,
  completeOnboarding,
  NEW_PASSCODE,
  setBiometricsSwitch,
  wipeVault,
  WRONG_PASSCODE,
  WRONG_PASSCODE_MESSAGE,
} from '../../../test/support/securitySteps';
import {
  DECOY_PASSCODE,
  MAIN_PASSCODE,
  readStoredVault,
} from '../../../test/support/setUpVault';

async function renderMainWithNote() {
  const services = await renderUnlockedApp({ hasDecoy: true });
  await addNote('Safe combination');
  return services;
}

async function wipeDecoy() {
  await lockApp();
  await unlockApp(DECOY_PASSCODE);
  await wipeVault(DECOY_PASSCODE);
  await screen.findByText('Create my vault');
}

test('a wrong passcode wipes nothing', async () => {
  const services = await renderMainWithNote();
  await wipeVault(WRONG_PASSCODE);
  await screen.findByText(WRONG_PASSCODE_MESSAGE);

  expect((await readStoredVault(services)).records).toHaveLength(1);
});

test('wiping main erases its items, even for the same passcode', async () => {
  await renderMainWithNote();
  await wipeVault(MAIN_PASSCODE);
  await completeOnboarding(MAIN_PASSCODE);
  await openTab('Notes');

  expect(screen.getByText('No notes yet')).toBeOnTheScreen();
});

test('wiping main resets its settings', async () => {
  await renderUnlockedApp();
  await chooseSetting(/^Auto-lock/, '5 minutes');
  await wipeVault(MAIN_PASSCODE);
  await completeOnboarding(MAIN_PASSCODE);
  await openTab('Settings');

  expect(screen.getByLabelText('Auto-lock, 1 minute')).toBeOnTheScreen();
});

test('wiping main hides the biometric button, even if the offer is never answered', async () => {
  const services = await renderUnlockedApp();
  await setBiometricsSwitch(true);
  await wipeVault(MAIN_PASSCODE);
  await pressButton('Create my vault');
  await choosePasscode(NEW_PASSCODE);
  await screen.findByText('Not now');
  await restartApp(services);
  await findLockScreen();

  expect(screen.queryByLabelText('Unlock with Face ID')).toBeNull();
});

test('onboarding after a wipe of main refuses the decoy’s passcode', async () => {
  await renderUnlockedApp({ hasDecoy: true });
  await wipeVault(MAIN_PASSCODE);
  await pressButton('Create my vault');
  await choosePasscode(DECOY_PASSCODE);

  expect(
    await screen.findByText('Choose a different passcode'),
  ).toBeOnTheScreen();
});

test('after a wipe of the decoy, the real passcode opens main with its items', async () => {
  await renderMainWithNote();
  await wipeDecoy();
  await completeOnboarding(MAIN_PASSCODE);
  await openTab('Notes');

  expect(await screen.findByText('Safe combination')).toBeOnTheScreen();
});

test('after a wipe of the decoy, a new passcode opens an empty vault', async () => {
  await renderMainWithNote();
  await wipeDecoy();
  await completeOnboarding(NEW_PASSCODE);
  await openTab('Notes');

  expect(screen.getByText('No notes yet')).toBeOnTheScreen();
});

test('a wipe of the decoy and its onboarding keep main’s biometric key', async () => {
  const services = await renderUnlockedApp({ hasDecoy: true });
  await setBiometricsSwitch(true);
  await wipeDecoy();
  await completeOnboarding(NEW_PASSCODE);

  expect(services.keyStore.biometricKey).not.toBeNull();
});
