import { screen } from '@testing-library/react-native';

import {
  buildBankAccount,
  buildLoyaltyCard,
  buildPaymentCard,
} from '../../../test/builders/buildWalletRecords';
import { press, renderUnlockedApp } from '../../../test/support/renderApp';

const CARD_LABEL = /^(Everyday|Harbour Bank|Green Grocer|Shop \d+),/;

function getCardLabels() {
  return screen
    .getAllByRole('button', { name: CARD_LABEL })
    .map(({ props }) => props.accessibilityLabel);
}

test('puts pinned cards first', async () => {
  const pinned = buildBankAccount({
    pinned: true,
    createdAt: '2026-06-10T00:00:00.000Z',
  });
  await renderUnlockedApp({ records: [buildPaymentCard(), pinned] });
  expect(getCardLabels()).toEqual([
    'Harbour Bank, IBAN •••• 3000, Pinned',
    'Everyday, Visa •••• 4242',
  ]);
});

test('filters by kind', async () => {
  await renderUnlockedApp({
    records: [buildPaymentCard(), buildLoyaltyCard()],
  });
  await press('radio', 'Loyalty');
  expect(getCardLabels()).toEqual(['Green Grocer, Loyalty']);
});

test('filters by favourites', async () => {
  await renderUnlockedApp({
    records: [buildPaymentCard({ favourite: true }), buildLoyaltyCard()],
  });
  await press('radio', 'Favourites');
  expect(getCardLabels()).toEqual(['Everyday, Visa •••• 4242, Favourite']);
});

test('offers to add a card of a kind that has none', async () => {
  await renderUnlockedApp({ records: [buildPaymentCard()] });
  await press('radio', 'Licences');
  await press('button', 'Add a licence');
  expect(await screen.findByText('New licence')).toBeOnTheScreen();
});

test.each([
  ['2026-06-27', 'Green Grocer, Loyalty, Expires in 12 days'],
  ['2026-06-01', 'Green Grocer, Loyalty, Expired'],
  ['2030-01-01', 'Green Grocer, Loyalty'],
])('labels a card that expires on %s as %j', async (expiry, label) => {
  await renderUnlockedApp({ records: [buildLoyaltyCard({ expiry })] });
  expect(getCardLabels()).toEqual([label]);
});

test('mounts only the visible cards of 200', async () => {
  const records = Array.from({ length: 200 }, (_, index) =>
    buildLoyaltyCard({ name: `Shop ${index}` }),
  );
  await renderUnlockedApp({ records });
  expect(getCardLabels().length).toBeLessThan(25);
});
