import type { SearchTerm } from './parseQuery';
import { containsTerm, type SearchEntry } from './searchEntry';

/**
 * Entries sorted by title, with their texts joined. Without a JIT, scanning one
 * string is about four times as fast as visiting each entry's own.
 */
export interface EntryGroup {
  entries: SearchEntry[];
  text: string;
  /** For each entry, the offsets in `text` at which its title and it end. */
  titleEndOffsets: number[];
  endOffsets: number[];
}

function compareTitles(left: SearchEntry, right: SearchEntry): number {
  if (left.foldedTitle === right.foldedTitle) {
    return left.record.id < right.record.id ? -1 : 1;
  }
  return left.foldedTitle < right.foldedTitle ? -1 : 1;
}

export function createEntryGroup(unsorted: readonly SearchEntry[]): EntryGroup {
  const entries = [...unsorted].sort(compareTitles);
  const titleEndOffsets: number[] = [];
  const endOffsets: number[] = [];
  let offset = 0;
  for (const { foldedTitle, foldedText } of entries) {
    titleEndOffsets.push(offset + foldedTitle.length);
    offset += foldedText.length + '\n'.length;
    endOffsets.push(offset);
  }
  const text = entries.map(entry => entry.foldedText).join('\n');
  return { entries, text, titleEndOffsets, endOffsets };
}

/** Returns the entries that contain `spelling`, matches in the title first. */
function scanGroup(group: EntryGroup, spelling: string): SearchEntry[] {
  const { entries, text, titleEndOffsets, endOffsets } = group;
  const titleMatches: SearchEntry[] = [];
  const fieldMatches: SearchEntry[] = [];
  let matchOffset = text.indexOf(spelling);
  for (let index = 0; matchOffset >= 0; index++) {
    const endOffset = endOffsets[index]!;
    if (matchOffset < endOffset) {
      const isInTitle = matchOffset < titleEndOffsets[index]!;
      (isInTitle ? titleMatches : fieldMatches).push(entries[index]!);
      matchOffset = text.indexOf(spelling, endOffset);
    }
  }
  return titleMatches.concat(fieldMatches);
}

/** Returns the entries of `group` that contain every one of `terms`. */
export function findGroupMatches(
  group: EntryGroup,
  [firstTerm, ...otherTerms]: readonly SearchTerm[],
): SearchEntry[] {
  if (!firstTerm) {
    return [];
  }
  let matches = scanGroup(group, firstTerm.text);
  if (firstTerm.ungroupedText !== null) {
    const ungroupedMatches = scanGroup(group, firstTerm.ungroupedText);
    matches = [...new Set([...matches, ...ungroupedMatches])];
  }
  for (const term of otherTerms) {
    matches = matches.filter(entry => containsTerm(entry.foldedText, term));
  }
  return matches;
}
