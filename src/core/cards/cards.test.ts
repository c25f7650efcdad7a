import {
  buildBankAccount,
  buildLicence,
  buildLoyaltyCard,
  buildPaymentCard,
} from '../../../test/builders/buildWalletRecords';
import bankVectors from '../../../test/vectors/bank-accounts.json';
import paymentVectors from '../../../test/vectors/payment-cards.json';
import { groupInFours } from '../text/normalizeCode';
import { parseBic, parseIban, parseRoutingNumber } from './bankDetails';
import {
  formatCardExpiryEdit,
  isCardExpired,
  parseCardExpiry,
} from './cardExpiry';
import {
  formatCardNumberEdit,
  groupCardNumber,
  parseCardNumber,
} from './cardNumber';
import { getCardSummary } from './getCardSummary';

const BANK_PARSERS = {
  iban: parseIban,
  bic: parseBic,
  routing: parseRoutingNumber,
};

function readExpiry({ text, currentDate }) {
  const expiry = parseCardExpiry(text);
  return expiry
    ? { valid: true, ...expiry, expired: isCardExpired(expiry, currentDate) }
    : { valid: false };
}

function typeText(formatEdit, text) {
  return [...text].reduce(
    (value, character) => formatEdit(value + character, value),
    '',
  );
}

test.each(paymentVectors)('$id: $description', ({ input, expected }) => {
  const actual =
    input.field === 'number' ? parseCardNumber(input.text) : readExpiry(input);
  expect(actual).toEqual(expected);
});

test.each(bankVectors)('$id: $description', ({ input, expected }) => {
  const { normalized, error } = BANK_PARSERS[input.field](input.text);
  expect({
    valid: error === null,
    normalized,
    display: groupInFours(normalized),
  }).toMatchObject(expected);
});

describe('card number', () => {
  test('groups a 16-digit Diners number in fours', () => {
    expect(groupCardNumber('3056930009020004')).toBe('3056 9300 0902 0004');
  });

  test.each([
    ['5085000000000007', 'ruPay'],
    ['5084990000000000', 'maestro'],
  ])('%s belongs to %s', (number, expectedNetwork) => {
    expect(parseCardNumber(number).network).toBe(expectedNetwork);
  });

  test('is grouped while it is typed', () => {
    expect(typeText(formatCardNumberEdit, '378282246310005')).toBe(
      '3782 822463 10005',
    );
  });

  test('loses its trailing space on backspace', () => {
    expect(formatCardNumberEdit('4242 ', '4242 4')).toBe('4242');
  });

  test('is not rewritten by an edit in the middle', () => {
    expect(formatCardNumberEdit('4012 888 1881', '4012 8888 1881')).toBe(
      '4012 888 1881',
    );
  });
});

describe('expiry', () => {
  test.each([
    ['1O/29', 10],
    ['l2/29', 12],
  ])('reads the letter in %j as its digit', (text, month) => {
    expect(parseCardExpiry(text)).toEqual({ month, year: 2029 });
  });

  test.each([
    '429',
    '042029',
    '202904',
    '2029/4',
    '2029-04-30',
    'Apr 2029',
    'april 29',
    'EXP: 04/29',
    '2029年4月',
    '٠٤/٢٩',
  ])('reads %j', text =>
    expect(parseCardExpiry(text)).toEqual({ month: 4, year: 2029 }),
  );

  test.each(['', '00/29', '2029', '12/9', '04/202', '04/05/2029'])(
    'refuses %j',
    text => expect(parseCardExpiry(text)).toBeNull(),
  );

  test.each([
    ['0829', '08/29'],
    ['829', '08/29'],
    ['1230', '12/30'],
    ['1/29', '1/29'],
  ])('typed as %j shows %j', (text, expected) => {
    expect(typeText(formatCardExpiryEdit, text)).toBe(expected);
  });
});

test.each([
  ['iban', 'IBAN NO93 8601 1117 947', 'NO9386011117947'],
  ['iban', 'IBAN no. DE89.3704.0044.0532.0130.00', 'DE89370400440532013000'],
  ['iban', 'IBAN NO 93 8601 1117 947', 'NO9386011117947'],
  ['iban', 'DE89 3704 0044 0532 0130 00,', 'DE89370400440532013000'],
  ['iban', '„DE89 3704 0044 0532 0130 00“', 'DE89370400440532013000'],
  ['iban', 'IBAN-Nr.: DE89370400440532013000', 'DE89370400440532013000'],
  ['iban', 'IBAN-Nr. DE89370400440532013000', 'DE89370400440532013000'],
  ['iban', 'Numéro de compte : «BE68 5390 0754 7034»', 'BE68539007547034'],
  ['bic', 'BIC (SWIFT): DEUTDEFF', 'DEUTDEFF'],
  ['bic', 'BIC (SWIFT) DEUTDEFF;', 'DEUTDEFF'],
  ['routing', 'Routing number (ACH): 021000021', '021000021'],
  ['routing', 'Wire routing # 021000021.', '021000021'],
  ['bic', 'SWIFT/BIC: deut de ff', 'DEUTDEFF'],
  ['bic', 'BICSBEBB', 'BICSBEBB'],
  ['routing', 'Routing number: 021000021', '021000021'],
  ['routing', '⑆021000021⑆', '021000021'],
])('reads the pasted %s %j', (field, text, normalized) => {
  expect(BANK_PARSERS[field](text)).toEqual({ normalized, error: null });
});

test.each([
  ['iban', 'DE89/3704/0044/0532/0130/00'],
  ['bic', 'DEUT_DE_FF'],
])('names the stray characters in the %s %j', (field, text) => {
  expect(BANK_PARSERS[field](text).error).toMatch(/only the letters A to Z/);
});

test('says how long an IBAN of its country is', () => {
  expect(parseIban('GB82 WEST 1234').error).toBe(
    'An IBAN that starts with GB has 22 characters. You have 12.',
  );
});

test.each([
  ['Everyday', 'Visa •••• 4242', buildPaymentCard()],
  [
    'Payment card',
    'Card •••• 4955',
    buildPaymentCard({ name: '', number: '135410014004955' }),
  ],
  ['Harbour Bank', 'IBAN •••• 3000', buildBankAccount()],
  [
    'Harbour Bank',
    'Account •••• 5678',
    buildBankAccount({ iban: '', accountNumber: '123456-78' }),
  ],
  ['Green Grocer', 'Gift', buildLoyaltyCard({ kind: 'gift' })],
  ['Photo Studio Pro', 'Licence · 3 seats', buildLicence()],
])('summarises a card as %j and %j', (title, identifier, card) => {
  expect(getCardSummary(card)).toEqual({ title, identifier });
});
