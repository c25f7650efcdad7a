import { normalizeDigits } from './normalizeDigits';

// Soft hyphens, zero-width characters and the direction marks around a paste.
const INVISIBLE_CHARACTERS =
  /[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const DASHES = /[\u2010-\u2015\u2212\u30fc]/g;

export function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '');
}

/** Rewrites a typed or pasted number or code to its ASCII form, and trims it. */
export function normalizeCode(text: string): string {
  return normalizeDigits(removeInvisibleCharacters(text).normalize('NFKC'))
    .replace(DASHES, '-')
    .trim();
}

/** Removes the spaces, dashes and dots that group a printed number. */
export function removeSeparators(text: string): string {
  return text.replace(/[\s.-]/g, '');
}

/** Puts a space after each of `groupSizes`. The remainder is the last group. */
export function groupCharacters(
  text: string,
  groupSizes: readonly number[],
): string {
  let offset = 0;
  const groups = groupSizes.map(size => text.slice(offset, (offset += size)));
  return [...groups, text.slice(offset)].filter(Boolean).join(' ');
}

export function groupInFours(text: string): string {
  return text.replace(/.{4}(?=.)/g, '$& ');
}
