import { screen } from '@testing-library/react-native';

import {
  buildDirectory,
  buildVaultFile,
} from '../../../test/builders/buildDocuments';
import { buildLogin } from '../../../test/builders/buildLogin';
import { buildNote } from '../../../test/builders/buildNote';
import { buildBankAccount } from '../../../test/builders/buildWalletRecords';
import {
  fillField,
  pressButton,
  renderUnlockedApp,
  suspendApp,
  unlockApp,
} from '../../../test/support/renderApp';
import { DECOY_PASSCODE } from '../../../test/support/setUpVault';

const records = [
  buildNote({ title: 'Moving house', body: 'Tell Harbour Bank' }),
  buildDirectory('Finance'),
  buildVaultFile({ name: 'Harbour.pdf', directoryId: 'Finance' }),
  buildLogin({ title: 'Harbour Bank', username: 'asample' }),
  buildBankAccount(),
];

async function searchFor(query) {
  await pressButton('Search your vault');
  await fillField('Search your vault', query);
}

async function renderSearch(query, options = {}) {
  const services = await renderUnlockedApp({ records, ...options });
  await searchFor(query);
  return services;
}

test('groups the results by tab', async () => {
  await renderSearch('harbour');
  const rows = await screen.findAllByRole('button', { name: /Harbour/ });

  expect(rows.map(({ props }) => props.accessibilityLabel)).toEqual([
    'Harbour Bank, IBAN •••• 3000',
    'Harbour Bank, asample',
    'Harbour.pdf, Files › Finance',
    'Moving house, Tell Harbour Bank',
  ]);
  expect(
    screen.getAllByRole('heading').map(({ props }) => props.children),
  ).toEqual(['Wallet', 'Logins', 'Documents', 'Notes']);
});

test('a result opens its item', async () => {
  await renderSearch('asample');
  await pressButton('Harbour Bank, asample');

  expect(
    await screen.findByRole('button', { name: 'Copy Password' }),
  ).toBeOnTheScreen();
});

test('the results follow an edit', async () => {
  await renderSearch('moving');
  await pressButton(/^Moving house/);
  await fillField('Title', 'Moving day');
  await pressButton('Save');

  expect(
    await screen.findByRole('button', { name: /^Moving day/ }),
  ).toBeOnTheScreen();
});

test('says when the results match only with a typo', async () => {
  await renderSearch('finanse');

  await screen.findByRole('button', { name: 'Finance, Files' });
  expect(screen.getByText(/^No exact match/)).toBeOnTheScreen();
});

test('says when nothing matches', async () => {
  await renderSearch('zeppelin');

  expect(await screen.findByText('No results')).toBeOnTheScreen();
});

test('clearing the query returns to the prompt', async () => {
  await renderSearch('harbour');
  await pressButton('Clear search');

  expect(await screen.findByText('Find anything')).toBeOnTheScreen();
});

test('the decoy finds nothing of an earlier search in main', async () => {
  const services = await renderSearch('harbour', { hasDecoy: true });
  await screen.findByRole('button', { name: /^Moving house/ });
  await suspendApp(services, 60_000);
  await unlockApp(DECOY_PASSCODE);
  await searchFor('harbour');

  expect(await screen.findByText('No results')).toBeOnTheScreen();
});
