import type { RecordType, VaultRecord } from '../../models/vaultRecord';
import { foldSearchText } from './foldSearchText';
import { getSearchContent, type SearchField } from './getSearchContent';
import { MAX_QUERY_LENGTH, type SearchTerm } from './parseQuery';

const CHUNK_LENGTH = 800;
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

/** A field, or part of a long one, so that highlighting reads little text. */
export interface FieldChunk {
  label?: string;
  text: string;
  /** Includes the field's aliases. */
  foldedText: string;
}

/** One record, folded once. */
export interface SearchEntry {
  record: VaultRecord;
  tab: Tab;
  groupIndex: number;
  title: string;
  subtitle: string;
  foldedTitle: string;
  /** The text in which a typo is forgiven. */
  foldedNames: string;
  /** The title, then every chunk. */
  foldedText: string;
  chunks: FieldChunk[];
}

/** Chunks overlap by the longest query, so every match is whole in one. */
function splitField({ label, text, aliases = [] }: SearchField): FieldChunk[] {
  const chunks: FieldChunk[] = [];
  for (let start = 0; start < text.length; start += CHUNK_LENGTH) {
    const chunkText = text.slice(
      start,
      start + CHUNK_LENGTH + MAX_QUERY_LENGTH,
    );
    const foldedText = [foldSearchText(chunkText), ...aliases].join('\n');
    chunks.push({ label, text: chunkText, foldedText });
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
    chunks,
  };
}

export function containsTerm(foldedText: string, term: SearchTerm): boolean {
  return (
    foldedText.includes(term.text) ||
    (term.ungroupedText !== null && foldedText.includes(term.ungroupedText))
  );
}
