import { act, screen } from '@testing-library/react-native';

import { buildLoyaltyCard } from '../../../test/builders/buildWalletRecords';
import {
  findLockScreen,
  pressButton,
  renderUnlockedApp,
  suspendApp,
} from '../../../test/support/renderApp';

const OWNER_BRIGHTNESS = 0.4;

async function openScanView(card = buildLoyaltyCard()) {
  const services = await renderUnlockedApp({ records: [card] });
  await pressButton('Show barcode of Green Grocer');
  return services;
}

test('acceptance 2: shows the barcode at maximum brightness, and restores it on exit', async () => {
  const { display } = await renderUnlockedApp({
    records: [buildLoyaltyCard()],
  });
  await pressButton(/^Green Grocer/);
  await pressButton('Show to scan');
  expect(
    await screen.findByRole('img', { name: 'EAN-13 barcode' }),
  ).toBeOnTheScreen();
  expect(display.brightness).toBe(1);
  await pressButton('Close');
  expect(display.brightness).toBe(OWNER_BRIGHTNESS);
});

test('opens from the deck in one tap', async () => {
  await openScanView();
  expect(
    await screen.findByRole('img', { name: 'EAN-13 barcode' }),
  ).toBeOnTheScreen();
});

test('keeps the screen awake only while it is open', async () => {
  const { display } = await openScanView();
  expect(display.isKeptAwake).toBe(true);
  await pressButton('Close');
  expect(display.isKeptAwake).toBe(false);
});

test('restores the brightness in the background', async () => {
  const { display, appLifecycle } = await openScanView();
  await act(async () => appLifecycle.setState('background'));
  expect(display.brightness).toBe(OWNER_BRIGHTNESS);
});

test('raises the brightness again on return', async () => {
  const services = await openScanView();
  await suspendApp(services, 1000);
  expect(services.display.brightness).toBe(1);
});

test('restores the brightness when the vault locks', async () => {
  const services = await openScanView();
  await suspendApp(services, 600_000);
  await findLockScreen();
  expect(services.display.brightness).toBe(OWNER_BRIGHTNESS);
});

test('says why a stored code cannot be drawn', async () => {
  await openScanView(buildLoyaltyCard({ code: '123' }));
  expect(
    await screen.findByText('EAN-13 needs 13 digits. You have 3.'),
  ).toBeOnTheScreen();
});
