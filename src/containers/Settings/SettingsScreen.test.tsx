import { screen } from '@testing-library/react-native';

import {
  enterPasscode,
  lockApp,
  openTab,
  pressButton,
  renderLockedApp,
  renderUnlockedApp,
  restartApp,
  unlockApp,
} from '../../../test/support/renderApp';
import {
  choosePasscode,
  chooseSetting,
  findHome,
  NEW_PASSCODE,
  triggerLockout,
  WRONG_PASSCODE_MESSAGE,
} from '../../../test/support/securitySteps';
import {
  DECOY_PASSCODE,
  MAIN_PASSCODE,
} from '../../../test/support/setUpVault';

async function openChangePasscode() {
  await openTab('Settings');
  await pressButton('Change passcode');
}

async function changePasscode(passcode: string, newPasscode: string) {
  await openChangePasscode();
  await enterPasscode(passcode);
  await choosePasscode(newPasscode);
}

describe('change passcode', () => {
  test('replaces the old passcode with the new one', async () => {
    await renderUnlockedApp();
    await changePasscode(MAIN_PASSCODE, NEW_PASSCODE);
    await screen.findByText('Passcode changed.');
    await lockApp();
    await enterPasscode(MAIN_PASSCODE);
    await screen.findByText(WRONG_PASSCODE_MESSAGE);
    await unlockApp(NEW_PASSCODE);

    expect(await findHome()).toBeOnTheScreen();
  });

  test('accepts only the open vault’s passcode', async () => {
    await renderUnlockedApp({ hasDecoy: true });
    await openChangePasscode();
    await enterPasscode(DECOY_PASSCODE);

    expect(await screen.findByText(WRONG_PASSCODE_MESSAGE)).toBeOnTheScreen();
  });

  test('keeps its countdown when the screen is opened again', async () => {
    await renderUnlockedApp();
    await openChangePasscode();
    await triggerLockout();
    await pressButton('Back');
    await openChangePasscode();

    expect(await screen.findByRole('timer')).toHaveTextContent('1:00');
  });

  test('in main, refuses the decoy’s passcode and asks for another', async () => {
    await renderUnlockedApp({ hasDecoy: true });
    await changePasscode(MAIN_PASSCODE, DECOY_PASSCODE);
    await screen.findByText('Choose a different passcode');

    expect(screen.getByText('Choose a new passcode')).toBeOnTheScreen();
  });

  test('in the decoy, does not reveal main’s passcode by refusing it', async () => {
    await renderLockedApp({ hasDecoy: true });
    await unlockApp(DECOY_PASSCODE);
    await changePasscode(DECOY_PASSCODE, MAIN_PASSCODE);

    expect(await screen.findByText('Passcode changed.')).toBeOnTheScreen();
  });

  test('reports a full disk and keeps the old passcode', async () => {
    const services = await renderUnlockedApp();
    await openChangePasscode();
    await enterPasscode(MAIN_PASSCODE);
    await screen.findByText('Choose a new passcode');
    services.faults.isDiskFull = true;
    await choosePasscode(NEW_PASSCODE);
    await screen.findByText('Your phone is out of space');
    services.faults.isDiskFull = false;
    await restartApp(services);
    await unlockApp();

    expect(await findHome()).toBeOnTheScreen();
  });
});

test('the theme applies to both vaults and survives a restart', async () => {
  const services = await renderUnlockedApp({ hasDecoy: true });
  await chooseSetting(/^Theme/, 'Dark');
  await restartApp(services);
  await unlockApp(DECOY_PASSCODE);
  await openTab('Settings');

  expect(screen.getByLabelText('Theme, Dark')).toBeOnTheScreen();
});

test('a setting that cannot be stored is reported and reverted', async () => {
  const services = await renderUnlockedApp();
  services.faults.failWrite(1);
  await chooseSetting(/^Auto-lock/, '5 minutes');

  expect(await screen.findByText(/That didn’t work/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Auto-lock, 1 minute')).toBeOnTheScreen();
});
