import { act, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../test/fakes/createFakeServices';
import {
  findLockScreen,
  lockApp,
  openTab,
  pressButton,
  renderUnlockedApp,
  suspendApp,
  unlockApp,
} from '../../../test/support/renderApp';
import {
  chooseSetting,
  findHome,
  setBiometricsSwitch,
} from '../../../test/support/securitySteps';
import {
  DECOY_PASSCODE,
  MAIN_PASSCODE,
} from '../../../test/support/setUpVault';
import { getSession } from '../../../test/vault/vaultHarness';
import { createVaultAccess } from '../../reducers/vaultAccess';

async function renderWithDelay(optionName: string) {
  const services = await renderUnlockedApp({ hasDecoy: true });
  await chooseSetting(/^Auto-lock/, optionName);
  return services;
}

test.each([
  ['Immediately', 0],
  ['1 minute', 60_000],
  ['5 minutes', 300_000],
])('“%s” locks after %d ms away', async (optionName, durationMs) => {
  await suspendApp(await renderWithDelay(optionName), durationMs);

  expect(await findLockScreen()).toBeOnTheScreen();
});

test.each([
  ['1 minute', 59_000],
  ['5 minutes', 299_000],
])('“%s” stays open after %d ms away', async (optionName, durationMs) => {
  await suspendApp(await renderWithDelay(optionName), durationMs);

  expect(await findHome()).toBeOnTheScreen();
});

test('setting the date back does not prevent the lock', async () => {
  const { appLifecycle, clock } = await renderUnlockedApp();
  await act(async () => appLifecycle.setState('background'));
  clock.advance(60_000);
  clock.setTimeMs(Date.UTC(2020, 0, 1));
  await act(async () => appLifecycle.setState('active'));

  expect(await findLockScreen()).toBeOnTheScreen();
});

test('the app switcher sees only the cover', async () => {
  const { appLifecycle, views } = await renderUnlockedApp();
  expect(views.mounted.PrivacyCover).toBeUndefined();
  await act(async () => appLifecycle.setState('inactive'));

  expect(views.mounted.PrivacyCover).toBeDefined();
});

test('each vault has its own delay', async () => {
  await renderWithDelay('5 minutes');
  await lockApp();
  await unlockApp(DECOY_PASSCODE);
  await openTab('Settings');

  expect(screen.getByLabelText('Auto-lock, 1 minute')).toBeOnTheScreen();
});

test('a biometric prompt that Android reports as background does not lock', async () => {
  const { appLifecycle, clock, keyStore } =
    await renderWithDelay('Immediately');
  await setBiometricsSwitch(true);
  await lockApp();
  const readBiometricKey = keyStore.readBiometricKey.bind(keyStore);
  keyStore.readBiometricKey = () => {
    appLifecycle.setState('background');
    clock.advance(3000);
    return readBiometricKey();
  };
  await pressButton('Unlock with Face ID');
  await findHome();
  await act(async () => appLifecycle.setState('active'));

  expect(await findHome()).toBeOnTheScreen();
});

test.each([
  [299_000, true],
  [300_000, false],
])(
  'after %d ms in the app’s own picker, isUnlocked is %s',
  async (durationMs, isUnlocked) => {
    const services = createFakeServices();
    const access = createVaultAccess(services);
    const stopAccess = access.start();
    await access.openVault(
      getSession(await access.manager.setUp(MAIN_PASSCODE)),
    );
    services.pickers.onOpen = () => suspendApp(services, durationMs);
    await access.services.pickers.pickFiles({ allowsMultiple: false });

    expect(access.getState().status === 'unlocked').toBe(isUnlocked);
    stopAccess();
  },
);
