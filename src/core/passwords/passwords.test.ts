import { createCipheriv } from 'node:crypto';

import fc from 'fast-check';

import { DEFAULT_VAULT_SETTINGS } from '../../models/settings';
import {
  CHARACTER_CLASSES,
  generatePassword,
  getPasswordStrength,
  getSelectedClasses,
} from './generatePassword';
import { getRandomIndex } from './getRandomIndex';

const CLASS_PATTERNS = {
  uppercase: /[A-Z]/,
  lowercase: /[a-z]/,
  digits: /\d/,
  symbols: /[^A-Za-z\d]/,
};
const DEFAULT_OPTIONS = DEFAULT_VAULT_SETTINGS.generator;
const NO_CLASSES = {
  ...DEFAULT_OPTIONS,
  uppercase: false,
  lowercase: false,
  digits: false,
  symbols: false,
};

/** A repeatable keystream in place of the system's random source. */
function createSeededSource(seed = 0) {
  const cipher = createCipheriv(
    'aes-128-ctr',
    Buffer.alloc(16, seed),
    Buffer.alloc(16),
  );
  return { getRandomBytes: count => cipher.update(Buffer.alloc(count)) };
}

const OPTION_COMBINATIONS = Array.from({ length: 32 }, (_, bits) => ({
  ...DEFAULT_OPTIONS,
  ...Object.fromEntries(
    [...CHARACTER_CLASSES, 'avoidAmbiguous'].map((name, index) => [
      name,
      Boolean(bits & (1 << index)),
    ]),
  ),
})).filter(options => getSelectedClasses(options).length > 0);

function assertForAllOptions(assertPassword) {
  for (const combination of OPTION_COMBINATIONS) {
    fc.assert(
      fc.property(
        fc.integer({ min: 8, max: 64 }),
        fc.nat(255),
        (length, seed) => {
          const options = { ...combination, length };
          assertPassword(
            generatePassword(createSeededSource(seed), options),
            options,
          );
        },
      ),
      { seed: 4, numRuns: 20 },
    );
  }
}

test('a password has the chosen length', () => {
  assertForAllOptions((password, { length }) =>
    expect(password).toHaveLength(length),
  );
});

test('a password has exactly the selected classes', () => {
  assertForAllOptions((password, options) =>
    expect(
      CHARACTER_CLASSES.filter(name => CLASS_PATTERNS[name].test(password)),
    ).toEqual(getSelectedClasses(options)),
  );
});

test('a password has no ambiguous character when they are avoided', () => {
  assertForAllOptions((password, { avoidAmbiguous }) =>
    expect(avoidAmbiguous && /[0Oo1lI|]/.test(password)).toBe(false),
  );
});

test('a digit is equally likely at every position', () => {
  const source = createSeededSource();
  const passwords = Array.from({ length: 4000 }, () =>
    generatePassword(source, { ...DEFAULT_OPTIONS, length: 8 }),
  );
  const digitCounts = Array.from(
    { length: 8 },
    (_, index) => passwords.filter(text => /\d/.test(text[index])).length,
  );
  expect(Math.max(...digitCounts) / Math.min(...digitCounts)).toBeLessThan(1.2);
});

test.each([NO_CLASSES, { ...DEFAULT_OPTIONS, length: 7 }])(
  'refuses the options %j',
  options => {
    expect(() => generatePassword(createSeededSource(), options)).toThrow(
      RangeError,
    );
  },
);

test('discards a sample that would bias the index', () => {
  const samples = [
    Uint8Array.of(255, 255, 255, 255),
    Uint8Array.of(0, 0, 0, 7),
  ];
  expect(getRandomIndex({ getRandomBytes: () => samples.shift() }, 10)).toBe(7);
});

// Eight unambiguous digits give exactly 3 bits per character.
test.each([
  [16, 'weak'],
  [17, 'fair'],
  [26, 'fair'],
  [27, 'strong'],
])('%i unambiguous digits are %s', (length, expected) => {
  expect(getPasswordStrength({ ...NO_CLASSES, digits: true, length })).toBe(
    expected,
  );
});
