import { act, screen, waitFor } from '@testing-library/react-native';

import { buildIdentityDocument } from '../../../test/builders/buildDocuments';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import {
  fillField,
  lockApp,
  openTab,
  press,
  pressButton,
  renderApp,
  renderUnlockedApp,
  suspendApp,
  unlockApp,
} from '../../../test/support/renderApp';
import {
  completeOnboarding,
  findHome,
  wipeVault,
} from '../../../test/support/securitySteps';
import {
  DECOY_PASSCODE,
  MAIN_PASSCODE,
} from '../../../test/support/setUpVault';

const TOGGLE_NAME = /^Expiry reminders/;
const SETTINGS_LINK_NAME = /Open phone settings/;
const DETAIL_BUTTON = { name: 'Copy number' };

const passport = buildIdentityDocument({
  expiry: '2027-03-01',
  reminder: true,
});

async function toggleReminders() {
  await openTab('Settings');
  await press('switch', TOGGLE_NAME);
}

function waitForPendingCount({ notifications }, expectedCount) {
  return waitFor(() =>
    expect(notifications.pending).toHaveLength(expectedCount),
  );
}

async function renderWithReminders(options = {}) {
  const services = await renderUnlockedApp({ records: [passport], ...options });
  await toggleReminders();
  await waitForPendingCount(services, 3);
  return services;
}

async function setPermissionWhileAway(services, status) {
  services.notifications.permission.status = status;
  await suspendApp(services, 1_000);
}

function pressFirstReminder({ notifications }) {
  return act(async () => notifications.press(notifications.pending[0].id));
}

test('acceptance 8: a document expiring in 40 days has three reminders until it is deleted', async () => {
  const services = await renderUnlockedApp();
  services.clock.setTimeMs(new Date(2026, 5, 15, 12).getTime());
  await toggleReminders();
  await openTab('Documents');
  await pressButton('Add a document');
  await pressButton('Identity document');
  await fillField('Holder name', 'Alex Sample');
  await fillField('Document number', '925074821');
  await fillField('Expiry date: Day', '25/7/2026');
  await press('switch', 'Remind me before it expires');
  await pressButton('Save');

  await waitForPendingCount(services, 3);
  expect(
    services.notifications.pending.map(({ fireAtMs, body }) => [
      new Date(fireAtMs),
      body,
    ]),
  ).toEqual([
    [new Date(2026, 5, 25, 9), 'A saved item expires in 30 days'],
    [new Date(2026, 6, 18, 9), 'A saved item expires in 7 days'],
    [new Date(2026, 6, 24, 9), 'A saved item expires in 1 day'],
  ]);

  await pressButton('More actions');
  await pressButton('Delete');
  await pressButton('Delete');
  await waitForPendingCount(services, 0);
});

test('acceptance 9: a refused permission reverts the toggle and links to the system settings', async () => {
  const services = await renderUnlockedApp({ records: [passport] });
  services.notifications.permission.answer = 'denied';
  await toggleReminders();
  await pressButton(SETTINGS_LINK_NAME);

  expect(screen.getByRole('switch', { name: TOGGLE_NAME })).not.toBeChecked();
  expect(services.links.appSettingsOpenCount).toBe(1);
  expect(services.notifications.pending).toEqual([]);
});

test('reminders are off by default, even with permission', async () => {
  const services = createFakeServices();
  services.notifications.permission.status = 'granted';
  await renderUnlockedApp({ services, records: [passport] });
  await openTab('Settings');

  expect(screen.getByRole('switch', { name: TOGGLE_NAME })).not.toBeChecked();
  expect(services.notifications.pending).toEqual([]);
});

test('asks for permission although Android already reports it as denied', async () => {
  const services = createFakeServices();
  services.notifications.permission.status = 'denied';
  await renderUnlockedApp({ services });
  await toggleReminders();

  expect(services.notifications.permission.requestCount).toBe(1);
});

test('turning reminders off cancels them', async () => {
  const services = await renderWithReminders();
  await toggleReminders();

  await waitForPendingCount(services, 0);
});

test('a revoked permission turns the toggle off and shows the link', async () => {
  const services = await renderWithReminders();
  await setPermissionWhileAway(services, 'denied');

  await screen.findByRole('button', { name: SETTINGS_LINK_NAME });
  expect(screen.getByRole('switch', { name: TOGGLE_NAME })).not.toBeChecked();
});

test('an item’s toggle says that reminders are off after a revoked permission', async () => {
  const services = await renderWithReminders();
  await setPermissionWhileAway(services, 'denied');
  await openTab('Documents');
  await pressButton(/^Passport/);
  await pressButton('Edit');

  expect(
    await screen.findByText('Expiry reminders are off in Settings.'),
  ).toBeOnTheScreen();
});

test('reminders return when the permission does', async () => {
  const services = await renderWithReminders();
  await setPermissionWhileAway(services, 'denied');
  await waitForPendingCount(services, 0);
  await setPermissionWhileAway(services, 'granted');

  await waitForPendingCount(services, 3);
});

test('the decoy shows the link after its own refusal, and not after main’s', async () => {
  const services = await renderUnlockedApp({ hasDecoy: true });
  services.notifications.permission.answer = 'denied';
  await toggleReminders();
  await lockApp();
  await unlockApp(DECOY_PASSCODE);
  await openTab('Settings');
  expect(screen.queryByRole('button', { name: SETTINGS_LINK_NAME })).toBeNull();

  await toggleReminders();
  await screen.findByRole('button', { name: SETTINGS_LINK_NAME });
});

test('a failed run is reported and can be repeated', async () => {
  const services = await renderUnlockedApp({ records: [passport] });
  services.notifications.isFailing = true;
  await toggleReminders();
  await screen.findByText(/Tap to try again/);
  services.notifications.isFailing = false;
  await pressButton(/Tap to try again/);

  await waitForPendingCount(services, 3);
});

test('locking main and wiping the decoy keep main’s reminders', async () => {
  const services = await renderWithReminders({ hasDecoy: true });
  await lockApp();
  await unlockApp(DECOY_PASSCODE);
  await wipeVault(DECOY_PASSCODE);
  await screen.findByText('Create my vault');

  expect(services.notifications.pending).toHaveLength(3);
});

test('a wipe cancels the vault’s reminders', async () => {
  const services = await renderWithReminders();
  await wipeVault(MAIN_PASSCODE);

  await waitForPendingCount(services, 0);
});

test('a failing scheduler does not block the set-up', async () => {
  const services = createFakeServices();
  services.notifications.listPending = () =>
    Promise.reject(new Error('listPending failed'));
  await renderApp(services);
  await completeOnboarding(MAIN_PASSCODE);

  expect(await findHome()).toBeOnTheScreen();
});

test('a tapped reminder opens its item after the unlock', async () => {
  const services = await renderWithReminders();
  await lockApp();
  await pressFirstReminder(services);
  await unlockApp();

  expect(await screen.findByRole('button', DETAIL_BUTTON)).toBeOnTheScreen();
});

test('a tapped reminder of main opens nothing in the decoy, nor later in main', async () => {
  const services = await renderWithReminders({ hasDecoy: true });
  await lockApp();
  await pressFirstReminder(services);
  await unlockApp(DECOY_PASSCODE);
  await lockApp();
  await unlockApp();
  await findHome();

  expect(screen.queryByRole('button', DETAIL_BUTTON)).toBeNull();
});
