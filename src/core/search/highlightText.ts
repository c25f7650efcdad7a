import { foldSearchText } from './foldSearchText';

/** The most characters that an excerpt keeps before its first match. */
const LEADING_LENGTH = 12;
const EXCERPT_LENGTH = 120;

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** Flags each of `characters` whose folded form is part of a match. */
function flagMatches(
  characters: string[],
  terms: readonly string[],
): boolean[] {
  const foldedCharacters = characters.map(foldSearchText);
  const foldedText = foldedCharacters.join('');
  const foldedFlags = new Array<boolean>(foldedText.length).fill(false);
  for (const term of terms) {
    let start = foldedText.indexOf(term);
    while (start >= 0) {
      foldedFlags.fill(true, start, start + term.length);
      start = foldedText.indexOf(term, start + term.length);
    }
  }
  let offset = 0;
  return foldedCharacters.map(({ length }) =>
    foldedFlags.slice(offset, (offset += length)).includes(true),
  );
}

/** Starts at the match's line, or else at a word shortly before the match. */
function findExcerptStart(
  characters: string[],
  matchIndex: number,
  visibleLength: number,
): number {
  const lineStart = characters.lastIndexOf('\n', matchIndex) + 1;
  if (matchIndex - lineStart <= visibleLength) {
    return lineStart;
  }
  const earliestStart = matchIndex - LEADING_LENGTH;
  const spaceIndex = characters.slice(earliestStart, matchIndex).indexOf(' ');
  return earliestStart + spaceIndex + 1;
}

/**
 * Returns one line of `text`, split at the matches of the folded `terms`. The
 * first match starts within `visibleLength` characters.
 */
export function highlightText(
  text: string,
  terms: readonly string[],
  visibleLength: number,
): TextSegment[] {
  // A combining accent stays with its letter, and carriage returns are dropped.
  const characters = text.match(/\n|[^\r]\p{M}*/gu) ?? [];
  const flags = flagMatches(characters, terms);
  const matchIndex = flags.indexOf(true);
  const start =
    matchIndex < 0
      ? 0
      : findExcerptStart(characters, matchIndex, visibleLength);
  const isMidLine = start > 0 && characters[start - 1] !== '\n';
  const segments = isMidLine ? [{ text: '…', isMatch: false }] : [];

  for (let index = start; index < start + EXCERPT_LENGTH; index++) {
    const character = characters[index];
    if (character === undefined || character === '\n') {
      break;
    }
    const isMatch = flags[index] ?? false;
    const lastSegment = segments.at(-1);
    if (lastSegment?.isMatch === isMatch) {
      lastSegment.text += character;
    } else {
      segments.push({ text: character, isMatch });
    }
  }
  return segments;
}
