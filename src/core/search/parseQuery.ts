import { foldSearchText, removeGrouping } from './foldSearchText';

export const MAX_QUERY_LENGTH = 200;

/** Without its point, a short term such as "1.5" is in too many numbers. */
const MIN_UNGROUPED_LENGTH = 4;
const URL_HOST = /^https?:\/\/([^/?#]+).*/;
const HOST_AFFIXES = /^(?:www\.)?(.+?)\/?$/;
/**
 * A repeated group of digits stays one word. Otherwise the full card number
 * "4242 4242 4242 4242" would be reduced to its searchable last four digits.
 */
const WORD = /(\d{4})(?:\s+\1)+(?!\S)|\S+/g;

/** One folded word of a query. */
export interface SearchTerm {
  text: string;
  /** Set for a number typed in groups: "ab-1234" is also "ab1234". */
  ungroupedText: string | null;
}

function createTerm(word: string): SearchTerm {
  // A pasted address also finds a website that was saved as a bare host.
  const text = word.replace(URL_HOST, '$1').replace(HOST_AFFIXES, '$1');
  const ungroupedText = removeGrouping(text);
  const isGroupedNumber =
    ungroupedText !== text &&
    ungroupedText.length >= MIN_UNGROUPED_LENGTH &&
    /\d/.test(text);
  return { text, ungroupedText: isGroupedNumber ? ungroupedText : null };
}

/** Returns the distinct terms, longest first, since those exclude the most. */
export function parseQuery(query: string): SearchTerm[] {
  const words = foldSearchText(query.slice(0, MAX_QUERY_LENGTH)).match(WORD);
  return [...new Set(words)]
    .map(createTerm)
    .sort((left, right) => right.text.length - left.text.length);
}
