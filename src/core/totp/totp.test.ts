import fc from 'fast-check';

import { buildTotp } from '../../../test/builders/buildLogin';
import vectors from '../../../test/vectors/totp.json';
import { parseScannedTotp, parseTotpText } from './parseTotpText';
import { getCountdown, getNextTotpCode, getTotpCode } from './totpCode';

const SECRET = 'XVUMUZK672OLXRF2';
const URI = `otpauth://totp/Shop:alice?secret=${SECRET}&digits=8`;
const PROPERTY_OPTIONS = { seed: 6238, numRuns: 500 };

test.each(vectors)('$id: $description', ({ input, expected }) => {
  const result = parseTotpText(input.text);
  const actual = result.valid
    ? {
        valid: true,
        ...result.totp,
        issuer: result.totp.issuer || null,
        account: result.totp.account || null,
        fallbackFields: result.fallbackFields,
        codes: expected.codes?.map(({ unixTime }) => ({
          unixTime,
          code: getTotpCode(result.totp, unixTime),
        })),
      }
    : result;
  expect(actual).toEqual(expected);
});

test.each([
  ['in quotes', `“${URI}”`],
  ['in angle brackets', `<${URI}>`],
  ['after a caption', `Your link: ${URI}`],
  ['with escaped ampersands', URI.replace('&', '&amp;')],
  ['wrapped over two lines', URI.replace('secret=XVUM', 'secret=XVUM\r\n')],
  [
    'at the end of a sentence',
    `otpauth://totp/Shop:alice?digits=8&secret=${SECRET}.`,
  ],
  ['with a fragment', `${URI}#setup`],
  ['with a byte order mark', `\ufeff${URI}\u200b`],
  ['escaped as a whole', encodeURIComponent(URI)],
  ['with Apple’s scheme', `apple-${URI}`],
  ['with empty parameters', `${URI.replace('?', '?&')}&&`],
])('reads a link %s like the clean link', (_, text) => {
  expect(parseTotpText(text)).toEqual(parseTotpText(URI));
});

test.each([
  ['with zero-width spaces', 'XVUM\u200bUZK6\u200b72OL\u200bXRF2'],
  ['with typographic dashes', 'XVUM–UZK6‑72OL—XRF2'],
  ['in full-width characters', 'ＸＶＵＭＵＺＫ６７２ＯＬＸＲＦ２'],
  ['after a caption', `Setup key: ${SECRET}`],
  ['after a caption without a colon', 'Secret key XVUM UZK6 72OL XRF2'],
  ['after one word of caption', `Key ${SECRET}`],
  ['in a sentence', 'Your key is xvum uzk6 72ol xrf2.'],
  ['after a German caption', `Geheimer Schlüssel: ${SECRET}`],
  ['in groups of three', 'xvu muz k67 2ol xrf 2'],
  ['with a space left out', 'XVUM UZK672OL XRF2'],
  ['in mixed case', 'xvum UZK6 72ol XRF2'],
  ['with spaced dashes', 'XVUM - UZK6 - 72OL - XRF2'],
  ['as a parameter', `secret=${SECRET}`],
])('reads a secret %s like the clean secret', (_, text) => {
  expect(parseTotpText(text)).toEqual(parseTotpText(SECRET));
});

test.each(['C# Club', 'Who? Ltd', 'AT&T', 'Disney+', 'Salt & Pepper'])(
  'keeps the unescaped issuer %s',
  issuer => {
    const text = `otpauth://totp/${issuer}:al?secret=${SECRET}&issuer=${issuer}`;
    expect(parseTotpText(text)).toMatchObject({
      totp: { issuer, account: 'al' },
    });
  },
);

test.each([
  ['a one-time code', '234 567', 'invalidSecret'],
  ['a letter that upper-cases to base32', `${SECRET}ß`, 'invalidSecret'],
  ['padding inside a secret', 'XVUM=UZK672OLXRF2', 'invalidSecret'],
  ['a secret shorter than a byte', 'A', 'invalidSecret'],
  ['a link without a query', 'otpauth://totp/alice', 'missingSecret'],
  ['a Steam link', `${URI}&encoder=steam`, 'unsupportedType'],
  [
    'words after a link’s secret',
    `otpauth://totp/a?secret=${SECRET}\nThanks`,
    'invalidSecret',
  ],
  [
    'words after a link’s lower-case secret',
    'otpauth://totp/a?secret=xvumuzk672olxrf2 and more',
    'invalidSecret',
  ],
  [
    'a line after a link’s lower-case secret',
    'otpauth://totp/a?secret=xvumuzk672olxrf2\nThanks',
    'invalidSecret',
  ],
  ['a word before a secret', `GITHUB ${SECRET}`, 'invalidSecret'],
  ['a word after a secret', 'xvumuzk672olxrf2 copy', 'invalidSecret'],
  ['a word as long as a group', 'XVUM UZK6 72OL XRF2 Copy', 'invalidSecret'],
  ['words before groups', 'enter this xvum uzk6 72ol xrf2', 'invalidSecret'],
  ['a sentence', 'Welcome to our restaurant', 'invalidSecret'],
  ['two links', `${URI}\n${URI}`, 'multipleLinks'],
  ['a Wi-Fi code', 'WIFI:T:WPA;S:Home;P:secret;;', 'notOtpauth'],
  ['an address without a scheme', 'www.example.com/2fa', 'notOtpauth'],
  ['text past the limit', 'A'.repeat(4001), 'tooLong'],
])('refuses %s', (_, text, reason) => {
  expect(parseTotpText(text)).toEqual({ valid: false, reason });
});

test('keeps the issuer parameter when the label only extends it', () => {
  const text = `otpauth://totp/Shop%20Ltd:al?secret=${SECRET}&issuer=Shop`;
  expect(parseTotpText(text)).toMatchObject({ totp: { issuer: 'Shop' } });
});

test('accepts any secret in groups of one length', () => {
  fc.assert(
    fc.property(
      fc.stringMatching(/^(?:[A-Z2-7]{16,64}|[a-z2-7]{16,64})$/),
      fc.integer({ min: 2, max: 10 }),
      (secret, groupLength) => {
        const groups = secret.match(new RegExp(`.{1,${groupLength}}`, 'g'));
        expect(parseTotpText(groups.join(' '))).toMatchObject({
          totp: { secret: secret.toUpperCase() },
        });
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('accepts a scanned bare secret', () => {
  expect(parseScannedTotp(SECRET)).toMatchObject({ totp: { secret: SECRET } });
});

test.each([
  'Table 24',
  'Welcome to our restaurant',
  'FREE WIFI OVER HERE',
  'Donaudampfschifffahrt',
])('refuses the scanned words %j', text => {
  expect(parseScannedTotp(text)).toEqual({
    valid: false,
    reason: 'notOtpauth',
  });
});

test('never throws, and makes a code from whatever it accepts', () => {
  const fragment = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 6 }),
    fc.constantFrom(...'%:/?&=#+\ud800', '%E4', '%3A', '&period=', '&digits='),
    fc.constantFrom(`?secret=${SECRET}&`, '&issuer=', '&algorithm=', '7'),
  );
  const prefix = fc.constantFrom('', 'otpauth:', 'otpauth://totp/', URI);
  fc.assert(
    fc.property(prefix, fc.array(fragment), (start, fragments) => {
      const result = parseTotpText(start + fragments.join(''));
      return !result.valid || /^\d{6,8}$/.test(getTotpCode(result.totp, 59));
    }),
    PROPERTY_OPTIONS,
  );
});

test('reads back any escaped issuer and account', () => {
  const name = fc
    .string({ unit: 'grapheme', minLength: 1 })
    .filter(text => text === text.trim());
  fc.assert(
    fc.property(name, name, (issuer, account) => {
      const label = [issuer, account].map(encodeURIComponent).join(':');
      const query = `issuer=${encodeURIComponent(issuer)}&secret=${SECRET}`;
      expect(parseTotpText(`otpauth://totp/${label}?${query}`)).toMatchObject({
        totp: { issuer, account },
      });
    }),
    PROPERTY_OPTIONS,
  );
});

test('the next code is the code of the following period', () => {
  expect(getNextTotpCode(buildTotp(), 29)).toBe('287082');
});

test.each([
  [30, 24, false],
  [30, 25, true],
  [30, 30, false],
  [5, 0, false],
])('a %i-second code at time %i is expiring: %s', (period, time, expected) => {
  expect(getCountdown(buildTotp({ period }), time).isExpiring).toBe(expected);
});
