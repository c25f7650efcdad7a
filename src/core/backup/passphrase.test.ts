import { createNodeCrypto } from '../../../test/fakes/createNodeCrypto';
import { generatePassphrase, isPassphraseLongEnough } from './passphrase';

test('a generated passphrase has at least 80 bits', () => {
  const crypto = createNodeCrypto();
  const samples = Array.from({ length: 200 }, () =>
    generatePassphrase(crypto).replaceAll('-', ''),
  );
  const alphabetSize = new Set(samples.join('')).size;

  expect(samples[0]!.length * Math.log2(alphabetSize)).toBeGreaterThan(80);
});

test.each([
  ['12 letters', 'abcdefghijkl', true],
  ['11 letters', 'abcdefghijk', false],
  ['11 decomposed letters', 'é'.normalize('NFD').repeat(11), false],
  ['6 emoji', '🔑'.repeat(6), false],
  ['a passcode padded with spaces', '123456      ', false],
])('the length check counts the characters of %s', (_, text, expected) => {
  expect(isPassphraseLongEnough(text)).toBe(expected);
});
