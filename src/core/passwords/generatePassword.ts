import type { GeneratorOptions } from '../../models/settings';
import { getRandomIndex, type RandomSource } from './getRandomIndex';

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 64;
export const CHARACTER_CLASSES = [
  'uppercase',
  'lowercase',
  'digits',
  'symbols',
] as const;

const ALPHABETS = {
  uppercase: 'ABCDEFGHIJKLMNOPQRSTUVWXYZ',
  lowercase: 'abcdefghijklmnopqrstuvwxyz',
  digits: '0123456789',
  // Without quotes and the backslash, which keyboards and forms often rewrite.
  symbols: '!#$%&()*+,-./:;<=>?@[]^_{|}~',
};
const AMBIGUOUS_CHARACTERS = /[0Oo1lI|]/g;

export type PasswordStrength = 'weak' | 'fair' | 'strong';

export function getSelectedClasses(options: GeneratorOptions) {
  return CHARACTER_CLASSES.filter(name => options[name]);
}

function getAlphabets(options: GeneratorOptions): string[] {
  return getSelectedClasses(options).map(name =>
    options.avoidAmbiguous
      ? ALPHABETS[name].replace(AMBIGUOUS_CHARACTERS, '')
      : ALPHABETS[name],
  );
}

/**
 * Draws whole passwords until one contains every selected class, so that all
 * such passwords are equally likely and no position is reserved for a class.
 */
export function generatePassword(
  source: RandomSource,
  options: GeneratorOptions,
): string {
  const { length } = options;
  if (length < MIN_PASSWORD_LENGTH || length > MAX_PASSWORD_LENGTH) {
    throw new RangeError(`length ${length} is out of range`);
  }
  const alphabets = getAlphabets(options);
  const pool = alphabets.join('');

  for (;;) {
    const characters = Array.from({ length }, () =>
      pool.charAt(getRandomIndex(source, pool.length)),
    );
    const hasEveryClass = alphabets.every(alphabet =>
      characters.some(character => alphabet.includes(character)),
    );
    if (hasEveryClass) {
      return characters.join('');
    }
  }
}

export function getPasswordStrength(
  options: GeneratorOptions,
): PasswordStrength {
  const poolSize = getAlphabets(options).join('').length;
  const entropyBits = options.length * Math.log2(poolSize);
  if (entropyBits < 50) {
    return 'weak';
  }
  return entropyBits > 80 ? 'strong' : 'fair';
}
