import type { ScannedCode } from '../../device/views';
import { t } from '../../i18n';
import type { BarcodeFormat } from '../../models/barcodeFormat';
import {
  groupCharacters,
  normalizeCode,
  removeInvisibleCharacters,
  removeSeparators,
} from '../text/normalizeCode';
import { normalizeDigits } from '../text/normalizeDigits';
import { BARCODE_SPECS } from './barcodeSpecs';

export interface BarcodeFailure {
  isValid: false;
  reason: 'empty' | 'length' | 'character' | 'checkDigit';
  /** For users. */
  message: string;
}

type ContentResult = { isValid: true; content: string } | BarcodeFailure;

const UNSUPPORTED_CHARACTERS = {
  digits: /\D/u,
  code128: /[\u0100-\u{10ffff}]/u,
  code39: /[^0-9A-Z .$/+%-]/u,
  codabar: /[^0-9$:/.+-]/u,
  // With the u flag, only an unpaired surrogate matches.
  matrix: /[\ud800-\udfff]/u,
};

const DASH_OR_FULL_WIDTH_ASCII = /[\p{Pd}\u2212\uff01-\uff5e]/gu;

export function createFailure(
  reason: BarcodeFailure['reason'],
  message: string,
): BarcodeFailure {
  return { isValid: false, reason, message };
}

export function getFormatName(format: BarcodeFormat): string {
  return t(`barcode.formats.${format}`);
}

function checkCharacters(
  format: BarcodeFormat,
  content: string,
  unsupportedPattern: RegExp,
): ContentResult {
  if (!content.trim()) {
    return createFailure('empty', t('barcode.errors.empty'));
  }
  const character = unsupportedPattern.exec(content)?.[0];
  if (character) {
    const values = { format: getFormatName(format), character };
    return createFailure('character', t('barcode.errors.character', values));
  }
  return { isValid: true, content };
}

/** Restores the zeros that UPC-E suppresses. Its check digit covers them. */
function expandUpcE(digits: string): string {
  const mode = Number(digits[6]);
  if (mode <= 2) {
    return `${digits.slice(0, 3)}${mode}0000${digits.slice(3, 6)}${digits[7]}`;
  }
  if (mode <= 4) {
    const zeroIndex = mode + 1;
    return `${digits.slice(0, zeroIndex)}00000${digits.slice(zeroIndex, 6)}${digits[7]}`;
  }
  return `${digits.slice(0, 6)}0000${digits.slice(6)}`;
}

function hasValidCheckDigit(digits: string): boolean {
  const sum = [...digits]
    .reverse()
    .reduce(
      (total, digit, index) => total + Number(digit) * (index % 2 ? 3 : 1),
      0,
    );
  return sum % 10 === 0;
}

function parseDigits(
  format: BarcodeFormat,
  text: string,
  digitGroups: readonly number[],
): ContentResult {
  const typed = removeSeparators(normalizeCode(text));
  const digits = format === 'upcA' ? typed.replace(/^0(?=\d{12}$)/, '') : typed;
  const result = checkCharacters(format, digits, UNSUPPORTED_CHARACTERS.digits);
  if (!result.isValid) {
    return result;
  }
  const expected = digitGroups.reduce((sum, size) => sum + size);
  if (digits.length !== expected) {
    const values = {
      format: getFormatName(format),
      expected,
      actual: digits.length,
    };
    return createFailure('length', t('barcode.errors.digitCount', values));
  }
  if (format === 'upcE' && !/^[01]/.test(digits)) {
    return createFailure('character', t('barcode.errors.numberSystem'));
  }
  return hasValidCheckDigit(format === 'upcE' ? expandUpcE(digits) : digits)
    ? result
    : createFailure('checkDigit', t('barcode.errors.checkDigit'));
}

/** Leaves other letters alone, since "ß" must not become the valid "SS". */
function toAsciiUpperCase(text: string): string {
  return text.replace(/[a-z]/g, letter => letter.toUpperCase());
}

/** `normalizeCode` on the whole text would also rewrite Latin-1's "½" and "µ". */
function normalizeCode128(text: string): string {
  return normalizeDigits(removeInvisibleCharacters(text))
    .normalize('NFC')
    .replace(/\p{Zs}/gu, ' ')
    .replace(DASH_OR_FULL_WIDTH_ASCII, normalizeCode)
    .trim();
}

function parseCodabar(text: string): ContentResult {
  const typed = toAsciiUpperCase(normalizeCode(text)).replace(/\s/g, '');
  const [, start = '', data = '', stop = ''] =
    /^([A-D]?)(.*?)([A-D]?)$/.exec(typed) ?? [];
  const result = checkCharacters(
    'codabar',
    data,
    UNSUPPORTED_CHARACTERS.codabar,
  );
  if (!result.isValid) {
    return result;
  }
  return start.length === stop.length
    ? { isValid: true, content: `${start || 'A'}${data}${stop || 'A'}` }
    : createFailure('character', t('barcode.errors.startStop'));
}

/**
 * Returns the exact content to encode for typed, pasted or scanned `text`.
 * Only `encodeBarcode` can tell whether that content fits the format.
 */
export function parseBarcodeContent(
  format: BarcodeFormat,
  text: string,
): ContentResult {
  const { digitGroups } = BARCODE_SPECS[format];
  if (digitGroups) {
    return parseDigits(format, text, digitGroups);
  }
  switch (format) {
    case 'codabar':
      return parseCodabar(text);
    case 'code39': {
      const content = toAsciiUpperCase(normalizeCode(text)).replace(
        /^\*(.*)\*$/,
        '$1',
      );
      return checkCharacters(format, content, UNSUPPORTED_CHARACTERS.code39);
    }
    case 'code128':
      return checkCharacters(
        format,
        normalizeCode128(text),
        UNSUPPORTED_CHARACTERS.code128,
      );
    default:
      return checkCharacters(format, text, UNSUPPORTED_CHARACTERS.matrix);
  }
}

/** Cards print their number in groups, but rarely encode the separators. */
export function hasDigitGrouping(content: string): boolean {
  return /^\d+(?:[ -]+\d+)+$/.test(content);
}

/** Returns `content` as it is printed under the bars. */
export function formatBarcodeText(
  format: BarcodeFormat,
  content: string,
): string {
  const { digitGroups } = BARCODE_SPECS[format];
  if (digitGroups) {
    return groupCharacters(content, digitGroups);
  }
  return getCardNumber(format, content);
}

/** Returns the number to copy or read out: Codabar's end letters are not part of it. */
export function getCardNumber(format: BarcodeFormat, content: string): string {
  return format === 'codabar' ? content.replace(/^[A-D]|[A-D]$/g, '') : content;
}

/** iOS reports UPC-A as the EAN-13 that has the same bars and a leading zero. */
export function normalizeScannedCode(code: ScannedCode): ScannedCode {
  return code.format === 'ean13' && /^0\d{12}$/.test(code.text)
    ? { format: 'upcA', text: code.text.slice(1) }
    : code;
}
