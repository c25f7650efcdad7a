import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '../../src/App';
import {
  createFakeServices,
  type FakeServices,
} from '../fakes/createFakeServices';
import { MAIN_PASSCODE, setUpVault, type VaultOptions } from './setUpVault';

type TabName = 'Wallet' | 'Logins' | 'Documents' | 'Notes' | 'Settings';
type AppOptions = VaultOptions & { services?: FakeServices };

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** Launches the app on whatever `services` has stored. */
export async function renderApp(services = createFakeServices()) {
  render(
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      <App services={services} />
    </SafeAreaProvider>,
  );
  await act(async () => undefined);
  return services;
}

/** Ends the running app and launches it again on the same storage. */
export function restartApp(services: FakeServices) {
  screen.unmount();
  return renderApp(services);
}

export async function renderLockedApp({
  services = createFakeServices(),
  ...vaultOptions
}: AppOptions = {}) {
  await setUpVault(services, vaultOptions);
  await renderApp(services);
  await findLockScreen();
  return services;
}

export async function renderUnlockedApp(options: AppOptions = {}) {
  const services = await renderLockedApp(options);
  await unlockApp();
  return services;
}

/** Replaces the element tree in `error`, which is too long to read. */
function summarizeQueryError(error: Error, role: string): Error {
  const labels = screen
    .queryAllByRole(role)
    .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
  const [summary] = error.message.split('\n');
  return new Error(
    `${summary}\nLabels with role ${role}: ${labels.join(' | ')}`,
  );
}

/** Waits until the element is present and enabled, then presses it. */
export async function press(role: string, name: string | RegExp) {
  const element = await screen.findByRole(
    role,
    { name, disabled: false },
    { onTimeout: error => summarizeQueryError(error, role) },
  );
  await act(async () => fireEvent.press(element));
}

export function pressButton(name: string | RegExp) {
  return press('button', name);
}

/** Replaces the text of the input that has `label`, then leaves the input. */
export async function fillField(label: string | RegExp, text: string) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
  await act(async () => fireEvent(input, 'blur'));
}

export async function enterPasscode(passcode: string) {
  for (const digit of passcode) {
    await pressButton(digit);
  }
}

export function findLockScreen() {
  return screen.findByText('Enter your passcode');
}

export async function unlockApp(passcode = MAIN_PASSCODE) {
  await findLockScreen();
  await enterPasscode(passcode);
  // An unlock may open a draft or a linked item, so Home is not awaited.
  await waitFor(() => {
    if (screen.queryByText('Enter your passcode')) {
      throw new Error('the lock screen is still shown');
    }
  });
}

export async function lockApp() {
  await pressButton('Lock');
  await findLockScreen();
}

export function openTab(name: TabName) {
  return press('tab', name);
}

/** Sends the app to the background for `durationMs`, then brings it back. */
export async function suspendApp(services: FakeServices, durationMs: number) {
  await act(async () => services.appLifecycle.setState('inactive'));
  await act(async () => services.appLifecycle.setState('background'));
  services.clock.advance(durationMs);
  await act(async () => services.appLifecycle.setState('active'));
}
