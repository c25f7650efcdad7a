import type { RecordType, VaultRecord } from '../../models/vaultRecord';
import { foldSearchText } from './foldSearchText';
import { getSearchContent, type SearchField } from './getSearchContent';
import { MAX_QUERY_LENGTH, type SearchTerm } from './parseQuery';

const CHUNK_LENGTH = 2_000;
const TABS = ['Wallet', 'Logins', 'Documents', 'Notes'] as const;

type Tab = (typeof TABS)[number];

const TABS_BY_TYPE: Record<RecordType, Tab> = {
  paymentCard: 'Wallet',
  bankAccount: 'Wallet',
  loyaltyCard: 'Wallet',
  licence: 'Wallet',
  login: 'Logins',
  apiCredential: 'Logins',
  identityDocument: 'Documents',
  medicalCard: 'Documents',
  directory: 'Documents',
  file: 'Documents',
  note: 'Notes',
};

/** Each tab has a pinned and an unpinned group. */
export const GROUP_COUNT = TABS.length * 2;

interface SearchText {
  foldedText: string;
  /** The part of `foldedText` in which numbers have no grouping. */
  aliasText: string;
}

/** A field, or part of a long one, so that highlighting reads little text. */
export interface FieldChunk extends SearchText {
  label?: string;
  text: string;
}

/** One record, folded once. `foldedText` has the title, then every chunk. */
export interface SearchEntry extends SearchText {
  record: VaultRecord;
  tab: Tab;
  groupIndex: number;
  title: string;
  subtitle: string;
  foldedTitle: string;
  /** The text in which a typo is forgiven. */
  foldedNames: string;
  chunks: FieldChunk[];
}

/** Chunks overlap by the longest query, so every match is whole in one. */
function splitField({ label, text, aliases = [] }: SearchField): FieldChunk[] {
  const aliasText = aliases.join('\n');
  const chunks: FieldChunk[] = [];
  for (let start = 0; start < text.length; start += CHUNK_LENGTH) {
    const chunkText = text.slice(
      start,
      start + CHUNK_LENGTH + MAX_QUERY_LENGTH,
    );
    const foldedText = `${foldSearchText(chunkText)}\n${aliasText}`;
    chunks.push({ label, text: chunkText, foldedText, aliasText });
  }
  return chunks;
}

export function createSearchEntry(record: VaultRecord): SearchEntry {
  const { title, subtitle, holderName = '', fields } = getSearchContent(record);
  const tab = TABS_BY_TYPE[record.type];
  const foldedTitle = foldSearchText(title);
  const chunks = fields.flatMap(splitField);
  return {
    record,
    tab,
    groupIndex: TABS.indexOf(tab) * 2 + (record.pinned ? 0 : 1),
    title,
    subtitle,
    foldedTitle,
    foldedNames: `${foldedTitle}\n${foldSearchText(holderName)}`,
    foldedText: [foldedTitle, ...chunks.map(chunk => chunk.foldedText)].join(
      '\n',
    ),
    aliasText: chunks.map(chunk => chunk.aliasText).join('\n'),
    chunks,
  };
}

export function containsTerm(
  searchText: SearchText,
  term: SearchTerm,
): boolean {
  return (
    searchText.foldedText.includes(term.text) ||
    (term.ungroupedText !== null &&
      searchText.aliasText.includes(term.ungroupedText))
  );
}
