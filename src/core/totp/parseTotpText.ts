import { MAX_LINE_LENGTH } from '../../models/limits';
import {
  TOTP_ALGORITHMS,
  TOTP_DIGIT_COUNTS,
  type Totp,
} from '../../models/logins';
import { normalizeDigits } from '../text/normalizeDigits';
import { normalizeBase32 } from './base32';
import {
  containsWords,
  removeCaption,
  USUAL_SECRET_LENGTH,
} from './secretWords';
import { decodePercentEscapes, splitOtpauthUri } from './splitOtpauthUri';

const OPTION_NAMES = ['algorithm', 'digits', 'period'] as const;

export type TotpOptionName = (typeof OPTION_NAMES)[number];

export const DEFAULT_TOTP_OPTIONS: Pick<Totp, TotpOptionName> = {
  algorithm: 'SHA1',
  digits: 6,
  period: 30,
};

export type TotpFailureReason =
  | 'missingSecret'
  | 'invalidSecret'
  | 'unsupportedType'
  | 'migrationLink'
  | 'multipleLinks'
  | 'notOtpauth'
  | 'tooLong';

type TotpParseResult =
  | {
      valid: true;
      totp: Totp;
      /** The text has no options of its own, so `totp` has the defaults. */
      isBareSecret: boolean;
      /** Options whose value is unusable and was replaced by the default. */
      fallbackFields: TotpOptionName[];
    }
  | { valid: false; reason: TotpFailureReason };

/** Two base32 characters are the fewest that hold a byte. */
const MIN_SECRET_LENGTH = 2;

/** White space, quotes and brackets that are selected along with the text. */
const WRAPPING = /^[\s\p{Cf}"'`“”‘’<]+|[\s\p{Cf}"'`“”‘’>]+$/gu;
const OTPAUTH_SCHEME = /(?:^|\s)(?:apple-)?otpauth:/i;
/** A link that was copied out of another address's query. */
const ESCAPED_URI = /^otpauth%3A.*/i;
/** Another URI scheme, a web or mail address, or JSON. */
const OTHER_CONTENT = /^[a-z][a-z\d+.-]*:|\w\.[a-z]{2,}(?:[/?]|$)|^[{[]/i;
/** A line of words after a link. Its case tells it from a wrapped secret. */
const SECRET_WITH_WORDS =
  /secret=(?:[A-Z2-7=]+\s[^&=]*[a-z]|[a-z2-7=]+\s[^&=]*[A-Z])[^&=]*$/;
const SENTENCE_END = /[.,;]$/;
/** The code that a service asks for, which can also be valid base32. */
const ONE_TIME_CODE = /^\d{6,8}$/;

/** Letters with a space or a lower-case letter among them, and no digit. */
const PLAIN_WORDS = /^(?![A-Z]+\s*$)[A-Za-z\s-]+$/;

/** Returns undefined unless `text` is a whole number above 0. */
export function parsePositiveInteger(text: string): number | undefined {
  const digits = normalizeDigits(text).trim();
  return (/^\d{1,15}$/.test(digits) && Number(digits)) || undefined;
}

function parseAlgorithm(text: string) {
  const name = text.toUpperCase().replace(/^HMAC|[\s_-]/g, '');
  return TOTP_ALGORITHMS.find(algorithm => algorithm === name);
}

function createFailure(reason: TotpFailureReason): TotpParseResult {
  return { valid: false, reason };
}

function parseBareSecret(input: string): TotpParseResult {
  const text = input.replace(SENTENCE_END, '');
  const secret = normalizeBase32(text);
  if (secret === '') {
    return createFailure('missingSecret');
  }
  if (
    !secret ||
    secret.length < MIN_SECRET_LENGTH ||
    ONE_TIME_CODE.test(secret) ||
    containsWords(text)
  ) {
    return createFailure('invalidSecret');
  }
  return {
    valid: true,
    totp: { secret, issuer: '', account: '', ...DEFAULT_TOTP_OPTIONS },
    isBareSecret: true,
    fallbackFields: [],
  };
}

function parseOtpauthUri(textAfterScheme: string): TotpParseResult {
  // Mail and terminals wrap long links.
  const { type, issuer, account, parameters } = splitOtpauthUri(
    textAfterScheme.replace(/[\t\r\n]/g, ''),
  );
  // Steam's codes are letters, although its links can have the totp type.
  if (type !== 'totp' || /^steam$/i.test(parameters.get('encoder') ?? '')) {
    return createFailure('unsupportedType');
  }
  if (SECRET_WITH_WORDS.test(textAfterScheme)) {
    return createFailure('invalidSecret');
  }
  const result = parseBareSecret(parameters.get('secret') ?? '');
  if (!result.valid) {
    return result;
  }
  const digits = parsePositiveInteger(parameters.get('digits') ?? '');
  const options = {
    algorithm: parseAlgorithm(parameters.get('algorithm') ?? ''),
    digits: TOTP_DIGIT_COUNTS.find(count => count === digits),
    period: parsePositiveInteger(parameters.get('period') ?? ''),
  };
  return {
    valid: true,
    totp: {
      secret: result.totp.secret,
      issuer,
      account,
      algorithm: options.algorithm ?? DEFAULT_TOTP_OPTIONS.algorithm,
      digits: options.digits ?? DEFAULT_TOTP_OPTIONS.digits,
      period: options.period ?? DEFAULT_TOTP_OPTIONS.period,
    },
    isBareSecret: false,
    fallbackFields: OPTION_NAMES.filter(
      name => parameters.has(name) && options[name] === undefined,
    ),
  };
}

/** Reads an otpauth URI or a bare base32 secret. It never throws. */
export function parseTotpText(input: string): TotpParseResult {
  if (/otpauth-migration:/i.test(input)) {
    return createFailure('migrationLink');
  }
  if (input.length > MAX_LINE_LENGTH) {
    return createFailure('tooLong');
  }
  const text = input
    .replace(WRAPPING, '')
    .replace(ESCAPED_URI, decodePercentEscapes);
  const [, uri, ...otherUris] = text.split(OTPAUTH_SCHEME);
  if (otherUris.length > 0) {
    return createFailure('multipleLinks');
  }
  if (uri !== undefined) {
    return parseOtpauthUri(uri);
  }
  const secretText = removeCaption(text);
  return OTHER_CONTENT.test(secretText)
    ? createFailure('notOtpauth')
    : parseBareSecret(secretText);
}

/** Any word is valid base32, so a short bare secret is probably a mistake. */
export function isShortBareSecret(result: TotpParseResult): boolean {
  return (
    result.valid &&
    result.isBareSecret &&
    result.totp.secret.length < USUAL_SECRET_LENGTH
  );
}

/** Like `parseTotpText`, but takes a QR code's words for unrelated content. */
export function parseScannedTotp(text: string): TotpParseResult {
  const result = parseTotpText(text);
  return isShortBareSecret(result) || PLAIN_WORDS.test(text)
    ? createFailure('notOtpauth')
    : result;
}
