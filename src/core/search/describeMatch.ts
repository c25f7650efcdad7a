import type { SearchResult } from './createSearchIndex';
import { foldSearchText } from './foldSearchText';
import { highlightText, type TextSegment } from './highlightText';
import type { SearchTerm } from './parseQuery';
import { containsTerm, type FieldChunk, type SearchEntry } from './searchEntry';
import { createTypoMatcher } from './typoMatcher';

// How far into its text a match can start and still show on a narrow phone.
const TITLE_VISIBLE_LENGTH = 30;
const DETAIL_VISIBLE_LENGTH = 18;

interface MatchDescription {
  title: TextSegment[];
  detail: TextSegment[];
}

function listSpellings(terms: SearchTerm[]): string[] {
  return terms.flatMap(({ text, ungroupedText }) =>
    ungroupedText === null ? [text] : [text, ungroupedText],
  );
}

function listMisspelledWords(entry: SearchEntry, terms: string[]): string[] {
  const matchers = terms
    .filter(term => !entry.foldedText.includes(term))
    .map(createTypoMatcher);
  const words = entry.foldedNames.match(/\S+/g) ?? [];
  return words.filter(word => matchers.some(matches => matches(word)));
}

function highlightChunk({ label, text }: FieldChunk, terms: string[]) {
  const segments = highlightText(text, terms, DETAIL_VISIBLE_LENGTH);
  // A match in an alias has no position in the text, so all of it is marked.
  const isAliasMatch = !segments.some(segment => segment.isMatch);
  return [
    ...(label ? [{ text: `${label}: `, isMatch: false }] : []),
    ...segments.map(segment => ({
      ...segment,
      isMatch: segment.isMatch || isAliasMatch,
    })),
  ];
}

/**
 * Returns the two lines of a result. The second is `subtitle`, unless a term is
 * in neither line: then it quotes the field that has the term.
 */
export function describeMatch(
  entry: SearchEntry,
  subtitle: string,
  { terms, isApproximate }: Pick<SearchResult, 'terms' | 'isApproximate'>,
): MatchDescription {
  const texts = listSpellings(terms);
  const words = isApproximate
    ? [...texts, ...listMisspelledWords(entry, texts)]
    : texts;
  const shownText = `${entry.foldedTitle}\n${foldSearchText(subtitle)}`;
  const unshownTerms = terms.filter(term => !containsTerm(shownText, term));
  const chunk = entry.chunks.find(chunk =>
    unshownTerms.some(term => containsTerm(chunk.foldedText, term)),
  );
  return {
    title: highlightText(entry.title, words, TITLE_VISIBLE_LENGTH),
    detail: chunk
      ? highlightChunk(chunk, listSpellings(unshownTerms))
      : highlightText(subtitle, words, DETAIL_VISIBLE_LENGTH),
  };
}
