import { screen } from '@testing-library/react-native';

import { buildLogin } from '../../test/builders/buildLogin';
import { buildPaymentCard } from '../../test/builders/buildWalletRecords';
import type { FakeServices } from '../../test/fakes/createFakeServices';
import {
  fillField,
  lockApp,
  openTab,
  pressButton,
  renderUnlockedApp,
  restartApp,
  suspendApp,
  unlockApp,
} from '../../test/support/renderApp';
import { serializeScreen, wipeVault } from '../../test/support/securitySteps';
import {
  DECOY_PASSCODE,
  MAIN_PASSCODE,
  readStoredVault,
} from '../../test/support/setUpVault';
import {
  chooseWidgetCard,
  openAutofillSettings,
  openWidgetSettings,
  readPublishedLogins,
  readPublishedWidgets,
  toggleAutofill,
  waitForSnapshots,
} from '../../test/support/snapshotSteps';

const NEW_PASSWORD = 'a-new-password';

async function renderAppWithSnapshots() {
  const services = await renderUnlockedApp({
    records: [buildPaymentCard(), buildLogin()],
    hasDecoy: true,
  });
  await chooseWidgetCard('bank');
  await toggleAutofill();
  return services;
}

/** Each write has a fresh nonce, so equal bytes mean that none took place. */
function copyPublishedBytes({ extensions }: FakeServices) {
  return [...extensions.snapshots, ...extensions.keys];
}

async function changePassword() {
  await openTab('Logins');
  await pressButton(/^Mail/);
  await pressButton('Edit');
  await fillField('Password', NEW_PASSWORD);
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Edit' });
}

async function switchToDecoy() {
  await lockApp();
  await unlockApp(DECOY_PASSCODE);
}

test('publishes an edited login', async () => {
  const services = await renderAppWithSnapshots();
  await changePassword();
  expect(await readPublishedLogins(services)).toMatchObject([
    { password: NEW_PASSWORD },
  ]);
});

test('a failed snapshot write does not fail the save', async () => {
  const services = await renderAppWithSnapshots();
  services.extensions.isFailing = true;
  await changePassword();
  await waitForSnapshots();
  expect((await readStoredVault(services)).records).toContainEqual(
    expect.objectContaining({ password: NEW_PASSWORD }),
  );
});

test('retries a failed write at the next unlock', async () => {
  const services = await renderAppWithSnapshots();
  services.extensions.isFailing = true;
  await changePassword();
  await waitForSnapshots();
  services.extensions.isFailing = false;
  await restartApp(services);
  await unlockApp();
  expect(await readPublishedLogins(services)).toMatchObject([
    { password: NEW_PASSWORD },
  ]);
});

test('a lock and an unlock rewrite nothing', async () => {
  const services = await renderAppWithSnapshots();
  const expectedBytes = copyPublishedBytes(services);
  await lockApp();
  await unlockApp();
  await waitForSnapshots();
  expect(expectedBytes).toHaveLength(4);
  expect(copyPublishedBytes(services)).toEqual(expectedBytes);
});

test('a return to the foreground rebuilds no snapshot', async () => {
  const services = await renderAppWithSnapshots();
  const deriveHkdf = jest.spyOn(services.crypto, 'deriveHkdf');
  await suspendApp(services, 1000);
  await waitForSnapshots();
  expect(deriveHkdf).not.toHaveBeenCalled();
});

test('a star rebuilds no snapshot', async () => {
  const services = await renderAppWithSnapshots();
  await openTab('Logins');
  await pressButton(/^Mail/);
  const deriveHkdf = jest.spyOn(services.crypto, 'deriveHkdf');
  await pressButton('Add to favourites');
  await screen.findByRole('button', { name: 'Remove from favourites' });
  await waitForSnapshots();
  expect(deriveHkdf).not.toHaveBeenCalled();
});

test('replaces a lost widget key at the next unlock', async () => {
  const services = await renderAppWithSnapshots();
  await lockApp();
  services.extensions.keys.delete('widgets');
  await unlockApp();
  expect((await readPublishedWidgets(services))?.bankCards).toHaveLength(1);
});

test('wiping the main vault removes both snapshots and their keys', async () => {
  const services = await renderAppWithSnapshots();
  await wipeVault(MAIN_PASSCODE);
  await screen.findByRole('button', { name: 'Create my vault' });
  expect(copyPublishedBytes(services)).toEqual([]);
});

describe('the decoy', () => {
  test('changes no snapshot when AutoFill is turned on and off', async () => {
    const services = await renderAppWithSnapshots();
    const expectedBytes = copyPublishedBytes(services);
    await switchToDecoy();
    await toggleAutofill(DECOY_PASSCODE);
    await toggleAutofill();
    expect(copyPublishedBytes(services)).toEqual(expectedBytes);
  });

  test('changes no snapshot when it is wiped', async () => {
    const services = await renderAppWithSnapshots();
    const expectedBytes = copyPublishedBytes(services);
    await switchToDecoy();
    await wipeVault(DECOY_PASSCODE);
    await screen.findByRole('button', { name: 'Create my vault' });
    expect(copyPublishedBytes(services)).toEqual(expectedBytes);
  });

  test('does not show that the main vault uses AutoFill', async () => {
    const services = await renderAppWithSnapshots();
    services.extensions.isProvider = true;
    await switchToDecoy();
    await openTab('Settings');
    expect(screen.getByRole('button', { name: 'AutoFill, Off' })).toBeTruthy();
  });

  test.each([
    ['Widgets', openWidgetSettings],
    ['AutoFill', openAutofillSettings],
    [
      'enabled AutoFill',
      passcode => toggleAutofill(passcode).then(openAutofillSettings),
    ],
  ])('has the same %s screen as the main vault', async (_, openScreen) => {
    await renderUnlockedApp({ hasDecoy: true });
    await openScreen(MAIN_PASSCODE);
    const mainScreen = serializeScreen();
    await pressButton('Back');
    await switchToDecoy();
    await openScreen(DECOY_PASSCODE);
    expect(serializeScreen()).toBe(mainScreen);
  });
});
