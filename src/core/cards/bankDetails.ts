import {
  countrySpecs,
  isValidBIC,
  validateIBAN,
  ValidationErrorsIBAN,
} from 'ibantools';

import { t } from '../../i18n';
import { normalizeCode, removeSeparators } from '../text/normalizeCode';

export interface BankDetail {
  /** Upper case, without separators or a pasted label. */
  normalized: string;
  /** For users. Null when the value is valid. */
  error: string | null;
}

const IBAN_LABEL = /^IBAN\b(\s*(NUMBER|NO|NR)\b)?[\s.:#]*|^IBAN/;
// A separator must follow, because a BIC can itself start with "BIC".
const BIC_LABEL = /^((SWIFT|BIC|CODE)[\s/:#-]+)+/;
// U+2446 is the transit symbol around the number on a cheque.
const ROUTING_LABEL =
  /^((ABA|ACH|RTN|ROUTING|TRANSIT|NUMBER|NO)[\s./:#]*)+|\u2446/g;
const ROUTING_WEIGHTS = [3, 7, 1, 3, 7, 1, 3, 7, 1];

function normalizeDetail(text: string, label: RegExp): string {
  return removeSeparators(normalizeCode(text).toUpperCase().replace(label, ''));
}

function getIbanError(iban: string): string | null {
  const { valid, errorCodes } = validateIBAN(iban);
  if (valid) {
    return null;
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
