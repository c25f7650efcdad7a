import { removeInvisibleCharacters } from '../text/normalizeCode';

/** 80 bits, the shortest secret that services commonly issue. */
export const USUAL_SECRET_LENGTH = 16;

const CAPTION =
  /^(?:(?:your|the|setup|secret)\s+)*(?:secret|key)(?:\s+is)?(?:\s*:|\s*=(?=\w)|\s)/i;
/** In any language. The space tells it from a URI's scheme. */
const CAPTION_WITH_COLON = /^[\p{L} ]+:\s/u;
const WORD = /^[a-z]+$/i;
const UPPER_CASE_SECRET = new RegExp(
  `(?:^| )(?:[A-Z2-7-] ?){${USUAL_SECRET_LENGTH},}(?= |$)`,
);

/** Removes "Secret key:", "Your key is" and the like from the start of `text`. */
export function removeCaption(text: string): string {
  return text.replace(
    CAPTION_WITH_COLON.test(text) ? CAPTION_WITH_COLON : CAPTION,
    '',
  );
}

/** Whether a service could have printed one secret in groups of these lengths. */
function isRegularGrouping(lengths: number[]): boolean {
  const [firstLength = 0] = lengths;
  // A group this long can be the whole secret.
  if (lengths.some(length => length >= USUAL_SECRET_LENGTH)) {
    return lengths.every(length => length === firstLength);
  }
  const leadingLengths = lengths.slice(0, -1);
  return (
    leadingLengths.every(length => length % 4 === 0) ||
    (leadingLengths.every(length => length === firstLength) &&
      Math.max(...lengths) === firstLength)
  );
}

/**
 * Any word is valid base32, and would change every code. A word shows by
 * breaking the grouping, or by its lower case beside an upper-case secret.
 */
export function containsWords(secretText: string): boolean {
  const groups = removeInvisibleCharacters(secretText)
    .normalize('NFKC')
    .split(/[\s=]+/)
    .filter(group => /\w/.test(group));
  const words = groups.filter(group => WORD.test(group));
  if (words.length === 0) {
    return false;
  }
  return (
    !isRegularGrouping(groups.map(group => group.length)) ||
    (words.some(word => /[a-z]/.test(word)) &&
      UPPER_CASE_SECRET.test(groups.join(' ')))
  );
}
