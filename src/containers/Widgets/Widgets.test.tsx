import { screen } from '@testing-library/react-native';

import {
  buildLoyaltyCard,
  buildPaymentCard,
} from '../../../test/builders/buildWalletRecords';
import {
  enterPasscode,
  press,
  pressButton,
  renderUnlockedApp,
  restartApp,
  unlockApp,
} from '../../../test/support/renderApp';
import {
  WRONG_PASSCODE,
  WRONG_PASSCODE_MESSAGE,
} from '../../../test/support/securitySteps';
import { MAIN_PASSCODE } from '../../../test/support/setUpVault';
import {
  chooseWidgetCard,
  openWidgetSettings,
  readPublishedWidgets,
} from '../../../test/support/snapshotSteps';

const everyday = buildPaymentCard();
const travel = buildPaymentCard({ name: 'Travel', number: '5555555555554444' });
const records = [everyday, travel, buildLoyaltyCard()];
const WARNING = /Anyone who can see your screen/;

async function openBankCardEditor() {
  const services = await renderUnlockedApp({ records });
  await openWidgetSettings();
  await pressButton('Choose a bank card');
  return services;
}

test('publishes nothing until a card is chosen', async () => {
  const services = await openBankCardEditor();
  expect(await readPublishedWidgets(services)).toBeNull();
});

test('publishes only the chosen card, with its last 4 digits', async () => {
  const services = await openBankCardEditor();
  await pressButton(/^Everyday,/);
  await press('radio', /^Travel,/);
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Travel, Last 4 digits' });
  expect(await readPublishedWidgets(services)).toMatchObject({
    bankCards: [{ id: travel.id, fullNumber: null }],
    barcodeCards: [],
  });
});

test('previews the full number with a warning', async () => {
  await openBankCardEditor();
  expect(screen.queryByText(WARNING)).toBeNull();
  await press('radio', 'Full number');
  expect(screen.getByText('4242 4242 4242 4242')).toBeTruthy();
  expect(screen.getByText(WARNING)).toBeTruthy();
});

test('does not carry the full number over to another card', async () => {
  await openBankCardEditor();
  await press('radio', 'Full number');
  await pressButton(/^Everyday,/);
  await press('radio', /^Travel,/);
  expect(screen.getByRole('radio', { name: 'Last 4 digits' })).toBeChecked();
});

test('republishes a chosen card when its display changes', async () => {
  const services = await renderUnlockedApp({ records });
  await chooseWidgetCard('bank');
  await openWidgetSettings();
  await pressButton('Everyday, Last 4 digits');
  await press('radio', 'Full number');
  await pressButton('Save');
  await enterPasscode(MAIN_PASSCODE);
  await screen.findByRole('button', { name: 'Everyday, Full number' });
  expect((await readPublishedWidgets(services))?.bankCards).toMatchObject([
    { fullNumber: '4242 4242 4242 4242' },
  ]);
});

test('does not publish a full number without the passcode', async () => {
  const services = await openBankCardEditor();
  await press('radio', 'Full number');
  await pressButton('Save');
  await enterPasscode(WRONG_PASSCODE);
  await screen.findByText(WRONG_PASSCODE_MESSAGE);
  expect(await readPublishedWidgets(services)).toBeNull();
});

test('keeps the choice when the passcode step is left', async () => {
  await openBankCardEditor();
  await press('radio', 'Full number');
  await pressButton('Save');
  await pressButton('Back');
  expect(screen.getByRole('radio', { name: 'Full number' })).toBeChecked();
});

test('tells iOS users that Edit Widget assigns a chosen card', async () => {
  await renderUnlockedApp({ records });
  await chooseWidgetCard('bank');
  await openWidgetSettings();
  expect(screen.getByText(/^To show a chosen card.*Edit Widget/)).toBeTruthy();
});

test('does not offer a card that is already chosen', async () => {
  await renderUnlockedApp({ records });
  await chooseWidgetCard('bank');
  await openWidgetSettings();
  await pressButton('Choose a bank card');
  await pressButton(/^Travel,/);
  expect(screen.queryByRole('radio', { name: /^Everyday,/ })).toBeNull();
});

test('removing the last card removes the snapshot and its key', async () => {
  const services = await renderUnlockedApp({ records });
  await chooseWidgetCard('loyalty');
  await openWidgetSettings();
  await pressButton(/^Green Grocer,/);
  await pressButton('Remove from widgets');
  await pressButton('Remove');
  await screen.findByText('Add a widget');
  expect(await readPublishedWidgets(services)).toBeNull();
  expect(services.extensions.keys.size).toBe(0);
});

test('keeps the choices across a restart', async () => {
  const services = await renderUnlockedApp({ records });
  await chooseWidgetCard('bank');
  await restartApp(services);
  await unlockApp();
  await openWidgetSettings();
  expect(screen.getByText('Last 4 digits')).toBeTruthy();
});

test('stays in the editor when the choice cannot be stored', async () => {
  const services = await openBankCardEditor();
  services.faults.isDiskFull = true;
  await pressButton('Save');
  await screen.findByText(/out of space/);
  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
});

test('offers to add a card when the wallet has none', async () => {
  await renderUnlockedApp();
  await openWidgetSettings();
  await pressButton('Choose a loyalty card');
  expect(
    screen.getByRole('button', { name: 'Add a loyalty card' }),
  ).toBeTruthy();
});
