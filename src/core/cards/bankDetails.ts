import {
  countrySpecs,
  isValidBIC,
  validateIBAN,
  ValidationErrorsIBAN,
} from 'ibantools';

import { t } from '../../i18n';
import { normalizeCode, removeSeparators } from '../text/normalizeCode';

interface BankDetail {
  /** Upper case, without separators or a pasted label. */
  normalized: string;
  /** For users. Null when the value is valid. */
  error: string | null;
}

/** Quotes, brackets, and U+2446, the transit symbol around a cheque's number. */
const WRAPPING = /^[\s\p{P}<`\u2446]+|[\s\p{P}>`\u2446]+$/gu;
/** Words in any language, up to a colon. */
const CAPTION = /^[^\d:]*:/;
// "NO" before two digits is Norway's country code.
const IBAN_LABEL = /^IBAN(?:[\s-]*(?:NUMBER|NUMMER|NR|NO(?!\s*\d{2}))\b)?/;
// A separator must follow, because a BIC can itself start with "BIC".
const BIC_LABEL = /^(?:(?:SWIFT|BIC|CODE)[\s/#()-]+)+/;
const ROUTING_LABEL =
  /^(?:(?:ABA|ACH|RTN|WIRE|ROUTING|TRANSIT|NUMBER|NO)[\s./#()]*)+/;
const ROUTING_WEIGHTS = [3, 7, 1, 3, 7, 1, 3, 7, 1];

function normalizeDetail(text: string, label: RegExp): string {
  const value = normalizeCode(text)
    .toUpperCase()
    .replace(WRAPPING, '')
    .replace(CAPTION, '')
    .trim()
    .replace(label, '')
    .replace(WRAPPING, '');
  return removeSeparators(value);
}

function getIbanError(iban: string): string | null {
  const { valid, errorCodes } = validateIBAN(iban);
  if (valid) {
    return null;
  }
  if (/[^A-Z\d]/.test(iban)) {
    return t('wallet.errors.ibanCharacters');
  }
  const country = iban.slice(0, 2);
  const expected = countrySpecs[country]?.chars;
  if (!expected) {
    return t('wallet.errors.ibanCountry');
  }
  if (iban.length !== expected) {
    return t('wallet.errors.ibanLength', {
      country,
      expected,
      actual: iban.length,
    });
  }
  return errorCodes.includes(ValidationErrorsIBAN.WrongBBANFormat)
    ? t('wallet.errors.ibanFormat')
    : t('wallet.errors.ibanChecksum');
}

function getBicError(bic: string): string | null {
  if (/[^A-Z\d]/.test(bic)) {
    return t('wallet.errors.bicCharacters');
  }
  if (bic.length !== 8 && bic.length !== 11) {
    return t('wallet.errors.bicLength', { count: bic.length });
  }
  return isValidBIC(bic) ? null : t('wallet.errors.bicFormat');
}

function getRoutingError(routing: string): string | null {
  if (/\D/.test(routing)) {
    return t('wallet.errors.routingDigits');
  }
  if (routing.length !== ROUTING_WEIGHTS.length) {
    return t('wallet.errors.routingLength', { count: routing.length });
  }
  const sum = ROUTING_WEIGHTS.reduce(
    (total, weight, index) => total + weight * Number(routing[index]),
    0,
  );
  return sum % 10 === 0 ? null : t('wallet.errors.routingChecksum');
}

export function parseIban(text: string): BankDetail {
  const normalized = normalizeDetail(text, IBAN_LABEL);
  return { normalized, error: getIbanError(normalized) };
}

export function parseBic(text: string): BankDetail {
  const normalized = normalizeDetail(text, BIC_LABEL);
  return { normalized, error: getBicError(normalized) };
}

export function parseRoutingNumber(text: string): BankDetail {
  const normalized = normalizeDetail(text, ROUTING_LABEL);
  return { normalized, error: getRoutingError(normalized) };
}
