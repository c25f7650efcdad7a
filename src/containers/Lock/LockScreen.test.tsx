import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  enterPasscode,
  findLockScreen,
  pressButton,
  renderLockedApp,
  restartApp,
  suspendApp,
  unlockApp,
} from '../../../test/support/renderApp';
import {
  findHome,
  triggerLockout,
  WRONG_PASSCODE,
  WRONG_PASSCODE_MESSAGE,
} from '../../../test/support/securitySteps';
import { MAIN_PASSCODE } from '../../../test/support/setUpVault';

function getKey(name: string) {
  return screen.getByRole('button', { name });
}

function findDots(digitCount: number) {
  return screen.findByLabelText(`${digitCount} of 6 digits entered`);
}

describe('keypad', () => {
  test('a wrong passcode shows an error with a haptic', async () => {
    const services = await renderLockedApp();
    await enterPasscode(WRONG_PASSCODE);

    expect(await screen.findByText(WRONG_PASSCODE_MESSAGE)).toBeOnTheScreen();
    expect(services.haptics.triggeredKinds.at(-1)).toBe('error');
  });

  test('the delete key removes the last digit', async () => {
    await renderLockedApp();
    await enterPasscode('129');
    await pressButton('Delete last digit');
    await enterPasscode('3456');

    expect(await findHome()).toBeOnTheScreen();
  });

  test('digits that arrive before a render are all kept', async () => {
    await renderLockedApp();
    const keys = [...MAIN_PASSCODE].map(getKey);
    await act(async () => keys.forEach(key => fireEvent.press(key)));

    expect(await findHome()).toBeOnTheScreen();
  });

  test('extra taps after the sixth digit cost no attempt', async () => {
    await renderLockedApp();
    const keys = [...WRONG_PASSCODE.repeat(5)].map(getKey);
    await act(async () => keys.forEach(key => fireEvent.press(key)));
    await screen.findByText(WRONG_PASSCODE_MESSAGE);
    await enterPasscode(WRONG_PASSCODE.repeat(3));
    await unlockApp();

    expect(await findHome()).toBeOnTheScreen();
  });

  test('a touch and its press enter one digit', async () => {
    await renderLockedApp();
    fireEvent(getKey('1'), 'touchStart');
    await pressButton('1');

    expect(await findDots(1)).toBeOnTheScreen();
  });

  test('progress shows during the key derivation', async () => {
    await renderLockedApp();
    await enterPasscode('12345');
    fireEvent.press(getKey('6'));

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
    await findHome();
  });

  test('leaving the foreground clears a half-typed passcode', async () => {
    const services = await renderLockedApp();
    await enterPasscode('123');
    await suspendApp(services, 0);

    expect(await findDots(0)).toBeOnTheScreen();
  });
});

describe('countdown', () => {
  test('acceptance 12: five wrong passcodes block a sixth for 1 minute with a countdown', async () => {
    const services = await renderLockedApp();
    await triggerLockout();
    expect(screen.getByRole('timer')).toHaveTextContent('1:00');

    services.clock.advance(59_000);
    await screen.findByText('0:01');
    for (const digit of MAIN_PASSCODE) {
      expect(getKey(digit)).toBeDisabled();
    }

    services.clock.advance(1000);
    await unlockApp();
    expect(await findHome()).toBeOnTheScreen();
  });

  test('ignores touches on the keypad', async () => {
    const services = await renderLockedApp();
    await triggerLockout();
    fireEvent(getKey('1'), 'touchStart');
    services.clock.advance(60_000);

    expect(await findDots(0)).toBeOnTheScreen();
  });

  test('ends without the old error', async () => {
    const services = await renderLockedApp();
    await triggerLockout();
    services.clock.advance(60_000);
    await findLockScreen();

    expect(screen.queryByText(WRONG_PASSCODE_MESSAGE)).toBeNull();
  });

  test('doubles after the next failure', async () => {
    const services = await renderLockedApp();
    await triggerLockout();
    services.clock.advance(60_000);
    await enterPasscode(WRONG_PASSCODE);

    expect(await screen.findByRole('timer')).toHaveTextContent('2:00');
  });

  test('continues after a restart', async () => {
    const services = await renderLockedApp();
    await triggerLockout();
    services.clock.advance(20_000);
    await restartApp(services);

    expect(await screen.findByRole('timer')).toHaveTextContent('0:40');
  });

  test('counts the time in the background', async () => {
    const services = await renderLockedApp();
    await triggerLockout();
    await suspendApp(services, 45_000);

    expect(await screen.findByText('0:15')).toBeOnTheScreen();
  });

  test('ignores a change of the date', async () => {
    const services = await renderLockedApp();
    await triggerLockout();
    services.clock.setTimeMs(Date.UTC(2040, 0, 1));
    await suspendApp(services, 1000);

    expect(await screen.findByText('0:59')).toBeOnTheScreen();
  });

  test('does not return at a reboot once it has ended', async () => {
    const services = await renderLockedApp();
    await triggerLockout();
    services.clock.advance(60_000);
    await findLockScreen();
    services.clock.reboot();
    await restartApp(services);

    expect(await findLockScreen()).toBeOnTheScreen();
  });
});

test('“Forgot passcode?” explains the options and writes nothing', async () => {
  const services = await renderLockedApp();
  services.faults.reset();
  await pressButton('Forgot passcode?');
  expect(screen.getByText(/Nobody can reset it/)).toBeOnTheScreen();
  await pressButton('Got it');

  expect(services.faults.writeCount).toBe(0);
});
