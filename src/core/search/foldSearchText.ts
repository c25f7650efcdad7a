import { foldText } from '../text/foldText';
import { removeInvisibleCharacters } from '../text/normalizeCode';
import { normalizeDigits } from '../text/normalizeDigits';

const NON_ASCII = /[\u0080-\uffff]/;
// Hebrew and Arabic vowel points, and the selectors that style an emoji.
const OPTIONAL_MARKS = /[\u0591-\u05bd]|[\u064b-\u065f]|[\ufe00-\ufe0f]/g;

/**
 * Extends foldText to what keyboards type in several ways. Folding a text
 * equals folding each of its characters, which highlighting relies on.
 */
export function foldSearchText(text: string): string {
  const folded = foldText(text);
  if (!NON_ASCII.test(folded)) {
    return folded;
  }
  return normalizeDigits(removeInvisibleCharacters(folded))
    .replace(OPTIONAL_MARKS, '')
    .replace(/[‘’ʼ]/g, "'")
    .replace(/[“”„]/g, '"')
    .replace(/[\u2010-\u2015\u2212]/g, '-');
}

/** Removes the spaces and punctuation that group a number. */
export function removeGrouping(foldedText: string): string {
  return foldedText.replace(/[\s./()-]/g, '');
}
