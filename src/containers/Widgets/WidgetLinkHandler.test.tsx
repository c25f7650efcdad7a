import { act, screen } from '@testing-library/react-native';

import {
  buildLoyaltyCard,
  buildPaymentCard,
} from '../../../test/builders/buildWalletRecords';
import type { FakeServices } from '../../../test/fakes/createFakeServices';
import {
  findLockScreen,
  lockApp,
  pressButton,
  renderUnlockedApp,
  restartApp,
  unlockApp,
} from '../../../test/support/renderApp';
import { findHome } from '../../../test/support/securitySteps';
import { DECOY_PASSCODE } from '../../../test/support/setUpVault';
import { chooseWidgetCard } from '../../../test/support/snapshotSteps';

const bankCard = buildPaymentCard();
const loyaltyCard = buildLoyaltyCard();
const unchosenCard = buildLoyaltyCard({ name: 'Zoo' });
const SCAN_URL = `clasp://scan/${loyaltyCard.id}`;
const CARD_URL = `clasp://card/${bankCard.id}`;
const PRINTED_CODE = '4 006381 333931';

async function renderAppWithWidget(kind: 'bank' | 'loyalty') {
  const services = await renderUnlockedApp({
    records: [bankCard, loyaltyCard, unchosenCard],
    hasDecoy: true,
  });
  await chooseWidgetCard(kind);
  return services;
}

function openUrl(services: FakeServices, url: string) {
  return act(async () => services.links.openUrl(url));
}

test('a barcode link opens Scan View from a cold start, without unlocking', async () => {
  const services = await renderAppWithWidget('loyalty');
  services.links.launchUrl = SCAN_URL;
  await restartApp(services);
  await screen.findByText(PRINTED_CODE);
  expect(services.display.brightness).toBe(1);
});

test('leaving Scan View restores the brightness', async () => {
  const services = await renderAppWithWidget('loyalty');
  await lockApp();
  await openUrl(services, SCAN_URL);
  await pressButton('Close');
  await findLockScreen();
  expect(services.display.brightness).toBe(0.4);
});

test('leaving Scan View shows the lock screen, also if the vault was open', async () => {
  const services = await renderAppWithWidget('loyalty');
  await openUrl(services, SCAN_URL);
  await pressButton('Close');
  expect(await findLockScreen()).toBeTruthy();
});

test('a bank-card link opens its detail after unlock', async () => {
  const services = await renderAppWithWidget('bank');
  await lockApp();
  await openUrl(services, CARD_URL);
  await unlockApp();
  expect(await screen.findByRole('button', { name: 'Edit' })).toBeTruthy();
});

test('a bank-card link opens Home in the decoy', async () => {
  const services = await renderAppWithWidget('bank');
  await lockApp();
  await openUrl(services, CARD_URL);
  await unlockApp(DECOY_PASSCODE);
  expect(await findHome()).toBeTruthy();
});

test('an empty widget opens the widget settings after unlock', async () => {
  const services = await renderAppWithWidget('bank');
  await lockApp();
  await openUrl(services, 'clasp://widgets');
  await unlockApp();
  expect(await screen.findByText('Add a widget')).toBeTruthy();
});

test('ignores a link that no widget has', async () => {
  const services = await renderAppWithWidget('loyalty');
  const urls = [
    `clasp://scan/${unchosenCard.id}`,
    `clasp://card/${loyaltyCard.id}`,
    CARD_URL,
    `https://scan/${loyaltyCard.id}`,
    'clasp://scan/__proto__',
    'clasp://scan/%E0%A4%A',
    '',
  ];
  for (const url of urls) {
    await openUrl(services, url);
    expect(screen.getByRole('button', { name: 'Widgets' })).toBeTruthy();
  }
});

test('shows the lock screen when the snapshot is damaged', async () => {
  const services = await renderAppWithWidget('loyalty');
  services.extensions.snapshots.set('widgets', new Uint8Array(64));
  services.links.launchUrl = SCAN_URL;
  await restartApp(services);
  await findLockScreen();
  expect(screen.queryByText(PRINTED_CODE)).toBeNull();
});
