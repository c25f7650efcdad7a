import { getRandomIndex, type RandomSource } from '../passwords/getRandomIndex';

export const MIN_PASSPHRASE_LENGTH = 12;

// 22 symbols that stay distinct in handwriting. 20 of them hold 89 bits.
const ALPHABET = 'ACDEFHJKMNPQRTWXY34679';
const SYMBOL_COUNT = 20;
const GENERATED_PATTERN = new RegExp(`^[${ALPHABET}]{${SYMBOL_COUNT}}$`);
/** White space, the hyphen-minus, the Unicode dashes and the minus sign. */
const SEPARATORS = /[\s\-\u2010-\u2015\u2212]/g;

function groupSymbols(symbols: string): string {
  return symbols.replace(/(.{4})(?=.)/g, '$1-');
}

export function generatePassphrase(source: RandomSource): string {
  const symbols = Array.from({ length: SYMBOL_COUNT }, () =>
    ALPHABET.charAt(getRandomIndex(source, ALPHABET.length)),
  );
  return groupSymbols(symbols.join(''));
}

/** Returns `text` as it was generated, or null if it can't have been. */
export function parseGeneratedPassphrase(text: string): string | null {
  const symbols = text.normalize('NFKC').replace(SEPARATORS, '').toUpperCase();
  return GENERATED_PATTERN.test(symbols) ? groupSymbols(symbols) : null;
}

export function normalizePassphrase(passphrase: string): string {
  return passphrase.normalize('NFC');
}

export function isPassphraseLongEnough(passphrase: string): boolean {
  const characters = [...normalizePassphrase(passphrase).trim()];
  return characters.length >= MIN_PASSPHRASE_LENGTH;
}

/**
 * Lists the passphrases that `text` can stand for. A backup's key comes from
 * the exact passphrase, so this tolerance gives an attacker nothing.
 */
export function getPassphraseCandidates(text: string): string[] {
  const candidates = [parseGeneratedPassphrase(text) ?? '', text, text.trim()];
  return [...new Set(candidates)].filter(candidate => candidate !== '');
}
