import { screen } from '@testing-library/react-native';

import {
  enterPasscode,
  lockApp,
  openTab,
  pressButton,
  renderLockedApp,
  renderUnlockedApp,
  unlockApp,
} from '../../../test/support/renderApp';
import {
  addNote,
  choosePasscode,
  NEW_PASSCODE,
  serializeScreen,
  setBiometricsSwitch,
  WRONG_PASSCODE_MESSAGE,
} from '../../../test/support/securitySteps';
import {
  DECOY_PASSCODE,
  MAIN_PASSCODE,
} from '../../../test/support/setUpVault';

async function openDecoyScreen() {
  await openTab('Settings');
  await pressButton('Decoy passcode');
}

async function startDecoyAction(action: 'Set' | 'Clear', passcode: string) {
  await openDecoyScreen();
  await pressButton(`${action} decoy passcode`);
  await pressButton('Continue');
  await enterPasscode(passcode);
}

async function setDecoy(passcode: string, decoyPasscode: string) {
  await startDecoyAction('Set', passcode);
  await choosePasscode(decoyPasscode);
  await screen.findByText('Decoy passcode set.');
}

async function clearDecoy(passcode: string) {
  await startDecoyAction('Clear', passcode);
  await screen.findByText('Decoy passcode cleared.');
}

async function switchVault(passcode: string) {
  await lockApp();
  await unlockApp(passcode);
}

test('acceptance 7: the decoy passcode opens an empty, separate vault', async () => {
  await renderUnlockedApp();
  await addNote('Safe combination');
  await setDecoy('123456', '654321');

  await switchVault('654321');
  await openTab('Notes');
  expect(screen.getByText('No notes yet')).toBeOnTheScreen();
  await addNote('Shopping');

  await switchVault('123456');
  await openTab('Notes');
  expect(await screen.findByText('Safe combination')).toBeOnTheScreen();
  expect(screen.queryByText('Shopping')).toBeNull();
});

test('Settings, the decoy screen and the lock screen are the same in every vault', async () => {
  async function renderScreens(hasDecoy: boolean, passcode: string) {
    await renderLockedApp({ hasDecoy });
    await unlockApp(passcode);
    await setBiometricsSwitch(true, passcode);
    const settings = serializeScreen();
    await pressButton('Decoy passcode');
    const decoy = serializeScreen();
    await pressButton('Back');
    await lockApp();
    await screen.findByRole('button', { name: 'Unlock with Face ID' });
    const lock = serializeScreen();
    screen.unmount();
    return { settings, decoy, lock };
  }

  const expectedScreens = await renderScreens(false, MAIN_PASSCODE);
  expect(await renderScreens(true, MAIN_PASSCODE)).toEqual(expectedScreens);
  expect(await renderScreens(true, DECOY_PASSCODE)).toEqual(expectedScreens);
});

test.each([
  ['main', MAIN_PASSCODE],
  ['the decoy', DECOY_PASSCODE],
])('Set in %s refuses that vault’s own passcode', async (_name, passcode) => {
  await renderLockedApp({ hasDecoy: true });
  await unlockApp(passcode);
  await startDecoyAction('Set', passcode);
  await choosePasscode(passcode);

  expect(
    await screen.findByText('Choose a different passcode'),
  ).toBeOnTheScreen();
});

test('Set in main replaces the existing decoy with an empty one', async () => {
  await renderLockedApp({ hasDecoy: true });
  await unlockApp(DECOY_PASSCODE);
  await addNote('Shopping');
  await switchVault(MAIN_PASSCODE);
  await setDecoy(MAIN_PASSCODE, DECOY_PASSCODE);
  await switchVault(DECOY_PASSCODE);
  await openTab('Notes');

  expect(screen.getByText('No notes yet')).toBeOnTheScreen();
});

test('Clear in main stops the decoy passcode from working', async () => {
  await renderUnlockedApp({ hasDecoy: true });
  await clearDecoy(MAIN_PASSCODE);
  await lockApp();
  await enterPasscode(DECOY_PASSCODE);

  expect(await screen.findByText(WRONG_PASSCODE_MESSAGE)).toBeOnTheScreen();
});

test.each([
  ['Set', () => setDecoy(DECOY_PASSCODE, NEW_PASSCODE)],
  ['Clear', () => clearDecoy(DECOY_PASSCODE)],
])('%s in the decoy reports success and keeps it', async (_name, runAction) => {
  await renderLockedApp({ hasDecoy: true });
  await unlockApp(DECOY_PASSCODE);
  await addNote('Shopping');
  await runAction();
  await switchVault(DECOY_PASSCODE);
  await openTab('Notes');

  expect(await screen.findByText('Shopping')).toBeOnTheScreen();
});
