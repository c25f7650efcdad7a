import fc from 'fast-check';

import {
  buildDirectory,
  buildIdentityDocument,
  buildMedicalCard,
  buildVaultFile,
} from '../../../test/builders/buildDocuments';
import {
  buildApiCredential,
  buildLogin,
  buildTotp,
} from '../../../test/builders/buildLogin';
import { buildNote } from '../../../test/builders/buildNote';
import {
  buildBankAccount,
  buildLicence,
  buildLoyaltyCard,
  buildPaymentCard,
} from '../../../test/builders/buildWalletRecords';
import vectorItems from '../../../test/vectors/search-items.json';
import vectors from '../../../test/vectors/search.json';
import { CancelledError } from '../errors';
import { createSearchIndex } from './createSearchIndex';

const { signal } = new AbortController();

async function findRecords(records, query) {
  const { entries } = await createSearchIndex().search(records, query, signal);
  return entries.map(entry => entry.record);
}

const BUILDERS = {
  paymentCard: buildPaymentCard,
  bankAccount: buildBankAccount,
  loyaltyCard: buildLoyaltyCard,
  licence: buildLicence,
  login: buildLogin,
  apiCredential: buildApiCredential,
  identityDocument: buildIdentityDocument,
  medicalCard: buildMedicalCard,
  directory: () => buildDirectory(''),
  file: buildVaultFile,
  note: buildNote,
};
const BLANK_FIELDS = Object.fromEntries(
  'title name bankName product vendor holder holderName nationality number website username body'
    .split(' ')
    .map(name => [name, '']),
);

describe('search vectors', () => {
  const records = vectorItems.map(item => ({
    ...BUILDERS[item.type](),
    ...BLANK_FIELDS,
    ...item,
  }));

  test.each(vectors)('$id: $description', async ({ input, expected }) => {
    const ids = (await findRecords(records, input.query)).map(({ id }) => id);
    expect(ids.sort()).toEqual([...expected.itemIds].sort());
  });
});

const passport = buildIdentityDocument({
  holderName: 'Siobhán O’Brien',
  number: 'XDA 482-913',
  gender: 'Female',
  birthDate: '1984-02-09',
});
const visibleField = { label: 'Phone', value: '020 7946 0142', hidden: false };
const hiddenField = { label: 'Mnemonic', value: 'walnut', hidden: true };

test.each([
  ['a cardholder', buildPaymentCard({ holder: 'Morgan' }), 'morgan'],
  ['a bank', buildBankAccount(), 'harbour'],
  ['a vendor', buildLicence({ vendor: 'Lumen' }), 'lumen'],
  ['a credential’s notes', buildApiCredential({ notes: 'Staging' }), 'staging'],
  [
    'a code’s issuer',
    buildLogin({ totp: buildTotp({ issuer: 'Forge' }) }),
    'forge',
  ],
  ['a pasted address', buildLogin(), 'https://www.mail.example.com/'],
  [
    'an address with a path',
    buildLogin(),
    'https://mail.example.com/login?a=1',
  ],
  ['a card’s network', buildPaymentCard(), 'visa'],
  ['a card’s last four digits', buildPaymentCard(), '4242'],
  ['a card’s kind', buildLoyaltyCard({ kind: 'membership' }), 'membership'],
  ['a file name', buildVaultFile(), 'lease.pdf'],
  ['a directory name', buildDirectory('Taxes'), 'x'],
  ['an allergy', buildMedicalCard({ allergies: ['Latex'] }), 'latex'],
  ['a document type', passport, 'passport'],
  ['a gender', passport, 'female'],
  ['a straight apostrophe', passport, "o'brien"],
  ['a number grouped differently', passport, 'xda-4829-13'],
  ['Arabic-Indic digits', passport, '٤٨٢٩١٣'],
  ['a date in words', passport, '9 feb 1984'],
  ['an ISO date', passport, '1984-02-09'],
  ['a day-first date', passport, '09/02/1984'],
  ['a date without leading zeros', passport, '9/2/1984'],
  ['a date with dashes', passport, '09-02-1984'],
  ['text pasted with invisible characters', passport, '\u200epass\u200bport'],
  [
    'a custom field',
    buildNote({ customFields: [visibleField] }),
    'phone 79460142',
  ],
  ['a holder name with a typo', passport, 'siobahn'],
])('finds %s', async (_, record, query) => {
  expect(await findRecords([record], query)).toEqual([record]);
});

test.each([
  ['a card number', buildPaymentCard(), '4242 4242 4242 4242'],
  ['an ungrouped card number', buildPaymentCard(), '4242424242424242'],
  [
    'a card’s first digits',
    buildPaymentCard({ number: '5555555555554444' }),
    '5555',
  ],
  ['an IBAN', buildBankAccount(), 'DE89370400440532013000'],
  ['a gift card’s code', buildLoyaltyCard({ kind: 'gift' }), '4006381333931'],
  ['a licence key', buildLicence(), 'PSP7'],
  ['an API secret', buildApiCredential(), '4f9c2e71'],
  [
    'a hidden field’s label',
    buildNote({ customFields: [hiddenField] }),
    'mnemonic',
  ],
  ['a checklist’s body', buildNote({ mode: 'checklist', body: '[x]' }), '[x]'],
  ['a regular expression', buildNote(), '.*'],
  [
    'a word that spans two fields',
    buildNote({ title: 'ab', body: 'c' }),
    'abc',
  ],
  ['a number with a wrong digit', buildNote({ title: 'Tax 2026' }), '2027'],
  ['a word with two typos', buildNote({ title: 'Pharmacy' }), 'phormecy'],
  ['a blank query', buildNote(), ' \n'],
])('does not find %s', async (_, record, query) => {
  expect(await findRecords([record], query)).toEqual([]);
});

test.each([
  ['a wrong first letter', 'fharmacy'],
  ['a missing letter', 'pharmcy'],
  ['an added letter', 'pharmmacy'],
  ['swapped letters', 'pahrmacy'],
  ['a missing space', 'greenleafpharmacy'],
  ['a typo in each word', 'parmacy grenleaf'],
])('forgives %s', async (_, query) => {
  const card = buildLoyaltyCard({ name: 'Greenleaf Pharmacy' });
  expect(await findRecords([card, buildNote()], query)).toEqual([card]);
});

test('a scan finds the same records as testing each one', () => {
  const text = fc.string({
    unit: fc.constantFrom('a', 'b', ' '),
    maxLength: 6,
  });
  const notes = fc.array(fc.record({ title: text, body: text }).map(buildNote));
  return fc.assert(
    fc.asyncProperty(notes, async generated => {
      const records = [...generated, buildNote({ title: 'ab' })];
      const expected = records.filter(({ title, body }) =>
        `${title} ${body}`.includes('ab'),
      );
      expect(new Set(await findRecords(records, 'ab'))).toEqual(
        new Set(expected),
      );
    }),
    { seed: 6 },
  );
});

test('an exact match leaves out similar titles', async () => {
  const records = [buildNote({ title: 'Bank' }), buildNote({ title: 'Tank' })];
  expect(await findRecords(records, 'bank')).toEqual([records[0]]);
});

test('orders by tab, pin, match in the title and then title', async () => {
  const expected = [
    buildBankAccount({ bankName: 'Zoo' }),
    buildLogin({ title: 'Zoo' }),
    buildVaultFile({ name: 'Zoo.pdf' }),
    buildNote({ title: 'Trip', body: 'zoo', pinned: true }),
    buildNote({ title: 'Zoo hours' }),
    buildNote({ title: 'Zoo tickets' }),
    buildNote({ title: 'Animals', body: 'zoo' }),
  ];
  expect(await findRecords([...expected].reverse(), 'zoo')).toEqual(expected);
});

test('finds a word at any position in a long note', () =>
  fc.assert(
    fc.asyncProperty(fc.integer({ min: 780, max: 1_020 }), async offset => {
      const note = buildNote({ body: `${'語'.repeat(offset)}receipt` });
      expect(await findRecords([note], 'receipt')).toHaveLength(1);
    }),
    { seed: 6 },
  ));

test('an edit replaces only its own record’s entry', async () => {
  const index = createSearchIndex();
  const [kept, edited] = [buildLogin(), buildNote({ title: 'Mail' })];
  const before = await index.search([kept, edited], 'mail', signal);
  const after = await index.search(
    [kept, { ...edited, title: 'Post' }],
    'mail',
    signal,
  );

  expect(after.entries).toHaveLength(1);
  expect(after.entries[0]).toBe(before.entries[0]);
});

test('aborting cancels the typo fallback', async () => {
  const controller = new AbortController();
  const search = createSearchIndex().search(
    [buildNote()],
    'bkie',
    controller.signal,
  );
  controller.abort();

  await expect(search).rejects.toBeInstanceOf(CancelledError);
});
