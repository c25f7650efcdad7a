import { screen } from '@testing-library/react-native';

import {
  buildBankAccount,
  buildLicence,
  buildLoyaltyCard,
  buildPaymentCard,
} from '../../../../test/builders/buildWalletRecords';
import {
  pressButton,
  renderUnlockedApp,
} from '../../../../test/support/renderApp';
import { readStoredVault } from '../../../../test/support/setUpVault';

const REVEALED_NUMBER = 'Card number, 4242 4242 4242 4242';

async function openPaymentCard() {
  const services = await renderUnlockedApp({ records: [buildPaymentCard()] });
  await pressButton(/^Everyday/);
  return services;
}

test('masks the number and the security code', async () => {
  await openPaymentCard();
  expect(
    screen.queryByText(/4242 4242|737/, { includeHiddenElements: true }),
  ).toBeNull();
});

test('reveals a value on tap', async () => {
  await openPaymentCard();
  await pressButton('Card number, hidden');
  expect(
    screen.getByRole('button', { name: REVEALED_NUMBER }),
  ).toBeOnTheScreen();
});

test('masks everything again after leaving the screen', async () => {
  await openPaymentCard();
  await pressButton('Show all');
  await pressButton('Edit');
  await pressButton('Close');
  expect(
    screen.queryByText(/4242 4242|737/, { includeHiddenElements: true }),
  ).toBeNull();
});

test.each([
  ['4242424242424242', 'Copy number', /^Everyday/, buildPaymentCard()],
  ['DE89370400440532013000', 'Copy number', /^Harbour/, buildBankAccount()],
  [
    '12345678',
    'Copy number',
    /^Harbour/,
    buildBankAccount({ iban: '', accountNumber: '1234 5678' }),
  ],
  [
    '2123',
    'Copy number',
    /^Green/,
    buildLoyaltyCard({ format: 'codabar', code: 'A2123A' }),
  ],
  ['PSP7-4KQ2-M9XD-41PA', 'Copy key', /^Photo/, buildLicence()],
])('copies %s with %j', async (expected, buttonLabel, cardLabel, record) => {
  const { clipboard } = await renderUnlockedApp({ records: [record] });
  await pressButton(cardLabel);
  await pressButton(buttonLabel);
  expect(clipboard.text).toBe(expected);
});

test('deletes a card and its art after confirmation', async () => {
  const services = await renderUnlockedApp({
    records: async ({ files }) => [
      buildPaymentCard({ artFileId: await files.writeBytes(Uint8Array.of(1)) }),
    ],
  });
  await pressButton(/^Everyday/);
  await pressButton('More actions');
  await pressButton('Delete');
  await screen.findByText('Delete “Everyday”?');
  await pressButton('Delete');
  await screen.findByText('No cards yet');
  expect(await readStoredVault(services)).toEqual({ records: [], fileIds: [] });
});
