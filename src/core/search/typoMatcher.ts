import Fuse from 'fuse.js';

const MIN_TERM_LENGTH = 4;
/** Fuse splits a longer pattern, and then accepts a match of any one part. */
const MAX_TERM_LENGTH = 32;

function listTranspositions(term: string): string[] {
  return Array.from(
    { length: term.length - 1 },
    (_, index) =>
      term.slice(0, index) +
      term.charAt(index + 1) +
      term.charAt(index) +
      term.slice(index + 2),
  );
}

/**
 * Returns a test for folded text that contains `term` with one letter wrong,
 * missing, added or swapped. A short term or a number is never a typo.
 */
export function createTypoMatcher(term: string): (text: string) => boolean {
  if (
    term.length < MIN_TERM_LENGTH ||
    term.length > MAX_TERM_LENGTH ||
    !/\p{L}/u.test(term)
  ) {
    return () => false;
  }
  // Fuse counts a transposition as two errors, so those are looked up directly.
  const transpositions = listTranspositions(term);
  // One error leaves one half intact, which spares Fuse most of the texts.
  const middle = Math.floor(term.length / 2);
  const halves = [term.slice(0, middle), term.slice(middle)];
  const options = {
    threshold: 1 / term.length,
    ignoreLocation: true,
    isCaseSensitive: true,
  };

  return text =>
    transpositions.some(variant => text.includes(variant)) ||
    (halves.some(half => text.includes(half)) &&
      Fuse.match(term, text, options).isMatch);
}
