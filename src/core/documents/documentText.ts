import { t } from '../../i18n';
import type { IdentityDocument } from '../../models/documents';

const VISIBLE_CHARACTER_COUNT = 4;

export function getDocumentTitle({
  documentType,
  customType,
}: Pick<IdentityDocument, 'documentType' | 'customType'>): string {
  return documentType === 'custom'
    ? customType.trim() || t('documents.untitled')
    : t(`documents.types.${documentType}`);
}

/** Keeps the last four characters, unless they are the whole number. */
export function maskDocumentNumber(number: string): string {
  const characters = [...number.replace(/[\s./-]/g, '')];
  return characters.length > VISIBLE_CHARACTER_COUNT
    ? `•••• ${characters.slice(-VISIBLE_CHARACTER_COUNT).join('')}`
    : '••••';
}
