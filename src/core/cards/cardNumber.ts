import creditCardType from 'credit-card-type';

import {
  groupCharacters,
  groupInFours,
  normalizeCode,
  removeSeparators,
} from '../text/normalizeCode';

const MIN_DIGIT_COUNT = 12;
const MAX_DIGIT_COUNT = 19;

// The library lacks RuPay, and takes its ranges for Maestro or Discover.
creditCardType.addCard({
  type: 'ruPay',
  niceType: 'RuPay',
  patterns: [
    [508500, 508999],
    [606985, 608500],
    [652150, 653149],
    [817200, 820199],
  ],
  gaps: [4, 8, 12],
  lengths: [16],
  code: { name: 'CVD', size: 3 },
});
// The first type wins a tie, and one of Maestro's ranges covers 508500.
creditCardType.changeOrder('ruPay', 0);

/** The stored ids that differ from the library's. */
const NETWORK_IDS: Record<string, string> = {
  'american-express': 'amex',
  'diners-club': 'diners',
  unionpay: 'unionPay',
};

interface CardNetwork {
  id: string;
  name: string;
  digitCounts: number[];
  securityCodeLength: number;
}

/** Returns null while `digits` match no network, or more than one. */
export function detectNetwork(digits: string): CardNetwork | null {
  const [match, ...otherMatches] = creditCardType(digits);
  if (!match || otherMatches.length > 0) {
    return null;
  }
  const id = NETWORK_IDS[match.type] ?? match.type;
  const name = id === 'amex' ? 'Amex' : match.niceType;
  return {
    id,
    name,
    digitCounts: match.lengths,
    securityCodeLength: match.code.size,
  };
}

/** Any length fits while the network of `digits` is unknown. */
export function fitsSecurityCodeLength(
  code: string,
  digits: string | null,
): boolean {
  const network = digits ? detectNetwork(digits) : null;
  return !network || network.securityCodeLength === code.length;
}

function extractDigits(text: string): string {
  return normalizeCode(text).replace(/\D/g, '');
}

function passesLuhnCheck(digits: string): boolean {
  const sum = [...digits].reverse().reduce((total, digit, index) => {
    const value = Number(digit) * (index % 2 ? 2 : 1);
    return total + (value > 9 ? value - 9 : value);
  }, 0);
  return digits !== '' && sum % 10 === 0;
}

/** Groups `digits` as their network prints them. */
export function groupCardNumber(digits: string): string {
  const networkId = detectNetwork(digits)?.id;
  const hasLongGroups =
    (networkId === 'amex' && digits.length <= 15) ||
    (networkId === 'diners' && digits.length <= 14);
  return hasLongGroups ? groupCharacters(digits, [4, 6]) : groupInFours(digits);
}

/** The dots are the same for every number, so they say nothing of its length. */
export function maskNumber(number: string, dotGroupCount = 3): string {
  const lastFour = removeSeparators(number).slice(-4).padStart(4, '•');
  return '•••• '.repeat(dotGroupCount) + lastFour;
}

export function parseCardNumber(text: string) {
  const digits = extractDigits(text);
  return {
    digits,
    network: detectNetwork(digits)?.id ?? null,
    lengthValid:
      digits.length >= MIN_DIGIT_COUNT && digits.length <= MAX_DIGIT_COUNT,
    luhnValid: passesLuhnCheck(digits),
    display: groupCardNumber(digits),
  };
}

/**
 * Groups a number that is typed or pasted at the end of its field. An edit
 * elsewhere stays as typed, because rewriting the text would move the caret.
 */
export function formatCardNumberEdit(
  text: string,
  previousText: string,
): string {
  const isEditAtEnd =
    text.startsWith(previousText) || previousText.startsWith(text);
  return isEditAtEnd ? parseCardNumber(text).display : text;
}
