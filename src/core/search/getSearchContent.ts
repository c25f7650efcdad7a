import { t } from '../../i18n';
import type { IdentityDocument, MedicalCard } from '../../models/documents';
import type { Note } from '../../models/note';
import type { CustomField } from '../../models/recordBase';
import type { VaultRecord } from '../../models/vaultRecord';
import type { WalletRecord } from '../../models/wallet';
import { getCardSummary } from '../cards/getCardSummary';
import { formatDate } from '../dates/calendarDate';
import {
  getDocumentTitle,
  maskDocumentNumber,
} from '../documents/documentText';
import {
  formatBloodType,
  formatMedicalSummary,
} from '../documents/medicalText';
import { getLoginSummary } from '../logins/getLoginSummary';
import { foldSearchText, removeGrouping } from './foldSearchText';

const MAX_NUMBER_LENGTH = 64;
const DATE_SEPARATORS = ['/', '.', '-'];

export interface SearchField {
  /** Shown before `text`, and not searched. */
  label?: string;
  text: string;
  /** Other folded spellings of `text`, which are searched and not shown. */
  aliases?: string[];
}

interface SearchContent {
  title: string;
  /** Shown under the title, and not searched. */
  subtitle: string;
  /** Like the title, it is found despite a typo. */
  holderName?: string;
  fields: SearchField[];
}

function createFields(...texts: (string | undefined)[]): SearchField[] {
  return texts.map((text = '') => ({ text }));
}

/** Lets a number be found however it was grouped. */
function getNumberAliases(text: string): string[] {
  return text.length <= MAX_NUMBER_LENGTH && /\d/.test(text)
    ? [removeGrouping(foldSearchText(text))]
    : [];
}

/** The ISO form, and the day-first forms with and without leading zeros. */
function getDateAliases(date: string): string[] {
  const padded = date.split('-').reverse();
  const dayFirstForms = [padded, padded.map(Number)].flatMap(parts =>
    DATE_SEPARATORS.map(separator => parts.join(separator)),
  );
  return [...new Set([date, ...dayFirstForms])];
}

function getDateFields(document: IdentityDocument): SearchField[] {
  return (['birthDate', 'issueDate', 'expiry'] as const).flatMap(name => {
    const date = document[name];
    if (!date) {
      return [];
    }
    return {
      label: t(`documents.${name}`),
      text: formatDate(date),
      aliases: getDateAliases(date),
    };
  });
}

function getDocumentFields(document: IdentityDocument): SearchField[] {
  const number = foldSearchText(document.number);
  return [
    { text: document.holderName },
    { label: t('documents.nationality'), text: document.nationality },
    { label: t('documents.gender'), text: document.gender },
    {
      label: t('search.documentNumber'),
      text: maskDocumentNumber(document.number),
      aliases: [number, removeGrouping(number)],
    },
    ...getDateFields(document),
  ];
}

function getMedicalFields(card: MedicalCard): SearchField[] {
  return createFields(
    formatBloodType(card.bloodType),
    ...card.allergies,
    ...card.conditions,
    ...card.medications,
    ...card.contacts.map(({ name }) => name),
    card.insurance?.provider,
  );
}

function getNoteContent({ title, mode, body, items }: Note): SearchContent {
  const text =
    mode === 'checklist'
      ? [...items]
          .sort((left, right) => left.order - right.order)
          .map(item => item.text)
          .join('\n')
      : body;
  return {
    title: title || t('notes.untitled'),
    subtitle: /\S.{0,200}/.exec(text)?.[0] ?? '',
    fields: [{ text }],
  };
}

function getCardContent(
  card: WalletRecord,
  ...texts: (string | undefined)[]
): SearchContent {
  const { title, identifier } = getCardSummary(card);
  return {
    title,
    subtitle: identifier,
    fields: createFields(identifier, ...texts),
  };
}

function getTypeContent(record: VaultRecord): SearchContent {
  switch (record.type) {
    case 'paymentCard':
    case 'bankAccount':
      return getCardContent(record, record.holder);
    case 'loyaltyCard':
      return getCardContent(record);
    case 'licence':
      return getCardContent(record, record.vendor);
    case 'login': {
      const { username, website, totp, notes } = record;
      return {
        ...getLoginSummary(record),
        fields: createFields(
          username,
          website,
          totp?.issuer,
          totp?.account,
          notes,
        ),
      };
    }
    case 'apiCredential':
      return { ...getLoginSummary(record), fields: createFields(record.notes) };
    case 'identityDocument':
      return {
        title: getDocumentTitle(record),
        subtitle: record.holderName,
        holderName: record.holderName,
        fields: getDocumentFields(record),
      };
    case 'medicalCard':
      return {
        title: t('medical.title'),
        subtitle: formatMedicalSummary(record),
        fields: getMedicalFields(record),
      };
    case 'directory':
    case 'file':
      return { title: record.name, subtitle: '', fields: [] };
    case 'note':
      return getNoteContent(record);
  }
}

function toSearchField({ label, value }: CustomField): SearchField {
  return {
    text: [label, value].filter(Boolean).join(': '),
    aliases: getNumberAliases(value),
  };
}

/** The allow-list of search: a field that is not named here is never read. */
export function getSearchContent(record: VaultRecord): SearchContent {
  const content = getTypeContent(record);
  const customFields = record.customFields
    .filter(field => !field.hidden)
    .map(toSearchField);
  return { ...content, fields: [...content.fields, ...customFields] };
}
