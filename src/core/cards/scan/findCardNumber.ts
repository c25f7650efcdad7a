import { parseIban } from '../bankDetails';
import { detectNetwork, parseCardNumber } from '../cardNumber';

export interface NumberMatch {
  digits: string;
  /** The lines that the number was read from. */
  lineIndexes: number[];
  /** A security code that follows the number on its line. */
  trailingCode?: string;
}

const DIGIT_RUN = /(?<![\w+/])\d+(?:[ .·•-]+\d+)*(?![\w/])/g;
const MAX_LINE_COUNT = 5;
const MIN_MULTILINE_DIGIT_COUNT = 14;
/** Their numbers often have 19 digits, so a last group of three is no code. */
const LONG_NUMBER_NETWORKS = ['unionPay', 'maestro'];

/** One number in ten passes the Luhn check, so its length must also fit. */
function isCardNumber(digits: string): boolean {
  const { lengthValid, luhnValid } = parseCardNumber(digits);
  if (!lengthValid || !luhnValid) {
    return false;
  }
  const network = detectNetwork(digits);
  if (!network) {
    return /^[1-9]\d{14,15}$/.test(digits);
  }
  const isShortVisa = network.id === 'visa' && digits.length === 13;
  return isShortVisa || network.digitCounts.includes(digits.length);
}

/** Phone numbers and sort codes have shorter groups than a card number. */
function hasCardGroups(groups: string[]): boolean {
  return groups.slice(0, -1).every(group => group.length >= 4);
}

function matchRun(run: string): Omit<NumberMatch, 'lineIndexes'> | null {
  const groups = run.split(/\D+/);
  const digits = groups.join('');
  if ((hasCardGroups(groups) || digits.length === 16) && isCardNumber(digits)) {
    return { digits };
  }
  const trailingCode = groups.pop() ?? '';
  const leadingDigits = groups.join('');
  const endsInCode =
    /^\d{3,4}$/.test(trailingCode) &&
    leadingDigits.length >= 15 &&
    hasCardGroups(groups) &&
    !LONG_NUMBER_NETWORKS.includes(detectNetwork(leadingDigits)?.id ?? '');
  return endsInCode && isCardNumber(leadingDigits)
    ? { digits: leadingDigits, trailingCode }
    : null;
}

function findOnOneLine(lines: string[]): NumberMatch | null {
  for (const [lineIndex, line] of lines.entries()) {
    const isIban = /IBAN/i.test(line) || parseIban(line).error === null;
    for (const run of isIban ? [] : (line.match(DIGIT_RUN) ?? [])) {
      const match = matchRun(run);
      if (match) {
        return { ...match, lineIndexes: [lineIndex] };
      }
    }
  }
  return null;
}

/** Upright cards stack the groups of their number. */
function findOnAdjacentLines(lines: string[]): NumberMatch | null {
  for (const startIndex of lines.keys()) {
    let digits = '';
    const lineIndexes: number[] = [];
    for (const line of lines.slice(startIndex, startIndex + MAX_LINE_COUNT)) {
      if (!/^\d{4,}( \d{4,})*$/.test(line)) {
        break;
      }
      digits += line.replace(/ /g, '');
      lineIndexes.push(startIndex + lineIndexes.length);
      if (
        digits.length >= MIN_MULTILINE_DIGIT_COUNT &&
        detectNetwork(digits) &&
        isCardNumber(digits)
      ) {
        return { digits, lineIndexes };
      }
    }
  }
  return null;
}

export function findCardNumber(lines: string[]): NumberMatch | null {
  return findOnOneLine(lines) ?? findOnAdjacentLines(lines);
}
