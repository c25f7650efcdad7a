import { screen } from '@testing-library/react-native';

import {
  enterPasscode,
  fillField,
  openTab,
  press,
  pressButton,
} from './renderApp';
import { MAIN_PASSCODE } from './setUpVault';

export const WRONG_PASSCODE = '000000';
export const NEW_PASSCODE = '246802';
export const WRONG_PASSCODE_MESSAGE = 'That’s not your passcode. Try again.';

export function findHome() {
  return screen.findByRole('button', { name: 'Lock' });
}

/** Takes a new passcode through both of its entries. */
export function choosePasscode(passcode: string) {
  return enterPasscode(passcode + passcode);
}

export async function completeOnboarding(passcode: string) {
  await pressButton('Create my vault');
  await choosePasscode(passcode);
  await pressButton('Not now');
  await findHome();
}

export async function triggerLockout() {
  await enterPasscode(WRONG_PASSCODE.repeat(5));
  await screen.findByText('Too many attempts');
}

export async function setBiometricsSwitch(
  isOn: boolean,
  passcode = MAIN_PASSCODE,
) {
  await openTab('Settings');
  await press('switch', 'Unlock with Face ID');
  if (isOn) {
    await enterPasscode(passcode);
  }
  await screen.findByRole('switch', {
    name: 'Unlock with Face ID',
    checked: isOn,
  });
}

export async function chooseSetting(rowName: RegExp, optionName: string) {
  await openTab('Settings');
  await pressButton(rowName);
  await press('radio', optionName);
}

export async function wipeVault(passcode: string) {
  await openTab('Settings');
  await pressButton('Wipe this vault');
  await pressButton('Continue');
  await enterPasscode(passcode);
}

export async function addNote(title: string) {
  await openTab('Notes');
  await pressButton('New note');
  await fillField('Title', title);
  await pressButton('Save');
  await screen.findByRole('button', { name: new RegExp(title) });
}

/** The rendered tree, without the generated ids that differ between mounts. */
export function serializeScreen(): string {
  return JSON.stringify(screen.toJSON(), (key, value: unknown) =>
    ['screenId', '_owner'].includes(key) ? undefined : value,
  );
}
